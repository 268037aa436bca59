import type { Page } from '@playwright/test';

import {
  createClaudeCallRecord,
  createClaudeResultRecord,
  createClaudeTextRecord,
  formatClaudePrompts,
  formatRecords,
} from '../support/transcriptRecords';
import { getComposerInput } from './support/composer';
import { expect, test } from './support/fixtures';
import { getButton, getRow, getText } from './support/locators';

const HOST_NAME = 'Chat states';
const PANE_TITLE = 'Bypass mode';
const MESSAGE_COUNT = 200;
const JUMP_LABEL = 'Jump to latest message';

function appendText(page: Page, text: string): Promise<void> {
  return page.evaluate(
    ([hostName, title, records]) => {
      const host = window.preview.getHost(hostName);
      host.appendFile(host.getPane(title).getTranscriptPath() ?? '', records);
    },
    [HOST_NAME, PANE_TITLE, text] as const,
  );
}

async function scrollBy(page: Page, distance: number): Promise<void> {
  await page.getByTestId('chat-timeline').evaluate(async (list, top) => {
    list.scrollBy({ top });
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, distance);
}

async function scrollUpTo(page: Page, text: string): Promise<void> {
  await expect(async () => {
    await scrollBy(page, -300);
    await expect(getText(page, text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

async function expectAtBottom(page: Page): Promise<void> {
  const getDistance = () =>
    page
      .getByTestId('chat-timeline')
      .evaluate((list) => list.scrollHeight - list.clientHeight - list.scrollTop);
  await expect.poll(getDistance).toBeLessThan(2);
  await expect(getButton(page, JUMP_LABEL)).toBeHidden();
}

async function getTop(page: Page, text: string): Promise<number> {
  return Math.round((await getText(page, text).boundingBox())?.y ?? NaN);
}

test.beforeEach(async ({ page, openScenario }) => {
  await openScenario('chats');
  await getRow(page, HOST_NAME).tap();
  const texts = Array.from({ length: MESSAGE_COUNT }, (_, index) => `Message ${index + 1}`);
  const command = [
    createClaudeCallRecord('Bash', { command: 'make' }),
    createClaudeResultRecord({ content: 'built' }),
  ];
  await appendText(page, formatClaudePrompts(...texts) + formatRecords(...command));
  await getRow(page, PANE_TITLE).tap();
  await expect(getText(page, `Message ${MESSAGE_COUNT}`)).toBeInViewport();
  await expectAtBottom(page);
});

test(
  'a message taller than the screen keeps the chat at its bottom',
  { tag: '@tablet' },
  async ({ page }) => {
    await appendText(
      page,
      formatRecords(createClaudeTextRecord(`${'Paragraph\n\n'.repeat(60)}The end`)),
    );

    await expect(getText(page, 'The end')).toBeInViewport();
    await expectAtBottom(page);
  },
);

test('a chat that ends with a tall message opens at its bottom', async ({ page }) => {
  await getButton(page, 'Back').tap();
  await appendText(
    page,
    formatRecords(createClaudeTextRecord(`${'Paragraph\n\n'.repeat(60)}The end`)),
  );

  await getRow(page, PANE_TITLE).tap();

  await expect(getText(page, 'The end')).toBeInViewport();
  await expectAtBottom(page);
});

test('expanding the last tool row brings its output into view', async ({ page }) => {
  await getButton(page, 'make, Done').tap();

  await expect(getText(page, 'built')).toBeInViewport();
});

test('a growing composer keeps the chat at its bottom', async ({ page }) => {
  await getComposerInput(page).fill('line\n'.repeat(8));

  await expectAtBottom(page);
});

test('rotating keeps the chat at its bottom', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });

  await expect(getButton(page, 'make, Done')).toBeInViewport();
  await expectAtBottom(page);
});

test('after scrolling up, a new message moves nothing until the jump', async ({ page }) => {
  await scrollUpTo(page, 'Message 180');
  const top = await getTop(page, 'Message 180');
  const readHeight = () => page.getByTestId('chat-timeline').evaluate((list) => list.scrollHeight);
  const height = await readHeight();

  await appendText(page, formatClaudePrompts('Latest'));
  await expect.poll(readHeight).toBeGreaterThan(height);
  expect(await getTop(page, 'Message 180')).toBe(top);

  await getButton(page, JUMP_LABEL).tap();
  await expect(getText(page, 'Latest')).toBeInViewport();
});

test('an older page loads without moving the messages on screen', async ({ page }) => {
  await page.evaluate((hostName) => {
    const { execHandlers } = window.preview.getHost(hostName).sshHost;
    const readPage = execHandlers.get('read-transcript-page');
    const release = new Promise((resolve) => window.addEventListener('release', resolve));
    execHandlers.set('read-transcript-page', (command) =>
      release.then(() => readPage?.(command) ?? {}),
    );
  }, HOST_NAME);
  await scrollUpTo(page, 'Loading earlier messages');
  const top = await getTop(page, 'Message 125');

  await page.evaluate(() => window.dispatchEvent(new Event('release')));

  await expect(getText(page, 'Message 122')).toBeVisible();
  await expect.poll(() => getTop(page, 'Message 125')).toBe(top);
});

test('a tool row stays expanded after paging to the beginning and back', async ({ page }) => {
  await getButton(page, 'make, Done').tap();

  await scrollUpTo(page, 'Message 1');
  await getButton(page, JUMP_LABEL).tap();

  await expect(getText(page, 'built')).toBeInViewport();
});
