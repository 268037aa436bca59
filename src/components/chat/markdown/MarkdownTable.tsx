import type { Token, Tokens } from 'marked';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, fontSizes, MAX_FONT_SCALE, radii, spacing } from '../../../theme';
import { Text } from '../../common/Text';
import { narrowTokens } from './lexMarkdown';
import { MarkdownInline } from './MarkdownInline';

const CHARACTER_WIDTH = 8;
const MIN_COLUMN_LENGTH = 3;
const MAX_COLUMN_LENGTH = 26;

/** Leaves out markup, such as the address of a link. */
function getVisibleLength(tokens: Token[]): number {
  return narrowTokens(tokens).reduce(
    (length, token) =>
      length +
      ('tokens' in token && token.tokens ? getVisibleLength(token.tokens) : token.raw.length),
    0,
  );
}

export function MarkdownTable({ table }: { table: Tokens.Table }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const rows = [table.header, ...table.rows];
  // Rows are laid out independently, so their cells align only with a width that they share.
  const columnWidths = table.header.map((_, columnIndex) => {
    const length = rows.reduce(
      (max, row) => Math.max(max, getVisibleLength(row[columnIndex]?.tokens ?? [])),
      MIN_COLUMN_LENGTH,
    );
    return Math.min(length, MAX_COLUMN_LENGTH) * CHARACTER_WIDTH * fontScale + 2 * spacing.sm;
  });
  return (
    <ScrollView horizontal style={styles.frame} contentContainerStyle={styles.scrollContent}>
      <View style={styles.scrollContent}>
        {rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}
          >
            {row.map((cell, columnIndex) => (
              <Text
                key={columnIndex}
                selectable
                variant={cell.header ? 'strong' : 'body'}
                style={[
                  styles.cell,
                  { width: columnWidths[columnIndex], textAlign: cell.align ?? 'left' },
                ]}
              >
                <MarkdownInline tokens={cell.tokens} />
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, borderWidth: 1, borderColor: colors.border, borderRadius: radii.control },
  scrollContent: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.raised },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flexGrow: 1, padding: spacing.sm, fontSize: fontSizes.sm, lineHeight: 18 },
});
