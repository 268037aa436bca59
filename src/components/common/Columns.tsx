import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWidthClass } from '../../hooks/useWidthClass';
import { spacing } from '../../theme';

const GUTTER = spacing.md;

interface ColumnsProps {
  rowGap?: number;
  /** True where the parent is narrower than the window, as a sidebar is. */
  isSingle?: boolean;
  children: ReactNode;
}

/** Stacks its children, or lays them out two to a row in an expanded window. */
export function Columns({ rowGap = 0, isSingle = false, children }: ColumnsProps) {
  const width = useWidthClass() === 'expanded' && !isSingle ? '50%' : '100%';
  return (
    <View style={[styles.container, { rowGap }]}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GUTTER / 2 },
  cell: { paddingHorizontal: GUTTER / 2 },
});
