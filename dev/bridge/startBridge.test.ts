import { once } from 'node:events';
import net from 'node:net';

import { WebSocket } from 'ws';

import { closeServer, listenOnLoopback, LOOPBACK_ADDRESS } from '../sshd/loopback';
import { startBridge, type Bridge } from './startBridge';

const ORIGIN = 'http://localhost:8081';

const onRefusal = jest.fn();
let bridge: Bridge;
let echoServer: net.Server;
let echoPort: number;

beforeEach(async () => {
  bridge = await startBridge({ allowedOrigins: [ORIGIN], allowedHosts: [], onRefusal });
  echoServer = net.createServer((socket) => socket.on('error', () => {}).pipe(socket));
  echoPort = await listenOnLoopback(echoServer);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await bridge.stop();
  await closeServer(echoServer);
});

function openWebSocket({ hostname = LOOPBACK_ADDRESS, origin = ORIGIN } = {}): WebSocket {
  return new WebSocket(`${bridge.url}/?hostname=${hostname}&port=${echoPort}`, { origin });
}

async function openRelay() {
  const webSocket = openWebSocket();
  const [[hostSocket]] = await Promise.all([
    once(echoServer, 'connection'),
    once(webSocket, 'open'),
  ]);
  return { webSocket, hostSocket: hostSocket as net.Socket };
}

/** Records the connections that the bridge would make, and makes none. */
function replaceConnect(): unknown[] {
  const { connect } = net;
  const bridgePort = new URL(bridge.url).port;
  const attempts: unknown[] = [];
  jest.spyOn(net, 'connect').mockImplementation((target: unknown) => {
    const options = target as net.TcpNetConnectOpts;
    if (String(options.port) === bridgePort) return connect(options);
    attempts.push(options);
    return new net.Socket().destroy(new Error('The test allows no connection'));
  });
  return attempts;
}

test('relays bytes in both directions', async () => {
  const { webSocket } = await openRelay();

  webSocket.send(Uint8Array.of(0, 255));

  const [message] = await once(webSocket, 'message');
  expect([...message]).toEqual([0, 255]);
});

test('closes the TCP connection when the page closes the WebSocket', async () => {
  const { webSocket, hostSocket } = await openRelay();

  webSocket.close();

  await once(hostSocket, 'close');
});

test("delivers the host's last bytes and then closes the WebSocket", async () => {
  const { webSocket, hostSocket } = await openRelay();

  hostSocket.end('last');

  const [[message]] = await Promise.all([once(webSocket, 'message'), once(webSocket, 'close')]);
  expect(String(message)).toBe('last');
});

test('does not open the WebSocket if the target refuses the connection', async () => {
  const attempts = replaceConnect();

  await expect(once(openWebSocket(), 'open')).rejects.toThrow('502');

  expect(attempts).toHaveLength(1);
});

test.each([
  [{ origin: 'http://other.invalid' }, 'origin'],
  [{ hostname: 'devbox.invalid' }, '--allow-host'],
])('refuses %j without a connection attempt', async (request, expectedReason) => {
  const attempts = replaceConnect();

  await expect(once(openWebSocket(request), 'open')).rejects.toThrow('403');

  expect(attempts).toEqual([]);
  expect(onRefusal).toHaveBeenLastCalledWith(expect.stringContaining(expectedReason));
});
