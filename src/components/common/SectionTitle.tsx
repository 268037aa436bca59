import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  color?: string;
  count?: number;
}

export function SectionTitle({ title, color = colors.blueText, count }: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <Text variant="footnote" role="heading" color={color} style={styles.text}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="footnote" color={color} style={styles.text}>
          {count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  text: { fontWeight: '700', letterSpacing: 1.1, textTransform: 'uppercase' },
});
