import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectBlockedPanes } from '../services/session/selectBlockedPanes';
import type { BlockedPane } from '../types/pane';
import { useStores } from './useStores';

/** The blocked agents of the given hosts, oldest first. */
export function useBlockedPanes(hostIds: string[]): BlockedPane[] {
  return useStore(
    useStores().sessionStore,
    useShallow(({ sessions }) => selectBlockedPanes(hostIds.flatMap((id) => sessions[id] ?? []))),
  );
}
