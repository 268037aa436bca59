import { useIsReplyEnabled } from '../../hooks/useIsReplyEnabled';
import { useIsSettled } from '../../hooks/useIsSettled';
import type { Pane } from '../../types/pane';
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
      icon="arrow-up"
      accessibilityLabel="Send"
      isDisabled={isDisabled || !isReplyEnabled || !isPromptSettled}
      onPress={onPress}
    />
  );
}
