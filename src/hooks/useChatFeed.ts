import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { ChatFeed } from '../services/chat/ChatFeed';
import type { SessionContext } from '../services/session/SessionContext';
import type { ChatState } from '../types/chat';
import type { PaneKey } from '../types/pane';

/** Reads the pane's conversation while the component is mounted. */
export function useChatFeed(
  session: SessionContext,
  paneKey: PaneKey,
): ChatState & { feed: ChatFeed } {
  const feed = useMemo(() => new ChatFeed(session, paneKey), [session, paneKey]);
  useEffect(() => {
    feed.start();
    return () => feed.dispose();
  }, [feed]);
  return { ...useStore(feed.store), feed };
}
