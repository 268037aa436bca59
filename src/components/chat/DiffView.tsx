import { ScrollView, StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '../../theme';
import { Text } from '../common/Text';

const MAX_LINE_COUNT = 400;
const MAX_LINE_LENGTH = 500;
/** An agent's screen puts a line number before the sign. */
const NUMBERED_LINE_SIGN = /^ *\d+ ([+-])/;

const LINE_COLORS = {
  added: { color: colors.text, backgroundColor: applyOpacity(colors.green, 0.18) },
  removed: { color: colors.text, backgroundColor: applyOpacity(colors.red, 0.2) },
  header: { color: colors.blueText },
  context: { color: colors.textSecondary },
};

interface LineGroup {
  kind: keyof typeof LINE_COLORS;
  lines: string[];
}

interface DiffViewProps {
  /** Unified diff lines, with or without a leading line number. */
  text: string;
}

export function DiffView({ text }: DiffViewProps) {
  const lines = text.split('\n');
  const hiddenLineCount = lines.length - MAX_LINE_COUNT;
  return (
    <View style={styles.block}>
      <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
        <View style={styles.lines}>
          {groupLines(lines.slice(0, MAX_LINE_COUNT)).map((group, index) => (
            <Text
              key={index}
              variant="code"
              selectable
              style={[styles.group, LINE_COLORS[group.kind]]}
            >
              {group.lines.join('\n')}
            </Text>
          ))}
        </View>
      </ScrollView>
      {hiddenLineCount > 0 && (
        <Text variant="caption" style={styles.footer}>
          {hiddenLineCount === 1 ? '1 more line' : `${hiddenLineCount} more lines`}
        </Text>
      )}
    </View>
  );
}

function getLineKind(line: string, isNumbered: boolean): LineGroup['kind'] {
  if (line.startsWith('@@')) return 'header';
  const sign = isNumbered ? NUMBERED_LINE_SIGN.exec(line)?.[1] : line[0];
  return sign === '+' ? 'added' : sign === '-' ? 'removed' : 'context';
}

/** One native text per run of lines keeps a long diff cheap. */
function groupLines(lines: string[]): LineGroup[] {
  const isNumbered = !lines.some((line) => /^[+-]/.test(line));
  const groups: LineGroup[] = [];
  for (const line of lines) {
    const kind = getLineKind(line, isNumbered);
    const visibleText =
      line.length > MAX_LINE_LENGTH ? `${line.slice(0, MAX_LINE_LENGTH)}…` : line || ' ';
    const lastGroup = groups.at(-1);
    if (lastGroup?.kind === kind) lastGroup.lines.push(visibleText);
    else groups.push({ kind, lines: [visibleText] });
  }
  return groups;
}

const styles = StyleSheet.create({
  block: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, paddingVertical: spacing.sm },
  lines: { flexGrow: 1 },
  group: { paddingHorizontal: spacing.md },
  footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
