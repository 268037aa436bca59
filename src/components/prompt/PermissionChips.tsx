import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { ApprovalButtons } from './ApprovalButtons';
import type { ChipProps } from './ChipProps';
import { excerptDetail } from './excerptDetail';
import { hasApproveOption, listOptions } from './listOptions';
import { PermissionSheet } from './PermissionSheet';

export function PermissionChips(props: ChipProps) {
  const { prompt, isCompact, isDisabled, onRespond } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const approve = excerptDetail(prompt).isComplete
    ? () => onRespond({ type: 'approve' })
    : openSheet;
  const canApprove = hasApproveOption(prompt);
  const hasMoreChoices =
    !(isCompact && canApprove) && listOptions(prompt, ['grant', 'choice']).length > 0;
  const hasPreview = Boolean(prompt.preview);

  return (
    <View>
      <ApprovalButtons
        isDisabled={isDisabled}
        onDeny={() => onRespond({ type: 'deny' })}
        onApprove={canApprove ? approve : undefined}
      />
      {(hasPreview || hasMoreChoices) && (
        <View style={styles.links}>
          {hasPreview && <Button variant="plain" label="View changes" onPress={openSheet} />}
          {hasMoreChoices && <Button variant="plain" label="More choices" onPress={openSheet} />}
        </View>
      )}
      {isSheetOpen && <PermissionSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: -spacing.md,
  },
});
