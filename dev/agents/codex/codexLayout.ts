import type { MenuView } from '../MenuDialog';
import { joinColumns, wrapText } from '../textLayout';

const RIGHT_MARGIN = 2;
const COLUMN_GAP = 2;
const MAX_LABEL_SHARE = 0.67;

export function wrapIndented(text: string, columnCount: number): string[] {
  return wrapText(text, columnCount - RIGHT_MARGIN, '  ');
}

/** Draws labels and descriptions as two columns, both of which wrap. */
export function renderRows(
  {
    rows,
    cursorIndex,
  }: { rows: Pick<MenuView['rows'][number], 'label' | 'description'>[]; cursorIndex: number },
  columnCount: number,
  margin = '',
): string[] {
  const width = columnCount - RIGHT_MARGIN;
  const formatPrefix = (index: number) =>
    `${margin}${index === cursorIndex ? '›' : ' '} ${index + 1}. `;
  if (rows.every((row) => !row.description)) {
    return rows.flatMap(({ label }, index) => wrapText(label, width, formatPrefix(index)));
  }
  const labelWidth = Math.min(
    formatPrefix(0).length + Math.max(...rows.map((row) => row.label.length)) + COLUMN_GAP,
    Math.floor(columnCount * MAX_LABEL_SHARE),
  );
  return rows.flatMap(({ label, description = '' }, index) =>
    joinColumns(
      wrapText(label, labelWidth - COLUMN_GAP, formatPrefix(index)),
      wrapText(description, width - labelWidth),
      labelWidth,
    ),
  );
}

/** Breaks rows only between hints. */
export function renderHints(hints: string[], separator: string, columnCount: number): string[] {
  const rows: string[] = [];
  for (const hint of hints) {
    const joinedRow = `${rows.at(-1)}${separator}${hint}`;
    if (rows.length > 0 && joinedRow.length <= columnCount - RIGHT_MARGIN)
      rows[rows.length - 1] = joinedRow;
    else rows.push(`  ${hint}`);
  }
  return rows;
}

/** Codex reads a file through the shell. */
export function formatReadCommand(path: string): string {
  return `sed -n '1,200p' ${path}`;
}
