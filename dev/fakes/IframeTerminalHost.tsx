import { useEffect, useImperativeHandle, useRef } from 'react';

import type { TerminalHostProps } from '../../src/types/terminalHost';

/** Hosts the terminal page in a browser. The sandbox allows scripts and nothing else. */
export function IframeTerminalHost({ ref, html, backgroundColor, onMessage }: TerminalHostProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      // A sandboxed document has an opaque origin, which only `*` matches.
      postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
      focus: () => iframeRef.current?.focus(),
    }),
    [],
  );

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<unknown>) {
      if (source === iframeRef.current?.contentWindow && typeof data === 'string') onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  useEffect(() => {
    // On a phone, pressing a button leaves the focus in the terminal. A browser would move it.
    function keepFocus(event: MouseEvent) {
      if (document.activeElement === iframeRef.current) event.preventDefault();
    }
    document.addEventListener('mousedown', keepFocus, { capture: true });
    return () => document.removeEventListener('mousedown', keepFocus, { capture: true });
  }, []);

  return (
    <iframe
      ref={iframeRef}
      title="Terminal"
      sandbox="allow-scripts"
      srcDoc={html}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, backgroundColor }}
    />
  );
}
