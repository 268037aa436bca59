import type { SessionState } from '../../types/session';

export function createClosedSessionState(hostId: string): SessionState {
  return { hostId, connState: 'closed', panes: {}, isStale: true };
}
