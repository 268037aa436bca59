import { screen } from '@testing-library/react-native';

import { pressButton } from '../../test/screens/interactions';
import {
  advanceTime,
  createAgentHost,
  MIGRATION_REQUEST,
  openHost,
} from '../../test/screens/openAgentSession';
import { renderApp } from '../../test/screens/renderApp';

beforeEach(() => jest.useFakeTimers());

/** Opens the chat of a blocked agent on an unwatched host, while another host has one too. */
async function openChatBesideOtherHost({ isWatched }: { isWatched: boolean }): Promise<void> {
  const otherHost = createAgentHost(
    { title: 'Deploy', state: MIGRATION_REQUEST },
    { name: 'Server', hostname: 'server.local', isWatched },
  );
  await renderApp({
    scenario: { hosts: [createAgentHost({ state: MIGRATION_REQUEST }), otherHost] },
  });
  await openHost();
  await pressButton(/^Migrate, /);
  await advanceTime();
}

async function openNextAgent(): Promise<void> {
  await pressButton(/^Next/);
  await advanceTime();
}

test('Next opens the blocked agent of a watched host', async () => {
  await openChatBesideOtherHost({ isWatched: true });

  await openNextAgent();

  expect(screen.getByRole('heading', { name: 'Deploy' })).toBeOnTheScreen();
});

test('Next returns to the unwatched host whose session is still open', async () => {
  await openChatBesideOtherHost({ isWatched: true });
  await openNextAgent();

  await openNextAgent();

  expect(screen.getByRole('heading', { name: 'Migrate' })).toBeOnTheScreen();
});

test('Next is not offered for a host that is not connected', async () => {
  await openChatBesideOtherHost({ isWatched: false });

  expect(screen.queryByRole('button', { name: /^Next/ })).toBeNull();
});
