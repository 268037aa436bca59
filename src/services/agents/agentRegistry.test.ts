import { identifyAgent } from './agentRegistry';

test.each([
  [['claude'], 'claude-code'],
  [['2.1.293', '-zsh', 'claude --resume'], 'claude-code'],
  [['node', 'node --no-warnings /usr/lib/@anthropic-ai/claude-code/cli.js'], 'claude-code'],
  [['sh', '/home/dev/.local/share/claude/versions/2.1.299 --continue'], 'claude-code'],
  [['node', 'bash', 'node /usr/local/bin/codex resume'], 'codex'],
  [['codex-aarch64-apple-darwin'], 'codex'],
  [['node', 'node /usr/bin/codex', 'claude'], 'codex'],
])('identifies %j as %s', (commandLines, expectedAgent) => {
  expect(identifyAgent(commandLines)).toBe(expectedAgent);
});

test.each([
  [['bash', 'cat claude']],
  [['node', 'node print-prompt.js codex']],
  [['vim', 'vim /home/dev/codex']],
  [['node', 'node /home/dev/claude/server.js']],
  [['make', 'codex exec fix the tests', 'claude -p summarize']],
  [['']],
])('finds no agent in %j', (commandLines) => {
  expect(identifyAgent(commandLines)).toBeUndefined();
});
