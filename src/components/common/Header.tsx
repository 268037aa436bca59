import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_CHROME_FONT_SCALE, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Toolbar items, at the trailing edge. */
  children?: ReactNode;
}

export function Header({ title, subtitle, onBack, children }: HeaderProps) {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon="chevron-left" size={26} accessibilityLabel="Back" onPress={onBack} />
      )}
      <View style={[styles.titles, !onBack && styles.indented]}>
        <Text
          variant="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="codeCaption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.raised,
    backgroundColor: colors.background,
  },
  titles: { flex: 1, paddingRight: spacing.sm },
  indented: { paddingLeft: spacing.md },
});
