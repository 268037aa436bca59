import { Buffer } from 'buffer';

import type { SupportedAgent } from '../../types/agent';
import type { AgentScreen } from '../../types/agentScreen';
import { normalizeScreen } from '../multiplexers/screenGuard';
import { getAgentDefinition } from './agentRegistry';
import { cleanLine } from './screen/screenLines';

const MAX_LINE_COUNT = 1000;

/** The block travels in an SSH exec request, which must fit in one packet after quoting. */
const MAX_GUARD_BLOCK_BYTES = 16 * 1024;

/** Keeps as many of the last lines as fit in `MAX_GUARD_BLOCK_BYTES`. */
function createGuardBlock(rawLines: string[]): string {
  const lines = normalizeScreen(rawLines.join('\n')).split('\n');
  let byteCount = 0;
  const overflowIndex = lines.findLastIndex((line) => {
    byteCount += Buffer.byteLength(line) + 1;
    return byteCount > MAX_GUARD_BLOCK_BYTES;
  });
  return lines.slice(overflowIndex + 1).join('\n');
}

/** `screenText` may start with history; only a prompt at its end counts. */
export function parseAgentScreen(
  agent: SupportedAgent,
  screenText: string,
  paneTitle: string,
): AgentScreen {
  const rawLines = screenText.split('\n').slice(-MAX_LINE_COUNT);
  const lines = rawLines.map(cleanLine);
  const filledLines = lines.slice(0, lines.findLastIndex((line) => line !== '') + 1);
  const { dialog, ...state } = getAgentDefinition(agent).parseScreen(filledLines, paneTitle);
  const screen = { ...state, hasInputBox: state.inputText !== undefined };
  if (!dialog) return screen;
  return {
    ...screen,
    prompt: dialog.prompt,
    promptIdentity: dialog.identity,
    promptControls: {
      ...dialog.controls,
      guardBlock: createGuardBlock(rawLines.slice(dialog.startIndex)),
    },
  };
}
