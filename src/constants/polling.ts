/** The interval between reads of a multiplexer, on a watcher's channel or by exec. */
export const POLL_INTERVAL_MS = 3_000;
