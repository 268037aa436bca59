import stripAnsi from 'strip-ansi';

import { createNonce } from '../../common/createNonce';
import type { RemoteCommand } from '../../ssh/SshTransport';
import type { Multiplexer, MultiplexerOptions, MultiplexerSnapshot } from '../Multiplexer';
import { WRITE_EXIT_CODES } from '../screenGuard';
import { WatcherChannel } from '../WatcherChannel';
import { buildSnapshot } from './buildSnapshot';
import { HerdrCommands } from './HerdrCommands';
import { DEFAULT_SESSION_NAME, parsePaneId, qualifyId } from './herdrIds';
import { createCommandError, parseResponse } from './herdrResult';
import {
  creationResponseSchema,
  layoutResponseSchema,
  processInfoResponseSchema,
} from './herdrSchemas';
import { HerdrTerminal } from './HerdrTerminal';
import { parseSnapshotRecords } from './parseSnapshotRecords';
import { planPaneCreation } from './planPaneCreation';
import { applyRecordDelta } from './recordDelta';

export function createHerdrMultiplexer(options: MultiplexerOptions): Multiplexer {
  const { transport } = options;
  const commands = new HerdrCommands(options.binaryPaths, options.deviceId);
  let latestSnapshot: MultiplexerSnapshot | undefined;
  /** Where `createSession` puts a workspace: the first session of the latest snapshot. */
  let primarySessionName = DEFAULT_SESSION_NAME;

  function updateSnapshot(records: string[]): MultiplexerSnapshot {
    const state = parseSnapshotRecords(records);
    commands.selectBinary(state.binaryPath);
    primarySessionName = state.sessions[0]?.name ?? DEFAULT_SESSION_NAME;
    latestSnapshot = buildSnapshot(state, latestSnapshot);
    return latestSnapshot;
  }

  async function runCommand(command: RemoteCommand): Promise<string> {
    const result = await transport.exec(command);
    if (result.exitCode !== 0) throw createCommandError(result);
    return result.stdout;
  }

  async function addPane(sessionName: string, herdrArgs: string[], startDirectory = '') {
    const stdout = await runCommand(commands.createPane(sessionName, startDirectory, herdrArgs));
    return qualifyId(sessionName, parseResponse(creationResponseSchema, stdout));
  }

  return {
    kind: 'herdr',

    async readSnapshot() {
      const { stdout } = await transport.exec(commands.readSnapshot());
      return updateSnapshot(stdout.split('\n'));
    },

    async watchSnapshots(listener) {
      const nonce = createNonce();
      let records: string[] = [];
      return WatcherChannel.open({
        transport,
        command: commands.watchSnapshots(nonce),
        nonce,
        onFrame(delta) {
          records = applyRecordDelta(records, delta);
          listener.onSnapshot(updateSnapshot(records));
        },
        onEnd: () => listener.onEnd(),
      });
    },

    async capturePane(paneId, historyLineCount = 0) {
      if (historyLineCount === 0) {
        return { screenText: await runCommand(commands.readScreen(paneId)), replyToken: '' };
      }
      const ansiText = await runCommand(commands.readHistory(paneId, historyLineCount));
      return { screenText: stripAnsi(ansiText).replaceAll('\r', ''), replyToken: '' };
    },

    async listProcessIds(paneId) {
      const stdout = await runCommand(commands.readProcessInfo(paneId));
      const info = parseResponse(processInfoResponseSchema, stdout).result.process_info;
      const processIds = new Set(info.foreground_processes.map(({ pid }) => pid));
      if (info.shell_pid !== undefined) processIds.add(info.shell_pid);
      return [...processIds];
    },

    async writeToPane(paneId, step) {
      const result = await transport.exec(commands.writeToPane(paneId, step), { isReply: true });
      if (result.exitCode === 0) return 'written';
      if (result.exitCode === WRITE_EXIT_CODES.screenChanged) return 'screenChanged';
      const error = createCommandError(result);
      if (error.code === 'paneNotFound') return 'screenChanged';
      throw error;
    },

    // herdr cannot store a reply token with a write.
    resolveWrite: () => Promise.resolve('unknown'),

    attachTerminal: (paneId, { size, shouldTakeOver }, listener) =>
      HerdrTerminal.attach({
        transport,
        createCommand: (currentSize) =>
          commands.attachTerminal(paneId, currentSize, shouldTakeOver),
        size,
        listener,
      }),

    async removeStaleClients() {
      await runCommand(commands.removeStaleClients());
    },

    async renamePane(paneId, title) {
      await runCommand(commands.renamePane(paneId, title));
    },

    async closePane(paneId) {
      await runCommand(commands.closePane(paneId));
    },

    async createPane(paneId, startDirectory) {
      const { sessionName, localPaneId } = parsePaneId(paneId);
      const stdout = await runCommand(commands.readLayouts(paneId));
      const { layouts } = parseResponse(layoutResponseSchema, stdout).result.snapshot;
      return addPane(sessionName, planPaneCreation(layouts, localPaneId), startDirectory);
    },

    // A workspace needs a running server, and the app never starts one.
    canCreateSession: ({ containers, problems }) => containers.length > 0 || problems.length === 0,

    createSession: (startDirectory) =>
      addPane(primarySessionName, ['workspace', 'create'], startDirectory),
  };
}
