import type { AgentController } from '../../../dev/agents/AgentController';
import type { ScriptedAgentOptions } from '../../../dev/agents/prepareScriptedAgent';
import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import { expect, test } from './fixtures';
import { getBlockedCard, getButton, getRow, getText } from './locators';
import { REAL_HOST_NAME } from './saveRealHost';

const COMMAND = 'npm run db:migrate';

interface ApprovalCheckOptions {
  /** The label that the card of the started agent must have. */
  locationLabel: string;
  startAgent(sshd: SshdFixture, options: ScriptedAgentOptions): Promise<AgentController>;
}

/** Declares the tests of a permission request that hold in every multiplexer. */
export function describeApprovalChecks(
  multiplexerName: string,
  { locationLabel, startAgent }: ApprovalCheckOptions,
): void {
  test.describe(`a permission request in ${multiplexerName}`, () => {
    let agent: AgentController;

    test.beforeEach(async ({ page, sshd, openRealHost }) => {
      agent = await startAgent(sshd, {
        agent: 'claude-code',
        request: { type: 'command', command: COMMAND },
      });
      await openRealHost();
      await getRow(page, REAL_HOST_NAME).tap();
    });

    test(
      'shows a card with the location, the command, Approve and Deny',
      { tag: '@tablet' },
      async ({ page }) => {
        const card = getBlockedCard(page);

        await expect(getText(card, locationLabel)).toBeVisible();
        await expect(getText(card, COMMAND)).toBeVisible();
        await expect(getButton(card, 'Approve')).toBeEnabled();
        await expect(getButton(card, 'Deny')).toBeEnabled();
      },
    );

    test(
      'Approve sends one key, removes the card and leaves the pane working',
      { tag: '@tablet' },
      async ({ page }) => {
        await getButton(page, 'Approve').tap();

        await expect(getButton(page, /Claude Code, Working$/)).toBeVisible();
        await expect(getBlockedCard(page)).toHaveCount(0);
        expect(await agent.readReceivedBytes()).toBe('1');
      },
    );

    test('Deny refuses the command and removes the card', async ({ page }) => {
      await getButton(page, 'Deny').tap();

      await expect(getBlockedCard(page)).toHaveCount(0);
      expect(await agent.readEvents()).toMatchObject([{ type: 'denied' }]);
    });

    test('a double tap does not approve the request that follows', async ({ page }) => {
      await agent.queuePrompt({ type: 'command', command: 'npm run db:drop' });

      await getButton(page, 'Approve').dblclick();

      await expect(getButton(getBlockedCard(page, 'npm run db:drop'), 'Approve')).toBeEnabled();
      expect(await agent.readReceivedBytes()).toBe('1');
    });
  });
}
