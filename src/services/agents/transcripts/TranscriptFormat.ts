import type { ToolCall, ToolResult } from '../../../types/chat';
import type { JsonObject } from './jsonValues';

/** Ends a string that the host shortened. */
export const TRUNCATION_MARKER = '… [truncated]';

export const INTERRUPT_NOTICE = 'Interrupted';
export const COMPACTION_NOTICE = 'Conversation compacted';

/** What a record means, independent of the agent and of the records around it. */
export type TranscriptEvent =
  | { type: 'userMessage'; text: string; imageCount: number }
  | { type: 'agentMessage'; text: string }
  | { type: 'notice'; text: string }
  /** `isScript` marks a call that only runs other tools, which then report a `toolRun`. */
  | { type: 'toolCall'; callId: string; call: ToolCall; isScript?: boolean }
  | { type: 'toolResult'; callId: string; result: ToolResult }
  /** A finished call, which takes precedence over the `toolCall` and `toolResult` of its id. */
  | { type: 'toolRun'; callId: string; call: ToolCall; result: ToolResult }
  | { type: 'turnEnd' }
  | { type: 'enqueue'; text: string }
  /** Removes the queued message that has `text`, or else the oldest. */
  | { type: 'dequeue'; text?: string }
  | { type: 'clearQueue' };

export interface TranscriptFormat {
  /** A record is used only if it holds one of these values in a `type` or `subtype` field. */
  recordTypes: readonly string[];
  /** The types that mark a record as tool output, which the host shortens more than messages. */
  toolOutputTypes: readonly string[];
  /** `directory` stands in for a working directory that the record does not name. */
  parseRecord(record: JsonObject, directory: string): TranscriptEvent[];
}
