import type { ChatContent, ChatState } from '../../types/chat';
import { Button } from '../common/Button';
import { StateView } from '../common/StateView';
import { HostLoadingView } from '../session/HostLoadingView';

interface ChatPlaceholderProps extends ChatState {
  hostId: string;
  agentName: string;
  onRetry(): void;
  onOpenTerminal(): void;
}

/** Fills the chat while it has no row to show. */
export function ChatPlaceholder({
  content,
  isPaneClosed,
  hostId,
  agentName,
  onRetry,
  onOpenTerminal,
}: ChatPlaceholderProps) {
  if (isPaneClosed) {
    return (
      <StateView
        icon="x-square"
        title="This pane has closed"
        message="Choose another pane from the session."
      />
    );
  }
  switch (getPlaceholderKind(content)) {
    case 'loading':
      return <HostLoadingView hostId={hostId} title="Loading the conversation" />;
    case 'failed':
      return (
        <StateView
          isError
          icon="alert-triangle"
          title="Could not load the conversation"
          message="The host did not return it. Try again, or read the pane in the terminal."
        >
          <Button label="Try again" onPress={onRetry} />
          <Button label="Open terminal" variant="secondary" onPress={onOpenTerminal} />
        </StateView>
      );
    case 'empty':
      return (
        <StateView
          icon="message-circle"
          title="No messages yet"
          message={`Send ${agentName} a message to start the conversation.`}
        />
      );
  }
}

/** A transcript without messages is empty only once it has been read back to its beginning. */
function getPlaceholderKind(content: ChatContent): 'loading' | 'failed' | 'empty' {
  const state = content.kind === 'transcript' ? content.olderMessages : content.kind;
  if (state === 'failed') return 'failed';
  return state === 'none' || state === 'empty' ? 'empty' : 'loading';
}
