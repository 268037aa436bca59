import { rm } from 'node:fs/promises';

import type { AgentRequest } from '../../../dev/agents/agentTypes';
import { startScriptedAgent } from '../../../dev/agents/startScriptedAgent';
import { ChatFeed } from '../../../src/services/chat/ChatFeed';
import type { HostSession } from '../../../src/services/session/HostSession';
import { selectBlockedPanes } from '../../../src/services/session/selectBlockedPanes';
import type { SupportedAgent } from '../../../src/types/agent';
import { waitForPane } from '../../support/createFixtureSession';
import { waitUntil } from '../../support/waitUntil';
import { AGENTS, createImage, listImagePaths, SENT, TEST_REQUEST } from '../replies/replyData';
import { HerdrTestHost } from './HerdrTestHost';

const DEPLOY_REQUEST: AgentRequest = { type: 'command', command: 'npm run deploy' };

function getCards(session: HostSession) {
  return selectBlockedPanes([session.store.getState()]);
}

async function startAgentSession(agentKind: SupportedAgent, request?: AgentRequest) {
  const host = await HerdrTestHost.start();
  const agent = await host.startAgent({ agent: agentKind, request });
  const session = await host.connectSession();
  const pane = await waitForPane(session, ({ id }) => id === agent.paneId);
  return { host, agent, session, pane };
}

describe('beside tmux', () => {
  test('lists the blocked agents of both multiplexers, oldest first', async () => {
    const host = await HerdrTestHost.start();
    const herdrAgent = await host.startAgent({ agent: 'codex', request: TEST_REQUEST });
    await startScriptedAgent(host.ssh.fixture, { agent: 'claude-code', request: DEPLOY_REQUEST });
    const session = await host.connectSession();
    await herdrAgent.setWorking();
    await waitUntil(() => getCards(session).length === 1);

    await herdrAgent.showPrompt(TEST_REQUEST);
    await waitUntil(() => getCards(session).length === 2);

    const labels = getCards(session).map(({ locationLabel }) => locationLabel);
    expect(labels).toEqual(['api:agent', 'shop › agent']);
  });

  test('shows the tmux tree when herdr has a problem', async () => {
    const host = await HerdrTestHost.start({ protocol: 23 });
    await host.ssh.fixture.runTmux('new-session', '-d', '-s', 'api');

    const { sections } = (await host.connectSession()).store.getState();

    expect(sections).toMatchObject([
      { kind: 'herdr', problems: [{ code: 'protocolMismatch' }], canCreateSession: false },
      { kind: 'tmux', problems: [], containers: [{ name: 'api' }, {}] },
    ]);
  });

  test('gives one card to a tmux agent that a herdr pane also shows', async () => {
    const host = await HerdrTestHost.start();
    const options = { agent: 'claude-code', request: TEST_REQUEST } as const;
    const agent = await startScriptedAgent(host.ssh.fixture, options);
    const paneId = await host.server.createPane({
      command: 'exec tmux -u attach -t api',
      forcedAgent: 'claude',
      agentSessionId: (await agent.readState()).sessionId,
    });
    const session = await host.connectSession();
    await waitForPane(session, ({ id, prompt }) => id === paneId && prompt);
    await waitForPane(session, ({ id, prompt }) => id === agent.paneId && prompt);

    expect(getCards(session)).toMatchObject([{ prompt: { detail: 'npm test' } }]);
  });
});

test('gives a card without chips to a blocked agent of another kind', async () => {
  const host = await HerdrTestHost.start();
  await host.createAgentPane({ forcedAgent: 'gemini', forcedStatus: 'blocked' });

  expect(getCards(await host.connectSession())).toMatchObject([
    { agent: 'other', agentName: 'gemini', prompt: { subject: 'unrecognized', options: [] } },
  ]);
});

describe.each(AGENTS)('%s', (agentKind) => {
  test('Approve reaches the agent and the card goes, though herdr still says blocked', async () => {
    const { host, agent, session, pane } = await startAgentSession(agentKind, TEST_REQUEST);
    host.getPane(pane.id).forcedStatus = 'blocked';

    const response = { type: 'approve' } as const;
    const result = await session.replies.sendPromptResponse(
      pane.key,
      `${pane.prompt?.id}`,
      response,
    );

    expect(result).toEqual(SENT);
    await waitForPane(session, ({ agentStatus }) => agentStatus === 'working');
    expect(await agent.readEvents()).toMatchObject([{ type: 'approved', request: TEST_REQUEST }]);
  });

  test('Approve sends nothing once another prompt has replaced the one shown', async () => {
    const { host, agent, session, pane } = await startAgentSession(agentKind, TEST_REQUEST);
    host.ssh.proxy.stall();
    await agent.showPrompt(DEPLOY_REQUEST);
    await waitUntil(async () => (await host.readScreen(pane.id)).includes('npm run deploy'));

    const response = { type: 'approve' } as const;
    const reply = session.replies.sendPromptResponse(pane.key, `${pane.prompt?.id}`, response);
    host.ssh.proxy.resume();

    expect(await reply).toEqual({ status: 'rejected', reason: 'promptChanged' });
    expect(await agent.readReceivedBytes()).toBe('');
  });

  test('a message of several lines arrives as typed', async () => {
    const { agent, session, pane } = await startAgentSession(agentKind);
    const text = '--session=work\n$(id) "quoted" 日本;';

    const result = await session.replies.sendMessage(pane.key, { text, images: [] }, {});

    expect(result).toEqual(SENT);
    await waitUntil(async () => (await agent.readEvents()).length);
    expect(await agent.readEvents()).toMatchObject([{ type: 'message', text }]);
  });

  test('an image is attached to its message', async () => {
    const { agent, session, pane } = await startAgentSession(agentKind);

    await session.replies.sendMessage(pane.key, { text: 'Why?', images: [createImage('bug')] }, {});

    const event = await waitUntil(async () => (await agent.readEvents())[0]);
    await Promise.all(listImagePaths(event).map((imagePath) => rm(imagePath)));
    expect(event).toMatchObject({ text: 'Why?', imagePaths: [expect.stringMatching(/\.png$/)] });
  });
});

test('the mode button cycles the mode of Claude Code', async () => {
  const { session, pane } = await startAgentSession('claude-code');

  expect(await session.replies.cycleMode(pane.key)).toEqual(SENT);

  await waitForPane(session, ({ mode }) => mode === 'Edits');
});

describe.each(AGENTS)('the chat of %s', (agentKind) => {
  /** Two agents share a directory, so only an id or a process identifies a transcript. */
  async function startTwoAgents() {
    const host = await HerdrTestHost.start();
    const agent = await host.startAgent({ agent: agentKind });
    const otherAgent = await host.startAgent({ agent: agentKind });
    await agent.appendEntry({ type: 'user', text: 'Fix the totals' });
    await otherAgent.appendEntry({ type: 'user', text: 'Update the docs' });
    return { host, agent, otherAgent };
  }

  async function readMessages(host: HerdrTestHost, paneId: string) {
    const session = await host.connectSession();
    const feed = new ChatFeed(session, (await waitForPane(session, ({ id }) => id === paneId)).key);
    feed.start();
    return waitUntil(() => {
      const { content } = feed.store.getState();
      return content.kind === 'transcript' && content.messages.map(({ text }) => text);
    }).finally(() => feed.dispose());
  }

  test('finds the transcript by the session id that herdr reports', async () => {
    const { host, agent, otherAgent } = await startTwoAgents();
    // The pane's own process leads to another transcript, so only the id can give this result.
    host.getPane(agent.paneId).agentSessionId = (await otherAgent.readState()).sessionId;

    expect(await readMessages(host, agent.paneId)).toEqual(['Update the docs']);
  });

  test('finds the transcript by process when herdr reports no session id', async () => {
    const { host, agent } = await startTwoAgents();

    expect(await readMessages(host, agent.paneId)).toEqual(['Fix the totals']);
  });
});
