import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionState } from '../types/session';

interface SessionStoreState {
  /** Indexed by host id. A host that has never been opened has no entry. */
  sessions: Record<string, SessionState>;
  setSession(session: SessionState): void;
}

export type SessionStore = StoreApi<SessionStoreState>;

export function createSessionStore(): SessionStore {
  return createStore((set) => ({
    sessions: {},
    setSession: (session) =>
      set(({ sessions }) => ({ sessions: { ...sessions, [session.hostId]: session } })),
  }));
}
