import type { AgentKind } from '../../types/agent';
import { IconTile } from '../common/IconTile';
import { AGENT_ICONS } from './agentAppearance';

export function AgentIcon({ agent }: { agent: AgentKind }) {
  return <IconTile {...AGENT_ICONS[agent]} />;
}
