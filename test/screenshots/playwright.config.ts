import { defineConfig } from '@playwright/test';

import browserTestConfig from '../../playwright.config';
import { DEVICES } from './devices';

export default defineConfig({
  ...browserTestConfig,
  testDir: '.',
  outputDir: '../../build/screenshot-failures',
  globalSetup: '../e2e/support/servePreview.ts',
  reporter: 'dot',
  // A test spends much of its time waiting for the screen to settle.
  workers: '100%',
  projects: DEVICES.map(({ viewport, insets, hasOnlyMainStates }) => ({
    name: `${viewport.width}x${viewport.height}`,
    grep: hasOnlyMainStates ? /@main/ : undefined,
    metadata: { insets },
    use: { viewport },
  })),
});
