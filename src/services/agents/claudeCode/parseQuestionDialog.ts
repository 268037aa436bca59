import type { PromptContent, PromptOption } from '../../../types/agent';
import type { Dialog } from '../../../types/agentScreen';
import { createIdentity } from '../screen/createIdentity';
import { createPrompt } from '../screen/createPrompt';
import { findCursorIndex, type ListRow, type OptionList } from '../screen/parseOptionList';
import { getIndent, isRule, joinWords, trimEmptyLines } from '../screen/screenLines';
import { isWrapped, joinWrappedLines, unwrapLines } from '../screen/unwrapLines';
import { findFocusKey, findQuestion, measurePaneWidth, removeMargin } from './dialogParts';

const CHECKBOX_PATTERN = /^\[(.)\] ?/;
const CHECKBOX_WIDTH = 4;
const TEXT_PLACEHOLDER_PATTERN = /^Type something\.?$/;
const PREVIEW_BOX_PATTERN = / [┌│└]/;
const MARGIN_WIDTH = 2;

/** Shown if the question has scrolled off a short pane, until history supplies it. */
const HIDDEN_QUESTION_TEXT = 'Choose an option';

function parseProgress(tabText: string): PromptContent['questionProgress'] {
  const marks = tabText.match(/[☐☒]/g) ?? [];
  if (marks.length < 2) return undefined;
  return { answeredCount: marks.filter((mark) => mark === '☒').length, totalCount: marks.length };
}

function parseChoiceRow(row: ListRow, paneWidth: number): PromptOption {
  const checkboxMark = CHECKBOX_PATTERN.exec(row.lines[0] ?? '')?.[1];
  const lines = row.lines.map((line) => line.replace(CHECKBOX_PATTERN, '').trimStart());
  const width = paneWidth - row.textColumn - (checkboxMark ? CHECKBOX_WIDTH : 0);
  // A label wraps to the indent of its description, so it ends at the first break that is no wrap.
  const labelLineCount =
    lines.findIndex((line, index) => !isWrapped(line, lines[index + 1] ?? '', width)) + 1;
  return {
    label: joinWrappedLines(lines.slice(0, labelLineCount), width).replace(/ ✔$/, ''),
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
    label: joinWords(hasButton ? row.lines.slice(0, -1) : row.lines).replace(CHECKBOX_PATTERN, ''),
    role: 'text',
    isChecked: checkboxMark === undefined ? undefined : checkboxMark !== ' ',
  };
}

/** Keeps the label of a row that has a preview box to its right. */
function parsePreviewRow(row: ListRow): PromptOption {
  const labelLines = row.lines
    .filter((line) => getIndent(line) <= MARGIN_WIDTH)
    .map((line) => line.split(PREVIEW_BOX_PATTERN)[0] ?? '');
  return { label: joinWords(labelLines).replace(/ ✔$/, ''), role: 'choice' };
}

/** The text row is the last one above the rule, unless the list is scrolled and hides it. */
function findTextRowIndex(rows: ListRow[]): number {
  const belowRuleIndex = rows.findIndex((row) => row.isBelowRule);
  if (belowRuleIndex < 0) return rows.length - 1;
  const isAdjacent = rows[belowRuleIndex - 1]?.number === (rows[belowRuleIndex]?.number ?? 0) - 1;
  return isAdjacent ? belowRuleIndex - 1 : -1;
}

function parseReview(lines: string[], list: OptionList, tabIndex: number): Dialog | undefined {
  const question = findQuestion(lines, list);
  if (!question) return undefined;
  const answerLines = lines.slice(Math.max(tabIndex, 0), question.startIndex);
  const firstIndex = answerLines.findIndex((line) => /^ *[⚠●]/.test(line));
  const detail = joinWords(firstIndex < 0 ? [] : answerLines.slice(firstIndex))
    .replace(/ ?● /g, '\n')
    .replaceAll(' → ', '\n→ ')
    .trim();
  return {
    prompt: createPrompt({
      kind: 'question',
      subject: 'review',
      text: question.text,
      detail,
      isDetailTruncated: tabIndex < 0,
      options: list.rows.map((row) => ({ label: joinWords(row.lines), role: 'choice' })),
      textDelivery: 'unsupported',
    }),
    controls: {
      optionNumbers: list.rows.map((row) => row.number),
      cursorIndex: findCursorIndex(list.rows),
    },
    identity: createIdentity({ subject: 'review', texts: [detail] }),
    startIndex: Math.max(tabIndex, 0),
  };
}

/** Parses the dialogs of the AskUserQuestion tool, which start with a rule and a row of tabs. */
export function parseQuestionDialog(lines: string[], list: OptionList): Dialog | undefined {
  const { rows } = list;
  const ruleIndex = lines.slice(0, list.startIndex).findLastIndex((line) => line.startsWith('─'));
  const headerLines = trimEmptyLines(lines.slice(ruleIndex + 1, list.startIndex));
  const hasTabs = /^[← ]{0,4}[☐☒]/.test(headerLines[0] ?? '');
  const startIndex = hasTabs ? Math.max(ruleIndex, 0) : -1;
  if (rows[0]?.lines[0] === 'Submit answers' && rows.length === 2) {
    return parseReview(lines, list, startIndex);
  }
  const footerLines = lines.slice(list.endIndex);
  const hasSecondRule = rows.some((row) => row.isBelowRule) || isRule(footerLines[0] ?? '');
  if (!/Enter to select/.test(joinWords(footerLines)) || !(hasTabs || hasSecondRule))
    return undefined;

  const paneWidth = measurePaneWidth(lines);
  const tabLineCount = hasTabs ? Math.max(headerLines.indexOf(''), 1) : 0;
  const questionLines = trimEmptyLines(headerLines.slice(tabLineCount));
  const text = unwrapLines(
    questionLines.map((line) => removeMargin(line, 0)),
    paneWidth - (questionLines[0]?.startsWith('│') ? MARGIN_WIDTH : 0),
  );
  const hasPreview = rows[0]?.lines[0]?.includes(' ┌─') ?? false;
  const textIndex = hasPreview ? -1 : findTextRowIndex(rows);
  const options = rows.map((row, index) => {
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
      isDetailTruncated: !hasTabs,
      options,
      isMultiSelect: options[0]?.isChecked !== undefined,
      questionProgress: parseProgress(joinWords(headerLines.slice(0, tabLineCount))),
      textDelivery: textLabel === undefined ? 'denyThenMessage' : 'answer',
    }),
    controls: {
      // Next to a preview, a digit may only move the cursor.
      optionNumbers: hasPreview ? [] : rows.map((row) => row.number),
      cursorIndex,
      focusKey: findFocusKey(acceptsDigit, cursorIndex),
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
    startIndex: Math.max(startIndex, 0),
  };
}
