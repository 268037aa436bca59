import { PANE_FIELDS, type PaneRow } from '../../src/services/multiplexers/tmux/recordFormat';
import type { DemoHost } from './DemoHost';
import type { PaneLocation } from './DemoMultiplexer';
import type { DemoPane } from './DemoPane';

export function formatPaneId(pane: DemoPane): string {
  return `%${pane.number}`;
}

function createPaneRecords({ group, window, pane }: PaneLocation, isActive: boolean): string[][] {
  const paneId = formatPaneId(pane);
  const row: PaneRow = {
    sessionId: `$${group.number}`,
    sessionName: group.name,
    sessionGroup: '',
    windowId: `@${window.number}`,
    windowIndex: `${window.number}`,
    windowName: window.name,
    paneId,
    paneIndex: `${pane.number}`,
    activeFlag: isActive ? '1' : '0',
    deadFlag: '0',
    tty: `/dev/pts/${pane.number}`,
    command: pane.getCommand(),
    path: pane.getDirectory(),
    title: pane.getTerminalTitle(),
    label: pane.label ?? '',
    replyToken: pane.replyToken,
  };
  const paneRecord = ['pane', paneId, ...PANE_FIELDS.map((field) => row[field])];
  if (!pane.agent) return [paneRecord];
  return [
    paneRecord,
    [
      'process',
      `${paneId}:${pane.processId}`,
      row.command,
      JSON.stringify(pane.getSessionFile()) ?? '',
    ],
    ['screen', paneId, pane.capture().replaceAll('\n', '\r')],
  ];
}

function createRecords(host: DemoHost): string[][] {
  const { tmux } = host.multiplexers;
  const locations = tmux.listLocations();
  if (tmux.problem === 'malformedOutput') return [];
  if (tmux.problem === 'commandFailed') return [['error', 'tmux', 'server exited unexpectedly']];
  if (locations.length === 0)
    return [['error', 'tmux', 'no server running on /tmp/tmux-1000/default']];
  return [
    ['server', 'default', '3100-1700000000', host.homeDirectory],
    ...locations.flatMap((location) =>
      createPaneRecords(
        location,
        location === locations.find(({ window }) => window === location.window),
      ),
    ),
  ];
}

/** Returns the lines of `recordFormat.ts`, each under its kind and key. */
export function readTmuxRecords(host: DemoHost): Map<string, string> {
  return new Map(
    createRecords(host).map((fields) => [fields.slice(0, 2).join('\t'), `${fields.join('\t')}\n`]),
  );
}

export function formatRecordChanges(
  previous: Map<string, string>,
  current: Map<string, string>,
): string {
  const removals = [...previous.keys()]
    .filter((key) => !current.has(key))
    .map((key) => `remove\t${key}\n`);
  const changes = [...current]
    .filter(([key, line]) => previous.get(key) !== line)
    .map(([, line]) => line);
  return [...removals, ...changes].join('');
}
