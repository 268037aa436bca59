import { createServer } from 'node:http';

import { expect, test, type Page } from '@playwright/test';

import { closeServer, listenOnLoopback } from '../../dev/sshd/loopback';
import { StandalonePage } from './terminal/StandalonePage';

/** Characters of Claude Code's and Codex's screens that JetBrains Mono lacks. */
const AGENT_SYMBOLS = '⏺⎿⏵⏸✻✳✢✶✽✓✔✗☐☒○◐◦↳⌕⠋⠙⣿';

let terminal: StandalonePage;

test.beforeEach(async ({ page }) => {
  terminal = await StandalonePage.open(page);
});

async function listRenderedFonts(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('DOM.enable');
  await devTools.send('CSS.enable');
  const { root } = await devTools.send('DOM.getDocument');
  const selector = '.xterm-rows > div';
  const { nodeId } = await devTools.send('DOM.querySelector', { nodeId: root.nodeId, selector });
  return (await devTools.send('CSS.getPlatformFontsForNode', { nodeId })).fonts;
}

test('joins characters that are split across messages', async () => {
  for (const byte of Buffer.from('é日😀')) await terminal.write(Uint8Array.of(byte));

  await expect(terminal.driver.screen).toHaveText('é日😀');
});

test('gives wide characters and emoji two cells each', async () => {
  await terminal.write('日本😀\x1b[6n');

  await terminal.expectInput('\x1b[1;7R');
});

test('draws the symbols of agents with embedded fonts', async ({ page }) => {
  await terminal.write(AGENT_SYMBOLS);
  await expect(terminal.driver.screen).toHaveText(AGENT_SYMBOLS);

  const fonts = await listRenderedFonts(page);

  expect(new Set(fonts.map(({ isCustomFont }) => isCustomFont))).toEqual(new Set([true]));
});

test('shows markup in the output as text', async () => {
  const markup = '</script><img src=x onerror=alert(1)>';

  await terminal.write(markup);

  await expect(terminal.driver.screen).toHaveText(markup);
});

test('reports a new size after rotation', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 300 });

  await expect
    .poll(() => terminal.listMessages('resize').at(-1))
    .toEqual({ type: 'resize', columnCount: 98, rowCount: 16 });
});

test('the content security policy blocks every request', async ({ page }) => {
  let connectionCount = 0;
  const server = createServer((_, response) => response.end());
  server.on('connection', () => connectionCount++);
  const port = await listenOnLoopback(server);

  const blockedDirectives = await page.evaluate(
    (address) =>
      new Promise<string[]>((resolve) => {
        const directives: string[] = [];
        document.addEventListener('securitypolicyviolation', ({ effectiveDirective }) => {
          if (directives.push(effectiveDirective) === 3) resolve(directives.sort());
        });
        fetch(address).catch(() => undefined);
        new Image().src = address;
        document.body.append(Object.assign(document.createElement('script'), { src: address }));
      }),
    `http://127.0.0.1:${port}/`,
  );
  await closeServer(server);

  expect(blockedDirectives).toEqual(['connect-src', 'img-src', 'script-src-elem']);
  expect(connectionCount).toBe(0);
});
