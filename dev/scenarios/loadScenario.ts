import { createDemoHost } from '../demo/createDemoHost';
import type { DemoHost } from '../demo/DemoHost';
import type { DemoScheduler } from '../demo/DemoScheduler';
import type { FakeDependencies } from '../fakes/createFakeDependencies';
import type { Scenario } from './Scenario';
import { seedStorage } from './seedStorage';

export interface LoadedScenario {
  /** Takes the name that the Hosts screen shows. */
  getHost(name: string): DemoHost;
}

/** Makes the scenario's hosts reachable, and seeds the storage unless it already holds items. */
export async function loadScenario(
  scenario: Scenario,
  dependencies: FakeDependencies,
  scheduler: DemoScheduler,
): Promise<LoadedScenario> {
  const hostsByName = new Map<string, DemoHost>();
  for (const spec of scenario.hosts) {
    const host = createDemoHost(spec, scheduler);
    spec.configure?.(host);
    hostsByName.set(spec.name, host);
    dependencies.sshHosts.set(host.hostname, host.sshHost);
  }
  if (scenario.hosts.length > 0 && dependencies.keyValueStorage.listValues().length === 0) {
    await seedStorage(scenario, dependencies);
  }
  scenario.configure?.(dependencies);
  return {
    getHost(name) {
      const host = hostsByName.get(name);
      if (!host) throw new RangeError(`The scenario has no host named ${name}`);
      return host;
    },
  };
}
