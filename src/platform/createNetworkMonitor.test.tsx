import { createNetworkMonitor } from './createNetworkMonitor';

const WIFI_STATE = { type: 'wifi', isConnected: true, details: { ipAddress: '192.0.2.10' } };

const mockGetCurrentState = jest.fn();
let mockEmitState: (state: object) => void;

// Only the native module is replaced, so the library's own reachability logic runs.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeInterface', () => ({
  configure: () => undefined,
  getCurrentState: () => mockGetCurrentState(),
  eventEmitter: {
    addListener(_eventName: string, listener: (state: object) => void) {
      mockEmitState = listener;
      return { remove: () => undefined };
    },
  },
}));

beforeEach(() => mockGetCurrentState.mockResolvedValue(WIFI_STATE));

async function subscribeToMonitor() {
  const monitor = createNetworkMonitor();
  const listener = jest.fn();
  monitor.subscribe(listener);
  await monitor.isConnected();
  return listener;
}

test('makes no reachability request', async () => {
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('No request is expected'));

  await subscribeToMonitor();

  expect(fetchMock).not.toHaveBeenCalled();
});

test.each([
  ['a local network without internet', { ...WIFI_STATE, isInternetReachable: false }, true],
  ['an unknown network', { type: 'unknown', isConnected: null }, true],
  ['no network', { type: 'none', isConnected: false }, false],
])('isConnected for %s', async (_name, state, expected) => {
  mockGetCurrentState.mockResolvedValue(state);

  expect(await createNetworkMonitor().isConnected()).toBe(expected);
});

test('notifies when the device moves to another network', async () => {
  const listener = await subscribeToMonitor();

  mockEmitState({ type: 'cellular', isConnected: true, details: {} });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not notify for the initial state or a change of signal strength', async () => {
  const listener = await subscribeToMonitor();

  mockEmitState({ ...WIFI_STATE, details: { ...WIFI_STATE.details, strength: 40 } });

  expect(listener).not.toHaveBeenCalled();
});
