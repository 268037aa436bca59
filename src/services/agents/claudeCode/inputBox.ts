import type { InputBoxGuard } from '../AgentDefinition';
import { isRule, isUnindented, joinWords } from '../screen/screenLines';

/** With these hints under the box, its text searches the history or starts another session. */
const OTHER_USE_HINTS = 'search prompts:|enter to return';

const DIALOG_SIGNS = [
  'esc to cancel|enter to (confirm|select)|to navigate',
  // The last options of a dialog that has no key hints.
  '^ *(❯ )?[0-9][.] (yes|no|cancel)(,|$)',
  // The session's name and the task list, which follow the key hints of a dialog.
  '─ .* ─$|^ +[0-9]+ tasks? [(]',
  // The box is in shell mode, or the list of agents below it has the focus.
  '! for (bash|shell) mode|^❯ (●|◯) ',
  // The exit message, which precedes a shell prompt.
  'claude --resume',
  OTHER_USE_HINTS,
];

export const CLAUDE_CODE_INPUT_BOX_GUARD: InputBoxGuard = {
  type: 'inputBox',
  // The lower rule, or the mode row or list of agents if a tall footer follows the rule.
  inputBoxPattern: '^(─)+$|^ +(-- [A-Z]+ -- )?(⏸|⏵⏵) |^  ◯ ',
  dialogPattern: DIALOG_SIGNS.join('|'),
};

const OTHER_USE_PATTERN = new RegExp(OTHER_USE_HINTS);
const PLACEHOLDER_PATTERN = /^(Try "|Press up to edit queued)/;
const SCROLLED_RULE_PATTERN = /^─+ ↑ \d+ more /;

export interface InputBox {
  startIndex: number;
  text: string;
  footerText: string;
  /** False if Enter would act on a dialog above the box, or would not send a message. */
  acceptsMessage: boolean;
}

/** The box is a rule, which can carry the session's name, a `❯` row, and a second rule. */
export function findInputBox(lines: string[]): InputBox | undefined {
  const lowerRuleIndex = lines.findLastIndex(isUnindented);
  if (!isRule(lines[lowerRuleIndex] ?? '')) return undefined;
  const topIndex = lines.slice(0, lowerRuleIndex).findLastIndex(isUnindented);
  const topLine = lines[topIndex] ?? '';
  const hasCursorRow = /^[❯>]( |$)/.test(topLine) && lines[topIndex - 1]?.startsWith('─');
  if (!hasCursorRow && !SCROLLED_RULE_PATTERN.test(topLine)) return undefined;

  const startIndex = hasCursorRow ? topIndex - 1 : topIndex;
  const text = joinWords([
    hasCursorRow ? topLine.slice(1) : '',
    ...lines.slice(topIndex + 1, lowerRuleIndex),
  ]);
  const footerText = joinWords(lines.slice(lowerRuleIndex + 1));
  const hasDialogAbove = /esc to cancel$/i.test(
    joinWords(lines.slice(Math.max(startIndex - 2, 0), startIndex)),
  );
  return {
    startIndex,
    text: PLACEHOLDER_PATTERN.test(text) ? '' : text,
    footerText,
    acceptsMessage:
      !(hasDialogAbove && lines[startIndex - 1]) && !OTHER_USE_PATTERN.test(footerText),
  };
}
