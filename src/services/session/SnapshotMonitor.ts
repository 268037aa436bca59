import { POLL_INTERVAL_MS } from '../../constants/polling';
import type {
  Multiplexer,
  MultiplexerSnapshot,
  SnapshotWatcher,
} from '../multiplexers/Multiplexer';

const WATCHER_RETRY_DELAY_MS = 30_000;

interface MonitorListener {
  onSnapshot(snapshot: MultiplexerSnapshot): void;
  onReadFailure(): void;
}

/** Delivers a multiplexer's snapshots from its watcher, and from a poll whenever it has none. */
export class SnapshotMonitor {
  private watcher?: SnapshotWatcher;
  private watcherRetryTimer?: ReturnType<typeof setTimeout>;
  private readonly pollTimer: ReturnType<typeof setInterval>;
  private runningRead?: Promise<void>;
  private queuedRead?: Promise<void>;
  private watcherSnapshotCount = 0;
  private hasReadFailed = false;
  private isStopped = false;

  constructor(
    private readonly multiplexer: Multiplexer,
    private readonly listener: MonitorListener,
  ) {
    this.pollTimer = setInterval(() => {
      if (!this.watcher && !this.runningRead) void this.readSnapshot();
    }, POLL_INTERVAL_MS);
    void this.startWatcher();
  }

  /** Resolves once every change made before the call is delivered. Never rejects. */
  async refresh(): Promise<void> {
    await this.watcher?.refresh();
    if (!this.watcher) await this.readSnapshot();
  }

  stop(): void {
    this.isStopped = true;
    clearInterval(this.pollTimer);
    clearTimeout(this.watcherRetryTimer);
    this.watcher?.close();
    this.watcher = undefined;
  }

  private async startWatcher(): Promise<void> {
    let hasEnded = false;
    const handleEnd = () => {
      if (hasEnded || this.isStopped) return;
      hasEnded = true;
      this.watcher = undefined;
      this.scheduleWatcherRetry();
      void this.readSnapshot();
    };
    const handleSnapshot = (snapshot: MultiplexerSnapshot) => {
      this.watcherSnapshotCount += 1;
      if (!this.isStopped) this.listener.onSnapshot(snapshot);
    };
    try {
      const watcher = await this.multiplexer.watchSnapshots({
        onSnapshot: handleSnapshot,
        onEnd: handleEnd,
      });
      if (hasEnded || this.isStopped) watcher.close();
      else this.watcher = watcher;
    } catch {
      handleEnd();
    }
  }

  /** A watcher of a multiplexer that hangs never exits, so each retry would use up a channel. */
  private scheduleWatcherRetry(): void {
    this.watcherRetryTimer = setTimeout(() => {
      if (this.hasReadFailed) this.scheduleWatcherRetry();
      else void this.startWatcher();
    }, WATCHER_RETRY_DELAY_MS);
  }

  /** Runs one read at a time; calls made during a read share the one that follows it. */
  private readSnapshot(): Promise<void> {
    if (!this.runningRead) {
      this.runningRead = this.deliverSnapshot().finally(() => (this.runningRead = undefined));
      return this.runningRead;
    }
    this.queuedRead ??= this.runningRead.then(() => {
      this.queuedRead = undefined;
      return this.readSnapshot();
    });
    return this.queuedRead;
  }

  private async deliverSnapshot(): Promise<void> {
    if (this.isStopped) return;
    const initialSnapshotCount = this.watcherSnapshotCount;
    const snapshot = await this.multiplexer.readSnapshot().catch(() => undefined);
    this.hasReadFailed = snapshot === undefined;
    // A watcher that delivered meanwhile may have newer data than this read.
    if (this.isStopped || this.watcherSnapshotCount !== initialSnapshotCount) return;
    if (snapshot) this.listener.onSnapshot(snapshot);
    else this.listener.onReadFailure();
  }
}
