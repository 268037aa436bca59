import type { IModes } from '@xterm/xterm';

import { MAX_PASTE_LENGTH } from '../src/types/terminalMessages';
import type { InputEdit } from './diffInput';
import { DEL, encodeKey, type KeyStroke } from './encodeKey';
import { encodePaste } from './encodePaste';

interface InputTarget {
  readonly modes: Pick<IModes, 'applicationCursorKeysMode' | 'bracketedPasteMode'>;
  input(data: string): void;
}

interface InputEncoderListener {
  onControlDisarmed(): void;
  onPasteRefused(): void;
}

/** Turns keys, edits and pastes into terminal input, and applies an armed Ctrl to the next key. */
export class InputEncoder {
  isControlArmed = false;

  constructor(
    private readonly target: InputTarget,
    private readonly listener: InputEncoderListener,
  ) {}

  /** Returns false if the key sends nothing, as a modifier does. */
  sendKey({ key, code, shiftKey, altKey, ctrlKey }: KeyStroke): boolean {
    const data = encodeKey(
      { key, code, shiftKey, altKey, ctrlKey: ctrlKey || this.isControlArmed },
      this.target.modes.applicationCursorKeysMode,
    );
    if (data === undefined) return false;
    this.target.input(data);
    this.disarmControl();
    return true;
  }

  sendEdit({ backspaceCount, insertedText }: InputEdit): void {
    if (backspaceCount > 0) this.target.input(DEL.repeat(backspaceCount));
    const [firstCharacter, ...otherCharacters] = insertedText;

    if (firstCharacter === undefined) {
      if (backspaceCount > 0) this.disarmControl();
    } else if (insertedText === '\n') {
      this.sendKey({ key: 'Enter' });
    } else if (/\p{Cc}/u.test(insertedText)) {
      // A keyboard's own clipboard inserts its text without a paste event.
      this.sendPaste(insertedText);
    } else if (this.isControlArmed) {
      this.sendKey({ key: firstCharacter });
      if (otherCharacters.length > 0) this.target.input(otherCharacters.join(''));
    } else {
      this.target.input(insertedText);
    }
  }

  sendPaste(text: string): void {
    this.disarmControl();
    if (text.length > MAX_PASTE_LENGTH) {
      this.listener.onPasteRefused();
      return;
    }
    const data = encodePaste(text, this.target.modes.bracketedPasteMode);
    if (data !== '') this.target.input(data);
  }

  private disarmControl(): void {
    if (!this.isControlArmed) return;
    this.isControlArmed = false;
    this.listener.onControlDisarmed();
  }
}
