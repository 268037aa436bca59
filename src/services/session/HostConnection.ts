import { createStore } from 'zustand/vanilla';

import type { ConnectionFailure, SessionState } from '../../types/session';
import type { SshTransport } from '../ssh/SshTransport';
import { ConnectionAttempt, type ConnectionDependencies } from './ConnectionAttempt';

const RECONNECT_DELAYS_MS = [1_000, 2_000, 4_000, 8_000, 16_000];
const PROBE_TIMEOUT_MS = 3_000;

/** Failures that another attempt may not repeat. Any other needs the user. */
const TRANSIENT_FAILURE_CODES: ConnectionFailure['code'][] = [
  'offline',
  'unreachable',
  'handshakeFailed',
  'detectionFailed',
  'connectionLost',
];

type ConnectionStatus = Pick<SessionState, 'connState' | 'failure' | 'untrustedHostKey'> & {
  /** Set while `connState` is `connected`. */
  transport?: SshTransport;
};

/** The connection state machine of one host. */
export class HostConnection {
  readonly store = createStore<ConnectionStatus>(() => ({ connState: 'closed' }));
  private attempt?: ConnectionAttempt;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryCount = 0;
  private isSuspended = false;
  private isProbing = false;

  constructor(
    private readonly hostId: string,
    private readonly dependencies: ConnectionDependencies,
  ) {}

  /** Starts a new connection, from any state. */
  connect(): void {
    this.transitionTo({ connState: 'connecting' });
    this.startAttempt();
  }

  /** Stores the key that the user was shown, then connects again and checks it like any other. */
  async trustHostKey(): Promise<void> {
    const { untrustedHostKey } = this.store.getState();
    if (!untrustedHostKey) return;
    const status: ConnectionStatus = { connState: 'verifying' };
    this.transitionTo(status);
    try {
      await this.dependencies.hostRepository.setKnownHostKey({
        ...untrustedHostKey,
        hostId: this.hostId,
        firstSeenAt: new Date().toISOString(),
      });
    } catch {
      if (this.store.getState() === status) this.fail({ code: 'storageFailed' });
      return;
    }
    if (this.store.getState() === status) this.startAttempt();
  }

  fail(failure: ConnectionFailure): void {
    this.transitionTo({ connState: 'failed', failure });
  }

  close(): void {
    this.transitionTo({ connState: 'closed' });
  }

  /** A suspended connection stays open, and makes no attempt until it resumes. */
  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    if (isSuspended) this.cancelAttempt();
    else this.restore();
  }

  /** Probes an open connection, or replaces a broken one without waiting for the next retry. */
  restore(): void {
    const { connState, failure, untrustedHostKey, transport } = this.store.getState();
    if (this.isSuspended || connState === 'closed' || untrustedHostKey) return;
    if (transport) {
      void this.probe(transport);
    } else if (!failure) {
      this.retryCount = 0;
      this.startAttempt();
    } else if (TRANSIENT_FAILURE_CODES.includes(failure.code)) {
      this.connect();
    }
  }

  private async probe(transport: SshTransport): Promise<void> {
    this.isProbing = true;
    // A failed probe drops the connection, which handleDisconnect receives.
    await transport.probe(PROBE_TIMEOUT_MS).catch(() => undefined);
    this.isProbing = false;
  }

  private startAttempt(): void {
    this.cancelAttempt();
    if (this.isSuspended) return;
    const host = this.dependencies.hostRepository.getHost(this.hostId);
    this.attempt = new ConnectionAttempt(host, this.dependencies, {
      onVerifying: () => {
        if (this.store.getState().connState !== 'connecting') return;
        this.store.setState({ connState: 'verifying' });
      },
      onUnknownHostKey: (untrustedHostKey) =>
        this.transitionTo({ connState: 'verifying', untrustedHostKey }),
      onAuthenticated: (transport) => {
        transport.onDisconnect(() => this.handleDisconnect());
        this.transitionTo({ connState: 'connected', transport });
      },
      onFailure: (failure) => this.handleAttemptFailure(failure),
    });
  }

  private handleDisconnect(): void {
    this.retryCount = 0;
    this.transitionTo({ connState: 'reconnecting' });
    if (this.isProbing) this.startAttempt();
    else this.scheduleRetry({ code: 'connectionLost' });
  }

  private handleAttemptFailure(failure: ConnectionFailure): void {
    const isReconnecting = this.store.getState().connState === 'reconnecting';
    if (isReconnecting && TRANSIENT_FAILURE_CODES.includes(failure.code)) {
      this.scheduleRetry(failure.code === 'offline' ? failure : { code: 'connectionLost' });
    } else {
      this.fail(failure);
    }
  }

  private scheduleRetry(finalFailure: ConnectionFailure): void {
    if (this.isSuspended) return;
    const delayMs = RECONNECT_DELAYS_MS[this.retryCount];
    if (delayMs === undefined) return this.fail(finalFailure);
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => this.startAttempt(), delayMs);
  }

  private cancelAttempt(): void {
    clearTimeout(this.retryTimer);
    this.attempt?.cancel();
    this.attempt = undefined;
  }

  private transitionTo(status: ConnectionStatus): void {
    const { transport } = this.store.getState();
    this.cancelAttempt();
    this.store.setState(status, true);
    transport?.close();
  }
}
