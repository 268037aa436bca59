import { act, screen } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import { FakeSshHost } from '../../dev/fakes/FakeSshHost';
import { pressButton, pressControl, sendEvent } from '../../test/screens/interactions';
import { renderApp } from '../../test/screens/renderApp';
import { renderWithStores } from '../../test/screens/renderWithStores';
import {
  addTrustedHost,
  createKnownHostKey,
  PASSWORD_HOST,
} from '../../test/support/createStoreFixture';

beforeEach(() => jest.useFakeTimers());

function findHostRow(name = /^Workstation, /) {
  return screen.findByRole('button', { name });
}

async function openHostMenu() {
  await sendEvent(await findHostRow(), 'longPress');
  await screen.findByRole('button', { name: 'Edit' });
}

function renderWatchedHost(sshHost: FakeSshHost) {
  return renderWithStores(async (stores, { sshHosts }) => {
    sshHosts.set(PASSWORD_HOST.hostname, sshHost);
    const host = await addTrustedHost(stores);
    await stores.hostStore.getState().setHostWatched(host.id, true);
  });
}

test('a fresh install shows the empty state and the Add host button', async () => {
  await renderWithStores();

  expect(await screen.findByText('No hosts yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add host' })).toBeOnTheScreen();
});

test('a row shows the name, address, multiplexers and last connection', async () => {
  await renderWithStores(async ({ hostStore }) => {
    const host = await hostStore.getState().saveHost(PASSWORD_HOST);
    const lastConnectedAt = subHours(Date.now(), 3).toISOString();
    await hostStore.commit({ hosts: [{ ...host, detected: ['herdr', 'tmux'], lastConnectedAt }] });
  });

  expect(await findHostRow()).toHaveTextContent(
    /Workstation.*dev@studio\.local:22.*herdr.*tmux.*3 hours ago/,
  );
});

test('a row says so when its host was never connected', async () => {
  await renderWithStores(addTrustedHost);

  expect(await screen.findByText('Never connected')).toBeOnTheScreen();
});

test('a long press offers Edit, which opens the editor', async () => {
  await renderWithStores(addTrustedHost);
  await openHostMenu();

  await pressButton('Edit');

  expect(await screen.findByLabelText('Hostname')).toHaveDisplayValue('studio.local');
});

test.each([
  ['edit', 'Edit host'],
  ['delete', 'Delete Workstation?'],
])('the screen reader action %s opens "%s"', async (actionName, expectedTitle) => {
  await renderWithStores(addTrustedHost);

  await sendEvent(await findHostRow(), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

describe('deleting a host', () => {
  async function requestDeletion() {
    const app = await renderWithStores(addTrustedHost);
    await openHostMenu();
    await pressButton('Delete');
    await screen.findByText('Delete Workstation?');
    return app;
  }

  test('removes the host, its host key and its password once confirmed', async () => {
    const { dependencies, readStoredData } = await requestDeletion();

    await pressButton('Delete');

    expect(await screen.findByText('No hosts yet')).toBeOnTheScreen();
    expect((await readStoredData()).knownHostKeys).toEqual({});
    expect(dependencies.secretStorage.listValues()).toEqual([]);
  });

  test('keeps the host when cancelled', async () => {
    const { readStoredData } = await requestDeletion();

    await pressButton('Cancel');

    expect((await readStoredData()).hosts).toHaveLength(1);
  });

  test('reports a failed write and keeps the row', async () => {
    const { dependencies } = await requestDeletion();
    dependencies.keyValueStorage.shouldFailWrites = true;

    await pressButton('Delete');

    expect(await screen.findByText('The change was not saved')).toBeOnTheScreen();
    expect(await findHostRow()).toBeOnTheScreen();
  });
});

describe('watching a host', () => {
  test('the menu of a trusted host turns watching on', async () => {
    const { readStoredData } = await renderWithStores(addTrustedHost);
    await openHostMenu();

    await pressControl('switch', 'Watch from Hosts');

    expect((await readStoredData()).hosts).toMatchObject([{ isWatched: true }]);
  });

  test('the menu of an untrusted host has no switch', async () => {
    await renderWithStores(({ hostStore }) => hostStore.getState().saveHost(PASSWORD_HOST));

    await openHostMenu();

    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('a connected row counts the blocked agents, which head the list', async () => {
    await renderApp({ scenario: 'watched' });

    expect(await findHostRow(/^Workstation, 2 need you, .*Connected now/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Needs you' })).toBeOnTheScreen();
  });

  test('the row of a refusing host names the failure', async () => {
    const { keyType, fingerprintSha256 } = createKnownHostKey('');
    const hostKey = { keyType, fingerprintSha256 };

    await renderWatchedHost(new FakeSshHost({ hostKey, acceptedCredentials: [] }));

    expect(await findHostRow(/failed.*Authentication refused/)).toBeOnTheScreen();
  });

  test('the row of a host with another key says that it changed', async () => {
    await renderWatchedHost(new FakeSshHost());

    expect(await screen.findByText('Key changed')).toBeOnTheScreen();
  });

  test('the row of a silent host says that it is slow', async () => {
    const sshHost = new FakeSshHost();
    sshHost.connectFault = 'timeout';
    await renderWatchedHost(sshHost);
    await screen.findByText('Connecting');

    await act(() => jest.advanceTimersByTimeAsync(5_000));

    expect(screen.getByText('Slow to answer')).toBeOnTheScreen();
  });
});
