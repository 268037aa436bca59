import { createUuid } from '../../dev/fakes/createUuid';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { createPersistedStores, type PersistedStores } from '../../src/store/createPersistedStores';
import type { StoreDependencies } from '../../src/store/persistence/StoreDependencies';
import type { KnownHostKey } from '../../src/types/host';
import type { HostInput } from '../../src/types/hostInput';

export const PASSWORD_HOST = {
  name: 'Workstation',
  hostname: 'studio.local',
  port: 22,
  username: 'dev',
  authMethod: 'password',
  password: 'first password',
} satisfies HostInput;

export const KEY_MATERIAL = {
  publicKey: 'ssh-ed25519 AAAA phone',
  fingerprint: 'SHA256:phone',
  privateKey: 'private key text',
};

export function createKnownHostKey(hostId: string): KnownHostKey {
  return {
    hostId,
    keyType: 'ssh-ed25519',
    fingerprintSha256: 'SHA256:host',
    firstSeenAt: '2026-01-03T12:00:00.000Z',
  };
}

/** Creates the persisted stores and loads them, as a launch of the app does. */
export async function openStores(dependencies: StoreDependencies) {
  const stores = createPersistedStores(dependencies);
  await Promise.all(Object.values(stores).map((store) => store.load()));
  return stores;
}

export async function createStoreFixture() {
  const dependencies = {
    createUuid,
    keyValueStorage: new FakeStorage(),
    secretStorage: new FakeStorage(),
  };
  const reopenStores = () => openStores(dependencies);
  return { ...dependencies, ...(await reopenStores()), reopenStores };
}

export async function addTrustedHost({ hostStore }: PersistedStores) {
  const host = await hostStore.getState().saveHost(PASSWORD_HOST);
  await hostStore.getState().setKnownHostKey(createKnownHostKey(host.id));
  return host;
}
