import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { TerminalHostProps } from '../types/terminalHost';

/** The WebView opens a URL outside this list in the browser, without asking the app. */
const EVERY_ORIGIN = ['*'];

/** The WebView warns if this array's identity changes, and Android accepts no plain string. */
const NO_DATA_DETECTORS: ['none'] = ['none'];

/** iOS asks about the load of the page itself, whose URL is `about:blank`. */
function isPageLoad({ url }: WebViewNavigation): boolean {
  return url === 'about:blank';
}

/** Hosts the terminal page on a phone, with no navigation, storage or file access. */
export function WebViewTerminalHost({ ref, html, backgroundColor, onMessage }: TerminalHostProps) {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  const [instanceIndex, setInstanceIndex] = useState(0);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => webViewRef.current?.postMessage(message),
      focus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  // Android forbids any use of a WebView whose process died, and on iOS `reload` would load
  // about:blank without the HTML.
  const replaceWebView = () => setInstanceIndex((index) => index + 1);

  return (
    <WebView
      key={instanceIndex}
      ref={webViewRef}
      source={source}
      style={{ backgroundColor }}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={replaceWebView}
      onRenderProcessGone={replaceWebView}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isPageLoad}
      // With multiple windows, Android would open a new window without the check above.
      setSupportMultipleWindows={false}
      allowFileAccess={false}
      domStorageEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DATA_DETECTORS}
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      // The page scrolls and zooms by itself, and its type size ignores the system's font scale.
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      automaticallyAdjustContentInsets={false}
    />
  );
}
