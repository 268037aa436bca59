import { z } from 'zod/v4';

import { MAX_REPLY_BYTES } from '../constants/limits';
import type { Draft, OutgoingMessage } from '../types/reply';

/** What the user has written to one pane and the agent has not yet received. */
export interface PaneDraft extends Draft {
  outgoingMessages: OutgoingMessage[];
}

// The schemas apply to reads and writes alike. Images stay in memory, and text is stored up to the
// size that can be sent, because Android cannot read an item of several megabytes. One character
// more keeps a text that was cut from being sent as if it were whole.
const textSchema = z.string().transform((text) => text.slice(0, MAX_REPLY_BYTES + 1));

const outgoingMessageSchema = z
  .object({
    id: z.string(),
    text: textSchema,
    deliveryState: z.enum(['sending', 'sent', 'notSent', 'unknown']),
  })
  .transform((message): OutgoingMessage => ({
    ...message,
    images: [],
    // If the app ends during a send, the message may or may not have arrived.
    deliveryState: message.deliveryState === 'sending' ? 'unknown' : message.deliveryState,
  }));

const paneDraftSchema = z
  .object({ text: textSchema, outgoingMessages: z.array(outgoingMessageSchema) })
  .transform(({ text, outgoingMessages }): PaneDraft => ({
    text,
    images: [],
    outgoingMessages: outgoingMessages.filter(
      (message) => message.deliveryState !== 'sent' && message.text !== '',
    ),
  }));

export const draftDataSchema = z.object({ drafts: z.record(z.string(), paneDraftSchema) });
