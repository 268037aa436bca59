import { screen } from '@testing-library/react-native';

import manifest from '../../package.json';
import { openTab, pressButton, pressControl } from '../../test/screens/interactions';
import { renderWithStores } from '../../test/screens/renderWithStores';

beforeEach(() => jest.useFakeTimers());

async function openSettings() {
  const app = await renderWithStores();
  await openTab('Settings');
  return app;
}

test('the theme, type size and keep-awake controls store their values', async () => {
  const { readStoredData } = await openSettings();

  await pressControl('radio', 'Solarized dark');
  await pressButton('Increase type size');
  await pressControl('switch', 'Keep screen awake');

  expect((await readStoredData()).settings).toMatchObject({
    theme: 'solarized-dark',
    fontSize: 15,
    keepAwake: false,
  });
});

test('a switch returns to its stored position when the write fails', async () => {
  const { dependencies } = await openSettings();
  dependencies.keyValueStorage.shouldFailWrites = true;

  await pressControl('switch', 'Keep screen awake');

  expect(await screen.findByText('The change was not saved')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Keep screen awake' })).toBeChecked();
});

test('one successful check turns on the lock and the preview protection', async () => {
  const { dependencies } = await openSettings();

  await pressControl('switch', 'Lock the app');

  expect(screen.getByRole('switch', { name: 'Lock the app' })).toBeChecked();
  expect(dependencies.deviceAuthenticator.promptTexts).toHaveLength(1);
  expect(dependencies.deviceControls.isPreviewProtectionEnabled).toBe(true);
});

test.each([
  ['failure', /one successful check/],
  ['unavailable', /Set a passcode/],
] as const)('a check that ends in %s leaves the lock off', async (result, expectedMessage) => {
  const { dependencies } = await openSettings();
  dependencies.deviceAuthenticator.result = result;

  await pressControl('switch', 'Lock the app');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Lock the app' })).not.toBeChecked();
});

test('shows the version of the app', async () => {
  await openSettings();

  expect(await screen.findByText(manifest.version)).toBeOnTheScreen();
});

test('a row of the open-source notice expands to its license', async () => {
  await openSettings();
  await pressButton('Open-source notice');

  await pressButton(/^beckon, /);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
