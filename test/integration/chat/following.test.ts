import { appendFileSync, renameSync, writeFileSync } from 'node:fs';

import { SshError } from '../../../src/services/ssh/SshError';
import { formatClaudePrompts } from '../../support/transcriptRecords';
import { waitForNoConnectionProcesses } from '../../support/waitForNoConnectionProcesses';
import { startProxy } from '../resources';
import { listTexts, setUpTranscriptHost } from './setUpTranscriptHost';

const { getFixture, connect, openTranscript } = setUpTranscriptHost();

test('a record that is written in two parts shows once it is complete', async () => {
  const bytes = Buffer.from(formatClaudePrompts('second 😀'));
  const splitIndex = bytes.indexOf('😀') + 2;
  const { path, waitForText } = await openTranscript('');

  appendFileSync(
    path,
    Buffer.concat([Buffer.from(formatClaudePrompts('first')), bytes.subarray(0, splitIndex)]),
  );
  await waitForText('first');
  appendFileSync(path, bytes.subarray(splitIndex));

  expect(listTexts(await waitForText('second 😀'))).toEqual(['first', 'second 😀']);
});

test('a new connection continues without a gap or a duplicate', async () => {
  const { path, reader, waitForText } = await openTranscript(formatClaudePrompts('first'));
  const { messages } = await waitForText('first');

  reader.setTransport(undefined);
  appendFileSync(path, formatClaudePrompts('second'));
  reader.setTransport(await connect());

  const content = await waitForText('second');
  expect(listTexts(content)).toEqual(['first', 'second']);
  expect(content.messages[0]).toBe(messages[0]);
});

test('after a long absence, what was missed is reached by paging', async () => {
  const { path, reader, waitForText, readAllPages } = await openTranscript(
    formatClaudePrompts('first'),
  );
  const missedTexts = Array.from({ length: 1000 }, (_, index) => `${'x'.repeat(1000)}${index}`);

  reader.setTransport(undefined);
  appendFileSync(path, formatClaudePrompts(...missedTexts, 'last'));
  reader.setTransport(await connect());
  await waitForText('last');

  expect(listTexts(await readAllPages())).toEqual(['first', ...missedTexts, 'last']);
});

test.each([
  ['shorter', ['new']],
  ['equally long', ['uno', 'dos']],
  ['longer', ['uno', 'dos', 'tres']],
])('a file that is replaced by one that is %s is read again', async (_, texts) => {
  const { path, waitForContent } = await openTranscript(formatClaudePrompts('one', 'two'));

  writeFileSync(`${path}.new`, formatClaudePrompts(...texts));
  renameSync(`${path}.new`, path);

  expect(
    listTexts(await waitForContent((content) => listTexts(content).at(-1) === texts.at(-1))),
  ).toEqual(texts);
});

test('polling takes over when no stream can be opened', async () => {
  const transport = await connect();
  jest.spyOn(transport, 'openChannel').mockRejectedValue(new SshError('notStarted', 'No channel'));
  const { path, waitForText } = await openTranscript(formatClaudePrompts('first'), { transport });

  appendFileSync(path, formatClaudePrompts('second'));

  expect(listTexts(await waitForText('second'))).toEqual(['first', 'second']);
});

test('stopping leaves no process on the host', async () => {
  const { reader } = await openTranscript(formatClaudePrompts('first'));

  reader.setTransport(undefined);

  await waitForNoConnectionProcesses(getFixture());
});

test('a silently lost link leaves no process on the host', async () => {
  const proxy = await startProxy(getFixture());
  await openTranscript(formatClaudePrompts('first'), { transport: await connect(proxy.port) });

  proxy.dropClientSides();

  await waitForNoConnectionProcesses(getFixture());
});
