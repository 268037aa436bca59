import {
  createClaudeCallRecord,
  createClaudeResultRecord,
  createClaudeUserRecord,
  formatRecords,
  readTranscriptRecording,
} from '../../../../../test/support/transcriptRecords';
import { parseTranscript } from '../../parseTranscript';

function parseRecords(...records: object[]) {
  return parseTranscript('claude-code', formatRecords(...records));
}

test('reads the prompts, answers and tool calls of a recorded session', () => {
  const text = readTranscriptRecording('claude-code', 'print-shell-edit-denied.jsonl');

  expect(parseTranscript('claude-code', text)).toMatchObject([
    { role: 'user', text: 'hello', at: Date.parse('2027-01-11T01:48:38.478Z') },
    { role: 'agent', text: 'Hello! This is a small **Node** API with one route, `/health`.' },
    { role: 'user', text: 'run the tests' },
    { role: 'agent' },
    { text: 'npm test', status: 'succeeded', output: expect.stringContaining('3 tests passed') },
    { role: 'agent', text: 'All tests pass.' },
    { role: 'user', text: 'change the port' },
    { text: 'Read src/server.js', status: 'succeeded' },
    { role: 'agent' },
    { text: 'Edit src/server.js', diff: { lineCounts: { added: 1, removed: 1 } } },
    { role: 'agent' },
    { role: 'user', text: 'run the migration' },
    { category: 'command', status: 'denied' },
    { role: 'agent', text: 'Done.' },
  ]);
});

test('counts images and drops their placeholders', () => {
  const content = [
    { type: 'text', text: '[Image #1] [Image #2] why?' },
    { type: 'image' },
    { type: 'image' },
  ];

  expect(parseRecords(createClaudeUserRecord(content))).toMatchObject([
    { text: 'why?', imageCount: 2 },
  ]);
});

test.each([
  ['a meta record', createClaudeUserRecord('text', { isMeta: true })],
  ['a compaction summary', createClaudeUserRecord('text', { isCompactSummary: true })],
  ['a subagent’s record', createClaudeUserRecord('text', { isSidechain: true })],
  ['a notification', createClaudeUserRecord('text', { origin: { kind: 'task-notification' } })],
  ['a notification without an origin', createClaudeUserRecord('<task-notification>x')],
  ['a request blob', { type: 'api-request-blob', message: { role: 'user', content: 'text' } }],
  ['a result without its call', createClaudeResultRecord({ content: 'text' })],
])('hides %s', (_, record) => {
  expect(parseRecords(record)).toEqual([]);
});

test.each([
  ['<command-name>/model</command-name>\n<command-args>opus</command-args>', 'user', '/model opus'],
  [
    '<local-command-stdout>\u001b[2mSet model\u001b[22m</local-command-stdout>',
    'notice',
    'Set model',
  ],
  ['[Request interrupted by user for tool use]', 'notice', 'Interrupted'],
  ['see <pasted_content id="1">\nlog\n</pasted_content>', 'user', 'see log'],
  ['<div> is not closed', 'user', '<div> is not closed'],
])('shows the user record %j as a %s message', (content, role, text) => {
  expect(parseRecords(createClaudeUserRecord(content))).toMatchObject([{ role, text }]);
});

test('shows a prompt that was delivered during a turn', () => {
  const attachment = { type: 'queued_command', commandMode: 'prompt', prompt: 'also the docs' };

  expect(parseRecords({ type: 'attachment', attachment })).toMatchObject([
    { role: 'user', text: 'also the docs' },
  ]);
});

test('shows a compaction and an API failure as notices', () => {
  const messages = parseRecords(
    { type: 'system', subtype: 'compact_boundary' },
    { type: 'assistant', message: { model: '<synthetic>', content: [{ text: 'API Error: 529' }] } },
  );

  expect(messages).toMatchObject([
    { role: 'notice', text: 'Conversation compacted' },
    { role: 'notice', text: 'API Error: 529' },
  ]);
});

test('joins a shell command of the user to its output', () => {
  const messages = parseRecords(
    createClaudeUserRecord('<bash-input>ls</bash-input>'),
    createClaudeUserRecord('<bash-stdout>a.txt</bash-stdout><bash-stderr></bash-stderr>'),
  );

  expect(messages).toMatchObject([{ role: 'tool', text: 'ls', output: 'a.txt' }]);
});

test.each([
  ['no result', [], { status: 'running' }],
  ['a turn end', [{ type: 'system', subtype: 'turn_duration' }], { status: 'unfinished' }],
  [
    'an error',
    [createClaudeResultRecord({ is_error: true, content: '<tool_use_error>bad</tool_use_error>' })],
    { status: 'failed', output: 'bad' },
  ],
  [
    'a denial with text',
    [
      createClaudeResultRecord(
        { is_error: true },
        { toolDenialKind: 'user-rejected', userFeedback: 'no' },
      ),
    ],
    { status: 'denied', feedback: 'no' },
  ],
])('derives the status of a call from %s', (_, records, expected) => {
  const messages = parseRecords(createClaudeCallRecord('Bash', { command: 'make' }), ...records);

  expect(messages).toMatchObject([expected]);
});

test('joins questions to their answers', () => {
  const messages = parseRecords(
    createClaudeCallRecord('AskUserQuestion', { questions: [{ question: 'Which?' }] }),
    createClaudeResultRecord({}, { toolUseResult: { answers: { 'Which?': 'Red' } } }),
  );

  expect(messages).toMatchObject([
    { questions: [{ id: 'Which?', text: 'Which?' }], answers: { 'Which?': 'Red' } },
  ]);
});

test('keeps the Markdown of a plan', () => {
  expect(parseRecords(createClaudeCallRecord('ExitPlanMode', { plan: '# Steps' }))).toMatchObject([
    { category: 'plan', input: '# Steps' },
  ]);
});
