import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import type { Multiplexer } from '../../../src/services/multiplexers/Multiplexer';
import { attachTerminal, TestHost, waitForPaneSnapshot } from '../multiplexers/TestHost';
import {
  NEW_SESSION,
  NEW_WINDOW,
  readFormat,
  startPane,
  startRecorderPane,
  stopServer,
  waitForFormat,
  writeRecorder,
} from './tmuxPanes';

let host: TestHost;
let fixture: SshdFixture;
let tmux: Multiplexer;

beforeEach(async () => {
  host = await TestHost.start();
  fixture = host.fixture;
  tmux = await host.connect('tmux');
});

afterEach(() => host.stop());

describe('the tree', () => {
  test('reports notRunning, with no containers, before the server has started', async () => {
    expect(await tmux.readSnapshot()).toEqual({
      containers: [],
      panes: [],
      problems: [{ code: 'notRunning' }],
    });
  });

  test('keeps names with any character, and shows line feeds and tabs as spaces', async () => {
    const directory = path.join(fixture.homeDirectory, 'a\tb\npane é');
    await mkdir(directory);
    const windowName = `it's "a" | b: 日本語 🚀 %s`;
    const newSession = ['new-session', '-d', '-s', 'my work', '-n', windowName, '-c', directory];
    const paneId = await startPane(fixture, newSession, 'cat', '-');
    await fixture.runTmux('set-option', '-p', '-t', paneId, '@pane_label', 'one\ttwo\nprocesses\n');
    await waitForFormat(fixture, paneId, '#{pane_current_command}', 'cat');

    expect(await tmux.readSnapshot()).toMatchObject({
      panes: [
        {
          locationLabel: `my work:${windowName}`,
          title: 'one two processes',
          directory: '~/a b pane é',
        },
      ],
      problems: [],
    });
  });

  test('shows the command rather than the default title, which is the host name', async () => {
    const paneId = await startPane(fixture, NEW_SESSION, 'cat', '-');

    const pane = await waitForPaneSnapshot(tmux, paneId, ({ command }) => command === 'cat');

    expect(pane.title).toBe('cat');
  });

  test('shows one session of a group', async () => {
    await startPane(fixture, NEW_SESSION, 'sh');
    await fixture.runTmux('new-session', '-d', '-s', 'another-view', '-t', 'work');

    const { containers } = await tmux.readSnapshot();

    expect(containers.filter(({ kind }) => kind === 'tmux-session')).toMatchObject([
      { name: 'work' },
    ]);
  });

  test('lists a linked window under each session, and its pane once', async () => {
    const paneId = await startPane(fixture, NEW_SESSION, 'sh');
    await startPane(fixture, ['new-session', '-d', '-s', 'blog'], 'sh');
    await fixture.runTmux('link-window', '-s', 'work:', '-t', 'blog:');

    const { containers, panes } = await tmux.readSnapshot();

    expect(containers.filter(({ paneIds }) => paneIds.includes(paneId))).toHaveLength(2);
    expect(panes.filter(({ id }) => id === paneId)).toHaveLength(1);
  });

  test("hides a terminal's private session, but not a user's session with a similar name", async () => {
    const pane = await startRecorderPane(fixture, ['new-session', '-d', '-s', 'beckon-app-1-2']);
    await pane.draw('ready');
    const { recorder } = await attachTerminal(tmux, pane.paneId);
    await recorder.waitForOutput('ready');

    const { containers } = await tmux.readSnapshot();

    expect(containers).toMatchObject([{ name: 'beckon-app-1-2' }, { paneIds: [pane.paneId] }]);
  });

  test('gives a restarted server another serverId', async () => {
    const firstPane = await waitForPaneSnapshot(tmux, await startPane(fixture, NEW_SESSION, 'sh'));
    await stopServer(fixture);

    const secondPane = await waitForPaneSnapshot(tmux, await startPane(fixture, NEW_SESSION, 'sh'));

    expect(secondPane.id).toBe(firstPane.id);
    expect(secondPane.serverId).not.toBe(firstPane.serverId);
  });

  test('marks a pane that remains after its process ended', async () => {
    const paneId = await startPane(fixture, NEW_SESSION, 'sh');
    await fixture.runTmux('set-option', '-p', '-t', paneId, 'remain-on-exit', 'on');

    await fixture.runTmux('send-keys', '-t', paneId, 'exit', 'Enter');

    await waitForPaneSnapshot(tmux, paneId, ({ isDead }) => isDead);
    expect(await tmux.listProcessIds(paneId)).toEqual([]);
  });
});

describe('agents', () => {
  const PROMPT_LINES = ['Do you want to proceed?', '❯ 1. Yes', '  2. No', 'Esc to cancel'];

  async function runInShell(commandLine: string): Promise<string> {
    const paneId = await startPane(fixture, NEW_SESSION, 'sh', '-i');
    await fixture.runTmux('send-keys', '-t', paneId, commandLine, 'Enter');
    return paneId;
  }

  test('identifies Codex in a pane whose command is node', async () => {
    const { paneId } = await startRecorderPane(fixture, NEW_SESSION, 'codex');

    expect(await waitForPaneSnapshot(tmux, paneId)).toMatchObject({
      command: 'node',
      agent: 'codex',
    });
  });

  test('identifies an agent that a wrapper started without exec', async () => {
    const commandLine = `"${process.execPath}" "${await writeRecorder(fixture, 'claude')}"; true`;
    const paneId = await startPane(fixture, NEW_SESSION, 'sh', '-c', commandLine);

    const pane = await waitForPaneSnapshot(tmux, paneId, ({ agent }) => agent === 'claude-code');

    expect(pane.command).not.toBe('node');
  });

  test('identifies an agent by its command on a host without ps', async () => {
    await writeFile(path.join(fixture.binDirectory, 'ps'), 'exit 127\n', { mode: 0o755 });
    const source = 'process.title = "claude"; console.log("ready"); process.stdin.resume()';
    const paneId = await startPane(fixture, NEW_SESSION, process.execPath, '-e', source);

    const pane = await waitForPaneSnapshot(tmux, paneId, ({ screenText }) =>
      screenText.includes('ready'),
    );

    expect(pane.agent).toBe('claude-code');
  });

  test('sees no agent and no screen in a Node.js script that prints a prompt', async () => {
    const pane = await startRecorderPane(fixture, NEW_SESSION, 'print-claude-prompt.js');
    await pane.draw(...PROMPT_LINES);

    expect(await waitForPaneSnapshot(tmux, pane.paneId)).toMatchObject({
      agent: 'none',
      screenText: '',
    });
  });

  test('sees no agent once it is suspended', async () => {
    const paneId = await runInShell(
      `"${process.execPath}" "${await writeRecorder(fixture, 'claude')}"`,
    );
    await waitForPaneSnapshot(tmux, paneId, ({ agent }) => agent === 'claude-code');
    const [processId] = await tmux.listProcessIds(paneId);

    process.kill(Number(processId), 'SIGSTOP');

    await waitForPaneSnapshot(tmux, paneId, ({ agent }) => agent === 'none');
    expect(await tmux.listProcessIds(paneId)).not.toContain(processId);
  });

  test('sees no agent in a shell that runs one in the background', async () => {
    const scriptPath = path.join(fixture.homeDirectory, 'claude');
    const source = `console.log('\\x1b]2;started\\x07'); setInterval(() => {}, 1000)`;
    await writeFile(scriptPath, source);
    const paneId = await runInShell(`"${process.execPath}" "${scriptPath}" &`);

    const pane = await waitForPaneSnapshot(tmux, paneId, ({ title }) => title === 'started');

    expect(pane.agent).toBe('none');
  });

  test('gives each of two agents in one directory the state file of its own process', async () => {
    const stateDirectory = path.join(fixture.homeDirectory, '.claude/sessions');
    await mkdir(stateDirectory, { recursive: true });
    for (const [tmuxCommand, state] of [
      [NEW_SESSION, { sessionId: 'first', status: 'waiting' }],
      [NEW_WINDOW, { sessionId: 'second', status: 'busy' }],
    ] as const) {
      const { paneId } = await startRecorderPane(fixture, tmuxCommand);
      const processId = await readFormat(fixture, paneId, '#{pane_pid}');
      await writeFile(
        path.join(stateDirectory, `${processId}.json`),
        JSON.stringify(state, null, '\t'),
      );
    }

    expect((await tmux.readSnapshot()).panes).toMatchObject([
      { agentSessionId: 'first', reportedStatus: 'blocked' },
      { agentSessionId: 'second', reportedStatus: 'working' },
    ]);
  });
});

test('captures history only when it is requested', async () => {
  const pane = await startRecorderPane(fixture, NEW_SESSION);
  await pane.draw(...Array.from({ length: 100 }, (_, index) => `line ${index}`));

  const firstLineIndex = 100 - Number(await readFormat(fixture, pane.paneId, '#{pane_height}'));

  const screen = await tmux.capturePane(pane.paneId);
  const history = await tmux.capturePane(pane.paneId, 10);

  expect(screen.screenText.split('\n')[0]).toBe(`line ${firstLineIndex}`);
  expect(history.screenText.split('\n')[0]).toBe(`line ${firstLineIndex - 10}`);
});
