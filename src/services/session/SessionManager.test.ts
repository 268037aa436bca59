import { createSessionDependencies } from '../../../test/support/createSessionFixture';
import { SessionManager } from './SessionManager';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createManagerFixture({ isWatched = false } = {}) {
  const dependencies = createSessionDependencies();
  const host = { ...dependencies.hostRepository.host, isWatched };
  const manager = new SessionManager(dependencies, () => undefined);
  manager.setHosts([host]);
  const session = manager.getSession(host.id);

  async function readConnState() {
    await jest.advanceTimersByTimeAsync(0);
    return session.store.getState().connState;
  }
  return { ...dependencies, host, manager, session, readConnState };
}

test('does not connect to an unwatched host until it is opened', async () => {
  const { readConnState } = createManagerFixture();

  expect(await readConnState()).toBe('closed');
});

test('closes a session when its last screen leaves', async () => {
  const { host, manager, readConnState } = createManagerFixture();
  const leaveTree = manager.openSession(host.id);
  const leaveChat = manager.openSession(host.id);

  leaveChat();
  expect(await readConnState()).toBe('connected');
  leaveTree();
  expect(await readConnState()).toBe('closed');
});

test('lets a running reply finish before it closes a session', async () => {
  const { host, manager, session, sshHost, readConnState } = createManagerFixture();
  const leave = manager.openSession(host.id);
  await readConnState();
  sshHost.latencyMs = 100;
  const [paneKey = ''] = Object.keys(session.store.getState().panes);
  const result = session.replies.sendMessage(paneKey, { text: 'continue', images: [] }, {});

  leave();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await result).toEqual({ status: 'sent' });
  expect(await readConnState()).toBe('closed');
});

test('reuses the connection of a watched host and keeps it afterwards', async () => {
  const { host, manager, sshHost, readConnState } = createManagerFixture({ isWatched: true });
  await readConnState();

  manager.openSession(host.id)();

  expect(await readConnState()).toBe('connected');
  expect(sshHost.connectAttemptCount).toBe(1);
});

test('connects to a watched host only once the app is unlocked', async () => {
  const { host, manager, sshHost, readConnState } = createManagerFixture();
  manager.setSuspended(true);
  manager.setHosts([{ ...host, isWatched: true }]);
  await readConnState();
  expect(sshHost.connectAttemptCount).toBe(0);

  manager.setSuspended(false);

  expect(await readConnState()).toBe('connected');
});

test('connects again when the network returns', async () => {
  const { host, manager, networkMonitor, readConnState } = createManagerFixture();
  networkMonitor.setConnected(false);
  manager.openSession(host.id);
  expect(await readConnState()).toBe('failed');

  networkMonitor.setConnected(true);

  expect(await readConnState()).toBe('connected');
});

test('connects again when the login of an open host is edited', async () => {
  const { host, manager, sshHost, readConnState } = createManagerFixture();
  sshHost.acceptedCredentials = [];
  manager.openSession(host.id);
  expect(await readConnState()).toBe('failed');

  sshHost.acceptedCredentials = undefined;
  manager.setHosts([{ ...host, passwordRef: 'password.2' }]);

  expect(await readConnState()).toBe('connected');
});

test('closes the connection of a deleted host', async () => {
  const { manager, sshHost, readConnState } = createManagerFixture({ isWatched: true });
  await readConnState();

  manager.setHosts([]);

  expect(sshHost.connections.size).toBe(0);
});
