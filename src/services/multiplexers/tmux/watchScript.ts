import {
  DIALOG_HINT_PATTERN,
  REMOVE_ANIMATIONS_FUNCTION,
  WORKING_HINT_PATTERN,
} from '../screenHints';
import { RUN_WATCHER_FUNCTION } from '../watcherLoop';
import { SNAPSHOT_PRELUDE } from './snapshotScript';
import type { TmuxScript } from './TmuxClient';

const POLL_SECONDS = 0.15;
const DIALOG_HINT_LINE_COUNT = 12;

/**
 * Sets `now` and `active_panes`, the panes of windows that had output since the time `$1`. Marks the
 * tree and the screens stale if a pane appeared, closed, changed its size or runs another command.
 */
const READ_ACTIVITY_FUNCTION = `
read_activity() {
  activity=$("$tmux" -u display-message -p '%s' ';' \\
    list-windows -a -f "#{e|>=:#{window_activity},$1}" -F '#{P:#{pane_id} }' ';' \\
    list-panes -a -F '=#{pane_id} #{pane_width}x#{pane_height} #{pane_dead} #{pane_current_command}' \\
    2>/dev/null)
  active_panes=\${activity%%=*}
  now=\${active_panes%%[!0-9]*}
  if [ "\${activity#*=}" != "$layout" ]; then
    layout=\${activity#*=} is_tree_stale=1 are_screens_stale=1
  fi
}`;

const PRINT_TREE_CHANGES_FUNCTION = `
print_tree_changes() {
  previous_tree=$tree previous_agent_panes=$agent_panes
  tree=$(read_tree)
  [ "$tree" != "$previous_tree" ] || return 0
  has_printed=1
  printf '%s\\n' "$previous_tree" current "$tree" | awk -F '\\t' '
    { key = $1 FS $2 }
    $0 == "current" { is_current = 1; next }
    !is_current { if (NF) previous[key] = $0; next }
    { if (previous[key] != $0) print; delete previous[key] }
    END { for (key in previous) print "remove\\t" key }'
  agent_panes=$(list_agent_panes "$tree")
  [ "$agent_panes" != "$previous_agent_panes" ] || return 0
  for pane_id in $previous_agent_panes; do
    case $agent_panes$IFS in *"$pane_id$IFS"*) continue ;; esac
    unset "content_\${pane_id#%}" "signature_\${pane_id#%}"
    printf 'remove\\tscreen\\t%s\\n' "$pane_id"
  done
}`;

/**
 * Prints four lines for each screen record: the pane's number, a signature, the content and the
 * record. The signature of a dialog is its text without whatever animates: symbols, the working line
 * and the countdown. Any other screen has one of two signatures, so spinners and streamed text leave
 * it equal. The content is the record, without the animations of a working agent.
 */
const ADD_SIGNATURES_FUNCTION = `
add_signatures() {
  awk -F '\\t' '${REMOVE_ANIMATIONS_FUNCTION}
  {
    text = tail = ""; state = "idle"; tail_line_count = 0
    for (line_index = split($0, lines, "\\r"); line_index > 0; line_index--) {
      line = tolower(lines[line_index])
      if (line ~ /${WORKING_HINT_PATTERN}/) state = "working"
      else if (line != "") text = text line
      if (line != "" && tail_line_count++ < ${DIALOG_HINT_LINE_COUNT}) tail = tail line
    }
    if (tail ~ /${DIALOG_HINT_PATTERN}/) {
      gsub(/deny this request in [0-9:]*|[^!-~]+/, "", text)
      state = "dialog" text
    }
    print substr($2, 2) + 0; print state; print remove_animations($0); print
  }'
}`;

/**
 * Captures the agent panes that are active or new. Prints a screen if its signature changed, and
 * with the argument `all` if its content changed. The last values sent are kept in the variables
 * `content_NUMBER` and `signature_NUMBER`, since POSIX sh has no arrays.
 */
const PRINT_SCREEN_CHANGES_FUNCTION = `
print_screen_changes() {
  mode=$1 pane_ids='' previous_content='' previous_signature=''
  for pane_id in $agent_panes; do
    case $active_panes in
      *"$pane_id "*) ;;
      *) eval "[ -z \\"\\\${signature_\${pane_id#%}+set}\\" ]" || continue ;;
    esac
    pane_ids=$pane_ids$pane_id$IFS
  done
  [ -n "$pane_ids" ] || return 0
  # shellcheck disable=SC2046,SC2086 # One argument for each line.
  set -- $(capture_screens $pane_ids | add_signatures)
  while [ $# -ge 4 ]; do
    eval "previous_signature=\\$signature_$1 previous_content=\\$content_$1"
    if [ "$2" != "$previous_signature" ] || { [ "$mode" = all ] && [ "$3" != "$previous_content" ]; }
    then
      eval "signature_$1=\\$2 content_$1=\\$3"
      printf '%s\\n' "$4"
      has_printed=1
    fi
    shift 4
  done
}`;

/**
 * Takes the arguments of `SNAPSHOT_PRELUDE`. A request sends every change other than an animation.
 * A poll sends only what cannot wait: a changed layout or signature. An agent updates its title and
 * state file around the time that it draws, so the tree is read together with such a screen and again
 * on the next poll.
 */
export const WATCH_SCRIPT: TmuxScript = {
  name: 'tmux-watch',
  script: `${SNAPSHOT_PRELUDE}
${READ_ACTIVITY_FUNCTION}
${PRINT_TREE_CHANGES_FUNCTION}
${ADD_SIGNATURES_FUNCTION}
${PRINT_SCREEN_CHANGES_FUNCTION}
${RUN_WATCHER_FUNCTION}
handle_request() {
  read_activity "\${request_time:-0}"
  [ -z "$are_screens_stale" ] || active_panes=$layout
  request_time=$now poll_time=$now is_tree_stale='' are_screens_stale=''
  print_tree_changes
  print_screen_changes all
}
handle_poll() {
  has_printed=''
  read_activity "\${poll_time:-0}"
  poll_time=$now
  print_screen_changes urgent
  if [ -n "$has_printed$is_tree_stale" ]; then
    print_tree_changes
    active_panes=''
    print_screen_changes urgent
  fi
  is_tree_stale=$has_printed
  [ -n "$has_printed" ]
}
run_watcher "$nonce" ${POLL_SECONDS}`,
};
