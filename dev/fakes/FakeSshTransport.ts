import { Buffer } from 'buffer';
import isEqual from 'fast-deep-equal';

import { MAX_EXEC_OUTPUT_BYTES } from '../../src/constants/limits';
import { CallRegistry, type Call } from '../../src/services/ssh/CallRegistry';
import { ChannelQueue, type ChannelKind } from '../../src/services/ssh/ChannelQueue';
import { SshError } from '../../src/services/ssh/SshError';
import {
  CALL_TIMEOUT_MS,
  CONNECT_TIMEOUT_MS,
  DEAD_LINK_TIMEOUT_MS,
} from '../../src/services/ssh/sshLimits';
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
} from '../../src/services/ssh/SshTransport';
import type { HostKey, SshCredential } from '../../src/types/host';
import { COMMAND_NOT_FOUND_EXIT_CODE, FakeSshChannel } from './FakeSshChannel';
import type { FakeConnection, FakeSshHost } from './FakeSshHost';

/** Connects to a `FakeSshHost`, with the timeouts and channel limits of the real transport. */
export class FakeSshTransport implements SshTransport {
  private readonly calls = new CallRegistry();
  private readonly queue = new ChannelQueue();
  private readonly channels = new Set<FakeSshChannel>();
  private readonly disconnectListeners: (() => void)[] = [];
  private readonly connection: FakeConnection = {
    drop: () => this.drop(),
    onStallChange: () => this.updateDeadLinkTimer(),
  };
  private session: { host: FakeSshHost; hostKey: HostKey } | undefined;
  private deadLinkTimer: ReturnType<typeof setTimeout> | undefined;
  private isAuthenticated = false;
  private isClosed = false;

  constructor(private readonly findHost: (hostname: string) => FakeSshHost | undefined) {}

  connect({ hostname }: ConnectOptions): Promise<void> {
    return this.calls.run(
      { name: 'connect', timeoutMs: CONNECT_TIMEOUT_MS, abortCode: 'unreachable' },
      async (call) => {
        const host = this.findHost(hostname);
        if (!host) throw new SshError('unreachable', `No fake host is named ${hostname}`);
        host.connectAttemptCount += 1;
        if (host.connectFault === 'refuse') throw new SshError('unreachable', 'Connection refused');
        if (host.connectFault === 'handshake') throw new SshError('handshakeFailed', 'No banner');
        if (host.connectFault === 'timeout') await new Promise<void>(call.onAbort);
        await this.sendRequest(host, call);
        this.session = { host, hostKey: host.hostKey };
        host.connections.add(this.connection);
      },
    );
  }

  hostKey(): HostKey {
    return this.getSession().hostKey;
  }

  authenticate(credential: SshCredential): Promise<void> {
    return this.calls.run({ name: 'authenticate', timeoutMs: CONNECT_TIMEOUT_MS }, async (call) => {
      const { host } = this.getSession();
      await this.sendRequest(host, call);
      host.authenticationAttempts.push(credential);
      if (host.acceptedCredentials?.every((accepted) => !isEqual(accepted, credential))) {
        call.abort(
          new SshError('authenticationRefused', `The host refused the ${credential.type}`),
        );
        return this.close();
      }
      this.isAuthenticated = true;
    });
  }

  exec(command: RemoteCommand, options: ExecOptions = {}): Promise<ExecResult> {
    const { timeoutMs = CALL_TIMEOUT_MS, isReply } = options;
    return this.calls.run({ name: command.name, timeoutMs }, async (call) => {
      const { host, release } = await this.startChannel(isReply ? 'reply' : 'command', call);
      host.receivedCommands.push(command);
      const handler = host.execHandlers.get(command.name);
      const output = handler ? await handler(command) : { exitCode: COMMAND_NOT_FOUND_EXIT_CODE };
      const result = { exitCode: 0, stdout: '', stderr: '', ...output };
      if (host.isStalled) await host.waitForDelivery();
      release();
      if (Buffer.byteLength(result.stdout + result.stderr) > MAX_EXEC_OUTPUT_BYTES) {
        throw new SshError('outputLimitExceeded', `Output exceeds ${MAX_EXEC_OUTPUT_BYTES} bytes`);
      }
      return result;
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
      const { host, release } = await this.startChannel('command', call);
      if (!host.isSftpAvailable || host.uploadedFiles.has(path)) {
        throw new SshError('uploadFailed', `Cannot create ${path}`);
      }
      for (const fraction of [0.5, 1]) {
        await this.sendRequest(host, call);
        onProgress?.(fraction);
        if (host.shouldStallUploads) await new Promise<void>(call.onAbort);
      }
      host.uploadedFiles.set(path, bytes);
      release();
    });
  }

  probe(timeoutMs: number): Promise<void> {
    return this.calls.run({ name: 'probe', timeoutMs }, async (call) => {
      call.onAbort(() => this.drop());
      await this.sendRequest(this.getSession().host, call);
    });
  }

  onDisconnect(listener: () => void): void {
    this.disconnectListeners.push(listener);
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.deadLinkTimer);
    this.session?.host.connections.delete(this.connection);
    this.calls.close();
    this.channels.forEach((channel) => channel.close());
  }

  private drop(): void {
    if (this.isClosed) return;
    const channels = [...this.channels];
    this.channels.clear();
    this.close();
    this.disconnectListeners.forEach((listener) => listener());
    channels.forEach((channel) => channel.end(undefined));
  }

  private updateDeadLinkTimer(): void {
    clearTimeout(this.deadLinkTimer);
    if (!this.session?.host.isStalled) return;
    this.deadLinkTimer = setTimeout(() => this.drop(), DEAD_LINK_TIMEOUT_MS);
  }

  private getSession() {
    if (!this.session) throw new SshError('notStarted', 'The transport is not connected');
    return this.session;
  }

  private async sendRequest(host: FakeSshHost, call: Call): Promise<void> {
    call.markSent();
    await host.waitForDelivery();
    if (call.isAborted) throw new SshError('interrupted', 'The call was aborted');
  }

  private async startChannel(kind: ChannelKind, call: Call) {
    if (!this.isAuthenticated) throw new SshError('notStarted', 'The user is not authenticated');
    const { host } = this.getSession();
    const release = await this.queue.acquire(kind, call);
    call.onAbort(release);
    await this.sendRequest(host, call);
    return { host, release };
  }

  private openStream(
    command: RemoteCommand,
    size: TerminalSize | undefined,
    listener: ChannelListener,
  ): Promise<ShellChannel> {
    return this.calls.run({ name: command.name, timeoutMs: CALL_TIMEOUT_MS }, async (call) => {
      const { host, release } = await this.startChannel('stream', call);
      host.receivedCommands.push(command);
      const channel = new FakeSshChannel(host, listener, () => {
        this.channels.delete(channel);
        release();
      });
      this.channels.add(channel);
      call.onAbort(() => channel.close());
      channel.start(command, size);
      return channel;
    });
  }
}
