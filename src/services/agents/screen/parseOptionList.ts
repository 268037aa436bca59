import { getIndent, isRule, trimEmptyLines } from './screenLines';

export interface ListRow {
  number: number;
  hasCursor: boolean;
  /** The column at which the text after the number starts. */
  textColumn: number;
  /** The row's text and its continuation lines, all cut at `textColumn`. */
  lines: string[];
  /** A rule separates the row from the rows above it. */
  isBelowRule: boolean;
}

export interface OptionList {
  rows: ListRow[];
  startIndex: number;
  /** The index of the first line after the list. */
  endIndex: number;
}

// An arrow in place of the cursor marks the edge of a scrolled list.
const ROW_PATTERN = /^([ ❯›↑↓]{0,12})(\d{1,2})\.(?: |$)/;
const CURSOR_PATTERN = /^ {0,10}[❯›]/;
const CURSOR_WIDTH = 2;
const CHECKBOX_SEARCH_LINE_COUNT = 4;

export function hasCursor(line: string): boolean {
  return CURSOR_PATTERN.test(line);
}

/** A description can start with a number too, but further right than `numberColumn`. */
function parseRow(line: string, numberColumn: number): ListRow | undefined {
  const [prefix, margin, digits] = ROW_PATTERN.exec(line) ?? [];
  if (prefix === undefined || Math.abs((margin?.length ?? 0) - numberColumn) > 1) return undefined;
  return {
    number: Number(digits),
    hasCursor: hasCursor(line),
    textColumn: prefix.trimEnd().length + 1,
    lines: [line.slice(prefix.length)],
    isBelowRule: false,
  };
}

function isContinuation(line: string, minIndent: number): boolean {
  return line === '' || getIndent(line.replace('❯', ' ')) >= minIndent;
}

/** Older versions of Claude Code start the description of a checkbox row under its number. */
function getContinuationIndent(lines: string[], anchorIndex: number, numberColumn: number): number {
  const nearbyLines = lines.slice(
    Math.max(anchorIndex - CHECKBOX_SEARCH_LINE_COUNT, 0),
    anchorIndex + 1,
  );
  const hasCheckboxes = nearbyLines.some((line) =>
    /^\[.\] /.test(parseRow(line, numberColumn)?.lines[0] ?? ''),
  );
  return hasCheckboxes ? numberColumn : numberColumn + 2;
}

function findFirstRowIndex(
  lines: string[],
  anchorIndex: number,
  numberColumn: number,
  minIndent: number,
): number {
  let firstRowIndex = -1;
  for (let index = anchorIndex; index >= 0; index -= 1) {
    const line = lines[index] ?? '';
    const row = parseRow(line, numberColumn);
    if (row) firstRowIndex = index;
    if (row ? row.number === 1 : !isContinuation(line, minIndent) && !isRule(line)) break;
  }
  return firstRowIndex;
}

/** Parses the numbered list that contains the line at `anchorIndex`. */
export function parseListAt(
  lines: string[],
  anchorIndex: number,
  numberColumn: number,
): OptionList | undefined {
  const minIndent = getContinuationIndent(lines, anchorIndex, numberColumn);
  const startIndex = findFirstRowIndex(lines, anchorIndex, numberColumn, minIndent);
  if (startIndex < 0) return undefined;
  const rows: ListRow[] = [];
  let endIndex = startIndex;
  let isBelowRule = false;
  for (let index = startIndex; index < lines.length; index += 1) {
    const line = lines[index] ?? '';
    const row = parseRow(line, numberColumn);
    const previousRow = rows.at(-1);
    if (row) {
      const isInSequence = !previousRow || isBelowRule || row.number === previousRow.number + 1;
      if (!isInSequence) return undefined;
      rows.push({ ...row, isBelowRule });
      isBelowRule = false;
    } else if (isRule(line)) {
      isBelowRule = true;
      continue;
    } else if (previousRow && !isBelowRule && isContinuation(line, minIndent)) {
      const text = line.replace(/^( *)❯/, '$1 ');
      previousRow.lines.push(text.slice(Math.min(previousRow.textColumn, getIndent(text))));
    } else {
      break;
    }
    endIndex = index + 1;
  }
  return {
    rows: rows.map((row) => ({ ...row, lines: trimEmptyLines(row.lines) })),
    startIndex,
    endIndex,
  };
}

/** Parses the numbered list that holds the lowest cursor on the screen. */
export function parseOptionList(lines: string[]): OptionList | undefined {
  const cursorIndex = lines.findLastIndex(hasCursor);
  const numberColumn = getIndent(lines[cursorIndex] ?? '') + CURSOR_WIDTH;
  return parseListAt(lines, cursorIndex, numberColumn);
}

/** Returns the row count if the cursor is on none of `rows`. */
export function findCursorIndex(rows: { hasCursor: boolean }[]): number {
  const cursorIndex = rows.findIndex((row) => row.hasCursor);
  return cursorIndex < 0 ? rows.length : cursorIndex;
}
