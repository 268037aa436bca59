import type { HostKey, SshCredential } from '../../types/host';

/**
 * A program to run on the host. `script` is a constant POSIX script, so variable data travels only
 * in `args` and `stdin`. The transport runs `sh -c SCRIPT NAME ARGUMENT…`.
 */
export interface RemoteCommand {
  name: string;
  script: string;
  args: readonly string[];
  /** Written by `exec` before it closes standard input. */
  stdin?: string;
}

export interface ConnectOptions {
  hostname: string;
  port: number;
  username: string;
  /** The type of the stored host key, which the client offers first. */
  preferredHostKeyType?: string;
}

export interface ExecOptions {
  timeoutMs?: number;
  /** Allows the call to use the channel that is reserved for replies. */
  isReply?: boolean;
}

export interface ExecResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

export interface ChannelListener {
  onData(bytes: Uint8Array): void;
  /**
   * Called once, unless the caller closed the channel. `exitCode` is undefined if the command was
   * killed or the connection dropped.
   */
  onClose(exitCode: number | undefined): void;
}

export interface SshChannel {
  write(data: string | Uint8Array): void;
  /** Stops `onData`, which applies SSH flow control to the command. */
  pause(): void;
  resume(): void;
  /** Sends EOF and closes the channel. The listener is not called again. */
  close(): void;
}

export interface TerminalSize {
  columnCount: number;
  rowCount: number;
}

export interface ShellChannel extends SshChannel {
  resize(size: TerminalSize): void;
}

/**
 * One SSH connection; an instance connects once. Every method that returns a promise has a timeout
 * and rejects with an `SshError`. Text that the login shell's startup files print never reaches
 * `stdout` or `onData`.
 */
export interface SshTransport {
  /** Resolves after the key exchange, with the host's signature verified and no credential sent. */
  connect(options: ConnectOptions): Promise<void>;
  /** Valid after `connect`. */
  hostKey(): HostKey;
  authenticate(credential: SshCredential): Promise<void>;
  exec(command: RemoteCommand, options?: ExecOptions): Promise<ExecResult>;
  /** Streams a command's standard output, without a PTY. Standard input stays open. */
  openChannel(command: RemoteCommand, listener: ChannelListener): Promise<SshChannel>;
  /** Runs a command in an `xterm-256color` PTY. */
  openShell(
    command: RemoteCommand,
    size: TerminalSize,
    listener: ChannelListener,
  ): Promise<ShellChannel>;
  /** Creates `path` with mode 0600; fails if it exists. `onProgress` receives a value in 0..1. */
  sftpPut(path: string, bytes: Uint8Array, onProgress?: (fraction: number) => void): Promise<void>;
  /** Makes one round trip. Without a response in `timeoutMs`, it drops the connection and rejects. */
  probe(timeoutMs: number): Promise<void>;
  /** `listener` runs once if the connection ends for any reason other than `close`. */
  onDisconnect(listener: () => void): void;
  /** Ends the connection in any state and rejects pending calls. Idempotent. */
  close(): void;
}
