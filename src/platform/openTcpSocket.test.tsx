// Runs the library's own JavaScript over a mock of its native module.
import { DeviceEventEmitter, NativeModules } from 'react-native';

const nativeModule = {
  connect: jest.fn(),
  write: jest.fn(),
  setNoDelay: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TcpSockets = nativeModule;

// The library reads the native module when it loads, so this cannot be an import declaration.
const { openTcpSocket } = jest.requireActual<typeof import('./openTcpSocket')>('./openTcpSocket');

function startConnecting() {
  jest.clearAllMocks();
  const listener = { onOpen: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  const socket = openTcpSocket({ hostname: 'devbox', port: 2222 }, listener);
  const [id] = nativeModule.connect.mock.calls[0];
  const emit = (eventName: string, fields = {}) =>
    DeviceEventEmitter.emit(eventName, { id, ...fields });
  return { socket, listener, id, emit, completeConnect: () => emit('connect', { connection: {} }) };
}

test("connects with a native timeout and turns off Nagle's algorithm", () => {
  const { listener, id, completeConnect } = startConnecting();

  completeConnect();

  expect(nativeModule.connect).toHaveBeenCalledWith(
    id,
    'devbox',
    2222,
    expect.objectContaining({ connectTimeout: 15_000 }),
  );
  expect(nativeModule.setNoDelay).toHaveBeenCalledWith(id, true);
  expect(listener.onOpen).toHaveBeenCalledTimes(1);
});

test('carries binary data in both directions', () => {
  const { socket, listener, id, emit, completeConnect } = startConnecting();
  completeConnect();

  socket.write(Uint8Array.of(0, 255, 128));
  emit('data', { data: 'AP+A' });

  expect(nativeModule.write).toHaveBeenCalledWith(id, 'AP+A', 0);
  expect([...listener.onData.mock.calls[0][0]]).toEqual([0, 255, 128]);
});

test('reports a failed connection attempt, for which no close event need follow', () => {
  const { listener, emit } = startConnecting();

  emit('error', { error: 'Connection refused' });

  expect(listener.onOpen).not.toHaveBeenCalled();
  expect(listener.onClose).toHaveBeenCalled();
});

test.each(['end', 'error', 'close'])(
  'reports the %s event and writes nothing after it',
  (eventName) => {
    const { socket, listener, emit, completeConnect } = startConnecting();
    completeConnect();

    emit(eventName);
    socket.write(Uint8Array.of(1));

    expect(listener.onClose).toHaveBeenCalled();
    expect(nativeModule.write).not.toHaveBeenCalled();
  },
);

test('destroys the native socket once, and writes nothing after close', () => {
  const { socket, completeConnect } = startConnecting();
  completeConnect();

  socket.close();
  socket.close();
  socket.write(Uint8Array.of(1));

  expect(nativeModule.destroy).toHaveBeenCalledTimes(1);
  expect(nativeModule.write).not.toHaveBeenCalled();
});

test('destroys a cancelled attempt when it connects', () => {
  const { socket, listener, id, completeConnect } = startConnecting();
  socket.close();
  expect(nativeModule.destroy).not.toHaveBeenCalled();

  completeConnect();

  expect(nativeModule.destroy).toHaveBeenCalledWith(id);
  expect(listener.onOpen).not.toHaveBeenCalled();
});
