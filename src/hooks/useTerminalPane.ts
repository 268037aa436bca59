import { useState } from 'react';

import { showPaneActionError } from '../components/terminal/showPaneActionError';
import type { PaneKey } from '../types/pane';
import { useConfirm } from './useConfirm';
import { useHostSession } from './useHostSession';
import { usePane } from './usePane';

/** The pane of a terminal and its actions. `lastKnownPane` outlives the pane. */
export function useTerminalPane(hostId: string, paneKey: PaneKey | undefined) {
  const hostSession = useHostSession(hostId);
  const confirm = useConfirm();
  const pane = usePane(hostId, paneKey);
  const [lastKnownPane, setLastKnownPane] = useState(pane);
  if (pane && pane !== lastKnownPane) setLastKnownPane(pane);

  async function renamePane(title: string): Promise<void> {
    if (paneKey) await hostSession.renamePane(paneKey, title);
  }

  /** Asks first, and reports a failure itself. */
  async function closePane(onClosed: () => void): Promise<void> {
    if (!pane) return;
    const isConfirmed = await confirm({
      title: `Close “${pane.title}”?`,
      message: `This ends whatever is running in this pane of ${pane.locationLabel}.`,
      confirmLabel: 'Close pane',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await hostSession
      .closePane(pane.key)
      .then(onClosed, (error) => showPaneActionError('Could not close the pane', error));
  }

  return { pane, lastKnownPane, renamePane, closePane };
}
