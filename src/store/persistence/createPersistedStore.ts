import type { z } from 'zod/v4';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../types/dependencies';
import { ValidatedStorage } from './ValidatedStorage';

export interface PersistenceOptions<Data> {
  storage: KeyValueStorage;
  /** The key of the item in `storage`. */
  name: string;
  version: number;
  /** Selects the stored fields, and validates them on every read and write. */
  schema: z.ZodType<Data>;
  defaults: Data;
}

export interface Loadable {
  /** Rejects with a `StorageError`, after which every write is refused. */
  load(): Promise<void>;
  /** Moves the stored item to a backup key, so that the next `load` yields the defaults. */
  reset(): Promise<void>;
}

/** Both methods reject with a `StorageError`. */
export interface DataWriter<Data> {
  /** Changes the state after the write has succeeded. Calls on one store must not overlap. */
  commit(changes: Partial<Data>): Promise<void>;
  /** Changes the state at once and then writes it. A failed write leaves the change in memory. */
  update(changes: Partial<Data>): Promise<void>;
}

export type PersistedStore<Data, Actions> = Pick<
  StoreApi<Data & Actions>,
  'getState' | 'getInitialState' | 'subscribe'
> &
  DataWriter<Data> &
  Loadable;

export function createPersistedStore<Data extends object, Actions extends object>(
  { storage, name, version, schema, defaults }: PersistenceOptions<Data>,
  createActions: (store: DataWriter<Data> & { getState(): Data }) => Actions,
): PersistedStore<Data, Actions> {
  const validatedStorage = new ValidatedStorage(storage, schema, version);
  let loadError: unknown;

  async function update(changes: Partial<Data>): Promise<void> {
    await store.setState((state) => ({ ...state, ...changes }));
  }

  async function commit(changes: Partial<Data>): Promise<void> {
    await validatedStorage.setItem(name, { state: { ...store.getState(), ...changes }, version });
    await update(changes);
  }

  async function load(): Promise<void> {
    await store.persist.rehydrate();
    if (loadError) throw loadError;
    // Stores generated defaults on the first launch. If that fails, the next write includes them.
    await update({}).catch(() => undefined);
  }

  const actions = createActions({ commit, update, getState: (): Data => store.getState() });
  const store = createStore<Data & Actions>()(
    persist<Data & Actions, [], [], Data>(() => ({ ...defaults, ...actions }), {
      name,
      version,
      storage: validatedStorage,
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        loadError = error;
      },
    }),
  );

  const { getState, getInitialState, subscribe } = store;
  const reset = () => validatedStorage.removeItem(name);
  return { getState, getInitialState, subscribe, commit, update, load, reset };
}
