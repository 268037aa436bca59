import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import type { AgentStatus } from '../../../types/agent';
import type { ChatMessage, ToolMessage } from '../../../types/chat';
import { StatusLabel } from '../../common/StatusLabel';
import { Text } from '../../common/Text';
import { excerptText } from '../excerptText';
import { Bubble } from './Bubble';
import { CollapsibleMarkdown } from './CollapsibleMarkdown';
import type { Expansion } from './Expansion';
import { QuestionCard } from './QuestionCard';
import { ToolRow } from './ToolRow';
import { UserBubble } from './UserBubble';

const MAX_NOTICE_LINE_COUNT = 40;
const MAX_NOTICE_LENGTH = 3000;

interface MessageViewProps<Message = ChatMessage> extends Expansion {
  message: Message;
  agentStatus: AgentStatus;
}

export function MessageView({ message, agentStatus, ...expansion }: MessageViewProps) {
  switch (message.role) {
    case 'user':
      return <UserBubble text={message.text} imageCount={message.imageCount} {...expansion} />;
    case 'agent':
      return (
        <Bubble side="agent" isWide={message.text.includes('\n')} testID="agent-bubble">
          <CollapsibleMarkdown text={message.text} {...expansion} />
        </Bubble>
      );
    case 'tool':
      return (
        <View style={styles.group}>
          <ToolView message={message} agentStatus={agentStatus} {...expansion} />
          {message.feedback !== undefined && <UserBubble text={message.feedback} {...expansion} />}
        </View>
      );
    case 'notice':
      return <Notice text={message.text} />;
  }
}

function ToolView({ message, agentStatus, ...expansion }: MessageViewProps<ToolMessage>) {
  if (message.questions?.length) return <QuestionCard message={message} />;
  if (message.category !== 'plan' || !message.input) {
    return <ToolRow message={message} agentStatus={agentStatus} {...expansion} />;
  }
  return (
    <Bubble side="agent" isWide>
      <StatusLabel
        icon="map"
        label={message.status === 'denied' ? 'Plan · not approved' : 'Plan'}
      />
      <CollapsibleMarkdown text={message.input} {...expansion} />
    </Bubble>
  );
}

/** Output of several lines, such as a slash command's table, keeps its alignment. */
function Notice({ text }: { text: string }) {
  const excerpt = excerptText(text, MAX_NOTICE_LINE_COUNT, MAX_NOTICE_LENGTH);
  const isMultiLine = text.includes('\n');
  return (
    <Text
      selectable
      variant={isMultiLine ? 'codeCaption' : 'caption'}
      style={[styles.notice, !isMultiLine && styles.centered]}
    >
      {excerpt.isShortened ? `${excerpt.text}…` : excerpt.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  notice: { padding: spacing.xs },
  centered: { textAlign: 'center' },
});
