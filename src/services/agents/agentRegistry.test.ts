import { identifyAgent } from './agentRegistry';

test.each([
  ['claude', 'claude-code'],
  ['claude --resume', 'claude-code'],
  ['2.1.293', 'claude-code'],
  ['node --no-warnings /usr/lib/@anthropic-ai/claude-code/cli.js', 'claude-code'],
  ['/home/dev/.local/share/claude/versions/2.1.299 --continue', 'claude-code'],
  ['node /usr/local/bin/codex resume', 'codex'],
  ['codex-aarch64-apple-darwin', 'codex'],
])('identifies %j as %s', (commandLine, expectedAgent) => {
  expect(identifyAgent(commandLine)).toBe(expectedAgent);
});

test.each([
  'node',
  '-zsh',
  'cat claude',
  'node print-prompt.js codex',
  'vim /home/dev/codex',
  'node /home/dev/claude/server.js',
  'codex exec fix the tests',
  'claude -p summarize',
  '',
])('finds no agent in %j', (commandLine) => {
  expect(identifyAgent(commandLine)).toBeUndefined();
});
