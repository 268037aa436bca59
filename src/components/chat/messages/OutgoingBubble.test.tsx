import { render, screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../../test/screens/interactions';
import { advanceTime, openAgentChat } from '../../../../test/screens/openAgentSession';
import type { OutgoingMessage } from '../../../types/reply';
import { OutgoingBubble } from './OutgoingBubble';

beforeEach(() => jest.useFakeTimers());

async function renderBubble(fields: Partial<OutgoingMessage>) {
  const actions = { onRetryMessage: jest.fn(), onEditMessage: jest.fn(), onToggle: jest.fn() };
  const message: OutgoingMessage = {
    id: 'a',
    text: 'go',
    images: [],
    deliveryState: 'sending',
    ...fields,
  };
  render(<OutgoingBubble message={message} isExpanded={false} {...actions} />);
  // Lets the icon font load.
  await advanceTime(0);
  return actions;
}

test('shows a thumbnail and the progress of its upload', async () => {
  await renderBubble({
    images: [{ previewUri: 'file:///a.png', pngBytes: new Uint8Array() }],
    uploadProgress: 0.4,
  });

  expect(screen.getByLabelText('Image 1')).toBeOnTheScreen();
  expect(screen.getByText('Uploading 40%')).toBeOnTheScreen();
});

test('gives the reason for a message that was not sent, and retries it', async () => {
  const { onRetryMessage } = await renderBubble({
    deliveryState: 'notSent',
    rejectionReason: 'uploadFailed',
  });
  expect(screen.getByText('The image could not be uploaded.')).toBeOnTheScreen();

  await pressButton('Retry message');

  expect(onRetryMessage).toHaveBeenCalledWith('a');
});

test('offers only Edit for a message that may have arrived', async () => {
  await renderBubble({ deliveryState: 'unknown' });

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Edit message' }),
  ]);
});

test('does not stay in a chat that has no transcript', async () => {
  await openAgentChat({ hasNoFiles: true });
  await fillFields({ Message: 'Run the tests' });
  await pressButton('Send');
  await advanceTime();
  expect(screen.getByText('Sent')).toBeOnTheScreen();

  await advanceTime(3_000);

  expect(screen.queryByText('Sent')).toBeNull();
});
