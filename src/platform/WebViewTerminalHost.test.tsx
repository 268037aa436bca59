import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, Platform } from 'react-native';

import type { TerminalHostHandle } from '../types/terminalHost';
import { WebViewTerminalHost } from './WebViewTerminalHost';

// Only the native module and view are replaced, so the library's own JavaScript runs.
const mockDecideLoad = jest.fn();
const mockCommands = { postMessage: jest.fn(), requestFocus: jest.fn() };
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: {
    shouldStartLoadWithLockIdentifier: (shouldStart: boolean) => mockDecideLoad(shouldStart),
  },
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual<typeof import('react-native')>('react-native').View,
  get Commands() {
    return mockCommands;
  },
}));

function renderHost() {
  const ref = createRef<TerminalHostHandle>();
  const onMessage = jest.fn();
  render(<WebViewTerminalHost ref={ref} html="<p>" backgroundColor="#000" onMessage={onMessage} />);
  return { ref, onMessage };
}

function getNativeView() {
  return screen.UNSAFE_getAllByProps({ messagingEnabled: true })[0];
}

function emitNativeEvent(handlerName: string, nativeEvent: object): void {
  act(() => {
    getNativeView()?.props[handlerName]({ nativeEvent });
  });
}

beforeEach(() => jest.clearAllMocks());

test('passes messages in both directions', () => {
  const { ref, onMessage } = renderHost();

  ref.current?.postMessage('to the page');
  emitNativeEvent('onMessage', { data: 'to the app' });

  expect(mockCommands.postMessage.mock.calls[0][1]).toBe('to the page');
  expect(onMessage).toHaveBeenCalledWith('to the app');
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['file:///etc/hosts', false],
  ['tel:123', false],
])('answers a request to load %s with %s, and opens no other app', (url, shouldLoad) => {
  renderHost();

  emitNativeEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 1 });

  expect(mockDecideLoad.mock.calls).toEqual([[shouldLoad]]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('replaces the WebView when its process dies', () => {
  renderHost();
  const deadView = getNativeView();

  emitNativeEvent(
    Platform.OS === 'android' ? 'onRenderProcessGone' : 'onContentProcessDidTerminate',
    {},
  );

  expect(getNativeView() === deadView).toBe(false);
});
