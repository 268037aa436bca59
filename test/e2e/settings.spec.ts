import { expect, test } from './support/fixtures';
import { getButton, getRow, getText } from './support/locators';

test('changed settings survive a reload', async ({ page, openScenario }) => {
  const keepAwakeSwitch = page.getByRole('switch', { name: 'Keep screen awake' });
  await openScenario('empty');
  await page.getByRole('tab', { name: 'Settings' }).tap();

  await getButton(page, 'Increase type size').tap();
  await keepAwakeSwitch.tap();
  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).tap();

  await expect(getText(page, '15 pt')).toBeVisible();
  await expect(keepAwakeSwitch).not.toBeChecked();
});

test('the lock screen hides the hosts until it is unlocked', async ({ page, openScenario }) => {
  await openScenario('locked');
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await expect(getRow(page, 'Workstation')).toHaveCount(0);

  await getButton(page, 'Unlock').tap();

  await expect(getRow(page, 'Workstation')).toBeVisible();
});
