/** A byte order mark, and every control character except tab, line feed and carriage return. */
const UNSAFE_CHARACTERS = /\uFEFF|[^\P{Cc}\t\n\r]/gu;

/**
 * Returns the input for pasting `text`. It holds no escape character other than those of the
 * brackets, so the text cannot end the paste and run as keystrokes.
 */
export function encodePaste(text: string, isBracketedPasteMode: boolean): string {
  const data = text.replace(UNSAFE_CHARACTERS, '').replace(/\r?\n/g, '\r');
  return isBracketedPasteMode && data !== '' ? `\x1b[200~${data}\x1b[201~` : data;
}
