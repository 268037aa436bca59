import { startScriptedAgent } from '../../../dev/agents/startScriptedAgent';
import { findFreePort } from '../../../dev/sshd/loopback';
import type { FaultProxy } from '../../../dev/sshd/startFaultProxy';
import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import { generateKeyPair } from '../../../src/services/keys/generateKeyPair';
import type { HostSession } from '../../../src/services/session/HostSession';
import type { ConnectionState } from '../../../src/types/session';
import {
  connectFixtureSession,
  createFixtureSession,
  waitForPane,
} from '../../support/createFixtureSession';
import { waitUntil } from '../../support/waitUntil';
import { addCleanup, startHost, startProxy } from '../resources';

let fixture: SshdFixture;
let proxy: FaultProxy;
let session: HostSession;

beforeEach(async () => {
  fixture = await startHost();
  proxy = await startProxy(fixture);
  addCleanup(() => session.connection.close());
});

async function waitForState(expectedState: ConnectionState) {
  await waitUntil(() => session.store.getState().connState === expectedState, {
    timeoutMs: 60_000,
  });
  return session.store.getState();
}

describe('a first connection', () => {
  test('fails as refused after one attempt with a key that is not authorized', async () => {
    session = createFixtureSession({ ...fixture, privateKey: generateKeyPair('other').privateKey });

    session.connection.connect();

    expect((await waitForState('failed')).failure).toEqual({ code: 'authenticationRefused' });
    expect(fixture.readLog().match(/Connection from/g)).toHaveLength(1);
  });

  test('fails as unreachable when the link stalls', async () => {
    session = createFixtureSession(fixture, { port: proxy.port });
    proxy.stall();

    session.connection.connect();

    expect((await waitForState('failed')).failure).toEqual({ code: 'unreachable' });
  });

  test('fails as unreachable when nothing listens on the port', async () => {
    session = createFixtureSession(fixture, { port: await findFreePort() });

    session.connection.connect();

    expect((await waitForState('failed')).failure).toEqual({ code: 'unreachable' });
  });

  test('leaves no authentication attempt in the log when the host key has changed', async () => {
    session = createFixtureSession(fixture);
    await fixture.replaceHostKey();

    session.connection.connect();

    expect((await waitForState('failed')).failure?.code).toBe('hostKeyMismatch');
    expect(fixture.countAuthenticationAttempts()).toBe(0);
  });
});

describe('an open connection', () => {
  beforeEach(async () => {
    session = await connectFixtureSession(fixture, { port: proxy.port });
  });

  test('shows a prompt that opened while the link was down', async () => {
    const agent = await startScriptedAgent(fixture, { agent: 'claude-code' });
    await waitForPane(session, (pane) => pane.agent === 'claude-code');

    proxy.dropConnections();
    await agent.showPrompt({ type: 'command', command: 'npm test' });

    expect((await waitForPane(session, (pane) => pane.prompt)).prompt?.detail).toBe('npm test');
  });

  test('notices a silently dead link and recovers when it returns', async () => {
    proxy.stall();
    await waitForState('reconnecting');

    proxy.resume();

    expect((await waitForState('connected')).failure).toBeUndefined();
  });

  test('fails once every retry has been refused', async () => {
    await proxy.stop();

    expect((await waitForState('failed')).failure).toEqual({ code: 'connectionLost' });
  });

  test('does not authenticate again to a host whose key changed', async () => {
    const attemptCount = fixture.countAuthenticationAttempts();

    await fixture.replaceHostKey();

    expect((await waitForState('failed')).failure?.code).toBe('hostKeyMismatch');
    expect(fixture.countAuthenticationAttempts()).toBe(attemptCount);
  });

  test('reconnects to a host that gained a second host key', async () => {
    await fixture.addHostKey('ecdsa-256');
    await waitForState('reconnecting');

    expect((await waitForState('connected')).failure).toBeUndefined();
  });

  test('leaves no process on the host while the app is in the background', async () => {
    expect(await fixture.listConnectionProcesses()).not.toEqual([]);

    session.setSuspended(true);

    await waitUntil(async () => (await fixture.listConnectionProcesses()).length === 0);
    expect(session.store.getState().connState).toBe('connected');
  });

  test('is restored on return from the background after the link was lost', async () => {
    session.setSuspended(true);
    proxy.dropClientSides();
    await waitForState('reconnecting');

    session.setSuspended(false);

    expect((await waitForState('connected')).failure).toBeUndefined();
  });
});
