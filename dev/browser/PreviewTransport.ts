import { SshError } from '../../src/services/ssh/SshError';
import type { ConnectOptions, SshTransport } from '../../src/services/ssh/SshTransport';

/** Chooses its implementation in `connect`, when the hostname is known, and delegates to it. */
export class PreviewTransport implements SshTransport {
  private delegate?: SshTransport;
  private isClosed = false;
  private readonly disconnectListeners: (() => void)[] = [];

  constructor(private readonly createDelegate: (hostname: string) => Promise<SshTransport>) {}

  async connect(options: ConnectOptions): Promise<void> {
    const delegate = await this.createDelegate(options.hostname);
    if (this.isClosed) throw new SshError('unreachable', 'The transport was closed');
    this.delegate = delegate;
    delegate.onDisconnect(() => this.disconnectListeners.forEach((listener) => listener()));
    await delegate.connect(options);
  }

  hostKey: SshTransport['hostKey'] = () => this.getDelegate().hostKey();
  authenticate: SshTransport['authenticate'] = async (...args) =>
    this.getDelegate().authenticate(...args);
  exec: SshTransport['exec'] = async (...args) => this.getDelegate().exec(...args);
  openChannel: SshTransport['openChannel'] = async (...args) =>
    this.getDelegate().openChannel(...args);
  openShell: SshTransport['openShell'] = async (...args) => this.getDelegate().openShell(...args);
  sftpPut: SshTransport['sftpPut'] = async (...args) => this.getDelegate().sftpPut(...args);
  probe: SshTransport['probe'] = async (...args) => this.getDelegate().probe(...args);

  onDisconnect(listener: () => void): void {
    this.disconnectListeners.push(listener);
  }

  close(): void {
    this.isClosed = true;
    this.delegate?.close();
  }

  private getDelegate(): SshTransport {
    if (!this.delegate) throw new SshError('notStarted', 'The transport is not connected');
    return this.delegate;
  }
}
