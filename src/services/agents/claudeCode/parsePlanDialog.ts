import type { PromptOption } from '../../../types/agent';
import type { Dialog } from '../../../types/agentScreen';
import { createIdentity, listFixedLabels } from '../screen/createIdentity';
import { createPrompt } from '../screen/createPrompt';
import { findCursorIndex, type OptionList } from '../screen/parseOptionList';
import { isRule, isUnindented, joinWords } from '../screen/screenLines';
import { findFocusKey, findQuestion, measurePaneWidth, parseInlineRow } from './dialogParts';

const PLAN_QUESTION_PATTERN = /\b(a|the|this) plan\b/i;
const PLAN_OPTION_PATTERN = /^(Yes, (and )?manually approve|No, keep planning)/;
const FEEDBACK_PLACEHOLDER_PATTERN = /^(Type here to )?tell Claude what to change$/i;
const FEEDBACK_HINT_PATTERN = / ?shift\+tab to approve.*/s;

export function parsePlanDialog(lines: string[], list: OptionList): Dialog | undefined {
  const question = findQuestion(lines, list);
  if (!question) return undefined;
  const paneWidth = measurePaneWidth(lines);
  const rows = list.rows.map((row) => parseInlineRow(row, paneWidth));
  const isPlan =
    (PLAN_QUESTION_PATTERN.test(question.text) && !question.text.startsWith('Do you want')) ||
    rows.some(({ label }) => PLAN_OPTION_PATTERN.test(label));
  // A message that quotes the dialog starts with a bullet, with no rule after it.
  const boundaryLine = lines
    .slice(0, question.startIndex)
    .findLast((line) => isUnindented(line) || isRule(line.trim()) || isRule(line.trim(), '╌'));
  if (!isPlan || /^[⏺●❯]/.test(boundaryLine ?? '')) return undefined;

  const lastRowText = joinWords(list.rows.at(-1)?.lines ?? []);
  const hasTextRow = FEEDBACK_HINT_PATTERN.test(lastRowText) || !/^(Yes|No)\b/.test(lastRowText);
  const textIndex = hasTextRow ? rows.length - 1 : -1;
  const feedback = lastRowText.replace(FEEDBACK_HINT_PATTERN, '');
  const options = rows.map((row, index): PromptOption =>
    index === textIndex ? { label: feedback, role: 'text' } : { ...row, role: 'choice' },
  );
  const cursorIndex = findCursorIndex(list.rows);
  const acceptsDigit = options.map(({ role }) => role === 'choice');
  const typedText = FEEDBACK_PLACEHOLDER_PATTERN.test(feedback) ? '' : feedback;
  return {
    prompt: createPrompt({
      kind: 'question',
      subject: 'plan',
      text: question.text,
      options,
      textDelivery: hasTextRow ? 'answer' : 'denyThenMessage',
    }),
    controls: {
      optionNumbers: list.rows.map((row) => row.number),
      cursorIndex,
      focusKey: findFocusKey(acceptsDigit, cursorIndex),
      textField: hasTextRow ? { text: typedText, optionIndex: textIndex } : undefined,
    },
    identity: createIdentity({
      subject: 'plan',
      texts: [question.text, ...listFixedLabels(options)],
      firstOptionNumber: list.rows[0]?.number,
    }),
    startIndex: question.startIndex,
  };
}
