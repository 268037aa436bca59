import {
  expect,
  type CDPSession,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const DRAG_STEP_COUNT = 10;

/** Operates the terminal page with the touch and input method events that a phone produces. */
export class TerminalDriver {
  readonly screen: Locator;
  readonly input: Locator;
  readonly selectionHandles: Locator;

  private constructor(
    readonly page: Page,
    root: Page | FrameLocator,
    private readonly devTools: CDPSession,
  ) {
    this.screen = root.locator('.xterm-rows');
    this.input = root.locator('.hidden-input');
    this.selectionHandles = root.locator('.selection-handle');
  }

  /** `root` is the document of the terminal page, by default the preview's iframe. */
  static async create(page: Page, root: Page | FrameLocator = page.frameLocator('iframe')) {
    return new TerminalDriver(page, root, await page.context().newCDPSession(page));
  }

  async getCenter(locator: Locator): Promise<Point> {
    const box = await locator.boundingBox();
    if (!box) throw new Error(`${locator} is not visible`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  /** Returns the middle of the first cell of the row that contains `text`. */
  async getRowStart(text: string): Promise<Point> {
    const row = this.screen.locator('> div', { hasText: text });
    const box = await row.boundingBox();
    if (!box) throw new Error(`No row contains ${text}`);
    return { x: box.x + 4, y: box.y + box.height / 2 };
  }

  async tapScreen(): Promise<void> {
    const { x, y } = await this.getCenter(this.screen);
    await this.page.touchscreen.tap(x, y);
  }

  async showKeyboard(): Promise<void> {
    await this.tapScreen();
    await expect(this.input).toBeFocused();
  }

  /** Keeps a finger on `point` until `whileHeld` resolves. */
  async hold(point: Point, whileHeld: () => Promise<unknown>): Promise<void> {
    await this.touch('touchStart', [point]);
    await whileHeld();
    await this.touch('touchEnd', []);
  }

  /** Moves one finger from each `start` to its `end`. A cancelled touch starts no fling. */
  async drag(...paths: { start: Point; end: Point }[]): Promise<void> {
    for (let index = 0; index <= DRAG_STEP_COUNT; index++) {
      const fraction = index / DRAG_STEP_COUNT;
      const points = paths.map(({ start, end }) => ({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      }));
      await this.touch(index === 0 ? 'touchStart' : 'touchMove', points);
    }
    await this.touch('touchCancel', []);
  }

  /** A positive `distance` moves the finger down, which scrolls into history. */
  async dragVertically(distance: number): Promise<void> {
    const start = await this.getCenter(this.screen);
    await this.drag({ start, end: { x: start.x, y: start.y + distance } });
  }

  async pinch(scale: number): Promise<void> {
    const { x, y } = await this.getCenter(this.screen);
    await this.drag(
      ...[-60, 60].map((offset) => ({
        start: { x: x + offset, y },
        end: { x: x + offset * scale, y },
      })),
    );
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

  private async touch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    touchPoints: Point[],
  ): Promise<void> {
    await this.devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
