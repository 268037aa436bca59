import { inspect } from 'node:util';

import {
  createStoreFixture,
  KEY_MATERIAL,
  PASSWORD_HOST,
} from '../../test/support/createStoreFixture';

async function createFixture() {
  const fixture = await createStoreFixture();
  const actions = fixture.keyStore.getState();
  const { key } = await actions.addKey('phone', KEY_MATERIAL);
  const saveHostWithKey = () =>
    fixture.hostStore.getState().saveHost({ ...PASSWORD_HOST, authMethod: 'key', keyId: key.id });
  return { ...fixture, actions, key, saveHostWithKey };
}

test('stores the private key in the keychain under privateKeyRef', async () => {
  const { key, secretStorage } = await createFixture();

  expect(secretStorage.items).toEqual(new Map([[key.privateKeyRef, KEY_MATERIAL.privateKey]]));
});

test('refuses a key that is already stored', async () => {
  const { actions, key, keyStore } = await createFixture();

  expect(await actions.addKey('copy', KEY_MATERIAL)).toEqual({ status: 'duplicate', key });
  expect(keyStore.getState().keys).toEqual([key]);
});

test('restores a listed key whose private key is missing from the keychain', async () => {
  const { actions, key, secretStorage } = await createFixture();
  secretStorage.items.delete(key.privateKeyRef);

  expect(await actions.addKey('copy', KEY_MATERIAL)).toEqual({ status: 'restored', key });
  expect(secretStorage.items.get(key.privateKeyRef)).toBe(KEY_MATERIAL.privateKey);
});

test('deletes the private key with its record', async () => {
  const { actions, key, keyStore, secretStorage } = await createFixture();

  await actions.deleteKey(key.id);

  expect([keyStore.getState().keys, secretStorage.listValues()]).toEqual([[], []]);
});

test('keeps a key that a host is being saved with', async () => {
  const { actions, key, keyStore, saveHostWithKey } = await createFixture();

  const [, deleteResult] = await Promise.all([saveHostWithKey(), actions.deleteKey(key.id)]);

  expect(deleteResult).toBe('inUse');
  expect(keyStore.getState().keys).toEqual([key]);
});

test('saves no host with a key that is being deleted', async () => {
  const { actions, key, hostStore, saveHostWithKey } = await createFixture();

  await Promise.allSettled([actions.deleteKey(key.id), saveHostWithKey()]);

  expect(hostStore.getState().hosts).toEqual([]);
});

describe.each(['keyValueStorage', 'secretStorage'] as const)('when %s refuses writes', (name) => {
  type Fixture = Awaited<ReturnType<typeof createFixture>>;
  const otherMaterial = { ...KEY_MATERIAL, fingerprint: 'SHA256:other', privateKey: 'other' };

  test.each([
    ['adding', ({ actions }: Fixture) => actions.addKey('other', otherMaterial)],
    ['deleting', ({ actions, key }: Fixture) => actions.deleteKey(key.id)],
  ])('%s a key rejects and changes nothing', async (_name, changeKeys) => {
    const fixture = await createFixture();
    fixture[name].shouldFailWrites = true;

    await expect(changeKeys(fixture)).rejects.toMatchObject({ name: 'StorageError' });

    expect(fixture.keyStore.getState().keys).toEqual([fixture.key]);
    expect(fixture.secretStorage.listValues()).toEqual([KEY_MATERIAL.privateKey]);
  });
});

test('rejects without the text of a keychain error, which may quote the secret', async () => {
  const { keyStore, secretStorage } = await createStoreFixture();
  secretStorage.setSecret = (_name, secret) => Promise.reject(new Error(`Bad value ${secret}`));

  const error = await keyStore
    .getState()
    .addKey('phone', KEY_MATERIAL)
    .catch((reason: unknown) => reason);

  expect(error).toBeInstanceOf(Error);
  expect(inspect(error, { showHidden: true })).not.toContain(KEY_MATERIAL.privateKey);
});
