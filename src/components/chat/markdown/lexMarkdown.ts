import { Lexer, type MarkedToken, type Token } from 'marked';

/** The lexer runs without extensions, so it produces only its own token types. */
export function narrowTokens(tokens: Token[]): MarkedToken[] {
  return tokens as MarkedToken[];
}

/** Returns undefined if `text` nests too deeply for the lexer's recursion. */
export function lexMarkdown(text: string): Token[] | undefined {
  try {
    return Lexer.lex(text, { gfm: true, breaks: true });
  } catch {
    return undefined;
  }
}
