import { type ScriptedAgent, startScriptedAgent } from '../../dev/agents/startScriptedAgent';
import { stopServer } from '../integration/tmux/tmuxPanes';
import { getComposerInput } from './support/composer';
import { expect, test } from './support/fixtures';
import { getButton, getRow, getText } from './support/locators';
import { REAL_HOST_NAME } from './support/saveRealHost';
import { setVisibility } from './support/setVisibility';

// What changes around an open chat: the window, the connection and the host's panes.

const DRAFT_TEXT = 'Half a thought';

let agent: ScriptedAgent;

test.beforeEach(async ({ page, sshd, openRealHost }) => {
  agent = await startScriptedAgent(sshd, { agent: 'claude-code', title: 'Migrate' });
  await agent.appendEntry({ type: 'user', text: 'Run the migration' });
  await openRealHost();
  await getRow(page, REAL_HOST_NAME).tap();
  await getRow(page, 'Migrate').tap();
  await expect(getText(page, 'Run the migration')).toBeVisible();
  await getComposerInput(page).fill(DRAFT_TEXT);
});

test('a draft survives a change to the sidebar layout', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });

  await expect(getRow(page, 'Migrate')).toBeVisible();
  await expect(getComposerInput(page)).toHaveValue(DRAFT_TEXT);
});

test('a draft can be sent after the connection was lost in the background', async ({
  page,
  sshd,
}) => {
  await setVisibility(page, 'background');
  await sshd.restart();
  await setVisibility(page, 'active');

  await getButton(page, 'Send').tap();

  await expect
    .poll(() => agent.readEvents())
    .toMatchObject([{ type: 'message', text: DRAFT_TEXT }]);
});

test('the header follows a window that is renamed at the desktop', async ({ page, sshd }) => {
  await sshd.runTmux('rename-window', '-t', agent.paneId, 'schema');

  await expect(getText(page, /api:schema$/)).toBeVisible();
});

test('a draft is not sent to the shell that an exited agent leaves', async ({ page }) => {
  await agent.exit();

  await expect(getText(page, 'Claude Code has exited.')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('the chat does not pass to the pane that takes its id after a tmux restart', async ({
  page,
  sshd,
}) => {
  await stopServer(sshd);
  const request = { type: 'command', command: 'npm run db:drop' } as const;

  const otherAgent = await startScriptedAgent(sshd, { agent: 'claude-code', request });

  expect(otherAgent.paneId).toBe(agent.paneId);
  await expect(getButton(page, /^Next/)).toBeVisible();
  await expect(getText(page, 'This pane has closed.')).toBeVisible();
  await expect(getButton(page, 'Approve')).toHaveCount(0);
});
