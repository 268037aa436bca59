import { createSessionFixture } from '../../../test/support/createSessionFixture';
import { SshError } from '../ssh/SshError';
import { ReplyService } from './ReplyService';

const SENT = { status: 'sent' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createFixture() {
  const fixture = createSessionFixture();
  await fixture.connect();
  const { session, demoHost, getPane } = fixture;
  const paneKey = getPane().key;
  const target = session.getPaneTarget(paneKey);
  if (typeof target === 'string') throw new Error(`The pane is ${target}`);
  const { multiplexer } = target;
  const writeToPane = multiplexer.writeToPane.bind(multiplexer);

  async function sendText(text: string, replies = session.replies) {
    const result = replies.sendMessage(paneKey, { text, images: [] });
    await jest.advanceTimersByTimeAsync(10_000);
    return result;
  }

  async function sendTextWithoutEnter(text: string): Promise<void> {
    jest
      .spyOn(multiplexer, 'writeToPane')
      .mockImplementationOnce(writeToPane)
      .mockRejectedValueOnce(new SshError('notStarted', 'No channel is free'));
    await sendText(text);
  }

  const hostPane = demoHost.getPane('main');
  return { ...fixture, paneKey, hostPane, sendText, sendTextWithoutEnter };
}

describe('after a message has lost its Enter', () => {
  test('replaces it with the next message', async () => {
    const { hostPane, sendText, sendTextWithoutEnter } = await createFixture();
    await sendTextWithoutEnter('delete the cache');

    expect(await sendText('keep the cache')).toEqual(SENT);

    expect(hostPane.agentEvents).toMatchObject([{ type: 'message', text: 'keep the cache' }]);
  });

  test.each([
    { order: 'before', textBefore: 'typed on the host', textAfter: '' },
    { order: 'after', textBefore: '', textAfter: ' typed on the host' },
  ])('deletes no text that was typed on the host $order it', async ({ textBefore, textAfter }) => {
    const { hostPane, sendText, sendTextWithoutEnter } = await createFixture();
    hostPane.write(textBefore);
    await sendTextWithoutEnter('delete the cache');
    hostPane.write(textAfter);

    const result = await sendText('keep the cache');

    expect(result).toEqual({ status: 'rejected', reason: 'inputNotEmpty' });
    expect(hostPane.capture()).toContain('typed on the host');
  });

  test('refuses the next message if the agent ignores Ctrl-U', async () => {
    const { hostPane, sendText, sendTextWithoutEnter } = await createFixture();
    await sendTextWithoutEnter('delete the cache');
    jest.spyOn(hostPane, 'sendKey').mockImplementation();

    expect(await sendText('keep the cache')).toEqual({
      status: 'rejected',
      reason: 'inputNotEmpty',
    });
  });

  test('delivers it once when it is sent again after a restart of the app', async () => {
    const { hostPane, session, createUuid, sendText, sendTextWithoutEnter } = await createFixture();
    await sendTextWithoutEnter('ship it');

    expect(await sendText('ship it', new ReplyService(session, createUuid))).toEqual(SENT);

    expect(hostPane.agentEvents).toMatchObject([{ type: 'message', text: 'ship it' }]);
  });
});

test('does not submit a slash command as the end of a draft that was typed on the host', async () => {
  const { hostPane, sendText } = await createFixture();
  hostPane.write('typed on the host');

  expect(await sendText('/compact')).toEqual({ status: 'rejected', reason: 'inputNotEmpty' });

  expect(hostPane.agentEvents).toEqual([]);
});

test('finishes a message in the background, where Android runs no timers', async () => {
  const { hostPane, paneKey, session } = await createFixture();
  void session.replies.sendMessage(paneKey, { text: 'ship it', images: [] });

  session.setSuspended(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(hostPane.agentEvents).toMatchObject([{ type: 'message', text: 'ship it' }]);
});

test('sends no Enter if the app was frozen after the paste', async () => {
  const { hostPane, sendText } = await createFixture();
  jest.spyOn(hostPane, 'paste').mockImplementation(() => {
    jest.setSystemTime(Date.now() + 60_000);
    hostPane.write('a draft that was typed on the host meanwhile');
  });

  expect(await sendText('ship it')).toEqual({ status: 'rejected', reason: 'disconnected' });

  expect(hostPane.agentEvents).toEqual([]);
});

test('sends nothing to the shell of an agent that died with its input box on screen', async () => {
  const { hostPane, getAgent, sendText } = await createFixture();
  jest.spyOn(hostPane, 'capture').mockReturnValue(hostPane.capture());
  getAgent().exit();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await sendText('rm the cache')).toEqual({
    status: 'rejected',
    reason: 'inputBoxUnavailable',
  });
  expect(hostPane.receivedText).toBe('');
});
