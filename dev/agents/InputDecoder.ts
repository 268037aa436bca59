import type { AgentInput, InputKey } from './agentTypes';

export const PASTE_START = '\x1b[200~';
export const PASTE_END = '\x1b[201~';

const KEYS_BY_SEQUENCE: Record<string, InputKey> = {
  '\r': 'Enter',
  '\x1b': 'Escape',
  '\t': 'Tab',
  '\x1b[Z': 'ShiftTab',
  '\x7f': 'Backspace',
  '\x1b[A': 'Up',
  '\x1b[B': 'Down',
  '\x1b[C': 'Right',
  '\x1b[D': 'Left',
  '\x1b[1;2D': 'ShiftLeft',
  '\x1b[1;2C': 'ShiftRight',
  '\x03': 'CtrlC',
  '\x04': 'CtrlD',
  '\x0c': 'CtrlL',
  '\x15': 'CtrlU',
};

// A run of text, a control sequence, or one control character.
const TOKEN_PATTERN = /((?:\P{Cc}|\n)+)|\x1b\[[0-?]*[@-~]|\p{Cc}/uy;

export function encodeKey(key: string): string {
  return Object.keys(KEYS_BY_SEQUENCE).find((entry) => KEYS_BY_SEQUENCE[entry] === key) ?? key;
}

/** Splits terminal input into keys, text and bracketed pastes. A paste may span several chunks. */
export class InputDecoder {
  private pendingPaste?: string;

  decode(chunk: string): AgentInput[] {
    const data = (this.pendingPaste ?? '') + chunk;
    const inputs: AgentInput[] = [];
    this.pendingPaste = undefined;
    let index = 0;
    while (index < data.length) {
      if (data.startsWith(PASTE_START, index)) {
        const endIndex = data.indexOf(PASTE_END, index);
        if (endIndex === -1) {
          this.pendingPaste = data.slice(index);
          break;
        }
        const text = data.slice(index + PASTE_START.length, endIndex).replace(/\r\n?/g, '\n');
        inputs.push({ type: 'paste', text });
        index = endIndex + PASTE_END.length;
        continue;
      }
      TOKEN_PATTERN.lastIndex = index;
      const [token, text] = TOKEN_PATTERN.exec(data) ?? [data.charAt(index)];
      const key = KEYS_BY_SEQUENCE[token];
      if (text) inputs.push({ type: 'text', text });
      else if (key) inputs.push({ type: 'key', key });
      index += token.length;
    }
    return inputs;
  }
}

export function isKey(input: AgentInput, ...keys: InputKey[]): boolean {
  return input.type === 'key' && keys.includes(input.key);
}

/** Returns the content of a text field after `input`. */
export function editText(text: string, input: AgentInput): string {
  if (input.type !== 'key') return text + input.text;
  if (input.key === 'CtrlU') return '';
  return input.key === 'Backspace' ? Array.from(text).slice(0, -1).join('') : text;
}
