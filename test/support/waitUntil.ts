import { sleep } from '../../src/services/common/sleep';

const POLL_INTERVAL_MS = 20;
const DEFAULT_TIMEOUT_MS = 20_000;

type Falsy = false | 0 | '' | null | undefined;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (Date.now() > deadline) {
      throw new Error(`Condition was not met within ${timeoutMs} ms: ${getValue.toString()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
