import { appendFile, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import { AGENT_PROCESS_PATTERN } from '../../../src/services/agents/agentRegistry';
import { FrameDecoder, type Frame } from '../../../src/services/multiplexers/FrameDecoder';
import { WATCH_SCRIPT } from '../../../src/services/multiplexers/tmux/watchScript';
import { waitUntil } from '../../support/waitUntil';
import { TestHost } from '../multiplexers/TestHost';
import { NEW_SESSION, NEW_WINDOW, startRecorderPane, stopServer } from './tmuxPanes';

let host: TestHost;
let fixture: SshdFixture;

beforeEach(async () => {
  host = await TestHost.start({ loginShell: 'bash' });
  fixture = host.fixture;
});

afterEach(() => host.stop());

function formatPrompt(command: string): string[] {
  return [command, '❯ 1. Yes', '  2. No', 'Esc to cancel'];
}

/** Runs the script with no client to send requests, so a frame that arrives was pushed. */
async function startScript() {
  const transport = await host.openTransport();
  const decoder = new FrameDecoder('nonce');
  const frames: Frame[] = [];
  const channel = await transport.openChannel(
    { ...WATCH_SCRIPT, args: ['tmux', AGENT_PROCESS_PATTERN, 'nonce'] },
    { onData: (bytes) => frames.push(...decoder.decode(bytes)), onClose: () => undefined },
  );
  await waitUntil(() => frames.length);
  frames.length = 0;
  let requestNumber = 0;
  return {
    frames,
    waitForText: (text: string) => waitUntil(() => frames.find(({ body }) => body.includes(text))),
    async sendRequest() {
      requestNumber += 1;
      channel.write(`${requestNumber}\n`);
      return waitUntil(() => frames.find((frame) => frame.requestNumber === requestNumber));
    },
  };
}

describe('without a request', () => {
  test('pushes a prompt, the prompt that replaces it, and its removal', async () => {
    const pane = await startRecorderPane(fixture, NEW_SESSION);
    const { waitForText } = await startScript();

    await pane.draw(...formatPrompt('rm file1'));
    await waitForText('rm file1');
    await pane.draw(...formatPrompt('rm file2'));
    await waitForText('rm file2');
    await pane.draw('Removed.');
    await waitForText('Removed.');
  });

  test('pushes a new agent together with its screen', async () => {
    await startRecorderPane(fixture, NEW_SESSION);
    const { waitForText } = await startScript();

    const { paneId } = await startRecorderPane(fixture, NEW_WINDOW);

    const frame = await waitForText(`process\t${paneId}:`);
    expect(frame.body).toContain(`screen\t${paneId}\t`);
  });

  test.each([
    [
      'a spinner',
      (symbol: string, count: number) => [`${symbol} Working (${count}s · esc to interrupt)`],
    ],
    [
      'a blinking bullet and a countdown in a prompt',
      (symbol: string, count: number) => [
        ...formatPrompt(`${symbol} Bash(ls)`),
        `Claude will deny this request in 0:${count}`,
      ],
    ],
  ])('does not push %s', async (_name, formatScreen) => {
    const animatedPane = await startRecorderPane(fixture, NEW_SESSION);
    const otherPane = await startRecorderPane(fixture, NEW_WINDOW);
    await animatedPane.draw(...formatScreen('⏺', 59));
    const { frames, waitForText } = await startScript();

    for (const [index, symbol] of ['✢', ' ', '✶'].entries()) {
      await animatedPane.draw(...formatScreen(symbol, 58 - index));
      await otherPane.draw(...formatPrompt(`command ${index}`));
      await waitForText(`command ${index}`);
    }

    expect(frames.filter(({ body }) => body.includes(`screen\t${animatedPane.paneId}\t`))).toEqual(
      [],
    );
  });
});

describe('on a request', () => {
  test('sends only the screen that changed', async () => {
    const changedPane = await startRecorderPane(fixture, NEW_SESSION);
    const redrawnPane = await startRecorderPane(fixture, ['split-window', '-d']);
    await redrawnPane.draw('unchanged');
    const { sendRequest } = await startScript();

    await redrawnPane.draw('unchanged');
    await changedPane.draw('streamed text');

    const { body } = await sendRequest();
    expect(body.trimEnd()).toBe(`screen\t${changedPane.paneId}\tstreamed text`);
  });

  test.each([
    ['◦ Working (59s • esc to interrupt)', '• Working (1m 00s • esc to interrupt)'],
    ['✢ Thinking… (5s · ↓ 1.2k tokens)', '* Thinking… (8s · ↓ 1.9k tokens)'],
    ['⏺ Bash(npm test)', '  Bash(npm test)'],
  ])("does not send a working agent's animation from '%s'", async (line, nextLine) => {
    const pane = await startRecorderPane(fixture, NEW_SESSION);
    await pane.draw(line, 'manual mode on · esc to interrupt');
    const { sendRequest } = await startScript();

    await pane.draw(nextLine, 'manual mode on · esc to interrupt');

    expect((await sendRequest()).body).toBe('');
  });

  test.each([
    ['text', '2 tests passed', 'manual mode on · esc to interrupt'],
    ['mode', '1 tests passed', 'plan mode on · esc to interrupt'],
  ])("sends a working agent's new %s", async (_name, line, footer) => {
    const pane = await startRecorderPane(fixture, NEW_SESSION);
    await pane.draw('1 tests passed', 'manual mode on · esc to interrupt');
    const { sendRequest } = await startScript();

    await pane.draw(line, footer);

    expect((await sendRequest()).body).toContain(`${line}\r${footer}`);
  });

  test('sends the moved cursor of a question that is open while the agent works', async () => {
    const pane = await startRecorderPane(fixture, NEW_SESSION);
    await pane.draw('Working (5s • esc to interrupt)', '› 1. Yes', '  2. No');
    const { sendRequest } = await startScript();

    await pane.draw('Working (5s • esc to interrupt)', '  1. Yes', '› 2. No');

    expect((await sendRequest()).body).toContain('› 2. No');
  });

  test('sends a heartbeat if nothing changed', async () => {
    await startRecorderPane(fixture, NEW_SESSION);
    const { sendRequest } = await startScript();

    expect(await sendRequest()).toEqual({ body: '', requestNumber: 1 });
  });
});

test('follows the server as it starts, stops and starts again with the same pane ids', async () => {
  const { snapshots, getPane, onEnd } = await host.watch(await host.connect('tmux'));

  for (let runIndex = 0; runIndex < 2; runIndex += 1) {
    await waitUntil(() => snapshots.at(-1)?.problems[0]?.code === 'notRunning');
    const pane = await startRecorderPane(fixture, NEW_SESSION);
    await pane.draw(...formatPrompt('ls'));
    await waitUntil(() => getPane(pane.paneId)?.screenText.includes('❯ 1. Yes'));
    expect(snapshots.at(-1)?.problems).toEqual([]);
    await stopServer(fixture);
  }

  expect(onEnd).not.toHaveBeenCalled();
});

test('ends by itself after a silently lost link', async () => {
  await startRecorderPane(fixture, NEW_SESSION);
  await host.watch(await host.connect('tmux'));

  host.proxy.dropClientSides();

  await host.waitForNoConnectionProcesses();
});

test('keeps no temporary file while it runs', async () => {
  const temporaryDirectory = path.join(fixture.homeDirectory, 'tmp');
  await mkdir(temporaryDirectory);
  await appendFile(
    path.join(fixture.homeDirectory, '.bashrc'),
    `export TMPDIR=${temporaryDirectory}\n`,
  );

  await host.watch(await host.connect('tmux'));

  expect(await readdir(temporaryDirectory)).toEqual([]);
});
