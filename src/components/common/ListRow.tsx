import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  /** Tints the icon and the label, for an action or a destructive action. */
  color?: string;
  onPress?(): void;
  isDisabled?: boolean;
  /** A control or an icon, at the trailing edge. */
  children?: ReactNode;
}

/** A row of a grouped card or of a menu. */
export function ListRow({
  icon,
  label,
  detail,
  color,
  onPress,
  isDisabled,
  children,
}: ListRowProps) {
  const content = (
    <>
      <Icon name={icon} color={color ?? colors.textSecondary} />
      <View style={styles.texts}>
        <Text color={color}>{label}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
