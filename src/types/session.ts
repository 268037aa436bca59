import type { HostKey, KnownHostKey, MultiplexerKind } from './host';
import type { Container, Pane, PaneKey } from './pane';

export type ConnectionState =
  'connecting' | 'verifying' | 'connected' | 'reconnecting' | 'failed' | 'closed';

export type ConnectionFailure =
  | { code: 'offline' }
  | { code: 'unreachable' }
  | { code: 'authenticationRefused' }
  | { code: 'secretMissing' }
  | { code: 'storageFailed' }
  /** The server speaks no SSH, shares no algorithm with the client or failed the key exchange. */
  | { code: 'handshakeFailed' }
  /** The login succeeded and the host did not run the detection command. */
  | { code: 'detectionFailed' }
  /** The connection dropped and every retry failed. */
  | { code: 'connectionLost' }
  | { code: 'hostKeyMismatch'; knownHostKey: KnownHostKey; offeredHostKey: HostKey };

export type MultiplexerProblemCode =
  'notRunning' | 'unsupportedVersion' | 'protocolMismatch' | 'malformedOutput' | 'commandFailed';

export interface MultiplexerProblem {
  code: MultiplexerProblemCode;
  /** The named server that the problem concerns, if the multiplexer has several. */
  serverName?: string;
  /** Set for `unsupportedVersion`. */
  versions?: { installed: string; minimum: string };
}

export interface MultiplexerSection {
  kind: MultiplexerKind;
  /** False until the first snapshot or its failure. */
  isLoaded: boolean;
  containers: Container[];
  /** Resolves the `paneIds` of `containers`. */
  paneKeysById: Record<string, PaneKey>;
  problems: MultiplexerProblem[];
  canCreateSession: boolean;
}

export interface SessionState {
  hostId: string;
  connState: ConnectionState;
  /** Set while `connState` is `failed`. */
  failure?: ConnectionFailure;
  /** Set while the user is asked to trust an unknown host key. */
  untrustedHostKey?: HostKey;
  /** Undefined until detection has finished; empty if the host has no multiplexer. */
  sections?: MultiplexerSection[];
  panes: Record<PaneKey, Pane>;
  /** True while `sections` and `panes` come from an earlier connection or foreground period. */
  isStale: boolean;
}
