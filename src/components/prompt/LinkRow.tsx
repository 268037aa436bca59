import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** The plain buttons under a prompt's chips. Their touch targets reach into the card's padding. */
export function LinkRow({ children }: { children: ReactNode }) {
  if (Children.toArray(children).length === 0) return null;
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: -spacing.md,
  },
});
