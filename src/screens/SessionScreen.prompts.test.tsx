import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../test/screens/interactions';
import {
  advanceTime,
  createAgentHost,
  MIGRATION_REQUEST,
  openAgentSession,
  openHost,
} from '../../test/screens/openAgentSession';
import { renderApp } from '../../test/screens/renderApp';

beforeEach(() => jest.useFakeTimers());

function createQuestion(isMultiSelect: boolean) {
  const options = ['Linux', 'macOS', 'Windows'].map((label) => ({ label }));
  return { header: 'Systems', text: 'Which systems?', options, isMultiSelect };
}

test('a permission request shows a card labelled session:window with Approve and Deny', async () => {
  await openAgentSession({ state: MIGRATION_REQUEST });

  const card = within(screen.getByTestId('blocked-agent-card'));

  expect(card.getByText('api:migrations')).toBeOnTheScreen();
  expect(card.getByText(MIGRATION_REQUEST.command)).toBeOnTheScreen();
  expect(card.getByRole('button', { name: 'Approve' })).toBeEnabled();
  expect(card.getByRole('button', { name: 'Deny' })).toBeEnabled();
});

test('Approve sends one key, after which the card is gone and the pane is working', async () => {
  const { pane } = await openAgentSession({ state: MIGRATION_REQUEST });

  await pressButton('Approve');
  await advanceTime();

  expect(pane.receivedText).toBe('1');
  expect(screen.queryByTestId('blocked-agent-card')).toBeNull();
  expect(screen.getByRole('button', { name: 'Migrate, Claude Code, Working' })).toBeOnTheScreen();
});

test('Deny denies the request', async () => {
  const { events } = await openAgentSession({ state: MIGRATION_REQUEST });

  await pressButton('Deny');
  await advanceTime();

  expect(events).toMatchObject([{ type: 'denied' }]);
});

test('a double tap approves only the first of two queued requests', async () => {
  const { agent, events } = await openAgentSession({ state: MIGRATION_REQUEST });
  agent.queuePrompt({ type: 'command', command: 'rm -rf data' });

  await pressButton('Approve');
  await advanceTime(200);
  await pressButton('Approve');
  await advanceTime();

  expect(events).toMatchObject([{ type: 'approved', request: MIGRATION_REQUEST }]);
});

test('a prompt that was replaced before the tap arrived gets no key, and the user is told', async () => {
  const { agent, pane } = await openAgentSession({ state: MIGRATION_REQUEST });

  await act(async () => {
    agent.showPrompt({ type: 'command', command: 'rm -rf data' });
    fireEvent.press(screen.getByRole('button', { name: 'Approve' }));
  });
  await advanceTime();

  expect(pane.receivedText).toBe('');
  expect(screen.getByText(/^The prompt changed/)).toBeOnTheScreen();
  expect(screen.getByText('rm -rf data')).toBeOnTheScreen();
});

test('a card that moves up ignores taps for a moment', async () => {
  await renderApp();
  await openHost();

  await pressButton('Redis');
  await advanceTime(200);
  expect(screen.getAllByTestId('blocked-agent-card')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();

  await advanceTime();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('Approve shows the whole of a long command before it sends anything', async () => {
  const command = Array.from({ length: 8 }, (_, index) => `echo step ${index}`).join('\n');
  const { pane } = await openAgentSession({ state: { type: 'command', command } });

  await pressButton('Approve');
  await advanceTime();

  expect(screen.getByText(command)).toBeOnTheScreen();
  expect(pane.receivedText).toBe('');
});

test('a multi-select question sends the checked options', async () => {
  const { events } = await openAgentSession({
    state: { type: 'questions', questions: [createQuestion(true)] },
  });

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  await pressControl('checkbox', 'Linux');
  await pressControl('checkbox', 'Windows');
  await pressButton('Continue');
  await advanceTime(2_000);
  await advanceTime();
  await pressButton('Submit answers');
  await advanceTime();

  expect(events).toMatchObject([{ type: 'answered', answers: ['Linux, Windows'] }]);
});

test('a dialog that is not understood gets a card that opens the terminal', async () => {
  await openAgentSession({ state: { type: 'unrecognized', text: 'Continue with the upgrade?' } });
  expect(screen.getByText(/Continue with the upgrade\?/)).toBeOnTheScreen();

  await pressButton('Open terminal');
  await advanceTime();

  expect(screen.getByRole('button', { name: /^Esc/ })).toBeOnTheScreen();
});

test('a newly blocked agent gives one haptic', async () => {
  const { agent, dependencies } = await openAgentSession();

  await act(async () => agent.showPrompt(MIGRATION_REQUEST));
  await advanceTime(10_000);

  expect(dependencies.deviceControls.playedHaptics).toEqual(['attention']);
});

test('an agent that finished since it was last opened is marked Done', async () => {
  const { agent } = await openAgentSession({ state: 'working' });

  await act(async () => agent.setIdle());
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Migrate, Claude Code, Done' })).toBeOnTheScreen();
});

test('a host with herdr and tmux shows both trees', async () => {
  await renderApp();

  await openHost();

  expect(screen.getByRole('button', { name: 'storefront, 3 panes' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'api, 3 panes' })).toBeOnTheScreen();
});

test('Hosts answers a watched host while another one is unreachable', async () => {
  const slowHost = createAgentHost({}, { name: 'Slow', hostname: 'slow.local', isWatched: true });
  const watchedHost = createAgentHost({ state: MIGRATION_REQUEST }, { isWatched: true });
  const { getHost } = await renderApp({
    scenario: { hosts: [slowHost, watchedHost] },
    prepare: (context) => void (context.getHost('Slow').sshHost.connectFault = 'timeout'),
  });
  await advanceTime();
  expect(screen.getByRole('button', { name: /^Workstation, api:migrations, / })).toBeOnTheScreen();

  await pressButton('Approve');
  await advanceTime();

  expect(getHost('Workstation').getPane('Migrate').receivedText).toBe('1');
});
