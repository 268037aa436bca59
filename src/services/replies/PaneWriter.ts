import type { SupportedAgent } from '../../types/agent';
import type { AgentScreen } from '../../types/agentScreen';
import type { PaneInput, WriteGuard } from '../../types/paneWrite';
import { getAgentDefinition } from '../agents/agentRegistry';
import { parseAgentScreen } from '../agents/parseAgentScreen';
import { createNonce } from '../common/createNonce';
import { sleep } from '../common/sleep';
import type { PaneTarget } from '../session/SessionContext';
import { hasSshErrorCode } from '../ssh/SshError';
import { ReplyRejectedError, WriteInterruptedError } from './replyErrors';

/** After a longer pause, as when iOS froze the app, the box may hold someone else's text. */
const MAX_PASTE_AGE_MS = 10_000;
const REDRAW_POLL_INTERVAL_MS = 50;
const REDRAW_TIMEOUT_MS = 4000;

export interface ReplyStep {
  input: PaneInput;
  /** True for the input that submits the reply. */
  isFinal: boolean;
}

/** The guarded writes of one reply. Each write expects the token that the one before it stored. */
export class PaneWriter {
  /** Starts as the screen of the snapshot that the user saw. */
  screen: AgentScreen;
  private replyToken: string;
  private lastPasteTime?: number;

  constructor(
    readonly target: PaneTarget,
    readonly agent: SupportedAgent,
  ) {
    const { screenText, terminalTitle, replyToken } = target.snapshot;
    this.screen = parseAgentScreen(agent, screenText, terminalTitle);
    this.replyToken = replyToken;
  }

  /** Reads the screen again, and returns the pane's current reply token. */
  async captureScreen(): Promise<string> {
    const { multiplexer, snapshot } = this.target;
    const { screenText, replyToken } = await multiplexer.capturePane(snapshot.id);
    this.screen = parseAgentScreen(this.agent, screenText, snapshot.terminalTitle);
    return replyToken;
  }

  /**
   * Starts a reply that answers no prompt, and so does not depend on the snapshot, which can
   * predate this device's previous reply. Returns the text in the input box.
   */
  async readInputBox(): Promise<string> {
    this.replyToken = await this.captureScreen();
    return this.getInputText();
  }

  /** Throws unless the latest screen shows the input box. */
  getInputText(): string {
    if (this.screen.inputText === undefined) throw new ReplyRejectedError('inputBoxUnavailable');
    return this.screen.inputText;
  }

  /** Returns false if no capture satisfies `predicate` within `timeoutMs`. */
  async waitForScreen(
    predicate: (screen: AgentScreen) => boolean,
    timeoutMs = REDRAW_TIMEOUT_MS,
  ): Promise<boolean> {
    const deadline = Date.now() + timeoutMs;
    do {
      await sleep(REDRAW_POLL_INTERVAL_MS);
      await this.captureScreen();
      if (predicate(this.screen)) return true;
    } while (Date.now() < deadline);
    return false;
  }

  /** Returns false, with nothing written, if the screen does not satisfy `guard`. */
  async write(guard: WriteGuard, { input, isFinal }: ReplyStep): Promise<boolean> {
    const { multiplexer, snapshot } = this.target;
    const tokens = { expectedToken: this.replyToken, newToken: createNonce() };
    const outcome = await multiplexer
      .writeToPane(snapshot.id, { guard, input }, tokens)
      .catch((error: unknown) => {
        throw hasSshErrorCode(error, 'notStarted')
          ? new ReplyRejectedError('disconnected')
          : new WriteInterruptedError(tokens, isFinal);
      });
    if (outcome === 'conflict') throw new ReplyRejectedError('conflict');
    if (outcome === 'screenChanged') return false;
    this.replyToken = tokens.newToken;
    return true;
  }

  async writeToInputBox(step: ReplyStep): Promise<void> {
    if (this.lastPasteTime !== undefined && Date.now() - this.lastPasteTime > MAX_PASTE_AGE_MS) {
      throw new ReplyRejectedError('disconnected');
    }
    if (step.input.type === 'paste') this.lastPasteTime = Date.now();
    const isWritten = await this.write(getAgentDefinition(this.agent).inputBoxGuard, step);
    if (!isWritten) throw new ReplyRejectedError('inputBoxUnavailable');
  }
}
