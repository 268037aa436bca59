import type { TerminalSize } from '../../src/services/ssh/SshTransport';
import type { AgentMode, AgentStatus, SupportedAgent } from '../../src/types/agent';
import { ListenerSet } from '../fakes/ListenerSet';
import type {
  AgentEvent,
  AgentInput,
  AgentProfile,
  AgentRequest,
  AgentState,
  Dialog,
  RequestOutcome,
} from './agentTypes';
import { claudeCodeProfile } from './claudeCode/claudeCodeProfile';
import { codexProfile } from './codex/codexProfile';
import { type AgentEnvironment, Conversation } from './Conversation';
import { InputBox } from './InputBox';
import { InputDecoder, isKey } from './InputDecoder';

const PROFILES = { 'claude-code': claudeCodeProfile, codex: codexProfile };

export interface AgentOptions {
  agent: SupportedAgent;
  directory: string;
  title?: string;
  mode?: AgentMode;
}

interface OpenRequest {
  callId: string;
  request: AgentRequest;
  dialog: Dialog;
}

/** Claude Code or Codex as a state machine with no timers: input in, screens and records out. */
export class SimulatedAgent {
  readonly kind: SupportedAgent;
  readonly profile: AgentProfile;
  readonly state: AgentState;
  readonly conversation: Conversation;
  readonly eventListeners = new ListenerSet<[AgentEvent]>();
  readonly changeListeners = new ListenerSet();
  private readonly decoder = new InputDecoder();
  private readonly inputBox: InputBox;
  /** The first request is on screen. */
  private blockingRequests: OpenRequest[] = [];
  private asyncRequest?: OpenRequest;
  /** A menu that the user opened, or the dialog of `asyncRequest` while it has the focus. */
  private menu?: Dialog;
  private hasExited = false;

  constructor(
    { agent, directory, title, mode = 'Manual' }: AgentOptions,
    private readonly environment: AgentEnvironment,
  ) {
    this.kind = agent;
    this.profile = PROFILES[agent];
    this.state = {
      homeDirectory: environment.homeDirectory,
      directory,
      title,
      mode,
      sessionId: environment.createUuid(),
      sessionStartedAt: environment.getTime(),
    };
    this.conversation = new Conversation(this.profile, this.state, environment);
    this.inputBox = new InputBox(environment.readPngFile);
  }

  getOpenRequest(): AgentRequest | undefined {
    return (this.blockingRequests[0] ?? this.asyncRequest)?.request;
  }

  getStatus(): AgentStatus {
    if (this.hasExited) return 'exited';
    if (this.getOpenRequest()) return 'blocked';
    return this.state.turnStartedAt === undefined ? 'idle' : 'working';
  }

  getTitle(): string | undefined {
    return this.profile.formatTitle(this.state, this.getOpenRequest());
  }

  /** Replaces any open dialog, as if someone had answered it on the host. */
  showPrompt(request: AgentRequest): void {
    this.closeBlockingRequests();
    this.queuePrompt(request);
  }

  /** Shows `request` as soon as the open dialogs are answered. */
  queuePrompt(request: AgentRequest): void {
    const dialog = this.profile.createDialog(request, this.state);
    const openRequest = { callId: this.environment.createUuid(), request, dialog };
    if (request.type === 'asyncQuestion') this.setAsyncRequest(openRequest);
    else this.blockingRequests.push(openRequest);
    if (request.type !== 'trust') {
      this.startTurn();
      this.conversation.append({ type: 'call', callId: openRequest.callId, request });
    }
    this.changeListeners.emit();
  }

  setWorking(): void {
    this.closeBlockingRequests();
    this.startTurn();
    this.changeListeners.emit();
  }

  /** Ends the turn, with `replyText` as its last message. */
  setIdle(replyText?: string): void {
    this.closeBlockingRequests();
    if (replyText) this.conversation.append({ type: 'agent', text: replyText });
    if (this.state.turnStartedAt !== undefined) this.conversation.append({ type: 'turnEnd' });
    this.endTurn();
    this.changeListeners.emit();
  }

  exit(): void {
    this.hasExited = true;
    this.eventListeners.emit({ type: 'exited' });
  }

  write(data: string): void {
    for (const input of this.decoder.decode(data)) {
      if (!this.hasExited) this.handleInput(input);
    }
    this.changeListeners.emit();
  }

  /** The last `rowCount` rows are visible; a tall dialog of Claude Code reaches into history. */
  render({ columnCount, rowCount }: TerminalSize): string[] {
    const { profile, state } = this;
    const blockingDialog = this.blockingRequests[0]?.dialog;
    const spinnerRows =
      state.turnStartedAt === undefined || blockingDialog
        ? []
        : ['', profile.renderSpinner(this.environment.getTime() - state.turnStartedAt)];
    const topRows = [...this.conversation.render(columnCount, rowCount), ...spinnerRows];
    const bottomRows =
      (blockingDialog ?? this.menu)?.render(columnCount) ??
      profile.renderInputArea(state, this.inputBox.getDisplayText(), columnCount);
    const freeRowCount = profile.usesAlternateScreen
      ? rowCount - topRows.length - bottomRows.length
      : 0;
    const rows = [...topRows, ...Array<string>(Math.max(0, freeRowCount)).fill(''), ...bottomRows];
    return rows
      .slice(profile.usesAlternateScreen ? -rowCount : 0)
      .map((row) => row.slice(0, columnCount).trimEnd());
  }

  private handleInput(input: AgentInput): void {
    const [blockingRequest] = this.blockingRequests;
    const dialog = blockingRequest?.dialog ?? this.menu;
    if (!dialog) return this.handleInputBoxInput(input);
    const outcome = dialog.handleInput(input);
    if (!outcome) return;
    if (blockingRequest) this.blockingRequests.shift();
    else this.menu = undefined;
    const openRequest = blockingRequest ?? this.asyncRequest;
    if (openRequest && outcome.type !== 'dismissed') this.resolveRequest(openRequest, outcome);
  }

  private handleInputBoxInput(input: AgentInput): void {
    if (isKey(input, 'Enter')) {
      if (!this.inputBox.acceptCompletion()) this.submitDraft();
    } else if (isKey(input, 'ShiftLeft')) {
      this.menu = this.asyncRequest?.dialog;
    } else if (isKey(input, 'ShiftTab')) {
      this.state.mode = this.profile.getNextMode(this.state);
      this.eventListeners.emit({ type: 'modeChanged', mode: this.state.mode });
    } else if (isKey(input, 'Escape', 'CtrlC') && this.state.turnStartedAt !== undefined) {
      this.conversation.append({ type: 'interrupt' });
      this.endTurn();
      this.eventListeners.emit({ type: 'interrupted' });
    } else if (isKey(input, 'CtrlC')) {
      this.inputBox.clear();
    } else {
      this.inputBox.handleInput(input);
    }
  }

  private submitDraft(): void {
    const { text, images } = this.inputBox;
    if (!text.trim()) return;
    this.inputBox.clear();
    if (text.startsWith('/')) return this.runSlashCommand(text.trim());
    if (text.startsWith('!')) return this.eventListeners.emit({ type: 'shellCommand', text });
    const isDuringTurn = this.state.turnStartedAt !== undefined;
    this.conversation.append({ type: 'user', text: text.trim(), images, isDuringTurn });
    this.setAsyncRequest(undefined);
    this.startTurn();
    this.eventListeners.emit({
      type: 'message',
      text: text.replace(/\[Image #\d+\] /g, '').trim(),
      imagePaths: images.map((image) => image.path),
    });
  }

  private runSlashCommand(text: string): void {
    if (text === '/clear') {
      this.endTurn();
      this.conversation.clear();
    }
    this.conversation.append({ type: 'slashCommand', text });
    if (text === '/model') this.menu = this.profile.createModelMenu();
    this.eventListeners.emit({ type: 'slashCommand', text });
    if (text === '/exit' || text === '/quit') this.exit();
  }

  private resolveRequest({ callId, request }: OpenRequest, outcome: RequestOutcome): void {
    const isDenied = outcome.type === 'denied';
    if (request.type === 'asyncQuestion') this.setAsyncRequest(undefined);
    if (request.type !== 'trust')
      this.conversation.append({ type: 'result', callId, request, outcome });
    if (outcome.type === 'approved' && outcome.mode) this.state.mode = outcome.mode;
    const continuesAfterDenial = this.kind === 'codex' && request.type === 'tool';
    if (isDenied && !outcome.text && !continuesAfterDenial) this.endTurn();
    this.eventListeners.emit({ ...outcome, request });
    if (isDenied && request.type === 'trust') this.exit();
  }

  private closeBlockingRequests(): void {
    for (const { callId, request } of this.blockingRequests.splice(0)) {
      if (request.type === 'trust') continue;
      this.conversation.append({ type: 'result', callId, request, outcome: { type: 'approved' } });
    }
  }

  private setAsyncRequest(openRequest: OpenRequest | undefined): void {
    if (this.menu === this.asyncRequest?.dialog) this.menu = undefined;
    this.asyncRequest = openRequest;
    const request = openRequest?.request;
    this.state.asyncQuestion = request?.type === 'asyncQuestion' ? request.question : undefined;
  }

  private startTurn(): void {
    this.state.turnStartedAt ??= this.environment.getTime();
  }

  private endTurn(): void {
    this.state.turnStartedAt = undefined;
    this.setAsyncRequest(undefined);
  }
}
