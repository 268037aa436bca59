import type { Page } from '@playwright/test';

import type { ScenarioName } from '../../dev/scenarios/scenarios';

export type Step = (page: Page) => Promise<unknown>;

/** One state of a screen, sheet or dialog, and the way to reach it from a fresh start. */
export interface ScreenState {
  /** Also the name of its screenshot. */
  name: string;
  /** The default is `demo`. */
  scenario?: ScenarioName;
  /** A main state is also captured on a phone in landscape. */
  isMain?: boolean;
  /** The last step waits for something that only this state shows. */
  steps: Step[];
}
