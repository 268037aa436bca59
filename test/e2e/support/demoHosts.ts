import type { Page } from '@playwright/test';

import type { AgentEvent } from '../../../dev/agents/agentTypes';

/** Returns what input has caused so far in the agent with `title` on a demo host. */
export function readDemoEvents(page: Page, hostName: string, title: string): Promise<AgentEvent[]> {
  return page.evaluate(
    (target) => window.preview.getHost(target.hostName).getPane(target.title).agentEvents,
    { hostName, title },
  );
}
