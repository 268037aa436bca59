import { test as baseTest, expect } from '@playwright/test';

import { startBridge } from '../../../dev/bridge/startBridge';
import type { ScenarioName } from '../../../dev/scenarios/scenarios';
import { type SshdFixture, startSshdFixture } from '../../../dev/sshd/startSshdFixture';
import { installPageGuard } from './installPageGuard';
import { type RealHostOptions, saveRealHost } from './saveRealHost';

interface Fixtures {
  /** Fails the test on any page error and on any connection that would leave loopback. */
  pageGuard: void;
  sshd: SshdFixture;
  /** The address of a bridge that accepts the preview's origin. */
  bridgeUrl: string;
  openScenario(name: ScenarioName): Promise<void>;
  /** Opens the Hosts screen with `sshd` saved as `REAL_HOST_NAME`, reachable through the bridge. */
  openRealHost(options?: RealHostOptions): Promise<void>;
}

// The hooks lint rule would take Playwright's usual parameter name, `use`, for React's hook.
export const test = baseTest.extend<Fixtures>({
  pageGuard: [
    async ({ context }, provide) => {
      const assertNoViolations = await installPageGuard(context);
      // If PREVIEW_URL is a development server, these would reload the page when a file changes.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});
      await provide();
      assertNoViolations();
    },
    { auto: true },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  sshd: async ({}, provide) => {
    const sshd = await startSshdFixture();
    await provide(sshd);
    await sshd.stop();
  },

  bridgeUrl: async ({ baseURL }, provide) => {
    const bridge = await startBridge({
      allowedOrigins: [new URL('/', baseURL).origin],
      allowedHosts: [],
    });
    await provide(bridge.url);
    await bridge.stop();
  },

  openScenario: ({ page }, provide) =>
    provide(async (name) => {
      await page.goto(`/?scenario=${name}`);
    }),

  openRealHost: ({ page, sshd, bridgeUrl }, provide) =>
    provide(async (options) => {
      await saveRealHost(page, sshd, options);
      await page.goto(`/?${new URLSearchParams({ scenario: 'empty', bridgeUrl })}`);
    }),
});

export { expect };
