import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createClosedSessionState } from '../services/session/createClosedSessionState';
import type { SessionState } from '../types/session';
import { useStores } from './useStores';

/** `selector` must return a primitive or an object that the state holds. */
export function useSessionState<Value>(
  hostId: string,
  selector: (state: SessionState) => Value,
): Value {
  const closedState = useMemo(() => createClosedSessionState(hostId), [hostId]);
  return useStore(useStores().sessionStore, ({ sessions }) =>
    selector(sessions[hostId] ?? closedState),
  );
}
