import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../test/screens/interactions';
import { advanceTime, openAgentChat } from '../../test/screens/openAgentSession';

beforeEach(() => jest.useFakeTimers());

test('reads nothing under the terminal, and catches up afterwards', async () => {
  const { agent } = await openAgentChat({ conversation: [{ type: 'user', text: 'Migrate it' }] });
  await pressButton('Open terminal');

  await act(async () => agent.setIdle('Finished'));
  await advanceTime();
  expect(screen.queryByText('Finished', { includeHiddenElements: true })).toBeNull();

  await pressButton('Back');
  await advanceTime();
  expect(screen.getAllByText('Finished')).toHaveLength(1);
});
