import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import {
  createAsyncQuestionOutput,
  createCommandOutput,
  createFileOutput,
  createQuestionsOutput,
  createTextOutput,
  type ModelOutput,
} from '../../../dev/codex/modelOutputs';
import { SshError } from '../../../src/services/ssh/SshError';
import { waitUntil } from '../../support/waitUntil';
import { createImage, SENT } from '../replies/replyData';
import { type CodexFixture, startCodexFixture } from './codexFixture';

describe.each([
  { mode: 'with its daemon', args: [], columnCount: 80 },
  { mode: 'without its daemon, in a narrow pane', args: ['--no-daemon'], columnCount: 45 },
])('Codex $mode', (options) => {
  let codex: CodexFixture;

  const getProjectPath = (fileName: string) => path.join(codex.directory, fileName);
  const waitForUserMessage = (text: string) =>
    codex.waitForMessage((message) => message.role === 'user' && message.text.includes(text));
  const waitForRequest = (text: string) =>
    waitUntil(() => codex.model.requestBodies.find((body) => body.includes(text)));

  /** Keeps the turn working after `outputs`, and returns the function that ends it. */
  async function startOpenTurn(text: string, ...outputs: ModelOutput[]): Promise<() => void> {
    let endTurn = () => {};
    const lastResponse = new Promise<ModelOutput[]>((resolve) => {
      endTurn = () => resolve([createTextOutput('Finished.')]);
    });
    await codex.startTurn(text, outputs, lastResponse);
    return endTurn;
  }

  beforeAll(async () => {
    codex = await startCodexFixture(options);
    await codex.pane.waitForPrompt(({ subject }) => subject === 'trust');
    await codex.pane.chooseOption('Trust and continue');
    await codex.waitForIdle();
  });

  afterEach(() => {
    jest.restoreAllMocks();
  });

  afterAll(() => codex.stop());

  test('receives a multi-line reply, and the chat shows it with the answer', async () => {
    const text = `-first "line" $(pwd) 🎉\n\n1. second line;`;

    await codex.startTurn(text, [createTextOutput('Both lines arrived.')]);

    expect(await waitForUserMessage('-first')).toMatchObject({ text });
    await codex.waitForMessage((message) => message.text === 'Both lines arrived.');
  });

  test.each(['!touch from-shell', '/etc/hosts is the file', 'look at @src', 'it costs 5 $'])(
    'receives %j as a message',
    async (text) => {
      await codex.startTurn(text, [createTextOutput(`Read ${text}`)]);

      await waitForUserMessage(text);
      await codex.waitForMessage((message) => message.text === `Read ${text}`);
    },
  );

  test.each([
    ['short', 'send this once, although it wraps in a narrow pane'],
    ['long', 'Codex abbreviates this paste. '.repeat(50).trim()],
  ])('receives a %s text once if its Enter is lost and it is sent again', async (_, text) => {
    await codex.waitForIdle();
    await codex.pane.runBeforeWrite(2, () => Promise.reject(new SshError('notStarted', 'No link')));
    expect(await codex.pane.sendText(text)).toMatchObject({ status: 'rejected' });

    await codex.startTurn(text, [createTextOutput(`Read ${text.length} characters`)]);

    expect(await waitForUserMessage(text)).toMatchObject({ text });
    await codex.waitForMessage((message) => message.text === `Read ${text.length} characters`);
  });

  test.each([
    ['paragraphs', 'a first paragraph that wraps in a narrow pane of Codex\n\nand a second one'],
    ['a long paste', 'Codex abbreviates this paste. '.repeat(50).trim()],
  ])('receives only the next text after the Enter of %s is lost', async (name, lostText) => {
    await codex.waitForIdle();
    await codex.pane.runBeforeWrite(2, () => Promise.reject(new SshError('notStarted', 'No link')));
    await codex.pane.sendText(lostText);
    const text = `sent in place of ${name}`;

    await codex.startTurn(text, [createTextOutput(`Read ${text}`)]);

    expect(await waitForUserMessage(text)).toMatchObject({ text });
    await codex.waitForMessage((message) => message.text === `Read ${text}`);
  });

  test('runs an approved command', async () => {
    const command = 'echo "the migration has finished without errors" > approved.log';
    await codex.startTurn('migrate', [createCommandOutput(command, 'May I write the log?')]);
    const prompt = await codex.pane.waitForPrompt();

    expect(await codex.pane.sendResponse({ type: 'approve' })).toEqual(SENT);

    expect(prompt).toMatchObject({ detail: command, description: 'May I write the log?' });
    await codex.waitForMessage(
      (message) =>
        message.role === 'tool' &&
        message.text.includes('approved.log') &&
        message.status === 'succeeded',
    );
    expect(existsSync(getProjectPath('approved.log'))).toBe(true);
  });

  test('does not run a denied command', async () => {
    await codex.startTurn('clean up', [createCommandOutput('touch denied.log', 'May I?')]);

    expect(await codex.pane.sendResponse({ type: 'deny' })).toEqual(SENT);

    await codex.waitForMessage(
      (message) =>
        message.role === 'tool' &&
        message.text.includes('denied.log') &&
        message.status === 'denied',
    );
    expect(existsSync(getProjectPath('denied.log'))).toBe(false);
  });

  test('denies the command and then receives text that is made of its hotkeys', async () => {
    await codex.startTurn('try again', [createCommandOutput('touch hotkey.log', 'May I?')]);
    await codex.pane.waitForPrompt();
    codex.model.queueResponses([createTextOutput('Stopping.')]);

    expect(await codex.pane.sendText('why? stop')).toEqual(SENT);

    await waitForUserMessage('why? stop');
    await codex.waitForMessage((message) => message.text === 'Stopping.');
    expect(existsSync(getProjectPath('hotkey.log'))).toBe(false);
  });

  test('creates an approved file', async () => {
    await codex.startTurn('take notes', [createFileOutput('NOTES.md', ['# Notes'])]);
    const prompt = await codex.pane.waitForPrompt();

    expect(await codex.pane.sendResponse({ type: 'approve' })).toEqual(SENT);

    expect(prompt).toMatchObject({ subject: 'create', detail: 'NOTES.md', preview: '1 +# Notes' });
    await waitUntil(() => readFile(getProjectPath('NOTES.md'), 'utf8').catch(() => ''));
  });

  test('receives an image as an attachment', async () => {
    await codex.waitForIdle();
    const sftpPut = jest.spyOn(await waitUntil(() => codex.session.getTransport()), 'sftpPut');

    expect(await codex.pane.sendText('What is in it?', [createImage('pixel')])).toEqual(SENT);

    expect(await waitForUserMessage('What is in it?')).toMatchObject({ imageCount: 1 });
    await waitForRequest('data:image/png;base64');
    await Promise.all(sftpPut.mock.calls.map(([imagePath]) => rm(imagePath)));
  });

  test('receives a chip for a question that it asks during a turn', async () => {
    const question = createAsyncQuestionOutput('Which cache?', ['Redis', 'Memcached']);
    const endTurn = await startOpenTurn('add a cache', question);

    expect(await codex.pane.chooseOption('Memcached')).toEqual(SENT);
    endTurn();

    await waitForUserMessage('Memcached');
  });

  test.each([
    ['with', ['Fly', 'Render'], 'Our own server'],
    ['without', undefined, 'A rented server'],
  ])('receives text for a question %s options during a turn', async (_, labels, answer) => {
    const endTurn = await startOpenTurn('deploy', createAsyncQuestionOutput('Where to?', labels));
    await codex.pane.waitForPrompt();

    expect(await codex.pane.sendText(answer)).toEqual(SENT);
    endTurn();

    await waitForUserMessage(answer);
  });

  test('stops a running turn', async () => {
    await codex.startTurn('think for a long time', new Promise(() => {}));
    await waitForRequest('think for a long time');

    expect(await codex.session.replies.interruptAgent(codex.paneKey)).toEqual(SENT);

    await codex.waitForIdle();
  });

  test('receives a chip and a text for two questions in Plan mode', async () => {
    await codex.startTurn('/plan');
    await waitUntil(async () => /Plan mode( |$)/m.test(await codex.captureScreen()));
    const questions = { 'Which database?': ['PostgreSQL', 'SQLite'], 'Which port?': ['80', '443'] };
    await codex.startTurn('ask me', [createQuestionsOutput(questions)]);

    expect(await codex.pane.chooseOption('SQLite')).toEqual(SENT);
    await codex.pane.waitForPrompt(({ text }) => text === 'Which port?');
    expect(await codex.pane.sendText('1. try 8080')).toEqual(SENT);

    const message = await codex.waitForMessage(
      (candidate) => candidate.role === 'tool' && candidate.answers?.question_1,
    );
    expect(message).toMatchObject({
      answers: { question_0: 'SQLite', question_1: expect.stringContaining('1. try 8080') },
    });
  });

  test('stays in Plan mode when the plan is declined with feedback', async () => {
    const plan = createTextOutput('<proposed_plan>\n1. Add a token bucket\n</proposed_plan>');
    await codex.startTurn('plan rate limiting', [plan]);
    await codex.pane.waitForPrompt(({ subject }) => subject === 'plan');

    expect(await codex.pane.sendText('Use a sliding window')).toEqual(SENT);

    await waitForUserMessage('Use a sliding window');
    expect(await codex.captureScreen()).toContain('Plan mode');
  });
});
