import { useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, fonts, fontSizes, MAX_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  /** Marks the field without a message, when the message is shown outside it. */
  isInvalid?: boolean;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A labelled monospace input, without autocorrection or capitalization by default. */
export function TextField({
  label,
  error,
  isInvalid = error !== undefined,
  hint,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      <Text variant="label">{label}</Text>
      <TextInput
        accessibilityLabel={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.blue}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, isInvalid && styles.invalid, style]}
      />
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.mono,
    fontSize: fontSizes.md,
  },
  focused: { borderColor: colors.blue },
  invalid: { borderColor: colors.redText },
});
