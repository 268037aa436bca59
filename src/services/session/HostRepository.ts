import type { Host, KnownHostKey, MultiplexerKind, SshCredential } from '../../types/host';

/** The stored data that a session reads and updates. */
export interface HostRepository {
  /** Throws if no host has `hostId`. */
  getHost(hostId: string): Host;
  getKnownHostKey(hostId: string): KnownHostKey | undefined;
  setKnownHostKey(knownHostKey: KnownHostKey): Promise<void>;
  /** Reads the keychain. Undefined if the secret is missing. */
  readCredential(host: Host): Promise<SshCredential | undefined>;
  recordConnection(hostId: string, detected: MultiplexerKind[]): Promise<void>;
  getDeviceId(): string;
}
