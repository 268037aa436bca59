import type { Container } from '../../../types/pane';
import { isPrivateSessionName } from './privateSessionNames';
import type { PaneRow } from './recordFormat';

function getSessionNumber(row: PaneRow): number {
  return Number(row.sessionId.slice(1));
}

function compareRows(first: PaneRow, second: PaneRow): number {
  if (first.sessionName !== second.sessionName)
    return first.sessionName < second.sessionName ? -1 : 1;
  return (
    Number(first.windowIndex) - Number(second.windowIndex) ||
    Number(first.paneIndex) - Number(second.paneIndex)
  );
}

/**
 * Returns the rows to show, in tmux's order. The app's private sessions are dropped. Grouped
 * sessions share all their windows, so only the oldest of each group is kept.
 */
export function selectVisibleRows(rows: PaneRow[]): PaneRow[] {
  const userRows = rows.filter((row) => !isPrivateSessionName(row.sessionName));
  const oldestSessionNumbers = new Map<string, number>();
  for (const row of userRows) {
    const oldestNumber = oldestSessionNumbers.get(row.sessionGroup) ?? Infinity;
    oldestSessionNumbers.set(row.sessionGroup, Math.min(oldestNumber, getSessionNumber(row)));
  }
  return userRows
    .filter(
      (row) =>
        row.sessionGroup === '' ||
        oldestSessionNumbers.get(row.sessionGroup) === getSessionNumber(row),
    )
    .sort(compareRows);
}

/** Includes the session, because a linked window is listed under each of its sessions. */
export function formatWindowContainerId(row: PaneRow): string {
  return `${row.sessionId}:${row.windowId}`;
}

export function buildContainers(rows: PaneRow[]): Container[] {
  const containers = new Map<string, Omit<Container, 'paneIds'>>();
  const paneIdsByContainer = new Map<string, Set<string>>();
  for (const row of rows) {
    const { sessionId, sessionName, windowName } = row;
    const id = formatWindowContainerId(row);
    containers.set(sessionId, { id: sessionId, kind: 'tmux-session', name: sessionName });
    containers.set(id, { id, kind: 'tmux-window', name: windowName, parentId: sessionId });
    paneIdsByContainer.set(id, (paneIdsByContainer.get(id) ?? new Set<string>()).add(row.paneId));
  }
  return Array.from(containers.values(), (container) => ({
    ...container,
    paneIds: Array.from(paneIdsByContainer.get(container.id) ?? []),
  }));
}
