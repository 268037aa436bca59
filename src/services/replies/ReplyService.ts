import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PromptResponse } from '../../types/agent';
import type { PaneKey } from '../../types/pane';
import type { Draft, ReplyRejectionReason, ReplyResult } from '../../types/reply';
import { getAgentDefinition, isSupportedAgent } from '../agents/agentRegistry';
import type { SessionContext } from '../session/SessionContext';
import { SshError } from '../ssh/SshError';
import { AnsweredPrompts } from './AnsweredPrompts';
import { answerPrompt } from './answerPrompt';
import { MessageSender } from './MessageSender';
import { PaneWriter } from './PaneWriter';
import { createKeyStep, planResponseStep } from './planPromptStep';
import { ReplyRejectedError, WriteInterruptedError } from './replyErrors';
import { isReplyTooLong, normalizeReplyText } from './replyText';
import { resolveInterruptedWrite } from './resolveInterruptedWrite';
import { verifyPromptHead } from './verifyPromptHead';

/** A second Escape soon after the first opens the agent's menu for rewinding the conversation. */
const MIN_INTERRUPT_INTERVAL_MS = 1500;
const MODE_REDRAW_TIMEOUT_MS = 1000;

export interface ReplyState {
  pendingPaneKeys: PaneKey[];
  answeredPromptIds: string[];
}

export interface MessageOptions {
  /** The prompt that the user saw while sending. */
  promptId?: string;
  onUploadProgress?: (fraction: number) => void;
}

type Operation = (writer: PaneWriter) => Promise<void>;

function createRejection(reason: ReplyRejectionReason): ReplyResult {
  return { status: 'rejected', reason };
}

/** Writes to the agents of one host, one reply per pane at a time. No method rejects. */
export class ReplyService {
  readonly store: StoreApi<ReplyState> = createStore<ReplyState>(() => ({
    pendingPaneKeys: [],
    answeredPromptIds: [],
  }));
  private readonly answeredPrompts: AnsweredPrompts;
  private readonly messageSender: MessageSender;
  private readonly unresolvedPaneKeys = new Set<PaneKey>();
  private readonly interruptTimes = new Map<PaneKey, number>();

  constructor(
    private readonly context: SessionContext,
    createUuid: () => string,
  ) {
    this.messageSender = new MessageSender(context, createUuid);
    this.answeredPrompts = new AnsweredPrompts(context, (answeredPromptIds) =>
      this.store.setState({ answeredPromptIds }),
    );
  }

  sendPromptResponse(
    paneKey: PaneKey,
    promptId: string,
    response: PromptResponse,
  ): Promise<ReplyResult> {
    return this.runReply(paneKey, promptId, async (writer) => {
      if (response.type !== 'deny') await verifyPromptHead(writer);
      await answerPrompt(writer, (state) => planResponseStep(state, response));
    });
  }

  async sendMessage(
    paneKey: PaneKey,
    draft: Draft,
    { promptId, onUploadProgress }: MessageOptions = {},
  ): Promise<ReplyResult> {
    if (isReplyTooLong(draft.text)) return createRejection('textTooLong');
    const text = normalizeReplyText(draft.text);
    // With nothing to paste, Enter would submit whatever the input box holds.
    if (text.trim() === '' && draft.images.length === 0) return { status: 'sent' };
    return this.runReply(paneKey, promptId, async (writer) => {
      if (writer.target.pane.prompt?.id !== promptId) throw new ReplyRejectedError('promptChanged');
      await this.messageSender.sendDraft(writer, { ...draft, text }, onUploadProgress);
    });
  }

  async interruptAgent(paneKey: PaneKey): Promise<ReplyResult> {
    const elapsedMs = Date.now() - (this.interruptTimes.get(paneKey) ?? -Infinity);
    if (elapsedMs < MIN_INTERRUPT_INTERVAL_MS) return { status: 'sent' };
    return this.runReply(paneKey, undefined, async (writer) => {
      await writer.readInputBox();
      this.messageSender.handleInterrupt(paneKey);
      await writer.writeToInputBox(createKeyStep('Escape', true));
      this.interruptTimes.set(paneKey, Date.now());
    });
  }

  /** Resolves once the footer shows another mode, which the refresh after the reply then reads. */
  cycleMode(paneKey: PaneKey): Promise<ReplyResult> {
    return this.runReply(paneKey, undefined, async (writer) => {
      if (!getAgentDefinition(writer.agent).hasModeButton) {
        throw new ReplyRejectedError('inputBoxUnavailable');
      }
      await writer.readInputBox();
      const previousMode = writer.screen.mode;
      await writer.writeToInputBox(createKeyStep('ShiftTab', true));
      // The key has been sent, whether or not the mode can be read back.
      await writer
        .waitForScreen(({ mode }) => mode !== previousMode, MODE_REDRAW_TIMEOUT_MS)
        .catch(() => false);
    });
  }

  dispose(): void {
    this.answeredPrompts.clear();
  }

  private async runReply(
    paneKey: PaneKey,
    promptId: string | undefined,
    operation: Operation,
  ): Promise<ReplyResult> {
    const target = this.context.getPaneTarget(paneKey);
    const staleReason = promptId === undefined ? 'inputBoxUnavailable' : 'promptChanged';
    if (target === 'unavailable') return createRejection('disconnected');
    if (target === 'closed') return createRejection(staleReason);
    if (this.isBusy(paneKey, promptId)) return createRejection('conflict');
    const { agent, agentStatus, prompt } = target.pane;
    // An agent that crashed can leave its input box on the screen of a shell.
    if (agentStatus === 'exited') return createRejection(staleReason);
    if (!isSupportedAgent(agent) || (promptId !== undefined && prompt?.id !== promptId)) {
      return createRejection(staleReason);
    }

    this.setPending(paneKey, true);
    try {
      await operation(new PaneWriter(target, agent));
      if (promptId !== undefined) this.answeredPrompts.add(paneKey, promptId);
      return { status: 'sent' };
    } catch (error) {
      if (error instanceof WriteInterruptedError)
        return this.trackUnknown(paneKey, promptId, error);
      if (error instanceof ReplyRejectedError) return createRejection(error.reason);
      // Every other failure is that of a capture.
      return createRejection(error instanceof SshError ? 'disconnected' : staleReason);
    } finally {
      void this.context.refresh();
      this.setPending(paneKey, false);
    }
  }

  private isBusy(paneKey: PaneKey, promptId: string | undefined): boolean {
    return (
      this.store.getState().pendingPaneKeys.includes(paneKey) ||
      this.unresolvedPaneKeys.has(paneKey) ||
      (promptId !== undefined && this.answeredPrompts.has(promptId))
    );
  }

  private setPending(paneKey: PaneKey, isPending: boolean): void {
    this.store.setState(({ pendingPaneKeys }) => ({
      pendingPaneKeys: isPending
        ? [...pendingPaneKeys, paneKey]
        : pendingPaneKeys.filter((key) => key !== paneKey),
    }));
  }

  /** Blocks the pane until `write` is resolved, since another reply would replace its token. */
  private trackUnknown(
    paneKey: PaneKey,
    promptId: string | undefined,
    write: WriteInterruptedError,
  ): ReplyResult {
    this.unresolvedPaneKeys.add(paneKey);
    const resolution = resolveInterruptedWrite(this.context, paneKey, write).then((result) => {
      if (promptId !== undefined && result?.status !== 'rejected') {
        this.answeredPrompts.add(paneKey, promptId);
      }
      this.unresolvedPaneKeys.delete(paneKey);
      return result;
    });
    return { status: 'unknown', resolution };
  }
}
