import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '../../../theme';
import { Icon, type IconName } from '../../common/Icon';
import { Text } from '../../common/Text';

export interface StatusLabelProps {
  icon: IconName;
  label: string;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function StatusLabel({
  icon,
  label,
  color = colors.textSecondary,
  style,
}: StatusLabelProps) {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
