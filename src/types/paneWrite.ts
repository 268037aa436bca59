export type Digit = '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';

export type KeyName =
  | Digit
  | 'Enter'
  | 'Escape'
  | 'Tab'
  | 'ShiftTab'
  | 'Up'
  | 'Down'
  | 'Left'
  | 'Right'
  | 'ShiftLeft'
  | 'CtrlU';

/** A condition on the pane's screen, which the host checks in the command that writes. */
export type WriteGuard =
  /** The normalized screen ends with exactly these lines (see `normalizeScreen`). */
  | { type: 'prompt'; block: string }
  /** The agent's input box shows. Both patterns are POSIX extended regular expressions. */
  | { type: 'inputBox'; inputBoxPattern: string; dialogPattern: string };

export type PaneInput =
  | { type: 'key'; key: KeyName }
  /** `text` is non-empty and holds no control character other than line feed and tab. */
  | { type: 'paste'; text: string };

export interface WriteStep {
  guard: WriteGuard;
  input: PaneInput;
}
