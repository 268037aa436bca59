import { expect, test } from './support/fixtures';
import { getButton, getRow, getText } from './support/locators';
import { REAL_HOST_NAME } from './support/saveRealHost';

test.describe('an unknown host key', () => {
  test.beforeEach(async ({ page, openRealHost }) => {
    await openRealHost({ isTrusted: false });
    await getRow(page, REAL_HOST_NAME).tap();
    await expect(getText(page, 'Trust this host?')).toBeVisible();
  });

  test('shows its fingerprint before any authentication', async ({ page, sshd }) => {
    await expect(getText(page, sshd.hostKeyFingerprint)).toBeVisible();
    expect(sshd.countAuthenticationAttempts()).toBe(0);
  });

  test(
    'opens the session after Trust, and is not asked about after a restart',
    { tag: '@tablet' },
    async ({ page }) => {
      await getButton(page, 'Trust').tap();
      await expect(getText(page, 'Connected')).toBeVisible();

      await page.reload();
      await getRow(page, REAL_HOST_NAME).tap();

      await expect(getText(page, 'Connected')).toBeVisible();
    },
  );

  test('receives no authentication attempt after Cancel', async ({ page, sshd }) => {
    await getButton(page, 'Cancel').tap();

    await expect(getRow(page, REAL_HOST_NAME)).toBeVisible();
    expect(sshd.countAuthenticationAttempts()).toBe(0);
  });
});

test('a changed host key blocks the session, and sshd logs no authentication attempt', async ({
  page,
  sshd,
  openRealHost,
}) => {
  const trustedFingerprint = sshd.hostKeyFingerprint;
  await openRealHost();
  await sshd.replaceHostKey();

  await getRow(page, REAL_HOST_NAME).tap();

  await expect(getText(page, trustedFingerprint)).toBeVisible();
  await expect(getText(page, sshd.hostKeyFingerprint)).toBeVisible();
  await expect(page.getByRole('button').filter({ visible: true })).toHaveText(['Disconnect']);
  // The log is complete once it records the end of the connection.
  await expect
    .poll(() => sshd.readLog())
    .toMatch(/(Disconnected from|Connection closed by|Connection reset by) .*\[preauth\]/);
  expect(sshd.countAuthenticationAttempts()).toBe(0);
});
