import fc from 'fast-check';

import { parseTranscript } from '../../../src/services/agents/parseTranscript';
import { TRUNCATION_MARKER } from '../../../src/services/agents/transcripts/TranscriptFormat';
import type { ChatMessage } from '../../../src/types/chat';
import {
  createClaudeCallRecord,
  createClaudeResultRecord,
  createClaudeUserRecord,
  formatClaudePrompts,
  formatRecords,
  listTranscriptRecordings,
} from '../../support/transcriptRecords';
import { startProxy } from '../resources';
import { listTexts, setUpTranscriptHost } from './setUpTranscriptHost';

const KB = 1024;
const MB = 1024 * KB;

const { getFixture, connect, openTranscript } = setUpTranscriptHost();

function removeIds(messages: ChatMessage[]) {
  return messages.map((message) => ({ ...message, id: undefined }));
}

function formatImagePrompt(byteCount: number): string {
  const image = { type: 'image', source: { type: 'base64', data: 'A'.repeat(byteCount) } };
  return formatRecords(createClaudeUserRecord([image, { type: 'text', text: 'look' }]));
}

test.each(listTranscriptRecordings())(
  'the pages of a repeated $fileName add up to the whole file',
  async ({ agent, text }) => {
    const fileText = text.repeat(30);
    const { readAllPages } = await openTranscript(fileText, { agent });

    const { messages } = await readAllPages();

    expect(removeIds(messages)).toEqual(removeIds(parseTranscript(agent, fileText)));
  },
);

test.each([
  ['text', () => formatClaudePrompts('word '.repeat(200)).repeat(50 * KB)],
  ['images', () => formatImagePrompt(5 * MB).repeat(10)],
  ['one line', () => formatClaudePrompts('"word" '.repeat(6 * MB))],
])('opening 50 MB of %s transfers under 300 KB', async (_, createText) => {
  const proxy = await startProxy(getFixture());
  const transport = await connect(proxy.port);
  const { waitForText } = await openTranscript(createText() + formatClaudePrompts('last'), {
    transport,
  });

  await waitForText('last');

  expect(proxy.getByteCount()).toBeLessThan(300 * KB);
});

test('arbitrary text survives the host’s filter', async () => {
  const unit = fc.oneof(
    fc.constantFrom('"', '\\', '\n', '"data":', '%s'),
    fc.string({ unit: 'binary' }),
  );
  const texts = fc
    .sample(fc.string({ unit }), { seed: 4, numRuns: 300 })
    .map((text) => `a${text}z`);
  const { readAllPages } = await openTranscript(formatClaudePrompts(...texts));

  expect(listTexts(await readAllPages())).toEqual(texts);
});

test('long tool output is truncated wherever its escape sequences fall', async () => {
  const records = Array.from({ length: 14 }, (_, index) => [
    createClaudeCallRecord('Bash', { command: 'make' }),
    createClaudeResultRecord({ content: 'x'.repeat(index) + '\u0001"\\é\n'.repeat(5000) }),
  ]);
  const { readAllPages } = await openTranscript(formatRecords(...records.flat()));

  const { messages } = await readAllPages();

  expect(messages).toMatchObject(
    records.map(() => ({ output: expect.stringContaining(TRUNCATION_MARKER) })),
  );
});

test('a prompt keeps its text and image count without the image data', async () => {
  const { waitForContent } = await openTranscript(formatImagePrompt(6 * MB));

  expect((await waitForContent()).messages).toMatchObject([{ text: 'look', imageCount: 1 }]);
});

test.each([3, 40])(
  'a record of %i MB shows as truncated between its neighbours',
  async (sizeMb) => {
    const { readAllPages } = await openTranscript(
      formatClaudePrompts('first', 'x'.repeat(sizeMb * MB), 'last'),
    );

    expect(listTexts(await readAllPages())).toEqual([
      'first',
      expect.stringContaining('truncated'),
      'last',
    ]);
  },
);

test('a last page that holds no message continues backwards', async () => {
  const unusedText = formatRecords({ type: 'api-request-blob', body: 'x'.repeat(100 * KB) }).repeat(
    100,
  );
  const { waitForContent } = await openTranscript(formatClaudePrompts('first') + unusedText);

  expect(listTexts(await waitForContent())).toEqual(['first']);
});

test('bad lines, NUL bytes, a byte order mark and CRLF hide no other record', async () => {
  const fileText = `\uFEFF${formatClaudePrompts('one')}{"type":"user","broken\n\0\0\0\n\n${formatClaudePrompts('two')}`;
  const { readAllPages } = await openTranscript(fileText.replaceAll('\n', '\r\n'));

  expect(listTexts(await readAllPages())).toEqual(['one', 'two']);
});
