export type SshErrorCode =
  /** The socket did not open, or the handshake did not finish within its timeout. */
  | 'unreachable'
  | 'handshakeFailed'
  | 'authenticationRefused'
  /** The call failed before its request was sent, so the host ran nothing. */
  | 'notStarted'
  /** The connection or channel ended after the request was sent; the command may have run. */
  | 'interrupted'
  /** The request was sent and did not finish within its timeout; the command may have run. */
  | 'timeout'
  | 'outputLimitExceeded'
  | 'uploadFailed';

export class SshError extends Error {
  readonly code: SshErrorCode;

  constructor(code: SshErrorCode, message: string) {
    super(message);
    this.name = 'SshError';
    this.code = code;
  }
}

export function hasSshErrorCode(error: unknown, code: SshErrorCode): boolean {
  return error instanceof SshError && error.code === code;
}
