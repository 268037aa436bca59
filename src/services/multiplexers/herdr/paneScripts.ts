import { CHECK_GUARD_FUNCTION, PASTE_DELAY_SECONDS, WRITE_EXIT_CODES } from '../screenGuard';
import { ENTER_DIRECTORY_FUNCTION } from '../startDirectory';

/** Consumes the arguments `BINARY_PATH SESSION`, which every script in this file takes first. */
export const SESSION_PROLOGUE = `
herdr=$1 session=$2
shift 2
call_herdr() { "$herdr" --session "$session" "$@"; }`;

/** Arguments: `PANE`. A text read of history would scroll a full-screen agent; this one does not. */
export const READ_SCREEN_SCRIPT = `${SESSION_PROLOGUE}
call_herdr pane read "$1" --source detection`;

/** Arguments: `PANE HISTORY_LINE_COUNT`. Unlike a text read, an ANSI read never scrolls the agent. */
export const READ_HISTORY_SCRIPT = `${SESSION_PROLOGUE}
screen_line_count=$(call_herdr pane read "$1" --source detection | wc -l)
call_herdr pane read "$1" --source recent --format ansi --lines $((screen_line_count + $2))`;

/** Arguments: `PANE`. */
export const PROCESS_INFO_SCRIPT = `${SESSION_PROLOGUE}
call_herdr pane process-info --pane "$1"`;

/**
 * Arguments: `PANE GUARD_TYPE FIRST SECOND`, then `key NAME` or `paste BYTE_COUNT`.
 *
 * The text of a paste is on standard input, which a dropped connection can cut short, so its size is
 * checked. The 12 bytes of paste markers also keep herdr from reading `--session` as an option.
 */
export const WRITE_SCRIPT = String.raw`${SESSION_PROLOGUE}
${CHECK_GUARD_FUNCTION}
subcommand=send-keys input=$6
if [ "$5" = paste ]; then
  subcommand=send-text input=$(printf '\033[200~'; cat; printf '\033[201~')
  [ $(($(printf '%s' "$input" | wc -c) - 12)) = "$6" ] || exit ${WRITE_EXIT_CODES.invalidArgument}
fi
call_herdr pane read "$1" --source detection | check_guard "$2" "$3" "$4" ||
  exit ${WRITE_EXIT_CODES.screenChanged}
call_herdr pane "$subcommand" "$1" "$input" || exit
[ "$5" != paste ] || sleep ${PASTE_DELAY_SECONDS}`;

/** Arguments: `PANE LABEL`. herdr trims the space, which keeps `--clear` from being an option. */
export const RENAME_PANE_SCRIPT = `${SESSION_PROLOGUE}
call_herdr pane rename "$1" " $2"`;

/** Arguments: `PANE`. */
export const CLOSE_PANE_SCRIPT = `${SESSION_PROLOGUE}
call_herdr pane close "$1"`;

export const READ_LAYOUTS_SCRIPT = `${SESSION_PROLOGUE}
call_herdr api snapshot`;

/**
 * Arguments: `START_DIRECTORY HERDR_ARGUMENT…`. herdr replaces a missing `--cwd` with the home
 * directory silently, so the script checks it first. An empty one leaves the choice to herdr.
 */
export const CREATE_PANE_SCRIPT = `${SESSION_PROLOGUE}
${ENTER_DIRECTORY_FUNCTION}
start_directory=$1
shift
if [ -n "$start_directory" ]; then
  enter_directory "$start_directory" || exit
  set -- "$@" --cwd "$PWD"
fi
call_herdr "$@" --no-focus`;
