import type { Ref } from 'react';

export interface TerminalHostHandle {
  postMessage(message: string): void;
  /** Gives the page's view the native focus, without which its input cannot open the keyboard. */
  focus(): void;
}

/** The properties of the component that shows the terminal page. */
export interface TerminalHostProps {
  ref: Ref<TerminalHostHandle>;
  html: string;
  backgroundColor: string;
  onMessage(message: string): void;
}
