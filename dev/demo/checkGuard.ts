import { normalizeScreen } from '../../src/services/multiplexers/screenGuard';

const INPUT_BOX_LINE_COUNT = 5;
const DIALOG_HINT_LINE_COUNT = 2;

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
    !lines.slice(-DIALOG_HINT_LINE_COUNT).some((line) => new RegExp(second, 'i').test(line))
  );
}
