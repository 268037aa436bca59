export type ReplyRejectionReason =
  /** The prompt that the user saw is no longer on screen. */
  | 'promptChanged'
  /** The agent's input box is not on screen: a dialog or menu is open, or the agent exited. */
  | 'inputBoxUnavailable'
  /** Another reply to the pane is running or came first, or the pane's input is disabled. */
  | 'conflict'
  /** The input box holds an earlier message together with other text, or could not be cleared. */
  | 'inputNotEmpty'
  | 'disconnected'
  | 'textTooLong'
  | 'uploadFailed';

export type SettledReplyResult =
  { status: 'sent' } | { status: 'rejected'; reason: ReplyRejectionReason };

export type ReplyResult =
  | SettledReplyResult
  | {
      status: 'unknown';
      /** Settles after reconnecting; undefined if the host cannot tell. Never rejects. */
      resolution: Promise<SettledReplyResult | undefined>;
    };

export interface ImageAttachment {
  /** A URI that `<Image>` can show. */
  previewUri: string;
  pngBytes: Uint8Array;
}

export interface Draft {
  text: string;
  images: ImageAttachment[];
}

export type DeliveryState = 'sending' | 'sent' | 'notSent' | 'unknown';

/** A message from the composer that has not appeared in the transcript. */
export interface OutgoingMessage extends Draft {
  id: string;
  /** The prompt that was open when the user sent the message. */
  promptId?: string;
  deliveryState: DeliveryState;
  rejectionReason?: ReplyRejectionReason;
  /** From 0 to 1, while images upload. */
  uploadProgress?: number;
}
