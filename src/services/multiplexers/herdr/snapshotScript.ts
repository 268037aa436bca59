/** Replaces each line feed of a screen in its record. No terminal cell holds a control character. */
export const SCREEN_LINE_SEPARATOR = '\x1f';

/** Follows the output of a herdr command that exited with a non-zero status. */
export const FAILURE_MARKER = 'failed';

/**
 * Defines the functions that print a snapshot, as one record per line:
 *
 *     home DIRECTORY
 *     binary PATH
 *     version OUTPUT
 *     sessions JSON_FRAGMENT
 *     tree SESSION JSON_FRAGMENT
 *     screen SESSION PANE SEQUENCE_NUMBER TEXT
 *
 * `split_elements` starts a fragment at each array element. Its pattern cannot match inside a JSON
 * string, where a letter never follows an unescaped quote. `select_binary` sets `herdr` to the first
 * line of `binary_paths` that speaks the running server's protocol, or else to the first line.
 */
export const SNAPSHOT_FUNCTIONS = String.raw`
export LC_ALL=C
run_herdr() { "$herdr" "$@" </dev/null 2>&1 || printf '\n%s' ${FAILURE_MARKER}; echo; }
add_prefix() { awk -v prefix="$1" '{ print prefix, $0 }'; }
split_elements() {
  sed 's/\([[,]\)\({"[a-z]\)/\1\
\2/g'
}
print_sessions() { run_herdr session list --json | split_elements | add_prefix sessions; }
extract_session_names() {
  sed -n '/^sessions .*"running":true/s/.*"name":"\([A-Za-z0-9._-]*\)".*/\1/p'
}
find_compatible_binary() {
  session=$(print_sessions | extract_session_names | head -n 1)
  [ -n "$session" ] && printf '%s\n' "$binary_paths" | while read -r herdr; do
    run_herdr --session "$session" status server --json | grep -q '"compatible":true' &&
      printf '%s\n' "$herdr"
  done
}
select_binary() {
  herdr=$(printf '%s\n' "$binary_paths" | head -n 1)
  [ "$herdr" = "$binary_paths" ] ||
    herdr=$({ find_compatible_binary; printf '%s\n' "$herdr"; } | sed -n 1p)
}
print_header() {
  printf 'home %s\nbinary %s\n' "$HOME" "$herdr"
  run_herdr --version | add_prefix version
  print_sessions
}
print_trees() {
  printf '%s\n' "$1" | extract_session_names | while read -r session; do
    run_herdr --session "$session" api snapshot | split_elements | add_prefix "tree $session"
  done
}
list_agents() {
  printf '%s\n' "$1" | awk '
    function extract(key, pattern) {
      if (!match($0, key pattern)) return ""
      return substr($0, RSTART + length(key), RLENGTH - length(key))
    }
    (sequence = extract("\"state_change_seq\":", "[0-9]+")) != "" &&
      (pane = extract("\"pane_id\":\"", "[A-Za-z0-9][A-Za-z0-9:._-]*")) != "" {
      print $2, pane, sequence
    }'
}
print_screens() {
  while read -r session pane sequence && [ -n "$pane" ]; do
    printf 'screen %s %s %s ' "$session" "$pane" "$sequence"
    "$herdr" --session "$session" pane read "$pane" --source detection </dev/null 2>/dev/null
    printf '\036'
  done | tr '\n\036' '\037\n'
}`;

/** Arguments: `BINARY_PATHS`, one per line. */
export const READ_SNAPSHOT_SCRIPT = String.raw`${SNAPSHOT_FUNCTIONS}
binary_paths=$1
select_binary
header=$(print_header)
trees=$(print_trees "$header")
printf '%s\n' "$header" "$trees"
list_agents "$trees" | print_screens`;
