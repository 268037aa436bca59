import {
  COMMAND_SCREEN,
  formatInputBox,
  QUESTION_SCREEN,
  RULE,
} from '../../../../test/support/claudeCodeScreens';
import { parseAgentScreen } from '../parseAgentScreen';

const parseScreen = (screenText: string, paneTitle = '') =>
  parseAgentScreen('claude-code', screenText, paneTitle);

const QUOTED_DIALOG = '⏺ It asks:\n\n  Do you want to proceed?\n  ❯ 1. Yes\n    2. No\n';

test.each([
  ['a dialog that an answer quotes', QUOTED_DIALOG + formatInputBox()],
  ['a quoted dialog without an input box', QUOTED_DIALOG],
  ['a numbered draft', formatInputBox('1. Yes\n  2. No')],
  ['an answered dialog in the history', `${COMMAND_SCREEN}⏺ Built.\n${formatInputBox()}`],
  ['a dialog above a shell prompt', `${QUESTION_SCREEN}\ndev@host:~$ `],
  ['an empty screen', ''],
])('is idle with %s', (_, screenText) => {
  const { status, prompt } = parseScreen(screenText);

  expect({ status, prompt }).toEqual({ status: 'idle', prompt: undefined });
});

test.each([
  `${'▔'.repeat(60)}\n   Switch model?\n\n   ❯ 1. Yes, switch\n     2. No, go back`,
  `${RULE}\n  Select model\n\n  ❯ 1. Opus\n    2. Haiku\n\n  Enter to confirm · Esc to cancel`,
  `${RULE}\n  Take a tour?\n\n  ❯ 1. Yes\n\n  enter to confirm · esc to cancel\n${formatInputBox()}`,
  formatInputBox('npm test', 'search prompts: npm'),
])('reports a menu that would take Enter, and no input box (%#)', (screenText) => {
  expect(parseScreen(screenText)).toMatchObject({
    status: 'idle',
    isMenuOpen: true,
    hasInputBox: false,
  });
});

test.each([
  ['working', `✶ Thinking… (5s · ↓ 12 tokens)\n  ⎿  Tip: Use /btw\n${formatInputBox()}`, ''],
  ['working', formatInputBox('', '⏸ plan mode on · esc to interrupt'), ''],
  ['working', formatInputBox(), '◐ Fix the cache'],
  ['idle', `✻ Churned for 5s\n${formatInputBox()}`, '✳ Fix the cache'],
])('is %s (%#)', (expectedStatus, screenText, paneTitle) => {
  expect(parseScreen(screenText, paneTitle).status).toBe(expectedStatus);
});

test.each([
  ['⏸ manual mode on · ← 1 agent', 'Manual'],
  ['? for shortcuts', 'Manual'],
  ['-- INSERT -- ⏵⏵ accept edits on (shift+tab to cycle)', 'Edits'],
  ['shop · main\n  ⏸ plan mode on', 'Plan'],
  ['⏵⏵ auto mode on', 'Auto'],
  ['⏵⏵ bypass perm…', 'Bypass'],
  ['shop · main', undefined],
])('reads the footer %j as mode %s', (footer, expectedMode) => {
  expect(parseScreen(formatInputBox('⏵⏵ auto mode on', footer)).mode).toBe(expectedMode);
});

test.each([
  [formatInputBox('first line\n  second line'), 'first line second line'],
  [formatInputBox('Try "fix the build"'), ''],
  [`─── ↑ 3 more ${RULE.slice(13)}\n  last line\n${RULE}`, 'last line'],
  [`${RULE}\n! ls\n${RULE}\n  ! for shell mode`, undefined],
  [`${formatInputBox()}dev@host:~$ `, undefined],
])('reads the text of the input box (%#)', (screenText, expectedText) => {
  expect(parseScreen(screenText).inputText).toBe(expectedText);
});
