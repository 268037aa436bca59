import { type AppMessage, type PageMessage, parseAppMessage } from '../src/types/terminalMessages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

export function postToApp(message: PageMessage): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  else window.parent.postMessage(json, '*');
}

export function listenToApp(listener: (message: AppMessage) => void): void {
  // The WebView dispatches on `window` on iOS, and on `document` without bubbling on Android.
  // A capturing listener receives both.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<unknown>) => {
      const message = typeof data === 'string' ? parseAppMessage(data) : undefined;
      if (message) listener(message);
    },
    { capture: true },
  );
}
