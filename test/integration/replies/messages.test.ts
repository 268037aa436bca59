import { readFile, rm, stat } from 'node:fs/promises';

import { MAX_REPLY_BYTES } from '../../../src/constants/limits';
import { SshError } from '../../../src/services/ssh/SshError';
import { waitUntil } from '../../support/waitUntil';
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

const LITERAL_TEXTS = [
  '-n starts with a dash',
  'ends with a semicolon;',
  `"double", 'single' and \`back\` quotes`,
  '$(touch injected) #{pane_id} $HOME stays',
  'emoji 🎉 and 日本語',
  'first line\n\n1. Yes\n2. No\n\tindented',
  '!rm -rf build',
  '/usr/local/bin is missing',
  'look at @src',
  'it costs 5 $',
  'ends with a backslash \\',
];

describe.each(AGENTS)('%s', (kind) => {
  test('receives consecutive texts as typed', async () => {
    const { pane, waitForEvents } = await startAgent({ agent: kind });

    for (const text of LITERAL_TEXTS) expect(await pane.sendText(text)).toEqual(SENT);

    expect(await waitForEvents(LITERAL_TEXTS.length)).toMatchObject(
      LITERAL_TEXTS.map((text) => ({ type: 'message', text })),
    );
  });

  test('attaches each image from a file that only the user can read', async () => {
    const { pane, waitForEvents } = await startAgent({ agent: kind });
    const images = [createImage('first'), createImage('second')];

    expect(await pane.sendText('What is this?', images)).toEqual(SENT);

    const [event] = await waitForEvents();
    const imagePaths = listImagePaths(event);
    expect(event).toMatchObject({ text: 'What is this?' });
    expect(imagePaths).toHaveLength(2);
    for (const imagePath of imagePaths) {
      expect(imagePath).toMatch(/^\/tmp\/[\da-f-]{36}\.png$/);
      expect((await stat(imagePath)).mode & 0o777).toBe(0o600);
      expect(await readFile(imagePath)).toEqual(images[0]?.pngBytes);
      await rm(imagePath);
    }
  });

  test('runs a slash command, and then refuses text while its menu is open', async () => {
    const { pane, waitForEvents } = await startAgent({ agent: kind });

    expect(await pane.sendText('/model')).toEqual(SENT);
    await pane.waitFor(({ isMenuOpen, hasInputBox }) => isMenuOpen && !hasInputBox);

    expect(await pane.sendText('hello')).toEqual(createRejection('inputBoxUnavailable'));
    expect(await waitForEvents()).toMatchObject([{ type: 'slashCommand', text: '/model' }]);
  });

  test('pastes nothing into a prompt that opens just before the paste', async () => {
    const { agent, pane } = await startAgent({ agent: kind });
    await pane.runBeforeWrite(1, async () => {
      await agent.showPrompt(TEST_REQUEST);
      await pane.waitForPrompt();
    });

    expect(await pane.sendText('why')).toEqual(createRejection('inputBoxUnavailable'));

    expect(await agent.readReceivedBytes()).toBe('');
  });

  test('sends one Escape for two quick taps on Stop', async () => {
    const { agent, pane, session, waitForEvents } = await startAgent({ agent: kind });
    await agent.setWorking();
    const { key } = await pane.waitFor(({ agentStatus }) => agentStatus === 'working');

    await session.replies.interruptAgent(key);
    await session.replies.interruptAgent(key);

    expect(await waitForEvents()).toMatchObject([{ type: 'interrupted' }]);
    expect(await agent.readReceivedBytes()).toBe('\x1b');
  });
});

test('normalizes CRLF and removes an escape sequence that would end the paste', async () => {
  const { pane, waitForEvents } = await startAgent({ agent: 'claude-code' });

  await pane.sendText('\ufeffone\r\ntwo\x1b[201~\x03');

  expect(await waitForEvents()).toMatchObject([{ type: 'message', text: 'one\ntwo[201~' }]);
});

test('delivers a text of the maximum size and refuses a longer one', async () => {
  const { pane, waitForEvents } = await startAgent({ agent: 'codex' });
  const text = 'é'.repeat(MAX_REPLY_BYTES / 2);

  expect(await pane.sendText(`${text}!`)).toEqual(createRejection('textTooLong'));
  expect(await pane.sendText(text)).toEqual(SENT);

  expect(await waitForEvents()).toMatchObject([{ type: 'message', text }]);
});

test('reports the upload progress of all images together', async () => {
  const { pane, session, waitForEvents } = await startAgent({ agent: 'codex' });
  const draft = { text: '', images: [createImage('first'), createImage('second')] };
  const fractions: number[] = [];

  await session.replies.sendMessage((await pane.waitFor()).key, draft, {
    onUploadProgress: (fraction) => fractions.push(fraction),
  });

  const [event] = await waitForEvents();
  await Promise.all(listImagePaths(event).map((imagePath) => rm(imagePath)));
  expect(fractions).toContain(0.5);
  expect(fractions.at(-1)).toBe(1);
});

test('neither denies the prompt nor pastes if an upload fails', async () => {
  const { agent, pane, session } = await startAgent({ agent: 'codex', request: TEST_REQUEST });
  const transport = await waitUntil(() => session.getTransport());
  jest.spyOn(transport, 'sftpPut').mockRejectedValue(new SshError('uploadFailed', 'Disk full'));

  expect(await pane.sendText('look', [createImage('first')])).toEqual(
    createRejection('uploadFailed'),
  );

  expect(await agent.readReceivedBytes()).toBe('');
});

test('refuses a message that was written before a prompt opened', async () => {
  const { agent, pane, session } = await startAgent({ agent: 'codex', request: TEST_REQUEST });
  const { key } = await pane.waitFor();

  const result = await session.replies.sendMessage(key, { text: 'yes', images: [] });

  expect(result).toEqual(createRejection('promptChanged'));
  expect(await agent.readReceivedBytes()).toBe('');
});

test('cycles the mode and reads it back', async () => {
  const { pane, session } = await startAgent({ agent: 'claude-code' });
  const { key } = await pane.waitFor(({ mode }) => mode === 'Manual');

  expect(await session.replies.cycleMode(key)).toEqual(SENT);

  await pane.waitFor(({ mode }) => mode === 'Edits');
});

test('sends no Shift-Tab to a dialog that opens just before it', async () => {
  const { agent, pane, session } = await startAgent({ agent: 'claude-code' });
  const { key } = await pane.waitFor();
  await pane.runBeforeWrite(1, async () => {
    await agent.showPrompt({ type: 'create', path: 'NOTES.md', content: '# Notes' });
    await pane.waitForPrompt();
  });

  expect(await session.replies.cycleMode(key)).toEqual(createRejection('inputBoxUnavailable'));

  expect(await agent.readReceivedBytes()).toBe('');
});
