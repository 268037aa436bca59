import isEqual from 'fast-deep-equal';

import type { MultiplexerKind } from '../../types/host';
import type { Pane, PaneKey } from '../../types/pane';
import type { MultiplexerSection } from '../../types/session';
import type { Multiplexer, MultiplexerSnapshot } from '../multiplexers/Multiplexer';
import { formatPaneKey } from './paneKey';
import { readPromptHead } from './readPromptHead';
import type { PaneTarget } from './SessionContext';
import { SnapshotMonitor } from './SnapshotMonitor';
import { setPromptHead, trackPane, type TrackedPane } from './trackPane';

interface TrackerListener {
  onChange(): void;
  /** Called once per snapshot in which an agent became blocked, except for the first snapshot. */
  onAgentBlocked(): void;
  isPaneOpen(paneKey: PaneKey): boolean;
}

/**
 * The tree and panes of one multiplexer on one host. It outlives connections, so that the age of a
 * prompt and an unseen completion survive a reconnect.
 */
export class PaneTracker {
  section: MultiplexerSection;
  private trackedPanes = new Map<PaneKey, TrackedPane>();
  private monitoring?: { multiplexer: Multiplexer; monitor: SnapshotMonitor };
  private hasCurrentSnapshot = false;

  constructor(
    private readonly hostId: string,
    private readonly kind: MultiplexerKind,
    private readonly listener: TrackerListener,
  ) {
    this.section = {
      kind,
      isLoaded: false,
      containers: [],
      paneKeysById: {},
      problems: [],
      canCreateSession: false,
    };
  }

  /** True if the panes were read since `start`. */
  get isCurrent(): boolean {
    return this.hasCurrentSnapshot;
  }

  get multiplexer(): Multiplexer | undefined {
    return this.monitoring?.multiplexer;
  }

  start(multiplexer: Multiplexer): void {
    this.stop();
    const monitor = new SnapshotMonitor(multiplexer, {
      onSnapshot: (snapshot) => this.applySnapshot(multiplexer, snapshot),
      onReadFailure: () => {
        this.updateSection({ problems: [{ code: 'commandFailed' }] });
        this.listener.onChange();
      },
    });
    this.monitoring = { multiplexer, monitor };
  }

  stop(): void {
    this.monitoring?.monitor.stop();
    this.monitoring = undefined;
    this.hasCurrentSnapshot = false;
  }

  async refresh(): Promise<void> {
    if (!this.monitoring) return;
    const { multiplexer, monitor } = this.monitoring;
    await monitor.refresh();
    // After a reply, a queued prompt can differ from the answered one only above the screen.
    const tallPanes = [...this.trackedPanes.values()].filter(({ promptHead }) => promptHead);
    await Promise.all(tallPanes.map((tracked) => this.loadPromptHead(multiplexer, tracked)));
  }

  listPanes(): Pane[] {
    return Array.from(this.trackedPanes.values(), ({ pane }) => pane);
  }

  getPaneTarget(paneKey: PaneKey): PaneTarget | 'unavailable' | 'closed' {
    const { multiplexer } = this;
    if (!multiplexer || !this.hasCurrentSnapshot) return 'unavailable';
    const tracked = this.trackedPanes.get(paneKey);
    return tracked ? { multiplexer, snapshot: tracked.snapshot, pane: tracked.pane } : 'closed';
  }

  clearUnseenCompletion(paneKey: PaneKey): void {
    const tracked = this.trackedPanes.get(paneKey);
    if (!tracked?.pane.hasUnseenCompletion) return;
    const pane = { ...tracked.pane, hasUnseenCompletion: false };
    this.trackedPanes.set(paneKey, { ...tracked, pane });
    this.listener.onChange();
  }

  private applySnapshot(multiplexer: Multiplexer, snapshot: MultiplexerSnapshot): void {
    const previousPanes = this.trackedPanes;
    const paneKeysById: Record<string, PaneKey> = {};
    let hasNewlyBlockedAgent = false;
    this.trackedPanes = new Map();

    for (const paneSnapshot of snapshot.panes) {
      const key = formatPaneKey(this.hostId, this.kind, paneSnapshot.serverId, paneSnapshot.id);
      const previous = previousPanes.get(key);
      const identity = { key, hostId: this.hostId, multiplexer: this.kind };
      const tracked = trackPane(identity, paneSnapshot, previous, {
        isOpen: this.listener.isPaneOpen(key),
        isAfterGap: !this.hasCurrentSnapshot,
      });
      this.trackedPanes.set(key, tracked);
      paneKeysById[paneSnapshot.id] = key;

      if (tracked.pane.prompt && !previous?.pane.prompt) hasNewlyBlockedAgent = true;
      if (tracked !== previous && !tracked.promptHead)
        void this.loadPromptHead(multiplexer, tracked);
    }

    const { containers, problems } = snapshot;
    const canCreateSession = multiplexer.canCreateSession(snapshot);
    this.updateSection({ containers, problems, paneKeysById, canCreateSession });
    if (hasNewlyBlockedAgent && this.hasCurrentSnapshot) this.listener.onAgentBlocked();
    this.hasCurrentSnapshot = true;
    this.listener.onChange();
  }

  private updateSection(changes: Partial<MultiplexerSection>): void {
    const section = { ...this.section, ...changes, isLoaded: true };
    if (!isEqual(section, this.section)) this.section = section;
  }

  private async loadPromptHead(multiplexer: Multiplexer, tracked: TrackedPane): Promise<void> {
    if (!tracked.agentState.prompt?.isDetailTruncated) return;
    const { key, prompt } = tracked.pane;
    const promptHead = await readPromptHead(multiplexer, tracked.snapshot).catch(() => undefined);
    const current = this.trackedPanes.get(key);
    if (!current || current.pane.prompt?.id !== prompt?.id) return;
    this.trackedPanes.set(key, setPromptHead(current, promptHead));
    this.listener.onChange();
  }
}
