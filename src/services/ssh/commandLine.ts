import { Buffer } from 'buffer';

import { createNonce } from '../common/createNonce';
import { quoteShellArgument } from './quoteShellArgument';
import { SshError } from './SshError';
import type { RemoteCommand } from './SshTransport';

/** Linux limits one argument, here that of the login shell's `-c`, to 128 KiB. */
const MAX_COMMAND_LINE_BYTES = 128_000;

export interface CommandLine {
  /** The text that sshd passes to the login shell. */
  commandLine: string;
  /**
   * Separates the output of the shell's startup files from that of the command. It does not occur
   * in `commandLine`, so a shell that traces commands cannot print it early.
   */
  marker: string;
}

export function createCommandLine(command: RemoteCommand, hasPty: boolean): CommandLine {
  const nonce = createNonce();
  const printMarker = `printf '<%s>' ${nonce}`;
  // In a PTY, standard error is the same stream as standard output.
  const prologue = hasPty ? printMarker : `${printMarker}; ${printMarker} >&2`;
  const words = [`${prologue}\n${command.script}`, command.name, ...command.args];
  const commandLine = `exec sh -c ${words.map(quoteShellArgument).join(' ')}`;

  if (commandLine.includes('\0')) {
    throw new SshError('notStarted', `An argument of ${command.name} contains a NUL character`);
  }
  if (Buffer.byteLength(commandLine) > MAX_COMMAND_LINE_BYTES) {
    throw new SshError('notStarted', `${command.name} exceeds ${MAX_COMMAND_LINE_BYTES} bytes`);
  }
  return { commandLine, marker: `<${nonce}>` };
}
