import type { Pane, PaneKey } from '../../types/pane';
import type { Multiplexer, PaneSnapshot } from '../multiplexers/Multiplexer';
import type { SshTransport } from '../ssh/SshTransport';

export interface PaneTarget {
  multiplexer: Multiplexer;
  /** The latest snapshot of the pane, from which `pane` was derived. */
  snapshot: PaneSnapshot;
  pane: Pane;
}

/** The view of a `HostSession` that replies, chats and terminals work with. */
export interface SessionContext {
  /** Undefined unless the host is connected and the app is in the foreground. */
  getTransport(): SshTransport | undefined;
  /**
   * `unavailable` means that the pane cannot be reached now: there is no transport, or no snapshot
   * since connecting or resuming. `closed` means that a current snapshot lacks the pane.
   */
  getPaneTarget(paneKey: PaneKey): PaneTarget | 'unavailable' | 'closed';
  /** True after the user has left the session, when no reconnection is to be expected. */
  isClosed(): boolean;
  /** Resolves when the state reflects every change made before the call. Never rejects. */
  refresh(): Promise<void>;
  /** `listener` runs whenever a method above may return another value. Returns the disposer. */
  subscribe(listener: () => void): () => void;
}
