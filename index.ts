import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from './src/App';
import type { AppDependencies } from './src/AppDependencies';
import { clipboard } from './src/platform/clipboard';
import { createNetworkMonitor } from './src/platform/createNetworkMonitor';
import { createSshTransport } from './src/platform/createSshTransport';
import { deviceAuthenticator } from './src/platform/deviceAuthenticator';
import { deviceControls } from './src/platform/deviceControls';
import { filePicker } from './src/platform/filePicker';
import { installRandomSource } from './src/platform/installRandomSource';
import { secretStorage } from './src/platform/secretStorage';
import { visibilityMonitor } from './src/platform/visibilityMonitor';
import { WebViewTerminalHost } from './src/platform/WebViewTerminalHost';

installRandomSource();

const dependencies: AppDependencies = {
  createSshTransport,
  createUuid: randomUUID,
  secretStorage,
  keyValueStorage: AsyncStorage,
  deviceAuthenticator,
  networkMonitor: createNetworkMonitor(),
  visibilityMonitor,
  filePicker,
  clipboard,
  deviceControls,
  TerminalHost: WebViewTerminalHost,
};

registerRootComponent(() => createElement(App, { dependencies }));
