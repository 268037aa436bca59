import type { AgentMode } from '../../src/types/agent';

export type ToolCall =
  | {
      type: 'command';
      command: string;
      description?: string;
      output?: string;
      /** The number of rows in Claude Code's dialog. The default is 3. */
      optionCount?: 2 | 3 | 4;
    }
  | { type: 'edit'; path: string; oldText: string; newText: string }
  | { type: 'create'; path: string; content: string }
  | { type: 'read'; path: string; content?: string }
  | {
      type: 'tool';
      serverName: string;
      toolName: string;
      input: Record<string, string>;
      output?: string;
    };

export interface Question {
  header: string;
  text: string;
  options: { label: string; description?: string }[];
  /** Claude Code only. */
  isMultiSelect?: boolean;
}

export type AgentRequest =
  | ToolCall
  | { type: 'questions'; questions: Question[] }
  /** Codex only: the turn continues while the question is open. */
  | { type: 'asyncQuestion'; question: Question }
  | { type: 'plan'; plan: string }
  | { type: 'trust' }
  /** A dialog in a layout that neither agent is known to draw. Enter accepts it. */
  | { type: 'unrecognized'; text: string };

export type RequestOutcome =
  | {
      type: 'approved';
      optionLabel?: string;
      /** The option also granted a lasting permission. */
      isLasting?: boolean;
      mode?: AgentMode;
      text?: string;
    }
  | { type: 'denied'; optionLabel?: string; text?: string }
  /** One entry per question. The labels of a multi-select answer are joined with `, `. */
  | { type: 'answered'; answers: string[] };

/** `dismissed` closes a menu or unfocuses a question without answering anything. */
export type DialogOutcome = RequestOutcome | { type: 'dismissed' };

export type AgentEvent =
  | (RequestOutcome & { request: AgentRequest })
  /** `text` is trimmed and has no image placeholders. */
  | { type: 'message'; text: string; imagePaths: string[] }
  | { type: 'slashCommand'; text: string }
  | { type: 'shellCommand'; text: string }
  | { type: 'modeChanged'; mode: AgentMode }
  | { type: 'interrupted' }
  | { type: 'exited' };

export interface AttachedImage {
  path: string;
  base64Data: string;
}

export type ConversationEntry =
  | { type: 'user'; text: string; images?: AttachedImage[]; isDuringTurn?: boolean }
  | { type: 'agent'; text: string }
  | { type: 'call'; callId: string; request: AgentRequest }
  | { type: 'result'; callId: string; request: AgentRequest; outcome: RequestOutcome }
  | { type: 'slashCommand'; text: string }
  | { type: 'interrupt' }
  | { type: 'turnEnd' };

export type AgentInput =
  | { type: 'key'; key: InputKey }
  /** A run of printable characters that arrived together. */
  | { type: 'text'; text: string }
  | { type: 'paste'; text: string };

export type InputKey =
  | 'Enter'
  | 'Escape'
  | 'Tab'
  | 'ShiftTab'
  | 'Backspace'
  | 'Up'
  | 'Down'
  | 'Left'
  | 'Right'
  | 'ShiftLeft'
  | 'ShiftRight'
  | 'CtrlC'
  | 'CtrlD'
  | 'CtrlL'
  | 'CtrlU';

export interface Dialog {
  /** Returns the outcome once `input` closes the dialog. */
  handleInput(input: AgentInput): DialogOutcome | undefined;
  render(columnCount: number): string[];
}

/** The state of an agent that its screen and its transcript records depend on. */
export interface AgentState {
  homeDirectory: string;
  directory: string;
  title?: string;
  sessionId: string;
  sessionStartedAt: number;
  mode: AgentMode;
  /** Defined while a turn runs. */
  turnStartedAt?: number;
  asyncQuestion?: Question;
}

export interface RecordContext extends AgentState {
  time: number;
  /** False until the session has written its first record. */
  hasTranscript: boolean;
  createUuid(): string;
}

/** Everything that differs between the simulated agents. */
export interface AgentProfile {
  processName: string;
  usesAlternateScreen: boolean;
  /** Returns the mode after Shift-Tab. */
  getNextMode(state: AgentState): AgentMode;
  createDialog(request: AgentRequest, state: AgentState): Dialog;
  createModelMenu(): Dialog;
  renderBanner(state: AgentState): string[];
  renderEntry(entry: ConversationEntry, columnCount: number): string[];
  renderSpinner(elapsedMs: number): string;
  renderInputArea(state: AgentState, draftText: string, columnCount: number): string[];
  /** Returns undefined while the agent has set no terminal title. */
  formatTitle(state: AgentState, openRequest: AgentRequest | undefined): string | undefined;
  getTranscriptPath(state: AgentState): string;
  createRecords(entry: ConversationEntry, context: RecordContext): object[];
}
