import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createBrowserDependencies } from './browser/createBrowserDependencies';

async function startPreview(): Promise<void> {
  const dependencies = await createBrowserDependencies(new URLSearchParams(location.search));
  registerRootComponent(() => <App dependencies={dependencies} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
  reportError(error);
});
