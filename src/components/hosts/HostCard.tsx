import { StyleSheet, View } from 'react-native';

import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { formatHostAddress } from '../../services/hosts/formatHostAddress';
import { colors, spacing } from '../../theme';
import type { Host } from '../../types/host';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ConnectionPill } from '../session/ConnectionPill';
import { HostAvatar } from './HostAvatar';
import { useHostStatus } from './useHostStatus';

const ACCESSIBILITY_ACTIONS = [
  { name: 'edit', label: 'Edit' },
  { name: 'delete', label: 'Delete' },
];

interface HostCardProps {
  host: Host;
  colorIndex: number;
  onOpen(): void;
  onShowMenu(): void;
  onEdit(): void;
  onDelete(): void;
}

export function HostCard({
  host,
  colorIndex,
  onOpen,
  onShowMenu,
  onEdit,
  onDelete,
}: HostCardProps) {
  const { connState, summary, alert } = useHostStatus(host);
  const isFontLarge = useIsFontLarge();
  const isConnected = connState === 'connected';
  const showsConnState = !alert && !isConnected && connState !== 'closed';
  const address = formatHostAddress(host);
  const stateLabel = showsConnState ? connState : alert?.label;
  const labelParts = [host.name, stateLabel, address, ...host.detected, summary];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === 'edit') onEdit();
        if (nativeEvent.actionName === 'delete') onDelete();
      }}
      onPress={() => onOpen()}
      onLongPress={() => onShowMenu()}
    >
      <Card style={[styles.card, isConnected && styles.connectedCard]}>
        <HostAvatar name={host.name} colorIndex={colorIndex} />
        <View style={styles.texts}>
          <View style={isFontLarge ? styles.titleColumn : styles.titleRow}>
            <Text
              variant="heading"
              numberOfLines={isFontLarge ? 2 : 1}
              style={!isFontLarge && styles.name}
            >
              {host.name}
            </Text>
            {alert && <Pill {...alert} />}
            {showsConnState && <ConnectionPill connState={connState} />}
          </View>
          <Text
            variant="code"
            color={colors.textSecondary}
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {address}
          </Text>
          <View style={styles.detailRow}>
            {host.detected.map((kind) => (
              <Tag key={kind} label={kind} />
            ))}
            <Text variant="caption" color={connState === 'failed' ? colors.redText : undefined}>
              {summary}
            </Text>
          </View>
        </View>
        <Icon name="chevron-right" color={colors.iconMuted} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 14,
    paddingRight: spacing.sm,
    borderLeftWidth: 4,
    borderLeftColor: colors.border,
  },
  connectedCard: { borderLeftColor: colors.green },
  texts: { flex: 1, gap: 3 },
  titleRow: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleColumn: { alignItems: 'flex-start', gap: spacing.xs },
  name: { flex: 1 },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 3,
  },
});
