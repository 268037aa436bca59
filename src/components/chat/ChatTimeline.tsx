import { StyleSheet, View } from 'react-native';

import { HISTORY_LINE_COUNT } from '../../constants/limits';
import { useChatDelivery } from '../../hooks/useChatDelivery';
import { useChatFeed } from '../../hooks/useChatFeed';
import { useHostSession } from '../../hooks/useHostSession';
import { useNow } from '../../hooks/useNow';
import { usePane } from '../../hooks/usePane';
import type { ChatState } from '../../types/chat';
import type { PaneKey } from '../../types/pane';
import type { OutgoingMessage } from '../../types/reply';
import { getProgramName } from '../session/agentAppearance';
import { ChatBanner, type ChatBannerProps } from './ChatBanner';
import { ChatPlaceholder } from './ChatPlaceholder';
import { TimelineList } from './TimelineList';
import type { OutgoingActions } from './messages/OutgoingBubble';
import { createContentRows, createTrailingRows } from './timelineRows';

/** The clock only turns "Today" into "Yesterday". */
const CLOCK_INTERVAL_MS = 5 * 60_000;

interface ChatTimelineProps extends OutgoingActions {
  hostId: string;
  paneKey: PaneKey;
  outgoingMessages: readonly OutgoingMessage[];
  /** The message needs no bubble of its own any more, usually because the transcript holds it. */
  onMessageDelivered(id: string): void;
  onOpenTerminal(): void;
}

export function ChatTimeline({
  hostId,
  paneKey,
  outgoingMessages,
  onMessageDelivered,
  onOpenTerminal,
  ...outgoingActions
}: ChatTimelineProps) {
  const session = useHostSession(hostId);
  const pane = usePane(hostId, paneKey);
  const { feed, ...chatState } = useChatFeed(session, paneKey);
  const { content } = chatState;
  const now = useNow(CLOCK_INTERVAL_MS);

  const agentStatus = pane && pane.agent !== 'none' ? pane.agentStatus : 'exited';
  const agentName = pane && pane.agent !== 'none' ? getProgramName(pane) : 'The agent';
  const isAgentBusy = agentStatus === 'working' || agentStatus === 'blocked';
  const pendingMessages = useChatDelivery({
    session,
    content,
    outgoingMessages,
    isAgentBusy,
    onMessageDelivered,
  });

  const contentRows = createContentRows(content, pane?.prompt !== undefined, now);
  const isLoaded = content.kind !== 'loading' && content.kind !== 'failed';
  const workingAgentName = isLoaded && agentStatus === 'working' ? agentName : undefined;
  const rows = contentRows.concat(createTrailingRows(content, pendingMessages, workingAgentName));

  const retry = () => feed.retry();
  if (rows.length === 0) {
    return (
      <ChatPlaceholder
        {...chatState}
        hostId={hostId}
        agentName={agentName}
        onRetry={retry}
        onOpenTerminal={onOpenTerminal}
      />
    );
  }
  const exitedAgentName = pane && agentStatus === 'exited' ? agentName : undefined;
  const banner = describeBanner(chatState, exitedAgentName, retry, onOpenTerminal);
  const transcript = content.kind === 'transcript' ? content : undefined;
  return (
    <View style={styles.container}>
      {banner && <ChatBanner {...banner} />}
      <TimelineList
        {...outgoingActions}
        key={transcript?.transcriptId ?? content.kind}
        rows={rows}
        agentStatus={agentStatus}
        olderMessages={transcript?.olderMessages ?? 'none'}
        onLoadOlderMessages={() => void feed.loadOlderMessages()}
      />
    </View>
  );
}

function describeBanner(
  { content, isPaneClosed }: ChatState,
  exitedAgentName: string | undefined,
  onRetry: () => void,
  onOpenTerminal: () => void,
): ChatBannerProps | undefined {
  const terminalAction = { label: 'Terminal', onPress: onOpenTerminal };
  const captureText = `Showing the pane’s last ${HISTORY_LINE_COUNT} lines.`;
  if (isPaneClosed) return { icon: 'x-square', text: 'This pane has closed.' };
  if (content.kind === 'failed') {
    const action = { label: 'Try again', onPress: onRetry };
    return { icon: 'alert-triangle', text: 'Could not load the conversation.', action };
  }
  if (exitedAgentName) {
    const text = `${exitedAgentName} has exited.`;
    return {
      icon: 'power',
      text: content.kind === 'capture' ? `${text} ${captureText}` : text,
      action: terminalAction,
    };
  }
  if (content.kind !== 'capture') return undefined;
  return { icon: 'info', text: `No transcript found. ${captureText}`, action: terminalAction };
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
