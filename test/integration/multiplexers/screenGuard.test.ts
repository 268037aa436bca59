import { spawnSync } from 'node:child_process';

import { checkGuard } from '../../../dev/demo/checkGuard';
import { getAgentDefinition } from '../../../src/services/agents/agentRegistry';
import { parseAgentScreen } from '../../../src/services/agents/parseAgentScreen';
import {
  CHECK_GUARD_FUNCTION,
  formatGuardArguments,
} from '../../../src/services/multiplexers/screenGuard';
import { formatInputBox, RULE } from '../../support/claudeCodeScreens';

const GUARD_ARGUMENTS = formatGuardArguments(getAgentDefinition('claude-code').inputBoxGuard);
const NOTICE = `${RULE}\n  Take a tour?\n\n  ❯ 1. Yes\n    2. Not now\n\n  enter to confirm · esc to`;

function runHostGuard(screenText: string): boolean {
  const args = ['-c', `${CHECK_GUARD_FUNCTION}\ncheck_guard "$@"`, 'sh', ...GUARD_ARGUMENTS];
  return spawnSync('sh', args, { input: screenText }).status === 0;
}

describe.each([
  { checker: 'the host', isAccepted: runHostGuard },
  { checker: 'a demo host', isAccepted: (text: string) => checkGuard(text, GUARD_ARGUMENTS) },
  {
    checker: 'the parser',
    isAccepted: (text: string) => parseAgentScreen('claude-code', text, '').hasInputBox,
  },
])('$checker', ({ isAccepted }) => {
  test.each([
    ['under a notice', `${NOTICE} cancel\n${formatInputBox('hello')}`],
    ['under a notice whose key hint wraps', `${NOTICE}  \n  cancel  \n${formatInputBox()}`],
  ])('refuses an input box %s', (_, screenText) => {
    expect(isAccepted(screenText)).toBe(false);
  });

  test.each([
    ['at the top of the screen', formatInputBox()],
    ['under a message that ends with a key hint', `⏺ Press Esc to cancel\n\n${formatInputBox()}`],
    ['under a closed notice', `${NOTICE} cancel\n${RULE}\n⏺ Done.\n\n${formatInputBox()}`],
  ])('accepts an input box %s', (_, screenText) => {
    expect(isAccepted(screenText)).toBe(true);
  });
});
