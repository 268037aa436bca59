import path from 'node:path';

import { test } from '../e2e/support/fixtures';
import { SCREEN_STATES } from './screenStates';
import { showState } from './showState';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

for (const state of SCREEN_STATES) {
  test(state.name, { tag: state.isMain ? ['@main'] : [] }, async ({ page }, { project }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: project.metadata.insets });

    await showState(page, state);

    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${state.name}.png`) });
  });
}
