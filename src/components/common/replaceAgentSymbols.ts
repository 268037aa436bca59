const REPLACEMENTS: Record<string, string> = { '⏺': '●', '⎿': '└', '⏵': '▸', '⏸': '‖' };
const SYMBOL_PATTERN = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');

/**
 * Swaps the markers of an agent's screen that the monospace font lacks, and that a phone draws as
 * emoji or empty boxes, for similar glyphs. Not for a command or a path, which must stay exact.
 */
export function replaceAgentSymbols(screenText: string): string {
  return screenText.replace(SYMBOL_PATTERN, (symbol) => REPLACEMENTS[symbol] ?? symbol);
}
