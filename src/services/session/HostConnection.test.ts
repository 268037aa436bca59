import { createSessionFixture } from '../../../test/support/createSessionFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('connecting', () => {
  test('moves through connecting, verifying and connected', async () => {
    const { session, connect } = createSessionFixture();
    const states: string[] = [];
    session.connection.store.subscribe(({ connState }) => states.push(connState));

    await connect();

    expect(states).toEqual(['connecting', 'verifying', 'connected']);
  });

  test('fails as offline without opening a socket', async () => {
    const { connect, getState, networkMonitor, sshHost } = createSessionFixture();
    networkMonitor.setConnected(false);

    await connect();

    expect(getState().failure).toEqual({ code: 'offline' });
    expect(sshHost.connectAttemptCount).toBe(0);
  });

  test('fails as unreachable after 15 s and not before', async () => {
    const { connect, getState, sshHost } = createSessionFixture();
    sshHost.connectFault = 'timeout';
    await connect();

    await jest.advanceTimersByTimeAsync(14_999);
    expect(getState().connState).toBe('connecting');
    await jest.advanceTimersByTimeAsync(1);
    expect(getState().failure).toEqual({ code: 'unreachable' });
  });

  test('counts the handshake and the authentication against one timeout', async () => {
    const { connect, getState, sshHost } = createSessionFixture();
    sshHost.latencyMs = 8_000;
    await connect();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(getState().failure).toEqual({ code: 'unreachable' });
  });

  test('fails at once and never retries when authentication is refused', async () => {
    const { session, connect, getState, sshHost } = createSessionFixture();
    sshHost.acceptedCredentials = [];

    await connect();
    expect(getState().failure).toEqual({ code: 'authenticationRefused' });

    session.connection.restore();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(sshHost.authenticationAttempts).toHaveLength(1);
  });

  test('reports a secret that is missing from the keychain', async () => {
    const { connect, getState, hostRepository } = createSessionFixture();
    hostRepository.credential = undefined;

    await connect();

    expect(getState().failure).toEqual({ code: 'secretMissing' });
  });

  test('reports a keychain that cannot be read', async () => {
    const { connect, getState, hostRepository } = createSessionFixture();
    jest.spyOn(hostRepository, 'readCredential').mockRejectedValue(new Error('keychain error'));

    await connect();

    expect(getState().failure).toEqual({ code: 'storageFailed' });
  });

  test('sends no credential if the user leaves during the handshake', async () => {
    const { session, connect, sshHost } = createSessionFixture();
    sshHost.latencyMs = 100;
    await connect();

    session.connection.close();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(sshHost.authenticationAttempts).toEqual([]);
  });
});

describe('an unknown host key', () => {
  async function connectToUnknownHost() {
    const fixture = createSessionFixture();
    fixture.hostRepository.knownHostKey = undefined;
    await fixture.connect();
    return fixture;
  }

  test('is shown before the keychain is read', async () => {
    const { getState, hostRepository, sshHost } = await connectToUnknownHost();

    expect(getState()).toMatchObject({ connState: 'verifying', untrustedHostKey: sshHost.hostKey });
    expect(hostRepository.credentialReadCount).toBe(0);
  });

  test('can be trusted after any time on the prompt', async () => {
    const { session, getState } = await connectToUnknownHost();
    await jest.advanceTimersByTimeAsync(600_000);

    await session.connection.trustHostKey();
    await jest.advanceTimersByTimeAsync(0);

    expect(getState().connState).toBe('connected');
  });

  test('is a mismatch if the host offers another key after it was trusted', async () => {
    const { session, getState, sshHost } = await connectToUnknownHost();
    sshHost.replaceHostKey();

    await session.connection.trustHostKey();
    await jest.advanceTimersByTimeAsync(0);

    expect(getState().failure?.code).toBe('hostKeyMismatch');
  });

  test('does not connect if it cannot be stored', async () => {
    const { session, getState, hostRepository } = await connectToUnknownHost();
    jest.spyOn(hostRepository, 'setKnownHostKey').mockRejectedValue(new Error('storage error'));

    await session.connection.trustHostKey();

    expect(getState().failure).toEqual({ code: 'storageFailed' });
  });
});

test('reads no credential when the host key differs from the stored key', async () => {
  const { connect, getState, hostRepository, sshHost } = createSessionFixture();
  sshHost.replaceHostKey();

  await connect();

  expect(getState().failure).toMatchObject({ offeredHostKey: sshHost.hostKey });
  expect(hostRepository.credentialReadCount).toBe(0);
});
