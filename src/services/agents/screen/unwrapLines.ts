import { measureWidth } from './screenLines';

/** After a long word that may or may not end with its row, a flag or an operator starts a new one. */
const WORD_START_PATTERN = /^( |--\w|(-\w{1,2}|&&|\|\|?|>>?)( |$))/;

function getFirstWord(line: string): string {
  return line.trimStart().split(' ', 1)[0] ?? '';
}

/** True if the first word of `nextLine` would not have fitted at the end of `line`. */
export function isWrapped(line: string, nextLine: string, width: number): boolean {
  if (line === '' || nextLine === '') return false;
  return measureWidth(line) + 1 + measureWidth(getFirstWord(nextLine)) > width;
}

/** True if the break fell inside a word, which happens only to a word wider than a row. */
function isWordSplit(line: string, nextLine: string, width: number): boolean {
  const lastWord = line.slice(line.lastIndexOf(' ') + 1);
  const isRowFull = measureWidth(line + nextLine.charAt(0)) > width;
  return (
    isRowFull &&
    !WORD_START_PATTERN.test(nextLine) &&
    measureWidth(lastWord + getFirstWord(nextLine)) > width
  );
}

function formatContinuation(line: string, nextLine: string, width: number): string {
  return isWordSplit(line, nextLine, width) ? nextLine : ` ${nextLine.trimStart()}`;
}

/**
 * Undoes the wrapping of `lines` at `width` cells and keeps the other line breaks. A line break
 * that falls where the text would have wrapped anyway cannot be told from a wrap, and counts as
 * one if its row has at least `minRowWidth` cells.
 */
export function unwrapLines(lines: string[], width: number, minRowWidth = 0): string {
  return lines
    .map((line, index) => {
      const previousLine = lines[index - 1];
      if (previousLine === undefined) return line;
      return measureWidth(previousLine) >= minRowWidth && isWrapped(previousLine, line, width)
        ? formatContinuation(previousLine, line, width)
        : `\n${line}`;
    })
    .join('');
}

/** Joins the rows of a text that has no line breaks of its own. */
export function joinWrappedLines(lines: string[], width: number): string {
  return lines
    .map((line, index) => formatContinuation(lines[index - 1] ?? '', line, width))
    .join('')
    .trim();
}
