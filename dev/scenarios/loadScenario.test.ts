import { createPersistedStores } from '../../src/store/createPersistedStores';
import { ManualScheduler } from '../demo/DemoScheduler';
import { createFakeDependencies, type FakeDependencies } from '../fakes/createFakeDependencies';
import { loadScenario } from './loadScenario';
import { SCENARIOS } from './scenarios';

async function loadHostStore(dependencies: FakeDependencies) {
  const { hostStore } = createPersistedStores(dependencies);
  await hostStore.load();
  return hostStore;
}

const READABLE_SCENARIOS = Object.entries(SCENARIOS).filter(([name]) => name !== 'unreadable');

test.each(READABLE_SCENARIOS)('%s saves hosts that the app can load', async (_name, scenario) => {
  const dependencies = createFakeDependencies();

  await loadScenario(scenario, dependencies, new ManualScheduler());

  const { hosts } = (await loadHostStore(dependencies)).getState();
  expect(hosts.map(({ name }) => name)).toEqual(scenario.hosts.map(({ name }) => name));
});

test('a second start keeps what the user changed', async () => {
  const dependencies = createFakeDependencies();
  await loadScenario(SCENARIOS.demo, dependencies, new ManualScheduler());
  await (await loadHostStore(dependencies)).commit({ hosts: [], knownHostKeys: {} });

  await loadScenario(SCENARIOS.demo, dependencies, new ManualScheduler());

  expect((await loadHostStore(dependencies)).getState().hosts).toEqual([]);
});
