import type { AgentRequest, Question } from '../../../dev/agents/agentTypes';
import { AGENTS, createRejection, DATABASE_QUESTION, SENT } from './replyData';
import { setUpReplyFixture } from './replyFixture';

const startAgent = setUpReplyFixture();

const SINGLE_REQUEST: AgentRequest = { type: 'questions', questions: [DATABASE_QUESTION] };
const PLAN_REQUEST: AgentRequest = { type: 'plan', plan: '1. Add a token bucket\n2. Test it' };
const CHECKS_QUESTION: Question = {
  header: 'Checks',
  text: 'Which checks should run?',
  options: [{ label: 'Types' }, { label: 'Lint' }, { label: 'Tests' }],
};
const MULTI_SELECT_REQUEST: AgentRequest = {
  type: 'questions',
  questions: [{ ...CHECKS_QUESTION, isMultiSelect: true }],
};

describe.each(AGENTS)('%s', (kind) => {
  test('answers a single choice with its digit alone', async () => {
    const { agent, pane, waitForEvents } = await startAgent({
      agent: kind,
      request: SINGLE_REQUEST,
    });

    expect(await pane.chooseOption('SQLite')).toEqual(SENT);

    expect(await waitForEvents()).toMatchObject([{ answers: ['SQLite'] }]);
    expect(await agent.readReceivedBytes()).toBe('2');
  });

  test('answers through the free-text row, even with text that starts with a digit', async () => {
    const { pane, waitForEvents } = await startAgent({ agent: kind, request: SINGLE_REQUEST });

    expect(await pane.sendText('1. Redis, please')).toEqual(SENT);

    expect(await waitForEvents()).toMatchObject([
      { answers: [expect.stringContaining('1. Redis, please')] },
    ]);
  });

  test('trusts a folder', async () => {
    const { pane, waitForEvents } = await startAgent({ agent: kind, request: { type: 'trust' } });

    expect(await pane.chooseOption(/trust/i)).toEqual(SENT);

    expect(await waitForEvents()).toMatchObject([{ type: 'approved' }]);
  });

  test('sends no text to the trust dialog', async () => {
    const { agent, pane } = await startAgent({ agent: kind, request: { type: 'trust' } });

    expect(await pane.sendText('yes')).toEqual(createRejection('inputBoxUnavailable'));

    expect(await agent.readReceivedBytes()).toBe('');
  });

  test('approves a plan with the chosen option', async () => {
    const { pane, waitForEvents } = await startAgent({ agent: kind, request: PLAN_REQUEST });
    const { options } = await pane.waitForPrompt();

    expect(await pane.sendResponse({ type: 'option', optionIndex: 1 })).toEqual(SENT);

    expect(await waitForEvents()).toMatchObject([
      { type: 'approved', optionLabel: options[1]?.label },
    ]);
  });
});

describe('claude-code', () => {
  test('answers several questions and their review', async () => {
    const request: AgentRequest = {
      type: 'questions',
      questions: [DATABASE_QUESTION, { ...CHECKS_QUESTION, isMultiSelect: true }],
    };
    const { pane, waitForEvents } = await startAgent({ agent: 'claude-code', request });

    await pane.chooseOption('MongoDB');
    await pane.sendResponse({ type: 'selection', optionIndexes: [0, 2] });
    const review = await pane.waitForPrompt();
    await pane.chooseOption('Submit answers');

    expect(review.detail).toContain('→ Types, Tests');
    expect(await waitForEvents()).toMatchObject([{ answers: ['MongoDB', 'Types, Tests'] }]);
  });

  test('clears a box that was ticked on the host and is not in the selection', async () => {
    const { agent, pane, sshd, waitForEvents } = await startAgent({
      agent: 'claude-code',
      request: MULTI_SELECT_REQUEST,
    });
    await sshd.runTmux('send-keys', '-t', agent.paneId, '1');
    await pane.waitForPrompt(({ options }) => options[0]?.isChecked);

    await pane.sendResponse({ type: 'selection', optionIndexes: [1] });
    await pane.chooseOption('Submit answers');

    expect(await waitForEvents()).toMatchObject([{ answers: ['Lint'] }]);
  });

  test('answers a multi-select question with text', async () => {
    const { pane, waitForEvents } = await startAgent({
      agent: 'claude-code',
      request: MULTI_SELECT_REQUEST,
    });

    expect(await pane.sendText('Fuzzing')).toEqual(SENT);
    await pane.chooseOption('Submit answers');

    expect(await waitForEvents()).toMatchObject([{ answers: ['Fuzzing'] }]);
  });

  test('leaves the free-text row before it sends a digit', async () => {
    const { agent, pane, session, sshd, waitForEvents } = await startAgent({
      agent: 'claude-code',
      request: SINGLE_REQUEST,
    });
    await sshd.runTmux('send-keys', '-t', agent.paneId, 'Down', 'Down', 'Down');
    await session.refresh();

    expect(await pane.chooseOption('PostgreSQL')).toEqual(SENT);

    expect(await waitForEvents()).toMatchObject([{ answers: ['PostgreSQL'] }]);
  });

  test('sends plan feedback without approving the plan', async () => {
    const { pane, waitForEvents } = await startAgent({
      agent: 'claude-code',
      request: PLAN_REQUEST,
    });

    expect(await pane.sendText('Yes, but use Redis')).toEqual(SENT);

    expect(await waitForEvents()).toMatchObject([{ type: 'denied', text: 'Yes, but use Redis' }]);
  });
});

describe('codex', () => {
  const request: AgentRequest = { type: 'asyncQuestion', question: DATABASE_QUESTION };

  test('answers a question that is asked during a turn', async () => {
    const { pane, waitForEvents } = await startAgent({ agent: 'codex', request });

    expect(await pane.chooseOption('SQLite')).toEqual(SENT);

    expect(await waitForEvents()).toMatchObject([{ answers: ['SQLite'] }]);
  });

  test('sends no digit if a permission opens after the question has taken the focus', async () => {
    const { agent, pane } = await startAgent({ agent: 'codex', request });
    await pane.runBeforeWrite(2, async () => {
      await agent.showPrompt({ type: 'command', command: 'rm -rf build' });
      await pane.waitForPrompt(({ kind }) => kind === 'permission');
    });

    expect(await pane.chooseOption('PostgreSQL')).toEqual(createRejection('promptChanged'));

    expect(await agent.readEvents()).toEqual([]);
  });
});
