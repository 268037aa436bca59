import fc from 'fast-check';

import {
  createClaudeCallRecord,
  createClaudeQueueRecord,
  createClaudeResultRecord,
  createClaudeUserRecord,
  createCodexItemRecord,
  listTranscriptRecordings,
} from '../../../../test/support/transcriptRecords';
import { parseTranscript } from '../parseTranscript';
import { Transcript } from './Transcript';

function createLines(firstPosition: number, ...records: object[]) {
  return records.map((record, index) => ({
    position: firstPosition + index,
    json: JSON.stringify(record),
  }));
}

function createTranscript(...records: object[]): Transcript {
  const transcript = new Transcript('claude-code');
  transcript.appendLines(createLines(10, ...records));
  return transcript;
}

test.each(listTranscriptRecordings())(
  'reads $fileName the same whichever part comes first',
  ({ agent, text }) => {
    const lines = text.split('\n').map((json, position) => ({ position, json }));
    const property = fc.property(fc.nat(lines.length), fc.nat(lines.length), (start, length) => {
      const transcript = new Transcript(agent);
      transcript.appendLines(lines.slice(start, start + length));
      transcript.prependLines(lines.slice(0, start));
      transcript.appendLines(lines.slice(start + length));
      expect(transcript.getConversation().messages).toEqual(parseTranscript(agent, text));
    });
    fc.assert(property, { seed: 4, numRuns: 40 });
  },
);

test('replaces only the message that an appended record changes', () => {
  const transcript = createTranscript(
    createClaudeUserRecord('go'),
    createClaudeCallRecord('Bash', {}),
  );
  const [prompt, call] = transcript.getConversation().messages;

  transcript.appendLines(createLines(20, createClaudeResultRecord({ content: 'ok' })));

  const { messages } = transcript.getConversation();
  expect(messages[0]).toBe(prompt);
  expect(messages[1]).toMatchObject({ id: call?.id, output: 'ok' });
});

test('keeps the identity of messages when an older page arrives', () => {
  const transcript = createTranscript(createClaudeUserRecord('second'));
  const [message] = transcript.getConversation().messages;

  transcript.prependLines(createLines(0, createClaudeUserRecord('first')));

  expect(transcript.getConversation().messages[1]).toBe(message);
});

test('shows the path of an edit relative to the directory', () => {
  const transcript = new Transcript('codex', '/srv/api');
  const item = { type: 'FileChange', changes: { '/srv/api/src/a.ts': { type: 'update' } } };

  transcript.appendLines(createLines(0, createCodexItemRecord(item)));

  expect(transcript.getConversation().messages).toMatchObject([{ text: 'Edit src/a.ts' }]);
});

test('lists a prompt as queued until the agent takes it', () => {
  const transcript = createTranscript(createClaudeQueueRecord('enqueue', 'next'));
  expect(transcript.getConversation().queuedMessages).toMatchObject([{ text: 'next' }]);

  transcript.appendLines(createLines(20, createClaudeQueueRecord('dequeue')));

  expect(transcript.getConversation().queuedMessages).toEqual([]);
});

test('counts a queued prompt and its delivery as one input', () => {
  const transcript = createTranscript(
    createClaudeQueueRecord('enqueue', 'next'),
    createClaudeQueueRecord('dequeue'),
    createClaudeUserRecord('next'),
  );

  expect(transcript.getConversation().recordedInputs).toMatchObject([
    { position: 10, text: 'next' },
  ]);
});
