import {
  createAgentPaneSpec,
  createSessionFixture,
} from '../../../test/support/createSessionFixture';
import { selectBlockedPanes } from './selectBlockedPanes';

const COMMAND_REQUEST = { type: 'command', command: 'npm test' } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createConnectedFixture() {
  const fixture = createSessionFixture({ panes: ['main', 'other'].map(createAgentPaneSpec) });
  await fixture.connect();
  return fixture;
}

describe('detection', () => {
  test('stores the multiplexers that it finds', async () => {
    const { hostRepository } = await createConnectedFixture();

    expect(hostRepository.host.detected).toEqual(['tmux']);
  });

  test('finds a multiplexer on refresh that was installed after connecting', async () => {
    const fixture = createSessionFixture({ multiplexers: [] });
    await fixture.connect();
    expect(fixture.getState().sections).toEqual([]);

    fixture.demoHost.installedMultiplexers.push('tmux');
    await fixture.session.refresh();

    expect(fixture.getState().sections).toMatchObject([{ kind: 'tmux', isLoaded: true }]);
  });

  test('fails the session if the host never answers it', async () => {
    const { connect, getState, sshHost } = createSessionFixture();
    sshHost.execHandlers.set('detect-multiplexers', () => new Promise(() => undefined));

    await connect();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getState().failure).toEqual({ code: 'detectionFailed' });
  });
});

describe('without a watcher', () => {
  async function createPollingFixture() {
    const fixture = createSessionFixture();
    fixture.sshHost.channelHandlers.delete('tmux-watch');
    await fixture.connect();
    return fixture;
  }

  test('reads the tree in one exec every 3 s', async () => {
    const { sshHost } = await createPollingFixture();
    sshHost.receivedCommands.length = 0;

    await jest.advanceTimersByTimeAsync(9_000);

    expect(sshHost.receivedCommands.map(({ name }) => name)).toEqual(
      Array(3).fill('tmux-snapshot'),
    );
  });

  test('reads the tree at once on refresh', async () => {
    const { session, getAgent, getPane } = await createPollingFixture();
    getAgent().showPrompt(COMMAND_REQUEST);

    await session.refresh();

    expect(getPane().agentStatus).toBe('blocked');
  });

  test('keeps the panes and reports a problem when a read fails', async () => {
    const { getPane, getState, sshHost } = await createPollingFixture();
    sshHost.execHandlers.set('tmux-snapshot', () => new Promise(() => undefined));

    await jest.advanceTimersByTimeAsync(20_000);

    expect(getState().sections?.[0]?.problems).toEqual([{ code: 'commandFailed' }]);
    expect(getPane().title).toBe('main');
  });
});

describe('after a watcher has ended', () => {
  async function createSilentWatcherFixture() {
    const fixture = createSessionFixture();
    const startWatcher = jest.fn(() => ({}));
    fixture.sshHost.channelHandlers.set('tmux-watch', startWatcher);
    await fixture.connect();
    return { ...fixture, startWatcher };
  }

  test('starts another one later', async () => {
    const { startWatcher } = await createSilentWatcherFixture();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(startWatcher).toHaveBeenCalledTimes(2);
  });

  test('starts no other while the multiplexer hangs', async () => {
    const { sshHost, startWatcher } = await createSilentWatcherFixture();
    sshHost.execHandlers.set('tmux-snapshot', () => new Promise(() => undefined));

    await jest.advanceTimersByTimeAsync(300_000);

    expect(startWatcher).toHaveBeenCalledTimes(1);
  });
});

describe('prompts', () => {
  test('are listed oldest first', async () => {
    const { getAgent, getState } = await createConnectedFixture();

    for (const title of ['other', 'main']) {
      getAgent(title).showPrompt(COMMAND_REQUEST);
      await jest.advanceTimersByTimeAsync(1_000);
    }

    expect(selectBlockedPanes([getState()]).map(({ title }) => title)).toEqual(['other', 'main']);
  });

  test('keep their id and age across a reconnect', async () => {
    const { getAgent, getPane, sshHost } = await createConnectedFixture();
    getAgent().showPrompt(COMMAND_REQUEST);
    await jest.advanceTimersByTimeAsync(1_000);
    const { prompt } = getPane();

    sshHost.dropConnections();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getPane().prompt).toBe(prompt);
  });

  test('get a new id when another command replaces them', async () => {
    const { getAgent, getPane } = await createConnectedFixture();
    getAgent().showPrompt(COMMAND_REQUEST);
    await jest.advanceTimersByTimeAsync(1_000);
    const firstPromptId = getPane().prompt?.id;

    getAgent().showPrompt({ type: 'command', command: 'npm test && npm publish' });
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getPane().prompt?.id).not.toBe(firstPromptId);
  });

  test('show the last lines of a dialog that no parser understands', async () => {
    const { getAgent, getPane } = await createConnectedFixture();

    getAgent().showPrompt({ type: 'unrecognized', text: 'Continue with the upgrade?' });
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getPane().prompt).toMatchObject({
      subject: 'unrecognized',
      detail: expect.stringContaining('Continue with the upgrade?'),
    });
  });

  test('notify once when an agent becomes blocked', async () => {
    const { getAgent, onAgentBlocked } = await createConnectedFixture();

    getAgent().showPrompt(COMMAND_REQUEST);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(onAgentBlocked).toHaveBeenCalledTimes(1);
  });
});

describe('panes', () => {
  async function runTurn({ getAgent }: ReturnType<typeof createSessionFixture>) {
    getAgent().setWorking();
    await jest.advanceTimersByTimeAsync(1_000);
    getAgent().setIdle();
    await jest.advanceTimersByTimeAsync(1_000);
  }

  test('are marked done from the end of a turn until they are opened', async () => {
    const fixture = await createConnectedFixture();

    await runTurn(fixture);
    expect(fixture.getPane().hasUnseenCompletion).toBe(true);

    fixture.session.markPaneOpen(fixture.getPane().key);
    expect(fixture.getPane().hasUnseenCompletion).toBe(false);
  });

  test('are not marked done while they are open', async () => {
    const fixture = await createConnectedFixture();
    fixture.session.markPaneOpen(fixture.getPane().key);

    await runTurn(fixture);

    expect(fixture.getPane().hasUnseenCompletion).toBe(false);
  });

  test('stay open until the last screen that shows them has left', async () => {
    const fixture = await createConnectedFixture();
    const leaveChat = fixture.session.markPaneOpen(fixture.getPane().key);
    fixture.session.markPaneOpen(fixture.getPane().key);

    leaveChat();
    await runTurn(fixture);

    expect(fixture.getPane().hasUnseenCompletion).toBe(false);
  });

  test('show an agent that has left its pane as exited', async () => {
    const { getAgent, getPane } = await createConnectedFixture();

    getAgent().exit();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getPane()).toMatchObject({ agent: 'claude-code', agentStatus: 'exited' });
  });

  test('keep the last mode while a dialog hides the footer', async () => {
    const { getAgent, getPane } = await createConnectedFixture();

    getAgent().showPrompt(COMMAND_REQUEST);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getPane().mode).toBe('Manual');
  });

  test('keep their object while another pane changes', async () => {
    const { getAgent, getPane } = await createConnectedFixture();
    const otherPane = getPane('other');

    getAgent().showPrompt(COMMAND_REQUEST);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getPane('other')).toBe(otherPane);
  });
});
