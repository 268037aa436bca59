import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton, getRow, getText } from './support/locators';
import { dragTouch } from './support/touch';

async function swipeRowOpen(page: Page, hostName: string): Promise<void> {
  await dragTouch(getRow(page, hostName), { x: -150 });
  await expect(getButton(page, `Edit ${hostName}`)).toBeVisible();
}

/** Types `text` key by key, presses Next, and waits for the focus to reach `nextLabel`. */
async function typeAndAdvance(page: Page, text: string, nextLabel: string): Promise<void> {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: nextLabel, exact: true })).toBeFocused();
}

test(
  'swiping left offers Edit, which opens the editor',
  { tag: '@tablet' },
  async ({ page, openScenario }) => {
    await openScenario('demo');
    await swipeRowOpen(page, 'Build box');

    await getButton(page, 'Edit Build box').tap();

    await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Build box');
  },
);

test('a host that is swiped and deleted stays deleted after a reload', async ({
  page,
  openScenario,
}) => {
  await openScenario('demo');
  await swipeRowOpen(page, 'Home lab');

  await getButton(page, 'Delete Home lab').tap();
  await getButton(page, 'Delete').tap();
  await expect(getRow(page, 'Home lab')).toHaveCount(0);
  await page.reload();

  await expect(getRow(page, 'Workstation')).toBeVisible();
  await expect(getRow(page, 'Home lab')).toHaveCount(0);
});

test('a tap on a swiped row closes it without connecting', async ({ page, openScenario }) => {
  await openScenario('demo');
  await swipeRowOpen(page, 'Home lab');

  await getRow(page, 'Home lab').tap({ position: { x: 250, y: 40 } });

  await expect(getButton(page, 'Edit Home lab')).toHaveCount(0);
  await expect(getButton(page, 'Add host')).toBeVisible();
});

test('a host that is typed key by key survives a reload', async ({ page, openScenario }) => {
  await openScenario('empty');
  await getButton(page, 'Add host').tap();
  await page.getByRole('radio', { name: 'Password' }).tap();
  await page.getByRole('textbox', { name: 'Name', exact: true }).tap();

  await typeAndAdvance(page, 'Lab', 'Hostname');
  await typeAndAdvance(page, 'pi@lab.local:2222', 'Username');
  await typeAndAdvance(page, '', 'Password');
  await page.keyboard.type('secret');
  await getButton(page, 'Save').tap();
  await expect(getRow(page, 'Lab')).toBeVisible();
  await page.reload();

  await expect(getText(page, 'pi@lab.local:2222')).toBeVisible();
});

test(
  'a tablet shows the hosts in two columns',
  { tag: '@tablet-only' },
  async ({ page, openScenario }) => {
    await openScenario('demo');

    const firstBox = await getRow(page, 'Workstation').boundingBox();
    const secondBox = await getRow(page, 'Build box').boundingBox();

    expect(secondBox?.y).toBe(firstBox?.y);
    expect(secondBox?.x).toBeGreaterThan(firstBox?.x ?? Infinity);
  },
);
