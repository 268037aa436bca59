import {
  addTrustedHost,
  createKnownHostKey,
  createStoreFixture,
  KEY_MATERIAL,
  PASSWORD_HOST,
} from '../../test/support/createStoreFixture';

async function createFixture() {
  const fixture = await createStoreFixture();
  const host = await addTrustedHost(fixture);
  return { ...fixture, actions: fixture.hostStore.getState(), host };
}

describe('saving', () => {
  test('keeps a host and its trusted key across a restart', async () => {
    const { host, reopenStores } = await createFixture();

    const { hosts, knownHostKeys } = (await reopenStores()).hostStore.getState();

    expect(hosts).toEqual([host]);
    expect(knownHostKeys).toEqual({ [host.id]: createKnownHostKey(host.id) });
  });

  test('keeps the password when an edit leaves it empty', async () => {
    const { actions, host, secretStorage } = await createFixture();

    const editedHost = await actions.saveHost({ ...PASSWORD_HOST, password: '' }, host.id);

    expect(secretStorage.items.get(editedHost.passwordRef ?? '')).toBe(PASSWORD_HOST.password);
  });

  test('replaces the password when an edit has a new one', async () => {
    const { actions, host, secretStorage } = await createFixture();

    const editedHost = await actions.saveHost({ ...PASSWORD_HOST, password: 'second' }, host.id);

    expect(secretStorage.items).toEqual(new Map([[editedHost.passwordRef, 'second']]));
  });

  test('deletes the password when the host switches to a key', async () => {
    const { actions, host, keyStore, secretStorage } = await createFixture();
    const { key } = await keyStore.getState().addKey('phone', KEY_MATERIAL);

    await actions.saveHost({ ...PASSWORD_HOST, authMethod: 'key', keyId: key.id }, host.id);

    expect(secretStorage.listValues()).toEqual([KEY_MATERIAL.privateKey]);
  });

  test('keeps the trusted host key when the address changes', async () => {
    const { actions, host, hostStore } = await createFixture();

    await actions.saveHost({ ...PASSWORD_HOST, hostname: '10.0.0.9', port: 2222 }, host.id);

    expect(hostStore.getState().knownHostKeys[host.id]).toEqual(createKnownHostKey(host.id));
  });

  test('keeps the connection history when a host is edited', async () => {
    const { actions, host } = await createFixture();
    await actions.recordConnection(host.id, ['tmux']);

    const editedHost = await actions.saveHost({ ...PASSWORD_HOST, name: 'Studio' }, host.id);

    expect(editedHost).toMatchObject({ detected: ['tmux'], lastConnectedAt: expect.any(String) });
  });

  test('refuses a password host without a password', async () => {
    const { actions } = await createFixture();

    await expect(actions.saveHost({ ...PASSWORD_HOST, password: '' })).rejects.toThrow(RangeError);
  });
});

describe('deleting', () => {
  test('deletes the known host key and the password with the host', async () => {
    const { actions, host, reopenStores, secretStorage } = await createFixture();

    await actions.deleteHost(host.id);

    const { hosts, knownHostKeys } = (await reopenStores()).hostStore.getState();
    expect([hosts, knownHostKeys, secretStorage.listValues()]).toEqual([[], {}, []]);
  });

  test('stores no host key for a host that was deleted meanwhile', async () => {
    const { actions, host, hostStore } = await createFixture();

    await Promise.allSettled([
      actions.deleteHost(host.id),
      actions.setKnownHostKey(createKnownHostKey(host.id)),
    ]);

    expect(hostStore.getState().knownHostKeys).toEqual({});
  });
});

describe('watching', () => {
  test('is off by default', async () => {
    expect((await createFixture()).host.isWatched).toBe(false);
  });

  test('stops when the host key is forgotten', async () => {
    const { actions, host, hostStore } = await createFixture();
    await actions.setHostWatched(host.id, true);

    await actions.deleteKnownHostKey(host.id);

    expect(hostStore.getState()).toMatchObject({ hosts: [{ isWatched: false }] });
  });

  test('cannot start for an untrusted host', async () => {
    const { actions, host, hostStore } = await createFixture();
    await actions.deleteKnownHostKey(host.id);

    await actions.setHostWatched(host.id, true);

    expect(hostStore.getState()).toMatchObject({ hosts: [{ isWatched: false }] });
  });
});

describe.each([
  ['keyValueStorage', 'writeFailed'],
  ['secretStorage', 'keychainFailed'],
] as const)('when %s refuses writes', (storageName, code) => {
  type Fixture = Awaited<ReturnType<typeof createFixture>>;
  const newHost = { ...PASSWORD_HOST, name: 'Other', password: 'second' };

  test.each([
    ['adding', ({ actions }: Fixture) => actions.saveHost(newHost)],
    ['editing', ({ actions, host }: Fixture) => actions.saveHost(newHost, host.id)],
    ['deleting', ({ actions, host }: Fixture) => actions.deleteHost(host.id)],
  ])('%s a host rejects and changes nothing', async (_name, changeHost) => {
    const fixture = await createFixture();
    const { host, hostStore, secretStorage, reopenStores } = fixture;
    fixture[storageName].shouldFailWrites = true;

    await expect(changeHost(fixture)).rejects.toMatchObject({ code });

    expect(hostStore.getState().hosts).toEqual([host]);
    expect((await reopenStores()).hostStore.getState().hosts).toEqual([host]);
    expect(secretStorage.items).toEqual(new Map([[host.passwordRef, PASSWORD_HOST.password]]));
  });
});

test('keeps every concurrent write except the one that fails', async () => {
  const { hostStore, keyValueStorage, secretStorage, reopenStores } = await createStoreFixture();
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('Storage is full'));

  await Promise.allSettled(
    ['a', 'b', 'c'].map((name) =>
      hostStore.getState().saveHost({ ...PASSWORD_HOST, name, password: name }),
    ),
  );

  const { hosts } = (await reopenStores()).hostStore.getState();
  expect(hosts.map((host) => host.name)).toEqual(['b', 'c']);
  expect(secretStorage.listValues()).toEqual(['b', 'c']);
});
