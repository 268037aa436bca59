import { getAgentDefinition } from '../../services/agents/agentRegistry';
import { colors } from '../../theme';
import type { AgentKind } from '../../types/agent';
import type { Pane } from '../../types/pane';
import type { IconName } from '../common/Icon';

export const AGENT_ICONS: Record<AgentKind, { icon: IconName; color: string }> = {
  'claude-code': { icon: 'sun', color: colors.claudeCode },
  codex: { icon: 'hexagon', color: colors.codex },
  other: { icon: 'cpu', color: colors.otherAgent },
  none: { icon: 'terminal', color: colors.textSecondary },
};

/** The name of the pane's agent, or its command if it has none. */
export function getProgramName({ agent, agentName, command }: Pane): string {
  if (agent === 'none') return command || 'Shell';
  return agent === 'other' ? (agentName ?? 'Agent') : getAgentDefinition(agent).displayName;
}
