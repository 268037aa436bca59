import type { PromptContent } from '../../../types/agent';
import { trimEmptyLines } from '../screen/screenLines';

export interface QuestionHeader {
  /** False if the tab row is above the screen, or if the dialog is no question. */
  hasTabs: boolean;
  startIndex: number;
  /** The lines between the tab row and the options. */
  bodyLines: string[];
  progress: PromptContent['questionProgress'];
}

// The tab row reads `←  ☒ Lang  ☐ Extras  ✔ Submit  →` or, in newer versions,
// `Ask  Lang ✔   Extras   Submit`. A single question has ` ☐ Lang` or `Ask · Lang`.
const TAB_ROW_PATTERN = /^([← ]{0,4}[☐☒]| {2}Ask( ·| {2}|$))/;

function listAnsweredFlags(tabLines: string[]): boolean[] {
  const tabText = tabLines.join('  ').trim();
  if (!tabText.startsWith('Ask')) return (tabText.match(/[☐☒]/g) ?? []).map((mark) => mark === '☒');
  const questionTabs = tabText.split(/ {2,}/).slice(1, -1);
  return questionTabs.map((tab) => tab.endsWith('✔'));
}

/** Parses the part of an AskUserQuestion dialog that is above the line at `endIndex`. */
export function parseQuestionHeader(lines: string[], endIndex: number): QuestionHeader {
  const ruleIndex = lines.slice(0, endIndex).findLastIndex((line) => line.startsWith('─'));
  const headerLines = trimEmptyLines(lines.slice(ruleIndex + 1, endIndex));
  const hasTabs = TAB_ROW_PATTERN.test(headerLines[0] ?? '');
  const tabLineCount = hasTabs ? Math.max(headerLines.indexOf(''), 1) : 0;
  const answeredFlags = listAnsweredFlags(headerLines.slice(0, tabLineCount));
  const totalCount = answeredFlags.length;
  return {
    hasTabs,
    startIndex: Math.max(ruleIndex, 0),
    bodyLines: trimEmptyLines(headerLines.slice(tabLineCount)),
    progress:
      totalCount > 1
        ? { answeredCount: answeredFlags.filter(Boolean).length, totalCount }
        : undefined,
  };
}
