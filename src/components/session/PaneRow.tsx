import { StyleSheet, View } from 'react-native';

import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { applyOpacity, colors, spacing } from '../../theme';
import type { Pane } from '../../types/pane';
import { Icon } from '../common/Icon';
import { StatusLabel, type StatusLabelProps } from '../common/StatusLabel';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { getProgramName } from './agentAppearance';
import { AgentIcon } from './AgentIcon';

const STATUS_BADGES = {
  blocked: { label: 'Needs you', icon: 'bell', color: colors.amber },
  working: { label: 'Working', icon: 'activity', color: colors.cyan },
  idle: { label: 'Idle', icon: 'moon', color: colors.textSecondary },
  exited: { label: 'Exited', icon: 'power', color: colors.textSecondary },
  done: { label: 'Done', icon: 'check-circle', color: colors.green },
  attached: { label: 'Attached', icon: 'link-2', color: colors.blueText },
} satisfies Record<string, StatusLabelProps>;

interface PaneRowProps {
  pane: Pane;
  onPress(pane: Pane): void;
  /** The pane is open beside the tree. */
  isSelected?: boolean;
  /** The terminal is attached to the pane, which replaces its status. */
  isAttached?: boolean;
}

export function PaneRow({ pane, onPress, isSelected = false, isAttached = false }: PaneRowProps) {
  const badge = isAttached ? STATUS_BADGES.attached : getStatusBadge(pane);
  const programName = getProgramName(pane);
  const isFontLarge = useIsFontLarge();
  const badgeView = badge && <StatusLabel {...badge} />;
  return (
    <Touchable
      accessibilityLabel={[pane.title, programName, badge?.label].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress(pane)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <AgentIcon agent={pane.agent} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="strong" numberOfLines={isFontLarge ? 2 : 1} style={styles.title}>
            {pane.title}
          </Text>
          {!isFontLarge && badgeView}
          <Icon name="chevron-right" size={16} color={colors.iconMuted} />
        </View>
        <Text variant="codeCaption" numberOfLines={1}>
          {[programName, pane.directory].filter(Boolean).join(' · ')}
        </Text>
        {isFontLarge && badgeView}
      </View>
    </Touchable>
  );
}

function getStatusBadge(pane: Pane): StatusLabelProps | undefined {
  if (pane.agent === 'none') return undefined;
  return STATUS_BADGES[pane.hasUnseenCompletion ? 'done' : pane.agentStatus];
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    paddingRight: 10,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: applyOpacity(colors.blue, 0.12) },
  texts: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
