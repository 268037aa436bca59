import type { ReplyRejectionReason } from '../../types/reply';
import type { ReplyTokens } from '../multiplexers/Multiplexer';

/** Ends a reply before the write that would have submitted it. */
export class ReplyRejectedError extends Error {
  constructor(readonly reason: ReplyRejectionReason) {
    super(`Reply rejected with reason ${reason}`);
    this.name = 'ReplyRejectedError';
  }
}

/** A write was requested and its outcome did not arrive. */
export class WriteInterruptedError extends Error {
  constructor(
    readonly tokens: ReplyTokens,
    /** True if the write was the one that submits the reply. */
    readonly isFinal: boolean,
  ) {
    super(`Write with token ${tokens.newToken} has an unknown outcome`);
    this.name = 'WriteInterruptedError';
  }
}
