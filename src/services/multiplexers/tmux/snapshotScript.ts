import { PANE_FIELDS, PANE_FORMATS, type PaneField } from './recordFormat';
import type { TmuxScript } from './TmuxClient';

const PANE_KEY_FORMAT = '#{session_id}:#{window_index}.#{pane_id}';
const PANE_RECORD_FORMAT = ['pane', PANE_KEY_FORMAT, ...Object.values(PANE_FORMATS)].join(
  '<$nonce>',
);
const MAX_COMMAND_LINE_BYTES = 1000;
const MAX_STATE_FILE_BYTES = 8000;

/** Returns the awk expression for a field of a pane record, which starts with its kind and key. */
function formatAwkField(field: PaneField): string {
  return `$${PANE_FIELDS.indexOf(field) + 3}`;
}

/** An awk condition on a `ps` state: in its terminal's foreground, neither stopped nor exited. */
export function formatForegroundCondition(stateExpression: string): string {
  return `${stateExpression} ~ /[+]/ && ${stateExpression} !~ /[TZ]/`;
}

// Names and paths can hold tabs and line feeds, so tmux separates fields and rows with the nonce.
const LIST_PANES_FUNCTION = `
list_panes() {
  "$tmux" -u display-message -p "version<$nonce>tmux<$nonce>#{version}<$nonce:row>" ';' \\
    list-panes -a -F "${PANE_RECORD_FORMAT}<$nonce:row>" ';' \\
    display-message -p "server<$nonce>default<$nonce>#{pid}-#{start_time}<$nonce:row>" 2>&1 |
    awk -v nonce="$nonce" '
      { is_complete = sub("<" nonce ":row>$", ""); row = row $0 }
      !is_complete { row = row " "; next }
      {
        gsub(/[\\001-\\037]/, " ", row)
        gsub("<" nonce ">", "\\t", row)
        print (row ~ /^server/ ? row "\\t" ENVIRON["HOME"] : row)
        row = ""
      }
      END { if (row != "") print "error\\ttmux\\t" row }'
}`;

// ps and tmux take about equally long, so they run side by side. A dead pane still reports its
// terminal, which the system may have given to another pane.
const READ_TREE_FUNCTION = `
read_tree() {
  ps -A -ww -o tty= -o pid= -o stat= -o args= 2>/dev/null | { list_panes; echo processes; cat; } |
    awk -F '\\t' '
      function read_state(pid,  path, line, state) {
        path = ENVIRON["state_directory"] "/" pid ".json"
        while (length(state) < ${MAX_STATE_FILE_BYTES} && (getline line < path) > 0) state = state line
        close(path)
        gsub(/[\\t\\r]/, " ", state)
        return substr(state, 1, ${MAX_STATE_FILE_BYTES})
      }
      $0 == "processes" { is_process = 1; FS = " "; next }
      $1 == "pane" && ${formatAwkField('deadFlag')} == "0" { pane_ids[${formatAwkField('tty')}] = ${formatAwkField('paneId')} }
      !is_process { print; next }
      ("/dev/" $1) in pane_ids && ${formatForegroundCondition('$3')} {
        command_line = substr($0, 1, ${MAX_COMMAND_LINE_BYTES})
        sub(/^ *[^ ]+ +[^ ]+ +[^ ]+ +/, "", command_line)
        gsub(/\\t/, " ", command_line)
        if (command_line ~ ENVIRON["agent_pattern"])
          print "process\\t" pane_ids["/dev/" $1] ":" $2 "\\t" command_line "\\t" read_state($2)
      }'
}`;

const LIST_AGENT_PANES_FUNCTION = `
list_agent_panes() {
  printf '%s\\n' "$1" | awk -F '\\t' '
    function print_once(pane_id) { if (!printed[pane_id]++) print pane_id }
    $1 == "pane" && ${formatAwkField('command')} ~ ENVIRON["agent_pattern"] { print_once(${formatAwkField('paneId')}) }
    $1 == "process" { print_once(substr($2, 1, index($2, ":") - 1)) }'
}`;

// With one command line for each pane, a pane that has closed loses only its own screen.
const CAPTURE_SCREENS_FUNCTION = `
capture_screens() {
  [ $# -gt 0 ] || return 0
  for pane_id; do
    echo "capture-pane -p -t $pane_id ; display-message -p -t $pane_id '<$nonce>#{pane_id}'"
  done | "$tmux" -u source-file - 2>/dev/null | awk -v marker="<$nonce>" '
    index($0, marker) != 1 { screen = screen $0 "\\r"; next }
    { print "screen\\t" substr($0, length(marker) + 1) "\\t" screen; screen = "" }'
}`;

/**
 * Takes the script's arguments `TMUX AGENT_PATTERN NONCE` and defines functions that print the
 * records of `recordFormat.ts`: `read_tree`, `list_agent_panes TREE` and `capture_screens PANE_ID…`.
 * Words are split at line feeds only.
 */
export const SNAPSHOT_PRELUDE = `
tmux=$1 nonce=$3
export agent_pattern="$2" state_directory="\${CLAUDE_CONFIG_DIR:-$HOME/.claude}/sessions" LC_ALL=C
IFS='
'
set -f
${LIST_PANES_FUNCTION}
${READ_TREE_FUNCTION}
${LIST_AGENT_PANES_FUNCTION}
${CAPTURE_SCREENS_FUNCTION}`;

export const SNAPSHOT_SCRIPT: TmuxScript = {
  name: 'tmux-snapshot',
  script: `${SNAPSHOT_PRELUDE}
tree=$(read_tree)
printf '%s\\n' "$tree"
# shellcheck disable=SC2046 # One argument for each pane id.
capture_screens $(list_agent_panes "$tree")`,
};
