import type { FakeDependencies } from '../../dev/fakes/createFakeDependencies';
import type { PersistedStores } from '../../src/store/createPersistedStores';
import { openStores } from '../support/createStoreFixture';
import { renderApp } from './renderApp';

type SeedStores = (stores: PersistedStores, dependencies: FakeDependencies) => Promise<unknown>;

/** Renders the app on a fresh install, to which `seedStores` has added data. */
export async function renderWithStores(seedStores?: SeedStores) {
  const app = await renderApp({
    scenario: 'empty',
    async prepare({ dependencies }) {
      await seedStores?.(await openStores(dependencies), dependencies);
    },
  });

  /** Returns what the next launch would load. */
  async function readStoredData() {
    const { hostStore, keyStore, settingsStore } = await openStores(app.dependencies);
    return { ...hostStore.getState(), ...keyStore.getState(), ...settingsStore.getState() };
  }

  return { ...app, readStoredData };
}
