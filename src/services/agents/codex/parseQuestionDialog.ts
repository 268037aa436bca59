import type { PromptOption } from '../../../types/agent';
import type { Dialog } from '../../../types/agentScreen';
import { createIdentity, listFixedLabels } from '../screen/createIdentity';
import { createPrompt } from '../screen/createPrompt';
import { parseOptionList } from '../screen/parseOptionList';
import { isRule, isUnindented, joinWords } from '../screen/screenLines';
import { createListControls, joinProse, parseChoices } from './dialogParts';

const HEADING_PATTERN = /^ {2}Question (\d+)\/(\d+)(?: \((\d+) unanswered\))?/;
const SUBMIT_HINT_PATTERN = /to submit (answer|all)/;
const FIELD_PLACEHOLDER_PATTERN = /^(Add notes|Type your answer( \(optional\))?)$/;
const TEXT_ROW_LABEL = 'None of the above';
const MAX_HINT_LINE_COUNT = 4;

function isBorder(line: string): boolean {
  return line === '' || isRule(line.trim());
}

/** A typed answer can be a numbered list too, but it has no descriptions and takes no notes. */
function isCursorInList(bodyLines: string[], footerText: string): boolean {
  const list = parseOptionList(bodyLines);
  if (!list) return false;
  return (
    footerText.includes('add notes') || parseChoices(list).some((choice) => choice.description)
  );
}

/** Parses the questions of the `request_user_input` tool, which stop the turn. */
export function parseQuestionDialog(lines: string[]): Dialog | undefined {
  const footerIndex = lines.findLastIndex(isBorder) + 1;
  const footerText = joinWords(
    lines.slice(Math.max(footerIndex, lines.length - MAX_HINT_LINE_COUNT)),
  );
  const startIndex = lines.findLastIndex((line) => HEADING_PATTERN.test(line));
  if (startIndex < 0 || !SUBMIT_HINT_PATTERN.test(footerText)) return undefined;
  if (lines.slice(startIndex).some(isUnindented)) return undefined;

  // The notes field, and the only field of a question without options, start with a cursor too.
  const bodyLines = lines.slice(startIndex + 1, footerIndex > startIndex ? footerIndex : undefined);
  const cursorLineIndex = bodyLines.findLastIndex((line) => line.startsWith('  ›'));
  const hasNotes = footerText.includes('clear notes');
  if (cursorLineIndex < 0) return undefined;
  const hasField = hasNotes || !isCursorInList(bodyLines, footerText);
  const linesAboveField = hasField ? bodyLines.slice(0, cursorLineIndex) : bodyLines;
  const list = parseOptionList(linesAboveField);

  const fieldLines = bodyLines.slice(linesAboveField.length).filter((line) => !isBorder(line));
  const fieldText = joinWords(fieldLines).slice(1).trim().replace(FIELD_PLACEHOLDER_PATTERN, '');
  const text = joinProse(
    linesAboveField.slice(0, list?.startIndex).filter((line) => !isBorder(line)),
  );
  const choices = list ? parseChoices(list) : [];
  const textIndex = choices.findLastIndex(({ label }) => label === TEXT_ROW_LABEL);
  const options = choices.map((choice, index): PromptOption =>
    index === textIndex ? { label: choice.label, role: 'text' } : choice,
  );
  const acceptsText = !list || textIndex >= 0;
  const [, position, total, unanswered] = HEADING_PATTERN.exec(lines[startIndex] ?? '') ?? [];
  const totalCount = Number(total);
  return {
    prompt: createPrompt({
      kind: 'question',
      subject: 'question',
      text,
      options,
      questionProgress:
        totalCount > 1
          ? { answeredCount: totalCount - Number(unanswered ?? 0), totalCount }
          : undefined,
      textDelivery: acceptsText ? 'answer' : 'denyThenMessage',
    }),
    controls: {
      ...createListControls(list),
      focusKey: hasNotes ? 'Tab' : undefined,
      textField: acceptsText
        ? { text: fieldText, optionIndex: list ? textIndex : undefined }
        : undefined,
    },
    identity: createIdentity({
      subject: 'question',
      texts: [position, text, ...listFixedLabels(options)],
      firstOptionNumber: list?.rows[0]?.number,
    }),
    startIndex,
  };
}
