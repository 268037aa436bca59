import type { ReplyRejectionReason } from '../../types/reply';

/** Why a chip or a message was not sent, and what to do about it. */
export const REJECTION_TEXTS: Record<ReplyRejectionReason, string> = {
  promptChanged: 'The prompt changed. Check what it asks now.',
  inputBoxUnavailable: 'The agent is not taking text right now.',
  inputNotEmpty: 'An earlier text is still in the agent’s input box. Clear it in the terminal.',
  conflict: 'Another reply came first.',
  disconnected: 'There was no connection to the host.',
  textTooLong: 'The message is over 100 KB. Shorten it and send again.',
  uploadFailed: 'The image could not be uploaded.',
};
