import type { PromptOption } from '../../../types/agent';
import type { Dialog } from '../../../types/agentScreen';
import { createIdentity } from '../screen/createIdentity';
import { createPrompt } from '../screen/createPrompt';
import { findCursorIndex, type ListRow, type OptionList } from '../screen/parseOptionList';
import { getIndent, isRule, joinWords } from '../screen/screenLines';
import { isWrapped, joinWrappedLines, unwrapLines } from '../screen/unwrapLines';
import { findFocusKey, measurePaneWidth, removeMargin } from './dialogParts';
import { parseQuestionHeader } from './parseQuestionHeader';

const CHECKBOX_PATTERN = /^\[(.)\] ?/;
const CHECKBOX_WIDTH = 4;
const TEXT_PLACEHOLDER_PATTERN = /^Type something( else|\.)?$/;
const ANSWER_MARK_PATTERN = / ✔$/;
const PREVIEW_BOX_PATTERN = / [┌│└]/;
const MARGIN_WIDTH = 2;
const PADDING_WIDTH = 2;

/** Shown if the question has scrolled off a short pane, until history supplies it. */
const HIDDEN_QUESTION_TEXT = 'Choose an option';

function parseChoiceRow(row: ListRow, paneWidth: number): PromptOption {
  const checkboxMark = CHECKBOX_PATTERN.exec(row.lines[0] ?? '')?.[1];
  const lines = row.lines.map((line) => line.replace(CHECKBOX_PATTERN, '').trimStart());
  const width = paneWidth - row.textColumn - (checkboxMark ? CHECKBOX_WIDTH : 0);
  // A label wraps to the indent of its description, so it ends at the first break that is no wrap.
  const labelLineCount =
    lines.findIndex((line, index) => !isWrapped(line, lines[index + 1] ?? '', width)) + 1;
  return {
    label: joinWrappedLines(lines.slice(0, labelLineCount), width).replace(ANSWER_MARK_PATTERN, ''),
    description: joinWrappedLines(lines.slice(labelLineCount), width) || undefined,
    role: 'choice',
    isChecked: checkboxMark === undefined ? undefined : checkboxMark !== ' ',
  };
}

function parseTextRow(row: ListRow): PromptOption {
  const checkboxMark = CHECKBOX_PATTERN.exec(row.lines[0] ?? '')?.[1];
  // The unnumbered button of a multi-select question follows its text row.
  const hasButton = checkboxMark !== undefined && /^(Submit|Next)$/.test(row.lines.at(-1) ?? '');
  return {
    label: joinWords(hasButton ? row.lines.slice(0, -1) : row.lines)
      .replace(CHECKBOX_PATTERN, '')
      .replace(ANSWER_MARK_PATTERN, ''),
    role: 'text',
    isChecked: checkboxMark === undefined ? undefined : checkboxMark !== ' ',
  };
}

/** Keeps the label of a row that has a preview box to its right. */
function parsePreviewRow(row: ListRow): PromptOption {
  const labelLines = row.lines
    .filter((line) => getIndent(line) <= MARGIN_WIDTH)
    .map((line) => line.split(PREVIEW_BOX_PATTERN)[0] ?? '');
  return { label: joinWords(labelLines).replace(ANSWER_MARK_PATTERN, ''), role: 'choice' };
}

/** The text row is the last one above the rule, unless the list is scrolled and hides it. */
function findTextRowIndex(rows: ListRow[]): number {
  const belowRuleIndex = rows.findIndex((row) => row.isBelowRule);
  if (belowRuleIndex < 0) return rows.length - 1;
  const isAdjacent = rows[belowRuleIndex - 1]?.number === (rows[belowRuleIndex]?.number ?? 0) - 1;
  return isAdjacent ? belowRuleIndex - 1 : -1;
}

/** Parses one question of the AskUserQuestion tool. */
export function parseQuestionDialog(lines: string[], list: OptionList): Dialog | undefined {
  const { rows } = list;
  const header = parseQuestionHeader(lines, list.startIndex);
  const footerLines = lines.slice(list.endIndex);
  const hasSecondRule = rows.some((row) => row.isBelowRule) || isRule(footerLines[0] ?? '');
  const hasEmptyTextRow = rows.at(-1)?.lines[0]?.includes('Type something') ?? false;
  const isQuestion = header.hasTabs || hasSecondRule || hasEmptyTextRow;
  const hasHints = /enter to (select|submit|confirm)|space to toggle/i.test(joinWords(footerLines));
  if (!isQuestion || !hasHints || rows.length < 2) return undefined;

  // Newer versions pad the dialog on both sides, and have no row below a second rule.
  const padding = hasSecondRule ? 0 : PADDING_WIDTH;
  const paneWidth = measurePaneWidth(lines) - padding;
  const hasMargin = header.bodyLines[0]?.charAt(padding) === '│';
  const text = unwrapLines(
    header.bodyLines.map((line) => removeMargin(line, padding)),
    paneWidth - padding - (hasMargin ? MARGIN_WIDTH : 0),
  );
  const hasPreview = rows[0]?.lines[0]?.includes(' ┌─') ?? false;
  const textIndex = hasPreview ? -1 : findTextRowIndex(rows);
  const options = rows.map((row, index): PromptOption => {
    // The row below the second rule, "Chat about this", declines the question.
    if (row.isBelowRule) return { label: joinWords(row.lines), role: 'deny' };
    if (hasPreview) return parsePreviewRow(row);
    return index === textIndex ? parseTextRow(row) : parseChoiceRow(row, paneWidth);
  });
  const textLabel = options[textIndex]?.label;
  const cursorIndex = findCursorIndex(rows);
  const acceptsDigit = rows.map((row, index) => index !== textIndex && !row.isBelowRule);
  const choices = options.filter(({ role }) => role === 'choice');
  return {
    prompt: createPrompt({
      kind: 'question',
      subject: 'question',
      text: text || HIDDEN_QUESTION_TEXT,
      isDetailTruncated: !header.hasTabs,
      options,
      isMultiSelect: options[0]?.isChecked !== undefined,
      questionProgress: header.progress,
      textDelivery: textLabel === undefined ? 'denyThenMessage' : 'answer',
    }),
    controls: {
      // Next to a preview, a digit may only move the cursor.
      optionNumbers: hasPreview ? [] : rows.map((row) => row.number),
      cursorIndex,
      focusKey: findFocusKey(acceptsDigit, cursorIndex),
      submitButtonIndex: hasSecondRule ? undefined : rows.length,
      textField:
        textLabel === undefined
          ? undefined
          : { text: textLabel.replace(TEXT_PLACEHOLDER_PATTERN, ''), optionIndex: textIndex },
    },
    identity: createIdentity({
      subject: 'question',
      texts: [text, ...choices.map(({ label, description = '' }) => label + description)],
      firstOptionNumber: rows[0]?.number,
    }),
    startIndex: header.startIndex,
  };
}
