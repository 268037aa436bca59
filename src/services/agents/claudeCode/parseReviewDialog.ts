import type { Dialog } from '../../../types/agentScreen';
import { createIdentity } from '../screen/createIdentity';
import { createPrompt } from '../screen/createPrompt';
import { findCursorIndex, type OptionList } from '../screen/parseOptionList';
import { joinWords } from '../screen/screenLines';
import { findQuestion } from './dialogParts';
import { parseQuestionHeader } from './parseQuestionHeader';

const HEADING = 'Review your answers';

/** Starts a question, an answer, a warning or, in newer versions, a `Header:  answer` row. */
const ENTRY_PATTERN = /^( *[●→⚠] | {2}\S)/;

function formatAnswers(lines: string[]): string {
  const entries: string[][] = [];
  for (const line of lines.filter((text) => text !== '' && text.trim() !== HEADING)) {
    const text = line.replace(/^( *)│ /, '$1');
    if (ENTRY_PATTERN.test(text) || entries.length === 0) entries.push([]);
    entries.at(-1)?.push(text);
  }
  return entries.map((entryLines) => joinWords(entryLines).replace(/^● /, '')).join('\n');
}

/** Parses the last step of the AskUserQuestion tool, which submits the answers. */
export function parseReviewDialog(lines: string[], list: OptionList): Dialog | undefined {
  if (!/^Submit\b/.test(list.rows[0]?.lines[0] ?? '') || list.rows.length !== 2) return undefined;
  const lineAboveList = findQuestion(lines, list);
  const question = lineAboveList?.text.startsWith('Ready') ? lineAboveList : undefined;
  const header = parseQuestionHeader(lines, question?.startIndex ?? list.startIndex);
  const detail = formatAnswers(header.bodyLines);
  return {
    prompt: createPrompt({
      kind: 'question',
      subject: 'review',
      text: question?.text ?? HEADING,
      detail,
      isDetailTruncated: !header.hasTabs,
      options: list.rows.map((row) => ({ label: joinWords(row.lines), role: 'choice' })),
      textDelivery: 'unsupported',
    }),
    controls: {
      optionNumbers: list.rows.map((row) => row.number),
      cursorIndex: findCursorIndex(list.rows),
    },
    identity: createIdentity({ subject: 'review', texts: [detail] }),
    startIndex: header.startIndex,
  };
}
