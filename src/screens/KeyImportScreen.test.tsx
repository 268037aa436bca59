import { generateKeyPairSync } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { fillFields, openTab, pressButton } from '../../test/screens/interactions';
import { renderWithStores } from '../../test/screens/renderWithStores';
import { createPkcs8Key } from '../../test/support/createPkcs8Key';
import { generateKeyPair } from '../services/keys/generateKeyPair';

const KEY_PAIR = generateKeyPair('dev@studio');
const ECDSA_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  .privateKey.export({ type: 'pkcs8', format: 'pem' })
  .toString();

beforeEach(() => jest.useFakeTimers());

async function openImport(seedStores?: Parameters<typeof renderWithStores>[0]) {
  const app = await renderWithStores(seedStores);
  await openTab('Keys');
  await pressButton('Import');
  await screen.findByText('Import key');
  return app;
}

test('a pasted key is imported under its comment, with no passphrase field', async () => {
  const { dependencies } = await openImport();
  dependencies.clipboard.text = KEY_PAIR.privateKey.replaceAll('\n', '\r\n');
  await pressButton('Paste');
  expect(screen.queryByLabelText('Passphrase')).toBeNull();

  await pressButton('Import');

  expect(await screen.findByText('dev@studio')).toBeOnTheScreen();
  expect(screen.getByText(KEY_PAIR.fingerprint)).toBeOnTheScreen();
});

test('a key file is imported under the typed name', async () => {
  const { dependencies, readStoredData } = await openImport();
  dependencies.filePicker.keyFileResult = { status: 'picked', value: KEY_PAIR.privateKey };
  await pressButton('Choose file');
  await fillFields({ 'Name (optional)': 'work' });

  await pressButton('Import');

  expect((await readStoredData()).keys).toMatchObject([
    { name: 'work', fingerprint: KEY_PAIR.fingerprint },
  ]);
});

test('an encrypted key shows a spinner before it is decrypted and imported', async () => {
  const { dependencies } = await openImport();
  await fillFields({ 'Private key': createPkcs8Key('open sesame'), Passphrase: 'open sesame' });

  await pressButton('Import');
  expect(screen.getByLabelText('Saving')).toBeOnTheScreen();
  expect(dependencies.secretStorage.listValues()).toEqual([]);

  expect(await screen.findByText('Imported key')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter the key’s passphrase.'],
  ['wrong', 'This passphrase does not unlock the key.'],
])('the passphrase "%s" is refused beside its field', async (passphrase, expectedMessage) => {
  await openImport();
  await fillFields({ 'Private key': createPkcs8Key('open sesame'), Passphrase: passphrase });

  await pressButton('Import');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['a public key', KEY_PAIR.publicKey, /This is a public key/],
  ['an ECDSA key', ECDSA_KEY, /uses Ed25519 keys/],
  ['a PuTTY file', 'PuTTY-User-Key-File-3: ssh-ed25519\nEncryption: none', /This is a PuTTY file/],
  ['a truncated key', KEY_PAIR.privateKey.slice(0, 200), /incomplete or damaged/],
  ['text over 64 KB', 'a'.repeat(70_000), /over 64 KB/],
  ['other text', 'hello', /not a private key/],
])('%s gets its own message as soon as it is pasted', async (_name, keyText, expectedMessage) => {
  await openImport();

  await fillFields({ 'Private key': keyText });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['over 64 KB', { status: 'tooLarge' } as const, /over 64 KB/],
  ['unreadable', new Error('EACCES'), /could not be read/],
])('a file that is %s gets a message', async (_name, keyFileResult, expectedMessage) => {
  const { dependencies } = await openImport();
  dependencies.filePicker.keyFileResult = keyFileResult;

  await pressButton('Choose file');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a key with an unsupported cipher gets its own message', async () => {
  await openImport();
  await fillFields({ 'Private key': createPkcs8Key('open sesame', 'camellia-256-cbc') });
  await fillFields({ Passphrase: 'open sesame' });

  await pressButton('Import');

  expect(await screen.findByText(/encryption is not supported/)).toBeOnTheScreen();
});

test('a duplicate is refused with the name of the stored key', async () => {
  await openImport(({ keyStore }) => keyStore.getState().addKey('phone', KEY_PAIR));
  await fillFields({ 'Private key': KEY_PAIR.privateKey });

  await pressButton('Import');

  expect(await screen.findByText('You already have this key, named “phone”.')).toBeOnTheScreen();
});

test('importing a key whose secret is missing restores it and clears its warning', async () => {
  await openImport(async ({ keyStore }, { secretStorage }) => {
    const { key } = await keyStore.getState().addKey('phone', KEY_PAIR);
    await secretStorage.deleteSecret(key.privateKeyRef);
  });
  await fillFields({ 'Private key': KEY_PAIR.privateKey });

  await pressButton('Import');

  expect(await screen.findByText('phone restored')).toBeOnTheScreen();
  expect(screen.queryByText(/Import it again/)).toBeNull();
});
