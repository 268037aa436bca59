import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, MAX_CHROME_FONT_SCALE, spacing } from '../../theme';
import type { Pane } from '../../types/pane';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { getProgramName } from './agentAppearance';
import { AgentIcon } from './AgentIcon';

interface StatusBadge {
  label: string;
  icon: IconName;
  color: string;
}

const STATUS_BADGES = {
  blocked: { label: 'Needs you', icon: 'bell', color: colors.amber },
  working: { label: 'Working', icon: 'activity', color: colors.cyan },
  idle: { label: 'Idle', icon: 'moon', color: colors.textSecondary },
  exited: { label: 'Exited', icon: 'power', color: colors.textSecondary },
  done: { label: 'Done', icon: 'check-circle', color: colors.green },
  attached: { label: 'Attached', icon: 'link-2', color: colors.blueText },
} satisfies Record<string, StatusBadge>;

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
          <Text variant="strong" numberOfLines={1} style={styles.title}>
            {pane.title}
          </Text>
          {badge && (
            <View style={styles.badge}>
              <Icon name={badge.icon} size={13} color={badge.color} />
              <Text
                variant="label"
                color={badge.color}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {badge.label}
              </Text>
            </View>
          )}
        </View>
        <Text variant="codeCaption" numberOfLines={1}>
          {[programName, pane.directory].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-right" size={16} color={colors.iconMuted} />
    </Touchable>
  );
}

function getStatusBadge(pane: Pane): StatusBadge | undefined {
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
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: applyOpacity(colors.blue, 0.12) },
  texts: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
