import type { SshdFixture } from '../../dev/sshd/startSshdFixture';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { holdTouch } from './support/touch';
import { describeTerminalChecks } from './terminal/describeTerminalChecks';
import { HostTerminal } from './terminal/HostTerminal';

async function startTmuxShell(sshd: SshdFixture, paneTitle: string): Promise<void> {
  await sshd.runTmux('new-session', '-d', '-s', 'work', '-x', '200', '-y', '50', 'sh');
  await sshd.runTmux('select-pane', '-t', '%0', '-T', paneTitle);
}

describeTerminalChecks('tmux', startTmuxShell);

test.describe('an attached terminal', () => {
  let terminal: HostTerminal;

  test.beforeEach(async ({ page, sshd, openRealHost }) => {
    await startTmuxShell(sshd, 'scratch');
    await openRealHost();
    terminal = await HostTerminal.openPane(page, sshd, 'scratch');
  });

  test('sends each key of the key row', async ({ page }) => {
    await terminal.startRecording();

    for (const name of ['Tab', 'Left arrow', 'Pipe', 'Tilde', 'Slash', 'Hyphen', 'Esc']) {
      await getButton(page, name).tap();
    }

    await terminal.expectRecording('\t\x1b[D|~/-\x1b');
  });

  test("repeats a held arrow in the program's cursor-key mode", async ({ page }) => {
    await terminal.startRecording('\\033[?1h');

    await holdTouch(getButton(page, 'Up arrow'), () =>
      expect.poll(() => terminal.readRecording()).toMatch(/^(\x1bOA){3,}$/),
    );
  });

  test('runs a command that was composed and corrected', async () => {
    const { driver } = terminal;

    await driver.compose('e', 'ec', 'ecj', 'ec', 'ech', 'echo');
    await driver.commit('echo ');
    await driver.compose('$((6*7))');
    await driver.commit('$((6*7))');
    await driver.commit('\n');

    await expect(driver.screen).toContainText('echo $((6*7))42');
  });

  test('copies the selected word', async ({ page }) => {
    await terminal.driver.runCommand(`clear; printf 'src/%s changed\\n' app.ts`);
    await terminal.driver.selectFirstWord('src/app.ts');

    await getButton(page, 'Copy').tap();

    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('src/app.ts');
  });

  test("scrolls the pane's history by touch", async () => {
    const { driver } = terminal;
    await driver.runCommand('seq -f line-%g. 300');
    await expect(driver.screen).toContainText('line-300.');

    await driver.dragVertically(200);

    await expect(driver.screen).not.toContainText('line-300.');
    await expect(driver.screen).toContainText('line-');
  });

  test('scrolls a program that asked for the mouse', async () => {
    await terminal.startRecording('\\033[?1000h\\033[?1006h');

    await terminal.driver.dragVertically(-200);

    await expect.poll(() => terminal.readRecording()).toMatch(/^(\x1b\[<65;\d+;\d+M)+$/);
  });

  test('a pinch changes the type size', async () => {
    await terminal.driver.pinch(1.5);

    await expect(terminal.driver.screen).toHaveCSS('font-size', '21px');
  });

  test('the pane follows a rotation', async ({ page }) => {
    await page.setViewportSize({ width: 844, height: 390 });

    await expect.poll(async () => (await terminal.readSize()).columnCount).toBeGreaterThan(90);
  });

  test('Ctrl-C ends a flood of output', async ({ page }) => {
    await terminal.driver.runCommand('yes flood');
    await expect(terminal.driver.screen).toContainText('floodflood');

    await page.keyboard.press('Control+c');

    await expect(terminal.driver.screen).toContainText(/[$#]\s*$/);
  });

  test('attaches again after the connection drops', async ({ page, sshd }) => {
    await sshd.restart();
    await expect(getButton(page, 'Esc')).toBeDisabled();

    await sshd.runTmux('send-keys', '-t', '%0', 'echo meanwhile', 'Enter');

    await expect(terminal.driver.screen).toContainText('meanwhile');
  });

  test('leaving removes its tmux session', async ({ page, sshd }) => {
    await getButton(page, 'Back').tap();

    await expect.poll(() => sshd.runTmux('list-sessions', '-F', '#S')).toBe('work\n');
  });
});
