import type { Socket } from 'node:net';

import type { TaskQueue } from '../../src/services/common/createTaskQueue';
import { formatJsonLine } from './herdrResponses';
import type { PaneBackend } from './PaneBackend';
import type { TreePane } from './PaneTree';
import { parseTerminalInput } from './parseTerminalInput';

const FRAME_INTERVAL_MS = 30;
const PASTE_PATTERN = /^\x1b\[200~([^\x1b]+)\x1b\[201~$/;

export function closeTerminalStream(socket: Socket, reason: string): void {
  socket.end(formatJsonLine({ type: 'terminal.closed', reason }));
}

/** The server's half of `terminal session control`. Like herdr's, its frames set no input modes. */
export class TerminalController {
  isClosed = false;
  private frameTimer?: NodeJS.Timeout;
  private size = { width: 0, height: 0 };
  private scrollOffset = 0;
  private frameCount = 0;
  private previousFrame = '';

  constructor(
    private readonly socket: Socket,
    private readonly backend: PaneBackend,
    private readonly pane: TreePane,
    private readonly enqueue: TaskQueue,
  ) {}

  start(width: number, height: number): void {
    this.run(() => this.resize(width, height));
    this.run(() => this.sendFrame());
  }

  handleLine(line: string): void {
    const message = parseTerminalInput(line);
    switch (message.type) {
      case 'terminal.input':
        return this.run(() => this.sendInput(Buffer.from(message.bytes, 'base64')));
      case 'terminal.resize':
        return this.run(() => this.resize(message.cols, message.rows));
      case 'terminal.scroll':
        this.scrollOffset += message.direction === 'up' ? message.lines : -message.lines;
        this.scrollOffset = Math.max(this.scrollOffset, 0);
        return;
      case 'terminal.release':
        return this.detach();
    }
  }

  /** Gives the pane its desktop size back, after the input that is already queued. */
  detach(): void {
    this.run(async () => {
      await this.resize(this.pane.width, this.pane.height);
      this.close('detached');
    });
    this.isClosed = true;
  }

  close(reason: string): void {
    this.isClosed = true;
    clearTimeout(this.frameTimer);
    if (this.socket.writable) closeTerminalStream(this.socket, reason);
  }

  /** A tmux command fails only once the pane's program has exited. */
  private run(task: () => Promise<void>): void {
    if (this.isClosed) return;
    this.enqueue(task).catch(() => this.close(`terminal ${this.pane.terminalId} exited`));
  }

  private async resize(width: number, height: number): Promise<void> {
    this.size = { width, height };
    this.previousFrame = '';
    await this.backend.resizePane(this.pane.paneId, width, height);
  }

  private async sendInput(bytes: Buffer): Promise<void> {
    this.scrollOffset = 0;
    const pastedText = PASTE_PATTERN.exec(bytes.toString())?.[1];
    if (pastedText) await this.backend.pasteText(this.pane.paneId, pastedText);
    else await this.backend.sendBytes(this.pane.paneId, bytes);
  }

  private async sendFrame(): Promise<void> {
    const { paneId } = this.pane;
    const frame = await this.backend.renderPane(paneId, this.size.height, this.scrollOffset);
    if (this.isClosed) return;
    if (frame !== this.previousFrame && !this.socket.writableNeedDrain) {
      this.previousFrame = frame;
      this.frameCount += 1;
      const header = { type: 'terminal.frame', seq: this.frameCount, encoding: 'ansi', full: true };
      const bytes = Buffer.from(frame).toString('base64');
      this.socket.write(formatJsonLine({ ...header, ...this.size, bytes }));
    }
    this.frameTimer = setTimeout(() => this.run(() => this.sendFrame()), FRAME_INTERVAL_MS);
  }
}
