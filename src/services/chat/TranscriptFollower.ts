import { createNonce } from '../common/createNonce';
import { WatcherChannel } from '../multiplexers/WatcherChannel';
import type { SshTransport } from '../ssh/SshTransport';
import { parsePage, type TranscriptPage } from './parsePage';
import {
  createFollowCommand,
  createReadChangesCommand,
  type TranscriptCursor,
  type TranscriptFile,
} from './transcriptCommands';

const FALLBACK_POLL_INTERVAL_MS = 750;

export interface FollowerListener {
  getCursor(): TranscriptCursor;
  onPage(page: TranscriptPage): void;
  /** A read failed. The follower tries again until it is stopped. */
  onFailure(): void;
}

/** Delivers a transcript's changes over one connection: by a stream, or by polling once that ends. */
export class TranscriptFollower {
  private watcher?: WatcherChannel;
  private pollTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(
    readonly transport: SshTransport,
    private readonly file: TranscriptFile,
    private readonly listener: FollowerListener,
  ) {}

  async start(): Promise<void> {
    const nonce = createNonce();
    try {
      this.watcher = await WatcherChannel.open({
        transport: this.transport,
        command: createFollowCommand(this.file, this.listener.getCursor(), nonce),
        nonce,
        onFrame: (body) => this.handleOutput(body),
        onEnd: () => void this.poll(),
      });
      if (this.isStopped) this.watcher.close();
    } catch {
      await this.poll();
    }
  }

  stop(): void {
    this.isStopped = true;
    this.watcher?.close();
    clearTimeout(this.pollTimer);
  }

  private async poll(): Promise<void> {
    if (this.isStopped) return;
    const command = createReadChangesCommand(this.file, this.listener.getCursor());
    const result = await this.transport.exec(command).catch(() => undefined);
    if (this.isStopped) return;
    this.pollTimer = setTimeout(() => void this.poll(), FALLBACK_POLL_INTERVAL_MS);
    if (result?.exitCode !== 0) this.listener.onFailure();
    else if (result.stdout !== '') this.handleOutput(result.stdout);
  }

  private handleOutput(output: string): void {
    if (this.isStopped) return;
    const page = parsePage(output);
    if (page) this.listener.onPage(page);
    else this.listener.onFailure();
  }
}
