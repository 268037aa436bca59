import { createTextOutput } from '../../../dev/codex/modelOutputs';
import { startCodex } from '../../../dev/codex/startCodex';
import { type ModelServer, startModelServer } from '../../../dev/codex/startModelServer';
import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import type { HostSession } from '../../../src/services/session/HostSession';
import { waitUntil } from '../../support/waitUntil';
import { SessionPane } from '../replies/SessionPane';
import { addCleanup, openSession, startChatFeed, startHost } from '../resources';
import { listTexts } from './setUpTranscriptHost';

// The real Codex, twice in one directory. The model server gives every thread the same name.

let fixture: SshdFixture;
let model: ModelServer;
let session: HostSession;

beforeEach(async () => {
  model = await startModelServer();
  addCleanup(model.stop);
  fixture = await startHost();
  session = await openSession(fixture);
});

async function openCodexChat(args: string[] = []) {
  const { paneId } = await startCodex(fixture, model, { args, columnCount: 80 });
  await fixture.runTmux('rename-session', '-t', paneId, `codex${paneId.slice(1)}`);
  const pane = new SessionPane(session, paneId);
  await pane.waitForPrompt(({ subject }) => subject === 'trust');
  await pane.chooseOption('Trust and continue');
  const feed = startChatFeed(session, (await pane.waitForInputBox()).key);
  const getContent = () => feed.store.getState().content;

  async function runTurn(promptText: string, answerText: string): Promise<void> {
    model.queueResponses([createTextOutput(answerText)]);
    await pane.waitFor(({ agentStatus, hasInputBox }) => agentStatus === 'idle' && hasInputBox);
    await pane.sendText(promptText);
    await waitUntil(() => listTexts(getContent()).includes(answerText));
  }
  return { pane, getContent, runTurn };
}

test('two threads of one name and directory never swap', async () => {
  const first = await openCodexChat();
  await first.runTurn('first task', 'First answer.');
  const second = await openCodexChat();
  await waitUntil(() => second.getContent().kind === 'empty');

  await second.runTurn('second task', 'Second answer.');
  await first.runTurn('more', 'Third answer.');

  expect(listTexts(first.getContent())).toEqual([
    'first task',
    'First answer.',
    'more',
    'Third answer.',
  ]);
  expect(listTexts(second.getContent())).toEqual(['second task', 'Second answer.']);
});

test.each([[[]], [['--no-daemon']]])(
  '/clear is followed to a new thread, with arguments %j',
  async (args) => {
    const chat = await openCodexChat(args);
    await chat.runTurn('old task', 'Old answer.');

    await chat.pane.sendText('/clear');
    await waitUntil(() => chat.getContent().kind === 'empty');
    await chat.runTurn('new task', 'New answer.');

    expect(listTexts(chat.getContent())).toEqual(['new task', 'New answer.']);
  },
);

test('a resumed thread shows its earlier messages', async () => {
  const first = await openCodexChat();
  await first.runTurn('old task', 'Old answer.');
  await first.pane.sendText('/quit');
  await waitUntil(() => Object.keys(session.store.getState().panes).length === 0);

  const resumed = await openCodexChat(['resume', '--last']);

  await waitUntil(() => resumed.getContent().kind === 'transcript');
  expect(listTexts(resumed.getContent())).toEqual(['old task', 'Old answer.']);
});
