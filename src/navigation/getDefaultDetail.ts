import { isSupportedAgent } from '../services/agents/agentRegistry';
import type { Pane } from '../types/pane';
import type { SessionDetail } from './routes';

/** A running agent whose screen the app understands opens as a chat; any other pane opens as a terminal. */
export function getDefaultDetail({ agent, agentStatus, key, prompt }: Pane): SessionDetail {
  const hasChat =
    isSupportedAgent(agent) && agentStatus !== 'exited' && prompt?.subject !== 'unrecognized';
  return { view: hasChat ? 'chat' : 'terminal', paneKey: key };
}
