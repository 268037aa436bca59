import { StyleSheet, View } from 'react-native';

import { useIsSettled } from '../../hooks/useIsSettled';
import { colors } from '../../theme';
import type { PromptResponse } from '../../types/agent';
import { DiffView } from '../chat/DiffView';
import { CodeBlock } from '../common/CodeBlock';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { ApprovalButtons } from './ApprovalButtons';
import type { ChipProps } from './ChipProps';
import { describePrompt } from './describePrompt';
import { hasApproveOption, listOptions } from './listOptions';
import { OptionChip } from './OptionChip';

interface PermissionSheetProps extends ChipProps {
  onClose(): void;
}

/** The whole of a permission request, with every choice that the agent offers. */
export function PermissionSheet({ prompt, isDisabled, onRespond, onClose }: PermissionSheetProps) {
  const { title, icon } = describePrompt(prompt);
  const moreOptions = listOptions(prompt, ['grant', 'choice']);
  const isEnabled = useIsSettled(prompt.id) && !isDisabled;

  function submitResponse(response: PromptResponse) {
    onClose();
    onRespond(response);
  }

  return (
    <Sheet title={title} icon={icon} iconColor={colors.amber} onClose={onClose}>
      {prompt.detail ? <CodeBlock text={prompt.detail} /> : <Text>{prompt.text}</Text>}
      {prompt.isDetailTruncated && (
        <Text variant="caption" color={colors.amber}>
          The agent’s own screen cuts this off, so Beckon cannot show all of it. If in doubt, deny
          it or check it in the terminal.
        </Text>
      )}
      {prompt.description ? <Text variant="secondary">{prompt.description}</Text> : null}
      {prompt.preview ? <DiffView text={prompt.preview} /> : null}
      <ApprovalButtons
        isDisabled={!isEnabled}
        onDeny={() => submitResponse({ type: 'deny' })}
        onApprove={hasApproveOption(prompt) ? () => submitResponse({ type: 'approve' }) : undefined}
      />
      {moreOptions.length > 0 && (
        <View style={styles.moreChoices}>
          <Text variant="label">More choices</Text>
          {moreOptions.map((option) => (
            <OptionChip
              key={option.index}
              option={option}
              isDisabled={!isEnabled}
              onPress={() => submitResponse({ type: 'option', optionIndex: option.index })}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  moreChoices: { gap: 6 },
});
