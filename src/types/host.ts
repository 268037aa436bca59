export const MULTIPLEXER_KINDS = ['herdr', 'tmux'] as const;
export type MultiplexerKind = (typeof MULTIPLEXER_KINDS)[number];

export type AuthMethod = 'key' | 'password';

/** Date fields of stored records are ISO 8601 strings. */
export interface Host {
  id: string;
  name: string;
  /** An IPv6 address is stored without brackets. */
  hostname: string;
  port: number;
  username: string;
  authMethod: AuthMethod;
  keyId?: string;
  /** Name of the keychain item that holds the password. */
  passwordRef?: string;
  startDir?: string;
  lastConnectedAt?: string;
  detected: MultiplexerKind[];
  /** A watched host stays connected while the app is in the foreground and unlocked. */
  isWatched: boolean;
  createdAt: string;
}

export interface HostKey {
  keyType: string;
  /** `SHA256:` followed by unpadded base64, as `ssh-keygen -l` prints it. */
  fingerprintSha256: string;
}

export interface KnownHostKey extends HostKey {
  hostId: string;
  firstSeenAt: string;
}

export interface SshKey {
  id: string;
  name: string;
  type: 'ed25519';
  /** OpenSSH one-line form. */
  publicKey: string;
  /** Name of the keychain item that holds the private key. */
  privateKeyRef: string;
  fingerprint: string;
  createdAt: string;
}

export type SshCredential =
  | { type: 'password'; password: string }
  /** `privateKey` is an unencrypted Ed25519 key in OpenSSH format. */
  | { type: 'key'; privateKey: string };
