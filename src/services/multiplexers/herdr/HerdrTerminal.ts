import { Buffer } from 'buffer';

import { MAX_EXEC_OUTPUT_BYTES } from '../../../constants/limits';
import { LineDecoder } from '../../common/LineDecoder';
import type { RemoteCommand, SshChannel, SshTransport, TerminalSize } from '../../ssh/SshTransport';
import type { TerminalAttachment, TerminalEndReason, TerminalListener } from '../Multiplexer';
import { parseWithSchema, terminalMessageSchema } from './herdrSchemas';
import { formatInput, formatResize, formatScroll, RELEASE_MESSAGE } from './terminalInput';

/**
 * Frames are repaints and set no modes. The alternate screen keeps them out of the emulator's
 * scrollback. herdr 0.9.0 and later remove paste markers for a program that did not ask for them.
 */
const EMULATOR_SETUP = '\x1b[?1049h\x1b[?2004h';

/** herdr refuses to attach while another program pages through the agent's history. */
const BUSY_REASON = 'has a read in progress';
const BUSY_RETRY_DELAY_MS = 500;
const MAX_BUSY_RETRY_COUNT = 10;

export interface HerdrTerminalOptions {
  transport: SshTransport;
  createCommand(size: TerminalSize): RemoteCommand;
  size: TerminalSize;
  listener: TerminalListener;
}

function getEndReason(reason: string): TerminalEndReason {
  if (/already has an attached client|taken over/.test(reason)) return 'inUse';
  return /not found|exited/.test(reason) ? 'paneClosed' : 'detached';
}

/** One `terminal session control` stream. */
export class HerdrTerminal implements TerminalAttachment {
  private readonly options: HerdrTerminalOptions;
  private size: TerminalSize;
  private channel?: SshChannel;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryCount = 0;
  private hasReceivedFrame = false;
  private isClosed = false;

  private constructor(options: HerdrTerminalOptions) {
    this.options = options;
    this.size = options.size;
  }

  static async attach(options: HerdrTerminalOptions): Promise<HerdrTerminal> {
    const terminal = new HerdrTerminal(options);
    await terminal.openChannel();
    return terminal;
  }

  write(data: string): void {
    this.channel?.write(formatInput(data));
  }

  resize(size: TerminalSize): void {
    this.size = size;
    this.channel?.write(formatResize(size));
  }

  readonly scroll = (lineCount: number): void => {
    this.channel?.write(formatScroll(lineCount, this.size));
  };

  pause(): void {
    this.channel?.pause();
  }

  resume(): void {
    this.channel?.resume();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.channel?.write(RELEASE_MESSAGE);
    this.closeChannel();
  }

  private async openChannel(): Promise<void> {
    const { transport, createCommand } = this.options;
    const { retryCount, size } = this;
    const decoder = new LineDecoder();
    const isCurrent = () => !this.isClosed && this.retryCount === retryCount;
    const channel = await transport.openChannel(createCommand(size), {
      onData: (bytes) => {
        for (const line of decoder.decode(bytes)) if (isCurrent()) this.handleLine(line);
        if (decoder.pendingByteCount > MAX_EXEC_OUTPUT_BYTES) this.end('detached');
      },
      onClose: (exitCode) => {
        if (isCurrent()) this.end(exitCode === undefined ? 'disconnected' : 'detached');
      },
    });
    if (!isCurrent()) {
      channel.close();
      return;
    }
    this.channel = channel;
    if (this.size !== size) this.resize(this.size);
  }

  private handleLine(line: string): void {
    const message = parseWithSchema(terminalMessageSchema, line);
    if (message?.type === 'terminal.frame') {
      if (!this.hasReceivedFrame) this.options.listener.onData(Buffer.from(EMULATOR_SETUP));
      this.hasReceivedFrame = true;
      this.options.listener.onData(Buffer.from(message.bytes, 'base64'));
    } else if (message?.type === 'terminal.closed') {
      const reason = message.reason ?? '';
      if (reason.includes(BUSY_REASON) && this.retryCount < MAX_BUSY_RETRY_COUNT) this.retry();
      else this.end(getEndReason(reason));
    }
  }

  private retry(): void {
    this.retryCount += 1;
    this.closeChannel();
    this.retryTimer = setTimeout(() => {
      this.openChannel().catch(() => this.end('disconnected'));
    }, BUSY_RETRY_DELAY_MS);
  }

  private closeChannel(): void {
    this.channel?.close();
    this.channel = undefined;
  }

  private end(reason: TerminalEndReason): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.closeChannel();
    this.options.listener.onEnd(reason);
  }
}
