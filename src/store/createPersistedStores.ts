import { createTaskQueue } from '../services/common/createTaskQueue';
import { createHostStore, type HostStore } from './hostStore';
import { createKeyStore, type KeyStore } from './keyStore';
import type { StoreDependencies } from './persistence/StoreDependencies';
import { createSettingsStore, type SettingsStore } from './settingsStore';

export interface PersistedStores {
  hostStore: HostStore;
  keyStore: KeyStore;
  settingsStore: SettingsStore;
}

/** The stores hold their defaults, and refuse writes, until their `load` has resolved. */
export function createPersistedStores(dependencies: StoreDependencies): PersistedStores {
  // With one queue for both stores, a key cannot be deleted while a host that uses it is saved.
  const enqueue = createTaskQueue();
  const hostStore: HostStore = createHostStore(dependencies, enqueue, (keyId) =>
    keyStore.getState().keys.some((key) => key.id === keyId),
  );
  const keyStore = createKeyStore(dependencies, enqueue, () => hostStore.getState().hosts);
  return { hostStore, keyStore, settingsStore: createSettingsStore(dependencies) };
}
