import type { PromptOption } from '../../../types/agent';
import type { Dialog, DialogControls } from '../../../types/agentScreen';
import { createIdentity, listFixedLabels } from '../screen/createIdentity';
import { createPrompt } from '../screen/createPrompt';
import {
  hasCursor,
  type OptionList,
  parseListAt,
  parseOptionList,
} from '../screen/parseOptionList';
import { getIndent, isRule, joinWords, splitParagraphs } from '../screen/screenLines';
import { createListControls, DIALOG_INDENT, findRegionStart, joinProse } from './dialogParts';

// A question asked during a turn sits above the input box, and replaces it once it has the focus.

const HEADING_PATTERN = /^ {2}Questions · \d+ of \d+/;
const FOCUS_HINT_PATTERN = /^ {2}(shift ?\+ ?|⇧)← to answer/;
const FOCUSED_HINT_PATTERN = / (send|next) .{1,12} skip\b/;
const PLACEHOLDER_PATTERN = /^(Other( \(write an answer\))?|Type your answer)$/;
const NUMBER_COLUMN = 4;

function createDialog(
  lines: string[],
  textEndIndex: number,
  options: PromptOption[],
  controls: DialogControls,
): Dialog | undefined {
  const paragraphs = splitParagraphs(lines, findRegionStart(lines, textEndIndex), textEndIndex);
  // A single focused question has no heading, and only its last paragraph is certainly its own.
  const startIndex = (
    paragraphs.findLast((paragraph) => HEADING_PATTERN.test(paragraph.lines[0] ?? '')) ??
    paragraphs.at(-1)
  )?.startIndex;
  if (startIndex === undefined) return undefined;
  const textLines = lines
    .slice(startIndex, textEndIndex)
    .filter((line) => !HEADING_PATTERN.test(line));
  const lastParagraphText = joinWords(splitParagraphs(textLines).at(-1)?.lines ?? []);
  return {
    prompt: createPrompt({
      kind: 'question',
      subject: 'question',
      text: joinProse(textLines),
      options,
      textDelivery: controls.textField ? 'answer' : 'unsupported',
    }),
    controls,
    identity: createIdentity({
      subject: 'question',
      texts: [lastParagraphText, ...listFixedLabels(options)],
      firstOptionNumber: controls.optionNumbers[0],
    }),
    startIndex,
  };
}

function parseRows(list: OptionList | undefined, textIndex?: number): PromptOption[] {
  return (list?.rows ?? []).map((row, index) => ({
    label: joinProse(row.lines),
    role: index === textIndex ? 'text' : 'choice',
  }));
}

export function parseUnfocusedQuestion(linesAboveBox: string[]): Dialog | undefined {
  const hintIndex = linesAboveBox.findLastIndex((line) => line !== '' && !isRule(line));
  if (!FOCUS_HINT_PATTERN.test(linesAboveBox[hintIndex] ?? '')) return undefined;
  const list = parseListAt(linesAboveBox, hintIndex - 1, NUMBER_COLUMN);
  return createDialog(linesAboveBox, list?.startIndex ?? hintIndex, parseRows(list), {
    ...createListControls(list),
    focusKey: 'ShiftLeft',
    textField: { text: '' },
  });
}

export function parseFocusedQuestion(lines: string[]): Dialog | undefined {
  const paragraphs = splitParagraphs(lines);
  const footerLines = paragraphs.at(-1)?.lines ?? [];
  const footerText = joinWords(footerLines);
  const isFooter = footerLines.every(
    (line) => getIndent(line) === DIALOG_INDENT && !hasCursor(line),
  );
  if (!isFooter || !FOCUSED_HINT_PATTERN.test(footerText)) return undefined;

  const list = parseOptionList(lines);
  if (!list || list.endIndex !== paragraphs.at(-1)?.startIndex) {
    const field = paragraphs.at(-2);
    if (!field || getIndent(field.lines[0] ?? '') !== DIALOG_INDENT) return undefined;
    return createDialog(lines, field.startIndex, [], {
      ...createListControls(undefined),
      textField: { text: joinWords(field.lines).replace(PLACEHOLDER_PATTERN, '') },
    });
  }

  // The footer counts the options only if the list is scrolled, which can hide the text row.
  const optionCount = /option \d+\/(\d+)/.exec(footerText)?.[1];
  const hasTextRow = optionCount === undefined || Number(optionCount) === list.rows.at(-1)?.number;
  const textIndex = hasTextRow ? list.rows.length - 1 : undefined;
  const options = parseRows(list, textIndex);
  const controls = createListControls(list);
  const typedText = options.at(-1)?.label.replace(PLACEHOLDER_PATTERN, '') ?? '';
  return createDialog(lines, list.startIndex, options, {
    ...controls,
    focusKey: controls.cursorIndex === textIndex ? 'Up' : undefined,
    textField: hasTextRow ? { text: typedText, optionIndex: textIndex } : undefined,
  });
}
