import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, MAX_CHROME_FONT_SCALE, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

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
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
