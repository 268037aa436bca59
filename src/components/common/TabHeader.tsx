import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, spacing } from '../../theme';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** An action, at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <Text variant="display" role="heading" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
