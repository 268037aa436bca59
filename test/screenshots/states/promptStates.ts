import type { ScenarioName } from '../../../dev/scenarios/scenarios';
import { WRITE_EXIT_CODES } from '../../../src/services/multiplexers/screenGuard';
import { getBlockedCard, getButton } from '../../e2e/support/locators';
import { HOST_NAME, replaceCommand, showPrompt } from '../hostSteps';
import type { ScreenState, Step } from '../ScreenState';
import { openPane, tapButton, tapControl, tapRow, waitForText } from '../userSteps';

interface PromptCase {
  name: string;
  scenario?: ScenarioName;
  /** Leads to a session that has the prompt. */
  steps: Step[];
  /** The label of the prompt's card. */
  location: string;
}

const openBuildBox = tapRow('Build box');
const OPEN_HOME_LAB = [tapRow('Home lab'), tapButton('Trust')];
const ANSWER_FIRST_QUESTION = [openBuildBox, tapButton('Nightly')];
const SELECT_SYSTEMS = [tapControl('checkbox', 'Linux'), tapControl('checkbox', 'Windows')];
const openOverflowHost = tapRow('Continuous integration runner');

const PROMPT_CASES: PromptCase[] = [
  { name: 'edit', steps: [openBuildBox], location: 'pipeline:cache' },
  { name: 'questions', steps: [openBuildBox], location: 'pipeline:matrix' },
  {
    name: 'multi-select',
    steps: [...ANSWER_FIRST_QUESTION, ...SELECT_SYSTEMS],
    location: 'pipeline:matrix',
  },
  {
    name: 'review',
    steps: [
      ...ANSWER_FIRST_QUESTION,
      ...SELECT_SYSTEMS,
      tapButton('Continue'),
      waitForText('Submit answers'),
    ],
    location: 'pipeline:matrix',
  },
  { name: 'plan', steps: [openBuildBox], location: 'pipeline:signing' },
  { name: 'codex-command', steps: [openBuildBox], location: 'release:images' },
  { name: 'codex-tool', steps: [openBuildBox], location: 'release:tracker' },
  { name: 'codex-turn-question', steps: [openBuildBox], location: 'release:notes' },
  { name: 'create', steps: OPEN_HOME_LAB, location: 'backups:timer' },
  { name: 'trust', steps: OPEN_HOME_LAB, location: 'backups:restore' },
  { name: 'codex-plan', steps: OPEN_HOME_LAB, location: 'sensors:alerts' },
  { name: 'codex-edit', steps: OPEN_HOME_LAB, location: 'sensors:polling' },
  {
    name: 'read',
    steps: [
      showPrompt('Archive projects', { type: 'read', path: '/etc/hosts' }),
      tapRow(HOST_NAME),
    ],
    location: 'api:migrations',
  },
  {
    name: 'long-question',
    scenario: 'overflow',
    steps: [openOverflowHost],
    location: 'Some invoices differ',
  },
];

function showCard(location: string): Step {
  return (page) => getBlockedCard(page, location).scrollIntoViewIfNeeded();
}

function openCard(location: string): Step {
  return async (page) => {
    await getButton(getBlockedCard(page, location), /,/).first().tap();
    await page.getByTestId('prompt-dock').waitFor();
  };
}

export const PROMPT_STATES: ScreenState[] = [
  ...PROMPT_CASES.flatMap(({ name, scenario, steps, location }) => [
    { name: `prompt-card-${name}`, scenario, steps: [...steps, showCard(location)] },
    { name: `prompt-dock-${name}`, scenario, steps: [...steps, openCard(location)] },
  ]),
  {
    name: 'prompt-card-unrecognized',
    scenario: 'chats',
    steps: [tapRow('Chat states'), showCard('tools › review'), showCard('chats:dialog')],
  },
  {
    name: 'prompt-dock-unrecognized',
    steps: [
      ...openPane(HOST_NAME, 'Archive projects'),
      showPrompt('Archive projects', { type: 'unrecognized', text: 'Install the update now?' }),
      waitForText('Waiting for you'),
    ],
  },
  {
    name: 'prompt-sheet-choices',
    isMain: true,
    steps: [
      ...openPane(HOST_NAME, 'Archive projects'),
      tapButton('More choices'),
      waitForText(/don.t ask again/),
    ],
  },
  {
    name: 'prompt-sheet-changes',
    steps: [openBuildBox, tapButton('View changes'), waitForText('Make this edit?')],
  },
  {
    name: 'prompt-sheet-long-command',
    scenario: 'overflow',
    steps: [openOverflowHost, tapButton('Approve'), waitForText('Run this command?')],
  },
  {
    name: 'prompt-answer-rejected',
    steps: [
      replaceCommand('tmux-write', WRITE_EXIT_CODES.conflict),
      tapRow(HOST_NAME),
      tapButton('Approve'),
      waitForText('Not sent'),
    ],
  },
];
