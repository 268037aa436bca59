/** The fields of a `KeyboardEvent` that determine its bytes. */
export interface KeyStroke {
  key: string;
  code?: string;
  shiftKey?: boolean;
  altKey?: boolean;
  ctrlKey?: boolean;
}

const ESC = '\x1b';
export const DEL = '\x7f';

const CURSOR_KEY_FINALS = new Map(
  Object.entries({
    ArrowUp: 'A',
    ArrowDown: 'B',
    ArrowRight: 'C',
    ArrowLeft: 'D',
    End: 'F',
    Home: 'H',
  }),
);

const FUNCTION_KEY_FINALS = new Map(Object.entries({ F1: 'P', F2: 'Q', F3: 'R', F4: 'S' }));

const TILDE_KEY_CODES = new Map(
  Object.entries({
    Insert: 2,
    Delete: 3,
    PageUp: 5,
    PageDown: 6,
    F5: 15,
    F6: 17,
    F7: 18,
    F8: 19,
    F9: 20,
    F10: 21,
    F11: 23,
    F12: 24,
  }),
);

/** The Ctrl chords of xterm that are not a character's code with its upper bits cleared. */
const CONTROL_ALIASES = new Map(
  Object.entries({
    ' ': '\x00',
    '2': '\x00',
    '3': ESC,
    '4': '\x1c',
    '5': '\x1d',
    '6': '\x1e',
    '7': '\x1f',
    '8': DEL,
    '-': '\x1f',
    '/': '\x1f',
    '?': DEL,
  }),
);

/** Returns the key's character if it has no control code. */
function encodeControlChord({ key, code = '' }: KeyStroke): string {
  // On a layout without Latin letters, the key's position decides, so that Ctrl-C still exists.
  const character = /^[ -~]$/.test(key) ? key : (/^Key([A-Z])$/.exec(code)?.[1] ?? key);
  if (/^[@-~]$/.test(character)) return String.fromCharCode(character.charCodeAt(0) & 0x1f);
  return CONTROL_ALIASES.get(character) ?? character;
}

function encodeSequenceKey(stroke: KeyStroke, isApplicationCursorMode: boolean) {
  const { key, shiftKey, altKey, ctrlKey } = stroke;
  const modifierMask = (shiftKey ? 1 : 0) + (altKey ? 2 : 0) + (ctrlKey ? 4 : 0);
  const modifierParameter = modifierMask === 0 ? '' : `;${modifierMask + 1}`;

  const tildeCode = TILDE_KEY_CODES.get(key);
  if (tildeCode) return `${ESC}[${tildeCode}${modifierParameter}~`;

  const final = CURSOR_KEY_FINALS.get(key) ?? FUNCTION_KEY_FINALS.get(key);
  if (!final) return undefined;
  if (modifierParameter) return `${ESC}[1${modifierParameter}${final}`;
  const usesSingleShift = isApplicationCursorMode || FUNCTION_KEY_FINALS.has(key);
  return `${ESC}${usesSingleShift ? 'O' : '['}${final}`;
}

function encodeCharacterKey(stroke: KeyStroke): string | undefined {
  const { key, shiftKey, ctrlKey } = stroke;
  switch (key) {
    case 'Enter':
      return '\r';
    case 'Escape':
      return ESC;
    case 'Tab':
      return shiftKey ? `${ESC}[Z` : '\t';
    case 'Backspace':
      return ctrlKey ? '\b' : DEL;
    default:
      if (!isCharacterKey(key)) return undefined;
      return ctrlKey ? encodeControlChord(stroke) : key;
  }
}

/** Distinguishes a key that types a character from a named key, such as `Enter`. */
export function isCharacterKey(key: string): boolean {
  return Array.from(key).length === 1;
}

/** Returns what xterm sends for `stroke`, or undefined for a key that sends nothing. */
export function encodeKey(stroke: KeyStroke, isApplicationCursorMode: boolean): string | undefined {
  const sequence = encodeSequenceKey(stroke, isApplicationCursorMode);
  if (sequence) return sequence;
  const data = encodeCharacterKey(stroke);
  return data !== undefined && stroke.altKey ? ESC + data : data;
}
