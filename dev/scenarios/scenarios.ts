import { BUILD_BOX } from './hosts/buildBox';
import { CHAT_STATES_HOST } from './hosts/chatStates';
import { FAILING_HOSTS } from './hosts/failingHosts';
import { HOME_LAB } from './hosts/homeLab';
import { createOverflowHosts, LONG_KEY_NAME } from './hosts/overflowHosts';
import { WORKSTATION } from './hosts/workstation';
import type { Scenario } from './Scenario';

const DEMO_HOSTS = [WORKSTATION, BUILD_BOX, HOME_LAB];

/** The starting states of the preview (`?scenario=NAME`) and of screen tests. */
export const SCENARIOS = {
  demo: { hosts: DEMO_HOSTS },
  empty: { hosts: [] },
  failures: { hosts: FAILING_HOSTS },
  offline: {
    hosts: DEMO_HOSTS,
    configure: ({ networkMonitor }) => networkMonitor.setConnected(false),
  },
  watched: {
    hosts: [{ ...WORKSTATION, isWatched: true }, { ...BUILD_BOX, isWatched: true }, HOME_LAB],
  },
  locked: {
    hosts: DEMO_HOSTS,
    settings: { biometricLock: true },
    // The automatic prompt fails, which leaves the lock screen up until Unlock is pressed.
    configure: ({ deviceAuthenticator }) => deviceAuthenticator.queuedResults.push('failure'),
  },
  overflow: { hosts: createOverflowHosts(), keyName: LONG_KEY_NAME },
  unreadable: { hosts: DEMO_HOSTS, storedItems: { 'beckon.hosts': '{"state":{"hosts":[' } },
  chats: { hosts: [CHAT_STATES_HOST] },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}
