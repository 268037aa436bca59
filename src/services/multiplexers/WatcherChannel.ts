import { MAX_EXEC_OUTPUT_BYTES } from '../../constants/limits';
import { POLL_INTERVAL_MS } from '../../constants/polling';
import type { RemoteCommand, SshChannel, SshTransport } from '../ssh/SshTransport';
import { FrameDecoder } from './FrameDecoder';
import type { SnapshotWatcher } from './Multiplexer';

/** Counted in ticks rather than time, so a blocked JavaScript thread does not end the watcher. */
const MAX_SILENT_TICK_COUNT = 2;

export interface WatcherChannelOptions {
  transport: SshTransport;
  command: RemoteCommand;
  /** The nonce in the command's end markers. */
  nonce: string;
  /** Receives the body of each frame other than a heartbeat. */
  onFrame(body: string): void;
  /** Called once if the command ends or stops answering, but not after `close`. */
  onEnd(): void;
}

interface PendingRefresh {
  requestNumber: number;
  resolve(): void;
}

/**
 * The client half of a watcher. Every `POLL_INTERVAL_MS` and on `refresh`, it writes a line with the
 * next request number, starting at 1. The command prints a frame (see `FrameDecoder`) when it
 * starts, for each request, and whenever it detects a change. It must exit at the end of its input
 * and when requests stop arriving.
 */
export class WatcherChannel implements SnapshotWatcher {
  private readonly options: WatcherChannelOptions;
  private readonly decoder: FrameDecoder;
  private channel?: SshChannel;
  private tickTimer?: ReturnType<typeof setInterval>;
  private pendingRefreshes: PendingRefresh[] = [];
  private requestNumber = 0;
  private answeredRequestNumber = 0;
  private silentTickCount = 0;
  private isClosed = false;

  private constructor(options: WatcherChannelOptions) {
    this.options = options;
    this.decoder = new FrameDecoder(options.nonce);
  }

  static async open(options: WatcherChannelOptions): Promise<WatcherChannel> {
    const watcher = new WatcherChannel(options);
    const channel = await options.transport.openChannel(options.command, {
      onData: (bytes) => watcher.handleData(bytes),
      onClose: () => watcher.end(),
    });
    if (watcher.isClosed) {
      channel.close();
    } else {
      watcher.channel = channel;
      watcher.tickTimer = setInterval(() => watcher.handleTick(), POLL_INTERVAL_MS);
    }
    return watcher;
  }

  refresh(): Promise<void> {
    if (this.isClosed) return Promise.resolve();
    return new Promise((resolve) => {
      this.pendingRefreshes.push({ requestNumber: this.requestNumber + 1, resolve });
      this.sendRequest();
    });
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearInterval(this.tickTimer);
    this.channel?.close();
    this.resolveRefreshes(Infinity);
  }

  private sendRequest(): void {
    this.requestNumber += 1;
    this.channel?.write(`${this.requestNumber}\n`);
  }

  private handleTick(): void {
    this.silentTickCount += 1;
    if (this.silentTickCount > MAX_SILENT_TICK_COUNT) return this.end();
    // Requests would pile up on a host that needs longer than a tick for each.
    if (this.answeredRequestNumber >= this.requestNumber) this.sendRequest();
  }

  private handleData(bytes: Uint8Array): void {
    this.silentTickCount = 0;
    for (const frame of this.decoder.decode(bytes)) {
      if (this.isClosed) return;
      if (frame.body !== '') this.options.onFrame(frame.body);
      this.answeredRequestNumber = frame.requestNumber;
      this.resolveRefreshes(frame.requestNumber);
    }
    if (this.decoder.pendingByteCount > MAX_EXEC_OUTPUT_BYTES) this.end();
  }

  private resolveRefreshes(answeredRequestNumber: number): void {
    const refreshes = this.pendingRefreshes;
    this.pendingRefreshes = [];
    for (const refresh of refreshes) {
      if (refresh.requestNumber <= answeredRequestNumber) refresh.resolve();
      else this.pendingRefreshes.push(refresh);
    }
  }

  private end(): void {
    if (this.isClosed) return;
    this.close();
    this.options.onEnd();
  }
}
