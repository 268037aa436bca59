import { screen } from '@testing-library/react-native';

import { fillFields, openTab, pressButton } from '../../test/screens/interactions';
import { renderWithStores } from '../../test/screens/renderWithStores';
import { KEY_MATERIAL, PASSWORD_HOST } from '../../test/support/createStoreFixture';

beforeEach(() => jest.useFakeTimers());

async function openGenerateDialog() {
  const app = await renderWithStores();
  await openTab('Keys');
  await screen.findByText('No keys yet');
  await pressButton('Generate');
  return app;
}

async function openKeys({ hostNames = [] as string[], isSecretMissing = false } = {}) {
  const app = await renderWithStores(async ({ hostStore, keyStore }, { secretStorage }) => {
    const { key } = await keyStore.getState().addKey('phone', KEY_MATERIAL);
    if (isSecretMissing) await secretStorage.deleteSecret(key.privateKeyRef);
    for (const name of hostNames) {
      const input = { ...PASSWORD_HOST, name, authMethod: 'key', keyId: key.id } as const;
      await hostStore.getState().saveHost(input);
    }
  });
  await openTab('Keys');
  return app;
}

test('Generate lists an Ed25519 key with its fingerprint, whose public key can be copied', async () => {
  const { dependencies } = await openGenerateDialog();
  await fillFields({ 'Key name': 'laptop' });

  await pressButton('Generate key');
  await pressButton('Copy public key of laptop');

  expect(screen.getByText('Ed25519')).toBeOnTheScreen();
  expect(screen.getByText(/^SHA256:[\w+/]{43}$/)).toBeOnTheScreen();
  expect(dependencies.clipboard.text).toMatch(/^ssh-ed25519 [\w+/]+ laptop$/);
});

test('Generate needs a name', async () => {
  await openGenerateDialog();

  await pressButton('Generate key');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('a failed write is reported and leaves no key', async () => {
  const { dependencies } = await openGenerateDialog();
  await fillFields({ 'Key name': 'laptop' });
  dependencies.keyValueStorage.shouldFailWrites = true;

  await pressButton('Generate key');

  expect(
    screen.getByText('The change was not saved', { includeHiddenElements: true }),
  ).toBeTruthy();
  expect(dependencies.secretStorage.listValues()).toEqual([]);
});

test('a confirmed Delete removes an unused key and its secret', async () => {
  const { dependencies } = await openKeys();
  await pressButton('Delete phone');

  await pressButton('Delete');

  expect(await screen.findByText('No keys yet')).toBeOnTheScreen();
  expect(dependencies.secretStorage.listValues()).toEqual([]);
});

test('Delete is blocked while hosts use the key, and names them', async () => {
  const { readStoredData } = await openKeys({ hostNames: ['Workstation', 'Build box'] });

  await pressButton('Delete phone');

  expect(await screen.findByText('phone is in use')).toBeOnTheScreen();
  expect(screen.getByText('Workstation')).toBeOnTheScreen();
  expect(screen.getByText('Build box')).toBeOnTheScreen();
  expect((await readStoredData()).keys).toHaveLength(1);
});

test('a key whose secret is missing from the keychain asks to be imported again', async () => {
  await openKeys({ isSecretMissing: true });

  expect(await screen.findByText(/Import it again/)).toBeOnTheScreen();
});
