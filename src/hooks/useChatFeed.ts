import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { ChatFeed } from '../services/chat/ChatFeed';
import type { SessionContext } from '../services/session/SessionContext';
import type { ChatState } from '../types/chat';
import type { PaneKey } from '../types/pane';

/**
 * Reads the pane's conversation while the screen has the focus. A feed holds one of the connection's
 * five streams, which chats that stay mounted in the navigation stack would use up.
 */
export function useChatFeed(
  session: SessionContext,
  paneKey: PaneKey,
): ChatState & { feed: ChatFeed } {
  const feed = useMemo(() => new ChatFeed(session, paneKey), [session, paneKey]);
  useFocusEffect(
    useCallback(() => {
      feed.start();
      return () => feed.dispose();
    }, [feed]),
  );
  return { ...useStore(feed.store), feed };
}
