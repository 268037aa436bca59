import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from './useStores';

export function useWatchedHostIds(): string[] {
  return useStore(
    useStores().hostStore,
    useShallow((state) => state.hosts.filter((host) => host.isWatched).map((host) => host.id)),
  );
}
