import type { PromptContent } from '../../types/agent';
import { replaceAgentSymbols } from '../common/replaceAgentSymbols';

const MAX_LINE_COUNT = 4;
const MAX_CHARACTER_COUNT = 160;

/** The part of a prompt's detail that a card shows. `isComplete` is false if any of it is hidden. */
export function excerptDetail({ detail = '', isDetailTruncated, subject }: PromptContent): {
  excerpt: string;
  isComplete: boolean;
} {
  // These details are short by construction, and there is no approval to hold back.
  if (subject === 'review') return { excerpt: detail, isComplete: true };
  if (subject === 'unrecognized') return { excerpt: replaceAgentSymbols(detail), isComplete: true };
  const excerpt = detail.slice(0, MAX_CHARACTER_COUNT).split('\n', MAX_LINE_COUNT).join('\n');
  if (excerpt !== detail) return { excerpt: `${excerpt}…`, isComplete: false };
  return { excerpt, isComplete: !isDetailTruncated };
}
