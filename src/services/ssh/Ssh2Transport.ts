import type { HostKey, SshCredential } from '../../types/host';
import { CallRegistry, type Call } from './CallRegistry';
import { ChannelQueue, type ChannelKind } from './ChannelQueue';
import { createCommandLine } from './commandLine';
import { openSessionChannel } from './openSessionChannel';
import { runCommand } from './runCommand';
import { Ssh2Channel } from './Ssh2Channel';
import { Ssh2Connection } from './Ssh2Connection';
import { SshError } from './SshError';
import { CALL_TIMEOUT_MS, CONNECT_TIMEOUT_MS } from './sshLimits';
import type {
  ChannelListener,
  ConnectOptions,
  ExecOptions,
  ExecResult,
  RemoteCommand,
  ShellChannel,
  SshChannel,
  SshTransport,
  TerminalSize,
} from './SshTransport';
import type { OpenSocket } from './TcpSocket';
import { uploadFile } from './uploadFile';

/** Output in flight delays the effect of Ctrl-C. A phone decrypts this much in about 0.1 s. */
const PTY_WINDOW_BYTES = 128 * 1024;
/** Large enough that a snapshot needs no round trip to renew the window. */
const WINDOW_BYTES = 512 * 1024;

/** `SshTransport` on the ssh2 client, over any kind of socket. */
export class Ssh2Transport implements SshTransport {
  private readonly calls = new CallRegistry();
  private readonly queue = new ChannelQueue();
  private readonly streams = new Set<Ssh2Channel>();
  private readonly disconnectListeners: (() => void)[] = [];
  private connection: Ssh2Connection | undefined;
  private isClosed = false;

  constructor(private readonly openSocket: OpenSocket) {}

  connect(options: ConnectOptions): Promise<void> {
    return this.calls.run(
      { name: 'connect', timeoutMs: CONNECT_TIMEOUT_MS, abortCode: 'unreachable' },
      async (call) => {
        if (this.connection) throw new SshError('notStarted', 'connect was already called');
        call.onAbort(() => this.close());
        this.connection = new Ssh2Connection(this.openSocket, options, () => this.drop());
        await this.connection.exchangeKeys(call);
      },
    );
  }

  hostKey(): HostKey {
    const hostKey = this.connection?.hostKey;
    if (!hostKey) throw new SshError('notStarted', 'The transport is not connected');
    return hostKey;
  }

  authenticate(credential: SshCredential): Promise<void> {
    return this.calls.run({ name: 'authenticate', timeoutMs: CONNECT_TIMEOUT_MS }, async (call) => {
      if (!this.connection) throw new SshError('notStarted', 'The transport is not connected');
      call.markSent();
      await this.connection.authenticate(credential, () => {
        call.abort(
          new SshError('authenticationRefused', `The host refused the ${credential.type}`),
        );
        this.close();
      });
    });
  }

  exec(command: RemoteCommand, options: ExecOptions = {}): Promise<ExecResult> {
    const { timeoutMs = CALL_TIMEOUT_MS, isReply } = options;
    return this.calls.run({ name: command.name, timeoutMs }, async (call) => {
      const commandLine = createCommandLine(command, false);
      const channel = await this.openSession(isReply ? 'reply' : 'command', call, WINDOW_BYTES);
      return runCommand({ client: this.getClient(), channel, call }, command, commandLine);
    });
  }

  openChannel(command: RemoteCommand, listener: ChannelListener): Promise<SshChannel> {
    return this.openStream(command, undefined, listener);
  }

  openShell(
    command: RemoteCommand,
    size: TerminalSize,
    listener: ChannelListener,
  ): Promise<ShellChannel> {
    return this.openStream(command, size, listener);
  }

  sftpPut(path: string, bytes: Uint8Array, onProgress?: (fraction: number) => void): Promise<void> {
    return this.calls.run({ name: 'sftpPut', timeoutMs: CALL_TIMEOUT_MS }, async (call) => {
      const client = this.getClient();
      const releaseSlot = await this.queue.acquire('command', call);
      call.onAbort(releaseSlot);
      await uploadFile(client, call, { path, bytes, onProgress });
      releaseSlot();
    });
  }

  probe(timeoutMs: number): Promise<void> {
    return this.calls.run({ name: 'probe', timeoutMs }, async (call) => {
      const client = this.getClient();
      call.onAbort(() => this.drop());
      call.markSent();
      await new Promise<void>((resolve) => client.ping(() => resolve()));
    });
  }

  onDisconnect(listener: () => void): void {
    this.disconnectListeners.push(listener);
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.calls.close();
    this.streams.forEach((stream) => stream.close());
    this.connection?.close();
  }

  private drop(): void {
    if (this.isClosed) return;
    const streams = [...this.streams];
    this.streams.clear();
    this.close();
    if (this.connection?.hostKey) this.disconnectListeners.forEach((listener) => listener());
    streams.forEach((stream) => stream.end(undefined));
  }

  private getClient() {
    if (!this.connection?.isAuthenticated) {
      throw new SshError('notStarted', 'The user is not authenticated');
    }
    return this.connection.client;
  }

  private async openSession(kind: ChannelKind, call: Call, windowBytes: number) {
    const client = this.getClient();
    const releaseSlot = await this.queue.acquire(kind, call);
    return openSessionChannel(client, call, windowBytes, releaseSlot);
  }

  private openStream(
    command: RemoteCommand,
    size: TerminalSize | undefined,
    listener: ChannelListener,
  ): Promise<ShellChannel> {
    return this.calls.run({ name: command.name, timeoutMs: CALL_TIMEOUT_MS }, async (call) => {
      const commandLine = createCommandLine(command, size !== undefined);
      const channel = await this.openSession(
        'stream',
        call,
        size ? PTY_WINDOW_BYTES : WINDOW_BYTES,
      );
      const stream = new Ssh2Channel(channel, listener, () => this.streams.delete(stream));
      call.onAbort(() => stream.close());
      call.markSent();
      this.streams.add(stream);
      await stream.start(this.getClient(), commandLine, size);
      return stream;
    });
  }
}
