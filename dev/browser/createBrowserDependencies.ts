import type { AppDependencies } from '../../src/AppDependencies';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { FakeStorage } from '../fakes/FakeStorage';
import { IframeTerminalHost } from '../fakes/IframeTerminalHost';
import { browserClipboard, browserVisibilityMonitor, openUrlInNewTab } from './browserDevice';
import { browserFilePicker } from './browserFilePicker';
import { createLocalStorageBackend } from './createLocalStorageBackend';

export async function createBrowserDependencies(query: URLSearchParams): Promise<AppDependencies> {
  const scenarioName = query.get('scenario') ?? 'demo';
  const fakes = {
    ...createFakeDependencies(),
    keyValueStorage: new FakeStorage(createLocalStorageBackend(`${scenarioName}/items`)),
    secretStorage: new FakeStorage(createLocalStorageBackend(`${scenarioName}/secrets`)),
  };
  return {
    ...fakes,
    clipboard: browserClipboard,
    filePicker: browserFilePicker,
    visibilityMonitor: browserVisibilityMonitor,
    deviceControls: { ...fakes.deviceControls, openUrl: openUrlInNewTab },
    TerminalHost: IframeTerminalHost,
  };
}
