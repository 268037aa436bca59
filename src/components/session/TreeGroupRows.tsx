import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePane } from '../../hooks/usePane';
import { applyOpacity, colors, MAX_CHROME_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import type { Pane, PaneKey } from '../../types/pane';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PaneRow } from './PaneRow';

// A group is one card on screen and several rows in the list, so each row draws its part of it.

interface GroupRowProps {
  name: string;
  paneCount: number;
  isCollapsed: boolean;
  onToggle(): void;
}

export function GroupRow({ name, paneCount, isCollapsed, onToggle }: GroupRowProps) {
  const countText = paneCount === 1 ? '1 pane' : `${paneCount} panes`;
  return (
    <View style={[styles.segment, styles.top, isCollapsed && styles.bottom]}>
      <Touchable
        accessibilityLabel={`${name}, ${countText}`}
        aria-expanded={!isCollapsed}
        onPress={onToggle}
        style={styles.group}
      >
        <Icon name={isCollapsed ? 'chevron-right' : 'chevron-down'} size={16} />
        <Text variant="strong" numberOfLines={1} style={styles.groupName}>
          {name}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {countText}
        </Text>
      </Touchable>
    </View>
  );
}

export function LoadingRow() {
  return (
    <View style={[styles.segment, styles.top, styles.bottom, styles.group]}>
      <ActivityIndicator color={colors.blueText} aria-hidden />
      <Text variant="secondary">Loading panes</Text>
    </View>
  );
}

export function SubgroupRow({ name }: { name: string }) {
  return (
    <View style={styles.segment}>
      <Divider />
      <Text variant="codeCaption" numberOfLines={1} style={styles.subgroup}>
        {name}
      </Text>
    </View>
  );
}

interface TreePaneRowProps {
  hostId: string;
  paneKey: PaneKey;
  isLast: boolean;
  isSelected: boolean;
  onPress(pane: Pane): void;
}

/** Subscribes to its own pane, so that a change to one pane renders one row. */
export const TreePaneRow = memo(function TreePaneRow({
  hostId,
  paneKey,
  isLast,
  isSelected,
  onPress,
}: TreePaneRowProps) {
  const pane = usePane(hostId, paneKey);
  return (
    <View style={[styles.segment, isLast && styles.bottom]}>
      <Divider />
      {pane && <PaneRow pane={pane} isSelected={isSelected} onPress={onPress} />}
    </View>
  );
});

const styles = StyleSheet.create({
  segment: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  group: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  groupName: { flex: 1 },
  subgroup: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: applyOpacity(colors.background, 0.4),
  },
});
