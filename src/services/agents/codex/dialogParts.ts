import type { PromptOption } from '../../../types/agent';
import type { DialogControls } from '../../../types/agentScreen';
import { findCursorIndex, type ListRow, type OptionList } from '../screen/parseOptionList';
import { getIndent, isUnindented, removeEmptyLines } from '../screen/screenLines';

/** Codex indents every line of a dialog, except the cursor row, by this many columns. */
export const DIALOG_INDENT = 2;

/** Joins wrapped prose, which Codex also breaks after a slash or a hyphen inside a word. */
export function joinProse(lines: string[]): string {
  return removeEmptyLines(lines.map((line) => line.trim()))
    .map((line) => (/\w[/-]$/.test(line.slice(-2)) ? line : `${line} `))
    .join('')
    .trimEnd();
}

/** The index of the first line above `endIndex` that can belong to a dialog. */
export function findRegionStart(lines: string[], endIndex: number): number {
  return lines.slice(0, endIndex).findLastIndex(isUnindented) + 1;
}

/** Parses a row whose label and description are two columns that wrap separately. */
function parseColumnRow(row: ListRow): Omit<PromptOption, 'role'> {
  const cells = row.lines.map((line) => {
    const gapIndex = getIndent(line) > 0 ? 0 : line.indexOf('  ');
    return gapIndex < 0 ? [line, ''] : [line.slice(0, gapIndex), line.slice(gapIndex)];
  });
  return {
    label: joinProse(cells.map(([label = '']) => label)),
    description: joinProse(cells.map(([, description = '']) => description)) || undefined,
  };
}

export function parseChoices(list: OptionList): PromptOption[] {
  return list.rows.map((row) => ({ ...parseColumnRow(row), role: 'choice' }));
}

export function createListControls(list: OptionList | undefined): DialogControls {
  const rows = list?.rows ?? [];
  return { optionNumbers: rows.map((row) => row.number), cursorIndex: findCursorIndex(rows) };
}
