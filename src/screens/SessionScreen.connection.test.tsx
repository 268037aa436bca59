import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { DemoHost } from '../../dev/demo/DemoHost';
import type { ScenarioHost } from '../../dev/scenarios/Scenario';
import { pressButton, sendEvent } from '../../test/screens/interactions';
import {
  advanceTime,
  createAgentHost,
  MIGRATION_REQUEST,
  openAgentChat,
  openAgentSession,
  openHost,
} from '../../test/screens/openAgentSession';
import { renderApp } from '../../test/screens/renderApp';

beforeEach(() => jest.useFakeTimers());

async function openSession(fields: Partial<ScenarioHost>, configure?: (host: DemoHost) => void) {
  const app = await renderApp({ scenario: { hosts: [createAgentHost({}, fields)] } });
  const host = app.getHost('Workstation');
  configure?.(host);
  await openHost();
  return { ...app, host, sshHost: host.sshHost };
}

describe('a new host', () => {
  const NEW_HOST = { lastConnectedMinutesAgo: undefined };

  test('shows its fingerprint, and Trust opens the session and stores the key', async () => {
    const { dependencies, sshHost } = await openSession(NEW_HOST);
    const { keyType, fingerprintSha256 } = sshHost.hostKey;
    expect(screen.getByText(keyType)).toBeOnTheScreen();
    expect(screen.getByText(fingerprintSha256)).toBeOnTheScreen();

    await pressButton('Trust');

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
    expect(await dependencies.keyValueStorage.getItem('beckon.hosts')).toContain(fingerprintSha256);
  });

  test('receives no credential after Cancel', async () => {
    const { sshHost } = await openSession(NEW_HOST);

    await pressButton('Cancel');

    expect(await screen.findByText('Never connected')).toBeOnTheScreen();
    expect(sshHost.authenticationAttempts).toEqual([]);
  });
});

test('a changed host key shows both fingerprints and only Disconnect, with no authentication', async () => {
  let trustedFingerprint = '';
  const { sshHost } = await openSession({}, (host) => {
    trustedFingerprint = host.sshHost.hostKey.fingerprintSha256;
    host.sshHost.replaceHostKey();
  });

  expect(screen.getByText(trustedFingerprint)).toBeOnTheScreen();
  expect(screen.getByText(sshHost.hostKey.fingerprintSha256)).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Disconnect' }),
  ]);
  expect(sshHost.authenticationAttempts).toEqual([]);
});

test('"Authentication refused" leads to the host editor', async () => {
  await openSession({}, ({ sshHost }) => (sshHost.acceptedCredentials = []));
  expect(screen.getByText('Authentication refused')).toBeOnTheScreen();

  await pressButton('Edit host');

  expect(await screen.findByLabelText('Hostname')).toHaveDisplayValue('studio.local');
});

test('"Host unreachable" offers to try again', async () => {
  const { sshHost } = await openSession({}, (host) => (host.sshHost.connectFault = 'timeout'));
  await advanceTime(15_000);
  expect(screen.getByText('Host unreachable')).toBeOnTheScreen();
  sshHost.connectFault = undefined;

  await pressButton('Try again');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('without a network, Hosts opens and connecting says "No network connection"', async () => {
  await renderApp({ scenario: 'offline' });

  await openHost();

  expect(screen.getByText('No network connection')).toBeOnTheScreen();
});

test('while reconnecting, the card stays and its chips are disabled', async () => {
  const { host } = await openAgentSession({ state: MIGRATION_REQUEST });
  host.sshHost.connectFault = 'refuse';

  await act(async () => host.sshHost.dropConnections());

  expect(screen.getByText(/This may be out of date/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

describe('after the connection has failed', () => {
  async function failConnection(sshHost: DemoHost['sshHost']): Promise<void> {
    sshHost.connectFault = 'refuse';
    await act(async () => sshHost.dropConnections());
    await advanceTime(40_000);
  }

  test('a terminal that is opened says "Not connected"', async () => {
    const { host } = await openAgentChat();
    await failConnection(host.sshHost);

    await pressButton('Open terminal');

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
  });

  test('a chat that had not loaded says "Not connected"', async () => {
    const { sshHost } = await openSession({});
    sshHost.stall();
    await pressButton(/^Migrate, /);

    await failConnection(sshHost);

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
  });
});

test('a host with no multiplexer offers a plain shell', async () => {
  await openSession({ multiplexers: [], panes: [] });

  expect(screen.getByText('herdr or tmux not found on this host')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open a shell' })).toBeOnTheScreen();
});

test('pulling down finds a multiplexer that was installed meanwhile', async () => {
  let installTmux = () => {};
  await openSession({}, ({ sshHost: { execHandlers } }) => {
    const originalHandlers = new Map(execHandlers);
    execHandlers.set('detect-multiplexers', () => ({ stdout: '' }));
    installTmux = () =>
      originalHandlers.forEach((handler, name) => execHandlers.set(name, handler));
  });
  expect(screen.getByText('herdr or tmux not found on this host')).toBeOnTheScreen();
  installTmux();

  await sendEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();

  expect(screen.getByRole('button', { name: /^Migrate, / })).toBeOnTheScreen();
});

test('a multiplexer with nothing running offers to start a session', async () => {
  const { host } = await openSession({ panes: [] });

  await pressButton('Start a session in tmux');
  await advanceTime();

  expect(host.listPanes()).toHaveLength(1);
  expect(screen.getByRole('button', { name: /^Esc/ })).toBeOnTheScreen();
});

test('a multiplexer that did not answer is not described as empty', async () => {
  await openSession({}, ({ multiplexers }) => (multiplexers.tmux.problem = 'commandFailed'));

  expect(screen.getByText('tmux did not answer')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing running')).not.toBeOnTheScreen();
});

test('leaving the session closes the connection', async () => {
  const { sshHost } = await openSession({});

  await pressButton('Back');
  await advanceTime();

  expect(sshHost.connections.size).toBe(0);
});

test('the screen stays awake only while the session is open', async () => {
  const { dependencies } = await openSession({});
  expect(dependencies.deviceControls.isKeepAwakeEnabled).toBe(true);

  await pressButton('Back');

  expect(dependencies.deviceControls.isKeepAwakeEnabled).toBe(false);
});
