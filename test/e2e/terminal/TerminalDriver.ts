import {
  expect,
  type CDPSession,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';

import { dragTouch, startTouch } from '../support/touch';

const PINCH_RADIUS = 60;

/** Operates the terminal page with the touch and input method events that a phone produces. */
export class TerminalDriver {
  readonly surface: Locator;
  readonly screen: Locator;
  readonly input: Locator;
  readonly selectionHandles: Locator;

  private constructor(
    readonly page: Page,
    root: Page | FrameLocator,
    private readonly devTools: CDPSession,
  ) {
    this.surface = root.locator('.surface');
    this.screen = root.locator('.xterm-rows');
    this.input = root.locator('.hidden-input');
    this.selectionHandles = root.locator('.selection-handle');
  }

  /** `root` is the document of the terminal page, by default the preview's iframe. */
  static async create(page: Page, root: Page | FrameLocator = page.frameLocator('iframe')) {
    return new TerminalDriver(page, root, await page.context().newCDPSession(page));
  }

  async getRowBox(text: string) {
    const box = await this.screen.locator('> div', { hasText: text }).boundingBox();
    if (!box) throw new Error(`No visible row contains ${text}`);
    return box;
  }

  async showKeyboard(): Promise<void> {
    await this.surface.tap();
    await expect(this.input).toBeFocused();
  }

  /** Types `commandLine` and Enter. */
  async runCommand(commandLine: string): Promise<void> {
    await this.commit(commandLine);
    await this.page.keyboard.press('Enter');
  }

  /** Holds a finger on the first cell of the row that contains `rowText`. */
  async selectFirstWord(rowText: string): Promise<void> {
    const { x, y, height } = await this.getRowBox(rowText);
    const touch = await startTouch(this.page, [{ x: x + 4, y: y + height / 2 }]);
    await expect(this.selectionHandles.last()).toBeVisible();
    await touch.end();
  }

  /** A positive `distance` moves the finger down, which scrolls into history. */
  async dragVertically(distance: number): Promise<void> {
    await dragTouch(this.surface, { y: distance });
  }

  async pinch(scale: number): Promise<void> {
    const box = await this.surface.boundingBox();
    if (!box) throw new Error('The terminal is not visible');
    const getTouchPoints = (radius: number) =>
      [-radius, radius].map((offset) => ({
        x: box.x + box.width / 2 + offset,
        y: box.y + box.height / 2,
      }));
    const touch = await startTouch(this.page, getTouchPoints(PINCH_RADIUS));
    await touch.move(getTouchPoints(PINCH_RADIUS * scale));
    await touch.end();
  }

  /** Shows each of `texts` in turn as the word being composed, as an Android keyboard does. */
  async compose(...texts: string[]): Promise<void> {
    for (const text of texts) {
      const selection = { selectionStart: text.length, selectionEnd: text.length };
      const key = { key: 'Unidentified', windowsVirtualKeyCode: 229 };
      await this.devTools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', ...key });
      await this.devTools.send('Input.imeSetComposition', { text, ...selection });
    }
  }

  /** Replaces the word being composed with `text`, and ends the composition. */
  async commit(text: string): Promise<void> {
    await this.devTools.send('Input.insertText', { text });
  }
}
