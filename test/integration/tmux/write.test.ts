import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import type { Multiplexer } from '../../../src/services/multiplexers/Multiplexer';
import { createTmuxMultiplexer } from '../../../src/services/multiplexers/tmux/createTmuxMultiplexer';
import type { PaneInput, WriteStep } from '../../../src/types/paneWrite';
import { TestHost } from '../multiplexers/TestHost';
import { NEW_SESSION, readFormat, startRecorderPane, type RecorderPane } from './tmuxPanes';

const PROMPT_TEXT = 'Do you want to proceed?';
const KEY: PaneInput = { type: 'key', key: '1' };
const PASTE: PaneInput = { type: 'paste', text: 'one\ntwo' };
const PASTED_BYTES = '\x1b[200~one\rtwo\x1b[201~';
const FIRST_TOKENS = { expectedToken: '', newToken: 'first' };

let host: TestHost;
let fixture: SshdFixture;
let tmux: Multiplexer;
let pane: RecorderPane;

beforeEach(async () => {
  host = await TestHost.start({ loginShell: 'fish' });
  fixture = host.fixture;
  tmux = await host.connect('tmux');
  pane = await startRecorderPane(fixture, NEW_SESSION);
  await pane.print('\x1b[?2004h');
  await pane.draw(PROMPT_TEXT);
});

afterEach(() => host.stop());

function createStep(input: PaneInput): WriteStep {
  return { guard: { type: 'prompt', block: PROMPT_TEXT }, input };
}

function write(input: PaneInput, tokens = FIRST_TOKENS) {
  return tmux.writeToPane(pane.paneId, createStep(input), tokens);
}

/** Input is ordered, so whatever was written earlier has arrived once a later key has. */
async function readSettledInput({ paneId, waitForInput }: RecorderPane): Promise<string> {
  await fixture.runTmux('set-option', '-w', '-t', paneId, 'synchronize-panes', 'off');
  await fixture.runTmux('select-pane', '-e', '-t', paneId, ';', 'send-keys', '-t', paneId, '.');
  return (await waitForInput('.')).slice(0, -1);
}

describe.each([
  ['a key', KEY, '1'],
  ['a paste', PASTE, PASTED_BYTES],
])('%s', (_name, input, expectedBytes) => {
  test('arrives while the pane is in copy mode', async () => {
    await fixture.runTmux('copy-mode', '-t', pane.paneId);

    expect(await write(input)).toBe('written');

    expect(await readSettledInput(pane)).toBe(expectedBytes);
  });

  test('reaches no other pane of a synchronized window', async () => {
    const otherPane = await startRecorderPane(fixture, ['split-window', '-d']);
    await fixture.runTmux('set-option', '-w', 'synchronize-panes', 'on');

    await write(input);

    expect(await readFormat(fixture, pane.paneId, '#{pane_synchronized}')).toBe('1');
    expect(await readSettledInput(otherPane)).toBe('');
    expect(await readSettledInput(pane)).toBe(expectedBytes);
  });

  test("is a conflict while the pane's input is disabled", async () => {
    await fixture.runTmux('select-pane', '-d', '-t', pane.paneId);

    expect(await write(input)).toBe('conflict');
  });

  test('is written once when two replies to the same screen race', async () => {
    const outcomes = await Promise.all([
      write(input),
      write(input, { expectedToken: '', newToken: 'second' }),
    ]);

    expect(outcomes.sort()).toEqual(['conflict', 'written']);
    expect(await readSettledInput(pane)).toBe(expectedBytes);
  });
});

test("keeps a pane's own synchronize-panes setting", async () => {
  await fixture.runTmux('set-option', '-p', '-t', pane.paneId, 'synchronize-panes', 'on');

  await write(KEY);

  expect(await readFormat(fixture, pane.paneId, '#{pane_synchronized}')).toBe('1');
});

test('reports the new token in captures and snapshots', async () => {
  await write(KEY);

  expect((await tmux.capturePane(pane.paneId)).replyToken).toBe('first');
  expect((await tmux.readSnapshot()).panes[0]?.replyToken).toBe('first');
});

test("leaves only the user's own buffers after a paste and after a conflict", async () => {
  await fixture.runTmux('set-buffer', '-b', 'notes', 'text');

  await write(PASTE);
  await write(PASTE, { expectedToken: 'stale', newToken: 'second' });

  expect(await fixture.runTmux('list-buffers', '-F', '#{buffer_name}')).toBe('notes\n');
});

test('pastes nothing if standard input ends early, as after a dropped connection', async () => {
  const transport = await host.openTransport();
  const exec = transport.exec.bind(transport);
  transport.exec = (command) => exec({ ...command, stdin: command.stdin?.slice(0, -1) });
  const multiplexer = createTmuxMultiplexer({
    transport,
    binaryPaths: ['tmux'],
    deviceId: 'phone',
  });

  const result = multiplexer.writeToPane(pane.paneId, createStep(PASTE), FIRST_TOKENS);

  await expect(result).rejects.toMatchObject({ code: 'commandFailed' });
  expect(await readSettledInput(pane)).toBe('');
});

test('refuses a token that is not alphanumeric', async () => {
  const result = write(KEY, { expectedToken: '#{pane_id},}', newToken: 'first' });

  await expect(result).rejects.toMatchObject({ code: 'commandFailed' });
});

describe('resolveWrite', () => {
  test('recognizes a write that arrived', async () => {
    await write(KEY);

    expect(await tmux.resolveWrite(pane.paneId, FIRST_TOKENS)).toBe('written');
  });

  test('stops a write that has not arrived, and answers the same when repeated', async () => {
    expect(await tmux.resolveWrite(pane.paneId, FIRST_TOKENS)).toBe('notWritten');

    expect(await write(KEY)).toBe('conflict');
    expect(await tmux.resolveWrite(pane.paneId, FIRST_TOKENS)).toBe('notWritten');
  });

  test('cannot tell after another device wrote to the pane', async () => {
    await write(KEY, { expectedToken: '', newToken: 'otherDevice' });

    expect(await tmux.resolveWrite(pane.paneId, FIRST_TOKENS)).toBe('unknown');
  });

  test('cannot tell for a closed pane, and changes no other pane', async () => {
    expect(await tmux.resolveWrite('%99', FIRST_TOKENS)).toBe('unknown');

    expect((await tmux.capturePane(pane.paneId)).replyToken).toBe('');
  });
});
