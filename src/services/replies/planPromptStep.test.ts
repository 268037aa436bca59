import {
  COMMAND_SCREEN,
  moveCursor,
  MULTI_SELECT_SCREEN,
  PADDED_MULTI_SELECT_SCREEN,
  PLAN_SCREEN,
  PREVIEW_SCREEN,
  QUESTION_SCREEN,
} from '../../../test/support/claudeCodeScreens';
import { readCodexScreen } from '../../../test/support/readCodexScreen';
import type { PromptResponse, SupportedAgent } from '../../types/agent';
import type { KeyName } from '../../types/paneWrite';
import { parseAgentScreen } from '../agents/parseAgentScreen';
import { createKeyStep, planResponseStep, planTextStep, type PromptState } from './planPromptStep';

function parseState(screenText: string, agent: SupportedAgent = 'claude-code'): PromptState {
  const { prompt, promptControls: controls } = parseAgentScreen(agent, screenText, '');
  if (!prompt || !controls) throw new Error('screenText shows no prompt');
  return { prompt, controls, hasPasted: false };
}

const FIRST_OPTION: PromptResponse = { type: 'option', optionIndex: 0 };
const FIRST_SELECTED: PromptResponse = { type: 'selection', optionIndexes: [0] };

test.each<[string, string, PromptResponse, KeyName, boolean]>([
  ['a moved cursor', moveCursor(COMMAND_SCREEN, '4. No'), { type: 'approve' }, '1', true],
  ['the plan feedback field', moveCursor(PLAN_SCREEN, '3.'), FIRST_OPTION, 'Up', false],
  ['the row below the list', moveCursor(QUESTION_SCREEN, '4.'), FIRST_OPTION, 'Up', false],
  ['a preview', PREVIEW_SCREEN, FIRST_OPTION, 'Enter', true],
  ['another preview', PREVIEW_SCREEN, { type: 'option', optionIndex: 1 }, 'Down', false],
  ['a complete selection', MULTI_SELECT_SCREEN, FIRST_SELECTED, 'Right', true],
  ['a selection above its button', PADDED_MULTI_SELECT_SCREEN, FIRST_SELECTED, 'Down', false],
  ['the button', moveCursor(PADDED_MULTI_SELECT_SCREEN, '   Next'), FIRST_SELECTED, 'Enter', true],
])('plans the next key from %s', (_, screenText, response, expectedKey, isFinal) => {
  expect(planResponseStep(parseState(screenText), response)).toEqual(
    createKeyStep(expectedKey, isFinal),
  );
});

test('denies a prompt whose deny row is off screen', () => {
  const state = parseState(readCodexScreen('permission-shell-long-15rows-45'), 'codex');

  expect(planResponseStep(state, { type: 'deny' })).toEqual(createKeyStep('Escape', true));
});

test('refuses to approve a prompt that has no one-time option', () => {
  const state = parseState(moveCursor(COMMAND_SCREEN, '2.').replace('   1. Yes\n', ''));

  expect(() => planResponseStep(state, { type: 'approve' })).toThrow('promptChanged');
});

test('submits a text that an earlier attempt left in the field, without pasting it again', () => {
  const state = parseState(moveCursor(QUESTION_SCREEN, '3.').replace('Type something.', 'Oslo'));

  expect(planTextStep(state, 'Oslo')).toEqual(createKeyStep('Enter', true));
});

test('refuses to append to another text in the field', () => {
  const state = parseState(QUESTION_SCREEN.replace('Type something.', 'Oslo'));

  expect(() => planTextStep(state, 'Paris')).toThrow('inputNotEmpty');
});
