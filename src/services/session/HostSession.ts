import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MultiplexerKind } from '../../types/host';
import type { PaneKey } from '../../types/pane';
import type { SessionState } from '../../types/session';
import { detectMultiplexers } from '../multiplexers/detectMultiplexers';
import type { Multiplexer } from '../multiplexers/Multiplexer';
import { ReplyService } from '../replies/ReplyService';
import { SshError } from '../ssh/SshError';
import type { SshTransport } from '../ssh/SshTransport';
import type { ConnectionDependencies } from './ConnectionAttempt';
import { createClosedSessionState } from './createClosedSessionState';
import { HostConnection } from './HostConnection';
import { LostConnectionCleaner } from './LostConnectionCleaner';
import { parsePaneKey } from './paneKey';
import { PaneTracker } from './PaneTracker';
import type { PaneTarget, SessionContext } from './SessionContext';

export interface SessionDependencies extends ConnectionDependencies {
  createUuid(): string;
  onAgentBlocked(): void;
}

/** The connection, panes and replies of one host. It can be closed and connected repeatedly. */
export class HostSession implements SessionContext {
  readonly store: StoreApi<SessionState>;
  readonly connection: HostConnection;
  readonly replies: ReplyService;
  /** The number of screens that show each pane. */
  private readonly openCounts = new Map<PaneKey, number>();
  private readonly lostConnectionCleaner = new LostConnectionCleaner();
  private trackers?: PaneTracker[];
  /** The current connection and, once detected, its multiplexers. */
  private link?: { transport: SshTransport; multiplexers?: Multiplexer[]; isCleanedUp: boolean };
  private isSuspended = false;

  constructor(
    readonly hostId: string,
    private readonly dependencies: SessionDependencies,
  ) {
    this.store = createStore(() => createClosedSessionState(hostId));
    this.connection = new HostConnection(hostId, dependencies);
    this.connection.store.subscribe(({ transport }) => this.handleConnectionChange(transport));
    this.replies = new ReplyService(this, dependencies.createUuid);
  }

  /** A suspended session keeps its connection and runs nothing on the host. */
  setSuspended(isSuspended: boolean): void {
    if (isSuspended === this.isSuspended) return;
    this.isSuspended = isSuspended;
    this.connection.setSuspended(isSuspended);
    this.restartTrackers();
  }

  getTransport(): SshTransport | undefined {
    return this.isSuspended ? undefined : this.link?.transport;
  }

  getPaneTarget(paneKey: PaneKey): PaneTarget | 'unavailable' | 'closed' {
    // A terminal that attached before the cleanup would have its layout undone by it.
    if (!this.link?.isCleanedUp) return 'unavailable';
    const tracker = this.findTracker(parsePaneKey(paneKey).multiplexerKind);
    return tracker?.getPaneTarget(paneKey) ?? 'closed';
  }

  isClosed(): boolean {
    return this.store.getState().connState === 'closed';
  }

  subscribe(listener: () => void): () => void {
    return this.store.subscribe(listener);
  }

  async refresh(): Promise<void> {
    if (this.link?.multiplexers?.length === 0) await this.setUpLink();
    await Promise.all(this.trackers?.map((tracker) => tracker.refresh()) ?? []);
  }

  /** Keeps the pane from being marked as done until the returned function is called. */
  markPaneOpen(paneKey: PaneKey): () => void {
    const addOpenCount = (change: number) =>
      this.openCounts.set(paneKey, (this.openCounts.get(paneKey) ?? 0) + change);
    addOpenCount(1);
    this.trackers?.forEach((tracker) => tracker.clearUnseenCompletion(paneKey));
    return () => addOpenCount(-1);
  }

  getStartDirectory(): string | undefined {
    return this.dependencies.hostRepository.getHost(this.hostId).startDir;
  }

  async renamePane(paneKey: PaneKey, title: string): Promise<void> {
    const { multiplexer, pane } = this.requirePaneTarget(paneKey);
    await multiplexer.renamePane(pane.id, title);
    await this.refresh();
  }

  async closePane(paneKey: PaneKey): Promise<void> {
    const { multiplexer, pane } = this.requirePaneTarget(paneKey);
    await multiplexer.closePane(pane.id);
    await this.refresh();
  }

  async createPane(paneKey: PaneKey): Promise<PaneKey> {
    const { multiplexer, pane } = this.requirePaneTarget(paneKey);
    const paneId = await multiplexer.createPane(pane.id, this.getStartDirectory());
    return this.resolvePaneKey(multiplexer.kind, paneId);
  }

  async createSession(kind: MultiplexerKind): Promise<PaneKey> {
    const multiplexer = this.findTracker(kind)?.multiplexer;
    if (!multiplexer) throw new SshError('notStarted', `Multiplexer ${kind} is unavailable`);
    return this.resolvePaneKey(kind, await multiplexer.createSession(this.getStartDirectory()));
  }

  private findTracker(kind: string): PaneTracker | undefined {
    return this.trackers?.find((tracker) => tracker.section.kind === kind);
  }

  private requirePaneTarget(paneKey: PaneKey): PaneTarget {
    const target = this.getPaneTarget(paneKey);
    if (typeof target === 'string')
      throw new SshError('notStarted', `Pane ${paneKey} is ${target}`);
    return target;
  }

  private async resolvePaneKey(kind: MultiplexerKind, paneId: string): Promise<PaneKey> {
    await this.refresh();
    const paneKey = this.findTracker(kind)?.section.paneKeysById[paneId];
    if (!paneKey) throw new Error(`Pane ${paneId} is missing from the ${kind} snapshot`);
    return paneKey;
  }

  private handleConnectionChange(transport: SshTransport | undefined): void {
    this.link = transport && { transport, isCleanedUp: false };
    this.restartTrackers();
    void this.setUpLink();
  }

  private async setUpLink(): Promise<void> {
    const { link } = this;
    if (!link) return;
    const { hostRepository } = this.dependencies;
    const multiplexers = await detectMultiplexers(
      link.transport,
      hostRepository.getDeviceId(this.hostId),
    ).catch(() => undefined);
    if (this.link !== link) return;
    if (!multiplexers) return this.connection.fail({ code: 'detectionFailed' });

    link.multiplexers = multiplexers;
    const kinds = multiplexers.map(({ kind }) => kind);
    this.trackers = kinds.map((kind) => this.findTracker(kind) ?? this.createTracker(kind));
    this.restartTrackers();

    // The session works even if these fail, and the next connection repeats them.
    void hostRepository.recordConnection(this.hostId, kinds).catch(() => undefined);
    await Promise.allSettled([
      this.lostConnectionCleaner.endPreviousConnection(link.transport),
      ...multiplexers.map((multiplexer) => multiplexer.removeStaleClients()),
    ]);
    link.isCleanedUp = true;
    this.publishState();
  }

  private createTracker(kind: MultiplexerKind): PaneTracker {
    return new PaneTracker(this.hostId, kind, {
      onChange: () => this.publishState(),
      onAgentBlocked: this.dependencies.onAgentBlocked,
      isPaneOpen: (paneKey) => (this.openCounts.get(paneKey) ?? 0) > 0,
    });
  }

  private restartTrackers(): void {
    this.trackers?.forEach((tracker) => tracker.stop());
    if (!this.isSuspended) {
      for (const multiplexer of this.link?.multiplexers ?? []) {
        this.findTracker(multiplexer.kind)?.start(multiplexer);
      }
    }
    this.publishState();
  }

  private publishState(): void {
    const { connState, failure, untrustedHostKey } = this.connection.store.getState();
    const { trackers = [] } = this;
    const previous = this.store.getState();
    const sections = this.trackers?.map(({ section }) => section);
    const paneEntries = trackers.flatMap((tracker) => tracker.listPanes());
    const panes = Object.fromEntries(paneEntries.map((pane) => [pane.key, pane]));
    const hasCurrentData = trackers.length === 0 || trackers.some(({ isCurrent }) => isCurrent);
    this.store.setState({
      connState,
      failure,
      untrustedHostKey,
      sections: shallow(sections, previous.sections) ? previous.sections : sections,
      panes: shallow(panes, previous.panes) ? previous.panes : panes,
      isStale: !(this.link?.isCleanedUp && hasCurrentData),
    });
  }
}
