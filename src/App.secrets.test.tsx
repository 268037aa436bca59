import { inspect } from 'node:util';

import { screen } from '@testing-library/react-native';

import { FakeSshHost } from '../dev/fakes/FakeSshHost';
import { fillFields, openTab, pressButton, pressControl } from '../test/screens/interactions';
import { renderWithStores } from '../test/screens/renderWithStores';
import { createPkcs8Key } from '../test/support/createPkcs8Key';
import * as appStoresModule from './store/createAppStores';

const PASSWORD = 'password-8f3a1c';
const PASSPHRASE = 'passphrase-52d9e7';
const ENCRYPTED_KEY = createPkcs8Key(PASSPHRASE);
const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'] as const;

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.restoreAllMocks());

/** Returns a list that receives every state of every store, as text. */
function recordStoreStates(): string[] {
  const states: string[] = [];
  const { createAppStores } = appStoresModule;
  jest.spyOn(appStoresModule, 'createAppStores').mockImplementation((dependencies) => {
    const stores = createAppStores(dependencies);
    for (const store of Object.values(stores)) {
      store.subscribe?.((state: unknown) => states.push(JSON.stringify(state)));
    }
    return stores;
  });
  return states;
}

/** The lines of a PEM body, and the whole text of any other secret. */
function splitSecret(secret: string): string[] {
  return secret.split('\n').filter((line) => line.length > 12 && !line.startsWith('-----'));
}

test('no password, passphrase or private key reaches storage, a store, a log or a message', async () => {
  const storeStates = recordStoreStates();
  const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));
  const sshHost = new FakeSshHost({ acceptedCredentials: [] });
  const { dependencies } = await renderWithStores(async (_stores, { sshHosts }) =>
    sshHosts.set('box', sshHost),
  );
  const { keyValueStorage, secretStorage } = dependencies;
  const storageWrites = jest.spyOn(keyValueStorage, 'setItem');
  const messages: string[] = [];
  async function recordMessages(expectedText: RegExp) {
    await screen.findByText(expectedText);
    messages.push(...screen.getAllByText(/./).map(({ props }) => inspect(props.children)));
  }

  await openTab('Keys');
  await pressButton('Import');
  await fillFields({ 'Private key': ENCRYPTED_KEY, Passphrase: `${PASSPHRASE}!` });
  await pressButton('Import');
  await recordMessages(/does not unlock/);
  await fillFields({ Passphrase: PASSPHRASE });
  await pressButton('Import');
  await screen.findByText('Ed25519');

  await openTab('Hosts');
  await pressButton('Add host');
  await pressControl('radio', 'Password');
  await fillFields({ Name: 'Workstation', Hostname: 'dev@box', Password: PASSWORD });
  jest.spyOn(secretStorage, 'setSecret').mockRejectedValueOnce(new Error(`Bad value ${PASSWORD}`));
  await pressButton('Save');
  await recordMessages(/keychain refused/);
  await pressButton('Save');
  await pressButton(/^Workstation, /);
  await pressButton('Trust');
  await recordMessages(/^Authentication refused$/);

  const secrets = [PASSPHRASE, ENCRYPTED_KEY, ...secretStorage.listValues()].flatMap(splitSecret);
  const logs = consoleSpies.map((spy) => inspect(spy.mock.calls, { depth: null }));
  const observedText = [storeStates, storageWrites.mock.calls, logs, messages].flat(2).join('\n');
  expect(secrets).toContain(PASSWORD);
  expect(storeStates.join()).toContain('authenticationRefused');
  expect(secrets.filter((secret) => observedText.includes(secret))).toEqual([]);
});
