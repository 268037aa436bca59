import type { AgentStatus } from '../../types/agent';
import type { MultiplexerKind } from '../../types/host';
import type { Container, PaneDescription } from '../../types/pane';
import type { WriteStep } from '../../types/paneWrite';
import type { MultiplexerProblem } from '../../types/session';
import type { SshTransport, TerminalSize } from '../ssh/SshTransport';

export interface PaneCapture {
  screenText: string;
  /** The token of the pane's latest write. Always empty if the multiplexer stores no tokens. */
  replyToken: string;
}

export interface PaneSnapshot extends PaneDescription, PaneCapture {
  /** Differs between runs of the multiplexer's server, which reuses pane ids after a restart. */
  serverId: string;
  /** The title that the program set, which agents use as a status signal. */
  terminalTitle: string;
  /** The absolute working directory. */
  path: string;
  /** The pane's process has ended and the multiplexer keeps the pane. */
  isDead: boolean;
  /** The status according to the multiplexer or the agent's own state file. */
  reportedStatus?: Exclude<AgentStatus, 'exited'>;
}

/**
 * `screenText` is the visible screen of a pane that has an agent, and empty for other panes. A
 * watcher does not update it when only a working agent's spinner or timer changes.
 */
export interface MultiplexerSnapshot {
  containers: Container[];
  /** One entry per pane id. Panes that were blocked earlier come first, where that is known. */
  panes: PaneSnapshot[];
  problems: MultiplexerProblem[];
}

export interface SnapshotListener {
  /** Receives complete snapshots. Unchanged panes should keep their object identity. */
  onSnapshot(snapshot: MultiplexerSnapshot): void;
  /** Called once if the watcher fails or its channel closes, but not after `close`. */
  onEnd(): void;
}

export interface SnapshotWatcher {
  /** Resolves once every change made before the call is delivered, or once the watcher has ended. */
  refresh(): Promise<void>;
  close(): void;
}

export interface ReplyTokens {
  /** The token of the capture that the step was planned from. */
  expectedToken: string;
  /** A new nonce, stored in the pane together with the write. */
  newToken: string;
}

export type WriteOutcome =
  | 'written'
  /** The guard failed or the pane is gone; nothing was written. */
  | 'screenChanged'
  /** Another write came first, or the pane's input is disabled; nothing was written. */
  | 'conflict';

export type TerminalEndReason =
  | 'paneClosed'
  /** The attachment ended and the pane may still exist. */
  | 'detached'
  /** Another client controls the pane; attach again with `shouldTakeOver`. */
  | 'inUse'
  | 'disconnected';

export interface TerminalListener {
  onData(bytes: Uint8Array): void;
  /** Called once, but not after `close`. */
  onEnd(reason: TerminalEndReason): void;
}

export interface AttachOptions {
  size: TerminalSize;
  shouldTakeOver: boolean;
}

export interface TerminalAttachment {
  write(data: string): void;
  resize(size: TerminalSize): void;
  /**
   * Scrolls the pane on the host; a negative `lineCount` moves into history. Undefined if the
   * emulator scrolls by itself. The next `write` returns to the live screen.
   */
  scroll?: (lineCount: number) => void;
  pause(): void;
  resume(): void;
  /** Detaches, and restores whatever attaching changed on the host. */
  close(): void;
}

/**
 * Methods reject with an `SshError` if the transport fails and with a `MultiplexerError` if the
 * multiplexer refuses. A `startDirectory` may begin with `~`.
 */
export interface Multiplexer {
  readonly kind: MultiplexerKind;
  /** Reads the tree and every agent's screen in one exec. Unusable output becomes a problem. */
  readSnapshot(): Promise<MultiplexerSnapshot>;
  /** Opens one channel that delivers a first snapshot, and another on each change. */
  watchSnapshots(listener: SnapshotListener): Promise<SnapshotWatcher>;
  /** Reads the screen, preceded by up to `historyLineCount` lines of history. */
  capturePane(paneId: string, historyLineCount?: number): Promise<PaneCapture>;
  /** Lists the ids of the pane's processes, which identify an agent's transcript. */
  listProcessIds(paneId: string): Promise<number[]>;
  /**
   * Checks the guard and writes the input in one exec, which after a paste also gives the agent time
   * to take it. After a rejection the outcome is unknown.
   */
  writeToPane(paneId: string, step: WriteStep, tokens: ReplyTokens): Promise<WriteOutcome>;
  /** Determines whether an interrupted write reached the pane, and prevents it from doing so later. */
  resolveWrite(paneId: string, tokens: ReplyTokens): Promise<'written' | 'notWritten' | 'unknown'>;
  attachTerminal(
    paneId: string,
    options: AttachOptions,
    listener: TerminalListener,
  ): Promise<TerminalAttachment>;
  /** Ends what this device's earlier connections left running. Spares this connection's channels. */
  removeStaleClients(): Promise<void>;
  renamePane(paneId: string, title: string): Promise<void>;
  closePane(paneId: string): Promise<void>;
  /** Splits `paneId`, or creates a window or tab if there is no room. Returns the new pane's id. */
  createPane(paneId: string, startDirectory?: string): Promise<string>;
  /** True if `createSession` can succeed in the state that `snapshot` describes. */
  canCreateSession(snapshot: MultiplexerSnapshot): boolean;
  /** Creates a session or workspace. Returns the id of its pane. */
  createSession(startDirectory?: string): Promise<string>;
}

export interface MultiplexerOptions {
  transport: SshTransport;
  /** Absolute paths of the installed binaries, in order of preference; never empty. */
  binaryPaths: string[];
  /** A random alphanumeric id that is constant for one saved host of one installation of the app. */
  deviceId: string;
}

export type MultiplexerErrorCode = 'paneNotFound' | 'directoryNotFound' | 'commandFailed';

export class MultiplexerError extends Error {
  readonly code: MultiplexerErrorCode;

  constructor(code: MultiplexerErrorCode, message: string) {
    super(message);
    this.name = 'MultiplexerError';
    this.code = code;
  }
}
