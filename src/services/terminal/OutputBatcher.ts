import { Buffer } from 'buffer';

/** Bounds the time for which one message occupies the bridge and the emulator. */
const MAX_BATCH_BYTES = 32 * 1024;
const PAUSE_THRESHOLD_BYTES = 2 * MAX_BATCH_BYTES;

interface OutputBatcherListener {
  onBatch(bytes: Buffer): void;
  /** While paused, the producer should stop calling `push`. */
  onPausedChange(isPaused: boolean): void;
}

/**
 * Keeps one batch of output in flight. Output that finds the consumer idle, such as the echo of a
 * key, is sent at once; the rest accumulates until the consumer acknowledges its batch.
 */
export class OutputBatcher {
  private chunks: Uint8Array[] = [];
  private queuedByteCount = 0;
  private isBatchInFlight = false;

  constructor(private readonly listener: OutputBatcherListener) {}

  private isPaused(): boolean {
    return this.queuedByteCount >= PAUSE_THRESHOLD_BYTES;
  }

  push(bytes: Uint8Array): void {
    this.update(() => {
      this.chunks.push(bytes);
      this.queuedByteCount += bytes.length;
    });
  }

  acknowledge(): void {
    this.update(() => (this.isBatchInFlight = false));
  }

  /** Drops the queued output. The batch in flight still needs its acknowledgement. */
  clear(): void {
    this.update(() => {
      this.chunks = [];
      this.queuedByteCount = 0;
    });
  }

  private update(applyChange: () => void): void {
    const wasPaused = this.isPaused();
    applyChange();
    const batch = this.isBatchInFlight ? undefined : this.takeBatch();
    const isPaused = this.isPaused();
    if (batch) this.listener.onBatch(batch);
    if (isPaused !== wasPaused) this.listener.onPausedChange(isPaused);
  }

  private takeBatch(): Buffer | undefined {
    if (this.queuedByteCount === 0) return undefined;
    const parts: Uint8Array[] = [];
    let byteCount = 0;
    let completeChunkCount = 0;
    for (const chunk of this.chunks) {
      const part = chunk.subarray(0, MAX_BATCH_BYTES - byteCount);
      parts.push(part);
      byteCount += part.length;
      if (part.length < chunk.length) {
        this.chunks[completeChunkCount] = chunk.subarray(part.length);
        break;
      }
      completeChunkCount++;
    }
    this.chunks.splice(0, completeChunkCount);
    this.queuedByteCount -= byteCount;
    this.isBatchInFlight = true;
    return Buffer.concat(parts);
  }
}
