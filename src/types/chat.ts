interface BaseMessage {
  /** Derived from the record's position, so it is the same whichever page is read first. */
  id: string;
  text: string;
  /** Milliseconds since the epoch, by the host's clock. */
  at?: number;
}

export interface UserMessage extends BaseMessage {
  role: 'user';
  imageCount: number;
}

/** `text` is Markdown. */
export interface AgentMessage extends BaseMessage {
  role: 'agent';
}

/** An interrupt, a compaction, an error or the output of a slash command. */
export interface NoticeMessage extends BaseMessage {
  role: 'notice';
}

export type ToolCategory =
  | 'command'
  | 'read'
  | 'edit'
  | 'search'
  | 'web'
  | 'subagent'
  | 'tasks'
  | 'question'
  | 'plan'
  | 'other';

export type ToolStatus =
  | 'running'
  | 'succeeded'
  | 'failed'
  /** Also a call that the user interrupted: the agents record both in the same way. */
  | 'denied'
  /** The turn ended without a result. */
  | 'unfinished';

export interface Diff {
  /** Unified diff lines. A line that starts with `@@` heads a hunk or a file. */
  text: string;
  /** Undefined if the diff was truncated. */
  lineCounts?: { added: number; removed: number };
}

export interface Question {
  /** The key of the question's entry in `answers`. */
  id: string;
  text: string;
}

/** What a tool was asked to do. */
export interface ToolCall {
  category: ToolCategory;
  /** A one-line summary. */
  text: string;
  /** The whole command or arguments; for a plan, its Markdown. */
  input?: string;
  diff?: Diff;
  questions?: Question[];
}

export interface ToolResult {
  status: ToolStatus;
  output?: string;
  /** The change as it was applied, which replaces the requested one. */
  diff?: Diff;
  answers?: Record<string, string>;
  /** The text that the user gave with a denial. */
  feedback?: string;
}

export interface ToolMessage extends BaseMessage, ToolCall, ToolResult {
  role: 'tool';
}

export type ChatMessage = UserMessage | AgentMessage | ToolMessage | NoticeMessage;

/** Text from the user as the transcript first records it: a prompt, an answer or a denial's reason. */
export interface RecordedInput {
  position: number;
  text: string;
  at?: number;
}

export interface Conversation {
  messages: ChatMessage[];
  /** Prompts that the agent has accepted and will read at its next opportunity. */
  queuedMessages: UserMessage[];
  recordedInputs: RecordedInput[];
}

export interface TranscriptContent extends Conversation {
  kind: 'transcript';
  /** Differs after `/clear`, a resume of another session, or a replacement of the file. */
  transcriptId: string;
  /** The position at which the next record will be written. */
  endPosition: number;
  olderMessages: 'none' | 'available' | 'loading' | 'failed';
}

export type ChatContent =
  | { kind: 'loading' }
  | { kind: 'failed' }
  /** The session has not written a transcript yet. */
  | { kind: 'empty' }
  /** No transcript was identified; `text` holds the pane's last lines. */
  | { kind: 'capture'; text: string }
  | TranscriptContent;

export interface ChatState {
  content: ChatContent;
  isPaneClosed: boolean;
}
