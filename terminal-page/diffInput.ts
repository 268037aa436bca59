export interface InputEdit {
  backspaceCount: number;
  insertedText: string;
}

/**
 * The text that the hidden input holds when nothing is typed. In an empty field, some keyboards
 * report no backspace and others do not repeat it.
 */
export const INPUT_PADDING = ' '.repeat(4);

const segmenter = new Intl.Segmenter();

function splitGraphemes(text: string): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

/** Returns the keystrokes that turn the hidden input's `previousValue` into `value`. */
export function diffInput(previousValue: string, value: string): InputEdit {
  if (value.startsWith(previousValue)) {
    return { backspaceCount: 0, insertedText: value.slice(previousValue.length) };
  }
  const previousGraphemes = splitGraphemes(previousValue);
  const graphemes = splitGraphemes(value);
  const commonCount = previousGraphemes.findIndex((text, index) => text !== graphemes[index]);
  // The host never received the padding, so deleting any amount of it is one backspace.
  const deletedCount = previousGraphemes.length - Math.max(commonCount, INPUT_PADDING.length);
  return {
    backspaceCount: Math.max(deletedCount, 1),
    insertedText: graphemes.slice(commonCount).join(''),
  };
}
