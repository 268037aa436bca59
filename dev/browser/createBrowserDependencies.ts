import type { AppDependencies } from '../../src/AppDependencies';
import { timerScheduler } from '../demo/DemoScheduler';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { FakeStorage } from '../fakes/FakeStorage';
import { IframeTerminalHost } from '../fakes/IframeTerminalHost';
import { loadScenario } from '../scenarios/loadScenario';
import { isScenarioName, SCENARIOS } from '../scenarios/scenarios';
import { browserClipboard, followPageVisibility, openUrlInNewTab } from './browserDevice';
import { browserFilePicker } from './browserFilePicker';
import { createLocalStorageBackend, getStoragePrefixes } from './createLocalStorageBackend';
import type { PreviewControls } from './PreviewControls';
import { PreviewTransport } from './PreviewTransport';

/** Long enough for the connecting and sending states to show. */
const DEMO_LATENCY_MS = 60;

// Metro's development server can split the bundle only at a module inside this project root.
async function loadBridgeTransport(bridgeUrl: string | undefined) {
  const { createBridgeTransport } = await import('./createBridgeTransport');
  return createBridgeTransport(bridgeUrl);
}

/** `query` may hold `scenario` and `bridgeUrl`. */
export async function createBrowserDependencies(query: URLSearchParams): Promise<AppDependencies> {
  const scenarioName = query.get('scenario') ?? 'demo';
  if (!isScenarioName(scenarioName)) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${scenarioName}`,
    );
  }
  const bridgeUrl = query.get('bridgeUrl') ?? process.env.EXPO_PUBLIC_BRIDGE_URL;
  const prefixes = getStoragePrefixes(scenarioName);
  const fakes = {
    ...createFakeDependencies(),
    keyValueStorage: new FakeStorage(createLocalStorageBackend(prefixes.items)),
    secretStorage: new FakeStorage(createLocalStorageBackend(prefixes.secrets)),
  };
  const { getHost } = await loadScenario(SCENARIOS[scenarioName], fakes, timerScheduler);
  fakes.sshHosts.forEach((sshHost) => (sshHost.latencyMs = DEMO_LATENCY_MS));
  followPageVisibility(fakes.visibilityMonitor);
  window.preview = { getHost, dependencies: fakes } satisfies PreviewControls;

  return {
    ...fakes,
    createSshTransport: async () =>
      new PreviewTransport((hostname) =>
        fakes.sshHosts.has(hostname) ? fakes.createSshTransport() : loadBridgeTransport(bridgeUrl),
      ),
    clipboard: browserClipboard,
    filePicker: browserFilePicker,
    deviceControls: { ...fakes.deviceControls, openUrl: openUrlInNewTab },
    TerminalHost: IframeTerminalHost,
  };
}
