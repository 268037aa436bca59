import { Buffer } from 'buffer';
import type { ClientChannel } from 'ssh2';
import type Client from 'ssh2/lib/client.js';

import { MAX_EXEC_OUTPUT_BYTES } from '../../constants/limits';
import type { Call } from './CallRegistry';
import type { CommandLine } from './commandLine';
import { MarkerFilter } from './MarkerFilter';
import { closeChannel } from './openSessionChannel';
import { SshError } from './SshError';
import type { ExecResult, RemoteCommand } from './SshTransport';

/** One output stream of a command, without the text of the login shell's startup files. */
class OutputCollector {
  readonly filter: MarkerFilter;
  byteCount = 0;
  private readonly chunks: Uint8Array[] = [];

  constructor(marker: string) {
    this.filter = new MarkerFilter(marker);
  }

  addChunk(chunk: Uint8Array): void {
    const output = this.filter.filterChunk(chunk);
    this.byteCount += output.length;
    this.chunks.push(output);
  }

  getText(): string {
    return Buffer.concat(this.chunks).toString();
  }
}

/** Runs a command to completion on an open channel. */
export async function runCommand(
  session: { client: Client; channel: ClientChannel; call: Call },
  { name, stdin }: RemoteCommand,
  { commandLine, marker }: CommandLine,
): Promise<ExecResult> {
  const { client, channel, call } = session;
  const stdout = new OutputCollector(marker);
  const stderr = new OutputCollector(marker);
  const collect = (collector: OutputCollector) => (chunk: Uint8Array) => {
    collector.addChunk(chunk);
    if (stdout.byteCount + stderr.byteCount <= MAX_EXEC_OUTPUT_BYTES) return;
    const message = `The output of ${name} exceeds ${MAX_EXEC_OUTPUT_BYTES} bytes`;
    call.abort(new SshError('outputLimitExceeded', message));
  };
  channel.on('data', collect(stdout));
  channel.stderr.on('data', collect(stderr));
  const channelClosed = new Promise<unknown>((resolve) => channel.once('close', resolve));
  const stderrEnded = new Promise((resolve) => channel.stderr.once('end', resolve));

  call.onAbort(() => {
    // An abandoned command holds one of the host's sessions until it exits. Not every host
    // delivers the signal: OpenSSH 9.2 ignores it for root.
    channel.signal('TERM');
    closeChannel(channel);
  });
  call.markSent();
  client.startCommand(channel, commandLine, undefined, (error) => {
    // dropbear can report a failure for a command that ran, so this is not `notStarted`.
    if (error) call.abort(new SshError('interrupted', `The host did not confirm ${name}`));
  });
  if (stdin) channel.end(stdin);
  else channel.eof();

  const [exitCode] = await Promise.all([channelClosed, stderrEnded]);
  if (typeof exitCode !== 'number') {
    throw new SshError('interrupted', `${name} ended without an exit code`);
  }
  if (!stdout.filter.hasFoundMarker) {
    throw new SshError('interrupted', `The login shell exited with ${exitCode} before ${name} ran`);
  }
  return { exitCode, stdout: stdout.getText(), stderr: stderr.getText() };
}
