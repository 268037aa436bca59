import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../../theme';

interface CardProps extends ViewProps {
  /** False for a group of rows that reach the card's edges. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps) {
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.md, gap: spacing.md },
});
