import { subMinutes } from 'date-fns';

import { generateKeyPair } from '../../src/services/keys/generateKeyPair';
import { createPersistedStores } from '../../src/store/createPersistedStores';
import type { Host, KnownHostKey } from '../../src/types/host';
import type { FakeDependencies } from '../fakes/createFakeDependencies';
import { createHostKey } from '../demo/createHostKey';
import type { Scenario, ScenarioHost } from './Scenario';

const HOST_AGE_MINUTES = 30 * 24 * 60;

function formatTimeAgo(minuteCount: number): string {
  return subMinutes(new Date(), minuteCount).toISOString();
}

function createHostRecord(spec: ScenarioHost, id: string, keyId: string): Host {
  const { name, hostname, port = 22, username, lastConnectedMinutesAgo, isWatched = false } = spec;
  const hasConnected = lastConnectedMinutesAgo !== undefined;
  return {
    ...{ id, name, hostname, port, username, isWatched },
    ...(spec.password
      ? { authMethod: 'password', passwordRef: `password.${id}` }
      : { authMethod: 'key', keyId }),
    lastConnectedAt: hasConnected ? formatTimeAgo(lastConnectedMinutesAgo) : undefined,
    detected: hasConnected ? spec.multiplexers : [],
    createdAt: formatTimeAgo(HOST_AGE_MINUTES),
  };
}

/** Saves the scenario's key, hosts and settings through the app's own stores. */
export async function seedStorage(
  scenario: Scenario,
  dependencies: FakeDependencies,
): Promise<void> {
  const { keyName = 'Phone', settings = {}, storedItems = {} } = scenario;
  const { hostStore, keyStore, settingsStore } = createPersistedStores(dependencies);
  await Promise.all([hostStore.load(), keyStore.load(), settingsStore.load()]);
  // The key is generated, so that one authorized on a real host from the preview is not public.
  const { key } = await keyStore.getState().addKey(keyName, generateKeyPair(keyName));

  const hosts: Host[] = [];
  const knownHostKeys: Record<string, KnownHostKey> = {};
  for (const spec of scenario.hosts) {
    const host = createHostRecord(spec, dependencies.createUuid(), key.id);
    hosts.push(host);
    if (host.lastConnectedAt) {
      knownHostKeys[host.id] = {
        ...createHostKey(host.hostname),
        hostId: host.id,
        firstSeenAt: host.createdAt,
      };
    }
    if (host.passwordRef && spec.password && !spec.isPasswordMissing) {
      await dependencies.secretStorage.setSecret(host.passwordRef, spec.password);
    }
  }
  await hostStore.commit({ hosts, knownHostKeys });
  await settingsStore.getState().updateSettings(settings);
  for (const [name, value] of Object.entries(storedItems)) {
    await dependencies.keyValueStorage.setItem(name, value);
  }
}
