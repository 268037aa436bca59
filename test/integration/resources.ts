// Importing this module registers a hook that releases, after each test, what the test started.
import { connectToFixture } from '../../dev/sshd/connectToFixture';
import { openNodeSocket } from '../../dev/sshd/openNodeSocket';
import type { SshdFixtureOptions } from '../../dev/sshd/SshdFixtureOptions';
import { startFaultProxy, type FaultProxyOptions } from '../../dev/sshd/startFaultProxy';
import { startSshdFixture, type SshdFixture } from '../../dev/sshd/startSshdFixture';
import { ChatFeed } from '../../src/services/chat/ChatFeed';
import type { HostSession } from '../../src/services/session/HostSession';
import { Ssh2Transport } from '../../src/services/ssh/Ssh2Transport';
import type { PaneKey } from '../../src/types/pane';
import { connectFixtureSession } from '../support/createFixtureSession';

type NetworkOptions = Omit<FaultProxyOptions, 'targetPort'>;

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export async function startHost(options?: SshdFixtureOptions) {
  const fixture = await startSshdFixture(options);
  // installFakeHerdr replaces `stop`, so it is read only when the test has ended.
  addCleanup(() => fixture.stop());
  return fixture;
}

export async function startProxy(fixture: SshdFixture, network?: NetworkOptions) {
  const proxy = await startFaultProxy({ targetPort: fixture.port, ...network });
  addCleanup(proxy.stop);
  return proxy;
}

export function createTransport(openSocket = openNodeSocket): Ssh2Transport {
  const transport = new Ssh2Transport(openSocket);
  addCleanup(() => transport.close());
  return transport;
}

export async function openTransport(fixture: SshdFixture, port?: number) {
  const transport = await connectToFixture(fixture, { port });
  addCleanup(() => transport.close());
  return transport;
}

/** Starts sshd behind a fault proxy and logs in. */
export async function startConnection(options?: SshdFixtureOptions, network?: NetworkOptions) {
  const fixture = await startHost(options);
  const proxy = await startProxy(fixture, network);
  return { fixture, proxy, transport: await openTransport(fixture, proxy.port) };
}

export async function openSession(fixture: SshdFixture): Promise<HostSession> {
  const session = await connectFixtureSession(fixture);
  addCleanup(() => session.connection.close());
  return session;
}

export function startChatFeed(session: HostSession, paneKey: PaneKey): ChatFeed {
  const feed = new ChatFeed(session, paneKey);
  addCleanup(() => feed.dispose());
  feed.start();
  return feed;
}
