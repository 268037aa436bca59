import { render } from '@testing-library/react-native';

import {
  createFakeDependencies,
  type FakeDependencies,
} from '../../dev/fakes/createFakeDependencies';
import type { ScenarioName } from '../../dev/scenarios/scenarios';
import { App } from '../../src/App';

interface RenderAppOptions {
  scenario?: ScenarioName;
  /** Runs after the scenario is loaded and before the first render. */
  prepare?(context: { dependencies: FakeDependencies }): void | Promise<void>;
}

export async function renderApp({ prepare }: RenderAppOptions = {}) {
  const dependencies = createFakeDependencies();
  await prepare?.({ dependencies });
  let view = render(<App dependencies={dependencies} />);

  /** Starts the app again on the same storage and hosts. */
  async function restartApp(): Promise<void> {
    view.unmount();
    view = render(<App dependencies={dependencies} />);
  }

  return { dependencies, restartApp };
}
