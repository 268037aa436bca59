import { useEffect, useImperativeHandle } from 'react';

import type { TerminalHostProps } from '../../src/types/terminalHost';

/** Replaces the terminal page where no browser runs, and records what the app posts to it. */
export function createFakeTerminalPage() {
  const receivedMessages: string[] = [];
  const mountedListeners: TerminalHostProps['onMessage'][] = [];

  function Host({ ref, onMessage }: TerminalHostProps) {
    useImperativeHandle(ref, () => ({
      postMessage: (message) => receivedMessages.push(message),
      focus: () => {},
    }));
    useEffect(() => {
      mountedListeners.push(onMessage);
      return () => {
        mountedListeners.splice(mountedListeners.indexOf(onMessage), 1);
      };
    }, [onMessage]);
    return null;
  }

  /** Sends `message` to the app from the page that mounted last. */
  function sendMessage(message: string): void {
    const listener = mountedListeners.at(-1);
    if (!listener) throw new Error('No terminal page is mounted');
    listener(message);
  }

  return { Host, receivedMessages, sendMessage };
}
