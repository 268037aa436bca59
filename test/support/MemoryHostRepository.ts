import { createNonce } from '../../src/services/common/createNonce';
import type { HostRepository } from '../../src/services/session/HostRepository';
import type {
  Host,
  HostKey,
  KnownHostKey,
  MultiplexerKind,
  SshCredential,
} from '../../src/types/host';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

export function createHost(fields: Partial<Host> = {}): Host {
  return {
    id: 'host-1',
    name: 'Workstation',
    hostname: 'studio.local',
    port: 22,
    username: 'dev',
    authMethod: 'password',
    passwordRef: 'password.1',
    detected: [],
    isWatched: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

/** Holds one host. */
export class MemoryHostRepository implements HostRepository {
  knownHostKey?: KnownHostKey;
  credentialReadCount = 0;
  private readonly deviceId = createNonce();

  constructor(
    public host: Host,
    public credential: SshCredential | undefined,
    trustedHostKey?: HostKey,
  ) {
    this.knownHostKey = trustedHostKey && {
      ...trustedHostKey,
      hostId: host.id,
      firstSeenAt: CREATED_AT,
    };
  }

  getHost(): Host {
    return this.host;
  }

  getKnownHostKey(): KnownHostKey | undefined {
    return this.knownHostKey;
  }

  async setKnownHostKey(knownHostKey: KnownHostKey): Promise<void> {
    this.knownHostKey = knownHostKey;
  }

  async readCredential(): Promise<SshCredential | undefined> {
    this.credentialReadCount += 1;
    return this.credential;
  }

  async recordConnection(_hostId: string, detected: MultiplexerKind[]): Promise<void> {
    this.host = { ...this.host, detected };
  }

  getDeviceId(): string {
    return this.deviceId;
  }
}
