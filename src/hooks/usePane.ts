import type { Pane, PaneKey } from '../types/pane';
import { useSessionState } from './useSessionState';

/** Undefined once the pane has closed. */
export function usePane(hostId: string, paneKey: PaneKey | undefined): Pane | undefined {
  return useSessionState(hostId, ({ panes }) => (paneKey ? panes[paneKey] : undefined));
}
