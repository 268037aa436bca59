import { defineConfig } from '@playwright/test';

import { findProgram } from './dev/sshd/programs';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e',
  globalSetup: './test/e2e/support/servePreview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    // Unless it is already set, the global setup sets this before the workers load this file.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: { executablePath: findProgram(process.env.CHROMIUM_PATH ?? 'chromium') },
    actionTimeout: 60_000,
    hasTouch: true,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', grepInvert: /@tablet-only/, use: { viewport: { width: 390, height: 844 } } },
    { name: 'tablet', grep: /@tablet/, use: { viewport: { width: 1024, height: 768 } } },
  ],
});
