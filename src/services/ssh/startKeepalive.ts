import { DEAD_LINK_TIMEOUT_MS } from './sshLimits';

const TICK_INTERVAL_MS = 1_000;
/** Longer than the poll interval, so a session in use sends no pings. */
const PING_DELAY_MS = 4_000;

export interface KeepaliveOptions {
  getReceivedByteCount(): number;
  sendPing(): void;
  onDeadLink(): void;
}

/**
 * Reports a link on which nothing arrives, even after a ping. Any received byte counts, because a
 * ping can wait behind an upload. Silence is counted in timer ticks, so time during which the
 * thread was blocked or the app suspended is not held against the link. Returns a stop function.
 */
export function startKeepalive(options: KeepaliveOptions): () => void {
  let lastByteCount = options.getReceivedByteCount();
  let silenceMs = 0;
  const timer = setInterval(() => {
    const byteCount = options.getReceivedByteCount();
    if (byteCount !== lastByteCount) silenceMs = 0;
    lastByteCount = byteCount;
    // The last byte arrived up to one tick ago, so this is an upper bound.
    silenceMs += TICK_INTERVAL_MS;
    if (silenceMs === PING_DELAY_MS) options.sendPing();
    if (silenceMs === DEAD_LINK_TIMEOUT_MS) options.onDeadLink();
  }, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
