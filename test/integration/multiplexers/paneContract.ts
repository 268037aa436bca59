import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import {
  AGENT_LOCATION,
  createClosedPane,
  SHELL_LOCATION,
  type ContractContext,
} from './ContractContext';
import { waitForPaneSnapshot, waitForScreenText } from './TestHost';

const DIRECTORY_NAME = `C# it's #(id) $HOME;`;

export function describePaneContract(getContext: () => ContractContext): void {
  describe('panes', () => {
    test('captures the same screen as a snapshot', async () => {
      const { harness, multiplexer } = getContext();
      const agent = await harness.startAgent('claude-code', AGENT_LOCATION);
      await agent.setIdle('All done.');
      const pane = await waitForScreenText(multiplexer, agent.paneId, 'All done.');

      const { screenText } = await multiplexer.capturePane(agent.paneId);

      expect(screenText.trimEnd()).toBe(pane.screenText.trimEnd());
    });

    test("lists the process of the pane's agent, and not that of another pane", async () => {
      const { harness, multiplexer } = getContext();
      const agent = await harness.startAgent('codex', AGENT_LOCATION);
      const otherAgent = await harness.startAgent('codex', { groupName: 'api', name: 'other' });

      const processIds = await multiplexer.listProcessIds(agent.paneId);

      expect(processIds).toContain((await agent.readState()).processId);
      expect(processIds).not.toContain((await otherAgent.readState()).processId);
    });

    test.each(['api', '-t C# #(id) #{host} $(id) 🚀;', ';', 'a\\;'])(
      'renames a pane to %j',
      async (title) => {
        const { harness, multiplexer } = getContext();
        const paneId = await harness.startShell(SHELL_LOCATION);

        await multiplexer.renamePane(paneId, title);

        expect((await waitForPaneSnapshot(multiplexer, paneId)).title).toBe(title);
      },
    );

    test('closes the given pane only', async () => {
      const context = getContext();

      await createClosedPane(context);

      const { panes } = await context.multiplexer.readSnapshot();
      expect(panes).toMatchObject([{ locationLabel: expect.stringMatching(/^other/) }]);
    });

    test('rejects with paneNotFound for a closed pane', async () => {
      const context = getContext();
      const { multiplexer } = context;
      const paneId = await createClosedPane(context);

      const results = await Promise.allSettled([
        multiplexer.capturePane(paneId),
        multiplexer.listProcessIds(paneId),
        multiplexer.renamePane(paneId, 'api'),
        multiplexer.closePane(paneId),
        multiplexer.createPane(paneId),
      ]);

      expect(results).toMatchObject(results.map(() => ({ reason: { code: 'paneNotFound' } })));
    });

    test('creates a pane beside the given one, in the start directory', async () => {
      const { host, harness, multiplexer } = getContext();
      await mkdir(path.join(host.fixture.homeDirectory, DIRECTORY_NAME));
      const pane = await waitForPaneSnapshot(multiplexer, await harness.startShell(SHELL_LOCATION));

      const newPaneId = await multiplexer.createPane(pane.id, `~/${DIRECTORY_NAME}`);

      const newPane = await waitForPaneSnapshot(
        multiplexer,
        newPaneId,
        ({ directory }) => directory === `~/${DIRECTORY_NAME}`,
      );
      expect(newPane.containerId).toBe(pane.containerId);
    });

    test('creates a session or workspace in the start directory', async () => {
      const { host, harness, multiplexer } = getContext();
      const startDirectory = path.join(host.fixture.homeDirectory, DIRECTORY_NAME);
      await mkdir(startDirectory);
      await harness.startShell(SHELL_LOCATION);

      const paneId = await multiplexer.createSession(startDirectory);

      await waitForPaneSnapshot(multiplexer, paneId, (pane) => pane.path === startDirectory);
      const { containers } = await multiplexer.readSnapshot();
      expect(containers.filter(({ parentId }) => parentId === undefined)).toHaveLength(2);
    });

    test('creates nothing if the start directory does not exist', async () => {
      const { harness, multiplexer } = getContext();
      const paneId = await harness.startShell(SHELL_LOCATION);
      const expectedError = { code: 'directoryNotFound' };

      await expect(multiplexer.createPane(paneId, '~/missing')).rejects.toMatchObject(
        expectedError,
      );
      await expect(multiplexer.createSession('~/missing')).rejects.toMatchObject(expectedError);

      expect((await multiplexer.readSnapshot()).panes).toHaveLength(1);
    });
  });
}
