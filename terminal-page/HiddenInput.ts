import { postToApp } from './appBridge';
import { appendElement } from './appendElement';
import { classifyKeyEvent } from './classifyKeyEvent';
import { diffInput, INPUT_PADDING } from './diffInput';
import type { InputEncoder } from './InputEncoder';

const ATTRIBUTES = {
  'aria-label': 'Terminal input',
  autocapitalize: 'none',
  autocomplete: 'off',
  autocorrect: 'off',
  spellcheck: 'false',
  writingsuggestions: 'false',
};

/**
 * The field that receives the keyboard. xterm.js's own sends nothing until a composition ends, and
 * Android keyboards compose every word; this one sends each change of its value at once.
 */
export class HiddenInput {
  private readonly element = appendElement(document.body, 'textarea', 'hidden-input');
  private sentValue = INPUT_PADDING;
  private isComposing = false;
  private needsReset = false;

  constructor(private readonly encoder: InputEncoder) {
    const { element } = this;
    for (const [name, value] of Object.entries(ATTRIBUTES)) element.setAttribute(name, value);
    this.reset();

    element.addEventListener('keydown', (event) => this.handleKeyDown(event));
    element.addEventListener('paste', (event) => this.handlePaste(event));
    element.addEventListener('input', (event) => {
      // WebKit deletes the composed text and inserts it again when it commits.
      const { inputType } = event as InputEvent;
      if (inputType !== 'deleteCompositionText') this.sendChange();
    });
    element.addEventListener('compositionstart', () => (this.isComposing = true));
    element.addEventListener('compositionend', () => {
      this.isComposing = false;
      // The committed text may reach the field only after this event.
      setTimeout(() => this.sendChange());
    });
    element.addEventListener('focus', () => this.handleFocusChange(true));
    element.addEventListener('blur', () => this.handleFocusChange(false));
    document.addEventListener('selectionchange', () => this.moveCaretToEnd());
  }

  isFocused(): boolean {
    return document.activeElement === this.element;
  }

  setFocused(isFocused: boolean): void {
    if (isFocused) this.element.focus({ preventScroll: true });
    else this.element.blur();
  }

  /**
   * Forgets the typed text, so that the keyboard cannot correct text that the host's cursor has
   * left. It waits for a composition to end, or the keyboard would insert that text again.
   */
  reset(): void {
    this.needsReset = this.isComposing;
    if (this.isComposing) return;
    this.sentValue = INPUT_PADDING;
    this.element.value = INPUT_PADDING;
  }

  private sendChange(): void {
    const { value } = this.element;
    const edit = diffInput(this.sentValue, value);
    const isPlainText = !this.encoder.isControlArmed && !edit.insertedText.includes('\n');
    this.sentValue = value;
    this.encoder.sendEdit(edit);
    if (this.needsReset || !isPlainText || !value.startsWith(INPUT_PADDING)) this.reset();
  }

  private handleKeyDown(event: KeyboardEvent): void {
    const handler = classifyKeyEvent(event);
    if (handler === 'copy') {
      event.preventDefault();
      postToApp({ type: 'copyRequested' });
    } else if (handler === 'terminal' && this.encoder.sendKey(event)) {
      event.preventDefault();
      this.reset();
    }
  }

  private handlePaste(event: ClipboardEvent): void {
    event.preventDefault();
    this.encoder.sendPaste(event.clipboardData?.getData('text/plain') ?? '');
    this.reset();
  }

  private handleFocusChange(isFocused: boolean): void {
    this.isComposing = false;
    this.reset();
    postToApp({ type: 'inputFocusChanged', isFocused });
  }

  /** A swipe on the space bar moves the field's caret, but not the host's cursor. */
  private moveCaretToEnd(): void {
    const { selectionStart, value } = this.element;
    if (this.isFocused() && !this.isComposing && selectionStart !== value.length) {
      this.element.setSelectionRange(value.length, value.length);
    }
  }
}
