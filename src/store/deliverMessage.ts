import type { ReplyService } from '../services/replies/ReplyService';
import type { PaneKey } from '../types/pane';
import type { OutgoingMessage, ReplyResult } from '../types/reply';
import type { DraftStore } from './draftStore';

/** Sends an outgoing message and records each change of its delivery state in `draftStore`. */
export async function deliverMessage(
  draftStore: DraftStore,
  replies: ReplyService,
  paneKey: PaneKey,
  message: OutgoingMessage,
): Promise<void> {
  const updateMessage = (changes: Partial<OutgoingMessage>) =>
    draftStore.getState().updateOutgoingMessage(paneKey, message.id, changes);

  updateMessage({ deliveryState: 'sending', rejectionReason: undefined });
  const result = await replies.sendMessage(paneKey, message, {
    promptId: message.promptId,
    onUploadProgress: (uploadProgress) => updateMessage({ uploadProgress }),
  });
  updateMessage({ ...toDelivery(result), uploadProgress: undefined });

  const resolvedResult = result.status === 'unknown' && (await result.resolution);
  if (resolvedResult) updateMessage(toDelivery(resolvedResult));
}

function toDelivery(result: ReplyResult): Partial<OutgoingMessage> {
  return result.status === 'rejected'
    ? { deliveryState: 'notSent', rejectionReason: result.reason }
    : { deliveryState: result.status };
}
