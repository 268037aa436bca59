import {
  FAILURE_MARKER,
  SCREEN_LINE_SEPARATOR,
} from '../../src/services/multiplexers/herdr/snapshotScript';
import type { MultiplexerProblemCode } from '../../src/types/session';
import {
  formatError,
  formatSnapshotResult,
  formatSuccess,
  LATEST_VERSION,
  type ModelPane,
} from '../herdr/herdrResponses';
import type { DemoHost } from './DemoHost';
import type { PaneLocation } from './DemoMultiplexer';
import { DESKTOP_SIZE } from './DemoPane';

const UNSUPPORTED_VERSION = '0.7.4';

const PROBLEM_OUTPUTS: Partial<Record<MultiplexerProblemCode, string>> = {
  notRunning: formatError('server_not_running', 'no herdr server is running') + FAILURE_MARKER,
  protocolMismatch: formatError('protocol_mismatch', 'restart the server') + FAILURE_MARKER,
  commandFailed: `Permission denied (os error 13)\n${FAILURE_MARKER}`,
  malformedOutput: '{"id":"cli","result":{"snapsh',
};

export function createModelPane({ group, window, pane }: PaneLocation): ModelPane {
  const workspaceId = `w${group.number}`;
  const status = pane.agent?.getStatus() ?? pane.otherAgent?.status;
  return {
    workspaceId,
    workspaceLabel: group.name,
    tabId: `${workspaceId}:t${window.number}`,
    tabLabel: window.name,
    paneId: `${workspaceId}:p${pane.number}`,
    terminalId: `term_${pane.number}`,
    directory: pane.getDirectory(),
    width: DESKTOP_SIZE.columnCount,
    height: DESKTOP_SIZE.rowCount,
    label: pane.label,
    terminalTitle: pane.getTerminalTitle() || undefined,
    agent: pane.agent?.profile.processName ?? pane.otherAgent?.name,
    agentSessionId: pane.agent?.state.sessionId,
    status: status === undefined || status === 'exited' ? 'unknown' : status,
    statusSequenceNumber: pane.number,
  };
}

export function formatSnapshotResponse(host: DemoHost): string {
  const panes = host.multiplexers.herdr.listLocations().map(createModelPane);
  return formatSuccess(formatSnapshotResult(panes));
}

function formatScreenRecords(location: PaneLocation): string[] {
  const { agent, paneId, statusSequenceNumber } = createModelPane(location);
  if (!agent) return [];
  const text = location.pane.capture().replaceAll('\n', SCREEN_LINE_SEPARATOR);
  return [`screen default ${paneId} ${statusSequenceNumber} ${text}`];
}

/** Returns what the snapshot script prints for a host whose only session is `default`. */
export function readHerdrRecords(host: DemoHost): string {
  const { herdr } = host.multiplexers;
  const response =
    (herdr.problem && PROBLEM_OUTPUTS[herdr.problem]) ?? formatSnapshotResponse(host);
  const records = [
    `home ${host.homeDirectory}`,
    `version herdr ${herdr.problem === 'unsupportedVersion' ? UNSUPPORTED_VERSION : LATEST_VERSION}`,
    'sessions {"sessions":[{"name":"default","running":true}]}',
    ...response.split('\n').map((line) => `tree default ${line}`),
    ...herdr.listLocations().flatMap(formatScreenRecords),
  ];
  return `${records.join('\n')}\n`;
}
