import type { Call } from './CallRegistry';

/** OpenSSH allows 10 by default. The margin covers channels that the host is still closing. */
const MAX_CHANNEL_COUNT = 8;
const RESERVED_REPLY_CHANNEL_COUNT = 1;
const MAX_STREAM_COUNT = 5;

export type ChannelKind = 'command' | 'reply' | 'stream';

interface Slot {
  kind: ChannelKind;
  onAcquire(): void;
}

/** Keeps one connection within its channel limits. Calls of one kind start in order. */
export class ChannelQueue {
  private readonly waitingSlots = new Set<Slot>();
  private readonly activeSlots = new Set<Slot>();

  /** Resolves with an idempotent release function. Never settles if `call` is aborted first. */
  acquire(kind: ChannelKind, call: Call): Promise<() => void> {
    return new Promise((resolve) => {
      const slot: Slot = { kind, onAcquire: () => resolve(() => this.release(slot)) };
      this.waitingSlots.add(slot);
      call.onAbort(() => this.waitingSlots.delete(slot));
      this.activateWaitingSlots();
    });
  }

  private release(slot: Slot): void {
    this.activeSlots.delete(slot);
    this.activateWaitingSlots();
  }

  private activateWaitingSlots(): void {
    for (const slot of this.waitingSlots) {
      if (!this.hasCapacity(slot.kind)) continue;
      this.waitingSlots.delete(slot);
      this.activeSlots.add(slot);
      slot.onAcquire();
    }
  }

  private hasCapacity(kind: ChannelKind): boolean {
    if (this.activeSlots.size >= MAX_CHANNEL_COUNT) return false;
    if (kind === 'reply') return true;
    if (kind === 'stream' && this.countActiveSlots('stream') >= MAX_STREAM_COUNT) return false;
    const sharedCount = this.activeSlots.size - this.countActiveSlots('reply');
    return sharedCount < MAX_CHANNEL_COUNT - RESERVED_REPLY_CHANNEL_COUNT;
  }

  private countActiveSlots(kind: ChannelKind): number {
    return [...this.activeSlots].filter((slot) => slot.kind === kind).length;
  }
}
