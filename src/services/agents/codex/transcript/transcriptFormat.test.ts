import {
  createCodexItemRecord,
  formatRecords,
  readTranscriptRecording,
} from '../../../../../test/support/transcriptRecords';
import { parseTranscript } from '../../parseTranscript';

function parseRecording(fileName: string, role: string) {
  const messages = parseTranscript('codex', readTranscriptRecording('codex', fileName));
  return messages.filter((message) => message.role === role);
}

function parseCall(name: string, toolArguments: object, output: string) {
  const payloads = [
    { type: 'function_call', call_id: 'call', name, arguments: JSON.stringify(toolArguments) },
    { type: 'function_call_output', call_id: 'call', output },
  ];
  const records = payloads.map((payload) => ({ type: 'response_item', payload }));
  return parseTranscript('codex', formatRecords(...records));
}

test('shows each prompt once, including one that steers a turn', () => {
  const texts = parseRecording('shell-approved-denied.jsonl', 'user').map(({ text }) => text);

  expect(texts).toEqual([
    'hello',
    'run the tests',
    'run the migration',
    'think hard',
    'also update the docs',
  ]);
});

test('shows a command and the script that ran it as one row', () => {
  expect(parseRecording('shell-approved-denied.jsonl', 'tool')).toMatchObject([
    { text: 'npm test', status: 'succeeded', output: expect.stringMatching(/^> api@1.0.0 test/) },
    { text: expect.stringMatching(/^node scripts\/migrate.js/), status: 'denied' },
  ]);
});

test('shows edits and MCP calls, including a denied edit, which has no item', () => {
  const mcpText = 'tracker › create_issue Health check is slow';

  expect(parseRecording('edits-mcp.jsonl', 'tool')).toMatchObject([
    { text: 'Edit src/server.js', status: 'denied' },
    {
      text: 'Create NOTES.md',
      status: 'succeeded',
      diff: { lineCounts: { added: 4, removed: 0 } },
    },
    { text: 'Create src/values.js', status: 'denied' },
    { text: mcpText, status: 'succeeded', output: 'Created issue 42' },
    { text: mcpText, status: 'denied' },
    { text: mcpText, status: 'denied' },
    { text: mcpText, status: 'denied' },
    { text: 'Edit src/server.js', diff: { lineCounts: { added: 1, removed: 1 } } },
  ]);
});

test('shows the answer to an asynchronous question as plain text', () => {
  expect(parseRecording('async-question.jsonl', 'user')[1]).toMatchObject({ text: 'SQLite' });
});

test('reads the calls of version 0.128', () => {
  expect(parseRecording('v0.128.0-shell-edit-question.jsonl', 'tool')).toMatchObject([
    { text: 'npm test', status: 'succeeded' },
    { text: 'Edit src/server.js', status: 'denied' },
    { questions: [{ text: 'Which database should the API use?' }] },
  ]);
});

test('shows an aborted turn as a notice', () => {
  expect(parseRecording('shell-approved-denied.jsonl', 'notice')).toMatchObject([
    { text: 'Interrupted' },
  ]);
});

test('joins blocking questions to their answers', () => {
  const output = JSON.stringify({ answers: { db: { answers: ['SQLite', 'user_note: for now'] } } });

  const messages = parseCall(
    'request_user_input',
    { questions: [{ id: 'db', question: 'Which?' }] },
    output,
  );

  expect(messages).toMatchObject([{ answers: { db: 'SQLite, for now' } }]);
});

test.each([
  ['Process exited with code 2\nOutput:\nboom', 'failed'],
  ['Process exited with code 0\nOutput:\nProcess exited with code 2', 'succeeded'],
  ['Process exited with code 0\nOutput:\nrejected by user', 'succeeded'],
])('takes the status of %j from its header', (output, status) => {
  expect(parseCall('exec_command', { cmd: 'make' }, output)).toMatchObject([{ status }]);
});

test.each([
  [
    { type: 'Plan', text: '# Steps' },
    { category: 'plan', input: '# Steps' },
  ],
  [{ type: 'ContextCompaction' }, { role: 'notice' }],
  [
    { type: 'UserMessage', content: [{ type: 'local_image' }, { text: '[Image #1] why?' }] },
    { text: 'why?', imageCount: 1 },
  ],
])('reads the item %j', (item, expected) => {
  expect(parseTranscript('codex', formatRecords(createCodexItemRecord(item)))).toMatchObject([
    expected,
  ]);
});
