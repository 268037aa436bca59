import {
  listProcessArguments,
  readLabeledValues,
  runLocateCommand,
  type TranscriptLocator,
  validateSessionId,
} from './TranscriptLocator';

/**
 * Takes `SESSION_ID`, or an empty string and `PID…`. Prints `session ID`, then `path PATH` for the
 * newest transcript of that session.
 *
 * A crashed Claude Code leaves its pid file, and another process can get that pid. The name of a
 * project's directory can be hashed, so the transcript is searched by session id.
 */
const LOCATE_SCRIPT = `
root=\${CLAUDE_CONFIG_DIR:-$HOME/.claude} session_id=$1
shift
for pid; do
  [ -r "$root/sessions/$pid.json" ] || continue
  case $(ps -ww -o args= -p "$pid") in *claude* | [0-9]*.[0-9]*) ;; *) continue ;; esac
  session_id=$(sed -n 's/.*"sessionId": *"\\([0-9A-Za-z_-]*\\)".*/\\1/p' "$root/sessions/$pid.json")
  break
done
[ -n "$session_id" ] || exit 0
echo "session $session_id"
for path in "$root"/projects/*/"$session_id".jsonl; do
  if [ -f "$path" ] && { [ -z "$newest" ] || [ -n "$(find "$path" -newer "$newest")" ]; }; then
    newest=$path
  fi
done
[ -z "$newest" ] || printf 'path %s\\n' "$newest"`;

export const claudeCodeLocator: TranscriptLocator = {
  async locateTranscript(transport, target) {
    const sessionId = validateSessionId(target.snapshot.agentSessionId);
    const args = sessionId ? [sessionId] : ['', ...(await listProcessArguments(target))];
    const command = { name: 'locate-claude-code-transcript', script: LOCATE_SCRIPT, args };
    const output = await runLocateCommand(transport, command);
    const [path] = readLabeledValues(output, 'path');
    if (path) return { status: 'found', path, evidence: sessionId ? 'sessionId' : 'process' };
    return { status: readLabeledValues(output, 'session').length > 0 ? 'empty' : 'unknown' };
  },
  getSessionName: () => undefined,
};
