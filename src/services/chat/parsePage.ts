import type { TranscriptLine } from '../agents/transcripts/Transcript';

const RECORD_PREFIX = /^(\d+) /;
const RANGE_LINE = /^page (\d+) (\d+)$/m;
const CHECKSUM_LINE = /^checksum ([\d \t]+)$/m;

export interface TranscriptPage {
  lines: TranscriptLine[];
  startOffset: number;
  endOffset: number;
  /** Empty for a page that was read backwards. */
  checksum: string;
  /** The cursor did not match the file, so this is its last page. */
  isReset: boolean;
}

/** Parses the output of `print_page` or `print_changes`. Returns undefined if it holds no page. */
export function parsePage(output: string): TranscriptPage | undefined {
  const lines: TranscriptLine[] = [];
  const controlLines: string[] = [];
  for (const line of output.split('\n')) {
    const prefix = RECORD_PREFIX.exec(line);
    if (prefix) {
      const json = line.slice(prefix[0].length);
      lines.push({ position: Number(prefix[1]), json: json === 'oversized' ? undefined : json });
    } else {
      controlLines.push(line);
    }
  }
  const controlText = controlLines.join('\n');
  const range = RANGE_LINE.exec(controlText);
  if (!range) return undefined;
  return {
    lines,
    startOffset: Number(range[1]),
    endOffset: Number(range[2]),
    checksum: CHECKSUM_LINE.exec(controlText)?.[1] ?? '',
    isReset: controlLines.includes('reset'),
  };
}
