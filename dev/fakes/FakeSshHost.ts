import { sleep } from '../../src/services/common/sleep';
import type { ExecResult, RemoteCommand, TerminalSize } from '../../src/services/ssh/SshTransport';
import type { HostKey, SshCredential } from '../../src/types/host';

/** Omitted fields mean exit code 0 and no output. */
type FakeExecHandler = (
  command: RemoteCommand,
) => Partial<ExecResult> | Promise<Partial<ExecResult>>;

/** The host's end of a stream or a PTY. */
export interface FakeHostChannel {
  /** The initial size of the PTY; undefined for `openChannel`. */
  size: TerminalSize | undefined;
  write(data: string | Uint8Array): void;
  exit(exitCode: number): void;
}

export interface FakeProcess {
  /** Receives each write of the client, decoded as UTF-8. */
  onInput?(text: string): void;
  onResize?(size: TerminalSize): void;
  /** Runs once when the channel ends for any reason, including `exit`. */
  onClose?(): void;
}

type FakeChannelHandler = (command: RemoteCommand, channel: FakeHostChannel) => FakeProcess;

export interface FakeConnection {
  drop(): void;
  onStallChange(): void;
}

const DEFAULT_HOST_KEY: HostKey = {
  keyType: 'ssh-ed25519',
  fingerprintSha256: 'SHA256:mVq3kT8zR1dXw7Yc0LhB5nPe9uJs2GfA6oKiD4tNbUE',
};
const REPLACEMENT_HOST_KEY: HostKey = {
  keyType: 'ssh-ed25519',
  fingerprintSha256: 'SHA256:7HcZx2Wq9LsE4rTbN0vKy6MdPj1FgU8aXo5iBn3RwCk',
};

/** An in-memory SSH server for `FakeSshTransport`. Its fields may be changed at any time. */
export class FakeSshHost {
  hostKey: HostKey;
  /** The credentials that log in. Undefined accepts every credential; an empty list refuses all. */
  acceptedCredentials: SshCredential[] | undefined;
  /** `timeout` never answers a connection attempt; `refuse` and `handshake` fail it at once. */
  connectFault: 'timeout' | 'refuse' | 'handshake' | undefined;
  isSftpAvailable = true;
  /** An upload stops halfway, until it times out or the connection ends. */
  shouldStallUploads = false;
  /** Delay of each request. At 0, the fake needs no timer to make progress. */
  latencyMs = 0;

  /** Keyed by `RemoteCommand.name`. A command without a handler exits with 127. */
  readonly execHandlers = new Map<string, FakeExecHandler>();
  /** Serves both `openChannel` and `openShell`. */
  readonly channelHandlers = new Map<string, FakeChannelHandler>();

  connectAttemptCount = 0;
  readonly authenticationAttempts: SshCredential[] = [];
  /** Every command that reached the host, in order. */
  readonly receivedCommands: RemoteCommand[] = [];
  readonly uploadedFiles = new Map<string, Uint8Array>();
  readonly connections = new Set<FakeConnection>();

  private resumeListeners: (() => void)[] | undefined;

  constructor(options: { hostKey?: HostKey; acceptedCredentials?: SshCredential[] } = {}) {
    this.hostKey = options.hostKey ?? DEFAULT_HOST_KEY;
    this.acceptedCredentials = options.acceptedCredentials;
  }

  get isStalled(): boolean {
    return this.resumeListeners !== undefined;
  }

  replaceHostKey(): void {
    this.hostKey = REPLACEMENT_HOST_KEY;
  }

  dropConnections(): void {
    this.connections.forEach((connection) => connection.drop());
  }

  /** Holds all traffic until `resume`. A connection drops after the dead-link timeout. */
  stall(): void {
    this.resumeListeners ??= [];
    this.connections.forEach((connection) => connection.onStallChange());
  }

  resume(): void {
    const listeners = this.resumeListeners ?? [];
    this.resumeListeners = undefined;
    listeners.forEach((listener) => listener());
    this.connections.forEach((connection) => connection.onStallChange());
  }

  /** Resolves when a message that is sent now would arrive. */
  async waitForDelivery(): Promise<void> {
    if (this.latencyMs > 0) await sleep(this.latencyMs);
    const listeners = this.resumeListeners;
    if (listeners) await new Promise<void>((resolve) => listeners.push(resolve));
  }
}
