/** A shorter screen line counts only if it is a whole message. */
const MIN_FRAGMENT_LENGTH = 12;
const CURSOR_LINE = /^ *›(?: |$)/;
const CURSOR_OR_BULLET_LINE = /^ ?[›•] /;
const BANNER_TEXT = '>_ OpenAI Codex';

export interface TranscriptCandidate {
  path: string;
  /** The thread has the name that the pane's title shows. */
  isNamed: boolean;
  messageTexts: string[];
}

/** The last `›` marks the composer or a dialog's cursor, neither of which is in a transcript. */
function getConversationLines(screenText: string): string[] {
  const lines = screenText.split('\n');
  const cursorIndex = lines.findLastIndex((line) => CURSOR_LINE.test(line));
  return cursorIndex < 0 ? lines : lines.slice(0, cursorIndex);
}

/** Drops what wrapping and Markdown rendering change: spaces, punctuation and ASCII symbols. */
function normalizeText(text: string): string {
  return text.replace(/[^\p{L}\p{N}]/gu, '');
}

/** True from the start of a thread until its first message. `/clear` also clears the screen. */
export function isNewThreadScreen(screenText: string): boolean {
  const lines = getConversationLines(screenText);
  const bannerIndex = lines.findIndex((line) => line.includes(BANNER_TEXT));
  return (
    bannerIndex >= 0 && !lines.slice(bannerIndex).some((line) => CURSOR_OR_BULLET_LINE.test(line))
  );
}

function countMatchingLines(screenLines: string[], candidate: TranscriptCandidate): number {
  const texts = candidate.messageTexts.map(normalizeText);
  const isInMessage = (line: string) =>
    texts.some((text) => (line.length < MIN_FRAGMENT_LENGTH ? text === line : text.includes(line)));
  return screenLines.filter((line) => line !== '' && isInMessage(line)).length;
}

/**
 * Returns the only candidate that the evidence supports. Thread names repeat, so a name decides
 * only while no other thread explains more of the screen.
 */
export function selectCandidate(
  candidates: TranscriptCandidate[],
  screenText: string,
): TranscriptCandidate | undefined {
  const screenLines = getConversationLines(screenText).map(normalizeText);
  const scores = candidates.map((candidate) => countMatchingLines(screenLines, candidate));
  const bestScore = Math.max(0, ...scores);
  const bestCandidates = candidates.filter((_, index) => scores[index] === bestScore);
  const namedCandidates = bestCandidates.filter((candidate) => candidate.isNamed);
  if (namedCandidates.length === 1) return namedCandidates[0];
  const contradictsName = candidates.some((candidate) => candidate.isNamed);
  const isConclusive = bestCandidates.length === 1 && bestScore > 0 && !contradictsName;
  return isConclusive ? bestCandidates[0] : undefined;
}
