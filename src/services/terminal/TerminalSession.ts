import { createStore } from 'zustand/vanilla';

import type { PaneKey } from '../../types/pane';
import {
  MultiplexerError,
  type AttachOptions,
  type TerminalAttachment,
  type TerminalEndReason,
  type TerminalListener,
} from '../multiplexers/Multiplexer';
import type { SessionContext } from '../session/SessionContext';
import type { SshTransport, TerminalSize } from '../ssh/SshTransport';
import { attachPlainShell } from './attachPlainShell';

/** A status that lasts until the user acts. */
export type TerminalEndStatus = 'paneClosed' | 'detached' | 'inUse' | 'failed';

export type TerminalStatus = 'connecting' | 'attached' | 'reconnecting' | TerminalEndStatus;

export interface TerminalContext extends SessionContext {
  getStartDirectory(): string | undefined;
}

/** The receiver of a terminal's output. */
export interface TerminalDisplay {
  /** Called before the first output of each attachment, which draws the whole screen again. */
  clear(): void;
  write(bytes: Uint8Array): void;
  setHostScrolling(isEnabled: boolean): void;
}

type Attach = (options: AttachOptions, listener: TerminalListener) => Promise<TerminalAttachment>;

interface AttachAttempt {
  transport: SshTransport;
  /** Undefined until the host has accepted. */
  attachment?: TerminalAttachment;
}

/**
 * Keeps a terminal attached to a pane, or to a plain shell if `paneKey` is undefined, whenever it
 * is active, its size is known and the host is reachable.
 */
export class TerminalSession {
  readonly store = createStore<{ status: TerminalStatus }>()(() => ({ status: 'connecting' }));
  private attempt: AttachAttempt | undefined;
  private end: { status: TerminalEndStatus; transport: SshTransport } | undefined;
  private size: TerminalSize | undefined;
  private unsubscribe: (() => void) | undefined;
  private hasAttached = false;
  private isPaused = false;

  constructor(
    private readonly context: TerminalContext,
    private readonly paneKey: PaneKey | undefined,
    private readonly display: TerminalDisplay,
  ) {}

  /** An inactive session holds no attachment and no subscription. */
  setActive(isActive: boolean): void {
    this.unsubscribe?.();
    this.unsubscribe = isActive ? this.context.subscribe(() => this.synchronize()) : undefined;
    this.synchronize();
  }

  /** An undefined `size` means that the display is gone. */
  setSize(size: TerminalSize | undefined): void {
    const isUnchanged =
      size?.columnCount === this.size?.columnCount && size?.rowCount === this.size?.rowCount;
    if (isUnchanged) return;
    this.size = size;
    if (size) this.attempt?.attachment?.resize(size);
    this.synchronize();
  }

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (isPaused) this.attempt?.attachment?.pause();
    else this.attempt?.attachment?.resume();
  }

  /** Input without an attachment is dropped, since it was typed at a screen that may be gone. */
  write(data: string): void {
    this.attempt?.attachment?.write(data);
  }

  scroll(lineCount: number): void {
    this.attempt?.attachment?.scroll?.(lineCount);
  }

  /** Leaves an end status. From `inUse`, this disconnects the other client. */
  attachAgain(): void {
    const shouldTakeOver = this.end?.status === 'inUse';
    this.end = undefined;
    this.synchronize(shouldTakeOver);
  }

  private synchronize(shouldTakeOver = false): void {
    const isActive = this.unsubscribe !== undefined && !this.context.isClosed();
    const transport = this.getTransport();
    const attach = transport ? this.resolveTarget(transport) : 'unavailable';

    if (this.attempt?.transport !== transport) this.detach();
    if (this.end?.status === 'failed' && this.end.transport !== transport) this.end = undefined;

    if (!isActive || !transport || !this.size || typeof attach === 'string') {
      this.detach();
    } else if (!this.attempt && !this.end) {
      void this.attach(attach, transport, { size: this.size, shouldTakeOver });
    }

    const status = attach === 'closed' ? 'paneClosed' : this.getStatus();
    if (status !== this.store.getState().status) this.store.setState({ status });
  }

  /** Detaching would end a plain shell's programs, so it keeps its channel in the background. */
  private getTransport(): SshTransport | undefined {
    const plainShellTransport = this.paneKey === undefined ? this.attempt?.transport : undefined;
    return this.context.getTransport() ?? plainShellTransport;
  }

  private getStatus(): TerminalStatus {
    if (this.end) return this.end.status;
    if (this.attempt?.attachment) return 'attached';
    return this.hasAttached ? 'reconnecting' : 'connecting';
  }

  private resolveTarget(transport: SshTransport): Attach | 'unavailable' | 'closed' {
    if (this.paneKey === undefined) {
      const startDirectory = this.context.getStartDirectory();
      return ({ size }, listener) =>
        attachPlainShell(transport, { size, startDirectory }, listener);
    }
    const target = this.context.getPaneTarget(this.paneKey);
    if (typeof target === 'string') return target;
    return (options, listener) =>
      target.multiplexer.attachTerminal(target.pane.id, options, listener);
  }

  private async attach(attach: Attach, transport: SshTransport, options: AttachOptions) {
    const attempt: AttachAttempt = { transport };
    this.attempt = attempt;
    try {
      attempt.attachment = await attach(options, this.createListener(attempt));
    } catch (error) {
      const isPaneClosed = error instanceof MultiplexerError && error.code === 'paneNotFound';
      return this.endAttempt(attempt, isPaneClosed ? 'paneClosed' : 'failed');
    }

    const { attachment } = attempt;
    if (this.attempt !== attempt) return attachment.close();
    if (this.size && this.size !== options.size) attachment.resize(this.size);
    if (this.isPaused) attachment.pause();
    this.hasAttached = true;
    this.display.setHostScrolling(attachment.scroll !== undefined);
    this.synchronize();
  }

  private createListener(attempt: AttachAttempt): TerminalListener {
    let hasOutput = false;
    return {
      onData: (bytes) => {
        if (this.attempt !== attempt) return;
        // Clearing no earlier keeps the last screen in place while the host is away.
        if (!hasOutput) this.display.clear();
        hasOutput = true;
        this.display.write(bytes);
      },
      // A dropped connection ends the attempt first, so here only the channel was lost.
      onEnd: (reason: TerminalEndReason) =>
        this.endAttempt(attempt, reason === 'disconnected' ? 'failed' : reason),
    };
  }

  private endAttempt(attempt: AttachAttempt, status: TerminalEndStatus): void {
    if (this.attempt !== attempt) return;
    this.attempt = undefined;
    this.end = { status, transport: attempt.transport };
    this.synchronize();
  }

  private detach(): void {
    const attachment = this.attempt?.attachment;
    this.attempt = undefined;
    attachment?.close();
  }
}
