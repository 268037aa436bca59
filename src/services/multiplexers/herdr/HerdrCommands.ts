import { Buffer } from 'buffer';

import type { KeyName, WriteStep } from '../../../types/paneWrite';
import { createNonce } from '../../common/createNonce';
import type { RemoteCommand, TerminalSize } from '../../ssh/SshTransport';
import { formatGuardArguments } from '../screenGuard';
import { ATTACH_TERMINAL_SCRIPT, REMOVE_STALE_CLIENTS_SCRIPT } from './clientScripts';
import { parsePaneId } from './herdrIds';
import * as paneScripts from './paneScripts';
import { READ_SNAPSHOT_SCRIPT } from './snapshotScript';
import { WATCHER_SCRIPT } from './watcherScript';

/** herdr's names for the other keys are the same words, in any case. */
const KEY_NAMES: Partial<Record<KeyName, string>> = {
  ShiftTab: 'shift+tab',
  ShiftLeft: 'shift+left',
  CtrlU: 'ctrl+u',
};

/** Builds the remote commands of one connection. */
export class HerdrCommands {
  private readonly binaryPaths: string[];
  private readonly deviceId: string;
  private readonly deviceTag: string;
  private readonly connectionTag: string;
  private binaryPath: string;

  constructor(binaryPaths: string[], deviceId: string) {
    this.binaryPaths = binaryPaths;
    this.binaryPath = binaryPaths[0] ?? '';
    this.deviceId = deviceId;
    this.deviceTag = `beckon-herdr-client:${deviceId}:`;
    this.connectionTag = `${this.deviceTag}${createNonce()}`;
  }

  /** Makes later commands use the binary that a snapshot script selected. */
  selectBinary(path: string | undefined): void {
    if (path !== undefined && this.binaryPaths.includes(path)) this.binaryPath = path;
  }

  readSnapshot(): RemoteCommand {
    const args = [this.binaryPaths.join('\n')];
    return { name: 'herdr-snapshot', script: READ_SNAPSHOT_SCRIPT, args };
  }

  watchSnapshots(nonce: string): RemoteCommand {
    const args = [this.binaryPaths.join('\n'), nonce, this.connectionTag];
    return { name: 'herdr-watch', script: WATCHER_SCRIPT, args };
  }

  removeStaleClients(): RemoteCommand {
    const args = [this.deviceTag, this.connectionTag];
    return { name: 'herdr-remove-stale-clients', script: REMOVE_STALE_CLIENTS_SCRIPT, args };
  }

  readScreen(paneId: string): RemoteCommand {
    return this.createPaneCommand('herdr-read-screen', paneScripts.READ_SCREEN_SCRIPT, paneId);
  }

  readHistory(paneId: string, lineCount: number): RemoteCommand {
    const script = paneScripts.READ_HISTORY_SCRIPT;
    return this.createPaneCommand('herdr-read-history', script, paneId, [String(lineCount)]);
  }

  readProcessInfo(paneId: string): RemoteCommand {
    return this.createPaneCommand('herdr-process-info', paneScripts.PROCESS_INFO_SCRIPT, paneId);
  }

  readLayouts(paneId: string): RemoteCommand {
    return this.createPaneCommand('herdr-read-layouts', paneScripts.READ_LAYOUTS_SCRIPT, paneId);
  }

  writeToPane(paneId: string, { guard, input }: WriteStep): RemoteCommand {
    const detail =
      input.type === 'key'
        ? (KEY_NAMES[input.key] ?? input.key.toLowerCase())
        : String(Buffer.byteLength(input.text));
    const args = [...formatGuardArguments(guard), input.type, detail];
    const command = this.createPaneCommand('herdr-write', paneScripts.WRITE_SCRIPT, paneId, args);
    return input.type === 'paste' ? { ...command, stdin: input.text } : command;
  }

  renamePane(paneId: string, title: string): RemoteCommand {
    const script = paneScripts.RENAME_PANE_SCRIPT;
    return this.createPaneCommand('herdr-rename-pane', script, paneId, [title]);
  }

  closePane(paneId: string): RemoteCommand {
    return this.createPaneCommand('herdr-close-pane', paneScripts.CLOSE_PANE_SCRIPT, paneId);
  }

  createPane(sessionName: string, startDirectory: string, herdrArgs: string[]): RemoteCommand {
    const args = [this.binaryPath, sessionName, startDirectory, ...herdrArgs];
    return { name: 'herdr-create-pane', script: paneScripts.CREATE_PANE_SCRIPT, args };
  }

  attachTerminal(paneId: string, size: TerminalSize, shouldTakeOver: boolean): RemoteCommand {
    const paneTag = `beckon-herdr-terminal:${this.deviceId}:${paneId}/`;
    return this.createPaneCommand('herdr-attach', ATTACH_TERMINAL_SCRIPT, paneId, [
      ...[paneTag, `${paneTag}${createNonce()}`, this.connectionTag],
      ...['--cols', String(size.columnCount), '--rows', String(size.rowCount)],
      ...(shouldTakeOver ? ['--takeover'] : []),
    ]);
  }

  private createPaneCommand(
    name: string,
    script: string,
    paneId: string,
    args: string[] = [],
  ): RemoteCommand {
    const { sessionName, localPaneId } = parsePaneId(paneId);
    return { name, script, args: [this.binaryPath, sessionName, localPaneId, ...args] };
  }
}
