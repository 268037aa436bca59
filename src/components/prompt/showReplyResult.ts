import type { ReplyRejectionReason, ReplyResult } from '../../types/reply';
import { showErrorMessage } from '../common/showMessage';
import { REJECTION_TEXTS } from './rejectionTexts';

export function showReplyRejection(reason: ReplyRejectionReason): void {
  showErrorMessage('Not sent', REJECTION_TEXTS[reason]);
}

/** Tells the user about a reply that was not sent, or may not have been. */
export function showReplyResult(result: ReplyResult): void {
  if (result.status === 'rejected') showReplyRejection(result.reason);
  if (result.status === 'unknown') {
    showErrorMessage(
      'The connection dropped',
      'Your tap may have arrived. Check the agent once the host is back.',
    );
  }
}
