import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/screens/interactions';
import { renderWithStores } from '../../../test/screens/renderWithStores';
import { addTrustedHost } from '../../../test/support/createStoreFixture';

beforeEach(() => jest.useFakeTimers());

function renderWithItem(itemName: string, text: string) {
  return renderWithStores((_stores, { keyValueStorage }) =>
    keyValueStorage.setItem(itemName, text),
  );
}

test.each([
  ['damaged data', '{"state":', /is damaged/],
  ['data of a newer version', '{"state":{},"version":2}', /Update the app/],
])('%s is explained and left in place', async (_name, text, expectedMessage) => {
  const { dependencies } = await renderWithItem('beckon.hosts', text);

  expect(await screen.findByText('Your hosts could not be read')).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(dependencies.keyValueStorage.items.get('beckon.hosts')).toBe(text);
});

test('Try again opens the app once storage responds', async () => {
  const { dependencies } = await renderWithStores(async (stores, { keyValueStorage }) => {
    await addTrustedHost(stores);
    keyValueStorage.shouldFailReads = true;
  });
  await screen.findByText(/did not respond/);
  dependencies.keyValueStorage.shouldFailReads = false;

  await pressButton('Try again');

  expect(await screen.findByText('Workstation')).toBeOnTheScreen();
});

test('a confirmed reset opens the app and keeps a copy of the data', async () => {
  const { dependencies } = await renderWithItem('beckon.hosts', 'damaged');
  await pressButton('Reset hosts');

  await pressButton('Reset');

  expect(await screen.findByText('No hosts yet')).toBeOnTheScreen();
  expect(dependencies.keyValueStorage.listValues()).toContain('damaged');
});

test('a reset of the settings, which hold the lock, needs the owner of the device', async () => {
  const { dependencies } = await renderWithItem('beckon.settings', 'damaged');
  dependencies.deviceAuthenticator.result = 'failure';
  await pressButton('Reset settings');

  await pressButton('Reset');

  expect(dependencies.keyValueStorage.items.get('beckon.settings')).toBe('damaged');
});
