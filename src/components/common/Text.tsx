import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, fonts, fontSizes, MAX_FONT_SCALE } from '../../theme';

export type TextVariant = keyof typeof variants;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
}

export function Text({ variant = 'body', color, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[variants[variant], color ? { color } : null, style]}
    />
  );
}

const variants = StyleSheet.create({
  display: { color: colors.text, fontSize: fontSizes.display, lineHeight: 36, fontWeight: '700' },
  title: { color: colors.text, fontSize: fontSizes.xl, lineHeight: 26, fontWeight: '600' },
  heading: { color: colors.text, fontSize: fontSizes.lg, lineHeight: 22, fontWeight: '600' },
  strong: { color: colors.text, fontSize: fontSizes.md, lineHeight: 20, fontWeight: '600' },
  body: { color: colors.text, fontSize: fontSizes.md, lineHeight: 21 },
  secondary: { color: colors.textSecondary, fontSize: fontSizes.md, lineHeight: 21 },
  label: { color: colors.textSecondary, fontSize: fontSizes.sm, lineHeight: 18, fontWeight: '500' },
  caption: { color: colors.textSecondary, fontSize: fontSizes.sm, lineHeight: 18 },
  footnote: { color: colors.textSecondary, fontSize: fontSizes.xs, lineHeight: 15 },
  code: { color: colors.text, fontSize: fontSizes.sm, lineHeight: 19, fontFamily: fonts.mono },
  codeCaption: {
    color: colors.textSecondary,
    fontSize: fontSizes.xs,
    lineHeight: 16,
    fontFamily: fonts.mono,
  },
});
