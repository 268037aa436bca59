import type { Loadable } from './createPersistedStore';
import { StorageError, type StorageErrorCode } from './StorageError';

export interface LoadFailure {
  /** The key of the failed store in `stores`. */
  subject: string;
  code: StorageErrorCode;
  store: Loadable;
}

/** Loads `stores` in order, and stops at the first that fails. */
export async function loadStores(
  stores: Record<string, Loadable>,
): Promise<LoadFailure | 'loaded'> {
  for (const [subject, store] of Object.entries(stores)) {
    try {
      await store.load();
    } catch (error) {
      return { subject, code: error instanceof StorageError ? error.code : 'readFailed', store };
    }
  }
  return 'loaded';
}
