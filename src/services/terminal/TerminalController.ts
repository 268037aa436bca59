import { Buffer } from 'buffer';
import { createStore } from 'zustand/vanilla';

import type { PaneKey } from '../../types/pane';
import type { Settings } from '../../types/settings';
import type { TerminalHostHandle } from '../../types/terminalHost';
import { MAX_PASTE_LENGTH, parsePageMessage, type AppMessage } from '../../types/terminalMessages';
import { OutputBatcher } from './OutputBatcher';
import { TerminalSession, type TerminalContext } from './TerminalSession';

/** CAN aborts a partial escape sequence, and RIS resets the screen and every mode. */
const RESET_SEQUENCE = Buffer.from('\x18\x1bc');

export interface TerminalPageState {
  isControlArmed: boolean;
  isInputFocused: boolean;
  selectedText: string;
}

/** Requests from the page that need the rest of the app. */
export type TerminalPageRequest =
  { type: 'pinch'; fontSize: number } | { type: 'copyRequested' } | { type: 'pasteRefused' };

type Appearance = Pick<Settings, 'theme' | 'fontSize'>;

const INITIAL_STATE: TerminalPageState = {
  isControlArmed: false,
  isInputFocused: false,
  selectedText: '',
};

/** The app's end of the terminal page's protocol. It connects the page to a `TerminalSession`. */
export class TerminalController {
  readonly store = createStore<TerminalPageState>()(() => INITIAL_STATE);
  readonly session: TerminalSession;
  private host: TerminalHostHandle | null = null;
  private batcher = this.createBatcher();
  private appearance: Appearance | undefined;
  private isPageLoaded = false;

  constructor(context: TerminalContext, paneKey: PaneKey | undefined) {
    this.session = new TerminalSession(context, paneKey, {
      clear: () => {
        this.batcher.clear();
        this.batcher.push(RESET_SEQUENCE);
      },
      write: (bytes) => this.batcher.push(bytes),
      setHostScrolling: (isEnabled) => this.post({ type: 'setHostScrolling', isEnabled }),
    });
  }

  setHost(host: TerminalHostHandle | null): void {
    this.host = host;
  }

  /** Handles a message of the page, and returns it if the caller has to. */
  handleMessage(json: string): TerminalPageRequest | void {
    const message = parsePageMessage(json);
    switch (message?.type) {
      case 'loaded':
        return this.handlePageLoad();
      case 'resize':
        return this.session.setSize({
          columnCount: message.columnCount,
          rowCount: message.rowCount,
        });
      case 'input':
        return this.session.write(message.data);
      case 'outputParsed':
        return this.batcher.acknowledge();
      case 'scroll':
        return this.session.scroll(message.lineCount);
      case 'controlDisarmed':
        return this.store.setState({ isControlArmed: false });
      case 'inputFocusChanged':
        return this.store.setState({ isInputFocused: message.isFocused });
      case 'selectionChanged':
        return this.store.setState({ selectedText: message.text });
      default:
        return message;
    }
  }

  setAppearance({ theme, fontSize }: Appearance): void {
    this.appearance = { theme, fontSize };
    this.post({ type: 'setAppearance', theme, fontSize });
  }

  /** `key` is a value of `KeyboardEvent.key`. */
  pressKey(key: string, shiftKey = false): void {
    this.post({ type: 'pressKey', key, shiftKey });
  }

  /** Arming also opens the keyboard, from which the next key usually comes. */
  toggleControl(): void {
    const isArmed = !this.store.getState().isControlArmed;
    this.post({ type: 'setControlArmed', isArmed });
    if (isArmed) this.setInputFocused(true);
    this.store.setState({ isControlArmed: isArmed });
  }

  /** Shows or hides the keyboard. */
  setInputFocused(isFocused: boolean): void {
    if (isFocused) this.host?.focus();
    this.post({ type: 'setInputFocused', isFocused });
  }

  paste(text: string): void {
    // One character over the limit makes the page refuse, and spares the bridge the rest.
    this.post({ type: 'paste', text: text.slice(0, MAX_PASTE_LENGTH + 1) });
  }

  clearSelection(): void {
    this.post({ type: 'clearSelection' });
  }

  /** A second load follows the death of the WebView's process, and starts with an empty screen. */
  private handlePageLoad(): void {
    this.isPageLoaded = true;
    this.session.setSize(undefined);
    this.session.setPaused(false);
    this.batcher = this.createBatcher();
    this.store.setState(INITIAL_STATE);
    if (this.appearance) this.setAppearance(this.appearance);
  }

  private createBatcher(): OutputBatcher {
    return new OutputBatcher({
      onBatch: (bytes) => this.post({ type: 'output', base64: bytes.toString('base64') }),
      onPausedChange: (isPaused) => this.session.setPaused(isPaused),
    });
  }

  private post(message: AppMessage): void {
    if (this.isPageLoaded) this.host?.postMessage(JSON.stringify(message));
  }
}
