export type LoginShell = 'bash' | 'zsh' | 'fish';

export type HostKeyType = 'ed25519' | 'ecdsa-256' | 'ecdsa-384' | 'ecdsa-521' | 'rsa-2048';

export interface SshdFixtureOptions {
  /** Defaults to the account's own shell. sshd delivers no signal to a command under any other. */
  loginShell?: LoginShell;
  /** Makes the shell's startup files print text. Defaults to true if `loginShell` is given. */
  hasNoisyStartupFiles?: boolean;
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
