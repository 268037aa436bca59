import type { SshdFixture } from '../../dev/sshd/startSshdFixture';
import { waitUntil } from './waitUntil';

/** After a silently lost link, a host script ends only once its own timeout has passed. */
const CLEANUP_TIMEOUT_MS = 90_000;

export async function waitForNoConnectionProcesses(fixture: SshdFixture): Promise<void> {
  await waitUntil(async () => (await fixture.listConnectionProcesses()).length === 0, {
    timeoutMs: CLEANUP_TIMEOUT_MS,
  });
}
