import { act, render } from '@testing-library/react-native';

import { ManualScheduler } from '../../dev/demo/DemoScheduler';
import {
  createFakeDependencies,
  type FakeDependencies,
} from '../../dev/fakes/createFakeDependencies';
import { type LoadedScenario, loadScenario } from '../../dev/scenarios/loadScenario';
import type { Scenario } from '../../dev/scenarios/Scenario';
import { type ScenarioName, SCENARIOS } from '../../dev/scenarios/scenarios';
import { App } from '../../src/App';

interface RenderAppOptions {
  scenario?: ScenarioName | Scenario;
  /** Runs after the scenario is loaded and before the first render. */
  prepare?(context: LoadedScenario & { dependencies: FakeDependencies }): void | Promise<void>;
}

/** Renders the whole app on fakes. The demo hosts react to input and otherwise stand still. */
export async function renderApp({ scenario = 'demo', prepare }: RenderAppOptions = {}) {
  const dependencies = createFakeDependencies();
  const definition = typeof scenario === 'string' ? SCENARIOS[scenario] : scenario;
  const { getHost } = await loadScenario(definition, dependencies, new ManualScheduler());
  await prepare?.({ dependencies, getHost });

  async function startApp() {
    const view = render(<App dependencies={dependencies} />);
    // Lets the fonts and the stores load.
    await act(async () => {});
    return view;
  }
  let view = await startApp();

  /** Starts the app again on the same storage and hosts. */
  async function restartApp(): Promise<void> {
    view.unmount();
    view = await startApp();
  }

  return { dependencies, getHost, restartApp };
}
