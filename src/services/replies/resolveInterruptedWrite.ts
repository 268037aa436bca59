import type { PaneKey } from '../../types/pane';
import type { SettledReplyResult } from '../../types/reply';
import { sleep } from '../common/sleep';
import type { PaneTarget, SessionContext } from '../session/SessionContext';
import type { WriteInterruptedError } from './replyErrors';

const MAX_ATTEMPT_COUNT = 5;
const RETRY_DELAY_MS = 500;

/** Resolves to undefined if the pane or the session closes first. */
function waitForTarget(context: SessionContext, paneKey: PaneKey): Promise<PaneTarget | undefined> {
  return new Promise((resolve) => {
    const checkTarget = () => {
      const target = context.isClosed() ? 'closed' : context.getPaneTarget(paneKey);
      if (target === 'unavailable') return;
      unsubscribe();
      resolve(target === 'closed' ? undefined : target);
    };
    const unsubscribe = context.subscribe(checkTarget);
    checkTarget();
  });
}

async function readOutcome(
  context: SessionContext,
  paneKey: PaneKey,
  { tokens }: WriteInterruptedError,
): Promise<'written' | 'notWritten' | 'unknown'> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    // A pane key includes the server's id, so this is never a pane of a restarted server.
    const target = await waitForTarget(context, paneKey);
    if (!target) break;
    try {
      return await target.multiplexer.resolveWrite(target.snapshot.id, tokens);
    } catch {
      await sleep(RETRY_DELAY_MS);
    }
  }
  return 'unknown';
}

/** Waits for a connection, then asks the host about `write`. Undefined if the host cannot tell. */
export async function resolveInterruptedWrite(
  context: SessionContext,
  paneKey: PaneKey,
  write: WriteInterruptedError,
): Promise<SettledReplyResult | undefined> {
  const outcome = await readOutcome(context, paneKey, write);
  // Resolving can replace the pane's token, which the next reply reads from the snapshot.
  await context.refresh();
  // An earlier step submits nothing, whether or not it arrived.
  if (!write.isFinal || outcome === 'notWritten')
    return { status: 'rejected', reason: 'disconnected' };
  return outcome === 'written' ? { status: 'sent' } : undefined;
}
