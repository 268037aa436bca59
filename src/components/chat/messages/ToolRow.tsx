import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsFontLarge } from '../../../hooks/useIsFontLarge';
import { colors, radii, sizes, spacing } from '../../../theme';
import type { AgentStatus } from '../../../types/agent';
import type { ToolCategory, ToolMessage } from '../../../types/chat';
import { Icon, type IconName } from '../../common/Icon';
import { StatusLabel } from '../../common/StatusLabel';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import type { Expansion } from './Expansion';
import { ToolDetails } from './ToolDetails';

const CATEGORY_ICONS: Record<ToolCategory, IconName> = {
  command: 'terminal',
  read: 'file-text',
  edit: 'edit-3',
  search: 'search',
  web: 'globe',
  subagent: 'users',
  tasks: 'check-square',
  question: 'help-circle',
  plan: 'map',
  other: 'tool',
};

const STATUS_LABELS = {
  running: { icon: 'loader', label: 'Running' },
  waiting: { icon: 'clock', label: 'Waiting', color: colors.amber },
  succeeded: { icon: 'check', label: 'Done' },
  failed: { icon: 'alert-circle', label: 'Failed', color: colors.redText },
  denied: { icon: 'slash', label: 'Denied', color: colors.redText },
  unfinished: { icon: 'minus-circle', label: 'No result' },
} as const;

type DisplayStatus = keyof typeof STATUS_LABELS;

interface ToolRowProps extends Expansion {
  message: ToolMessage;
  agentStatus: AgentStatus;
}

export function ToolRow({ message, agentStatus, isExpanded, onToggle }: ToolRowProps) {
  const status = getDisplayStatus(message, agentStatus);
  const lineCount = useIsFontLarge() ? 2 : 1;
  return (
    <View style={[styles.frame, isExpanded && styles.expandedFrame]}>
      <Touchable
        accessibilityLabel={`${message.text}, ${describeOutcome(message, status)}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <Icon name={CATEGORY_ICONS[message.category]} size={15} />
        <Text
          variant="code"
          color={colors.textSecondary}
          numberOfLines={lineCount}
          style={styles.summary}
        >
          {message.text}
        </Text>
        <Outcome message={message} status={status} />
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={16}
          color={colors.iconMuted}
        />
      </Touchable>
      {isExpanded && <ToolDetails message={message} />}
    </View>
  );
}

/** A transcript does not record that a call awaits approval, or that its agent has exited. */
function getDisplayStatus({ status }: ToolMessage, agentStatus: AgentStatus): DisplayStatus {
  if (status !== 'running') return status;
  if (agentStatus === 'blocked') return 'waiting';
  return agentStatus === 'exited' ? 'unfinished' : 'running';
}

function describeOutcome({ diff }: ToolMessage, status: DisplayStatus): string {
  const counts = status === 'succeeded' ? diff?.lineCounts : undefined;
  return counts ? `${counts.added} added, ${counts.removed} removed` : STATUS_LABELS[status].label;
}

function Outcome({ message, status }: { message: ToolMessage; status: DisplayStatus }) {
  if (status === 'running') return <ActivityIndicator size="small" color={colors.cyan} />;
  if (status !== 'succeeded') return <StatusLabel {...STATUS_LABELS[status]} />;
  const counts = message.diff?.lineCounts;
  if (!counts) return <Icon name="check" size={16} color={colors.green} />;
  return (
    <>
      {counts.added > 0 && <Text variant="code" color={colors.green}>{`+${counts.added}`}</Text>}
      {counts.removed > 0 && (
        <Text variant="code" color={colors.redText}>{`-${counts.removed}`}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.control },
  expandedFrame: { backgroundColor: colors.card },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  summary: { flex: 1 },
});
