// Importing this module registers a hook that releases, after each test, what the test started.
import { connectToFixture } from '../../../dev/sshd/connectToFixture';
import { openNodeSocket } from '../../../dev/sshd/openNodeSocket';
import type { SshdFixtureOptions } from '../../../dev/sshd/SshdFixtureOptions';
import { startFaultProxy, type FaultProxyOptions } from '../../../dev/sshd/startFaultProxy';
import { startSshdFixture } from '../../../dev/sshd/startSshdFixture';
import { Ssh2Transport } from '../../../src/services/ssh/Ssh2Transport';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export async function startHost(options?: SshdFixtureOptions) {
  const fixture = await startSshdFixture(options);
  addCleanup(fixture.stop);
  return fixture;
}

export function createTransport(openSocket = openNodeSocket): Ssh2Transport {
  const transport = new Ssh2Transport(openSocket);
  addCleanup(() => transport.close());
  return transport;
}

/** Starts sshd behind a fault proxy and logs in. */
export async function startConnection(
  options?: SshdFixtureOptions,
  network?: Omit<FaultProxyOptions, 'targetPort'>,
) {
  const fixture = await startHost(options);
  const proxy = await startFaultProxy({ targetPort: fixture.port, ...network });
  addCleanup(proxy.stop);
  const transport = await connectToFixture(fixture, { port: proxy.port });
  addCleanup(() => transport.close());
  return { fixture, proxy, transport };
}
