import { act, screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../test/screens/interactions';
import {
  advanceTime,
  MIGRATION_REQUEST,
  openAgentChat,
  openHost,
} from '../../../test/screens/openAgentSession';
import { renderApp } from '../../../test/screens/renderApp';
import { MAX_REPLY_BYTES } from '../../constants/limits';

const PNG_SIGNATURE = new Uint8Array([137, 80, 78, 71, 13, 10, 26, 10]);
const IMAGE = { previewUri: 'file:///image.png', pngBytes: PNG_SIGNATURE };

beforeEach(() => jest.useFakeTimers());

async function sendMessage(text: string) {
  await fillFields({ Message: text });
  await pressButton('Send');
  await advanceTime(3_000);
}

describe('a message', () => {
  test('reaches the agent and shows once', async () => {
    const { events } = await openAgentChat();

    await sendMessage('Run the tests');

    expect(events).toMatchObject([{ type: 'message', text: 'Run the tests' }]);
    expect(screen.getAllByText('Run the tests')).toHaveLength(1);
  });

  test('denies an open permission request first, as the composer says', async () => {
    const { events } = await openAgentChat({ state: MIGRATION_REQUEST });
    await fillFields({ Message: 'why' });
    expect(screen.getByText('Denies the request, then sends this.')).toBeOnTheScreen();

    await sendMessage('why');

    expect(events).toMatchObject([{ type: 'denied' }, { type: 'message', text: 'why' }]);
  });

  test('cannot be sent in the moment that a prompt opens', async () => {
    const { agent } = await openAgentChat();
    await fillFields({ Message: 'Run the tests' });

    await act(async () => agent.showPrompt(MIGRATION_REQUEST));
    await advanceTime(200);

    expect(screen.getByTestId('prompt-dock')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('over 100 KB is refused and stays in the composer', async () => {
    await openAgentChat();
    const text = 'x'.repeat(MAX_REPLY_BYTES + 1);

    await sendMessage(text);

    expect(screen.getByText(/over 100 KB/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
  });

  test('that was not sent can be sent again', async () => {
    const { dependencies, events, host } = await openAgentChat();
    dependencies.filePicker.imageResult = { status: 'picked', value: IMAGE };
    await pressButton('Attach image');
    host.sshHost.isSftpAvailable = false;
    await sendMessage('See this');
    host.sshHost.isSftpAvailable = true;

    await pressButton(/^Retry/);
    await advanceTime(3_000);

    expect(events).toMatchObject([{ type: 'message', text: 'See this' }]);
  });

  test('that opens a menu shows "A menu is open"', async () => {
    await openAgentChat();

    await sendMessage('/model');

    expect(screen.getByRole('button', { name: 'A menu is open' })).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  test('survives leaving the session and a restart', async () => {
    const { restartApp } = await openAgentChat();
    await fillFields({ Message: 'Half a thought' });

    await restartApp();
    await openHost();
    await pressButton(/^Migrate, /);
    await advanceTime();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('does not appear in the chat that Next opens', async () => {
    await renderApp();
    await openHost();
    await pressButton(/^Archive projects, /);
    await fillFields({ Message: 'For the first agent' });

    await pressButton(/^Next/);
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Cart storage' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

describe('an image', () => {
  test('is uploaded to /tmp and attached to the message', async () => {
    const { dependencies, events, host } = await openAgentChat();
    dependencies.filePicker.imageResult = { status: 'picked', value: IMAGE };
    await pressButton('Attach image');

    await sendMessage('See this');

    const imagePaths = [...host.sshHost.uploadedFiles.keys()];
    expect(imagePaths).toEqual([expect.stringMatching(/^\/tmp\/[\da-f-]{36}\.png$/)]);
    expect(events).toMatchObject([{ type: 'message', text: 'See this', imagePaths }]);
  });

  test('can be removed before sending', async () => {
    const { dependencies } = await openAgentChat();
    dependencies.filePicker.imageResult = { status: 'picked', value: IMAGE };
    await pressButton('Attach image');

    await pressButton('Remove image 1');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('over 10 MB is refused with a message', async () => {
    const { dependencies } = await openAgentChat();
    dependencies.filePicker.imageResult = { status: 'tooLarge' };

    await pressButton('Attach image');

    expect(screen.getByText('Choose an image of 10 MB or less.')).toBeOnTheScreen();
  });
});

describe('the mode button', () => {
  test('cycles the mode and shows the result', async () => {
    await openAgentChat();

    await pressButton('Mode: Manual');
    await advanceTime(2_000);

    expect(screen.getByRole('button', { name: 'Mode: Edits' })).toBeEnabled();
  });

  test('shows a dash and is disabled under a dialog that hides the mode', async () => {
    await openAgentChat({ state: MIGRATION_REQUEST });

    const button = screen.getByRole('button', { name: 'Mode: unknown' });

    expect(button).toHaveTextContent(/—/);
    expect(button).toBeDisabled();
  });

  test('is absent for Codex', async () => {
    await openAgentChat({ agent: 'codex' });

    expect(screen.queryByRole('button', { name: /^Mode/ })).toBeNull();
  });
});

test('Stop interrupts a working agent', async () => {
  const { events } = await openAgentChat({ state: 'working' });

  await pressButton('Stop');
  await advanceTime();

  expect(events).toEqual([{ type: 'interrupted' }]);
});

test('More choices can grant a lasting permission', async () => {
  const { events } = await openAgentChat({ state: MIGRATION_REQUEST });

  await pressButton('More choices');
  await advanceTime();
  await pressButton(/don’t ask again/);
  await advanceTime();

  expect(events).toMatchObject([{ type: 'approved', isLasting: true }]);
});
