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
  /**
   * Marks what this device leaves running through one saved host. Two saved hosts can name the same
   * account, and with one id each would end the other's channels as stale.
   */
  getDeviceId(hostId: string): string;
}
