import { formatPaneTitle, type PaneTitleSources } from './formatPaneTitle';

const CODEX_PANE: PaneTitleSources = {
  label: '',
  terminalTitle: '',
  agent: 'codex',
  path: '/home/dev/api',
  fallbackTitle: 'node',
};

test.each([
  ['Fix the build | api', 'Fix the build'],
  ['[ ! ] Action Required | Fix the build | api', 'Fix the build'],
  ['Fix the build | web', 'Fix the build | web'],
  ['api', 'api'],
])('drops only the directory name that Codex appends to %j', (terminalTitle, expectedTitle) => {
  expect(formatPaneTitle({ ...CODEX_PANE, terminalTitle })).toBe(expectedTitle);
});
