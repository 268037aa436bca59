import { AGENT_PROCESS_PATTERN } from '../../agents/agentRegistry';
import { createNonce } from '../../common/createNonce';
import { createTaskQueue } from '../../common/createTaskQueue';
import {
  MultiplexerError,
  type Multiplexer,
  type MultiplexerOptions,
  type MultiplexerSnapshot,
  type PaneCapture,
  type SnapshotListener,
  type SnapshotWatcher,
} from '../Multiplexer';
import { WatcherChannel } from '../WatcherChannel';
import {
  CAPTURE_SCRIPT,
  CLOSE_PANE_SCRIPT,
  CREATE_PANE_SCRIPT,
  CREATE_SESSION_SCRIPT,
  LIST_PROCESSES_SCRIPT,
  RENAME_PANE_SCRIPT,
} from './paneScripts';
import { resolveWrite, writeToPane } from './paneWrites';
import { formatDevicePrefix } from './privateSessionNames';
import { isPaneId } from './recordFormat';
import { SnapshotBuilder } from './SnapshotBuilder';
import { SNAPSHOT_SCRIPT } from './snapshotScript';
import { REMOVE_STALE_CLIENTS_SCRIPT } from './terminalScripts';
import { TmuxAttachment } from './TmuxAttachment';
import { TmuxClient } from './TmuxClient';
import { WATCH_SCRIPT } from './watchScript';

async function readSnapshot(client: TmuxClient): Promise<MultiplexerSnapshot> {
  const command = client.createCommand(SNAPSHOT_SCRIPT, [AGENT_PROCESS_PATTERN, createNonce()]);
  const { stdout } = await client.transport.exec(command);
  const builder = new SnapshotBuilder();
  builder.applyRecords(stdout);
  return builder.buildSnapshot();
}

function watchSnapshots(client: TmuxClient, listener: SnapshotListener): Promise<SnapshotWatcher> {
  const nonce = createNonce();
  const builder = new SnapshotBuilder();
  return WatcherChannel.open({
    transport: client.transport,
    command: client.createCommand(WATCH_SCRIPT, [AGENT_PROCESS_PATTERN, nonce]),
    nonce,
    onFrame(body) {
      builder.applyRecords(body);
      listener.onSnapshot(builder.buildSnapshot());
    },
    onEnd: () => listener.onEnd(),
  });
}

function parseCapture(output: string): PaneCapture {
  const screenIndex = output.indexOf('\n') + 1;
  return { replyToken: output.slice(0, screenIndex).trim(), screenText: output.slice(screenIndex) };
}

function parseProcessIds(output: string): number[] {
  return output
    .split('\n')
    .filter((line) => /^\d+$/.test(line))
    .map(Number);
}

/** Searches the lines, since a server that starts also prints its configuration's messages. */
function parseNewPaneId(output: string): string {
  const paneId = output.split('\n').find(isPaneId);
  if (!paneId) throw new MultiplexerError('commandFailed', 'tmux printed no id for the new pane');
  return paneId;
}

export function createTmuxMultiplexer(options: MultiplexerOptions): Multiplexer {
  const [binaryPath = 'tmux'] = options.binaryPaths;
  const client = new TmuxClient(options.transport, binaryPath);
  const devicePrefix = formatDevicePrefix(options.deviceId);
  const connectionPrefix = `${devicePrefix}${createNonce()}-`;
  // An abandoned attach script that ran after its successor would take the window from it.
  const enqueueAttach = createTaskQueue();
  return {
    kind: 'tmux',
    readSnapshot: () => readSnapshot(client),
    watchSnapshots: (listener) => watchSnapshots(client, listener),
    async capturePane(paneId, historyLineCount = 0) {
      return parseCapture(
        await client.runPaneScript(CAPTURE_SCRIPT, paneId, `${historyLineCount}`),
      );
    },
    async listProcessIds(paneId) {
      return parseProcessIds(await client.runPaneScript(LIST_PROCESSES_SCRIPT, paneId));
    },
    writeToPane: (paneId, step, tokens) => writeToPane(client, paneId, step, tokens),
    resolveWrite: (paneId, tokens) => resolveWrite(client, paneId, tokens),
    attachTerminal(paneId, { size }, listener) {
      const sessionName = `${connectionPrefix}${createNonce()}`;
      return enqueueAttach(() =>
        TmuxAttachment.open({ client, paneId, sessionName }, size, listener),
      );
    },
    async removeStaleClients() {
      await client.runScript(REMOVE_STALE_CLIENTS_SCRIPT, [devicePrefix, connectionPrefix]);
    },
    async renamePane(paneId, title) {
      await client.runPaneScript(RENAME_PANE_SCRIPT, paneId, title);
    },
    async closePane(paneId) {
      await client.runPaneScript(CLOSE_PANE_SCRIPT, paneId);
    },
    async createPane(paneId, startDirectory = '') {
      return parseNewPaneId(await client.runPaneScript(CREATE_PANE_SCRIPT, paneId, startDirectory));
    },
    canCreateSession: ({ problems }) => problems.every(({ code }) => code !== 'unsupportedVersion'),
    async createSession(startDirectory = '') {
      return parseNewPaneId(await client.runScript(CREATE_SESSION_SCRIPT, [startDirectory]));
    },
  };
}
