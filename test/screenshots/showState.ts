import type { Page } from '@playwright/test';

import type { ScreenState } from './ScreenState';

/** Longer than the delay before a new prompt's chips are enabled. */
const QUIET_PERIOD_MS = 600;

/** Runs in the page. Resolves once the document has not changed for `quietPeriodMs`. */
function waitForStableDocument(quietPeriodMs: number): Promise<void> {
  return new Promise((resolve) => {
    let timer = setTimeout(resolve, quietPeriodMs);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, quietPeriodMs);
    }).observe(document.body, { attributes: true, childList: true, subtree: true });
  });
}

export async function showState(page: Page, { scenario = 'demo', steps }: ScreenState) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(`/?scenario=${scenario}`);
  await page.waitForFunction(() => 'preview' in window);
  for (const step of steps) await step(page);
  await page.evaluate(waitForStableDocument, QUIET_PERIOD_MS);
}
