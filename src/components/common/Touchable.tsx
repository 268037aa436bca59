import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, and pressed and disabled looks. */
export function Touchable({ style, disabled, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
