import type { Pane } from '../../types/pane';
import type { SessionState } from '../../types/session';

export interface SwitcherPanes {
  panes: Pane[];
  /** True if `panes` holds every pane of the host, because the tab or window has closed. */
  isContainerClosed: boolean;
}

/** Lists the panes of the tab or window that holds, or held, `pane`. */
export function listSwitcherPanes(
  { sections, panes }: Pick<SessionState, 'sections' | 'panes'>,
  pane: Pick<Pane, 'multiplexer' | 'containerId'> | undefined,
): SwitcherPanes {
  const section = sections?.find(({ kind }) => kind === pane?.multiplexer);
  const container = section?.containers.find(({ id }) => id === pane?.containerId);
  if (!section || !container) return { panes: Object.values(panes), isContainerClosed: true };
  return {
    panes: container.paneIds.flatMap((paneId) => panes[section.paneKeysById[paneId] ?? ''] ?? []),
    isContainerClosed: false,
  };
}
