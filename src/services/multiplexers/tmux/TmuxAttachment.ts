import { SshError } from '../../ssh/SshError';
import { CALL_TIMEOUT_MS } from '../../ssh/sshLimits';
import type { ShellChannel, TerminalSize } from '../../ssh/SshTransport';
import type { TerminalAttachment, TerminalEndReason, TerminalListener } from '../Multiplexer';
import {
  ATTACH_SCRIPT,
  COPY_MODE_OUTPUT,
  LEAVE_COPY_MODE_SCRIPT,
  PANE_CLOSED_EXIT_CODE,
  SCROLL_SCRIPT,
} from './terminalScripts';
import { assertPaneId, type TmuxClient } from './TmuxClient';

const MAX_SCROLL_LINE_COUNT = 1000;

interface AttachmentTarget {
  client: TmuxClient;
  paneId: string;
  /** The name of the private session. */
  sessionName: string;
}

function getEndReason(exitCode: number | undefined): TerminalEndReason {
  if (exitCode === undefined) return 'disconnected';
  return exitCode === PANE_CLOSED_EXIT_CODE ? 'paneClosed' : 'detached';
}

/**
 * Scrolling runs on other channels than input, one command at a time. Copy mode would swallow
 * input, so input that follows a scroll is held until the pane has left that mode.
 */
export class TmuxAttachment implements TerminalAttachment {
  private pendingLineCount = 0;
  private pendingInput: string[] = [];
  private mayBeInCopyMode = false;
  private isBusy = false;
  private isClosed = false;

  private constructor(
    private readonly target: AttachmentTarget,
    private readonly channel: ShellChannel,
  ) {}

  /**
   * Resolves once tmux has drawn or the script has ended. Before that, the script may still select
   * its pane, and the PTY is in line mode, which would alter or discard input.
   */
  static async open(
    target: AttachmentTarget,
    size: TerminalSize,
    listener: TerminalListener,
  ): Promise<TmuxAttachment> {
    const { client, paneId, sessionName } = target;
    assertPaneId(paneId);
    const command = client.createCommand(ATTACH_SCRIPT, [paneId, sessionName]);
    let settleStart: (hasResponded: boolean) => void;
    const start = new Promise<boolean>((resolve) => (settleStart = resolve));
    const channel = await client.transport.openShell(command, size, {
      onData(bytes) {
        settleStart(true);
        listener.onData(bytes);
      },
      onClose(exitCode) {
        settleStart(true);
        listener.onEnd(getEndReason(exitCode));
      },
    });
    const timer = setTimeout(() => settleStart(false), CALL_TIMEOUT_MS);
    const hasResponded = await start;
    clearTimeout(timer);
    if (hasResponded) return new TmuxAttachment(target, channel);
    channel.close();
    throw new SshError('timeout', `tmux drew no terminal within ${CALL_TIMEOUT_MS} ms`);
  }

  write(data: string): void {
    this.pendingLineCount = 0;
    this.pendingInput.push(data);
    void this.drainQueue();
  }

  // A property, so that a caller can test for it and keep it apart from the attachment.
  readonly scroll = (lineCount: number): void => {
    this.pendingLineCount += lineCount;
    void this.drainQueue();
  };

  resize(size: TerminalSize): void {
    this.channel.resize(size);
  }

  pause(): void {
    this.channel.pause();
  }

  resume(): void {
    this.channel.resume();
  }

  close(): void {
    this.isClosed = true;
    this.channel.close();
  }

  private async drainQueue(): Promise<void> {
    if (this.isBusy) return;
    this.isBusy = true;
    while (!this.isClosed) {
      const hasInput = this.pendingInput.length > 0;
      if (hasInput && this.mayBeInCopyMode) await this.leaveCopyMode();
      else if (hasInput) this.channel.write(this.pendingInput.splice(0).join(''));
      else if (Math.abs(this.pendingLineCount) >= 1) await this.sendScroll();
      else break;
    }
    this.isBusy = false;
  }

  // A failure of either command loses only a scroll; a lost connection or pane ends the channel.
  private async sendScroll(): Promise<void> {
    const { client, paneId, sessionName } = this.target;
    const direction = this.pendingLineCount < 0 ? 'up' : 'down';
    const lineCount = Math.min(Math.floor(Math.abs(this.pendingLineCount)), MAX_SCROLL_LINE_COUNT);
    this.pendingLineCount = 0;
    const output = await client
      .runPaneScript(SCROLL_SCRIPT, paneId, sessionName, direction, String(lineCount))
      .catch(() => COPY_MODE_OUTPUT);
    this.mayBeInCopyMode ||= output.includes(COPY_MODE_OUTPUT);
  }

  private async leaveCopyMode(): Promise<void> {
    const { client, paneId } = this.target;
    await client.runPaneScript(LEAVE_COPY_MODE_SCRIPT, paneId).catch(() => undefined);
    this.mayBeInCopyMode = false;
  }
}
