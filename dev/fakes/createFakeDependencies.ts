import type { AppDependencies } from '../../src/AppDependencies';
import { createFakeTerminalPage } from './createFakeTerminalPage';
import { createUuid } from './createUuid';
import {
  FakeClipboard,
  FakeDeviceAuthenticator,
  FakeDeviceControls,
  FakeFilePicker,
  FakeNetworkMonitor,
  FakeVisibilityMonitor,
} from './fakeDevice';
import type { FakeSshHost } from './FakeSshHost';
import { FakeSshTransport } from './FakeSshTransport';
import { FakeStorage } from './FakeStorage';

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;

/** Creates in-memory `AppDependencies`, typed so that a test can control and inspect each one. */
export function createFakeDependencies() {
  /** The servers that `createSshTransport` can reach, by hostname. */
  const sshHosts = new Map<string, FakeSshHost>();
  const terminalPage = createFakeTerminalPage();
  const dependencies = {
    createSshTransport: async () => new FakeSshTransport((hostname) => sshHosts.get(hostname)),
    createUuid,
    secretStorage: new FakeStorage(),
    keyValueStorage: new FakeStorage(),
    deviceAuthenticator: new FakeDeviceAuthenticator(),
    networkMonitor: new FakeNetworkMonitor(),
    visibilityMonitor: new FakeVisibilityMonitor(),
    filePicker: new FakeFilePicker(),
    clipboard: new FakeClipboard(),
    deviceControls: new FakeDeviceControls(),
    TerminalHost: terminalPage.Host,
  } satisfies AppDependencies;
  return { ...dependencies, sshHosts, terminalPage };
}
