import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme';
import type { AgentStatus } from '../../types/agent';
import { Card } from '../common/Card';
import { replaceAgentSymbols } from '../common/replaceAgentSymbols';
import { StatusLabel } from '../common/StatusLabel';
import { Text } from '../common/Text';
import { MessageView } from './messages/MessageView';
import { type OutgoingActions, OutgoingBubble } from './messages/OutgoingBubble';
import { UserBubble } from './messages/UserBubble';
import { WorkingIndicator } from './messages/WorkingIndicator';
import type { TimelineRow } from './timelineRows';

interface TimelineCellProps extends OutgoingActions {
  row: TimelineRow;
  agentStatus: AgentStatus;
  isExpanded: boolean;
  onToggleRow(key: string): void;
}

// Rows are recreated with each update. Comparing them is cheap, since messages keep their identity.
export const TimelineCell = memo(function TimelineCell(props: TimelineCellProps) {
  const { row } = props;
  return (
    <View style={row.type === 'end' ? styles.end : styles.cell}>
      {row.type === 'message' && row.timeLabel !== undefined && (
        <Text variant="footnote" style={styles.timeLabel}>
          {row.timeLabel}
        </Text>
      )}
      {/* The key keeps a reused cell from inheriting a text selection or a horizontal offset. */}
      <RowContent key={row.key} {...props} />
    </View>
  );
}, isEqual);

function RowContent({ row, agentStatus, isExpanded, onToggleRow, ...actions }: TimelineCellProps) {
  const expansion = { isExpanded, onToggle: () => onToggleRow(row.key) };
  switch (row.type) {
    case 'message':
      return <MessageView message={row.message} agentStatus={agentStatus} {...expansion} />;
    case 'capture':
      return (
        <Card isPadded={false}>
          <ScrollView horizontal contentContainerStyle={styles.capture}>
            <Text selectable variant="codeCaption" color={colors.text}>
              {replaceAgentSymbols(row.text) || 'The pane is blank.'}
            </Text>
          </ScrollView>
        </Card>
      );
    case 'end':
      return null;
    case 'working':
      return <WorkingIndicator agentName={row.agentName} />;
    case 'queued':
      return (
        <>
          <UserBubble text={row.message.text} {...expansion} />
          <StatusLabel icon="clock" label="Queued" style={styles.queuedLabel} />
        </>
      );
    case 'outgoing':
      return <OutgoingBubble message={row.message} {...actions} {...expansion} />;
  }
}

const styles = StyleSheet.create({
  cell: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  end: { height: 1 },
  timeLabel: { paddingVertical: spacing.sm, textAlign: 'center' },
  capture: { padding: spacing.md },
  queuedLabel: { alignSelf: 'flex-end', marginTop: spacing.xs },
});
