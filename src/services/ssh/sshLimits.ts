/** Applies to `connect`, and separately to `authenticate`. */
export const CONNECT_TIMEOUT_MS = 15_000;
/** Includes the time that a call waits for a free channel. */
export const CALL_TIMEOUT_MS = 15_000;
/** A connection that stays silent for this long is dropped. */
export const DEAD_LINK_TIMEOUT_MS = 9_000;
