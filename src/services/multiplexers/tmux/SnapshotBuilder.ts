import isEqual from 'fast-deep-equal';

import type { SupportedAgent } from '../../../types/agent';
import type { MultiplexerProblem } from '../../../types/session';
import { identifyAgent } from '../../agents/agentRegistry';
import { abbreviateHomeDirectory } from '../abbreviateHomeDirectory';
import { formatPaneTitle } from '../formatPaneTitle';
import type { MultiplexerSnapshot, PaneSnapshot } from '../Multiplexer';
import { buildContainers, formatWindowContainerId, selectVisibleRows } from './buildContainers';
import { parseClaudeCodeState, type ClaudeCodeState } from './claudeCodeState';
import { parsePaneRow, type PaneRow } from './recordFormat';
import { isNotRunningMessage } from './tmuxErrors';
import { isSupportedVersion, MINIMUM_VERSION, unescapeFormatOutput } from './tmuxVersion';

interface ServerRecord {
  serverId: string;
  homeDirectory: string;
}

interface PaneRecord extends PaneRow {
  commandAgent?: SupportedAgent;
}

interface ProcessRecord {
  paneId: string;
  processId: number;
  agent?: SupportedAgent;
  state?: ClaudeCodeState;
}

/** Holds the host's records (see `recordFormat.ts`) and builds snapshots from them. */
export class SnapshotBuilder {
  private readonly records = {
    version: new Map<string, string>(),
    server: new Map<string, ServerRecord>(),
    /** A malformed pane record is kept as undefined, so that the snapshot reports it. */
    pane: new Map<string, PaneRecord | undefined>(),
    process: new Map<string, ProcessRecord>(),
    screen: new Map<string, string>(),
    error: new Map<string, string>(),
  };
  private previousPanes = new Map<string, PaneSnapshot>();

  private get version(): string {
    return this.records.version.get('tmux') ?? '';
  }

  /** Adds, replaces and removes records. Ignores unknown kinds and an unterminated last line. */
  applyRecords(text: string): void {
    for (const line of text.split('\n').slice(0, -1)) {
      const [kind = '', key = '', ...values] = line.split('\t');
      if (kind === 'remove') this.removeRecord(key, values.join('\t'));
      else this.setRecord(kind, key, values);
    }
  }

  /** A pane that equals its counterpart in the previous snapshot is the same object. */
  buildSnapshot(): MultiplexerSnapshot {
    if (!isSupportedVersion(this.version)) {
      const versions = { installed: this.version, minimum: MINIMUM_VERSION };
      return { containers: [], panes: [], problems: [{ code: 'unsupportedVersion', versions }] };
    }
    const paneRecords = Array.from(this.records.pane.values());
    const rows = selectVisibleRows(paneRecords.filter((record) => record !== undefined));
    const agentProcesses = this.findAgentProcesses();
    const panes = new Map<string, PaneSnapshot>();
    for (const row of rows) {
      if (panes.has(row.paneId)) continue;
      const pane = this.buildPane(row, agentProcesses.get(row.paneId));
      const previousPane = this.previousPanes.get(row.paneId);
      panes.set(row.paneId, previousPane && isEqual(previousPane, pane) ? previousPane : pane);
    }
    this.previousPanes = panes;
    const problem = this.findProblem(panes.size, paneRecords.includes(undefined));
    return {
      containers: buildContainers(rows),
      panes: Array.from(panes.values()),
      problems: problem ? [problem] : [],
    };
  }

  private setRecord(kind: string, key: string, values: string[]): void {
    const [firstValue = '', secondValue = ''] = values;
    if (kind === 'version' || kind === 'error') {
      this.records[kind].set(key, firstValue);
    } else if (kind === 'server') {
      this.records.server.set(key, { serverId: firstValue, homeDirectory: secondValue });
    } else if (kind === 'pane') {
      const row = parsePaneRow(values.map((value) => unescapeFormatOutput(value, this.version)));
      this.records.pane.set(key, row && { ...row, commandAgent: identifyAgent(row.command) });
    } else if (kind === 'process') {
      this.setProcess(key, firstValue, secondValue);
    } else if (kind === 'screen') {
      this.records.screen.set(key, values.join('\t').replaceAll('\r', '\n'));
    }
  }

  private setProcess(key: string, commandLine: string, stateJson: string): void {
    const [paneId = '', processId] = key.split(':');
    const agent = identifyAgent(commandLine);
    // Claude Code rewrites its state file in place, so the last complete state outlasts a partial one.
    const state = parseClaudeCodeState(stateJson) ?? this.records.process.get(key)?.state;
    this.records.process.set(key, { paneId, processId: Number(processId), agent, state });
  }

  private removeRecord(kind: string, key: string): void {
    for (const [recordKind, records] of Object.entries(this.records)) {
      if (recordKind === kind) records.delete(key);
    }
  }

  /** Groups the agents' processes by pane, oldest first, so an agent precedes those that it started. */
  private findAgentProcesses(): Map<string, ProcessRecord[]> {
    const processes = Array.from(this.records.process.values())
      .filter((record) => record.agent)
      .sort((first, second) => first.processId - second.processId);
    const processesByPane = new Map<string, ProcessRecord[]>();
    for (const record of processes) {
      const paneProcesses = processesByPane.get(record.paneId) ?? [];
      paneProcesses.push(record);
      processesByPane.set(record.paneId, paneProcesses);
    }
    return processesByPane;
  }

  private buildPane(row: PaneRecord, processes: ProcessRecord[] = []): PaneSnapshot {
    const server = this.records.server.get('default');
    const agent = row.commandAgent ?? processes[0]?.agent;
    // Another process may have the id of a Claude Code that crashed and left its state file.
    const state = processes.find(
      (record) => record.agent === 'claude-code' && record.agent === agent && record.state,
    )?.state;
    return {
      id: row.paneId,
      containerId: formatWindowContainerId(row),
      title: formatPaneTitle({
        label: row.label,
        terminalTitle: row.title,
        agent: agent ?? 'none',
        path: row.path,
        fallbackTitle: row.command || row.paneId,
      }),
      locationLabel: `${row.sessionName}:${row.windowName}`,
      command: row.command,
      directory: abbreviateHomeDirectory(row.path, server?.homeDirectory ?? ''),
      agent: agent ?? 'none',
      active: row.activeFlag === '1',
      screenText: (agent && this.records.screen.get(row.paneId)) ?? '',
      replyToken: row.replyToken,
      serverId: server?.serverId ?? '',
      terminalTitle: row.title,
      path: row.path,
      isDead: row.deadFlag === '1',
      ...state,
    };
  }

  private findProblem(
    paneCount: number,
    hasMalformedPane: boolean,
  ): MultiplexerProblem | undefined {
    const errorMessage = this.records.error.get('tmux');
    if (errorMessage !== undefined) {
      return { code: isNotRunningMessage(errorMessage) ? 'notRunning' : 'commandFailed' };
    }
    if (hasMalformedPane || !this.records.server.has('default')) return { code: 'malformedOutput' };
    return paneCount === 0 ? { code: 'notRunning' } : undefined;
  }
}
