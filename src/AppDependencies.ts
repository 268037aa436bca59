import type { ComponentType } from 'react';

import type { SshTransport } from './services/ssh/SshTransport';
import type {
  AppVisibilityMonitor,
  Clipboard,
  DeviceAuthenticator,
  DeviceControls,
  FilePicker,
  KeyValueStorage,
  NetworkMonitor,
  SecretStorage,
} from './types/dependencies';
import type { TerminalHostProps } from './types/terminalHost';

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppDependencies {
  /** Asynchronous because the SSH client is loaded on first use. */
  createSshTransport(): Promise<SshTransport>;
  createUuid(): string;
  secretStorage: SecretStorage;
  keyValueStorage: KeyValueStorage;
  deviceAuthenticator: DeviceAuthenticator;
  networkMonitor: NetworkMonitor;
  visibilityMonitor: AppVisibilityMonitor;
  filePicker: FilePicker;
  clipboard: Clipboard;
  deviceControls: DeviceControls;
  TerminalHost: ComponentType<TerminalHostProps>;
}
