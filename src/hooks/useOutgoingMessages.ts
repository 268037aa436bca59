import { useMemo } from 'react';
import { useStore } from 'zustand';

import { deliverMessage } from '../store/deliverMessage';
import { selectDraft } from '../store/draftStore';
import type { PaneKey } from '../types/pane';
import type { OutgoingMessage } from '../types/reply';
import { useDependencies } from './useDependencies';
import { useHostSession } from './useHostSession';
import { useStores } from './useStores';

export function useOutgoingMessages(hostId: string, paneKey: PaneKey) {
  const dependencies = useDependencies();
  const { draftStore } = useStores();
  const session = useHostSession(hostId);
  const messages = useStore(draftStore, (state) => selectDraft(state, paneKey).outgoingMessages);

  const actions = useMemo(() => {
    const getDraft = () => selectDraft(draftStore.getState(), paneKey);
    const deliver = (message: OutgoingMessage) =>
      void deliverMessage(draftStore, session.replies, paneKey, message);

    return {
      /** `promptId` names the prompt that the composer showed. */
      sendDraft(promptId: string | undefined) {
        const { text, images } = getDraft();
        if (text.trim() === '' && images.length === 0) return;
        const id = dependencies.createUuid();
        const message: OutgoingMessage = { id, text, images, promptId, deliveryState: 'sending' };
        draftStore.getState().addOutgoingMessage(paneKey, message);
        deliver(message);
      },
      /** The text answers only the prompt that it was written for; later it is a plain message. */
      retryMessage(id: string) {
        const message = getDraft().outgoingMessages.find((other) => other.id === id);
        if (message?.deliveryState !== 'notSent') return;
        const isPromptOpen =
          message.promptId === session.store.getState().panes[paneKey]?.prompt?.id;
        deliver(isPromptOpen ? message : { ...message, promptId: undefined });
      },
      editMessage: (id: string) => draftStore.getState().editOutgoingMessage(paneKey, id),
      removeMessage: (id: string) => draftStore.getState().removeOutgoingMessage(paneKey, id),
    };
  }, [dependencies, draftStore, paneKey, session]);

  return { messages, ...actions };
}
