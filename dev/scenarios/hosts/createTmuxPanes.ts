import type { AgentSpec, LocatedPaneSpec } from '../../demo/demoTypes';

/** Returns one tmux session, named after its directory, with a window for each agent. */
export function createTmuxPanes(
  sessionName: string,
  agentsByWindowName: Record<string, AgentSpec>,
): LocatedPaneSpec[] {
  return Object.entries(agentsByWindowName).map(([windowName, agent]) => ({
    multiplexer: 'tmux',
    location: [sessionName, windowName],
    directory: `~/${sessionName}`,
    agent,
  }));
}
