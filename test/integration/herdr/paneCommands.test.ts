import { runProgram } from '../../../dev/sshd/programs';
import { MAX_REPLY_BYTES } from '../../../src/constants/limits';
import { HerdrCommands } from '../../../src/services/multiplexers/herdr/HerdrCommands';
import { WRITE_EXIT_CODES } from '../../../src/services/multiplexers/screenGuard';
import type { WriteGuard } from '../../../src/types/paneWrite';
import { HerdrTestHost, RECORDER_PROMPT } from './HerdrTestHost';

const GUARD: WriteGuard = { type: 'prompt', block: RECORDER_PROMPT };
const TOKENS = { expectedToken: '', newToken: 'token' };
const OPTION_LIKE_TEXTS = ['--session', '--session=work', '--remote', '--handoff', '--', '--clear'];

describe('writeToPane', () => {
  async function pasteTexts(texts: string[]) {
    const host = await HerdrTestHost.start();
    const { paneId, waitForInput } = await host.createRecorder();
    const multiplexer = await host.connect();
    for (const text of texts) {
      await multiplexer.writeToPane(
        paneId,
        { guard: GUARD, input: { type: 'paste', text } },
        TOKENS,
      );
    }
    const expectedInput = texts.map((text) => `\x1b[200~${text}\x1b[201~`).join('');
    return { expectedInput, input: await waitForInput(expectedInput.slice(-20)) };
  }

  test('pastes text that herdr would read as an option', async () => {
    const { input, expectedInput } = await pasteTexts(OPTION_LIKE_TEXTS);

    expect(input).toBe(expectedInput);
  });

  test('pastes a reply of the maximum size with its trailing line feeds', async () => {
    const { input, expectedInput } = await pasteTexts([
      `${"'é\\".repeat(MAX_REPLY_BYTES / 4 - 1)}.\n\n`,
    ]);

    expect(input).toBe(expectedInput);
  });

  test('pastes nothing if only part of the text arrives', async () => {
    const host = await HerdrTestHost.start();
    const { paneId } = await host.createRecorder();
    const commands = new HerdrCommands([host.herdr.binaryPath], 'device');
    const input = { type: 'paste', text: 'delete the logs of last year' } as const;
    const command = commands.writeToPane(paneId, { guard: GUARD, input });

    const transport = await host.ssh.openTransport();
    const { exitCode } = await transport.exec({ ...command, stdin: 'delete the logs' });

    expect(exitCode).toBe(WRITE_EXIT_CODES.invalidArgument);
    expect(await host.herdr.readCommandLog()).toEqual([]);
  });

  test('writes nothing once the server has stopped', async () => {
    const host = await HerdrTestHost.start();
    const { paneId, readInput } = await host.createRecorder();
    const multiplexer = await host.connect();
    await host.server.stop();

    const step = { guard: GUARD, input: { type: 'key', key: '1' } } as const;
    expect(await multiplexer.writeToPane(paneId, step, TOKENS)).toBe('screenChanged');
    expect(await readInput()).toBe('');
  });
});

test('resolveWrite reports unknown without needing a running server', async () => {
  const host = await HerdrTestHost.start();
  const { paneId } = await host.createRecorder();
  const multiplexer = await host.connect();
  await host.server.stop();

  expect(await multiplexer.resolveWrite(paneId, TOKENS)).toBe('unknown');
});

test('renames a pane to text that herdr would read as an option', async () => {
  const host = await HerdrTestHost.start();
  const paneId = await host.server.createPane();
  const multiplexer = await host.connect();

  for (const title of OPTION_LIKE_TEXTS) {
    await multiplexer.renamePane(paneId, title);
    expect(host.getPane(paneId).label).toBe(title);
  }
});

test('closes the pane of the named session only', async () => {
  const host = await HerdrTestHost.start();
  await host.server.createPane();
  const workSession = await host.herdr.startSession('work');
  const paneId = await workSession.createPane();

  await (await host.connect()).closePane(paneId);

  expect(workSession.tree.panes).toHaveLength(0);
  expect(host.server.tree.panes).toHaveLength(1);
});

test('reads history as plain text', async () => {
  const host = await HerdrTestHost.start();
  const { paneId } = await host.createRecorder(`\\033[31moldest\\033[0m${'\\r\\n'.repeat(60)}`);

  const { screenText } = await (await host.connect()).capturePane(paneId, 200);

  expect(screenText).toBe(`oldest${'\n'.repeat(60)}${RECORDER_PROMPT}\n`);
});

test.each([
  ['a wide pane to the right', { width: 200, height: 50 }, 'pane split w1:p1 --direction right'],
  ['a narrow pane downwards', { width: 100, height: 50 }, 'pane split w1:p1 --direction down'],
  ['nothing when there is no room', { width: 100, height: 12 }, 'tab create --workspace w1'],
])('createPane splits %s, without moving the focus', async (_, size, expectedCommand) => {
  const host = await HerdrTestHost.start();
  const paneId = await host.server.createPane(size);

  const newPaneId = await (await host.connect()).createPane(paneId);

  expect(newPaneId).toBe('default/w1:p2');
  const commands = await host.herdr.readCommandLog();
  expect(commands.at(-1)).toBe(`--session default ${expectedCommand} --no-focus`);
});

test.each([[[]], [['server']], [['pane', 'focus', 'w1:p1']], [['api', 'snapshot', '--json']]])(
  'the fake herdr rejects the arguments %j',
  async (args) => {
    const { herdr } = await HerdrTestHost.start();

    await expect(runProgram(herdr.binaryPath, args)).rejects.toMatchObject({ code: 2 });
  },
);
