import { Buffer } from 'buffer';
import type { KeyName, WriteStep } from '../../../types/paneWrite';
import { MultiplexerError, type ReplyTokens, type WriteOutcome } from '../Multiplexer';
import {
  CHECK_GUARD_FUNCTION,
  formatGuardArguments,
  PASTE_DELAY_SECONDS,
  WRITE_EXIT_CODES,
} from '../screenGuard';
import { assertPaneId, type TmuxClient, type TmuxScript } from './TmuxClient';
import { createCommandError } from './tmuxErrors';

/** The keys that tmux names differently. */
const TMUX_KEY_NAMES: Partial<Record<KeyName, string>> = {
  ShiftTab: 'BTab',
  ShiftLeft: 'S-Left',
  CtrlU: 'C-u',
};

/**
 * Takes `TMUX PANE_ID EXPECTED_TOKEN NEW_TOKEN`, then `key KEY_NAME` or `paste BYTE_COUNT` with the
 * text on standard input, then the guard's arguments.
 *
 * One server call compares the token, replaces it and writes. Copy mode would swallow the input, and
 * `synchronize-panes` would send a key to every pane of the window. A dropped connection ends
 * standard input early, which the byte count reveals.
 */
const WRITE_SCRIPT: TmuxScript = {
  name: 'tmux-write',
  script: `${CHECK_GUARD_FUNCTION}
count_bytes() { LC_ALL=C; echo "\${#1}"; }
tmux=$1 pane_id=$2 expected_token=$3 new_token=$4 input_type=$5
if [ "$input_type" = paste ]; then
  text=$(cat; echo .)
  text=\${text%.}
  [ "$(count_bytes "$text")" = "$6" ] || exit ${WRITE_EXIT_CODES.invalidArgument}
  write="paste-buffer -d -p -b $new_token -t $pane_id"
else
  send="send-keys -t $pane_id $6"
  write="if-shell -F -t $pane_id '#{pane_synchronized}' {
    set -p -t $pane_id synchronize-panes off ; $send ; set -pu -t $pane_id synchronize-panes
    if-shell -F -t $pane_id '#{pane_synchronized}' '' 'set -p -t $pane_id synchronize-panes on'
  } { $send }"
fi
"$tmux" -u capture-pane -p -t "$pane_id" | check_guard "$7" "$8" "$9" ||
  exit ${WRITE_EXIT_CODES.screenChanged}

is_writable="#{==:#{pane_id}:#{pane_dead}:#{pane_input_off}:#{@reply_token},$pane_id:0:0:$expected_token}"
set -- if-shell -F -t "$pane_id" "$is_writable" \\
  "set -p -t $pane_id @reply_token $new_token ; copy-mode -q -t $pane_id ; $write ; display -p written" \\
  'display -p conflict'
if [ "$input_type" = paste ]; then
  result=$(printf %s "$text" | "$tmux" load-buffer -b "$new_token" - ';' "$@")
  if [ "$result" = written ]; then
    sleep ${PASTE_DELAY_SECONDS}
  else
    "$tmux" delete-buffer -b "$new_token" 2>/dev/null
  fi
else
  result=$("$tmux" "$@")
fi
[ "$result" != conflict ] || exit ${WRITE_EXIT_CODES.conflict}
[ "$result" = written ]`,
};

/** Takes `TMUX PANE_ID EXPECTED_TOKEN CANCELLED_TOKEN`. Prints the token that the pane then has. */
const RESOLVE_WRITE_SCRIPT: TmuxScript = {
  name: 'tmux-resolve-write',
  script: `
exec "$1" if-shell -F -t "$2" "#{==:#{@reply_token},$3}" "set -p -t $2 @reply_token $4" ';' \\
  display-message -p -t "$2" '#{@reply_token}'`,
};

/** Tokens are interpolated into tmux commands, and `expectedToken` is host output. */
function assertTokens({ expectedToken, newToken }: ReplyTokens): void {
  if (/^[A-Za-z0-9]*$/.test(expectedToken) && /^[A-Za-z0-9]+$/.test(newToken)) return;
  throw new MultiplexerError('commandFailed', 'expectedToken and newToken must be alphanumeric');
}

export async function writeToPane(
  client: TmuxClient,
  paneId: string,
  { guard, input }: WriteStep,
  tokens: ReplyTokens,
): Promise<WriteOutcome> {
  assertPaneId(paneId);
  assertTokens(tokens);
  const inputArgument =
    input.type === 'key'
      ? (TMUX_KEY_NAMES[input.key] ?? input.key)
      : String(Buffer.byteLength(input.text));
  const command = client.createCommand(WRITE_SCRIPT, [
    paneId,
    tokens.expectedToken,
    tokens.newToken,
    input.type,
    inputArgument,
    ...formatGuardArguments(guard),
  ]);
  const stdin = input.type === 'paste' ? input.text : undefined;
  const result = await client.transport.exec({ ...command, stdin }, { isReply: true });
  if (result.exitCode === 0) return 'written';
  if (result.exitCode === WRITE_EXIT_CODES.screenChanged) return 'screenChanged';
  if (result.exitCode === WRITE_EXIT_CODES.conflict) return 'conflict';
  throw createCommandError(command.name, result);
}

/** Gives the same answer when it is repeated, for example after it was interrupted itself. */
export async function resolveWrite(
  client: TmuxClient,
  paneId: string,
  tokens: ReplyTokens,
): Promise<'written' | 'notWritten' | 'unknown'> {
  assertPaneId(paneId);
  assertTokens(tokens);
  const cancelledToken = `${tokens.newToken}cancelled`;
  const { stdout } = await client.transport.exec(
    client.createCommand(RESOLVE_WRITE_SCRIPT, [paneId, tokens.expectedToken, cancelledToken]),
  );
  const currentToken = stdout.trim();
  if (currentToken === tokens.newToken) return 'written';
  return currentToken === cancelledToken ? 'notWritten' : 'unknown';
}
