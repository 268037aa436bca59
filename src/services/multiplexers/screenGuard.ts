import type { WriteGuard } from '../../types/paneWrite';

/** Exit codes of the scripts that write to a pane. With any of these, nothing was written. */
export const WRITE_EXIT_CODES = { invalidArgument: 2, screenChanged: 10, conflict: 11 } as const;

/**
 * An agent needs this long to take a paste before the next input. Codex holds its dialogs back for
 * 1 s after a paste, so a longer delay would let one open before Enter. The scripts wait, because
 * Android runs no timer for an app that the user left right after sending.
 */
export const PASTE_DELAY_SECONDS = 0.3;

/**
 * Defines `has_notice`, which reads a screen on standard input. Claude Code draws some dialogs above
 * its input box, where they take Enter. Their key hint, which may wrap, then touches the box's upper
 * rule, the last rule but one. An empty line separates that rule from a message.
 */
const HAS_NOTICE_FUNCTION = String.raw`
has_notice() {
  LC_ALL=C awk '
    /^─/ {
      is_above_upper_rule = is_above_lower_rule
      is_above_lower_rule = tolower(earlier_line " " previous_line) ~ /esc +to +cancel *$/ &&
        previous_line ~ /[^ ]/
    }
    { earlier_line = previous_line; previous_line = $0 }
    END { exit !is_above_upper_rule }'
}`;

/**
 * Defines `check_guard GUARD_TYPE FIRST SECOND`, which reads a screen on standard input and takes
 * the arguments of `formatGuardArguments`. `normalize_screen` must agree with `normalizeScreen`.
 *
 * A prompt's block must be the end of the screen. An input box's pattern must match one of the last
 * 5 lines, and the dialog pattern none of the last 2.
 */
export const CHECK_GUARD_FUNCTION = String.raw`${HAS_NOTICE_FUNCTION}
normalize_screen() {
  LC_ALL=C sed -e 's/ *$//' -e '/^$/d' -e 's/\(deny this request in\) [0-9:]*/\1/'
}
check_guard() {
  newline='
'
  [ -n "$2" ] || return 1
  if [ "$1" = prompt ]; then
    case $newline$(normalize_screen) in *"$newline$2") return 0 ;; *) return 1 ;; esac
  fi
  raw_screen=$(cat)
  screen=$(printf '%s\n' "$raw_screen" | normalize_screen)
  printf '%s\n' "$screen" | tail -n 5 | grep -Eq -e "$2" &&
    ! printf '%s\n' "$screen" | tail -n 2 | grep -Eiq -e "$3" &&
    ! printf '%s\n' "$raw_screen" | has_notice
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
