/** Returns whether one edit inserted several characters, which typing a key never does. */
export function isPastedEdit(previousText: string, text: string): boolean {
  const maxSharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return text.length - prefixLength - suffixLength > 1;
}
