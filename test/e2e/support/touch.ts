import type { Locator, Page } from '@playwright/test';

const DRAG_STEP_COUNT = 12;

interface Point {
  x: number;
  y: number;
}

async function getCenter(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts fingers on the screen. Playwright's own touchscreen can only tap. */
export async function startTouch(page: Page, points: Point[]) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: points });
  return {
    async move(touchPoints: Point[]): Promise<void> {
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    },
    async end(): Promise<void> {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

/** Keeps a finger on `locator` until `waitForEffect` resolves. */
export async function holdTouch(
  locator: Locator,
  waitForEffect: () => Promise<unknown>,
): Promise<void> {
  const touch = await startTouch(locator.page(), [await getCenter(locator)]);
  await waitForEffect();
  await touch.end();
}

/** Drags one finger from the center of `locator` by `offset`. */
export async function dragTouch(locator: Locator, { x = 0, y = 0 }: Partial<Point>): Promise<void> {
  const start = await getCenter(locator);
  const touch = await startTouch(locator.page(), [start]);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    await touch.move([{ x: start.x + x * fraction, y: start.y + y * fraction }]);
  }
  await touch.end();
}
