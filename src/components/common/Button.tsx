import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, MAX_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.blueFill, color: colors.textOnFill },
  secondary: { backgroundColor: colors.raised, color: colors.text },
  success: { backgroundColor: colors.green, color: colors.textOnGreen },
  destructive: { backgroundColor: colors.redFill, color: colors.textOnFill },
  plain: { backgroundColor: 'transparent', color: colors.blueText },
  plainDestructive: { backgroundColor: 'transparent', color: colors.redText },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  iconColor?: string;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconColor,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
}: ButtonProps) {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator size="small" color={color} />}
      {!isBusy && icon && <Icon name={icon} size={17} color={iconColor ?? color} />}
      <Text
        variant="strong"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
