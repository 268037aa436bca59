import isEqual from 'fast-deep-equal';

import type { Host } from '../../types/host';
import type { SessionState } from '../../types/session';
import { HostSession, type SessionDependencies } from './HostSession';

interface SessionEntry {
  session: HostSession;
  host: Host;
  /** The number of screens that show the session. */
  openCount: number;
}

/**
 * Owns one `HostSession` per host. A session is connected while a screen shows it, while its host
 * is watched, and until its running replies have finished.
 */
export class SessionManager {
  private readonly entries = new Map<string, SessionEntry>();
  private readonly unsubscribeFromNetwork: () => void;
  private isSuspended = false;

  constructor(
    private readonly dependencies: SessionDependencies,
    private readonly onSessionChange: (state: SessionState) => void,
  ) {
    this.unsubscribeFromNetwork = dependencies.networkMonitor.subscribe(() => {
      for (const { session } of this.entries.values()) session.connection.restore();
    });
  }

  /** Brings the sessions in line with the stored hosts. */
  setHosts(hosts: Host[]): void {
    const hostIds = new Set(hosts.map(({ id }) => id));
    for (const [hostId, { session }] of this.entries) {
      if (hostIds.has(hostId)) continue;
      this.entries.delete(hostId);
      session.connection.close();
      session.replies.dispose();
    }
    for (const host of hosts) {
      const entry = this.entries.get(host.id) ?? this.createEntry(host);
      const hasLoginChanged = !isEqual(getLogin(entry.host), getLogin(host));
      entry.host = host;
      if (hasLoginChanged && !entry.session.isClosed()) entry.session.connection.connect();
      this.updateConnection(entry);
    }
  }

  /** Throws if `hostId` was not among the hosts of the last `setHosts`. */
  getSession(hostId: string): HostSession {
    return this.getEntry(hostId).session;
  }

  /** Connects, or reuses a watched host's connection. Returns the function that leaves again. */
  openSession(hostId: string): () => void {
    const entry = this.getEntry(hostId);
    const { connection, store } = entry.session;
    if (entry.openCount === 0 && store.getState().connState === 'failed') connection.connect();
    entry.openCount += 1;
    this.updateConnection(entry);
    return () => {
      entry.openCount -= 1;
      this.updateConnection(entry);
    };
  }

  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    for (const { session } of this.entries.values()) session.setSuspended(isSuspended);
  }

  dispose(): void {
    this.unsubscribeFromNetwork();
    this.setHosts([]);
  }

  private getEntry(hostId: string): SessionEntry {
    const entry = this.entries.get(hostId);
    if (!entry) throw new Error(`No session exists for hostId ${hostId}`);
    return entry;
  }

  private createEntry(host: Host): SessionEntry {
    const session = new HostSession(host.id, this.dependencies);
    const entry = { session, host, openCount: 0 };
    this.entries.set(host.id, entry);
    session.setSuspended(this.isSuspended);
    session.store.subscribe(this.onSessionChange);
    session.replies.store.subscribe(() => this.updateConnection(entry));
    return entry;
  }

  private updateConnection({ session, host, openCount }: SessionEntry): void {
    if (!this.entries.has(host.id)) return;
    const isNeeded = openCount > 0 || host.isWatched;
    const isReplying = session.replies.store.getState().pendingPaneKeys.length > 0;
    if (isNeeded && session.isClosed()) session.connection.connect();
    if (!isNeeded && !isReplying && !session.isClosed()) session.connection.close();
  }
}

function getLogin({ hostname, port, username, keyId, passwordRef }: Host) {
  return { hostname, port, username, keyId, passwordRef };
}
