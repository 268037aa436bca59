import { expect, test } from '@playwright/test';

import { dragTouch } from './support/touch';
import { StandalonePage } from './terminal/StandalonePage';
import type { TerminalDriver } from './terminal/TerminalDriver';

const ENABLE_SGR_MOUSE = '\x1b[?1000h\x1b[?1006h';

let terminal: StandalonePage;
let driver: TerminalDriver;

test.beforeEach(async ({ page }) => {
  terminal = await StandalonePage.open(page);
  driver = terminal.driver;
});

function getSelectedText(): string | undefined {
  return terminal.listMessages('selectionChanged').at(-1)?.text;
}

test.describe('dragging', () => {
  test('scrolls the local history', async () => {
    await terminal.write(Array.from({ length: 200 }, (_, index) => `line ${index}.`).join('\r\n'));
    await expect(driver.screen).toContainText('line 199.');

    await driver.dragVertically(150);

    await expect(driver.screen).not.toContainText('line 199.');
  });

  test('asks the app to scroll a pane whose history is on the host', async () => {
    await terminal.send({ type: 'setHostScrolling', isEnabled: true });

    await driver.dragVertically(150);

    const getLineCount = () =>
      terminal.listMessages('scroll').reduce((sum, { lineCount }) => sum + lineCount, 0);
    await expect.poll(getLineCount).toBeLessThanOrEqual(-7);
  });

  test('sends wheel reports to a program that asked for the mouse', async () => {
    await terminal.send({ type: 'setHostScrolling', isEnabled: true });
    await terminal.write(ENABLE_SGR_MOUSE);

    await driver.dragVertically(150);

    await expect.poll(() => terminal.getInput()).toMatch(/^(\x1b\[<64;\d+;\d+M){3,}$/);
  });
});

test('a tap clicks only once the keyboard is open', async ({ page }) => {
  await terminal.write(ENABLE_SGR_MOUSE);
  await driver.showKeyboard();
  await page.keyboard.type('x');

  await driver.surface.tap();

  await expect.poll(() => terminal.getInput()).toMatch(/^x\x1b\[<0;\d+;\d+M\x1b\[<0;\d+;\d+m$/);
});

test('a pinch asks for a proportional type size', async () => {
  await driver.pinch(1.5);

  await expect.poll(() => terminal.listMessages('pinch').at(-1)?.fontSize).toBe(21);
});

test.describe('selecting', () => {
  test('a long press selects a path that wraps onto the next row', async () => {
    const path = `/srv/${'日本語/'.repeat(20)}index.ts`;
    await terminal.write(`${path} changed`);

    await driver.selectFirstWord('/srv/');

    await expect.poll(getSelectedText).toBe(path);
  });

  test('a handle extends the selection', async () => {
    await terminal.write('alpha beta\r\ngamma delta');
    await driver.selectFirstWord('alpha');
    const { height } = await driver.getRowBox('gamma');

    await dragTouch(driver.selectionHandles.last(), { y: height });

    await expect.poll(getSelectedText).toBe('alpha beta\ngamma');
  });

  test('a tap clears the selection', async () => {
    await terminal.write('alpha beta');
    await driver.selectFirstWord('alpha');

    await driver.surface.tap();

    await expect.poll(getSelectedText).toBe('');
  });
});
