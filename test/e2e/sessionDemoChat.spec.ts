import { MAX_IMAGE_BYTES } from '../../src/constants/limits';
import { attachImage, sendMessage } from './support/composer';
import { readDemoEvents } from './support/demoHosts';
import { expect, test } from './support/fixtures';
import { getButton, getRow, getText } from './support/locators';

const HOST_NAME = 'Workstation';

test.beforeEach(async ({ page, openScenario }) => {
  await openScenario('demo');
  await getRow(page, HOST_NAME).tap();
});

test(
  'a message with a JPEG reaches the agent with a PNG attached',
  { tag: '@tablet' },
  async ({ page }) => {
    await getRow(page, 'API reference').tap();

    await attachImage(page, await page.screenshot({ type: 'jpeg' }));
    await expect(getButton(page, 'Remove image 1')).toBeVisible();
    await sendMessage(page, 'Match this layout');

    await expect(getText(page, /I received your message and its image/)).toBeVisible();
    expect(await readDemoEvents(page, HOST_NAME, 'API reference')).toEqual([
      {
        type: 'message',
        text: 'Match this layout',
        imagePaths: [expect.stringMatching(/^\/tmp\/[\da-f-]{36}\.png$/)],
      },
    ]);
  },
);

test('an image over the size limit is refused with a message', async ({ page }) => {
  await getRow(page, 'API reference').tap();

  await attachImage(page, Buffer.alloc(MAX_IMAGE_BYTES + 1));

  await expect(getText(page, /10 MB/)).toBeVisible();
  await expect(getButton(page, 'Remove image 1')).toHaveCount(0);
});

test('text typed at a permission request denies it and then arrives as a message', async ({
  page,
}) => {
  await getRow(page, 'Archive projects').tap();

  await sendMessage(page, 'Use the staging database');

  await expect
    .poll(() => readDemoEvents(page, HOST_NAME, 'Archive projects'))
    .toMatchObject([{ type: 'denied' }, { type: 'message', text: 'Use the staging database' }]);
});

test('text typed at a question becomes its answer', async ({ page }) => {
  await getRow(page, 'Cart storage').tap();

  await sendMessage(page, 'SQLite');

  await expect
    .poll(() => readDemoEvents(page, HOST_NAME, 'Cart storage'))
    .toMatchObject([{ answers: ['None of the above: SQLite'] }]);
});

test('the mode button cycles the mode of Claude Code', async ({ page }) => {
  await getRow(page, 'Fix flaky tax test').tap();

  await getButton(page, 'Mode: Edits').tap();

  await expect(getButton(page, 'Mode: Plan')).toBeVisible();
});

test('Stop interrupts a working agent', async ({ page }) => {
  await getRow(page, 'Fix flaky tax test').tap();

  await getButton(page, 'Stop').tap();

  await expect(getButton(page, 'Stop')).toHaveCount(0);
  expect(await readDemoEvents(page, HOST_NAME, 'Fix flaky tax test')).toEqual([
    { type: 'interrupted' },
  ]);
});
