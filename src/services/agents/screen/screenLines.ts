const MIN_RULE_LENGTH = 10;

// East Asian scripts, fullwidth forms and emoji take two cells.
const WIDE_CHARACTER_PATTERN =
  /[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\ufe30-\ufe6f\uff00-\uff60\u2705\u2728\u274c]/g;

/** Removes the carriage return and trailing spaces of a line, and replaces no-break spaces. */
export function cleanLine(line: string): string {
  return line.replaceAll('\u00a0', ' ').trimEnd();
}

export function getIndent(line: string): number {
  return line.length - line.trimStart().length;
}

/** True for a non-empty line that starts in the first column. */
export function isUnindented(line: string): boolean {
  return line !== '' && !line.startsWith(' ');
}

/** True for a line that holds only `character`, from the first column on. */
export function isRule(line: string, character = '─'): boolean {
  return line.length >= MIN_RULE_LENGTH && line === character.repeat(line.length);
}

/** Counts terminal cells. A surrogate pair, which is nearly always wide, has length 2 already. */
export function measureWidth(text: string): number {
  return text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

/** A lower bound of the pane's width, which is exact if any line fills its row. */
export function measureScreenWidth(lines: string[]): number {
  return lines.reduce((width, line) => Math.max(width, measureWidth(line)), 0);
}

export function removeEmptyLines(lines: string[]): string[] {
  return lines.filter((line) => line !== '');
}

export function trimEmptyLines(lines: string[]): string[] {
  const isFilled = (line: string) => line !== '';
  return lines.slice(Math.max(lines.findIndex(isFilled), 0), lines.findLastIndex(isFilled) + 1);
}

export interface Paragraph {
  startIndex: number;
  lines: string[];
}

/** Groups the consecutive non-empty lines from `startIndex` up to, but excluding, `endIndex`. */
export function splitParagraphs(
  lines: string[],
  startIndex = 0,
  endIndex = lines.length,
): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  lines.slice(startIndex, endIndex).forEach((line, offset, range) => {
    if (line === '') return;
    if (!range[offset - 1]) paragraphs.push({ startIndex: startIndex + offset, lines: [] });
    paragraphs.at(-1)?.lines.push(line);
  });
  return paragraphs;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The form in which texts are compared when a terminal may have wrapped them anywhere. */
export function removeWhitespace(text: string): string {
  return text.replace(/\s+/g, '');
}

/** Joins lines with single spaces, for matching text that can wrap between any two words. */
export function joinWords(lines: string[]): string {
  return collapseWhitespace(lines.join(' '));
}
