import { Buffer } from 'buffer';

import { MAX_REPLY_BYTES } from '../../constants/limits';
import { removeWhitespace } from '../agents/screen/screenLines';

const LINE_BREAK_PATTERN = /\r\n?|[\u2028\u2029]/g;
const CONTROL_CHARACTER_PATTERN = /(?![\n\t])[\p{Cc}\ufeff]/gu;
const SLASH_COMMAND_PATTERN = /^\/[a-z][\w:-]*(\s|$)/i;

/** In the first column, these switch the input box to a shell, command or other mode. */
const MODE_PREFIX_PATTERN = /^[\n\t]*[!/#&?]/;

/** A last word that starts with one of these opens a completion popup, which takes Enter. */
const COMPLETION_PREFIX_PATTERN = /^[@$/#:]/;

/** What an agent shows in place of a long paste, without whitespace. */
const PASTE_MARKER_PATTERN = /^\[Pasted[^\]]*\]$/;
/** Well below the length from which either agent shows one line of text as a marker. */
const MIN_ABBREVIATED_LENGTH = 200;
const MIN_SCROLLED_TEXT_LENGTH = 40;

export function isReplyTooLong(text: string): boolean {
  return text.length > MAX_REPLY_BYTES || Buffer.byteLength(text) > MAX_REPLY_BYTES;
}

/** An escape character could end the bracketed paste, and turn the rest of `text` into keys. */
export function normalizeReplyText(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, '\n').replace(CONTROL_CHARACTER_PATTERN, '');
}

export function isSlashCommand(text: string): boolean {
  return SLASH_COMMAND_PATTERN.test(text);
}

/** Appends a space if Enter would otherwise pick a completion or, after `\`, insert a line break. */
export function padTextEnd(text: string): string {
  const lastWord = text.split(/\s/).at(-1) ?? '';
  return COMPLETION_PREFIX_PATTERN.test(lastWord) || lastWord.endsWith('\\') ? `${text} ` : text;
}

/** Pads `text` so that the agent reads it as plain text. */
export function padPlainText(text: string): string {
  return padTextEnd(MODE_PREFIX_PATTERN.test(text) ? ` ${text}` : text);
}

/** True if `fieldText` spells out `text`, or its end in a field that has scrolled. */
export function showsText(fieldText: string, text: string): boolean {
  const actualText = removeWhitespace(fieldText);
  const expectedText = removeWhitespace(text);
  return (
    actualText === expectedText ||
    (actualText.length >= MIN_SCROLLED_TEXT_LENGTH && expectedText.endsWith(actualText))
  );
}

/** True if a field that shows `fieldText` holds `pastedText` and nothing else. */
export function isPastedText(fieldText: string, pastedText: string): boolean {
  const mayBeAbbreviated = pastedText.length >= MIN_ABBREVIATED_LENGTH || pastedText.includes('\n');
  return (
    showsText(fieldText, pastedText) ||
    (mayBeAbbreviated && PASTE_MARKER_PATTERN.test(removeWhitespace(fieldText)))
  );
}
