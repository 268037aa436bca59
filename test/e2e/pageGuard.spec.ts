// The shared fixtures would fail these tests, so they install the guard themselves.
import { expect, test } from '@playwright/test';

import { installPageGuard } from './support/installPageGuard';

// No name under `.invalid` can resolve (RFC 6761).
const REMOTE_HTTP_URL = 'https://beckon.invalid/';
const REMOTE_WEBSOCKET_URL = 'wss://beckon.invalid/';

let assertNoViolations: () => void;

test.beforeEach(async ({ context, page }) => {
  assertNoViolations = await installPageGuard(context);
  await page.goto('/?scenario=empty');
});

test('the guard passes a page that stays on loopback', () => {
  expect(assertNoViolations).not.toThrow();
});

test('the guard blocks and reports a request that would leave loopback', async ({ page }) => {
  const failedRequest = page.waitForEvent('requestfailed');

  await page.evaluate((url) => fetch(url).catch(() => undefined), REMOTE_HTTP_URL);

  expect((await failedRequest).failure()?.errorText).toContain('ERR_BLOCKED_BY_CLIENT');
  expect(assertNoViolations).toThrow(`Request to ${REMOTE_HTTP_URL}`);
});

test('the guard closes and reports a WebSocket that would leave loopback', async ({ page }) => {
  await page.evaluate(
    (url) => new Promise<void>((resolve) => (new WebSocket(url).onclose = () => resolve())),
    REMOTE_WEBSOCKET_URL,
  );

  expect(assertNoViolations).toThrow(`WebSocket to ${REMOTE_WEBSOCKET_URL}`);
});
