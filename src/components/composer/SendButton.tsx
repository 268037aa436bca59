import { useIsReplyEnabled } from '../../hooks/useIsReplyEnabled';
import { useIsSettled } from '../../hooks/useIsSettled';
import { colors } from '../../theme';
import type { Pane } from '../../types/pane';
import { Icon } from '../common/Icon';
import { RoundButton } from './RoundButton';

interface SendButtonProps {
  pane: Pane;
  isDisabled: boolean;
  onPress(): void;
}

export function SendButton({ pane, isDisabled, onPress }: SendButtonProps) {
  const isReplyEnabled = useIsReplyEnabled(pane);
  // A prompt that opens just before the tap would turn a message into its answer.
  const isPromptSettled = useIsSettled(pane.prompt?.id ?? '') || !pane.prompt;
  return (
    <RoundButton
      isPrimary
      accessibilityLabel="Send"
      isDisabled={isDisabled || !isReplyEnabled || !isPromptSettled}
      onPress={onPress}
    >
      <Icon name="arrow-up" size={19} color={colors.textOnFill} />
    </RoundButton>
  );
}
