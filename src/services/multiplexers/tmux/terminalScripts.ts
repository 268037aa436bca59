import { IS_USER_SESSION_FORMAT } from './privateSessionNames';
import type { TmuxScript } from './TmuxClient';

export const PANE_CLOSED_EXIT_CODE = 3;
export const COPY_MODE_OUTPUT = 'copy-mode';

const WATCHDOG_INTERVAL_SECONDS = 0.3;

/** Prints nothing once the pane is in none of the user's sessions, and else whether it is active. */
const GET_PANE_STATE_FUNCTION = `
get_pane_state() {
  "$tmux" "$@" list-panes -a -F '#{pane_active}' \\
    -f "#{&&:#{==:#{pane_id},$pane_id},${IS_USER_SESSION_FORMAT}}" 2>/dev/null
}`;

/**
 * The layout from before the first attachment is kept in a window option, and only the latest
 * attachment restores it. So it does not matter whether the previous terminal on the same window
 * ends before or after the next one starts. A pane that the desktop selected meanwhile stays selected.
 * Shrinking a window changes its proportions, which `select-layout` undoes together with its size.
 */
const RESTORE_LAYOUT_FUNCTION = `
restore_layout() {
  read -r saved_pane_id was_zoomed saved_pane_count saved_layout pane_count <<END
$("$tmux" display-message -p -t "$window_id" '#{@beckon_layout} #{window_panes}')
END
  restore="set -wu -t $window_id @beckon_owner ; set -wu -t $window_id @beckon_layout"
  case $(get_pane_state) in 0*) ;; *)
    restore="$restore ; if -F -t $window_id '#{window_zoomed_flag}' 'resize-pane -Z -t $window_id'"
    [ "$pane_count" != "$saved_pane_count" ] ||
      restore="$restore ; select-layout -t $window_id '$saved_layout'"
    restore="$restore ; select-pane -t $saved_pane_id"
    [ "$was_zoomed" != 1 ] || restore="$restore ; resize-pane -Z -t $saved_pane_id"
  esac
  "$tmux" if-shell -F -t "$window_id" "#{==:#{@beckon_owner},$session_name}" "$restore"
}`;

/**
 * Takes `TMUX PANE_ID SESSION_NAME` and needs a PTY. Shows the pane zoomed in a private session that
 * links its window, so the desktop's current window and the user's options are left alone.
 *
 * - With no prefix and an empty key table, every key reaches the program.
 * - With `active-pane`, input stays on the pane when the desktop selects another. That takes effect
 *   only after the client has selected a different pane once, hence `.+`.
 * - The watchdog ends the session when the pane is closed, is deselected, or is left only in private
 *   sessions. The terminal would otherwise show a neighbouring pane or keep a closed window alive.
 *   It unzooms such a window first, because the tmux 3.4 server crashes on destroying a zoomed one.
 * - The client draws on standard input's terminal. Its exit message is discarded, since writing it
 *   would block after a lost link.
 */
export const ATTACH_SCRIPT: TmuxScript = {
  name: 'tmux-attach',
  script: `
tmux=$1 pane_id=$2 session_name=$3
${GET_PANE_STATE_FUNCTION}
${RESTORE_LAYOUT_FUNCTION}
clean_up() {
  trap '' HUP INT TERM
  kill "$watchdog_pid"
  "$tmux" kill-session -t "=$session_name"
  "$tmux" copy-mode -q -t "$pane_id"
  restore_layout
}
window_id=$("$tmux" display-message -p -t "$pane_id" '#{window_id}' 2>/dev/null)
[ -n "$window_id" ] || exit ${PANE_CLOSED_EXIT_CODE}
while sleep ${WATCHDOG_INTERVAL_SECONDS}; do
  state=$(get_pane_state has-session -t "=$session_name" ';') || continue
  case $state in 1*) continue ;; esac
  [ -n "$state" ] || "$tmux" if-shell -F -t "$pane_id" '#{window_zoomed_flag}' "resize-pane -Z -t $pane_id"
  "$tmux" kill-session -t "=$session_name"
done </dev/null >/dev/null 2>&1 &
watchdog_pid=$!
trap 'clean_up </dev/null >/dev/null 2>&1' EXIT
trap exit HUP INT TERM

"$tmux" -u set-option -woqF -t "$window_id" @beckon_layout \\
  '#{pane_id} #{window_zoomed_flag} #{window_panes} #{window_layout}' ';' \\
  set-option -w -t "$window_id" @beckon_owner "$session_name" ';' \\
  copy-mode -q -t "$pane_id" ';' select-pane -t "$pane_id" ';' \\
  new-session -s "$session_name" -f active-pane cat ';' \\
  set-option destroy-unattached on ';' set-option detach-on-destroy on ';' \\
  set-option status off ';' set-option prefix None ';' set-option prefix2 None ';' \\
  set-option key-table beckon ';' set-option mouse off ';' \\
  link-window -k -s "$window_id" -t "=$session_name:^" ';' \\
  select-pane -t "=$session_name:.+" ';' select-pane -t "=$session_name:.$pane_id" ';' \\
  if-shell -F -t "$pane_id" '#{window_zoomed_flag}' '' "resize-pane -Z -t $pane_id" >/dev/null
[ -n "$(get_pane_state)" ] || exit ${PANE_CLOSED_EXIT_CODE}`,
};

/**
 * Takes `TMUX PANE_ID SESSION_NAME up|down LINE_COUNT`. A program that asked for the mouse gets wheel
 * reports, and another on the alternate screen gets arrow keys. Any other pane scrolls in copy mode,
 * and the script prints `COPY_MODE_OUTPUT`. Nothing happens once the private session has ended.
 */
export const SCROLL_SCRIPT: TmuxScript = {
  name: 'tmux-scroll',
  script: `
tmux=$1 pane_id=$2 session_name=$3 direction=$4 line_count=$5
run_while_attached() { "$tmux" has-session -t "=$session_name" ';' "$@"; }
send_keys() { run_while_attached send-keys -t "$pane_id" -N "$line_count" "$@"; }
if [ "$direction" = up ]; then key=Up button=64 button_byte=60; else key=Down button=65 button_byte=61; fi
read -r mode column row <<END
$("$tmux" display-message -p -t "$pane_id" \\
  '#{mouse_any_flag}#{mouse_sgr_flag}#{alternate_on} #{e|/:#{pane_width},2} #{e|/:#{pane_height},2}')
END
case $mode in
  11?) send_keys -l "$(printf '\\033[<%s;%s;%sM' "$button" "$((column + 1))" "$((row + 1))")" ;;
  10?) send_keys -H 1b 5b 4d "$button_byte" 21 21 ;;
  0?1) send_keys "$key" ;;
  *)
    run_while_attached copy-mode -e -t "$pane_id" ';' \\
      send-keys -t "$pane_id" -N "$line_count" -X "scroll-$direction" && echo ${COPY_MODE_OUTPUT}
    ;;
esac`,
};

/** Takes `TMUX PANE_ID`. */
export const LEAVE_COPY_MODE_SCRIPT: TmuxScript = {
  name: 'tmux-leave-copy-mode',
  script: 'exec "$1" copy-mode -q -t "$2"',
};

/**
 * Takes `TMUX DEVICE_PREFIX CONNECTION_PREFIX`. Ending a private session makes the script that
 * created it restore the layout and exit.
 */
export const REMOVE_STALE_CLIENTS_SCRIPT: TmuxScript = {
  name: 'tmux-remove-stale-clients',
  script: `
"$1" list-sessions -F '#{session_name}' 2>/dev/null | while read -r session_name; do
  case $session_name in
    "$3"*) ;;
    "$2"*) "$1" kill-session -t "=$session_name" 2>/dev/null ;;
  esac
done
exit 0`,
};
