import { Buffer } from 'buffer';
import { FakeSshHost, type FakeHostChannel } from '../../../dev/fakes/FakeSshHost';
import { FakeSshTransport } from '../../../dev/fakes/FakeSshTransport';
import { MAX_EXEC_OUTPUT_BYTES } from '../../constants/limits';
import { POLL_INTERVAL_MS } from '../../constants/polling';
import { WatcherChannel } from './WatcherChannel';

async function openWatcher() {
  const host = new FakeSshHost();
  const requests: string[] = [];
  const hostChannel = new Promise<FakeHostChannel>((resolve) => {
    host.channelHandlers.set('watch', (_command, channel) => {
      resolve(channel);
      return { onInput: (text) => requests.push(text) };
    });
  });
  const transport = new FakeSshTransport(() => host);
  await transport.connect({ hostname: 'box', port: 22, username: 'dev' });
  await transport.authenticate({ type: 'password', password: 'secret' });
  const listener = { onFrame: jest.fn(), onEnd: jest.fn() };
  const command = { name: 'watch', script: '', args: [] };
  const watcher = await WatcherChannel.open({ transport, command, nonce: 'abc', ...listener });
  const channel = await hostChannel;
  async function print(data: string | Uint8Array) {
    channel.write(data);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { watcher, requests, print, ...listener };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends a numbered request on every tick while heartbeats arrive', async () => {
  const { requests, print, onFrame, onEnd } = await openWatcher();

  for (const requestNumber of [1, 2, 3, 4]) {
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    await print(`<abc:end:${requestNumber}>\n`);
  }

  expect(requests).toEqual(['1\n', '2\n', '3\n', '4\n']);
  expect(onFrame).not.toHaveBeenCalled();
  expect(onEnd).not.toHaveBeenCalled();
});

test('sends no request on a tick while an earlier one is unanswered', async () => {
  const { requests } = await openWatcher();

  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(requests).toEqual(['1\n']);
});

test('resolves a refresh only with a frame that began after its request', async () => {
  const { watcher, print } = await openWatcher();
  const onRefreshed = jest.fn();
  void watcher.refresh().then(onRefreshed);

  await print('earlier\n<abc:end:0>\n');
  expect(onRefreshed).not.toHaveBeenCalled();

  await print('<abc:end:1>\n');
  expect(onRefreshed).toHaveBeenCalled();
});

test('ends once, and resolves refreshes, when the host stops answering', async () => {
  const { watcher, onEnd } = await openWatcher();
  const refresh = watcher.refresh();

  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  await refresh;
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('ends when a frame exceeds the output limit', async () => {
  const { print, onEnd } = await openWatcher();

  await print(Buffer.alloc(MAX_EXEC_OUTPUT_BYTES + 1, 'x'));

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('delivers nothing after close', async () => {
  const { watcher, print, onFrame, onEnd } = await openWatcher();

  watcher.close();
  await print('late\n<abc:end:0>\n');

  expect(onFrame).not.toHaveBeenCalled();
  expect(onEnd).not.toHaveBeenCalled();
});
