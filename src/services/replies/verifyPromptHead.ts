import { readPromptHead } from '../session/readPromptHead';
import type { PaneWriter } from './PaneWriter';
import { ReplyRejectedError } from './replyErrors';

/**
 * The host's guard covers only the screen. If the user also saw lines from above it, this reads
 * them again and rejects the reply unless they are unchanged.
 */
export async function verifyPromptHead({ target, screen }: PaneWriter): Promise<void> {
  const shownPrompt = target.pane.prompt;
  const isShownPrompt = (prompt: { text: string; detail?: string } | undefined) =>
    prompt?.text === shownPrompt?.text && prompt?.detail === shownPrompt?.detail;
  if (!screen.prompt?.isDetailTruncated || isShownPrompt(screen.prompt)) return;

  const promptHead = await readPromptHead(target.multiplexer, target.snapshot);
  if (!isShownPrompt(promptHead)) throw new ReplyRejectedError('promptChanged');
}
