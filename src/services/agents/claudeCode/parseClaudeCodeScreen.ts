import type { AgentMode } from '../../../types/agent';
import type { Dialog, ScreenState } from '../../../types/agentScreen';
import { parseOptionList } from '../screen/parseOptionList';
import { isRule, isUnindented, joinWords, removeEmptyLines } from '../screen/screenLines';
import { parsePermissionDialog } from './parsePermissionDialog';
import { parsePlanDialog } from './parsePlanDialog';
import { parseQuestionDialog } from './parseQuestionDialog';
import { parseTrustDialog } from './parseTrustDialog';

interface InputBox {
  startIndex: number;
  text: string;
  footerText: string;
}

// A narrow pane cuts the mode's name after its first word.
const MODE_PATTERNS: [AgentMode, RegExp][] = [
  ['Bypass', /[⏸⏵] bypass/],
  ['Edits', /[⏸⏵] accept/],
  ['Plan', /[⏸⏵] plan/],
  ['Auto', /[⏸⏵] auto/],
  ['Manual', /[⏸⏵] manual/],
];

const PLACEHOLDER_PATTERN = /^(Try "|Press up to edit queued)/;
const WORKING_TITLE_PATTERN = /^[\u2800-\u28ff◐◑◒◓] /;
const ACTIVITY_GLYPH_PATTERN = /^[·*✢✳✶✻✽] /;
const ACTIVITY_PATTERN = /…( \(|$)|Waiting for \d+ background|MCP tasks? still running/;
const MAX_TRAILING_LINE_COUNT = 20;

/** The box is a rule, which can carry the session's name, a `❯` row, and a second rule. */
function findInputBox(lines: string[]): InputBox | undefined {
  const lowerRuleIndex = lines.findLastIndex(isUnindented);
  if (!isRule(lines[lowerRuleIndex] ?? '')) return undefined;
  const cursorIndex = lines.slice(0, lowerRuleIndex).findLastIndex(isUnindented);
  if (!/^[❯>]( |$)/.test(lines[cursorIndex] ?? '') || !lines[cursorIndex - 1]?.startsWith('─')) {
    return undefined;
  }
  const text = joinWords(lines.slice(cursorIndex, lowerRuleIndex)).slice(1).trim();
  return {
    startIndex: cursorIndex - 1,
    text: PLACEHOLDER_PATTERN.test(text) ? '' : text,
    footerText: joinWords(lines.slice(lowerRuleIndex + 1)),
  };
}

function parseMode(footerText: string): AgentMode | undefined {
  // Older versions draw only the shortcuts hint in Manual mode.
  if (!/[⏸⏵]/.test(footerText) && footerText.includes('? for shortcuts')) return 'Manual';
  return MODE_PATTERNS.find(([, pattern]) => pattern.test(footerText))?.[0];
}

/** Notices are indented and queued messages start with `❯`; both can follow the activity line. */
function hasActivityLine(linesAboveBox: string[]): boolean {
  const line = linesAboveBox.findLast((text) => isUnindented(text) && !text.startsWith('❯')) ?? '';
  return ACTIVITY_GLYPH_PATTERN.test(line) && ACTIVITY_PATTERN.test(line);
}

/** A menu starts with a `▔` rule, of which a notice can overwrite all but the last cell. */
function hasMenu(lines: string[]): boolean {
  const menuIndex = lines.findLastIndex((line) => line.startsWith('▔') || /^ ?\S.*▔$/.test(line));
  return menuIndex >= 0 && lines.slice(menuIndex + 1).every((line) => !/^ ?\S/.test(line));
}

/** Only key hints, a named rule and indented panels follow the options of an open dialog. */
function isAtScreenEnd(lines: string[], endIndex: number): boolean {
  const trailingLines = removeEmptyLines(lines.slice(endIndex));
  const hintText = joinWords(trailingLines.filter((line) => /^[^ ─]/.test(line)));
  return (
    trailingLines.length <= MAX_TRAILING_LINE_COUNT &&
    (hintText === '' || /^(Enter|Esc|Tab) to (.* to )?\w+$/i.test(hintText))
  );
}

function parseDialog(lines: string[]): Dialog | undefined {
  const list = parseOptionList(lines);
  if (!list || !isAtScreenEnd(lines, list.endIndex)) return parseTrustDialog(lines);
  return (
    parseQuestionDialog(lines, list) ??
    parsePlanDialog(lines, list) ??
    parsePermissionDialog(lines, list) ??
    parseTrustDialog(lines)
  );
}

export function parseClaudeCodeScreen(lines: string[], paneTitle: string): ScreenState {
  const hasWorkingTitle = WORKING_TITLE_PATTERN.test(paneTitle);
  const inputBox = findInputBox(lines);
  if (inputBox) {
    const isWorking =
      hasWorkingTitle ||
      inputBox.footerText.includes('esc to interrupt') ||
      hasActivityLine(lines.slice(0, inputBox.startIndex));
    return {
      status: isWorking ? 'working' : 'idle',
      mode: parseMode(inputBox.footerText),
      inputText: inputBox.text,
      isMenuOpen: false,
    };
  }
  const isMenuOpen = hasMenu(lines);
  const dialog = isMenuOpen ? undefined : parseDialog(lines);
  if (dialog) return { status: 'blocked', dialog, isMenuOpen };
  return { status: hasWorkingTitle ? 'working' : 'idle', isMenuOpen };
}
