import type { Buffer } from 'buffer';
import type { AuthenticationType, ConnectConfig, NextAuthHandler } from 'ssh2';
import Client from 'ssh2/lib/client.js';

import type { HostKey, SshCredential } from '../../types/host';
import { getFingerprint, getKeyType } from '../keys/publicKeyBlob';
import { getAlgorithms } from './algorithms';
import { Authenticator } from './Authenticator';
import type { Call } from './CallRegistry';
import { SocketStream } from './SocketStream';
import { SshError } from './SshError';
import type { ConnectOptions } from './SshTransport';
import { startKeepalive } from './startKeepalive';
import type { OpenSocket } from './TcpSocket';

/** The socket, key exchange, login and keepalive of one connection. */
export class Ssh2Connection {
  readonly client = new Client();
  /** Set once the host has proved that it holds the key. */
  hostKey: HostKey | undefined;
  isAuthenticated = false;

  private readonly stream: SocketStream;
  private hostKeyBlob: Buffer | undefined;
  private sendAuthRequest: NextAuthHandler | undefined;
  private authenticator: Authenticator | undefined;
  private stopKeepalive: (() => void) | undefined;

  /** `onEnd` can run several times, also after `close`. */
  constructor(
    openSocket: OpenSocket,
    private readonly options: ConnectOptions,
    private readonly onEnd: () => void,
  ) {
    this.stream = new SocketStream(openSocket, { hostname: options.hostname, port: options.port });
    // These events precede the `close` events of the channels, so no exec can appear to succeed.
    this.client.on('error', onEnd).on('end', onEnd).on('close', onEnd);
  }

  exchangeKeys(call: Call): Promise<void> {
    this.client.prependListener('error', (error: Error) => {
      if (this.stream.receivedByteCount === 0) return;
      call.abort(new SshError('handshakeFailed', error.message));
    });
    return new Promise((resolve) => {
      this.client.connect({
        // readable-stream implements the stream classes of Node.js under its own types.
        sock: this.stream as unknown as ConnectConfig['sock'],
        username: this.options.username,
        readyTimeout: 0,
        algorithms: getAlgorithms(this.options.preferredHostKeyType),
        // Runs before the signature is checked, and again on each rekey, which must keep the key.
        // It must stay synchronous: ssh2 takes a promise as acceptance.
        hostVerifier: (blob: Buffer) => (this.hostKeyBlob ??= blob).equals(blob),
        // First runs after the signature is checked. Nothing is sent until `sendRequest` is called.
        authHandler: (allowedMethods: AuthenticationType[] | null, _isPartial, sendRequest) => {
          if (this.authenticator) return this.authenticator.handleFailure(allowedMethods ?? []);
          const blob = this.hostKeyBlob;
          if (!blob) return this.onEnd();
          this.hostKey = { keyType: getKeyType(blob), fingerprintSha256: getFingerprint(blob) };
          this.sendAuthRequest = sendRequest;
          resolve();
        },
      });
    });
  }

  /** Calls `onRefused` synchronously, ahead of the disconnection that can accompany a refusal. */
  authenticate(credential: SshCredential, onRefused: () => void): Promise<void> {
    if (!this.sendAuthRequest || this.authenticator) {
      throw new SshError('notStarted', 'authenticate must be called once, after connect');
    }
    const { username } = this.options;
    const authenticator = new Authenticator(username, credential, this.sendAuthRequest, onRefused);
    this.authenticator = authenticator;

    // A numeric code is the reason in a disconnect message, which sshd sends at MaxAuthTries.
    const handleEnd = (error?: Error & { code?: unknown }) => {
      if (this.isAuthenticated) return;
      if (authenticator.hasFailedAttempt || typeof error?.code === 'number') onRefused();
    };
    this.client.prependListener('error', handleEnd).prependListener('end', handleEnd);
    this.client.on('change password', onRefused);

    return new Promise((resolve) => {
      this.client.once('ready', () => {
        this.isAuthenticated = true;
        this.startKeepalive();
        resolve();
      });
      authenticator.start();
    });
  }

  close(): void {
    this.stopKeepalive?.();
    if (this.hostKey) this.client.end();
    this.stream.destroy();
  }

  private startKeepalive(): void {
    if (this.stream.destroyed) return;
    this.stopKeepalive = startKeepalive({
      getReceivedByteCount: () => this.stream.receivedByteCount,
      sendPing: () => this.client.ping(() => {}),
      onDeadLink: this.onEnd,
    });
  }
}
