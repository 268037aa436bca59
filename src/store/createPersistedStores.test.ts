import { createUuid } from '../../dev/fakes/createUuid';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import storageVersion1 from '../../test/fixtures/storageVersion1.json';
import { PASSWORD_HOST } from '../../test/support/createStoreFixture';
import { createPersistedStores } from './createPersistedStores';

const HOSTS_ITEM = 'beckon.hosts';
const VERSION_1_TEXT = JSON.stringify(storageVersion1[HOSTS_ITEM]);

function createFixture(itemName: string, text: string) {
  const keyValueStorage = new FakeStorage(new Map([[itemName, text]]));
  const secretStorage = new FakeStorage();
  const stores = createPersistedStores({ createUuid, keyValueStorage, secretStorage });
  return { ...stores, keyValueStorage, secretStorage };
}

// The fixture is what installed apps hold. A new format gets a new fixture beside it.
test.each([
  ['beckon.hosts', 'hostStore'],
  ['beckon.keys', 'keyStore'],
  ['beckon.settings', 'settingsStore'],
] as const)('loads version 1 of %s and leaves it as it is', async (itemName, storeName) => {
  const text = JSON.stringify(storageVersion1[itemName]);
  const fixture = createFixture(itemName, text);

  await fixture[storeName].load();

  expect(fixture[storeName].getState()).toMatchObject(storageVersion1[itemName].state);
  expect(fixture.keyValueStorage.items.get(itemName)).toBe(text);
});

describe.each([
  ['truncated JSON', VERSION_1_TEXT.slice(0, -9), 'invalidData'],
  ['an empty item', '', 'invalidData'],
  ['no version', '{"state":{"hosts":[],"knownHostKeys":{}}}', 'invalidData'],
  ['a field of the wrong type', VERSION_1_TEXT.replace('2222', '"2222"'), 'invalidData'],
  ['a newer version', '{"state":{"machines":[]},"version":2}', 'newerVersion'],
])('with %s in storage', (_name, text, code) => {
  test(`loading rejects with ${code}`, async () => {
    const { hostStore } = createFixture(HOSTS_ITEM, text);

    await expect(hostStore.load()).rejects.toMatchObject({ code });
  });

  test('a later write is refused and the item stays', async () => {
    const { hostStore, keyValueStorage, secretStorage } = createFixture(HOSTS_ITEM, text);
    await hostStore.load().catch(() => undefined);

    await expect(hostStore.getState().saveHost(PASSWORD_HOST)).rejects.toMatchObject({
      code: 'notLoaded',
    });

    expect([keyValueStorage.listValues(), secretStorage.listValues()]).toEqual([[text], []]);
  });
});

test('loads on a retry after a failed read', async () => {
  const { hostStore, keyValueStorage } = createFixture(HOSTS_ITEM, VERSION_1_TEXT);
  keyValueStorage.shouldFailReads = true;
  await expect(hostStore.load()).rejects.toMatchObject({ code: 'readFailed' });
  keyValueStorage.shouldFailReads = false;

  await hostStore.load();

  expect(hostStore.getState().hosts).toHaveLength(2);
});

test('a reset keeps a copy of the unreadable item and loads the defaults', async () => {
  const { hostStore, keyValueStorage } = createFixture(HOSTS_ITEM, 'damaged');

  await hostStore.reset();
  await hostStore.load();

  expect(hostStore.getState().hosts).toEqual([]);
  expect(keyValueStorage.listValues()).toContain('damaged');
});

test('a reset removes nothing when the copy cannot be written', async () => {
  const { hostStore, keyValueStorage } = createFixture(HOSTS_ITEM, 'damaged');
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('Storage is full'));

  await expect(hostStore.reset()).rejects.toMatchObject({ code: 'writeFailed' });

  expect(keyValueStorage.items.get(HOSTS_ITEM)).toBe('damaged');
});
