import { StyleSheet } from 'react-native';

import { MAX_CHROME_FONT_SCALE, spacing } from '../../theme';
import { Text } from './Text';

export function TabHeader({ title }: { title: string }) {
  return (
    <Text
      variant="display"
      role="heading"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
