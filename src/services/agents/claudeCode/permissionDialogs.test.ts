import {
  COMMAND_SCREEN,
  EDIT_SCREEN,
  FETCH_SCREEN,
  MCP_SCREEN,
  moveCursor,
  NETWORK_SCREEN,
  UNRULED_COMMAND_SCREEN,
} from '../../../../test/support/claudeCodeScreens';
import { parseAgentScreen } from '../parseAgentScreen';

const parseScreen = (screenText: string) => parseAgentScreen('claude-code', screenText, '');

test('undoes the wraps of a command and keeps its line breaks', () => {
  expect(parseScreen(COMMAND_SCREEN).prompt).toMatchObject({
    kind: 'permission',
    subject: 'command',
    text: 'Do you want to proceed?',
    description: 'Build and upload',
    detail:
      'npm run build -- --target production --sourcemap && ./upload.sh\nfor f in a b; do\n  echo "$f"\ndone',
    isDetailTruncated: false,
  });
});

test('gives the approve role to the one-time option only', () => {
  expect(parseScreen(COMMAND_SCREEN).prompt?.options).toEqual([
    { label: 'Yes', role: 'approve' },
    { label: 'Yes, and always allow access to /srv/shop from this project', role: 'grant' },
    { label: 'Yes, and switch to auto mode', description: 'no more prompts', role: 'grant' },
    { label: 'No', role: 'deny' },
  ]);
});

test.each(['Yes, and remember this', 'Yes, for the whole session', 'Allow all'])(
  'does not take a first option that reads %j for the one-time approval',
  (label) => {
    const { prompt } = parseScreen(MCP_SCREEN.replace('1. Yes', `1. ${label}`));

    expect(prompt?.options.map(({ role }) => role)).toEqual(['grant', 'deny']);
  },
);

test.each([
  ['command', UNRULED_COMMAND_SCREEN, 'git push origin main', 'Publish the branch'],
  ['edit', EDIT_SCREEN, 'src/plan.ts', undefined],
  ['tool', MCP_SCREEN, 'tracker - close_issue(id: 7) (MCP)', 'Tool use'],
  ['tool', NETWORK_SCREEN, 'Host: registry.example.com', 'Network request outside of sandbox'],
  ['tool', FETCH_SCREEN, 'url: https://example.com/changelog', expect.stringMatching(/^Fetch\n/)],
])('parses a %s request (%#)', (subject, screenText, detail, description) => {
  expect(parseScreen(screenText).prompt).toMatchObject({ subject, detail, description });
});

test('keeps the last line of a command that has no description', () => {
  const screenText = UNRULED_COMMAND_SCREEN.replace('Publish the branch', 'rm -rf dist');

  expect(parseScreen(screenText).prompt?.detail).toBe('git push origin main\nrm -rf dist');
});

test('shows the diff of an edit', () => {
  expect(parseScreen(EDIT_SCREEN).prompt?.preview).toBe(
    '4 -const retries = 1;\n4 +const retries = 3;',
  );
});

test('marks a command that starts above the screen as truncated', () => {
  const screenText = COMMAND_SCREEN.slice(COMMAND_SCREEN.indexOf(' │ for'));

  expect(parseScreen(screenText).prompt).toMatchObject({
    detail: 'for f in a b; do\n  echo "$f"\ndone',
    isDetailTruncated: true,
  });
});

test('reads CRLF like LF', () => {
  expect(parseScreen(COMMAND_SCREEN.replaceAll('\n', '\r\n')).prompt).toEqual(
    parseScreen(COMMAND_SCREEN).prompt,
  );
});

test('guards the dialog from its rule down, without the digits of the countdown', () => {
  const guardBlock = parseScreen(COMMAND_SCREEN).promptControls?.guardBlock;

  expect(guardBlock).toMatch(/^─+\n Bash command\n.*Tab to amend$/s);
  expect(guardBlock).not.toContain('1:32');
});

test('cuts the guard of a huge dialog to its last whole lines', () => {
  const screenText = COMMAND_SCREEN.replace(' │ done\n', ` │ ${'語'.repeat(25)}\n`.repeat(900));

  const guardBlock = parseScreen(screenText).promptControls?.guardBlock ?? '';

  expect(Buffer.byteLength(guardBlock)).toBeLessThanOrEqual(16 * 1024);
  expect(guardBlock).toMatch(/^ │ 語{25}\n/);
});

test.each([
  ['the cursor', moveCursor(COMMAND_SCREEN, '4. No')],
  ['the countdown', COMMAND_SCREEN.replace('1:32', '0:07')],
  [
    'the feedback field',
    COMMAND_SCREEN.replace('1. Yes', '1. Yes, and tell Claude what to do next'),
  ],
])('keeps the identity when %s changes', (_, screenText) => {
  expect(parseScreen(screenText).promptIdentity).toBe(parseScreen(COMMAND_SCREEN).promptIdentity);
});

test.each([
  ['a word', COMMAND_SCREEN.replace('a b;', 'a c;')],
  ['a word boundary', COMMAND_SCREEN.replace('./upload.sh', '. /upload.sh')],
  ['the sandbox', COMMAND_SCREEN.replace('Bash command', 'Bash command (unsandboxed)')],
])('changes the identity when %s of the command changes', (_, screenText) => {
  expect(parseScreen(screenText).promptIdentity).not.toBe(
    parseScreen(COMMAND_SCREEN).promptIdentity,
  );
});
