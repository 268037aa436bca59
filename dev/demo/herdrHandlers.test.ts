import { normalizeScreen } from '../../src/services/multiplexers/screenGuard';
import type { MultiplexerProblemCode } from '../../src/types/session';
import { connectToWorkstation } from '../../test/support/connectToWorkstation';
import { waitUntil } from '../../test/support/waitUntil';

test.each<MultiplexerProblemCode>([
  'notRunning',
  'unsupportedVersion',
  'protocolMismatch',
  'malformedOutput',
  'commandFailed',
])('prints output that the app reports as %s', async (code) => {
  const { host, multiplexer } = await connectToWorkstation('herdr');
  host.multiplexers.herdr.problem = code;

  expect(await multiplexer.readSnapshot()).toMatchObject({ panes: [], problems: [{ code }] });
});

test('reports a permission prompt, which its key approves', async () => {
  const { host, multiplexer } = await connectToWorkstation('herdr');
  const { agent } = host.getPane('Fix flaky tax test');
  agent?.showPrompt({ type: 'command', command: 'npm run lint' });
  const { panes } = await multiplexer.readSnapshot();
  const { id = '', screenText = '' } =
    panes.find((pane) => pane.screenText.includes('npm run lint')) ?? {};

  await multiplexer.writeToPane(
    id,
    {
      guard: { type: 'prompt', block: normalizeScreen(screenText) },
      input: { type: 'key', key: '1' },
    },
    { expectedToken: '', newToken: 'first' },
  );

  expect(agent?.getStatus()).toBe('working');
});

async function attachToNewPane() {
  const { multiplexer } = await connectToWorkstation('herdr');
  const paneId = await multiplexer.createPane(await multiplexer.createSession());
  const onEnd = jest.fn();
  let output = '';
  const terminal = await multiplexer.attachTerminal(
    paneId,
    { size: { columnCount: 45, rowCount: 20 }, shouldTakeOver: false },
    { onData: (bytes) => (output += Buffer.from(bytes).toString()), onEnd },
  );
  return { terminal, onEnd, getOutput: () => output };
}

test('the shell of a new pane responds to typing', async () => {
  const { terminal, getOutput } = await attachToNewPane();

  terminal.write('pwd\r');

  await waitUntil(() => getOutput().includes('/home/dev'));
  terminal.close();
});

test("the exit of a pane's shell ends the terminal", async () => {
  const { terminal, onEnd } = await attachToNewPane();

  terminal.write('exit\r');

  await waitUntil(() => onEnd.mock.calls.length);
  expect(onEnd.mock.calls).toEqual([['paneClosed']]);
});
