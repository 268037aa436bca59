export const LATEST_VERSION = '0.9.5';
export const LATEST_PROTOCOL = 22;

export type HerdrStatus = 'idle' | 'working' | 'blocked' | 'done' | 'unknown';

/** A pane together with its tab and workspace, which exist only while they have a pane. */
export interface ModelPane {
  workspaceId: string;
  workspaceLabel: string;
  tabId: string;
  tabLabel: string;
  paneId: string;
  terminalId: string;
  directory: string;
  /** The pane's area in the desktop's layout, in cells. */
  width: number;
  height: number;
  label?: string;
  terminalTitle?: string;
  /** herdr's name for the agent, such as `claude`. */
  agent?: string;
  agentSessionId?: string;
  status: HerdrStatus;
  statusSequenceNumber: number;
}

export function formatPane(pane: ModelPane) {
  const { agent, agentSessionId } = pane;
  return {
    pane_id: pane.paneId,
    terminal_id: pane.terminalId,
    workspace_id: pane.workspaceId,
    tab_id: pane.tabId,
    focused: false,
    cwd: pane.directory,
    foreground_cwd: pane.directory,
    label: pane.label,
    terminal_title: pane.terminalTitle,
    agent,
    agent_status: pane.status,
    agent_session:
      agent && agentSessionId
        ? { source: `herdr:${agent}`, agent, kind: 'id', value: agentSessionId }
        : undefined,
    revision: 0,
  };
}

/** `pane` is the tab's first pane. */
export function formatTab(pane: ModelPane, panes: ModelPane[]) {
  return {
    tab_id: pane.tabId,
    workspace_id: pane.workspaceId,
    number: 1,
    label: pane.tabLabel,
    focused: false,
    pane_count: panes.filter(({ tabId }) => tabId === pane.tabId).length,
    agent_status: pane.status,
  };
}

/** `pane` is the workspace's first pane. */
export function formatWorkspace(pane: ModelPane, panes: ModelPane[]) {
  const members = panes.filter(({ workspaceId }) => workspaceId === pane.workspaceId);
  return {
    workspace_id: pane.workspaceId,
    number: 1,
    label: pane.workspaceLabel,
    focused: false,
    pane_count: members.length,
    tab_count: new Set(members.map(({ tabId }) => tabId)).size,
    active_tab_id: pane.tabId,
    agent_status: pane.status,
  };
}

function formatLayout(pane: ModelPane, panes: ModelPane[]) {
  const formatRect = ({ width, height }: ModelPane) => ({ x: 0, y: 0, width, height });
  return {
    workspace_id: pane.workspaceId,
    tab_id: pane.tabId,
    zoomed: false,
    area: formatRect(pane),
    focused_pane_id: pane.paneId,
    panes: panes
      .filter(({ tabId }) => tabId === pane.tabId)
      .map((member) => ({
        pane_id: member.paneId,
        focused: member === pane,
        rect: formatRect(member),
      })),
    splits: [],
  };
}

function getFirstPanes(panes: ModelPane[], key: 'workspaceId' | 'tabId'): ModelPane[] {
  return panes.filter((pane) => panes.find((other) => other[key] === pane[key]) === pane);
}

/** The `result` of `herdr api snapshot`. */
export function formatSnapshotResult(panes: ModelPane[], version = LATEST_VERSION) {
  const snapshot = {
    version,
    protocol: LATEST_PROTOCOL,
    workspaces: getFirstPanes(panes, 'workspaceId').map((pane) => formatWorkspace(pane, panes)),
    tabs: getFirstPanes(panes, 'tabId').map((pane) => formatTab(pane, panes)),
    panes: panes.map(formatPane),
    layouts: getFirstPanes(panes, 'tabId').map((pane) => formatLayout(pane, panes)),
    agents: panes
      .filter(({ agent }) => agent)
      .map((pane) => ({
        ...formatPane(pane),
        label: undefined,
        state_change_seq: pane.statusSequenceNumber,
      })),
  };
  return { type: 'session_snapshot', snapshot };
}

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** herdr's CLI prints one line of JSON with sorted keys. */
export function formatJsonLine(value: object): string {
  return `${JSON.stringify(value, sortKeys)}\n`;
}

export function formatSuccess(result: object, id = 'cli'): string {
  return formatJsonLine({ id, result });
}

export function formatError(code: string, message: string, id = 'cli'): string {
  return formatJsonLine({ id, error: { code, message } });
}

/** Becomes an error response. */
export class HerdrApiError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}
