import type { HostSession } from '../services/session/HostSession';
import { useStores } from './useStores';

export function useHostSession(hostId: string): HostSession {
  return useStores().sessionManager.getSession(hostId);
}
