import { symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { findProgram } from '../../dev/sshd/programs';
import { startSshdFixture } from '../../dev/sshd/startSshdFixture';
import { test as baseTest, expect } from './support/fixtures';
import { getButton, getRow, getText } from './support/locators';
import { REAL_HOST_NAME } from './support/saveRealHost';
import { setVisibility } from './support/setVisibility';
import { HostTerminal } from './terminal/HostTerminal';

const INSTALLED_PROGRAMS = ['sh', 'env', 'id', 'sed', 'sleep', 'yes'];

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  sshd: async ({}, provide) => {
    const sshd = await startSshdFixture({ loginShell: 'bash', pathDirectories: [] });
    for (const name of INSTALLED_PROGRAMS) {
      await symlink(findProgram(name), path.join(sshd.binDirectory, name));
    }
    // The system's profile would put tmux back on the PATH.
    await writeFile(path.join(sshd.homeDirectory, '.bash_profile'), `PATH=${sshd.binDirectory}\n`);
    await provide(sshd);
    await sshd.stop();
  },
});

let terminal: HostTerminal;

test.beforeEach(async ({ page, sshd, openRealHost }) => {
  await openRealHost({ startDir: sshd.binDirectory });
  await getRow(page, REAL_HOST_NAME).tap();
  await getButton(page, 'Open a shell').tap();
  terminal = await HostTerminal.waitForPrompt(page, sshd);
});

test('a host without a multiplexer gets a shell in its startup directory', async ({ sshd }) => {
  expect(await terminal.readOutput('pwd')).toBe(sshd.binDirectory);
});

test('Ctrl-C ends a flood of output that no multiplexer throttles', async ({ page }) => {
  await terminal.driver.runCommand('yes flood');
  await expect(terminal.driver.screen).toContainText('floodflood');

  await page.keyboard.press('Control+c');

  await expect(terminal.driver.screen).toContainText(/[$#]\s*$/);
});

test('the shell keeps running while the app is in the background', async ({ page }) => {
  const processId = await terminal.readOutput('echo $$');

  await setVisibility(page, 'background');
  await setVisibility(page, 'active');

  await terminal.driver.showKeyboard();
  expect(await terminal.readOutput('echo $$')).toBe(processId);
});

test('a dropped connection is followed by a new shell', async ({ page, sshd }) => {
  await terminal.driver.runCommand('echo first');
  await expect(terminal.driver.screen).toContainText('first');

  await sshd.restart();

  await expect(terminal.driver.screen).not.toContainText('first');
  terminal = await HostTerminal.waitForPrompt(page, sshd);
  expect(await terminal.readOutput('echo again')).toBe('again');
});

test('a shell that exited can be started again', async ({ page, sshd }) => {
  await terminal.driver.runCommand('exit');
  await expect(getText(page, 'The shell ended')).toBeVisible();

  await getButton(page, 'Start a new shell').tap();

  await expect(terminal.driver.screen).not.toContainText('exit');
  terminal = await HostTerminal.waitForPrompt(page, sshd);
  expect(await terminal.readOutput('echo again')).toBe('again');
});
