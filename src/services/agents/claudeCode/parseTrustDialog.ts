import type { PromptOption } from '../../../types/agent';
import type { Dialog } from '../../../types/agentScreen';
import { createIdentity } from '../screen/createIdentity';
import { createPrompt } from '../screen/createPrompt';
import { findCursorIndex, hasCursor } from '../screen/parseOptionList';
import { isRule, isUnindented, joinWords, splitParagraphs } from '../screen/screenLines';

/** Digits do nothing in this dialog, whose rows have numbers only in older versions. */
export function parseTrustDialog(lines: string[]): Dialog | undefined {
  const startIndex = lines.findLastIndex(isUnindented);
  if (startIndex >= 0 && !isRule(lines[startIndex] ?? '')) return undefined;
  const paragraphs = splitParagraphs(lines, startIndex + 1).map((paragraph) => paragraph.lines);
  const rowLines = paragraphs.at(-2) ?? [];
  const question = paragraphs.map(joinWords).find((text) => /\btrust\b/.test(text));
  const hasHint = /^Enter to confirm/.test(joinWords(paragraphs.at(-1) ?? []));
  if (!hasHint || !rowLines.some(hasCursor) || !question?.includes('?')) return undefined;

  const text = question.slice(0, question.indexOf('?') + 1);
  const pathLines = paragraphs.find(([line]) => /^ *[/~]/.test(line ?? '')) ?? [];
  const detail = pathLines.map((line) => line.trim()).join('');
  const options = rowLines.map((line): PromptOption => ({
    label: line.replace(/^[ ❯]*(\d\. )?/, ''),
    role: 'choice',
  }));
  return {
    prompt: createPrompt({
      kind: 'question',
      subject: 'trust',
      text,
      detail,
      options,
      textDelivery: 'unsupported',
    }),
    controls: {
      optionNumbers: [],
      cursorIndex: findCursorIndex(rowLines.map((line) => ({ hasCursor: hasCursor(line) }))),
    },
    identity: createIdentity({ subject: 'trust', texts: [text, detail] }),
    startIndex: Math.max(startIndex, 0),
  };
}
