import { randomUUID } from 'node:crypto';

import { openNodeSocket } from '../../dev/sshd/openNodeSocket';
import type { SshdFixture } from '../../dev/sshd/startSshdFixture';
import { HostSession } from '../../src/services/session/HostSession';
import { Ssh2Transport } from '../../src/services/ssh/Ssh2Transport';
import type { Pane } from '../../src/types/pane';
import { createHost, MemoryHostRepository } from './MemoryHostRepository';
import { waitUntil } from './waitUntil';

export type FixtureLogin = Pick<
  SshdFixture,
  'hostname' | 'port' | 'username' | 'privateKey' | 'hostKeyFingerprint'
>;

interface FixtureSessionOptions {
  /** The port of a proxy in front of the fixture. */
  port?: number;
}

/** Creates a closed session that uses the real transport and trusts the fixture's host key. */
export function createFixtureSession(
  fixture: FixtureLogin,
  { port = fixture.port }: FixtureSessionOptions = {},
): HostSession {
  const { hostname, username, privateKey, hostKeyFingerprint } = fixture;
  const host = createHost({ hostname, port, username });
  return new HostSession(host.id, {
    createSshTransport: async () => new Ssh2Transport(openNodeSocket),
    createUuid: randomUUID,
    networkMonitor: { isConnected: async () => true, subscribe: () => () => undefined },
    hostRepository: new MemoryHostRepository(
      host,
      { type: 'key', privateKey },
      { keyType: 'ssh-ed25519', fingerprintSha256: hostKeyFingerprint },
    ),
    onAgentBlocked: () => undefined,
  });
}

/** Resolves once the first tree has arrived. End the session with `connection.close()`. */
export async function connectFixtureSession(
  fixture: SshdFixture,
  options?: FixtureSessionOptions,
): Promise<HostSession> {
  const session = createFixtureSession(fixture, options);
  session.connection.connect();
  await waitUntil(() => {
    const { isStale, sections } = session.store.getState();
    return !isStale && sections?.every(({ isLoaded }) => isLoaded);
  });
  return session;
}

export function waitForPane(
  session: HostSession,
  predicate: (pane: Pane) => unknown,
): Promise<Pane> {
  return waitUntil(() => Object.values(session.store.getState().panes).find(predicate));
}
