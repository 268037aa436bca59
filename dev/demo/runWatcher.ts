import type { FakeHostChannel, FakeProcess } from '../fakes/FakeSshHost';
import type { DemoHost } from './DemoHost';

/**
 * Does what the host's `run_watcher` does: prints a frame at the start, for each request and after
 * each change. `readChanges` returns the frame's body, which is empty if nothing changed.
 */
export function runWatcher(
  host: DemoHost,
  channel: FakeHostChannel,
  nonce: string,
  readChanges: () => string,
): FakeProcess {
  let requestNumber = '0';
  let isChangePending = false;

  function printFrame(body: string): void {
    channel.write(`${body}<${nonce}:end:${requestNumber}>\n`);
  }

  printFrame(readChanges());
  return {
    onInput(text) {
      requestNumber = text.trim().split('\n').at(-1) ?? requestNumber;
      printFrame(readChanges());
    },
    // One input causes several notifications, which share a frame.
    onClose: host.changeListeners.add(() => {
      if (isChangePending) return;
      isChangePending = true;
      void Promise.resolve().then(() => {
        isChangePending = false;
        const body = readChanges();
        if (body) printFrame(body);
      });
    }),
  };
}
