import { readCodexScreen } from '../../../../test/support/readCodexScreen';
import { parseAgentScreen } from '../parseAgentScreen';

const parseRecording = (name: string, paneTitle = '') =>
  parseAgentScreen('codex', readCodexScreen(name), paneTitle);

const ACTION_TITLE = '[ ! ] Action Required | api';
const MIGRATE_COMMAND =
  'node scripts/migrate.js --database postgres://localhost:5432/api_development' +
  ' --to 20270111_add_users_table --verbose && echo "migration finished" > migrate.log';
const SCRIPT =
  'echo "the first line is the longest one on this screen by a very wide margin, really it is"' +
  ' > first.txt\n/usr/local/bin/cleanup --all';

describe('permissions', () => {
  test.each([
    ['permission-shell-45', 'command', 'npm test'],
    ['v0.128.0-permission-shell-45', 'command', 'npm test'],
    ['permission-shell-long-45', 'command', MIGRATE_COMMAND],
    ['permission-shell-long-80', 'command', MIGRATE_COMMAND],
    ['permission-script-64', 'command', SCRIPT],
    ['permission-script-160', 'command', SCRIPT],
    ['permission-long-word-64', 'command', expect.stringContaining('long-artifact-name')],
    ['permission-edit-80', 'edit', 'src/server.js'],
    ['v0.128.0-permission-edit-80', 'edit', 'src/server.js'],
    ['permission-create-80', 'create', 'NOTES.md'],
    ['permission-mcp-45', 'tool', 'title: Health check is slow'],
  ])('reads the exact request of %s', (name, subject, detail) => {
    expect(parseRecording(name)).toMatchObject({
      status: 'blocked',
      hasInputBox: false,
      prompt: { kind: 'permission', subject, detail, isDetailTruncated: false },
    });
  });

  test('shows the whole of a command that imitates the dialog', () => {
    expect(parseRecording('permission-nested-heading-80').prompt?.detail).toBe(
      'echo first\n\nWould you like to run the following command?\n\n$ ls',
    );
  });

  test('marks an elided command as truncated', () => {
    expect(parseRecording('permission-shell-long-15rows-45').prompt).toMatchObject({
      detail: 'node scripts/migrate.js --database',
      isDetailTruncated: true,
    });
  });

  test('does not show the diff of another file', () => {
    const screenText = readCodexScreen('permission-edit-80').replace(
      'api/src/server.js',
      '.bashrc',
    );

    expect(parseAgentScreen('codex', screenText, '').prompt).toMatchObject({
      detail: '/home/dev/.bashrc',
      preview: undefined,
    });
  });

  test('guards an edit together with its diff', () => {
    expect(parseRecording('v0.128.0-permission-edit-80').promptControls?.guardBlock).toMatch(
      /^• Edited src\/server.js/,
    );
  });

  test('gives the approve role to the one-time option only', () => {
    expect(parseRecording('permission-mcp-45').prompt?.options).toMatchObject([
      { label: 'Allow', role: 'approve', description: 'Run the tool and continue' },
      { label: 'Allow for this session', role: 'grant' },
      { label: 'Always allow', role: 'grant' },
      { label: 'Cancel', role: 'deny' },
    ]);
  });
});

describe('questions', () => {
  test('separates the wrapped columns of a narrow question', () => {
    expect(parseRecording('question-several-first-45').prompt).toMatchObject({
      text: 'Which database should the API use?',
      questionProgress: { answeredCount: 0, totalCount: 2 },
      options: [
        { label: 'PostgreSQL (Recommended)' },
        { label: 'SQLite', description: 'A single file, no server to run' },
        { label: 'MongoDB' },
        { label: 'None of the above', role: 'text' },
      ],
    });
  });

  test('reports that the notes field has the focus', () => {
    expect(parseRecording('question-notes-80').promptControls).toMatchObject({
      focusKey: 'Tab',
      textField: { text: 'use Redis' },
    });
  });

  test.each([
    ['plan-approval-45', 'plan', 'Implement this plan?'],
    ['trust-folder-45', 'trust', 'Trust this folder?'],
    ['v0.128.0-trust-folder-45', 'trust', 'Do you trust the contents of this directory?'],
    ['question-async-working-45', 'question', 'Which database should the API use?'],
  ])('is blocked by %s', (name, subject, text) => {
    expect(parseRecording(name)).toMatchObject({ status: 'blocked', prompt: { subject, text } });
  });
});

test.each([
  ['permission-shell-45', 'permission-shell-cursor-moved-80'],
  ['permission-shell-long-45', 'permission-shell-long-80'],
  ['permission-mcp-45', 'permission-mcp-80'],
  ['question-single-45', 'question-notes-80'],
  ['question-async-working-45', 'question-async-focused-80'],
  ['plan-approval-45', 'plan-approval-80'],
])('gives %s the identity of %s', (name, otherName) => {
  expect(parseRecording(name).promptIdentity).toBe(parseRecording(otherName).promptIdentity ?? '');
});

test.each([
  ['idle-45', { status: 'idle', inputText: '' }],
  ['idle-draft-45', { status: 'idle', inputText: 'please add a test' }],
  ['v0.128.0-idle-45', { status: 'idle', hasInputBox: true }],
  ['working-45', { status: 'working', hasInputBox: true }],
  ['v0.128.0-working-80', { status: 'working', hasInputBox: true }],
  ['negative-draft-numbered-45', { status: 'idle', hasInputBox: true }],
  ['negative-numbered-answer-80', { status: 'idle' }],
  ['negative-quoted-prompt-80', { status: 'idle' }],
  ['v0.128.0-negative-prompt-in-scrollback-80', { status: 'idle' }],
  ['question-async-turn-ended-80', { status: 'idle' }],
  ['model-picker-80', { status: 'idle', isMenuOpen: true, hasInputBox: false }],
  ['slash-menu-45', { status: 'idle', isMenuOpen: true }],
  ['exited-45', { hasInputBox: false }],
])('finds no prompt in %s', (name, expectedScreen) => {
  const screen = parseRecording(name);

  expect(screen).toMatchObject(expectedScreen);
  expect(screen.prompt).toBeUndefined();
});

test('is blocked without a prompt if the title says so and the dialog is unknown', () => {
  const screen = parseAgentScreen('codex', '  Sign in to continue\n\n  [ Open ]', ACTION_TITLE);

  expect(screen.status).toBe('blocked');
  expect(screen.prompt).toBeUndefined();
});

test('ignores a title that still asks for action once the input box is back', () => {
  expect(parseRecording('working-45', ACTION_TITLE).status).toBe('working');
});
