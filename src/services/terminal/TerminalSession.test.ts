import { FakeTerminalContext } from '../../../test/support/FakeTerminalContext';
import { MultiplexerError } from '../multiplexers/Multiplexer';
import { SshError } from '../ssh/SshError';
import { TerminalSession } from './TerminalSession';

const PORTRAIT_SIZE = { columnCount: 44, rowCount: 40 };
const LANDSCAPE_SIZE = { columnCount: 98, rowCount: 15 };

function startSession() {
  const context = new FakeTerminalContext();
  const display = { clear: jest.fn(), write: jest.fn(), setHostScrolling: jest.fn() };
  const session = new TerminalSession(context, 'pane', display);
  session.setActive(true);
  session.setSize(PORTRAIT_SIZE);
  const getStatus = () => session.store.getState().status;
  return { context, display, session, getStatus, request: context.getLastRequest() };
}

async function attachSession() {
  const fixture = startSession();
  await fixture.request.accept();
  return fixture;
}

describe('attaching', () => {
  test("attaches at the display's size without taking over", async () => {
    const { request, getStatus } = await attachSession();

    expect(request.options).toEqual({ size: PORTRAIT_SIZE, shouldTakeOver: false });
    expect(getStatus()).toBe('attached');
  });

  test('applies a resize and a pause that happened while the host was answering', async () => {
    const { session, request } = startSession();
    session.setSize(LANDSCAPE_SIZE);
    session.setPaused(true);

    await request.accept();

    expect(request.attachment.resize.mock.calls).toEqual([[LANDSCAPE_SIZE]]);
    expect(request.attachment.pause).toHaveBeenCalled();
  });

  test('resizes only when the size changes', async () => {
    const { session, request } = await attachSession();

    session.setSize({ ...PORTRAIT_SIZE });
    session.setSize(LANDSCAPE_SIZE);

    expect(request.attachment.resize.mock.calls).toEqual([[LANDSCAPE_SIZE]]);
  });

  test('detaches when it becomes inactive', async () => {
    const { session, request } = await attachSession();

    session.setActive(false);

    expect(request.attachment.close).toHaveBeenCalledTimes(1);
  });

  test('closes an attachment that arrives after it became inactive', async () => {
    const { session, request } = startSession();
    session.setActive(false);

    await request.accept();

    expect(request.attachment.close).toHaveBeenCalledTimes(1);
  });
});

describe('a lost connection', () => {
  test('shows as reconnecting', async () => {
    const { context, getStatus } = await attachSession();

    context.disconnect();

    expect(getStatus()).toBe('reconnecting');
  });

  test('attaches again without displacing a client that came meanwhile', async () => {
    const { context } = await attachSession();

    context.disconnect();
    context.connect();

    expect(context.requests.map(({ options }) => options.shouldTakeOver)).toEqual([false, false]);
  });

  test('never delivers input that was typed meanwhile', async () => {
    const { context, session } = await attachSession();
    context.disconnect();
    session.write('y');

    context.connect();
    await context.getLastRequest().accept();

    expect(context.getLastRequest().attachment.write).not.toHaveBeenCalled();
  });

  test('keeps the old screen until the new attachment draws', async () => {
    const { context, display } = await attachSession();
    context.disconnect();
    context.connect();
    await context.getLastRequest().accept();
    expect(display.clear).not.toHaveBeenCalled();

    context.getLastRequest().listener.onData(Uint8Array.of(1));
    context.getLastRequest().listener.onData(Uint8Array.of(2));

    expect(display.clear).toHaveBeenCalledTimes(1);
  });
});

describe('an ended attachment', () => {
  test.each(['paneClosed', 'detached', 'inUse'] as const)(
    'stays %s until the user acts',
    async (reason) => {
      const { context, request, getStatus } = await attachSession();

      request.listener.onEnd(reason);
      context.disconnect();
      context.connect();

      expect(getStatus()).toBe(reason);
      expect(context.requests).toHaveLength(1);
    },
  );

  test.each([
    ['inUse', true],
    ['detached', false],
  ] as const)('attaches again from %s with shouldTakeOver %s', async (reason, shouldTakeOver) => {
    const { context, request, session } = await attachSession();
    request.listener.onEnd(reason);

    session.attachAgain();

    expect(context.requests[1]?.options.shouldTakeOver).toBe(shouldTakeOver);
  });

  test('reports a pane that is missing from the snapshot as closed', async () => {
    const { context, request, getStatus } = await attachSession();
    request.listener.onEnd('detached');

    context.closePane();

    expect(getStatus()).toBe('paneClosed');
  });

  test.each([
    [new MultiplexerError('paneNotFound', 'No such pane'), 'paneClosed'],
    [new SshError('timeout', 'No response'), 'failed'],
  ])('reports the refusal %s as %s', async (error, expectedStatus) => {
    const { request, getStatus } = startSession();

    await request.refuse(error);

    expect(getStatus()).toBe(expectedStatus);
  });

  test('retries a failure on the next connection only', async () => {
    const { context, request } = startSession();
    await request.refuse(new SshError('timeout', 'No response'));
    await context.refresh();
    expect(context.requests).toHaveLength(1);

    context.connect();

    expect(context.requests).toHaveLength(2);
  });
});
