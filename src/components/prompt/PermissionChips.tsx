import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../common/Button';
import { ApprovalButtons } from './ApprovalButtons';
import type { ChipProps } from './ChipProps';
import { excerptDetail } from './excerptDetail';
import { LinkRow } from './LinkRow';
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
      <LinkRow>
        {hasPreview && <Button variant="plain" label="View changes" onPress={openSheet} />}
        {hasMoreChoices && <Button variant="plain" label="More choices" onPress={openSheet} />}
      </LinkRow>
      {isSheetOpen && <PermissionSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
