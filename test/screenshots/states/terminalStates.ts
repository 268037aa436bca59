import { expect } from '@playwright/test';

import { TerminalDriver } from '../../e2e/terminal/TerminalDriver';
import { closePane, disconnectHost, HOST_NAME, replaceCommand, stallCommand } from '../hostSteps';
import type { ScreenState, Step } from '../ScreenState';
import { openPane, tapButton, tapControl, tapRow, waitForText } from '../userSteps';

const IN_USE_OUTPUT = `${JSON.stringify({ type: 'terminal.closed', reason: 'taken over' })}\n`;

function waitForOutput(text: string): Step {
  return async (page) => expect((await TerminalDriver.create(page)).screen).toContainText(text);
}

const selectWord: Step = async (page) =>
  (await TerminalDriver.create(page)).selectFirstWord('git status');

const exitShell: Step = async (page) => {
  const terminal = await TerminalDriver.create(page);
  await terminal.showKeyboard();
  await terminal.runCommand('exit');
};

const refuseTerminal: Step = (page) =>
  page.evaluate((hostName) => {
    window.preview.getHost(hostName).sshHost.channelHandlers.set('tmux-attach', () => {
      throw new Error('Simulated refusal of a PTY');
    });
  }, HOST_NAME);

const OPEN_TMUX_PANE = openPane(HOST_NAME, 'tests');
const OPEN_HERDR_PANE = openPane(HOST_NAME, 'dev server');
const OPEN_TERMINAL = [...OPEN_TMUX_PANE, waitForOutput('24 passed')];
const OPEN_MENU = [...OPEN_TERMINAL, tapButton('More actions')];
const OPEN_SHELL = [tapRow('No multiplexer'), tapButton('Open a shell'), waitForOutput('$')];

export const TERMINAL_STATES: ScreenState[] = [
  { name: 'terminal', isMain: true, steps: [...OPEN_TERMINAL, tapControl('switch', 'Ctrl')] },
  {
    name: 'terminal-agent',
    isMain: true,
    steps: [
      ...openPane(HOST_NAME, 'Archive projects'),
      tapButton('Open terminal'),
      waitForOutput('Do you want to proceed?'),
    ],
  },
  { name: 'terminal-selection', steps: [...OPEN_TERMINAL, selectWord, waitForText('Copy')] },
  {
    name: 'terminal-appearance',
    isMain: true,
    steps: [...OPEN_TERMINAL, tapButton('Theme and size'), tapControl('radio', 'Solarized light')],
  },
  {
    name: 'terminal-switcher',
    isMain: true,
    steps: [...OPEN_TERMINAL, tapButton('Switch pane'), waitForText('New pane')],
  },
  { name: 'terminal-menu', steps: [...OPEN_MENU, waitForText('Paste')] },
  {
    name: 'terminal-rename',
    steps: [...OPEN_MENU, tapButton('Rename pane'), waitForText('Rename')],
  },
  { name: 'terminal-close', steps: [...OPEN_MENU, tapButton('Close pane'), waitForText('Cancel')] },
  {
    name: 'terminal-opening',
    steps: [stallCommand('tmux-attach'), ...OPEN_TMUX_PANE, waitForText('Opening the terminal')],
  },
  {
    name: 'terminal-reconnecting',
    steps: [...OPEN_TERMINAL, disconnectHost, waitForText(/^Reconnecting…/)],
  },
  {
    name: 'terminal-pane-closed',
    steps: [...OPEN_TERMINAL, closePane('tests'), waitForText('Choose another pane')],
  },
  {
    name: 'terminal-detached',
    steps: [replaceCommand('tmux-attach', 0), ...OPEN_TMUX_PANE, waitForText('Attach again')],
  },
  {
    name: 'terminal-in-use',
    steps: [
      replaceCommand('herdr-attach', 0, IN_USE_OUTPUT),
      ...OPEN_HERDR_PANE,
      waitForText('Take over'),
    ],
  },
  {
    name: 'terminal-failed',
    steps: [refuseTerminal, ...OPEN_TMUX_PANE, waitForText('Try again')],
  },
  { name: 'terminal-shell', scenario: 'failures', steps: OPEN_SHELL },
  {
    name: 'terminal-shell-ended',
    scenario: 'failures',
    steps: [...OPEN_SHELL, exitShell, waitForText('The shell ended')],
  },
  {
    name: 'terminal-overflow',
    scenario: 'overflow',
    steps: [
      ...openPane('Continuous integration runner', 'Invoice differences'),
      tapButton('Open terminal'),
      tapButton('Switch pane'),
      waitForText('Attached'),
    ],
  },
];
