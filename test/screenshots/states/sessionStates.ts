import {
  disconnectHost,
  endTurn,
  exhaustRetries,
  HOST_NAME,
  replaceCommand,
  stallCommand,
} from '../hostSteps';
import type { ScreenState, Step } from '../ScreenState';
import { showText, tapButton, tapRow, waitForText } from '../userSteps';

const openHost = tapRow(HOST_NAME);
const OPEN_TREE = [openHost, waitForText('api:migrations'), waitForText('storefront › checkout')];
const openOverflowHost = tapRow('Continuous integration runner');

/** Each row has a state name, a host of the `failures` scenario and the text that it leads to. */
const FAILURES: [name: string, hostName: string, expectedText: string | RegExp][] = [
  ['connecting', 'Times out', 'Connecting to Times out'],
  ['unreachable', 'Port closed', 'Host unreachable'],
  ['refused', 'Refuses login', 'Authentication refused'],
  ['handshake-failed', 'Not SSH', 'No secure connection'],
  ['secret-missing', 'Missing password', 'Sign-in details missing'],
  ['host-key-changed', 'Changed key', 'The host key has changed'],
  ['no-multiplexer', 'No multiplexer', 'herdr or tmux not found on this host'],
  ['nothing-running', 'Nothing running', 'Start a session'],
  ['herdr-stopped', 'herdr stopped', 'herdr is not running'],
  ['herdr-outdated', 'herdr outdated', 'Update herdr'],
  ['herdr-mismatch', 'herdr mismatch', 'herdr needs a restart'],
  ['herdr-malformed', 'herdr malformed', 'Could not understand herdr'],
  ['tmux-failing', 'tmux failing', 'tmux did not answer'],
];

const failKeychainReads: Step = (page) =>
  page.evaluate(() => (window.preview.dependencies.secretStorage.shouldFailReads = true));

export const SESSION_STATES: ScreenState[] = [
  { name: 'session', isMain: true, steps: OPEN_TREE },
  {
    name: 'session-tree',
    steps: [
      ...OPEN_TREE,
      endTurn('Fix flaky tax test', 'The test passes.'),
      waitForText('Done'),
      showText('API reference'),
    ],
  },
  {
    name: 'session-detecting',
    steps: [stallCommand('detect-multiplexers'), openHost, waitForText(/^Looking for/)],
  },
  {
    name: 'session-loading-panes',
    steps: [stallCommand('herdr-watch'), openHost, waitForText('api:migrations')],
  },
  { name: 'session-trust-host', isMain: true, steps: [tapRow('Home lab'), waitForText('Trust')] },
  {
    name: 'session-reconnecting',
    steps: [...OPEN_TREE, disconnectHost, waitForText('Reconnecting')],
  },
  { name: 'session-connection-lost', steps: [...OPEN_TREE, exhaustRetries] },
  { name: 'session-offline', scenario: 'offline', steps: [openHost, waitForText('Try again')] },
  {
    name: 'session-storage-failed',
    steps: [failKeychainReads, openHost, waitForText('Device storage unavailable')],
  },
  {
    name: 'session-detection-failed',
    steps: [replaceCommand('detect-multiplexers', 1), openHost, waitForText('Try again')],
  },
  ...FAILURES.map(([name, hostName, expectedText]): ScreenState => ({
    name: `session-${name}`,
    scenario: 'failures',
    steps: [tapRow(hostName), showText(expectedText)],
  })),
  {
    name: 'session-overflow',
    scenario: 'overflow',
    steps: [openOverflowHost, waitForText('Approve')],
  },
  {
    name: 'session-overflow-tree',
    scenario: 'overflow',
    steps: [openOverflowHost, tapButton(/^worker-0,/), showText('shard-5')],
  },
];
