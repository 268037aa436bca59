import { act } from '@testing-library/react-native';

import type { AgentEvent } from '../../dev/agents/agentTypes';
import type { AgentSpec } from '../../dev/demo/demoTypes';
import { WORKSTATION } from '../../dev/scenarios/hosts/workstation';
import type { ScenarioHost } from '../../dev/scenarios/Scenario';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

export const MIGRATION_REQUEST = { type: 'command', command: 'npm run db:migrate' } as const;

/** Requires Jest's fake timers. The default is long enough for chips to accept taps. */
export function advanceTime(durationMs = 1_000): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A tmux host with one Claude Code pane, titled Migrate, in the window api:migrations. */
export function createAgentHost(
  agent: Partial<AgentSpec> = {},
  hostFields: Partial<ScenarioHost> = {},
): ScenarioHost {
  const pane = {
    multiplexer: 'tmux',
    location: ['api', 'migrations'],
    agent: { agent: 'claude-code', title: 'Migrate', ...agent },
  } satisfies NonNullable<ScenarioHost['panes']>[number];
  return { ...WORKSTATION, multiplexers: ['tmux'], panes: [pane], ...hostFields };
}

export async function openHost(name = WORKSTATION.name): Promise<void> {
  await pressButton(new RegExp(`^${name}, `));
  await advanceTime();
}

/** Opens the session of `createAgentHost`, and records what its agent receives. */
export async function openAgentSession(agentSpec: Partial<AgentSpec> = {}) {
  const app = await renderApp({ scenario: { hosts: [createAgentHost(agentSpec)] } });
  const host = app.getHost(WORKSTATION.name);
  const pane = host.getPane('Migrate');
  const { agent } = pane;
  if (!agent) throw new Error('The pane Migrate runs no agent');
  const events: AgentEvent[] = [];
  agent.eventListeners.add((event) => events.push(event));
  await openHost();
  return { ...app, host, pane, agent, events };
}

export async function openAgentChat(agentSpec: Partial<AgentSpec> = {}) {
  const fixture = await openAgentSession(agentSpec);
  await pressButton(/^Migrate, /);
  await advanceTime();
  return fixture;
}
