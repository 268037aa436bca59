import type { Dialog, ScreenState } from '../../../types/agentScreen';
import { parseOptionList } from '../screen/parseOptionList';
import { isRule, isUnindented, removeEmptyLines } from '../screen/screenLines';
import { findInputBox, hasKeyHints } from './inputBox';
import { parseApprovalDialog } from './parseApprovalDialog';
import { parseFocusedQuestion, parseUnfocusedQuestion } from './parseAsyncQuestion';
import { parseFormDialog, parsePlanDialog, parseTrustDialog } from './parsePickerDialogs';
import { parseQuestionDialog } from './parseQuestionDialog';

const WORKING_TITLE_PATTERN = /(^| )[\u2800-\u28ff]( |$)/;
const ACTIVITY_PATTERN = /\((\d{1,3}[hm] ){0,2}\d{1,2}s •/;
const QUEUE_HEADING_PATTERN = /^• (Queued|Messages to be submitted)/;
const MAX_TRAILING_LINE_COUNT = 10;

function hasActivityLine(linesAboveBox: string[]): boolean {
  const lastLine = linesAboveBox.findLast(
    (line) => isUnindented(line) && !isRule(line) && !QUEUE_HEADING_PATTERN.test(line),
  );
  return ACTIVITY_PATTERN.test(lastLine ?? '');
}

function parseListDialog(lines: string[]): Dialog | undefined {
  const list = parseOptionList(lines);
  if (!list) return undefined;
  const trailingLines = removeEmptyLines(lines.slice(list.endIndex));
  const isAtScreenEnd =
    trailingLines.length <= MAX_TRAILING_LINE_COUNT &&
    !trailingLines.some(isUnindented) &&
    hasKeyHints(trailingLines);
  if (!isAtScreenEnd) return undefined;
  return (
    parseApprovalDialog(lines, list) ??
    parseFormDialog(lines, list) ??
    parsePlanDialog(lines, list) ??
    parseTrustDialog(lines, list)
  );
}

export function parseCodexScreen(lines: string[], paneTitle: string): ScreenState {
  const inputBox = findInputBox(lines);
  const linesAboveBox = lines.slice(0, inputBox?.startIndex);
  const inputText = inputBox?.text;
  const dialog = inputBox
    ? parseUnfocusedQuestion(linesAboveBox)
    : (parseQuestionDialog(lines) ?? parseFocusedQuestion(lines) ?? parseListDialog(lines));
  // The title lags behind the screen, so it does not count once the input box is back.
  if (dialog || (!inputBox && paneTitle.includes('Action Required'))) {
    return { status: 'blocked', dialog, inputText, isMenuOpen: false };
  }
  const isWorking = WORKING_TITLE_PATTERN.test(paneTitle) || hasActivityLine(linesAboveBox);
  return {
    status: isWorking ? 'working' : 'idle',
    inputText,
    isMenuOpen: inputText === undefined ? hasKeyHints(lines) : /^\/[\w-]*$/.test(inputText),
  };
}
