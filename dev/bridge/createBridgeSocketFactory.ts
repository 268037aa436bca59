import type { OpenSocket } from '../../src/services/ssh/TcpSocket';

/**
 * Opens sockets through the bridge at `bridgeUrl`. The bridge accepts a WebSocket only after its
 * TCP connection has opened, and then each binary message is a piece of the TCP stream.
 */
export function createBridgeSocketFactory(bridgeUrl: string): OpenSocket {
  return ({ hostname, port }, listener) => {
    const url = new URL(bridgeUrl);
    url.search = new URLSearchParams({ hostname, port: String(port) }).toString();
    const webSocket = new WebSocket(url);
    webSocket.binaryType = 'arraybuffer';
    webSocket.onopen = () => listener.onOpen();
    webSocket.onmessage = (event: MessageEvent<ArrayBuffer>) => {
      listener.onData(new Uint8Array(event.data));
    };
    // `close` follows every error.
    webSocket.onclose = () => listener.onClose();
    return {
      write(bytes) {
        if (webSocket.readyState === WebSocket.OPEN) webSocket.send(Uint8Array.from(bytes));
      },
      close: () => webSocket.close(),
    };
  };
}
