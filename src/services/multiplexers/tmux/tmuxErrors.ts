import type { ExecResult } from '../../ssh/SshTransport';
import { MultiplexerError, type MultiplexerErrorCode } from '../Multiplexer';
import { DIRECTORY_NOT_FOUND_EXIT_CODE } from '../startDirectory';

const NOT_RUNNING_PATTERN =
  /no server running|no current target|\((No such file or directory|Connection refused)\)/;
const MISSING_PANE_PATTERN = /can't find pane|no such pane/;
const MAX_MESSAGE_LENGTH = 200;

/** True for tmux's messages about a server that is not running or has no session. */
export function isNotRunningMessage(message: string): boolean {
  return NOT_RUNNING_PATTERN.test(message);
}

function getErrorCode({ exitCode, stderr }: ExecResult): MultiplexerErrorCode {
  if (exitCode === DIRECTORY_NOT_FOUND_EXIT_CODE) return 'directoryNotFound';
  if (MISSING_PANE_PATTERN.test(stderr) || isNotRunningMessage(stderr)) return 'paneNotFound';
  return 'commandFailed';
}

export function createCommandError(commandName: string, result: ExecResult): MultiplexerError {
  const message = result.stderr.trim().slice(-MAX_MESSAGE_LENGTH);
  return new MultiplexerError(
    getErrorCode(result),
    `${commandName} exited with code ${result.exitCode}: ${message}`,
  );
}
