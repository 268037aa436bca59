import type { Page } from '@playwright/test';

import { getStoragePrefixes } from '../../../dev/browser/createLocalStorageBackend';
import { createUuid } from '../../../dev/fakes/createUuid';
import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import { generateKeyPair } from '../../../src/services/keys/generateKeyPair';
import { openStores } from '../../support/createStoreFixture';

export const REAL_HOST_NAME = 'Test host';

export interface RealHostOptions {
  /** Stores the server's current host key. The default is true. */
  isTrusted?: boolean;
  startDir?: string;
}

function listPrefixedItems(prefix: string, items: Map<string, string>): [string, string][] {
  return [...items].map(([key, value]) => [prefix + key, value]);
}

/** Saves `sshd` and an authorized key through the app's stores, into the `empty` scenario. */
export async function saveRealHost(
  page: Page,
  sshd: SshdFixture,
  { isTrusted = true, startDir }: RealHostOptions = {},
): Promise<void> {
  const items = new Map<string, string>();
  const secrets = new Map<string, string>();
  const { hostStore, keyStore } = await openStores({
    createUuid,
    keyValueStorage: new FakeStorage(items),
    secretStorage: new FakeStorage(secrets),
  });
  const { key } = await keyStore.getState().addKey('Test key', generateKeyPair('test'));
  await sshd.authorizeKey(key.publicKey);
  const { hostname, port, username } = sshd;
  const host = await hostStore.getState().saveHost({
    name: REAL_HOST_NAME,
    hostname,
    port,
    username,
    startDir,
    authMethod: 'key',
    keyId: key.id,
  });
  if (isTrusted) {
    await hostStore.getState().setKnownHostKey({
      hostId: host.id,
      keyType: 'ssh-ed25519',
      fingerprintSha256: sshd.hostKeyFingerprint,
      firstSeenAt: host.createdAt,
    });
  }

  const prefixes = getStoragePrefixes('empty');
  const entries = [
    ...listPrefixedItems(prefixes.items, items),
    ...listPrefixedItems(prefixes.secrets, secrets),
  ];
  await page.addInitScript((initialEntries) => {
    // The script also runs in the terminal's sandboxed frame, and again after a reload.
    if (window !== window.top || localStorage.length > 0) return;
    initialEntries.forEach(([name, value]) => localStorage.setItem(name, value));
  }, entries);
}
