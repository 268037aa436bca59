import { Buffer } from 'buffer';

import type {
  ChannelListener,
  RemoteCommand,
  ShellChannel,
  TerminalSize,
} from '../../src/services/ssh/SshTransport';
import type { FakeProcess, FakeSshHost } from './FakeSshHost';

export const COMMAND_NOT_FOUND_EXIT_CODE = 127;

/** Joins a client's listener to a host's channel handler. Output is delivered asynchronously. */
export class FakeSshChannel implements ShellChannel {
  private readonly pendingChunks: Uint8Array[] = [];
  private process: FakeProcess = {};
  private exitCode: number | undefined;
  private isPaused = false;
  private isClosed = false;

  constructor(
    private readonly host: FakeSshHost,
    private readonly listener: ChannelListener,
    private readonly onRelease: () => void,
  ) {}

  start(command: RemoteCommand, size: TerminalSize | undefined): void {
    const exit = (exitCode: number) => {
      this.exitCode ??= exitCode;
      this.scheduleFlush();
    };
    const write = (data: string | Uint8Array) => {
      if (this.isClosed || this.exitCode !== undefined) return;
      this.pendingChunks.push(Buffer.from(data));
      this.scheduleFlush();
    };
    const handler = this.host.channelHandlers.get(command.name);
    if (handler) this.process = handler(command, { size, write, exit });
    else exit(COMMAND_NOT_FOUND_EXIT_CODE);
  }

  write(data: string | Uint8Array): void {
    const text = Buffer.from(data).toString();
    this.sendToProcess(() => this.process.onInput?.(text));
  }

  resize(size: TerminalSize): void {
    this.sendToProcess(() => this.process.onResize?.(size));
  }

  pause(): void {
    this.isPaused = true;
  }

  resume(): void {
    this.isPaused = false;
    this.scheduleFlush();
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.onRelease();
    this.process.onClose?.();
  }

  /** Closes the channel and tells the listener. */
  end(exitCode: number | undefined): void {
    if (this.isClosed) return;
    this.close();
    this.listener.onClose(exitCode);
  }

  private sendToProcess(deliver: () => void): void {
    const deliverIfOpen = () => this.isClosed || deliver();
    if (this.host.isStalled) void this.host.waitForDelivery().then(deliverIfOpen);
    else deliverIfOpen();
  }

  private scheduleFlush(): void {
    void this.host.waitForDelivery().then(() => {
      while (!this.isPaused && !this.isClosed) {
        const chunk = this.pendingChunks.shift();
        if (!chunk) return this.exitCode === undefined ? undefined : this.end(this.exitCode);
        this.listener.onData(chunk);
      }
    });
  }
}
