/** Several request intervals. After a silently lost link, the loop ends within about this time. */
const REQUEST_TIMEOUT_SECONDS = 15;

/**
 * Defines `run_watcher NONCE POLL_SECONDS`, the host half of `WatcherChannel`. The script defines
 * these functions, which run in the loop's shell and so can keep state in variables:
 *
 * - `handle_request` prints a frame's body, at the start and for each request.
 * - `handle_poll` runs `POLL_SECONDS` after its previous run. It either prints a frame's body and
 *   returns 0, or prints nothing and returns 1.
 * - `handle_notification LINE` does the same for a line that starts with `notify`. It is needed only
 *   if the script writes such lines to file descriptor 3.
 *
 * POSIX `read` has no timeout, so requests and the poll timer share one FIFO, which is unlinked as
 * soon as it is open.
 */
export const RUN_WATCHER_FUNCTION = `
run_watcher() {
  max_poll_count=$(awk -v interval="$2" 'BEGIN { print int(${REQUEST_TIMEOUT_SECONDS} / interval) }')
  fifo=\${TMPDIR:-/tmp}/beckon-$1
  mkfifo -m 600 "$fifo" || exit
  exec 3<>"$fifo" 4<&0 </dev/null
  rm "$fifo"
  { while read -r line; do echo "$line"; done; echo end; } <&4 >&3 2>&1 &
  reader_pid=$!
  trap 'kill "$reader_pid" 2>/dev/null' EXIT
  trap exit HUP PIPE TERM
  echo 0 >&3
  echo poll >&3
  while read -r event <&3; do
    case $event in
      end) exit 0 ;;
      notify*) handle_notification "$event" && echo "<$1:end:$request_number>" ;;
      poll)
        [ -z "$timer_pid" ] || wait "$timer_pid"
        [ $((poll_count += 1)) -le "$max_poll_count" ] || exit 0
        handle_poll && echo "<$1:end:$request_number>"
        { if sleep "$2"; then echo poll; else echo end; fi; } >&3 2>/dev/null &
        timer_pid=$!
        ;;
      *)
        request_number=$event poll_count=0
        handle_request
        echo "<$1:end:$request_number>"
        ;;
    esac
  done
}`;
