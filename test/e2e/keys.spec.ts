import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { getButton, getText } from './support/locators';

const PASSPHRASE = 'open sesame';

/** Writes a key with ssh-keygen, and returns the fingerprint that it prints. */
function createKeyFile(passphrase: string) {
  mkdirSync(test.info().outputDir, { recursive: true });
  const filePath = test.info().outputPath('id_ed25519');
  const args = ['-t', 'ed25519', '-C', 'dev@studio', '-N', passphrase, '-f', filePath];
  const output = execFileSync('ssh-keygen', args, { encoding: 'utf8' });
  return { filePath, fingerprint: /SHA256:\S+/.exec(output)?.[0] ?? output };
}

test.beforeEach(async ({ page, openScenario }) => {
  await openScenario('empty');
  await page.getByRole('tab', { name: 'Keys' }).tap();
  await getButton(page, 'Import').tap();
  await expect(getText(page, 'Import key')).toBeVisible();
});

test('an encrypted key file is imported and survives a reload', async ({ page }) => {
  const { filePath, fingerprint } = createKeyFile(PASSPHRASE);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').tap();
  await (await fileChooser).setFiles(filePath);
  await page.getByLabel('Passphrase').fill(PASSPHRASE);

  await getButton(page, 'Import').tap();
  await expect(getText(page, 'Not used by any host')).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'Keys' }).tap();

  await expect(getText(page, fingerprint)).toBeVisible();
});

test('Copy on a pasted key gives the public key that ssh-keygen wrote', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { filePath } = createKeyFile('');
  await page.getByLabel('Private key').fill(readFileSync(filePath, 'utf8'));

  await getButton(page, 'Import').tap();
  await getButton(page, 'Copy public key of dev@studio').tap();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(readFileSync(`${filePath}.pub`, 'utf8').trim());
});
