import type { PromptOption } from '../../../types/agent';
import type { KeyName } from '../../../types/paneWrite';
import type { ListRow, OptionList } from '../screen/parseOptionList';
import { getIndent, isRule, measureScreenWidth } from '../screen/screenLines';
import { joinWrappedLines } from '../screen/unwrapLines';

const MAX_QUESTION_LINE_COUNT = 6;
const KEY_HINT_PATTERN = / ?\((esc|shift\+tab|tab|(ctrl|alt|meta)\+\w)\)$/;

/** Rules span the pane, so the lowest one gives its exact width. */
export function measurePaneWidth(lines: string[]): number {
  const rule = lines.findLast((line) => isRule(line) || isRule(line, '╌'));
  return rule?.length ?? measureScreenWidth(lines);
}

/** Removes `indent` columns, and the `│` margin that marks a text of several rows. */
export function removeMargin(line: string, indent: number): string {
  return line.slice(Math.min(indent, getIndent(line))).replace(/^│( |$)/, '');
}

/** Finds the sentence that ends in a question mark directly above `list`. */
export function findQuestion(
  lines: string[],
  list: OptionList,
): { text: string; startIndex: number } | undefined {
  const lastIndex = lines.slice(0, list.startIndex).findLastIndex((line) => line !== '');
  const lastLine = lines[lastIndex] ?? '';
  if (!lastLine.endsWith('?')) return undefined;
  const isQuestionLine = (line = '') =>
    /^ *[^ ─╌│]/.test(line) && getIndent(line) === getIndent(lastLine);
  let startIndex = lastIndex;
  while (
    lastIndex - startIndex < MAX_QUESTION_LINE_COUNT &&
    !/^ *Do you want/.test(lines[startIndex] ?? '') &&
    isQuestionLine(lines[startIndex - 1])
  ) {
    startIndex -= 1;
  }
  const questionLines = lines.slice(startIndex, lastIndex + 1).map((line) => line.trimStart());
  const width = measurePaneWidth(lines) - 2 * getIndent(lastLine);
  return { text: joinWrappedLines(questionLines, width), startIndex };
}

/** Parses a row of the form `label · description (key)`. */
export function parseInlineRow(row: ListRow, paneWidth: number): Omit<PromptOption, 'role'> {
  const text = joinWrappedLines(row.lines, paneWidth - row.textColumn - 1);
  const [label = '', ...descriptionParts] = text.replace(KEY_HINT_PATTERN, '').split(' · ');
  return { label, description: descriptionParts.join(' · ') || undefined };
}

/** Returns the arrow toward the nearest row on which a digit chooses an option, unless it is on one. */
export function findFocusKey(acceptsDigit: boolean[], cursorIndex: number): KeyName | undefined {
  if (acceptsDigit[cursorIndex]) return undefined;
  return acceptsDigit.slice(0, cursorIndex).includes(true) ? 'Up' : 'Down';
}
