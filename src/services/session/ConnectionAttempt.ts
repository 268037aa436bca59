import type { NetworkMonitor } from '../../types/dependencies';
import type { Host, HostKey } from '../../types/host';
import type { ConnectionFailure } from '../../types/session';
import { hasSshErrorCode } from '../ssh/SshError';
import { CONNECT_TIMEOUT_MS } from '../ssh/sshLimits';
import type { SshTransport } from '../ssh/SshTransport';
import type { HostRepository } from './HostRepository';

export interface ConnectionDependencies {
  createSshTransport(): Promise<SshTransport>;
  networkMonitor: NetworkMonitor;
  hostRepository: HostRepository;
}

/** An attempt ends with exactly one of the last three calls, unless it is cancelled. */
interface AttemptListener {
  onVerifying(): void;
  onUnknownHostKey(hostKey: HostKey): void;
  onAuthenticated(transport: SshTransport): void;
  onFailure(failure: ConnectionFailure): void;
}

/**
 * One attempt to connect, check the host key and authenticate, within `CONNECT_TIMEOUT_MS`. An
 * unknown host key ends the attempt, so no timeout runs while the user reads the fingerprint.
 */
export class ConnectionAttempt {
  private transport?: SshTransport;
  private isFinished = false;
  private readonly timeoutTimer: ReturnType<typeof setTimeout>;

  constructor(
    private readonly host: Host,
    private readonly dependencies: ConnectionDependencies,
    private readonly listener: AttemptListener,
  ) {
    this.timeoutTimer = setTimeout(() => this.fail({ code: 'unreachable' }), CONNECT_TIMEOUT_MS);
    this.connect().catch((error: unknown) => this.fail(classifyError(error)));
  }

  cancel(): void {
    if (this.finish()) this.transport?.close();
  }

  private async connect(): Promise<void> {
    const { networkMonitor, hostRepository } = this.dependencies;
    const { id, hostname, port, username } = this.host;
    if (!(await networkMonitor.isConnected())) return this.fail({ code: 'offline' });

    const transport = await this.dependencies.createSshTransport();
    if (this.isFinished) return transport.close();
    this.transport = transport;

    const knownHostKey = hostRepository.getKnownHostKey(id);
    const preferredHostKeyType = knownHostKey?.keyType;
    await transport.connect({ hostname, port, username, preferredHostKeyType });
    if (this.isFinished) return;

    this.listener.onVerifying();
    const offeredHostKey = transport.hostKey();
    if (!knownHostKey) {
      this.cancel();
      return this.listener.onUnknownHostKey(offeredHostKey);
    }
    if (offeredHostKey.fingerprintSha256 !== knownHostKey.fingerprintSha256) {
      return this.fail({ code: 'hostKeyMismatch', knownHostKey, offeredHostKey });
    }
    await this.authenticate(transport);
  }

  private async authenticate(transport: SshTransport): Promise<void> {
    const credential = await this.dependencies.hostRepository
      .readCredential(this.host)
      .catch(() => this.fail({ code: 'storageFailed' }));
    if (this.isFinished) return;
    if (!credential) return this.fail({ code: 'secretMissing' });

    await transport.authenticate(credential);
    if (this.finish()) this.listener.onAuthenticated(transport);
  }

  private fail(failure: ConnectionFailure): void {
    if (this.isFinished) return;
    this.cancel();
    this.listener.onFailure(failure);
  }

  /** Returns false if the attempt had already finished. */
  private finish(): boolean {
    if (this.isFinished) return false;
    this.isFinished = true;
    clearTimeout(this.timeoutTimer);
    return true;
  }
}

function classifyError(error: unknown): ConnectionFailure {
  if (hasSshErrorCode(error, 'authenticationRefused')) return { code: 'authenticationRefused' };
  if (hasSshErrorCode(error, 'handshakeFailed')) return { code: 'handshakeFailed' };
  return { code: 'unreachable' };
}
