import { installFakeHerdr, type FakeHerdrOptions } from '../../dev/herdr/installFakeHerdr';
import { expect, test } from './support/fixtures';
import { getRow, getText } from './support/locators';
import { REAL_HOST_NAME } from './support/saveRealHost';

const PROBLEM_CASES: [FakeHerdrOptions, string][] = [
  [{ isRunning: false }, 'herdr is not running'],
  [{ version: '0.7.5' }, 'Update herdr'],
];

test.beforeEach(async ({ sshd }) => {
  await sshd.runTmux('new-session', '-d', '-s', 'api', '-n', 'server', 'cat');
});

test(
  'shows both trees on a host with herdr and tmux',
  { tag: '@tablet' },
  async ({ page, sshd, openRealHost }) => {
    const { defaultSession } = await installFakeHerdr(sshd);
    await defaultSession.createPane({ workspaceLabel: 'shop', tabLabel: 'backend', label: 'logs' });
    await openRealHost();

    await getRow(page, REAL_HOST_NAME).tap();

    for (const name of ['shop', 'backend', 'api']) await expect(getText(page, name)).toBeVisible();
    await expect(getRow(page, 'logs')).toBeVisible();
    await expect(getRow(page, 'cat')).toBeVisible();
  },
);

for (const [options, expectedTitle] of PROBLEM_CASES) {
  test(`shows "${expectedTitle}" beside the tmux tree`, async ({ page, sshd, openRealHost }) => {
    await installFakeHerdr(sshd, options);
    await openRealHost();

    await getRow(page, REAL_HOST_NAME).tap();

    await expect(getText(page, expectedTitle)).toBeVisible();
    await expect(getRow(page, 'cat')).toBeVisible();
  });
}
