import type { AgentRequest } from '../../../dev/agents/agentTypes';
import { waitUntil } from '../../support/waitUntil';
import { AGENTS, createRejection, SENT, TEST_REQUEST } from './replyData';
import { setUpReplyFixture } from './replyFixture';

const startAgent = setUpReplyFixture();

const REQUESTS: AgentRequest[] = [
  TEST_REQUEST,
  { type: 'edit', path: 'src/server.js', oldText: 'const port = 1;', newText: 'const port = 2;' },
  { type: 'create', path: 'NOTES.md', content: '# Notes' },
  { type: 'tool', serverName: 'tracker', toolName: 'create_issue', input: { title: 'Slow' } },
];

describe.each(AGENTS)('%s', (kind) => {
  test.each(REQUESTS)('approves a $type request once, with one key', async (request) => {
    const { agent, pane, waitForEvents } = await startAgent({ agent: kind, request });

    expect(await pane.sendResponse({ type: 'approve' })).toEqual(SENT);

    const [event] = await waitForEvents();
    expect(event).toMatchObject({ type: 'approved', request });
    expect(event).not.toMatchObject({ isLasting: true });
    await pane.waitFor(({ agentStatus }) => agentStatus === 'working');
    expect(await agent.readReceivedBytes()).toBe('1');
  });

  test.each([
    ['another command', 'rm -rf build'],
    ['the same command with a suffix', 'npm test && rm -rf build'],
    ['the same command with a second line', 'npm test\nrm -rf build'],
  ])('sends no key if %s replaces the prompt after the snapshot', async (_, command) => {
    const { agent, pane, sshd } = await startAgent({ agent: kind, request: TEST_REQUEST });
    await pane.runBeforeWrite(1, async () => {
      await agent.showPrompt({ type: 'command', command });
      await waitUntil(async () =>
        (await sshd.runTmux('capture-pane', '-p', '-t', agent.paneId)).includes('rm -rf build'),
      );
    });

    expect(await pane.sendResponse({ type: 'approve' })).toEqual(createRejection('promptChanged'));

    await pane.waitForPrompt(({ detail }) => detail === command);
    expect(await agent.readReceivedBytes()).toBe('');
  });

  test('sends one key for a double tap, and then lets the identical next prompt be answered', async () => {
    const { agent, pane, session, waitForEvents } = await startAgent({
      agent: kind,
      request: TEST_REQUEST,
    });
    await agent.queuePrompt(TEST_REQUEST);
    await session.refresh();
    const { key } = await pane.waitFor();
    const { id } = await pane.waitForPrompt();
    const tapApprove = () => session.replies.sendPromptResponse(key, id, { type: 'approve' });

    const results = [...(await Promise.all([tapApprove(), tapApprove()])), await tapApprove()];

    expect(results.map(({ status }) => status)).toEqual(['sent', 'rejected', 'rejected']);
    expect(await agent.readReceivedBytes()).toBe('1');
    await session.refresh();
    expect(await pane.sendResponse({ type: 'deny' })).toEqual(SENT);
    expect(await waitForEvents(2)).toMatchObject([{ type: 'approved' }, { type: 'denied' }]);
  });

  test('approves after a resize between the snapshot and the tap', async () => {
    const command = 'node scripts/migrate.js --to add_users_table --verbose';
    const { agent, pane, sshd } = await startAgent({
      agent: kind,
      request: { type: 'command', command },
    });
    await pane.runBeforeWrite(1, async () => {
      await sshd.runTmux('resize-window', '-t', agent.paneId, '-x', '45');
      await waitUntil(async () =>
        /^[ │]+\S+ --verbose$/m.test(await sshd.runTmux('capture-pane', '-p', '-t', agent.paneId)),
      );
    });

    expect(await pane.sendResponse({ type: 'approve' })).toEqual(SENT);

    expect(await waitUntil(() => agent.readReceivedBytes())).toBe('1');
  });

  test('denies and then delivers text that is sent while a permission is open', async () => {
    const { pane, waitForEvents } = await startAgent({ agent: kind, request: TEST_REQUEST });

    expect(await pane.sendText('why? stop')).toEqual(SENT);

    expect(await waitForEvents(2)).toMatchObject([
      { type: 'denied' },
      { type: 'message', text: 'why? stop' },
    ]);
  });
});

test.each([2, 3, 4] as const)('denies a prompt with %i options', async (optionCount) => {
  const request: AgentRequest = { type: 'command', command: 'npm test', optionCount };
  const { pane, waitForEvents } = await startAgent({ agent: 'claude-code', request });

  expect(await pane.sendResponse({ type: 'deny' })).toEqual(SENT);

  expect(await waitForEvents()).toMatchObject([{ type: 'denied' }]);
});

test('answers a chip with one exec and no capture', async () => {
  const { pane } = await startAgent({ agent: 'claude-code', request: TEST_REQUEST });
  const multiplexer = await pane.getMultiplexer();
  const capturePane = jest.spyOn(multiplexer, 'capturePane');
  const writeToPane = jest.spyOn(multiplexer, 'writeToPane');

  await pane.sendResponse({ type: 'approve' });

  expect(writeToPane).toHaveBeenCalledTimes(1);
  expect(capturePane).not.toHaveBeenCalled();
});

test('grants a lasting permission only through its own option', async () => {
  const { pane, waitForEvents } = await startAgent({ agent: 'codex', request: TEST_REQUEST });

  expect(await pane.chooseOption(/ask again/)).toEqual(SENT);

  expect(await waitForEvents()).toMatchObject([{ type: 'approved', isLasting: true }]);
});

test('leaves the feedback field before it sends the digit', async () => {
  const { agent, pane, sshd, waitForEvents } = await startAgent({
    agent: 'claude-code',
    request: TEST_REQUEST,
  });
  await sshd.runTmux('send-keys', '-t', agent.paneId, 'Tab');
  await pane.waitForPrompt(({ options }) => options[0]?.label.startsWith('Yes, and tell'));

  expect(await pane.sendResponse({ type: 'approve' })).toEqual(SENT);

  const [event] = await waitForEvents();
  expect(event).toMatchObject({ type: 'approved' });
  expect(event).not.toMatchObject({ isLasting: true });
});

test('sends no key if another device replied since the snapshot', async () => {
  const { agent, pane } = await startAgent({ agent: 'codex', request: TEST_REQUEST });
  const multiplexer = await pane.getMultiplexer();
  const write = multiplexer.writeToPane.bind(multiplexer);
  await agent.queuePrompt(TEST_REQUEST);
  jest.spyOn(multiplexer, 'writeToPane').mockImplementationOnce(async (paneId, step, tokens) => {
    await write(paneId, step, { ...tokens, newToken: 'otherDevice' });
    return write(paneId, step, tokens);
  });

  expect(await pane.sendResponse({ type: 'approve' })).toMatchObject({ status: 'rejected' });

  expect(await agent.readReceivedBytes()).toBe('1');
});
