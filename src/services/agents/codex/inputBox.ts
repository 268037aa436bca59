import type { InputBoxGuard } from '../AgentDefinition';
import { isRule, isUnindented, joinWords, removeEmptyLines } from '../screen/screenLines';

export const CODEX_INPUT_BOX_GUARD: InputBoxGuard = {
  type: 'inputBox',
  // Older versions draw no rule, only a status line with the directory or the remaining context.
  inputBoxPattern: '^(─)+$|^  [^ ].* · (~|/)|% context left|[?] for shortcuts',
  // The last alternatives are the exit messages, which precede a shell prompt.
  dialogPattern:
    'esc to (cancel|go back)|esc (back|cancel|close|quit|skip)|enter to (confirm|continue|select|submit)' +
    '|enter (confirm|continue|next|resume|select|send)|codex resume|^token usage',
};

const INPUT_BOX_PATTERN = new RegExp(CODEX_INPUT_BOX_GUARD.inputBoxPattern);
const DIALOG_PATTERN = new RegExp(CODEX_INPUT_BOX_GUARD.dialogPattern, 'i');
const FOOTER_LINE_COUNT = 5;
const HINT_LINE_COUNT = 3;
const PLACEHOLDER = 'Ask Codex to do anything';

export interface InputBox {
  startIndex: number;
  text: string;
}

export function hasKeyHints(lines: string[]): boolean {
  return DIALOG_PATTERN.test(joinWords(removeEmptyLines(lines).slice(-HINT_LINE_COUNT)));
}

/** `›` also starts sent messages and selected options, so the footer decides. */
export function findInputBox(screenLines: string[]): InputBox | undefined {
  // Some themes animate braille dots in the empty cells around the box.
  const lines = screenLines.map((line) => line.replace(/[\u2800-\u28ff]/g, ' ').trimEnd());
  const startIndex = lines.findLastIndex((line) => isUnindented(line) && !isRule(line));
  if (!/^[›»]/.test(lines[startIndex] ?? '')) return undefined;
  const boxLines = lines.slice(startIndex);
  const ruleIndex = boxLines.findIndex((line) => isRule(line));
  const footerIndex = ruleIndex >= 0 ? ruleIndex : boxLines.lastIndexOf('');
  if (footerIndex < 0) return undefined;
  const footerLines = removeEmptyLines(boxLines.slice(footerIndex));
  const hasFooter = footerLines
    .slice(-FOOTER_LINE_COUNT)
    .some((line) => INPUT_BOX_PATTERN.test(line));
  if (!hasFooter || hasKeyHints(footerLines)) return undefined;
  const text = joinWords(boxLines.slice(0, footerIndex)).slice(1).trim();
  return { startIndex, text: text === PLACEHOLDER ? '' : text };
}
