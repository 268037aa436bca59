import { SESSION_PROLOGUE } from './paneScripts';

/**
 * Defines `end_clients TAG_PREFIX OWN_TAG`. A long-lived script takes a tag as an argument, so `ps`
 * shows it. The function ends the scripts that have `TAG_PREFIX` without `OWN_TAG`, and their
 * children, then waits up to 2 s for them to exit.
 */
const END_CLIENTS_FUNCTION = `
list_clients() {
  ps -A -ww -o pid= -o ppid= -o args= | LC_ALL=C awk -v prefix="$1" -v own_tag="$2" '
    { parents[$1] = $2 }
    index($0, prefix) && !index($0, own_tag) { clients[$1] = 1 }
    END { for (pid in parents) if (pid in clients || parents[pid] in clients) print pid }'
}
end_clients() {
  pids=$(list_clients "$1" "$2") attempt_count=0
  for pid in $pids; do kill "$pid" 2>/dev/null; done
  for pid in $pids; do
    while ps -o stat= -p "$pid" | grep -qv Z && [ $((attempt_count += 1)) -le 20 ]; do
      sleep 0.1
    done
  done
}`;

/** Arguments: `DEVICE_TAG CONNECTION_TAG`. */
export const REMOVE_STALE_CLIENTS_SCRIPT = `${END_CLIENTS_FUNCTION}
end_clients "$1" "$2"`;

/**
 * Arguments: `BINARY_PATH SESSION PANE PANE_TAG ATTACHMENT_TAG CONNECTION_TAG OPTION…`.
 *
 * Ending this device's earlier client of the pane releases the pane only if this device still holds
 * it, so reattaching after a lost link needs no `--takeover` and displaces no other client.
 *
 * The input is herdr's JSON lines, and lines `key NAME`, which go through `pane send-keys`. The last
 * command reports an end that herdr did not report itself.
 */
export const ATTACH_TERMINAL_SCRIPT = String.raw`${SESSION_PROLOGUE}
${END_CLIENTS_FUNCTION}
pane=$1
end_clients "$2" "$3"
shift 4
while read -r line; do
  case $line in
    'key '*) call_herdr pane send-keys "$pane" "${'$'}{line#key }" </dev/null >/dev/null ;;
    *) printf '%s\n' "$line" ;;
  esac
done | {
  call_herdr terminal session control "$pane" "$@"
  printf '\n%s\n' '{"type":"terminal.closed"}'
}`;
