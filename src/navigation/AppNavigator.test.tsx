import { screen } from '@testing-library/react-native';

import { WORKSTATION } from '../../dev/scenarios/hosts/workstation';
import { pressButton, sendEvent } from '../../test/screens/interactions';
import {
  advanceTime,
  createAgentHost,
  MIGRATION_REQUEST,
  openAgentChat,
} from '../../test/screens/openAgentSession';
import { renderApp } from '../../test/screens/renderApp';
import { spyOnBackButton } from '../../test/screens/spyOnBackButton';

beforeEach(() => jest.useFakeTimers());

/** Opens a chat from its card on Hosts, so that no route below it shows the tree. */
async function openChatFromHosts() {
  const host = createAgentHost({ state: MIGRATION_REQUEST }, { isWatched: true });
  await renderApp({ scenario: { hosts: [host] } });
  await advanceTime();
  await pressButton(new RegExp(`^${WORKSTATION.name}.*api:migrations`));
  await advanceTime();
}

function getTopNativeScreen() {
  const nativeScreen = screen.UNSAFE_root.findAll(({ type }) => String(type) === 'RNSScreen').at(
    -1,
  );
  if (!nativeScreen) throw new Error('The navigator has no native screen');
  return nativeScreen;
}

function expectTreeWithoutChat() {
  expect(screen.getByRole('button', { name: /^Migrate, / })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
}

test('the back button of Android goes from a chat opened on Hosts to the tree', async () => {
  const pressBackButton = spyOnBackButton();
  await openChatFromHosts();

  await pressBackButton();

  expectTreeWithoutChat();
});

test('the back swipe of iOS goes from a chat opened on Hosts to the tree', async () => {
  await openChatFromHosts();
  expect(getTopNativeScreen().props.preventNativeDismiss).toBe(true);

  await sendEvent(getTopNativeScreen(), 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });

  expectTreeWithoutChat();
});

test('a terminal turns off the back swipe that starts away from the edge', async () => {
  await openAgentChat();

  await pressButton('Open terminal');

  expect(getTopNativeScreen().props.fullScreenSwipeEnabled).toBe('false');
});
