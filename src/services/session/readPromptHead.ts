import { HISTORY_LINE_COUNT } from '../../constants/limits';
import type { Multiplexer, PaneSnapshot } from '../multiplexers/Multiplexer';
import { normalizeScreen } from '../multiplexers/screenGuard';
import { readAgentState } from './readAgentState';
import type { PromptHead } from './trackPane';

/**
 * Reads the start of a prompt that is taller than the screen from the pane's history. Undefined if
 * the screen no longer matches `snapshot`, since the history would then belong to another prompt.
 */
export async function readPromptHead(
  multiplexer: Multiplexer,
  snapshot: PaneSnapshot,
): Promise<PromptHead | undefined> {
  const { screenText } = await multiplexer.capturePane(snapshot.id, HISTORY_LINE_COUNT);
  if (!normalizeScreen(screenText).endsWith(normalizeScreen(snapshot.screenText))) return undefined;
  const { prompt } = readAgentState({ ...snapshot, screenText });
  if (!prompt) return undefined;
  const { subject, text, detail, isDetailTruncated, description, preview } = prompt;
  return { subject, text, detail, isDetailTruncated, description, preview };
}
