import { SET_DEFAULT_LOCALE_FUNCTION } from '../defaultLocale';
import { ENTER_DIRECTORY_FUNCTION } from '../startDirectory';
import { IS_USER_SESSION_FORMAT } from './privateSessionNames';
import { formatForegroundCondition } from './snapshotScript';
import type { TmuxScript } from './TmuxClient';

/** Takes `TMUX PANE_ID HISTORY_LINE_COUNT`. Prints the reply token on a line, then the screen. */
export const CAPTURE_SCRIPT: TmuxScript = {
  name: 'tmux-capture',
  script: `
exec "$1" -u display-message -p -t "$2" '#{@reply_token}' ';' capture-pane -p -t "$2" -S "-$3"`,
};

/** Takes `TMUX PANE_ID`. Prints the ids of the pane's foreground processes. */
export const LIST_PROCESSES_SCRIPT: TmuxScript = {
  name: 'tmux-list-processes',
  script: `
tty=$("$1" has-session -t "$2" ';' display-message -p -t "$2" '#{?pane_dead,,#{pane_tty}}') || exit
[ -n "$tty" ] || exit 0
ps -t "\${tty#/dev/}" -o pid= -o stat= | awk '${formatForegroundCondition('$2')} { print $1 }'`,
};

/**
 * Takes `TMUX PANE_ID TITLE`. Agents overwrite the pane's title, so the name is also kept in an
 * option. `-T` would run `#(command)` in a literal title, but does not expand an option's value.
 * tmux reads an argument's final semicolon as a command separator unless it is escaped.
 */
export const RENAME_PANE_SCRIPT: TmuxScript = {
  name: 'tmux-rename-pane',
  script: `
title=$3
case $title in *';') title=\${title%?}'\\;' ;; esac
exec "$1" -u set-option -p -t "$2" -- @pane_label "$title" ';' select-pane -t "$2" -T '#{@pane_label}'`,
};

/** Takes `TMUX PANE_ID`. */
export const CLOSE_PANE_SCRIPT: TmuxScript = {
  name: 'tmux-close-pane',
  script: 'exec "$1" kill-pane -t "$2"',
};

/**
 * Takes `TMUX PANE_ID DIRECTORY` and prints the new pane's id. The pane starts in the client's
 * working directory, which avoids `-c`: tmux would expand formats in that argument. A new window
 * goes into one of the user's sessions, never into a private one.
 */
export const CREATE_PANE_SCRIPT: TmuxScript = {
  name: 'tmux-create-pane',
  script: `${ENTER_DIRECTORY_FUNCTION}
tmux=$1 pane_id=$2 directory=$3
pane_directory=$("$tmux" -u has-session -t "$pane_id" ';' \\
  display-message -p -t "$pane_id" '#{pane_current_path}') || exit
if [ -n "$directory" ]; then
  enter_directory "$directory" || exit
else
  enter_directory "$pane_directory" || enter_directory ''
fi
"$tmux" split-window -d -t "$pane_id" -P -F '#{pane_id}' 2>/dev/null && exit
session_id=$("$tmux" list-panes -a -F '#{session_id}' \\
  -f "#{&&:#{==:#{pane_id},$pane_id},${IS_USER_SESSION_FORMAT}}" | head -n 1)
[ -n "$session_id" ] || { echo "can't find pane: $pane_id" >&2; exit 1; }
exec "$tmux" new-window -d -t "$session_id:" -P -F '#{pane_id}'`,
};

/** Takes `TMUX DIRECTORY` and prints the id of the session's pane. Starts the server if needed. */
export const CREATE_SESSION_SCRIPT: TmuxScript = {
  name: 'tmux-create-session',
  script: `${ENTER_DIRECTORY_FUNCTION}
${SET_DEFAULT_LOCALE_FUNCTION}
set_default_locale
enter_directory "$2" || exit
exec "$1" -u new-session -d -P -F '#{pane_id}'`,
};
