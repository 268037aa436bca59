import type { AgentMode } from '../../../types/agent';
import type { Dialog, ScreenState } from '../../../types/agentScreen';
import { parseOptionList } from '../screen/parseOptionList';
import { isUnindented, joinWords, removeEmptyLines } from '../screen/screenLines';
import { findInputBox } from './inputBox';
import { parsePermissionDialog } from './parsePermissionDialog';
import { parsePlanDialog } from './parsePlanDialog';
import { parseQuestionDialog } from './parseQuestionDialog';
import { parseReviewDialog } from './parseReviewDialog';
import { parseTrustDialog } from './parseTrustDialog';

// A narrow pane cuts the mode's name after its first word.
const MODE_PATTERNS: [AgentMode, RegExp][] = [
  ['Bypass', /[⏸⏵] bypass/],
  ['Edits', /[⏸⏵] accept/],
  ['Plan', /[⏸⏵] plan/],
  ['Auto', /[⏸⏵] auto/],
  ['Manual', /[⏸⏵] manual/],
];

const WORKING_TITLE_PATTERN = /^[\u2800-\u28ff◐◑◒◓] /;
const ACTIVITY_GLYPH_PATTERN = /^[·*✢✳✶✻✽] /;
const ACTIVITY_PATTERN = /…( \(|$)|Waiting for \d+ background|MCP tasks? still running/;
const MENU_HEADING_PATTERN =
  /^ {2}(Select|Switch|Resume|Rewind|Settings|Status|Config|Help|Permissions|Effort|Plugins?|Manage|Hooks|Theme|Login)\b/;
const MAX_TRAILING_LINE_COUNT = 20;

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

/**
 * A menu starts with a `▔` rule, of which a notice can overwrite all but the last cell. In other
 * display modes it starts with a dialog's rule, and only its heading tells the two apart.
 */
function hasMenu(lines: string[]): boolean {
  const ruleIndex = lines.findLastIndex((line) => line.startsWith('─'));
  if (ruleIndex >= 0 && MENU_HEADING_PATTERN.test(lines[ruleIndex + 1] ?? '')) return true;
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
    parseReviewDialog(lines, list) ??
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
      inputText: inputBox.acceptsMessage ? inputBox.text : undefined,
      isMenuOpen: !inputBox.acceptsMessage,
    };
  }
  const isMenuOpen = hasMenu(lines);
  const dialog = parseDialog(lines);
  // The full-screen display mode draws a plan under a menu's rule.
  if (dialog && (!isMenuOpen || dialog.prompt.subject === 'plan')) {
    return { status: 'blocked', dialog, isMenuOpen: false };
  }
  return { status: hasWorkingTitle ? 'working' : 'idle', isMenuOpen };
}
