import { rm } from 'node:fs/promises';

import { SshError } from '../../../src/services/ssh/SshError';
import type { SupportedAgent } from '../../../src/types/agent';
import type { ImageAttachment, ReplyResult } from '../../../src/types/reply';
import {
  AGENTS,
  createImage,
  createRejection,
  listImagePaths,
  SENT,
  TEST_REQUEST,
} from './replyData';
import { setUpReplyFixture } from './replyFixture';

const startAgent = setUpReplyFixture();

type AgentFixture = Awaited<ReturnType<typeof startAgent>>;

/** Opens a prompt just before a write of the message, and closes it after the refusal. */
async function sendIntoPrompt(
  { agent, pane }: AgentFixture,
  writeNumber: number,
  text: string,
  images: ImageAttachment[] = [],
): Promise<void> {
  await pane.runBeforeWrite(writeNumber, async () => {
    await agent.showPrompt(TEST_REQUEST);
    await pane.waitForPrompt();
  });
  expect(await pane.sendText(text, images)).toEqual(createRejection('inputBoxUnavailable'));
  expect(await agent.readEvents()).toEqual([]);
  await agent.setWorking();
  await pane.waitForInputBox();
}

/** Drops the link during a write, either before its request leaves or before its result arrives. */
async function dropLinkDuringWrite(
  { pane, proxy }: AgentFixture,
  writeNumber: number,
  doesArrive: boolean,
): Promise<void> {
  const multiplexer = await pane.getMultiplexer();
  const writeToPane = multiplexer.writeToPane.bind(multiplexer);
  let writeCount = 0;
  jest.spyOn(multiplexer, 'writeToPane').mockImplementation(async (...args) => {
    writeCount += 1;
    if (writeCount !== writeNumber) return writeToPane(...args);
    if (doesArrive) await writeToPane(...args);
    proxy.dropConnections();
    throw new SshError('interrupted', 'The connection ended during the write');
  });
}

function getResolution(result: ReplyResult) {
  if (result.status !== 'unknown') throw new Error(`Expected unknown, received ${result.status}`);
  return result.resolution;
}

describe.each(AGENTS)('%s, after Enter was withheld', (kind: SupportedAgent) => {
  test.each([
    ['a short text', 'run it again'],
    ['a text that the box abbreviates', 'a long line of the message\n'.repeat(60).trim()],
  ])('submits %s once when it is sent again', async (_, text) => {
    const fixture = await startAgent({ agent: kind });
    await sendIntoPrompt(fixture, 2, text);

    expect(await fixture.pane.sendText(text)).toEqual(SENT);

    expect(await fixture.waitForEvents()).toMatchObject([{ type: 'message', text }]);
  });

  test('replaces the text in the box with an edited draft', async () => {
    const fixture = await startAgent({ agent: kind });
    await sendIntoPrompt(fixture, 2, 'delete the cache');

    expect(await fixture.pane.sendText('keep the cache')).toEqual(SENT);

    expect(await fixture.waitForEvents()).toMatchObject([
      { type: 'message', text: 'keep the cache' },
    ]);
  });

  test('pastes the text again if the box was cleared on the host', async () => {
    const fixture = await startAgent({ agent: kind });
    await sendIntoPrompt(fixture, 2, 'run it again');
    await fixture.sshd.runTmux('send-keys', '-t', fixture.agent.paneId, 'C-u');
    await fixture.agent.readState();

    expect(await fixture.pane.sendText('run it again')).toEqual(SENT);

    expect(await fixture.waitForEvents()).toMatchObject([
      { type: 'message', text: 'run it again' },
    ]);
  });
});

test('continues after the images that the box already holds', async () => {
  const fixture = await startAgent({ agent: 'claude-code' });
  const images = [createImage('first'), createImage('second')];
  await sendIntoPrompt(fixture, 2, 'compare these', images);

  expect(await fixture.pane.sendText('compare these', images)).toEqual(SENT);

  const [event] = await fixture.waitForEvents();
  const imagePaths = listImagePaths(event);
  await Promise.all(imagePaths.map((imagePath) => rm(imagePath, { force: true })));
  expect(event).toMatchObject({ text: 'compare these' });
  expect(new Set(imagePaths).size).toBe(2);
  expect(imagePaths).toHaveLength(2);
});

test('replaces the message that the agent restored after Stop', async () => {
  const { agent, pane, session, sshd, waitForEvents } = await startAgent({ agent: 'claude-code' });
  await pane.sendText('delete the cache');
  await session.replies.interruptAgent((await pane.waitFor()).key);
  await waitForEvents(2);
  await sshd.runTmux('send-keys', '-t', agent.paneId, '-l', 'delete the cache');
  await agent.readState();

  expect(await pane.sendText('keep the cache')).toEqual(SENT);

  expect((await waitForEvents(3)).at(-1)).toMatchObject({ text: 'keep the cache' });
});

describe('after the link drops', () => {
  test('rejects an approval whose command never started', async () => {
    const { pane } = await startAgent({ agent: 'codex', request: TEST_REQUEST });
    await pane.runBeforeWrite(1, () => Promise.reject(new SshError('notStarted', 'No channel')));

    expect(await pane.sendResponse({ type: 'approve' })).toEqual(createRejection('disconnected'));
  });

  test('resolves an approval that arrived as sent, without repeating it', async () => {
    const fixture = await startAgent({ agent: 'codex', request: TEST_REQUEST });
    await dropLinkDuringWrite(fixture, 1, true);

    const result = await fixture.pane.sendResponse({ type: 'approve' });

    expect(await getResolution(result)).toEqual(SENT);
    expect(await fixture.agent.readReceivedBytes()).toBe('1');
  });

  test('resolves an approval that was lost as rejected, and accepts the next tap', async () => {
    const fixture = await startAgent({ agent: 'codex', request: TEST_REQUEST });
    await fixture.pane.runBeforeWrite(1, async () => {
      fixture.proxy.stall();
      setImmediate(() => {
        fixture.proxy.dropConnections();
        fixture.proxy.resume();
      });
    });

    const result = await fixture.pane.sendResponse({ type: 'approve' });

    // The transport knows that nothing ran if the link ends before the channel has opened.
    const settledResult = result.status === 'unknown' ? await result.resolution : result;
    expect(settledResult).toEqual(createRejection('disconnected'));
    expect(await fixture.agent.readReceivedBytes()).toBe('');
    await fixture.session.refresh();
    expect(await fixture.pane.sendResponse({ type: 'approve' })).toEqual(SENT);
  });

  test.each([
    { step: 'paste', writeNumber: 1, doesArrive: false },
    { step: 'paste', writeNumber: 1, doesArrive: true },
    { step: 'Enter', writeNumber: 2, doesArrive: false },
  ])(
    'delivers a message once when it is sent again ($step, arrived: $doesArrive)',
    async ({ writeNumber, doesArrive }) => {
      const fixture = await startAgent({ agent: 'claude-code' });
      await dropLinkDuringWrite(fixture, writeNumber, doesArrive);
      const result = await fixture.pane.sendText('ship it');
      expect(await getResolution(result)).toEqual(createRejection('disconnected'));

      expect(await fixture.pane.sendText('ship it')).toEqual(SENT);

      expect(await fixture.waitForEvents()).toMatchObject([{ type: 'message', text: 'ship it' }]);
    },
  );

  test('resolves a message whose Enter arrived as sent', async () => {
    const fixture = await startAgent({ agent: 'claude-code' });
    await dropLinkDuringWrite(fixture, 2, true);

    const result = await fixture.pane.sendText('ship it');

    expect(await getResolution(result)).toEqual(SENT);
    expect(await fixture.waitForEvents()).toMatchObject([{ type: 'message', text: 'ship it' }]);
  });
});
