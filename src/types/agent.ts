/** An agent whose screens and transcripts the app can parse. */
export type SupportedAgent = 'claude-code' | 'codex';

/** `other` is an agent that a multiplexer reports and the app has no parser for. */
export type AgentKind = SupportedAgent | 'other' | 'none';

export type AgentStatus = 'idle' | 'working' | 'blocked' | 'exited';

export type AgentMode = 'Manual' | 'Edits' | 'Plan' | 'Auto' | 'Bypass';

export type PromptSubject =
  | 'command'
  | 'edit'
  | 'create'
  | 'read'
  | 'tool'
  | 'question'
  | 'review'
  | 'plan'
  | 'trust'
  /** A dialog that no parser understands: `detail` holds the last screen lines, with no options. */
  | 'unrecognized';

export type PromptOptionRole =
  /** The one-time approval of a permission prompt. */
  | 'approve'
  | 'deny'
  /** Grants a lasting permission or changes the mode, in a permission prompt. */
  | 'grant'
  | 'choice'
  /** A row that takes typed text. It is answered from the composer and gets no chip. */
  | 'text';

export interface PromptOption {
  label: string;
  description?: string;
  role: PromptOptionRole;
  /** Defined for the rows of a multi-select question only. */
  isChecked?: boolean;
}

/** What a prompt shows, independent of the pane's width and of the cursor position. */
export interface PromptContent {
  kind: 'question' | 'permission';
  subject: PromptSubject;
  text: string;
  /** The exact command, file path or reviewed answers. */
  detail?: string;
  /** True if the screen does not show the whole of `detail`. */
  isDetailTruncated: boolean;
  /** The agent's own explanation of the request. */
  description?: string;
  /** The diff or file content that an edit or create prompt shows. */
  preview?: string;
  /** The rows that the screen shows, in order. */
  options: PromptOption[];
  isMultiSelect: boolean;
  /** Progress through a prompt that has several questions. */
  questionProgress?: { answeredCount: number; totalCount: number };
  /** How a message typed while this prompt is open reaches the agent. */
  textDelivery: 'answer' | 'denyThenMessage' | 'unsupported';
}

export interface AgentPrompt extends PromptContent {
  /** Unique per occurrence; stable while the same prompt stays on screen. */
  id: string;
  /** Milliseconds since the epoch. */
  detectedAt: number;
}

export type PromptResponse =
  | { type: 'approve' }
  | { type: 'deny' }
  | { type: 'option'; optionIndex: number }
  /** The complete set of rows to leave checked in a multi-select question. */
  | { type: 'selection'; optionIndexes: number[] };
