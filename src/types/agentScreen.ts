import type { AgentMode, AgentStatus, PromptContent } from './agent';
import type { KeyName } from './paneWrite';

/** The field of a dialog that takes a typed answer. */
export interface DialogTextField {
  /** Empty while the field shows its placeholder. */
  text: string;
  /** The option that the cursor must be on; undefined if the field stands alone. */
  optionIndex?: number;
}

/** The state of a dialog that decides which key answers it. */
export interface DialogControls {
  /** The number that each option shows. Empty if options are chosen with arrows and Enter. */
  optionNumbers: number[];
  /** An index into the options, or their count if the cursor is on a row below them. */
  cursorIndex: number;
  /** Set while a digit would not choose an option: the key that moves the focus toward the list. */
  focusKey?: KeyName;
  /** The cursor index at which Enter ends a multi-select question. If undefined, Right ends it. */
  submitButtonIndex?: number;
  textField?: DialogTextField;
}

export interface Dialog {
  prompt: PromptContent;
  controls: DialogControls;
  /** Equal for one prompt at any width, cursor row, checkbox state and countdown. */
  identity: string;
  /** The index of the dialog's first line in the parsed lines. */
  startIndex: number;
}

/** What an agent's own parser reads from a screen. */
export interface ScreenState {
  status: Exclude<AgentStatus, 'exited'>;
  mode?: AgentMode;
  dialog?: Dialog;
  /** The text in the agent's input box; undefined if the box is not on screen. */
  inputText?: string;
  isMenuOpen: boolean;
}

export interface AgentScreen extends Omit<ScreenState, 'dialog'> {
  /** Can be undefined while `status` is `blocked`, if the dialog is not understood. */
  prompt?: PromptContent;
  promptIdentity?: string;
  /** `guardBlock` holds the normalized lines from the top of the prompt to the end of the screen. */
  promptControls?: DialogControls & { guardBlock: string };
  hasInputBox: boolean;
}
