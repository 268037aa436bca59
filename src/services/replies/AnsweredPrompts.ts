import type { PaneKey } from '../../types/pane';
import type { SessionContext } from '../session/SessionContext';

/**
 * Far longer than a double tap or a redraw. A prompt that still shows after it either lost its
 * key or is an identical one that followed at once, and needs an answer in both cases.
 */
const ANSWERED_TIMEOUT_MS = 3000;

/** The prompts that have been answered and are still in the session's state. */
export class AnsweredPrompts {
  private readonly disposers = new Map<string, () => void>();

  constructor(
    private readonly context: SessionContext,
    private readonly onChange: (promptIds: string[]) => void,
  ) {}

  has(promptId: string): boolean {
    return this.disposers.has(promptId);
  }

  add(paneKey: PaneKey, promptId: string): void {
    if (this.isGone(paneKey, promptId)) return;
    const unsubscribe = this.context.subscribe(() => {
      if (this.isGone(paneKey, promptId)) this.delete(promptId);
    });
    const timer = setTimeout(() => {
      void this.context.refresh().then(() => this.delete(promptId));
    }, ANSWERED_TIMEOUT_MS);
    this.disposers.set(promptId, () => {
      unsubscribe();
      clearTimeout(timer);
    });
    this.onChange([...this.disposers.keys()]);
  }

  clear(): void {
    [...this.disposers.keys()].forEach((promptId) => this.delete(promptId));
  }

  private isGone(paneKey: PaneKey, promptId: string): boolean {
    const target = this.context.isClosed() ? 'closed' : this.context.getPaneTarget(paneKey);
    return target === 'closed' || (target !== 'unavailable' && target.pane.prompt?.id !== promptId);
  }

  private delete(promptId: string): void {
    this.disposers.get(promptId)?.();
    if (this.disposers.delete(promptId)) this.onChange([...this.disposers.keys()]);
  }
}
