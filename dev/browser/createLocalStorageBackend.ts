import type { StorageBackend } from '../fakes/FakeStorage';

/** Each scenario has its own part of `localStorage`. */
export function getStoragePrefixes(scenarioName: string) {
  return { items: `${scenarioName}/items/`, secrets: `${scenarioName}/secrets/` };
}

export function createLocalStorageBackend(prefix: string): StorageBackend {
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
