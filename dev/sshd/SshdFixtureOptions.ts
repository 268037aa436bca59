export type LoginShell = 'bash' | 'zsh' | 'fish';

export type HostKeyType = 'ed25519' | 'ecdsa-256' | 'ecdsa-384' | 'ecdsa-521' | 'rsa-2048';

export interface SshdFixtureOptions {
  /**
   * Defaults to the account's own shell. If it is given, the shell's startup file prints text, and
   * sshd delivers no signal to a command.
   */
  loginShell?: LoginShell;
  /** Replaces the directories that follow `binDirectory` in the PATH of commands. */
  pathDirectories?: string[];
  banner?: string;
  /** Defaults to true. */
  hasSftp?: boolean;
  /** Defaults to Ed25519. */
  hostKeyType?: HostKeyType;
  /** Lines for sshd_config, which take precedence over the fixture's own. */
  configLines?: string[];
}
