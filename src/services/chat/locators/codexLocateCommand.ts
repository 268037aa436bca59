import { CODEX_MESSAGE_TYPES } from '../../agents/codex/transcript/transcriptFormat';
import type { RemoteCommand } from '../../ssh/SshTransport';
import { createTypePattern, FIRST_WINDOW_BYTES, PRINT_PAGE_FUNCTION } from '../printPageFunction';

const RECENT_FILE_COUNT = 300;
/** Applies separately to the threads that have the title's name and to the others. */
const MAX_CANDIDATE_COUNT = 6;
const CANDIDATE_BYTES = 4096;
const THREAD_ID_LENGTH = 36;
const FILE_NAME_END_LENGTH = THREAD_ID_LENGTH + '.jsonl'.length;

/**
 * Reads paths, newest first, and prints `named PATH` or `other PATH` for those of the pane's directory
 * that are not a subagent's. A file's first line is its session_meta, and its name ends with the
 * thread id. The index has a line for each name that a thread has had, of which the last counts.
 */
const SELECT_CANDIDATES_PROGRAM = String.raw`
BEGIN {
  while ((getline entry < ENVIRON["index_path"]) > 0) {
    if (match(entry, /"id":"[^"]*/)) {
      id = substr(entry, RSTART + 6, RLENGTH - 6)
      named[id] = ENVIRON["name_field"] != "" && index(entry, ENVIRON["name_field"])
    }
  }
}
{
  is_named = named[substr($0, length($0) - ${FILE_NAME_END_LENGTH} + 1, ${THREAD_ID_LENGTH})] + 0
  if (counts[is_named] >= ${MAX_CANDIDATE_COUNT} || (!is_named && NR > ${RECENT_FILE_COUNT})) next
  meta = ""; getline meta < $0; close($0)
  if (index(meta, "\"subagent\":")) next
  if (ENVIRON["open_paths"] == "" && !index(meta, ENVIRON["directory_field"])) next
  counts[is_named]++
  print (is_named ? "named" : "other"), $0
}`;

/**
 * Takes `THREAD_ID NAME_FIELD DIRECTORY_FIELD RECORD_PATTERN PID…`. The only file that the processes
 * hold open needs no comparison with the screen, so its page is left out.
 */
const LOCATE_SCRIPT = `
root=\${CODEX_HOME:-$HOME/.codex} thread_id=$1 record_pattern=$4 output_pattern=$4
export name_field="$2" directory_field="$3" index_path="$root/session_index.jsonl" open_paths=
shift 4
${PRINT_PAGE_FUNCTION}
list_open_files() {
  for pid; do
    if [ -d "/proc/$pid/fd" ]; then readlink "/proc/$pid/fd/"*
    else PATH=$PATH:/usr/sbin lsof -nP -Fn -p "$pid" | sed -n 's/^n//p'
    fi
  done
}
list_files() { find "$root/sessions/" -name "rollout-*$1*.jsonl" -exec ls -t {} +; }
if [ -n "$thread_id" ]; then
  list_files "$thread_id" | sed 's/^/path /'
  exit
fi
open_paths=$(list_open_files "$@" | grep '/rollout-[^/]*[.]jsonl$' | sort -u)
[ -z "$open_paths" ] || echo "source process"
candidates=$(if [ -n "$open_paths" ]; then printf '%s\\n' "$open_paths"; else list_files ''; fi |
  awk '${SELECT_CANDIDATES_PROGRAM}')
printf '%s\\n' "$candidates" | while read -r naming path; do
  [ -n "$path" ] || continue
  printf 'candidate %s %s\\n' "$naming" "$path"
  [ "$candidates" = "$naming $path" ] && [ -n "$open_paths" ] && break
  print_page 0 $(($(wc -c <"$path"))) ${CANDIDATE_BYTES} ${FIRST_WINDOW_BYTES}
done
exit 0`;

export interface CodexQuery {
  /** A validated thread id or its beginning. With it, the other fields are not used. */
  threadId?: string;
  threadName?: string;
  directory: string;
  processIds: string[];
}

/**
 * Prints `path PATH` for a thread id. Otherwise it prints `candidate named|other PATH` and a page of
 * the last messages for each transcript that the processes hold open (after `source process`), or
 * else for the recent transcripts of the directory.
 */
export function createCodexLocateCommand(query: CodexQuery): RemoteCommand {
  const args = [
    query.threadId ?? '',
    query.threadName ? createNameField(query.threadName) : '',
    `"cwd":${JSON.stringify(query.directory)}`,
    createTypePattern(CODEX_MESSAGE_TYPES),
    ...query.processIds,
  ];
  return { name: 'locate-codex-transcript', script: LOCATE_SCRIPT, args };
}

/** The title shortens a long name, which then matches as a prefix. */
function createNameField(threadName: string): string {
  const prefix = threadName.replace(/(\.\.\.|…)$/, '');
  const field = `"thread_name":${JSON.stringify(prefix)}`;
  return prefix === threadName ? field : field.slice(0, -1);
}
