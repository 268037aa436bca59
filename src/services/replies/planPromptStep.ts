import type { PromptContent, PromptResponse } from '../../types/agent';
import type { DialogControls } from '../../types/agentScreen';
import type { Digit, KeyName } from '../../types/paneWrite';
import type { ReplyStep } from './PaneWriter';
import { ReplyRejectedError } from './replyErrors';
import { isPastedText } from './replyText';

const DIGITS: Digit[] = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];

export interface PromptState {
  prompt: PromptContent;
  controls: DialogControls;
  /** True once this reply has pasted its text. */
  hasPasted: boolean;
}

export function createKeyStep(key: KeyName, isFinal = false): ReplyStep {
  return { input: { type: 'key', key }, isFinal };
}

function getDigit(controls: DialogControls, optionIndex: number): Digit | undefined {
  return DIGITS[(controls.optionNumbers[optionIndex] ?? 0) - 1];
}

function planCursorMove(controls: DialogControls, optionIndex: number): ReplyStep | undefined {
  if (controls.cursorIndex === optionIndex) return undefined;
  return createKeyStep(controls.cursorIndex < optionIndex ? 'Down' : 'Up');
}

function planOption({ prompt, controls }: PromptState, optionIndex: number): ReplyStep {
  const option = prompt.options[optionIndex];
  if (!option || option.role === 'text' || option.isChecked !== undefined) {
    throw new ReplyRejectedError('promptChanged');
  }
  const digit = getDigit(controls, optionIndex);
  // A digit submits by itself. An Enter after it would answer the next prompt.
  if (digit)
    return controls.focusKey ? createKeyStep(controls.focusKey) : createKeyStep(digit, true);
  if (controls.focusKey === 'ShiftLeft') return createKeyStep(controls.focusKey);
  return planCursorMove(controls, optionIndex) ?? createKeyStep('Enter', true);
}

/** Leaves a multi-select question, for the next question or the review. */
function planSelectionEnd(controls: DialogControls): ReplyStep {
  if (controls.submitButtonIndex !== undefined) {
    return planCursorMove(controls, controls.submitButtonIndex) ?? createKeyStep('Enter', true);
  }
  return controls.focusKey ? createKeyStep(controls.focusKey) : createKeyStep('Right', true);
}

function planSelection({ prompt, controls }: PromptState, optionIndexes: number[]): ReplyStep {
  if (!prompt.isMultiSelect) throw new ReplyRejectedError('promptChanged');
  const toggleIndex = prompt.options.findIndex(
    ({ role, isChecked }, index) =>
      role === 'choice' && isChecked !== undefined && isChecked !== optionIndexes.includes(index),
  );
  const digit = getDigit(controls, toggleIndex);
  return digit ? createKeyStep(controls.focusKey ?? digit) : planSelectionEnd(controls);
}

/** Returns the next input that brings the dialog in `state` closer to `response`. */
export function planResponseStep(state: PromptState, response: PromptResponse): ReplyStep {
  switch (response.type) {
    case 'approve':
      return planOption(
        state,
        state.prompt.options.findIndex(({ role }) => role === 'approve'),
      );
    case 'deny':
      // Escape needs no visible row. Unlike a digit, it grants nothing in any other dialog.
      return createKeyStep('Escape', true);
    case 'option':
      return planOption(state, response.optionIndex);
    case 'selection':
      return planSelection(state, response.optionIndexes);
  }
}

/** Returns the next input that submits `text` through the dialog's text field. */
export function planTextStep(
  { prompt, controls, hasPasted }: PromptState,
  text: string,
): ReplyStep {
  const { textField } = controls;
  if (!textField) throw new ReplyRejectedError('promptChanged');
  if (controls.focusKey === 'ShiftLeft') return createKeyStep(controls.focusKey);
  // An earlier attempt can have left the same text in the field.
  const isUnchecked = prompt.options[textField.optionIndex ?? -1]?.isChecked === false;
  const hasText =
    textField.text !== '' && !isUnchecked && (hasPasted || isPastedText(textField.text, text));
  if (!hasText && (hasPasted || textField.text !== ''))
    throw new ReplyRejectedError('inputNotEmpty');
  // In a multi-select question, Enter would clear the row's checkbox.
  if (hasText && prompt.isMultiSelect) return planSelectionEnd(controls);
  const cursorMove = planCursorMove(controls, textField.optionIndex ?? controls.cursorIndex);
  if (cursorMove) return cursorMove;
  return hasText
    ? createKeyStep('Enter', true)
    : { input: { type: 'paste', text }, isFinal: false };
}
