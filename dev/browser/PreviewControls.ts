import type { FakeDependencies } from '../fakes/createFakeDependencies';
import type { LoadedScenario } from '../scenarios/loadScenario';

/** Lets a browser test, or a developer in the console, inspect and change the running preview. */
export interface PreviewControls extends LoadedScenario {
  dependencies: FakeDependencies;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
