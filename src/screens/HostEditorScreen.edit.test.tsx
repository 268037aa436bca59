import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, pressControl, sendEvent } from '../../test/screens/interactions';
import { renderWithStores } from '../../test/screens/renderWithStores';
import { addTrustedHost, KEY_MATERIAL, PASSWORD_HOST } from '../../test/support/createStoreFixture';

beforeEach(() => jest.useFakeTimers());

async function openEditor({ isPasswordMissing = false } = {}) {
  const app = await renderWithStores(async (stores, { secretStorage }) => {
    await stores.keyStore.getState().addKey('phone', KEY_MATERIAL);
    const { passwordRef = '' } = await addTrustedHost(stores);
    if (isPasswordMissing) await secretStorage.deleteSecret(passwordRef);
  });
  const row = await screen.findByRole('button', { name: /^Workstation, / });
  await sendEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'edit' } });
  return app;
}

test('an edit that leaves the password empty keeps the saved one', async () => {
  const { dependencies, readStoredData } = await openEditor();
  await fillFields({ Name: 'Studio' });

  await pressButton('Save');

  expect((await readStoredData()).hosts).toMatchObject([{ name: 'Studio' }]);
  expect(dependencies.secretStorage.listValues()).toContain(PASSWORD_HOST.password);
});

test('switching to a key deletes the saved password', async () => {
  const { dependencies } = await openEditor();
  await pressControl('radio', 'Key');

  await pressButton('Save');

  expect(dependencies.secretStorage.listValues()).toEqual([KEY_MATERIAL.privateKey]);
});

test('the public key of the chosen key can be copied', async () => {
  const { dependencies } = await openEditor();
  await pressControl('radio', 'Key');

  await pressButton('Copy public key');

  expect(dependencies.clipboard.text).toBe(KEY_MATERIAL.publicKey);
});

test('a password that is missing from the keychain must be entered again', async () => {
  await openEditor({ isPasswordMissing: true });
  await screen.findByText(/no longer in this device’s keychain. Enter it again/);

  await pressButton('Save');

  expect(await screen.findByText('Enter the password.')).toBeOnTheScreen();
});

test('a changed address says that the trusted host key still applies', async () => {
  await openEditor();

  await fillFields({ Hostname: '10.0.0.9' });

  expect(screen.getByText(/expects this key at the new address/)).toBeOnTheScreen();
});

test('Watch from Hosts is stored on Save', async () => {
  const { readStoredData } = await openEditor();
  await pressControl('switch', 'Watch from Hosts');

  await pressButton('Save');

  expect((await readStoredData()).hosts).toMatchObject([{ isWatched: true }]);
});

test('Forget host key keeps the key until it is confirmed', async () => {
  const { readStoredData } = await openEditor();

  await pressButton('Forget host key');

  expect(await screen.findByText('Forget the host key of Workstation?')).toBeOnTheScreen();
  expect((await readStoredData()).knownHostKeys).not.toEqual({});
});

test('a confirmed Forget host key deletes the key and removes the watch switch', async () => {
  const { readStoredData } = await openEditor();
  await pressButton('Forget host key');

  await pressButton('Forget');

  expect((await readStoredData()).knownHostKeys).toEqual({});
  expect(screen.queryByRole('switch')).toBeNull();
});
