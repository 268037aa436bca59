import type { ReplyRejectionReason, ReplyResult } from '../../types/reply';
import { showErrorMessage } from '../common/showMessage';

const REJECTION_MESSAGES: Record<ReplyRejectionReason, [title: string, detail: string]> = {
  promptChanged: ['The prompt changed', 'Your answer was not sent. Check what it asks now.'],
  inputBoxUnavailable: ['Not sent', 'The agent is showing a dialog or a menu.'],
  inputNotEmpty: [
    'Not sent',
    'An earlier text is still in the agent’s input box. Clear it in the terminal.',
  ],
  conflict: ['Not sent', 'Another answer reached this agent first.'],
  disconnected: ['Not sent', 'The host is not connected. Try again when it is back.'],
  textTooLong: ['Message too long', 'A message can be up to 100 KB. Shorten it and send again.'],
  uploadFailed: ['Not sent', 'The image could not be uploaded.'],
};

export function showReplyRejection(reason: ReplyRejectionReason): void {
  showErrorMessage(...REJECTION_MESSAGES[reason]);
}

/** Tells the user about a reply that was not sent, or may not have been. */
export function showReplyResult(result: ReplyResult): void {
  if (result.status === 'rejected') showReplyRejection(result.reason);
  if (result.status === 'unknown') {
    showErrorMessage(
      'The connection dropped',
      'Your answer may have arrived. If it did not, the prompt will still be here.',
    );
  }
}
