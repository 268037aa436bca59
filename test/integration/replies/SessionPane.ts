import type { Multiplexer } from '../../../src/services/multiplexers/Multiplexer';
import type { HostSession } from '../../../src/services/session/HostSession';
import type { AgentPrompt, PromptResponse } from '../../../src/types/agent';
import type { Pane } from '../../../src/types/pane';
import type { ImageAttachment, ReplyResult } from '../../../src/types/reply';
import { waitUntil } from '../../support/waitUntil';

/** One pane of a session, with the actions that its card and its composer offer. */
export class SessionPane {
  constructor(
    private readonly session: HostSession,
    private readonly paneId: string,
  ) {}

  waitFor(predicate: (pane: Pane) => unknown = () => true): Promise<Pane> {
    return waitUntil(() => {
      const { panes, isStale } = this.session.store.getState();
      const pane = Object.values(panes).find(({ id }) => id === this.paneId);
      return !isStale && pane && Boolean(predicate(pane)) && pane;
    });
  }

  waitForInputBox(): Promise<Pane> {
    return this.waitFor(({ hasInputBox, prompt }) => hasInputBox && !prompt);
  }

  /** Waits for a prompt whose chips are enabled. */
  async waitForPrompt(
    predicate: (prompt: AgentPrompt) => unknown = () => true,
  ): Promise<AgentPrompt> {
    const isAnswerable = (prompt: AgentPrompt) =>
      prompt.subject !== 'unrecognized' &&
      !this.session.replies.store.getState().answeredPromptIds.includes(prompt.id);
    const { prompt } = await this.waitFor(
      (pane) => pane.prompt && isAnswerable(pane.prompt) && predicate(pane.prompt),
    );
    return prompt as AgentPrompt;
  }

  async getMultiplexer(): Promise<Multiplexer> {
    const target = this.session.getPaneTarget((await this.waitFor()).key);
    if (typeof target === 'string') throw new Error(`Pane ${this.paneId} is ${target}`);
    return target.multiplexer;
  }

  /** Runs `action` just before the multiplexer sends the write with the given 1-based number. */
  async runBeforeWrite(writeNumber: number, action: () => Promise<unknown>): Promise<void> {
    const multiplexer = await this.getMultiplexer();
    const writeToPane = multiplexer.writeToPane.bind(multiplexer);
    let writeCount = 0;
    jest.spyOn(multiplexer, 'writeToPane').mockImplementation(async (...args) => {
      writeCount += 1;
      if (writeCount === writeNumber) await action();
      return writeToPane(...args);
    });
  }

  async sendResponse(response: PromptResponse): Promise<ReplyResult> {
    const prompt = await this.waitForPrompt();
    const { key } = await this.waitFor();
    return this.session.replies.sendPromptResponse(key, prompt.id, response);
  }

  async chooseOption(label: string | RegExp): Promise<ReplyResult> {
    const { options } = await this.waitForPrompt();
    const optionIndex = options.findIndex((option) => option.label.match(label));
    return this.sendResponse({ type: 'option', optionIndex });
  }

  async sendText(text: string, images: ImageAttachment[] = []): Promise<ReplyResult> {
    const { key, prompt } = await this.waitFor();
    return this.session.replies.sendMessage(key, { text, images }, { promptId: prompt?.id });
  }
}
