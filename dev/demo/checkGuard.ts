import { normalizeScreen } from '../../src/services/multiplexers/screenGuard';

const INPUT_BOX_LINE_COUNT = 5;
const DIALOG_HINT_LINE_COUNT = 2;

function hasNotice(screenText: string): boolean {
  const lines = screenText.split('\n');
  const upperRuleIndex = lines.flatMap((line, index) => (line.startsWith('─') ? index : [])).at(-2);
  const hintLines = lines.slice(0, upperRuleIndex ?? 0).slice(-2);
  return /esc +to +cancel *$/i.test(hintLines.join(' ')) && hintLines.at(-1)?.trim() !== '';
}

/** Does what the host's `check_guard` does, with the arguments of `formatGuardArguments`. */
export function checkGuard(
  screenText: string,
  [type, first = '', second = '']: readonly string[],
): boolean {
  const screen = normalizeScreen(screenText);
  if (!first) return false;
  if (type === 'prompt') return `\n${screen}`.endsWith(`\n${first}`);
  const lines = screen.split('\n');
  return (
    lines.slice(-INPUT_BOX_LINE_COUNT).some((line) => new RegExp(first).test(line)) &&
    !lines.slice(-DIALOG_HINT_LINE_COUNT).some((line) => new RegExp(second, 'i').test(line)) &&
    !hasNotice(screenText)
  );
}
