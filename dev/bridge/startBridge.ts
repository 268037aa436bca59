import { createServer } from 'node:http';
import { connect, type Socket } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';

import { createWebSocketStream, WebSocketServer } from 'ws';

import { closeServer, listenOnLoopback, LOOPBACK_ADDRESS } from '../sshd/loopback';
import { authorizeRequest, type BridgePolicy } from './authorizeRequest';

interface BridgeOptions extends BridgePolicy {
  /** A page cannot read why its WebSocket was refused, so the reason is reported here. */
  onRefusal?(reason: string): void;
}

export interface Bridge {
  url: string;
  stop(): Promise<void>;
}

function rejectUpgrade(client: Duplex, status: string): void {
  client.end(`HTTP/1.1 ${status}\r\nConnection: close\r\n\r\n`, () => client.destroy());
}

/** Relays WebSockets to TCP, so that the browser preview can run the real SSH client. */
export async function startBridge(options: BridgeOptions): Promise<Bridge> {
  const webSocketServer = new WebSocketServer({ noServer: true });
  const clients = new Set<Duplex>();
  const server = createServer((_request, response) => response.writeHead(426).end());

  server.on('upgrade', (request, client: Socket, head) => {
    clients.add(client);
    // `close` follows every error.
    client.on('error', () => {}).on('close', () => clients.delete(client));

    const { origin } = request.headers;
    const authorization = authorizeRequest({ origin, url: request.url ?? '' }, options);
    if ('refusal' in authorization) {
      options.onRefusal?.(authorization.refusal);
      return rejectUpgrade(client, '403 Forbidden');
    }

    const { hostname, port } = authorization.target;
    const host = connect({ host: hostname, port, noDelay: true });
    client.on('close', () => host.destroy());
    const handleConnectError = () => rejectUpgrade(client, '502 Bad Gateway');
    host.once('error', handleConnectError).once('connect', () => {
      host.off('error', handleConnectError).on('error', () => client.destroy());
      webSocketServer.handleUpgrade(request, client, head, (webSocket) => {
        // The listeners above end the other side after an error.
        pipeline(host, createWebSocketStream(webSocket), host, () => {});
      });
    });
  });

  const port = await listenOnLoopback(server);
  return {
    url: `ws://${LOOPBACK_ADDRESS}:${port}`,
    stop() {
      clients.forEach((client) => client.destroy());
      return closeServer(server);
    },
  };
}
