import { useHostSession } from '../../hooks/useHostSession';
import { useIsReplyEnabled } from '../../hooks/useIsReplyEnabled';
import type { Pane } from '../../types/pane';
import { showReplyResult } from '../prompt/showReplyResult';
import { RoundButton } from './RoundButton';

export function StopButton({ pane }: { pane: Pane }) {
  const { replies } = useHostSession(pane.hostId);
  return (
    <RoundButton
      icon="square"
      accessibilityLabel="Stop"
      isDisabled={!useIsReplyEnabled(pane)}
      onPress={() => void replies.interruptAgent(pane.key).then(showReplyResult)}
    />
  );
}
