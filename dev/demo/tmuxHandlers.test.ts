import { normalizeScreen } from '../../src/services/multiplexers/screenGuard';
import type { WriteStep } from '../../src/types/paneWrite';
import { connectToWorkstation } from '../../test/support/connectToWorkstation';
import { waitUntil } from '../../test/support/waitUntil';
import { formatPaneId } from './tmuxRecords';

const FIRST_TOKENS = { expectedToken: '', newToken: 'first' };

async function createBlockedPane() {
  const { host, scheduler, multiplexer: tmux } = await connectToWorkstation('tmux');
  const pane = host.getPane('Archive projects');
  const approval: WriteStep = {
    guard: { type: 'prompt', block: normalizeScreen(pane.capture()) },
    input: { type: 'key', key: '1' },
  };
  return { scheduler, tmux, pane, paneId: formatPaneId(pane), approval };
}

test('an approved agent works until its scheduled reply', async () => {
  const { scheduler, tmux, pane, paneId, approval } = await createBlockedPane();

  await tmux.writeToPane(paneId, approval, FIRST_TOKENS);
  const statusAfterApproval = pane.agent?.getStatus();
  scheduler.runPendingTasks();

  expect([statusAfterApproval, pane.agent?.getStatus()]).toEqual(['working', 'idle']);
});

test('refuses a key once another prompt is on screen', async () => {
  const { tmux, pane, paneId, approval } = await createBlockedPane();
  pane.agent?.showPrompt({ type: 'command', command: 'npm run db:drop' });

  expect(await tmux.writeToPane(paneId, approval, FIRST_TOKENS)).toBe('screenChanged');
  expect(pane.receivedText).toBe('');
});

test('refuses a key with a stale reply token', async () => {
  const { tmux, pane, paneId, approval } = await createBlockedPane();
  pane.replyToken = 'other';

  expect(await tmux.writeToPane(paneId, approval, FIRST_TOKENS)).toBe('conflict');
  expect(pane.receivedText).toBe('');
});

test('the watcher reports a closed pane without a request', async () => {
  const { tmux, pane, paneId } = await createBlockedPane();
  let paneIds: string[] = [];
  const watcher = await tmux.watchSnapshots({
    onSnapshot: ({ panes }) => (paneIds = panes.map(({ id }) => id)),
    onEnd: () => {},
  });
  await waitUntil(() => paneIds.includes(paneId));

  pane.close();

  await waitUntil(() => !paneIds.includes(paneId));
  watcher.close();
  expect(paneIds).toHaveLength(2);
});

test('the shell of a new pane responds to typing', async () => {
  const { tmux, paneId } = await createBlockedPane();
  const newPaneId = await tmux.createPane(paneId);
  const terminal = await tmux.attachTerminal(
    newPaneId,
    { size: { columnCount: 45, rowCount: 20 }, shouldTakeOver: false },
    { onData: () => {}, onEnd: () => {} },
  );

  terminal.write('pwd\r');

  expect((await tmux.capturePane(newPaneId)).screenText).toContain('\n/home/dev/api\n');
});
