import type { BlockedPane, Pane } from '../../types/pane';
import type { SessionState } from '../../types/session';

/** Lists the blocked agents of sessions that are live or reconnecting, oldest first. */
export function selectBlockedPanes(sessions: SessionState[]): BlockedPane[] {
  return sessions
    .filter(({ connState }) => connState === 'connected' || connState === 'reconnecting')
    .flatMap(({ panes }) => removeDuplicateAgents(Object.values(panes).filter(isBlocked)))
    .sort((first, second) => first.prompt.detectedAt - second.prompt.detectedAt);
}

function isBlocked(pane: Pane): pane is BlockedPane {
  return pane.prompt !== undefined;
}

/** One multiplexer can run inside the other; the agent then keeps a card that can be answered. */
function removeDuplicateAgents(panes: BlockedPane[]): BlockedPane[] {
  const uniquePanes: BlockedPane[] = [];
  for (const pane of panes) {
    const duplicateIndex = uniquePanes.findIndex((other) => isSameAgent(pane, other));
    if (duplicateIndex === -1) uniquePanes.push(pane);
    else if (uniquePanes[duplicateIndex]?.prompt.subject === 'unrecognized') {
      uniquePanes[duplicateIndex] = pane;
    }
  }
  return uniquePanes;
}

function isSameAgent(first: BlockedPane, second: BlockedPane): boolean {
  if (first.multiplexer === second.multiplexer || first.agent !== second.agent) return false;
  if (first.agentSessionId && second.agentSessionId) {
    return first.agentSessionId === second.agentSessionId;
  }
  return (
    first.directory === second.directory &&
    first.prompt.text === second.prompt.text &&
    first.prompt.detail === second.prompt.detail
  );
}
