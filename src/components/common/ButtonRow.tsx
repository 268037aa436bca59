import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { spacing } from '../../theme';

/** Gives its buttons equal widths, or stacks them when the system font is very large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isStacked = useIsFontLarge();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
