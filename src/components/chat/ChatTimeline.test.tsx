import { act, screen, within } from '@testing-library/react-native';

import { pressButton, sendEvent } from '../../../test/screens/interactions';
import {
  advanceTime,
  MIGRATION_REQUEST,
  openAgentChat,
  openAgentSession,
} from '../../../test/screens/openAgentSession';
import { createClaudeQueueRecord, formatRecords } from '../../../test/support/transcriptRecords';

const PROMPT_STEP = { type: 'user', text: 'Run the migration' } as const;

beforeEach(() => jest.useFakeTimers());

async function changeHost(change: () => unknown): Promise<void> {
  await act(async () => change());
  await advanceTime();
}

function pressChip(name: string): Promise<void> {
  return sendEvent(
    within(screen.getByTestId('prompt-dock')).getByRole('button', { name }),
    'press',
  );
}

describe.each(['claude-code', 'codex'] as const)('a conversation with %s', (agentKind) => {
  test('shows what the agent writes while the chat is open', async () => {
    const { agent } = await openAgentChat({ agent: agentKind, conversation: [PROMPT_STEP] });

    await changeHost(() => agent.setIdle('The migration ran.'));

    expect(screen.getByText('The migration ran.')).toBeOnTheScreen();
  });

  test('expands a command to its output', async () => {
    const command = { type: 'command', command: 'npm test', output: '24 passed' } as const;
    await openAgentChat({ agent: agentKind, conversation: [PROMPT_STEP, command] });
    expect(screen.queryByText('24 passed')).toBeNull();

    await pressButton('npm test, Done');

    expect(screen.getByText('24 passed')).toBeOnTheScreen();
  });

  test('expands an edit to its diff', async () => {
    const edit = { type: 'edit', path: 'a.ts', oldText: 'old', newText: 'new' } as const;
    await openAgentChat({ agent: agentKind, conversation: [PROMPT_STEP, edit] });

    await pressButton('Edit a.ts, 1 added, 1 removed');

    expect(screen.getByText('+new')).toBeOnTheScreen();
  });

  test('marks a command as waiting, and then as denied', async () => {
    await openAgentChat({
      agent: agentKind,
      conversation: [PROMPT_STEP],
      state: MIGRATION_REQUEST,
    });
    expect(screen.getByRole('button', { name: 'npm run db:migrate, Waiting' })).toBeOnTheScreen();

    await pressChip('Deny');
    await advanceTime();

    expect(screen.getByRole('button', { name: 'npm run db:migrate, Denied' })).toBeOnTheScreen();
  });

  test('leaves an open question to the prompt, and then shows it with its answer', async () => {
    const question = {
      header: 'Store',
      text: 'Which store?',
      options: [{ label: 'Redis' }, { label: 'Cookie' }],
    };
    await openAgentChat({
      agent: agentKind,
      conversation: [PROMPT_STEP],
      state: { type: 'questions', questions: [question] },
    });
    expect(within(screen.getByTestId('chat-timeline')).queryByText('Which store?')).toBeNull();

    await pressChip('Redis');
    await advanceTime();

    expect(screen.getByLabelText('Your answer: Redis')).toBeOnTheScreen();
  });

  test('is empty before the first message', async () => {
    await openAgentChat({ agent: agentKind });

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });
});

test('says that the agent is working', async () => {
  await openAgentChat({ conversation: [PROMPT_STEP], state: 'working' });

  expect(screen.getByText('Claude Code is working')).toBeOnTheScreen();
});

test('marks a message that the agent has queued', async () => {
  const { host, pane } = await openAgentChat({ conversation: [PROMPT_STEP], state: 'working' });
  const record = createClaudeQueueRecord('enqueue', 'Then the docs');

  await changeHost(() => host.appendFile(pane.getTranscriptPath() ?? '', formatRecords(record)));

  expect(screen.getByText('Then the docs')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

test('labels the pane’s last lines when there is no transcript', async () => {
  await openAgentChat({ conversation: [PROMPT_STEP], hasNoFiles: true });

  expect(
    screen.getByText('No transcript found. Showing the pane’s last 200 lines.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Run the migration/)).toBeOnTheScreen();
});

test('loads the conversation on Try again after a failure', async () => {
  const { host } = await openAgentSession({ conversation: [PROMPT_STEP] });
  const files = new Map(host.files);
  host.sshHost.execHandlers.set('locate-claude-code-transcript', () => ({
    stdout: `path ${[...files.keys()][0]}\n`,
  }));
  host.files.clear();
  await pressButton(/^Migrate, /);
  await advanceTime();
  expect(screen.getByText('Could not load the conversation')).toBeOnTheScreen();

  files.forEach((text, path) => host.files.set(path, text));
  await pressButton('Try again');
  await advanceTime();

  expect(screen.getByText(PROMPT_STEP.text)).toBeOnTheScreen();
});

test('keeps the conversation after the agent exits', async () => {
  const { agent } = await openAgentChat({ conversation: [PROMPT_STEP] });

  await changeHost(() => agent.exit());

  expect(screen.getByText('Claude Code has exited.')).toBeOnTheScreen();
  expect(screen.getByText(PROMPT_STEP.text)).toBeOnTheScreen();
});

test('says that the pane has closed', async () => {
  const { pane } = await openAgentChat({ conversation: [PROMPT_STEP] });

  await changeHost(() => pane.close());

  expect(screen.getByText('This pane has closed.')).toBeOnTheScreen();
});

test('reads nothing in the background, and catches up afterwards', async () => {
  const { agent, dependencies } = await openAgentChat({ conversation: [PROMPT_STEP] });
  await changeHost(() => dependencies.visibilityMonitor.setVisibility('background'));

  await changeHost(() => agent.setIdle('Finished'));
  expect(screen.queryByText('Finished', { includeHiddenElements: true })).toBeNull();

  await changeHost(() => dependencies.visibilityMonitor.setVisibility('active'));
  expect(screen.getAllByText('Finished')).toHaveLength(1);
});
