import { MultiplexerError } from '../Multiplexer';

export const DEFAULT_SESSION_NAME = 'default';

/** Matches the ids of workspaces, tabs and panes. None can be mistaken for an option. */
export const LOCAL_ID_PATTERN = /^[A-Za-z0-9][\w:.-]*$/;

export interface PaneAddress {
  sessionName: string;
  localPaneId: string;
}

/** Each session numbers its objects from `w1`. A session name cannot contain a slash. */
export function qualifyId(sessionName: string, localId: string): string {
  return `${sessionName}/${localId}`;
}

/** Rejects an empty local id, which herdr would resolve to the pane that the desktop has focused. */
export function parsePaneId(paneId: string): PaneAddress {
  const [sessionName, localPaneId = '', ...extraParts] = paneId.split('/');
  if (!sessionName || !LOCAL_ID_PATTERN.test(localPaneId) || extraParts.length > 0) {
    throw new MultiplexerError('paneNotFound', `paneId must be SESSION/PANE, received ${paneId}`);
  }
  return { sessionName, localPaneId };
}
