import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import { expect, test } from '../support/fixtures';
import { getButton, getRow, getText } from '../support/locators';
import { holdTouch } from '../support/touch';
import { HostTerminal } from './HostTerminal';

const PANE_TITLE = 'scratch';
const DEFAULT_FONT_SIZE = 14;

/** Starts a POSIX shell in the host's only pane, which the app must list as `paneTitle`. */
type StartShell = (sshd: SshdFixture, paneTitle: string) => Promise<unknown>;

/** Declares the tests of a pane's terminal that hold in every multiplexer. */
export function describeTerminalChecks(multiplexerName: string, startShell: StartShell): void {
  test.describe(`a terminal on a ${multiplexerName} pane`, () => {
    let terminal: HostTerminal;

    test.beforeEach(async ({ page, sshd, openRealHost }) => {
      await startShell(sshd, PANE_TITLE);
      await openRealHost();
      terminal = await HostTerminal.openPane(page, sshd, PANE_TITLE);
    });

    test('armed Ctrl and c send Ctrl-C, and Ctrl disarms', { tag: '@tablet' }, async ({ page }) => {
      const controlKey = page.getByRole('switch', { name: 'Ctrl' });
      await terminal.startRecording();
      await controlKey.tap();
      await expect(controlKey).toBeChecked();

      await page.keyboard.type('cc');

      await terminal.expectRecording('\x03c');
      await expect(controlKey).not.toBeChecked();
    });

    test('holding Tab sends Shift-Tab and nothing else', async ({ page }) => {
      await terminal.startRecording();

      await holdTouch(getButton(page, 'Tab'), () => terminal.expectRecording('\x1b[Z'));
      await getButton(page, 'Slash').tap();

      await terminal.expectRecording('\x1b[Z/');
    });

    test('size 18 applies at once and survives a restart', async ({ page, sshd }) => {
      const { columnCount } = await terminal.readSize();
      await getButton(page, 'Theme and size').tap();

      for (let fontSize = DEFAULT_FONT_SIZE + 1; fontSize <= 18; fontSize++) {
        await getButton(page, 'Increase type size').tap();
        await expect(terminal.driver.screen).toHaveCSS('font-size', `${fontSize}px`);
      }
      await page.reload();

      terminal = await HostTerminal.openPane(page, sshd, PANE_TITLE);
      await expect(terminal.driver.screen).toHaveCSS('font-size', '18px');
      expect((await terminal.readSize()).columnCount).toBeLessThan(columnCount);
    });

    test('a new name shows in the switcher and the tree', async ({ page }) => {
      await getButton(page, 'More actions').tap();
      await getButton(page, 'Rename pane').tap();
      await page.getByLabel('Pane name').fill('api');
      await getButton(page, 'Rename').tap();
      await expect(page.getByRole('dialog')).toHaveCount(0);

      await getButton(page, 'Switch pane').tap();
      await getRow(page.getByRole('dialog'), 'api').tap();
      await getButton(page, 'Back').tap();

      await expect(getRow(page, 'api')).toBeVisible();
    });

    test('Paste sends the clipboard in brackets', async ({ page }) => {
      await terminal.startRecording('\\033[?2004h');
      await page.evaluate(() => navigator.clipboard.writeText('één\ntwo'));

      await getButton(page, 'More actions').tap();
      await getButton(page, 'Paste').tap();

      await terminal.expectRecording('\x1b[200~één\rtwo\x1b[201~');
    });

    test('New pane attaches to a second shell', async ({ page, sshd }) => {
      const firstTerminalName = await terminal.readOutput('tty');

      await getButton(page, 'Switch pane').tap();
      await getButton(page, 'New pane').tap();

      await expect(page.getByRole('heading', { name: PANE_TITLE })).toHaveCount(0);
      terminal = await HostTerminal.waitForPrompt(page, sshd);
      expect(await terminal.readOutput('tty')).not.toBe(firstTerminalName);
    });

    test('a pane whose shell exits says so', async ({ page }) => {
      await terminal.driver.runCommand('exit');

      await expect(getText(page, 'This pane was closed')).toBeVisible();
    });
  });
}
