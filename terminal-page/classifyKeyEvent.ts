import { isCharacterKey } from './encodeKey';

type KeyEvent = Pick<
  KeyboardEvent,
  'key' | 'keyCode' | 'shiftKey' | 'altKey' | 'ctrlKey' | 'metaKey'
>;

/** The `keyCode` of every key that an input method handles, which on Android is most of them. */
const INPUT_METHOD_KEY_CODE = 229;

/**
 * Decides who handles a key: `terminal` sends its bytes, `copy` copies the selection, and `browser`
 * leaves it to edit the hidden input, paste or trigger a system shortcut.
 */
export function classifyKeyEvent(event: KeyEvent): 'terminal' | 'copy' | 'browser' {
  const { key, shiftKey, altKey, ctrlKey, metaKey } = event;
  if (event.keyCode === INPUT_METHOD_KEY_CODE) return 'browser';

  const hasClipboardModifier = metaKey || (ctrlKey && shiftKey);
  if (hasClipboardModifier && key.toLowerCase() === 'c') return 'copy';
  if (hasClipboardModifier && key.toLowerCase() === 'v') return 'browser';
  if (metaKey || (shiftKey && key === 'Insert')) return 'browser';

  // Deleting from the field keeps it equal to what the keyboard believes it holds.
  if (key === 'Backspace' && !ctrlKey && !altKey) return 'browser';
  if (!isCharacterKey(key) || ctrlKey) return 'terminal';
  // Option and AltGr type characters such as `@` and `ß`, which differ from the key's own.
  const isOwnCharacter = key.toUpperCase() === String.fromCharCode(event.keyCode);
  return altKey && (isOwnCharacter || key === '.') ? 'terminal' : 'browser';
}
