import { expect, test } from '@playwright/test';

import { StandalonePage } from './terminal/StandalonePage';
import type { TerminalDriver } from './terminal/TerminalDriver';

const DEL = '\x7f';

let terminal: StandalonePage;
let driver: TerminalDriver;

test.beforeEach(async ({ page }) => {
  terminal = await StandalonePage.open(page);
  driver = terminal.driver;
  await driver.showKeyboard();
});

test.describe('a composing keyboard', () => {
  test('sends each letter before the word is committed', async () => {
    await driver.compose('g', 'gi', 'git');

    await terminal.expectInput('git');
  });

  test('does not repeat a word when it is committed', async () => {
    await driver.compose('g', 'gi', 'git');
    await driver.commit('git ');
    await driver.compose('s', 'st');
    await driver.commit('st');
    await driver.commit('\n');

    await terminal.expectInput('git st\r');
  });

  test('deletes inside the word being composed', async () => {
    await driver.compose('l', 'ls', 'l', '');

    await terminal.expectInput(`ls${DEL}${DEL}`);
  });

  test('replaces the typed letters with the chosen characters', async () => {
    await driver.compose('n', 'ni');
    await driver.commit('你');

    await terminal.expectInput(`ni${DEL}${DEL}你`);
  });

  test('sends Ctrl-C at once, and not the letter when the word goes on', async () => {
    await terminal.send({ type: 'setControlArmed', isArmed: true });
    await driver.compose('c');
    await terminal.expectInput('\x03');

    await driver.compose('cl', 'cls');
    await driver.commit('cls');
    await driver.commit('\n');

    await terminal.expectInput('\x03ls\r');
  });

  test('does not repeat a word that a key of the key row interrupts', async () => {
    await driver.compose('g', 'gi');
    await terminal.send({ type: 'pressKey', key: 'Tab', shiftKey: false });
    await driver.commit('gi');
    await driver.compose('s');

    await terminal.expectInput('gi\ts');
  });
});

test.describe('a hardware keyboard', () => {
  test('types text, named keys and chords', async ({ page }) => {
    await page.keyboard.type('Ls -a');
    for (const key of ['Enter', 'Escape', 'Shift+Tab', 'Control+r', 'Alt+b', 'ArrowUp', 'F5']) {
      await page.keyboard.press(key);
    }

    await terminal.expectInput('Ls -a\r\x1b\x1b[Z\x12\x1bb\x1b[A\x1b[15~');
  });

  test('keeps deleting text that was not typed here', async ({ page }) => {
    for (let index = 0; index < 10; index++) await page.keyboard.press('Backspace');

    await terminal.expectInput(DEL.repeat(10));
  });

  test("follows the program's cursor-key mode", async ({ page }) => {
    await terminal.write('\x1b[?1h');

    await page.keyboard.press('ArrowUp');

    await terminal.expectInput('\x1bOA');
  });

  test('pastes in brackets that the text cannot close', async () => {
    await terminal.write('\x1b[?2004h');

    await driver.input.evaluate((input) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', 'one\x1b[201~\r\ntwo');
      input.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    });

    await terminal.expectInput('\x1b[200~one[201~\rtwo\x1b[201~');
  });
});

test('hides the keyboard when the app asks', async () => {
  await terminal.send({ type: 'setInputFocused', isFocused: false });

  await expect(driver.input).not.toBeFocused();
});
