import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { startScriptedAgent } from '../../../dev/agents/startScriptedAgent';
import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import type { HostSession } from '../../../src/services/session/HostSession';
import type { SupportedAgent } from '../../../src/types/agent';
import { waitForPane } from '../../support/createFixtureSession';
import { waitUntil } from '../../support/waitUntil';
import { openSession, startChatFeed, startHost } from '../resources';
import { listTexts } from './setUpTranscriptHost';

let fixture: SshdFixture;
let session: HostSession;

beforeEach(async () => {
  fixture = await startHost();
  session = await openSession(fixture);
});

async function startAgent(agent: SupportedAgent, windowName: string, promptText?: string) {
  const scriptedAgent = await startScriptedAgent(fixture, { agent, windowName });
  if (promptText) await scriptedAgent.appendEntry({ type: 'user', text: promptText });
  return scriptedAgent;
}

async function openChat(paneId: string) {
  const pane = await waitForPane(session, ({ id, hasInputBox }) => id === paneId && hasInputBox);
  const feed = startChatFeed(session, pane.key);
  const getContent = () => feed.store.getState().content;
  return {
    feed,
    paneKey: pane.key,
    getContent,
    waitForKind: (kind: string) => waitUntil(() => getContent().kind === kind),
    /** Returns the texts of all messages. */
    waitForText: (text: string) =>
      waitUntil(() => listTexts(getContent()).includes(text) && listTexts(getContent())),
  };
}

describe.each(['claude-code', 'codex'] as const)('%s', (agentKind) => {
  test('two agents in one directory each show their own conversation', async () => {
    const firstAgent = await startAgent(agentKind, 'one', 'first task');
    const secondAgent = await startAgent(agentKind, 'two', 'second task');

    const firstChat = await openChat(firstAgent.paneId);
    const secondChat = await openChat(secondAgent.paneId);

    expect(await firstChat.waitForText('first task')).toEqual(['first task']);
    expect(await secondChat.waitForText('second task')).toEqual(['second task']);
  });

  test('a session without a transcript is empty until its first message', async () => {
    await startAgent(agentKind, 'other', 'another task');
    const chat = await openChat((await startAgent(agentKind, 'new')).paneId);
    await chat.waitForKind('empty');

    await session.replies.sendMessage(chat.paneKey, { text: 'hello', images: [] }, {});

    expect(await chat.waitForText('hello')).toEqual(['hello']);
  });

  test('/clear is followed to the new transcript', async () => {
    const agent = await startAgent(agentKind, 'one', 'old task');
    const chat = await openChat(agent.paneId);
    await chat.waitForText('old task');

    await session.replies.sendMessage(chat.paneKey, { text: '/clear', images: [] }, {});
    await waitUntil(async () => (await agent.readEvents()).length > 0);
    await agent.appendEntry({ type: 'user', text: 'new task' });

    expect(await chat.waitForText('new task')).not.toContain('old task');
  });

  test('the conversation stays after the agent exits and after its pane closes', async () => {
    await startAgent(agentKind, 'other');
    const agent = await startAgent(agentKind, 'one', 'task');
    const chat = await openChat(agent.paneId);
    await chat.waitForText('task');

    await agent.exit();
    await waitForPane(session, ({ agentStatus }) => agentStatus === 'exited');
    await fixture.runTmux('kill-pane', '-t', agent.paneId);
    await waitUntil(() => chat.feed.store.getState().isPaneClosed);

    expect(listTexts(chat.getContent())).toEqual(['task']);
  });
});

test('messages that were written while the connection was down arrive once', async () => {
  const agent = await startAgent('claude-code', 'one', 'task');
  const chat = await openChat(agent.paneId);
  await chat.waitForText('task');

  await fixture.restart();
  await agent.appendEntry({ type: 'agent', text: 'done' });

  expect(await chat.waitForText('done')).toEqual(['task', 'done']);
});

test('a pane without a pid file shows its last lines until the file returns', async () => {
  const agent = await startAgent('claude-code', 'one', 'visible task');
  rmSync(join(fixture.homeDirectory, '.claude/sessions'), { recursive: true });
  const chat = await openChat(agent.paneId);

  await chat.waitForKind('capture');
  expect(chat.getContent()).toMatchObject({ text: expect.stringContaining('visible task') });

  await agent.setWorking();
  expect(await chat.waitForText('visible task')).toEqual(['visible task']);
});
