import { waitUntil } from '../../support/waitUntil';
import { AGENT_LOCATION, SHELL_LOCATION, type ContractContext } from './ContractContext';
import { waitForPaneSnapshot, waitForScreenText } from './TestHost';

export function describeSnapshotContract(getContext: () => ContractContext): void {
  describe('readSnapshot', () => {
    test('places each pane in its window or tab, and that in its session or workspace', async () => {
      const { harness, multiplexer } = getContext();
      const paneId = await harness.startShell({ groupName: 'my café', name: `it's "日本語"` });

      const { containers, panes, problems } = await multiplexer.readSnapshot();

      const pane = panes.find(({ id }) => id === paneId);
      const parent = containers.find(({ id }) => id === pane?.containerId);
      const grandparent = containers.find(({ id }) => id === parent?.parentId);
      expect(parent).toMatchObject({ name: `it's "日本語"`, paneIds: [paneId] });
      expect(grandparent).toMatchObject({ name: 'my café', paneIds: [] });
      expect(pane?.locationLabel).toMatch(/^my café(:| › )it's "日本語"$/);
      expect(problems).toEqual([]);
    });

    test.each(['claude-code', 'codex'] as const)(
      'reads a pane of %s with its screen',
      async (kind) => {
        const { host, harness, multiplexer } = getContext();
        const agent = await harness.startAgent(kind, AGENT_LOCATION);
        await agent.showPrompt({ type: 'command', command: 'npm test' });

        const pane = await waitForScreenText(multiplexer, agent.paneId, 'npm test');

        expect(pane).toMatchObject({
          agent: kind,
          directory: '~/api',
          path: `${host.fixture.homeDirectory}/api`,
          isDead: false,
        });
      },
    );

    test('reads no screen from a pane without an agent', async () => {
      const { harness, multiplexer } = getContext();
      const paneId = await harness.startShell(SHELL_LOCATION);
      await waitUntil(async () => (await multiplexer.capturePane(paneId)).screenText.trim());

      const pane = await waitForPaneSnapshot(multiplexer, paneId);

      expect(pane).toMatchObject({ agent: 'none', screenText: '' });
    });
  });

  describe('watchSnapshots', () => {
    test('starts with the snapshot that readSnapshot returns', async () => {
      const { host, harness, multiplexer } = getContext();
      const agent = await harness.startAgent('claude-code', AGENT_LOCATION);
      await agent.setIdle('All done.');
      await waitForScreenText(multiplexer, agent.paneId, 'All done.');

      const { snapshots } = await host.watch(multiplexer);

      expect(snapshots[0]).toEqual(await multiplexer.readSnapshot());
    });

    test('delivers a prompt, and then the prompt that replaces it', async () => {
      const { host, harness, multiplexer } = getContext();
      const agent = await harness.startAgent('codex', AGENT_LOCATION);
      const { getPane } = await host.watch(multiplexer);

      for (const command of ['npm test', 'npm publish']) {
        await agent.showPrompt({ type: 'command', command });
        await waitUntil(() => getPane(agent.paneId)?.screenText.includes(command));
      }
    });

    test('has delivered every earlier change when refresh resolves', async () => {
      const { host, harness, multiplexer } = getContext();
      const agent = await harness.startAgent('claude-code', AGENT_LOCATION);
      const { watcher, getPane } = await host.watch(multiplexer);
      await agent.setIdle('All done.');
      await waitForScreenText(multiplexer, agent.paneId, 'All done.');
      await multiplexer.renamePane(agent.paneId, 'renamed');

      await watcher.refresh();

      expect(getPane(agent.paneId)?.title).toBe('renamed');
      expect(getPane(agent.paneId)?.screenText).toContain('All done.');
    });

    test('keeps the object of a pane that did not change', async () => {
      const { host, harness, multiplexer } = getContext();
      const unchangedAgent = await harness.startAgent('claude-code', AGENT_LOCATION);
      await unchangedAgent.setIdle('All done.');
      await waitForScreenText(multiplexer, unchangedAgent.paneId, 'All done.');
      const changedPaneId = await harness.startShell(SHELL_LOCATION);
      const { watcher, getPane } = await host.watch(multiplexer);
      const unchangedPane = getPane(unchangedAgent.paneId);

      await multiplexer.closePane(changedPaneId);
      await watcher.refresh();

      expect(getPane(changedPaneId)).toBeUndefined();
      expect(getPane(unchangedAgent.paneId)).toBe(unchangedPane);
    });

    test('leaves no process after close, and does not report an end', async () => {
      const { host, harness, multiplexer } = getContext();
      await harness.startShell(SHELL_LOCATION);
      const { watcher, onEnd } = await host.watch(multiplexer);

      watcher.close();

      await host.waitForNoConnectionProcesses();
      expect(onEnd).not.toHaveBeenCalled();
    });

    test('reports its end once, and leaves no process, when the connection drops', async () => {
      const { host, harness, multiplexer } = getContext();
      await harness.startShell(SHELL_LOCATION);
      const { watcher, onEnd } = await host.watch(multiplexer);

      host.proxy.dropConnections();

      await watcher.refresh();
      await host.waitForNoConnectionProcesses();
      expect(onEnd).toHaveBeenCalledTimes(1);
    });
  });
}
