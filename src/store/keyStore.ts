import { z } from 'zod/v4';

import type { TaskQueue } from '../services/common/createTaskQueue';
import type { Host, SshKey } from '../types/host';
import { createPersistedStore, type PersistedStore } from './persistence/createPersistedStore';
import { sshKeySchema } from './persistence/schemas';
import { commitWithSecrets, hasSecret } from './persistence/secrets';
import type { StoreDependencies } from './persistence/StoreDependencies';

interface KeyData {
  keys: SshKey[];
}

type KeyMaterial = Pick<SshKey, 'publicKey' | 'fingerprint'> & { privateKey: string };

export interface AddKeyResult {
  /** `restored`: the key was listed, and its private half was missing from the keychain. */
  status: 'added' | 'restored' | 'duplicate';
  key: SshKey;
}

/** An action that fails to write rejects with a `StorageError` and changes nothing. */
interface KeyActions {
  addKey(name: string, material: KeyMaterial): Promise<AddKeyResult>;
  /** Deletes nothing, and returns `inUse`, while a host signs in with the key. */
  deleteKey(keyId: string): Promise<'deleted' | 'inUse'>;
  hasPrivateKey(keyId: string): Promise<boolean>;
}

export type KeyStore = PersistedStore<KeyData, KeyActions>;

export function selectHostsUsingKey(hosts: Host[], keyId: string): Host[] {
  return hosts.filter((host) => host.keyId === keyId);
}

export function createKeyStore(
  { createUuid, keyValueStorage, secretStorage }: StoreDependencies,
  enqueue: TaskQueue,
  getHosts: () => Host[],
): KeyStore {
  const options = {
    storage: keyValueStorage,
    name: 'beckon.keys',
    version: 1,
    schema: z.object({ keys: z.array(sshKeySchema) }),
    defaults: { keys: [] },
  };

  return createPersistedStore<KeyData, KeyActions>(options, ({ getState, commit }) => {
    function findKey(keyId: string): SshKey | undefined {
      return getState().keys.find((key) => key.id === keyId);
    }

    function commitKeys(keys: SshKey[], changedKey: SshKey, privateKey: string | undefined) {
      const change = { secretRef: changedKey.privateKeyRef, secret: privateKey };
      return commitWithSecrets(secretStorage, [change], () => commit({ keys }));
    }

    async function addKey(name: string, material: KeyMaterial): Promise<AddKeyResult> {
      const { publicKey, fingerprint, privateKey } = material;
      const { keys } = getState();
      const listedKey = keys.find((key) => key.fingerprint === fingerprint);
      if (listedKey) {
        if (await hasSecret(secretStorage, listedKey.privateKeyRef)) {
          return { status: 'duplicate', key: listedKey };
        }
        await commitKeys(keys, listedKey, privateKey);
        return { status: 'restored', key: listedKey };
      }
      const id = createUuid();
      const key: SshKey = {
        id,
        name,
        type: 'ed25519',
        publicKey,
        privateKeyRef: `private-key.${id}`,
        fingerprint,
        createdAt: new Date().toISOString(),
      };
      await commitKeys([...keys, key], key, privateKey);
      return { status: 'added', key };
    }

    async function deleteKey(keyId: string): Promise<'deleted' | 'inUse'> {
      if (selectHostsUsingKey(getHosts(), keyId).length > 0) return 'inUse';
      const deletedKey = findKey(keyId);
      const remainingKeys = getState().keys.filter((key) => key !== deletedKey);
      if (deletedKey) await commitKeys(remainingKeys, deletedKey, undefined);
      return 'deleted';
    }

    return {
      addKey: (name, material) => enqueue(() => addKey(name, material)),
      deleteKey: (keyId) => enqueue(() => deleteKey(keyId)),
      async hasPrivateKey(keyId) {
        const key = findKey(keyId);
        return key !== undefined && hasSecret(secretStorage, key.privateKeyRef);
      },
    };
  });
}
