import { removeWhitespace } from '../agents/screen/screenLines';
import { isPastedText } from './replyText';

export interface Message {
  /** Normalized, and not yet padded. */
  text: string;
  imagePaths: string[];
}

/** A message of which any part may have been pasted, and whose Enter is not confirmed. */
export interface UnsubmittedMessage extends Message {
  /** What the input box showed before the first paste. */
  previousInputText: string;
}

const IMAGE_MARKER_PATTERN = /\[Image#\d+\]|\/tmp\/[\w-]{1,40}\.png/g;
const EXCERPT_LENGTH = 16;

/** True if the box still starts with the text that preceded `message`, which a placeholder would not. */
export function hasHostDraft(message: UnsubmittedMessage, inputText: string): boolean {
  const previousText = removeWhitespace(message.previousInputText);
  return previousText !== '' && removeWhitespace(inputText).startsWith(previousText);
}

/**
 * Counts the pastes of `message`, its images and then its text, that an input box showing
 * `inputText` holds. `mixed` means that the box holds some of them together with other text.
 */
export function countPastedParts(message: UnsubmittedMessage, inputText: string): number | 'mixed' {
  const hostDraft = hasHostDraft(message, inputText) ? message.previousInputText : '';
  const addedText = removeWhitespace(inputText).slice(removeWhitespace(hostDraft).length);
  if (addedText === '') return 0;

  const imageCount = message.imagePaths.length > 0 ? countImageMarkers(addedText) : 0;
  const text = imageCount > 0 ? addedText.replace(IMAGE_MARKER_PATTERN, '') : addedText;
  if (text === '' && imageCount <= message.imagePaths.length) return imageCount;
  if (imageCount === message.imagePaths.length && isPastedText(text, message.text)) {
    return imageCount + 1;
  }

  const messageText = removeWhitespace(message.text);
  const excerpts = [messageText.slice(0, EXCERPT_LENGTH), messageText.slice(-EXCERPT_LENGTH)];
  const hasExcerpt = [...excerpts, '[Pasted'].some((excerpt) => excerpt && text.includes(excerpt));
  return imageCount > 0 || hasExcerpt ? 'mixed' : 0;
}

function countImageMarkers(text: string): number {
  return text.match(IMAGE_MARKER_PATTERN)?.length ?? 0;
}
