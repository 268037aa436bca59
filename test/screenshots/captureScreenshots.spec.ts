import path from 'node:path';

import { test } from '../e2e/support/fixtures';
import type { ScreenState } from './ScreenState';
import { SCREEN_STATES } from './screenStates';
import { showState } from './showState';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

function declareCapture(state: ScreenState): void {
  test(state.name, async ({ page }, { project }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: project.metadata.insets });

    await showState(page, state);

    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${state.name}.png`) });
  });
}

test.describe('main states', { tag: '@main' }, () => {
  test.use({ deviceScaleFactor: 2 });
  SCREEN_STATES.filter(({ isMain }) => isMain).forEach(declareCapture);
});

test.describe('other states', () => {
  SCREEN_STATES.filter(({ isMain }) => !isMain).forEach(declareCapture);
});
