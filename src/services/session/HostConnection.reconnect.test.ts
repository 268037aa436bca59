import { createSessionFixture } from '../../../test/support/createSessionFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createConnectedFixture() {
  const fixture = createSessionFixture();
  await fixture.connect();
  fixture.sshHost.connectAttemptCount = 0;
  return fixture;
}

test('retries after 1, 2, 4, 8 and 16 s and then fails', async () => {
  const { getState, sshHost } = await createConnectedFixture();
  sshHost.connectFault = 'refuse';
  sshHost.dropConnections();

  for (const [retryIndex, delayMs] of [1_000, 2_000, 4_000, 8_000, 16_000].entries()) {
    await jest.advanceTimersByTimeAsync(delayMs - 1);
    expect([getState().connState, sshHost.connectAttemptCount]).toEqual([
      'reconnecting',
      retryIndex,
    ]);
    await jest.advanceTimersByTimeAsync(1);
  }

  expect(sshHost.connectAttemptCount).toBe(5);
  expect(getState()).toMatchObject({ connState: 'failed', failure: { code: 'connectionLost' } });
});

test('starts the delays again after a successful reconnect', async () => {
  const { getState, sshHost } = await createConnectedFixture();
  sshHost.dropConnections();
  await jest.advanceTimersByTimeAsync(1_000);

  sshHost.dropConnections();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getState().connState).toBe('connected');
});

test('keeps the last tree, marked stale, while reconnecting', async () => {
  const { getState, sshHost } = await createConnectedFixture();
  const { panes } = getState();

  sshHost.dropConnections();

  expect(getState()).toMatchObject({ connState: 'reconnecting', isStale: true, panes });
});

test('checks the host key again on a reconnect', async () => {
  const { getState, sshHost } = await createConnectedFixture();
  sshHost.replaceHostKey();

  sshHost.dropConnections();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getState().failure?.code).toBe('hostKeyMismatch');
  expect(sshHost.authenticationAttempts).toHaveLength(1);
});

test('stops retrying when authentication is refused on a reconnect', async () => {
  const { getState, sshHost } = await createConnectedFixture();
  sshHost.acceptedCredentials = [];

  sshHost.dropConnections();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getState().failure).toEqual({ code: 'authenticationRefused' });
  expect(sshHost.connectAttemptCount).toBe(1);
});

test('names the missing network when the retries end offline', async () => {
  const { getState, networkMonitor, sshHost } = await createConnectedFixture();
  networkMonitor.setConnected(false);

  sshHost.dropConnections();
  await jest.advanceTimersByTimeAsync(31_000);

  expect(getState().failure).toEqual({ code: 'offline' });
});

test('notices a silently dead link within 10 s', async () => {
  const { getState, sshHost } = await createConnectedFixture();

  sshHost.stall();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getState().connState).toBe('reconnecting');
});

test('makes no attempt after the user has left', async () => {
  const { session, sshHost } = await createConnectedFixture();
  sshHost.dropConnections();

  session.connection.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sshHost.connectAttemptCount).toBe(0);
});

describe('restore', () => {
  test('skips the remaining delay', async () => {
    const { session, getState, sshHost } = await createConnectedFixture();
    sshHost.dropConnections();

    session.connection.restore();
    await jest.advanceTimersByTimeAsync(0);

    expect(getState().connState).toBe('connected');
  });

  test('keeps a connection that answers the probe', async () => {
    const { session, sshHost } = await createConnectedFixture();

    session.connection.restore();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(sshHost.connectAttemptCount).toBe(0);
  });

  test('connects again as soon as the probe fails', async () => {
    const { session, sshHost } = await createConnectedFixture();
    sshHost.stall();

    session.connection.restore();
    await jest.advanceTimersByTimeAsync(3_000);

    expect(sshHost.connectAttemptCount).toBe(1);
  });
});

describe('in the background', () => {
  test('runs no command on the host', async () => {
    const { session, sshHost } = await createConnectedFixture();
    const commandCount = sshHost.receivedCommands.length;

    session.setSuspended(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sshHost.receivedCommands).toHaveLength(commandCount);
  });

  test('uses up no retry, and reconnects at once on return', async () => {
    const { session, getState, sshHost } = await createConnectedFixture();
    session.setSuspended(true);
    sshHost.dropConnections();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(sshHost.connectAttemptCount).toBe(0);

    session.setSuspended(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(getState()).toMatchObject({ connState: 'connected', isStale: false });
  });

  test('connects again on return if the detection timed out meanwhile', async () => {
    const { session, connect, getState, sshHost } = createSessionFixture();
    jest.spyOn(sshHost.execHandlers, 'get').mockReturnValueOnce(() => new Promise(() => undefined));
    await connect();
    session.setSuspended(true);
    await jest.advanceTimersByTimeAsync(60_000);

    session.setSuspended(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(getState()).toMatchObject({ connState: 'connected', isStale: false });
  });

  test('misses no prompt that opened meanwhile', async () => {
    const { session, getAgent, getPane } = await createConnectedFixture();
    session.setSuspended(true);
    getAgent().showPrompt({ type: 'command', command: 'npm test' });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getPane().prompt).toBeUndefined();

    session.setSuspended(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(getPane().prompt?.detail).toBe('npm test');
  });
});
