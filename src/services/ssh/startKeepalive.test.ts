import { startKeepalive } from './startKeepalive';

function startMonitoredLink() {
  const link = { receivedByteCount: 0, sendPing: jest.fn(), onDeadLink: jest.fn() };
  const stop = startKeepalive({ ...link, getReceivedByteCount: () => link.receivedByteCount });
  return { link, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends no ping while a poll answers every 3 s', () => {
  const { link } = startMonitoredLink();

  for (let index = 0; index < 20; index++) {
    jest.advanceTimersByTime(3_000);
    link.receivedByteCount += 1;
  }

  expect(link.sendPing).not.toHaveBeenCalled();
});

test('keeps an idle link that answers its pings', () => {
  const { link } = startMonitoredLink();
  link.sendPing.mockImplementation(() => (link.receivedByteCount += 1));

  jest.advanceTimersByTime(60_000);

  expect(link.onDeadLink).not.toHaveBeenCalled();
});

test('does not count time during which timers could not run', () => {
  const { link } = startMonitoredLink();

  jest.setSystemTime(Date.now() + 60_000);
  jest.advanceTimersByTime(1_000);

  expect(link.onDeadLink).not.toHaveBeenCalled();
});

test('reports a silent link after one unanswered ping', () => {
  const { link } = startMonitoredLink();

  jest.advanceTimersByTime(9_000);

  expect(link.sendPing).toHaveBeenCalledTimes(1);
  expect(link.onDeadLink).toHaveBeenCalledTimes(1);
});

test('leaves no timer after it is stopped', () => {
  startMonitoredLink().stop();

  expect(jest.getTimerCount()).toBe(0);
});
