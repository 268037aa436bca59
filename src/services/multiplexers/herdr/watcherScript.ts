import { REMOVE_ANIMATIONS_FUNCTION } from '../screenHints';
import { RUN_WATCHER_FUNCTION } from '../watcherLoop';
import { COPY_SCREENS_LINE, PRINT_DELTA_FUNCTION } from './recordDelta';
import { SNAPSHOT_FUNCTIONS } from './snapshotScript';

const SERVER_EVENT_TYPES = [
  'workspace.created',
  'workspace.closed',
  'workspace.renamed',
  'tab.created',
  'tab.closed',
  'tab.renamed',
  'pane.created',
  'pane.closed',
  'pane.moved',
  'pane.exited',
  'pane.agent_detected',
];
const SERVER_SUBSCRIPTIONS = JSON.stringify(SERVER_EVENT_TYPES.map((type) => ({ type })));

/**
 * Defines `update_subscriptions`. herdr has no wildcard for status events and cannot amend a
 * subscription, so all subscribers are replaced when the set of sessions or agent panes changes.
 *
 * A bridge runs until its input ends. Each subscriber copies a FIFO whose only writer is the
 * watcher's descriptor 5, so replacing that descriptor or exiting ends them all. The acknowledgement
 * counts as an event, which covers changes made while no subscription was active.
 */
const SUBSCRIPTION_FUNCTIONS = String.raw`
print_subscription_request() {
  printf '{"id":"watch","method":"events.subscribe","params":{"subscriptions":'
  printf '%s' '${SERVER_SUBSCRIPTIONS.slice(0, -1)}'
  printf '%s\n' "$agents" | awk -v session="$1" '$1 "" == session {
    printf ",{\"type\":\"pane.agent_status_changed\",\"pane_id\":\"%s\"}", $2
  }'
  echo ']}}'
}
run_subscriber() {
  exec 5>&- >&3 2>/dev/null
  "$herdr" remote-api-bridge --check >/dev/null || exit
  { print_subscription_request "$1"; exec cat <&6; } |
    "$herdr" --session "$1" remote-api-bridge |
    { while read -r _; do echo notify event; done; echo "notify closed $generation"; }
}
update_subscriptions() {
  targets=$header$(printf '%s\n' "$agents" | cut -d ' ' -f 1,2)
  [ "$targets" != "$subscribed_targets" ] || return 0
  lifetime_fifo=${'$'}{TMPDIR:-/tmp}/beckon-$nonce-events
  mkfifo -m 600 "$lifetime_fifo" || return
  exec 5<>"$lifetime_fifo"
  exec 6<"$lifetime_fifo"
  rm "$lifetime_fifo"
  subscribed_targets=$targets generation=$((generation + 1))
  for session in $(printf '%s\n' "$header" | extract_session_names); do
    run_subscriber "$session" &
  done
}`;

/**
 * Defines `keep_previous_screens PREVIOUS`, a filter for screen records. It replaces a record that
 * differs from one in `PREVIOUS` only by an animation with that one, which a delta does not repeat.
 */
const KEEP_PREVIOUS_SCREENS_FUNCTION = String.raw`
keep_previous_screens() {
  { printf '%s\n' "$1" current; cat; } | awk '${REMOVE_ANIMATIONS_FUNCTION}
    !is_current && $0 == "current" { is_current = 1; next }
    { content = remove_animations($0) }
    !is_current { previous[content] = $0; next }
    { print ((content in previous) ? previous[content] : $0) }'
}`;

/**
 * Arguments: `BINARY_PATHS NONCE CLIENT_TAG`. Each frame is a delta of the snapshot's records.
 *
 * A request reads every agent's screen. An event reads only the screens of agents whose status
 * changed, and a burst of events causes one read, because `notify read` queues behind them. A
 * subscription that herdr closed is renewed by the next request, which bounds the retry rate.
 */
export const WATCHER_SCRIPT = String.raw`${SNAPSHOT_FUNCTIONS}
${PRINT_DELTA_FUNCTION}
${KEEP_PREVIOUS_SCREENS_FUNCTION}
${SUBSCRIPTION_FUNCTIONS}
${RUN_WATCHER_FUNCTION}
newline='
'
read_tree() {
  previous_tree=$tree previous_agents=${'$'}{agents:-none}
  tree=$header$newline$(print_trees "$header")
  agents=$(list_agents "$tree")
  update_subscriptions
}
handle_request() {
  [ "$closed_generation" != "$generation" ] || subscribed_targets=
  select_binary
  header=$(print_header) previous_records=$tree$newline$screens
  read_tree
  screens=$(printf '%s\n' "$agents" | print_screens | keep_previous_screens "$screens")
  records=$tree$newline$screens
  [ "$records" = "$previous_records" ] || print_delta "$previous_records" "$records"
}
print_event_changes() {
  read_tree
  [ "$tree" != "$previous_tree" ] || return 1
  new_screens=$(printf '%s\n' "$agents" | grep -vxF -e "$previous_agents" | print_screens)
  screens=$screens$newline$new_screens
  print_delta "$previous_tree" "$tree"
  printf '%s\n' '${COPY_SCREENS_LINE}' "$new_screens"
}
handle_notification() {
  case $1 in
    'notify read') is_read_queued=; print_event_changes; return ;;
    "notify closed $generation") closed_generation=$generation ;;
    'notify event') [ -n "$is_read_queued" ] || echo notify read >&3; is_read_queued=1 ;;
  esac
  return 1
}
handle_poll() { return 1; }
binary_paths=$1 nonce=$2 generation=0
run_watcher "$nonce" 1`;
