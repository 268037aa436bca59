import { defineConfig } from '@playwright/test';

import browserTestConfig from '../../playwright.config';
import { DEVICES } from './devices';

const SCALE_FACTOR = 2;

export default defineConfig({
  ...browserTestConfig,
  testDir: '.',
  outputDir: '../../build/screenshot-failures',
  globalSetup: '../e2e/support/servePreview.ts',
  reporter: 'dot',
  // A test spends much of its time waiting for the screen to settle.
  workers: '100%',
  use: {
    ...browserTestConfig.use,
    deviceScaleFactor: SCALE_FACTOR,
    launchOptions: {
      ...browserTestConfig.use?.launchOptions,
      // An emulated scale factor does not reach the terminal's frame, and phones use no hinting.
      args: [`--force-device-scale-factor=${SCALE_FACTOR}`, '--font-render-hinting=none'],
    },
  },
  projects: DEVICES.map(({ viewport, insets, hasOnlyMainStates }) => ({
    name: `${viewport.width}x${viewport.height}`,
    grep: hasOnlyMainStates ? /@main/ : undefined,
    metadata: { insets },
    use: { viewport },
  })),
});
