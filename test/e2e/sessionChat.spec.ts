import { rm } from 'node:fs/promises';

import { type ScriptedAgent, startScriptedAgent } from '../../dev/agents/startScriptedAgent';
import { attachImage, sendMessage } from './support/composer';
import { expect, test } from './support/fixtures';
import { getButton, getRow, getText } from './support/locators';
import { REAL_HOST_NAME } from './support/saveRealHost';

const TITLE = 'Fix the layout';
const MESSAGE = '- keep "$(date)" as text;\nand match this 🎨';

for (const kind of ['claude-code', 'codex'] as const) {
  test.describe(`a chat with ${kind} on a real host`, () => {
    let agent: ScriptedAgent;

    test.beforeEach(async ({ page, sshd, openRealHost }) => {
      agent = await startScriptedAgent(sshd, { agent: kind, title: TITLE, replyDelayMs: 0 });
      await agent.appendEntry({ type: 'user', text: 'The header overlaps the list.' });
      await agent.setIdle('Send me a **screenshot**.');
      await openRealHost();
      await getRow(page, REAL_HOST_NAME).tap();
      await getRow(page, TITLE).tap();
    });

    // Images are uploaded to /tmp, outside the fixture's directory.
    test.afterEach(async () => {
      const events = await agent.readEvents();
      const imagePaths = events.flatMap((event) =>
        event.type === 'message' ? event.imagePaths : [],
      );
      await Promise.all(imagePaths.map((imagePath) => rm(imagePath)));
    });

    test('delivers a multi-line message with an image and shows the reply', async ({ page }) => {
      await expect(getText(page, 'Send me a screenshot.')).toBeVisible();

      await attachImage(page, await page.screenshot({ type: 'jpeg' }));
      await expect(getButton(page, 'Remove image 1')).toBeVisible();
      await sendMessage(page, MESSAGE);

      await expect(getText(page, /I received your message and its image/)).toBeVisible();
      await expect(getText(page, /and match this/)).toHaveCount(1);
      expect(await agent.readEvents()).toMatchObject([{ type: 'message', text: MESSAGE }]);
    });
  });
}
