import { useStore } from 'zustand';

import type { Pane } from '../types/pane';
import { useHostSession } from './useHostSession';
import { useSessionState } from './useSessionState';

/** False while the pane's data is stale, a reply to it runs, or its prompt has been answered. */
export function useIsReplyEnabled({ hostId, key, prompt }: Pane): boolean {
  const isStale = useSessionState(hostId, (state) => state.isStale);
  const isBusy = useStore(
    useHostSession(hostId).replies.store,
    ({ pendingPaneKeys, answeredPromptIds }) =>
      pendingPaneKeys.includes(key) ||
      (prompt !== undefined && answeredPromptIds.includes(prompt.id)),
  );
  return !isStale && !isBusy;
}
