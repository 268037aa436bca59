import { randomBytes } from 'node:crypto';

import { createTaskQueue } from '../../src/services/common/createTaskQueue';
import { ListenerSet } from '../fakes/ListenerSet';
import { formatPane, HerdrApiError, type HerdrStatus, type ModelPane } from './herdrResponses';
import type { PaneBackend } from './PaneBackend';

interface HerdrEvent {
  /** The name under which a client subscribes, such as `pane.closed`. */
  type: string;
  paneId: string;
  data: object;
}

export interface TreePane extends ModelPane {
  processId?: number;
  /** Replaces the agent that the foreground command implies, as a hook would. */
  forcedAgent?: string;
  /** Replaces the status that the screen implies. */
  forcedStatus?: HerdrStatus;
}

/** The pane joins the workspace with its id or label, and the tab with its id, or new ones. */
export interface PaneOptions extends Partial<Omit<TreePane, 'agent' | 'status'>> {
  /** A shell command line. Defaults to the login shell. */
  command?: string;
}

const DETECTED_AGENTS = ['claude', 'codex'];

function createTerminalId(): string {
  return `term_${randomBytes(7).toString('hex')}`;
}

/** The panes of one herdr session, and the events of their changes. */
export class PaneTree {
  readonly events = new ListenerSet<[HerdrEvent]>();
  readonly backend: PaneBackend;
  panes: TreePane[] = [];
  private readonly homeDirectory: string;
  private readonly counters = new Map<string, number>();
  private readonly enqueue = createTaskQueue();
  private statusSequenceNumber = 0;

  constructor(backend: PaneBackend, homeDirectory: string) {
    this.backend = backend;
    this.homeDirectory = homeDirectory;
  }

  getPane(paneId: string | undefined): TreePane {
    const pane = this.panes.find((candidate) => candidate.paneId === paneId);
    if (!pane) throw new HerdrApiError('pane_not_found', `pane ${paneId} not found`);
    return pane;
  }

  createPane({ command, ...options }: PaneOptions): Promise<TreePane> {
    return this.enqueue(async () => {
      const workspace = this.panes.find(
        (pane) =>
          pane.workspaceId === options.workspaceId ||
          pane.workspaceLabel === options.workspaceLabel,
      );
      const workspaceId = workspace?.workspaceId ?? this.createId('w');
      const tabId = options.tabId ?? this.createId(`${workspaceId}:t`);
      const tab = this.panes.find((pane) => pane.tabId === tabId);
      const pane: TreePane = {
        ...options,
        workspaceId,
        workspaceLabel: workspace?.workspaceLabel ?? options.workspaceLabel ?? workspaceId,
        tabId,
        tabLabel: tab?.tabLabel ?? options.tabLabel ?? '1',
        paneId: this.createId(`${workspaceId}:p`),
        terminalId: createTerminalId(),
        directory: options.directory ?? this.homeDirectory,
        width: options.width ?? 120,
        height: options.height ?? 40,
        status: 'unknown',
        statusSequenceNumber: 0,
      };
      await this.backend.createPane(pane, command);
      this.panes.push(pane);
      this.emit('pane.created', pane, { pane: formatPane(pane) });
      return pane;
    });
  }

  async closePane(paneId: string): Promise<void> {
    await this.backend.closePane(this.getPane(paneId).paneId);
    await this.synchronize();
  }

  renewTerminalIds(): void {
    for (const pane of this.panes) pane.terminalId = createTerminalId();
  }

  /** Reads every pane's program and screen, as herdr's detection does. */
  synchronize(): Promise<void> {
    return this.enqueue(async () => {
      const states = await this.backend.listPanes();
      for (const pane of this.panes) {
        const state = states.get(pane.paneId);
        if (!state) {
          this.panes = this.panes.filter((other) => other !== pane);
          this.emit('pane.closed', pane);
          continue;
        }
        pane.processId = state.processId;
        pane.terminalTitle = state.terminalTitle;
        pane.directory = state.directory || pane.directory;
        const detectedAgent = DETECTED_AGENTS.find((name) => name === state.command);
        this.setAgent(pane, pane.forcedAgent ?? detectedAgent);
        this.setStatus(pane, pane.agent ? (pane.forcedStatus ?? state.screenStatus) : 'unknown');
      }
    });
  }

  private setAgent(pane: TreePane, agent: string | undefined): void {
    if (pane.agent === agent) return;
    pane.agent = agent;
    this.emit('pane.agent_detected', pane, { agent });
  }

  private setStatus(pane: TreePane, status: HerdrStatus): void {
    if (pane.status === status) return;
    this.statusSequenceNumber += 1;
    pane.status = status;
    pane.statusSequenceNumber = this.statusSequenceNumber;
    this.emit('pane.agent_status_changed', pane, { agent: pane.agent, agent_status: status });
  }

  private emit(type: string, { paneId, workspaceId }: TreePane, fields: object = {}): void {
    const data = { pane_id: paneId, workspace_id: workspaceId, ...fields };
    this.events.emit({ type, paneId, data });
  }

  /** herdr's counters continue with letters after 9. */
  private createId(prefix: string): string {
    const count = (this.counters.get(prefix) ?? 0) + 1;
    this.counters.set(prefix, count);
    return `${prefix}${count.toString(32).toUpperCase()}`;
  }
}
