import type { Settings } from '../../src/types/settings';
import type { DemoHost } from '../demo/DemoHost';
import type { DemoHostSpec } from '../demo/demoTypes';
import type { FakeDependencies } from '../fakes/createFakeDependencies';

/** A simulated machine together with the app's saved record of it. */
export interface ScenarioHost extends DemoHostSpec {
  name: string;
  /** The default is 22. */
  port?: number;
  /** The default is the scenario's key. */
  password?: string;
  /** Undefined for a host that has never connected, whose key is not trusted. */
  lastConnectedMinutesAgo?: number;
  isWatched?: boolean;
  /** The keychain lacks the password, as after a restore to a new phone. */
  isPasswordMissing?: boolean;
  /** Runs on every start. */
  configure?(host: DemoHost): void;
}

export interface Scenario {
  hosts: ScenarioHost[];
  /** The default is `Phone`. A scenario without hosts has no key. */
  keyName?: string;
  settings?: Partial<Settings>;
  /** Raw items that replace the seeded ones. */
  storedItems?: Record<string, string>;
  /** Runs on every start. */
  configure?(dependencies: FakeDependencies): void;
}
