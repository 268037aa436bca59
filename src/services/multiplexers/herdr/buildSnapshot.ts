import isEqual from 'fast-deep-equal';

import type { AgentKind } from '../../../types/agent';
import type { Container } from '../../../types/pane';
import { abbreviateHomeDirectory } from '../abbreviateHomeDirectory';
import { formatPaneTitle } from '../formatPaneTitle';
import type { MultiplexerSnapshot, PaneSnapshot } from '../Multiplexer';
import { qualifyId } from './herdrIds';
import type { HerdrPane } from './herdrSchemas';
import type { HerdrSession, HerdrState } from './parseSnapshotRecords';

const AGENT_KINDS = new Map<string | undefined, AgentKind>([
  [undefined, 'none'],
  ['claude', 'claude-code'],
  ['codex', 'codex'],
]);

const REPORTED_STATUSES = new Map<string | undefined, PaneSnapshot['reportedStatus']>([
  ['idle', 'idle'],
  ['done', 'idle'],
  ['working', 'working'],
  ['blocked', 'blocked'],
]);

/** Returns the names of workspaces and tabs by qualified id. */
function getContainerNames(sessions: HerdrSession[]): Map<string, string> {
  const sessionNamesByLabel = new Map<string, Set<string>>();
  for (const { name, tree } of sessions) {
    for (const { label } of tree.workspaces) {
      sessionNamesByLabel.set(label, (sessionNamesByLabel.get(label) ?? new Set()).add(name));
    }
  }
  const names = new Map<string, string>();
  for (const { name, tree } of sessions) {
    for (const { workspace_id, label } of tree.workspaces) {
      const isAmbiguous = sessionNamesByLabel.get(label)?.size !== 1;
      names.set(qualifyId(name, workspace_id), isAmbiguous ? `${label} (${name})` : label);
    }
    for (const { tab_id, label } of tree.tabs) names.set(qualifyId(name, tab_id), label);
  }
  return names;
}

/** Lists each workspace before its tabs. A container whose record is invalid is named by its id. */
function buildContainers({ name, tree }: HerdrSession, names: Map<string, string>): Container[] {
  const tabsByWorkspaceId = new Map<string, Map<string, string[]>>(
    tree.workspaces.map(({ workspace_id }) => [workspace_id, new Map()]),
  );
  for (const { workspace_id, tab_id, pane_id } of tree.panes) {
    const paneIdsByTabId = tabsByWorkspaceId.get(workspace_id) ?? new Map<string, string[]>();
    const paneIds = paneIdsByTabId.get(tab_id) ?? [];
    paneIds.push(qualifyId(name, pane_id));
    tabsByWorkspaceId.set(workspace_id, paneIdsByTabId.set(tab_id, paneIds));
  }
  const describe = (localId: string) => {
    const id = qualifyId(name, localId);
    return { id, name: names.get(id) ?? localId };
  };
  return [...tabsByWorkspaceId].flatMap(([workspaceId, paneIdsByTabId]): Container[] => [
    { ...describe(workspaceId), kind: 'herdr-workspace', paneIds: [] },
    ...[...paneIdsByTabId].map(([tabId, paneIds]): Container => ({
      ...describe(tabId),
      kind: 'herdr-tab',
      parentId: qualifyId(name, workspaceId),
      paneIds,
    })),
  ]);
}

function describeAgent(pane: HerdrPane) {
  const agent = AGENT_KINDS.get(pane.agent) ?? 'other';
  if (agent === 'none') return { agent };
  const session = pane.agent_session;
  return {
    agent,
    agentName: agent === 'other' ? (pane.display_agent ?? pane.agent) : undefined,
    reportedStatus: REPORTED_STATUSES.get(pane.agent_status),
    // The session of an earlier agent can outlast that agent.
    agentSessionId: session?.agent === pane.agent ? session?.value : undefined,
  };
}

/** herdr reports no times, but its sequence numbers order the status changes of one session. */
function sortBlockedFirst({ panes, agents }: HerdrSession['tree']): HerdrPane[] {
  const sequenceNumbers = new Map(agents.map((agent) => [agent.pane_id, agent.state_change_seq]));
  const getRank = (pane: HerdrPane) =>
    (pane.agent_status === 'blocked' ? sequenceNumbers.get(pane.pane_id) : undefined) ??
    Number.MAX_SAFE_INTEGER;
  return [...panes].sort((first, second) => getRank(first) - getRank(second));
}

function buildPanes(
  { name, tree }: HerdrSession,
  names: Map<string, string>,
  state: HerdrState,
): PaneSnapshot[] {
  const activePaneIds = new Set(tree.layouts.map((layout) => layout.focused_pane_id));
  const getName = (localId: string) => names.get(qualifyId(name, localId)) ?? localId;
  return sortBlockedFirst(tree).map((pane) => {
    const id = qualifyId(name, pane.pane_id);
    const path = pane.foreground_cwd ?? pane.cwd ?? '';
    const directory = abbreviateHomeDirectory(path, state.homeDirectory);
    const terminalTitle = pane.terminal_title ?? '';
    const agentFields = describeAgent(pane);
    return {
      id,
      // A restarted server restores pane ids, but gives every pane a new terminal id.
      serverId: pane.terminal_id,
      containerId: qualifyId(name, pane.tab_id),
      title: formatPaneTitle({
        label: pane.label ?? pane.title ?? '',
        terminalTitle,
        agent: agentFields.agent,
        path,
        fallbackTitle: agentFields.agentName ?? (directory.split('/').pop() || pane.pane_id),
      }),
      terminalTitle,
      locationLabel: `${getName(pane.workspace_id)} › ${getName(pane.tab_id)}`,
      command: '',
      path,
      directory,
      active: activePaneIds.has(pane.pane_id),
      isDead: pane.restore_error !== undefined,
      screenText: (pane.agent && state.screensByPaneId.get(id)) ?? '',
      replyToken: '',
      ...agentFields,
    };
  });
}

function reuseIfEqual<Value>(value: Value, previousValue: Value | undefined): Value {
  return previousValue !== undefined && isEqual(value, previousValue) ? previousValue : value;
}

/** Whatever equals its counterpart in `previous` keeps that object's identity. */
export function buildSnapshot(
  state: HerdrState,
  previous?: MultiplexerSnapshot,
): MultiplexerSnapshot {
  const names = getContainerNames(state.sessions);
  const previousPanes = new Map(previous?.panes.map((pane) => [pane.id, pane]));
  const containers = state.sessions.flatMap((session) => buildContainers(session, names));
  return {
    containers: reuseIfEqual(containers, previous?.containers),
    panes: state.sessions
      .flatMap((session) => buildPanes(session, names, state))
      .map((pane) => reuseIfEqual(pane, previousPanes.get(pane.id))),
    problems: reuseIfEqual(state.problems, previous?.problems),
  };
}
