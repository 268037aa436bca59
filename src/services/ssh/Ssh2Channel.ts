import { Buffer } from 'buffer';
import type { ClientChannel } from 'ssh2';
import type Client from 'ssh2/lib/client.js';

import type { CommandLine } from './commandLine';
import { MarkerFilter } from './MarkerFilter';
import { closeChannel } from './openSessionChannel';
import { SshError } from './SshError';
import type { ChannelListener, ShellChannel, TerminalSize } from './SshTransport';

/** A streaming command, with or without a PTY. */
export class Ssh2Channel implements ShellChannel {
  private isClosed = false;

  /** `onRelease` runs once, when either side closes the channel. */
  constructor(
    private readonly channel: ClientChannel,
    private readonly listener: ChannelListener,
    private readonly onRelease: () => void,
  ) {}

  /** Resolves when the host has accepted the command. A `size` requests a PTY. */
  start(client: Client, { commandLine, marker }: CommandLine, size?: TerminalSize): Promise<void> {
    const filter = new MarkerFilter(marker);
    this.channel.on('data', (chunk: Uint8Array) => {
      const output = filter.filterChunk(chunk);
      if (output.length > 0) this.listener.onData(output);
    });
    // Unread standard error would use up the window that it shares with standard output.
    this.channel.stderr.resume();
    this.channel.on('close', (exitCode: unknown) => {
      this.end(typeof exitCode === 'number' ? exitCode : undefined);
    });

    const pty = size && {
      term: 'xterm-256color',
      cols: size.columnCount,
      rows: size.rowCount,
      width: 0,
      height: 0,
    };
    return new Promise((resolve, reject) => {
      client.startCommand(this.channel, commandLine, pty, (error) => {
        if (!error) return resolve();
        this.close();
        reject(new SshError('interrupted', error.message));
      });
    });
  }

  write(data: string | Uint8Array): void {
    if (!this.isClosed) this.channel.write(Buffer.from(data));
  }

  resize({ columnCount, rowCount }: TerminalSize): void {
    if (!this.isClosed) this.channel.setWindow(rowCount, columnCount, 0, 0);
  }

  pause(): void {
    if (this.isClosed) return;
    this.channel.pause();
    // Reading standard error would keep renewing the window.
    this.channel.stderr.pause();
  }

  resume(): void {
    this.channel.resume();
    this.channel.stderr.resume();
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    closeChannel(this.channel);
    this.onRelease();
  }

  /** Closes the channel and tells the listener. */
  end(exitCode: number | undefined): void {
    if (this.isClosed) return;
    this.close();
    this.listener.onClose(exitCode);
  }
}
