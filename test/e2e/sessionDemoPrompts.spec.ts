import type { Page } from '@playwright/test';

import { readDemoEvents } from './support/demoHosts';
import { expect, test } from './support/fixtures';
import { getBlockedCard, getButton, getRow } from './support/locators';

interface PromptCase {
  kind: string;
  location: string;
  title: string;
  /** The labels of the chips to tap, in order. */
  labels: string[];
  expectedEvent: Record<string, unknown>;
}

const APPROVED_ONCE = {
  type: 'approved',
  optionLabel: expect.stringMatching(/^(Yes|Yes, proceed \(y\)|Allow)$/),
};

const CASES_BY_HOST: Record<string, PromptCase[]> = {
  Workstation: [
    {
      kind: 'a Claude Code command',
      location: 'api:migrations',
      title: 'Archive projects',
      labels: ['Approve'],
      expectedEvent: APPROVED_ONCE,
    },
    {
      kind: 'a Codex question in herdr',
      location: 'storefront › checkout',
      title: 'Cart storage',
      labels: ['Redis'],
      expectedEvent: { answers: ['Redis'] },
    },
  ],
  'Build box': [
    {
      kind: 'a Claude Code edit',
      location: 'pipeline:cache',
      title: 'Cache dependencies',
      labels: ['Approve'],
      expectedEvent: APPROVED_ONCE,
    },
    {
      kind: 'several questions, a multi-select and their review',
      location: 'pipeline:matrix',
      title: 'Test matrix',
      labels: ['Nightly', 'Linux', 'Windows', 'Continue', 'Submit answers'],
      expectedEvent: { answers: ['Nightly', 'Linux, Windows'] },
    },
    {
      kind: 'a Claude Code plan',
      location: 'pipeline:signing',
      title: 'Sign releases',
      labels: ['Yes, manually approve edits'],
      expectedEvent: { type: 'approved', mode: 'Manual' },
    },
    {
      kind: 'a Codex command',
      location: 'release:images',
      title: 'Free disk space',
      labels: ['Deny'],
      expectedEvent: { type: 'denied' },
    },
    {
      kind: 'a Codex MCP tool call',
      location: 'release:tracker',
      title: 'Report slow job',
      labels: ['Approve'],
      expectedEvent: APPROVED_ONCE,
    },
    {
      kind: 'a Codex question during a turn',
      location: 'release:notes',
      title: 'Release notes',
      labels: ['2.5.0'],
      expectedEvent: { answers: ['2.5.0'] },
    },
  ],
  'Home lab': [
    {
      kind: 'a Claude Code file creation',
      location: 'backups:timer',
      title: 'Nightly backup',
      labels: ['Deny'],
      expectedEvent: { type: 'denied' },
    },
    {
      kind: 'a Claude Code question',
      location: 'backups:retention',
      title: 'Prune snapshots',
      labels: ['90 days'],
      expectedEvent: { answers: ['90 days'] },
    },
    {
      kind: 'Claude Code folder trust',
      location: 'backups:restore',
      title: 'Restore drill',
      labels: ['Yes, I trust this folder'],
      expectedEvent: { type: 'approved' },
    },
    {
      kind: 'a Codex plan',
      location: 'sensors:alerts',
      title: 'Humidity alerts',
      labels: ['No, stay in Plan mode'],
      expectedEvent: { type: 'denied' },
    },
    {
      kind: 'a Codex edit',
      location: 'sensors:polling',
      title: 'Save battery',
      labels: ['Approve'],
      expectedEvent: APPROVED_ONCE,
    },
    {
      kind: 'Codex folder trust',
      location: 'sensors:firmware',
      title: 'Firmware update',
      labels: ['Trust and continue'],
      expectedEvent: { type: 'approved' },
    },
  ],
};

async function openDemoHost(page: Page, hostName: string): Promise<void> {
  await getRow(page, hostName).tap();
  if (hostName === 'Home lab') await getButton(page, 'Trust').tap();
}

for (const [hostName, cases] of Object.entries(CASES_BY_HOST)) {
  for (const { kind, location, title, labels, expectedEvent } of cases) {
    test(`the card answers ${kind}`, async ({ page, openScenario }) => {
      await openScenario('demo');
      await openDemoHost(page, hostName);
      const card = getBlockedCard(page, location);

      for (const label of labels) {
        await getButton(card, label)
          .or(card.getByRole('checkbox', { name: label }))
          .tap();
      }

      await expect(card).toHaveCount(0);
      expect(await readDemoEvents(page, hostName, title)).toMatchObject([expectedEvent]);
    });
  }
}
