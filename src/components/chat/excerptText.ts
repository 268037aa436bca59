interface TextExcerpt {
  text: string;
  isShortened: boolean;
}

/** Returns the beginning of `text`, within both limits. */
export function excerptText(text: string, maxLineCount: number, maxLength: number): TextExcerpt {
  const excerpt = text.slice(0, maxLength).split('\n', maxLineCount).join('\n');
  return { text: excerpt, isShortened: excerpt.length < text.length };
}
