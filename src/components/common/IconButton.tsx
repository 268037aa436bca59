import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: string;
  size?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = colors.text,
  size = 20,
  isFilled = false,
  isDisabled = false,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.raised },
});
