import type { WriteGuard } from '../../types/paneWrite';

/** Exit codes of the scripts that write to a pane. With any of these, nothing was written. */
export const WRITE_EXIT_CODES = { invalidArgument: 2, screenChanged: 10, conflict: 11 } as const;

/**
 * Defines `check_guard GUARD_TYPE FIRST SECOND`, which reads a screen on standard input and takes
 * the arguments of `formatGuardArguments`. Its `sed` program must agree with `normalizeScreen`.
 */
export const CHECK_GUARD_FUNCTION = String.raw`
check_guard() {
  screen=$(LC_ALL=C sed -e 's/ *$//' -e '/^$/d' -e 's/\(deny this request in\) [0-9:]*/\1/')
  newline='
'
  [ -n "$2" ] || return 1
  if [ "$1" = prompt ]; then
    case $newline$screen in *"$newline$2") return 0 ;; *) return 1 ;; esac
  fi
  printf '%s\n' "$screen" | tail -n 5 | grep -Eq -e "$2" &&
    ! printf '%s\n' "$screen" | tail -n 2 | grep -Eiq -e "$3"
}`;

export function formatGuardArguments(guard: WriteGuard): [string, string, string] {
  return guard.type === 'prompt'
    ? [guard.type, guard.block, '']
    : [guard.type, guard.inputBoxPattern, guard.dialogPattern];
}

function trimTrailingSpaces(line: string): string {
  let endIndex = line.length;
  while (line[endIndex - 1] === ' ') endIndex -= 1;
  return line.slice(0, endIndex);
}

/** Removes trailing spaces, empty lines and the digits of Claude Code's auto-deny countdown. */
export function normalizeScreen(screenText: string): string {
  return screenText
    .split('\n')
    .map(trimTrailingSpaces)
    .filter((line) => line !== '')
    .map((line) => line.replace(/(deny this request in) [0-9:]*/, '$1'))
    .join('\n');
}
