import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, spacing } from '../../theme';

/** Gives its buttons equal widths, or stacks them when the system font is very large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isStacked = useWindowDimensions().fontScale > MAX_CHROME_FONT_SCALE;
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
