import { useEffect, useEffectEvent, useMemo } from 'react';

import { DeliveryTracker } from '../services/chat/DeliveryTracker';
import { isSlashCommand } from '../services/replies/replyText';
import type { SessionContext } from '../services/session/SessionContext';
import type { ChatContent } from '../types/chat';
import type { OutgoingMessage } from '../types/reply';

const UNRECORDED_MESSAGE_TIMEOUT_MS = 2_000;
const IDLE_AGENT_TIMEOUT_MS = 15_000;

// An outgoing message outlives the screen that sent it, and so must the record of what preceded it.
const trackerBySession = new WeakMap<SessionContext, DeliveryTracker>();

function getTracker(session: SessionContext): DeliveryTracker {
  const tracker = trackerBySession.get(session) ?? new DeliveryTracker();
  trackerBySession.set(session, tracker);
  return tracker;
}

interface ChatDeliveryOptions {
  session: SessionContext;
  content: ChatContent;
  outgoingMessages: readonly OutgoingMessage[];
  /** The agent is in a turn, during which it may hold a message without recording it. */
  isAgentBusy: boolean;
  onMessageDelivered(id: string): void;
}

/** Reports the outgoing messages that need no bubble of their own any more, and returns the rest. */
export function useChatDelivery(options: ChatDeliveryOptions): OutgoingMessage[] {
  const { session, content, outgoingMessages, isAgentBusy } = options;
  const reportDelivery = useEffectEvent((id: string) => options.onMessageDelivered(id));

  // Matching during the render keeps a message from showing twice for one frame. It is idempotent.
  const deliveredIds = useMemo(
    () => getTracker(session).findDeliveredIds(outgoingMessages, content),
    [session, outgoingMessages, content],
  );
  useEffect(() => {
    for (const id of deliveredIds) reportDelivery(id);
  }, [deliveredIds]);

  // Slash commands are not always recorded, and captured lines hold no records at all.
  const isCapture = content.kind === 'capture';
  useEffect(() => {
    const timers = outgoingMessages.flatMap(({ id, text, deliveryState }) => {
      const isUnrecorded = isCapture || isSlashCommand(text);
      if (deliveryState !== 'sent' || (isAgentBusy && !isUnrecorded)) return [];
      const timeoutMs = isUnrecorded ? UNRECORDED_MESSAGE_TIMEOUT_MS : IDLE_AGENT_TIMEOUT_MS;
      return [setTimeout(() => reportDelivery(id), timeoutMs)];
    });
    return () => timers.forEach(clearTimeout);
  }, [outgoingMessages, isCapture, isAgentBusy]);

  return outgoingMessages.filter(({ id }) => !deliveredIds.includes(id));
}
