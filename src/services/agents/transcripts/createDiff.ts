import type { Diff } from '../../../types/chat';
import { TRUNCATION_MARKER } from './TranscriptFormat';

/** `lines` are hunk lines, without the `---` and `+++` file headers. */
export function createDiff(lines: string[]): Diff | undefined {
  const visibleLines = lines.filter((line) => !line.startsWith('\\ No newline'));
  if (visibleLines.length === 0) return undefined;
  const text = visibleLines.join('\n');
  if (text.includes(TRUNCATION_MARKER)) return { text };
  const countLines = (sign: string) => visibleLines.filter((line) => line.startsWith(sign)).length;
  return { text, lineCounts: { added: countLines('+'), removed: countLines('-') } };
}

export function splitLines(text: string): string[] {
  return text ? text.replace(/\r?\n$/, '').split(/\r?\n/) : [];
}

export function prefixLines(sign: '+' | '-', text: string): string[] {
  return splitLines(text).map((line) => sign + line);
}
