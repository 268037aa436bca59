import isEqual from 'fast-deep-equal';

import type { PaneWriter } from './PaneWriter';
import { createKeyStep } from './planPromptStep';
import { ReplyRejectedError } from './replyErrors';
import { showsText } from './replyText';
import {
  countPastedParts,
  hasHostDraft,
  type Message,
  type UnsubmittedMessage,
} from './unsubmittedMessage';

const CLEAR_REDRAW_TIMEOUT_MS = 300;
const MAX_CLEAR_KEY_COUNT = 60;
/** Deleting a line break or an empty line leaves the parsed text unchanged. */
const MAX_UNCHANGED_KEY_COUNT = 4;

interface InputBoxState {
  /** What the box showed before the message's first paste. */
  previousInputText: string;
  /** The number of the message's pastes that the box already holds. */
  pastedCount: number;
}

/**
 * Deletes the box's text line by line, and returns what the box then shows. Ctrl-U submits nothing
 * and selects nothing, and Ctrl-Y on the host restores what it deleted.
 */
async function clearInputBox(writer: PaneWriter): Promise<string> {
  let unchangedKeyCount = 0;
  for (let keyCount = 0; keyCount < MAX_CLEAR_KEY_COUNT; keyCount += 1) {
    const previousText = writer.getInputText();
    if (previousText === '' || unchangedKeyCount === MAX_UNCHANGED_KEY_COUNT) break;
    await writer.writeToInputBox(createKeyStep('CtrlU'));
    const hasChanged = await writer.waitForScreen(
      ({ inputText }) => inputText !== previousText,
      CLEAR_REDRAW_TIMEOUT_MS,
    );
    unchangedKeyCount = hasChanged ? 0 : unchangedKeyCount + 1;
  }
  return writer.getInputText();
}

/**
 * Makes sure that pasting the rest of `message` neither doubles it nor joins it to `earlier`, the
 * pane's last unsubmitted message. Text that was typed on the host is never deleted.
 */
export async function prepareInputBox(
  writer: PaneWriter,
  message: Message,
  earlier: UnsubmittedMessage | undefined,
): Promise<InputBoxState> {
  const inputText = await writer.readInputBox();
  if (writer.screen.prompt) throw new ReplyRejectedError('inputBoxUnavailable');
  const pastedCount = earlier ? countPastedParts(earlier, inputText) : 0;
  if (pastedCount === 'mixed') throw new ReplyRejectedError('inputNotEmpty');

  if (!earlier || pastedCount === 0) {
    // The same text is left from before a restart of the app, or is a suggestion, which stays.
    const isSameText = showsText(inputText, message.text);
    const previousInputText = isSameText ? await clearInputBox(writer) : inputText;
    return { previousInputText, pastedCount: 0 };
  }
  if (earlier.text === message.text && isEqual(earlier.imagePaths, message.imagePaths)) {
    return { previousInputText: earlier.previousInputText, pastedCount };
  }

  if (hasHostDraft(earlier, inputText)) throw new ReplyRejectedError('inputNotEmpty');
  const remainingText = await clearInputBox(writer);
  // An empty box can show its earlier placeholder again.
  if (remainingText !== '' && remainingText !== earlier.previousInputText) {
    throw new ReplyRejectedError('inputNotEmpty');
  }
  return { previousInputText: remainingText, pastedCount: 0 };
}
