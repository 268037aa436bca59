import {
  COMPACTION_NOTICE,
  type TranscriptEvent,
  type TranscriptFormat,
} from '../../transcripts/TranscriptFormat';
import {
  type JsonObject,
  readContentText,
  readObject,
  readObjects,
  readString,
} from '../../transcripts/jsonValues';
import { createTextEvents } from '../../transcripts/recordText';
import { describeToolCall } from './describeToolCall';
import { parsePromptContent, parseQueueOperation } from './parsePrompt';
import { parseToolResult } from './parseToolResult';

const SYNTHETIC_FILLER_TEXT = 'No response requested.';

export const claudeCodeTranscriptFormat: TranscriptFormat = {
  recordTypes: [
    'user',
    'assistant',
    'queued_command',
    'queue-operation',
    'compact_boundary',
    'local_command',
    'turn_duration',
  ],
  toolOutputTypes: ['tool_result'],
  parseRecord,
};

function parseRecord(record: JsonObject): TranscriptEvent[] {
  if (record.isSidechain || record.isMeta || record.isCompactSummary) return [];
  switch (record.type) {
    case 'user':
      return parseUserRecord(record);
    case 'assistant':
      return parseAssistantRecord(record);
    case 'attachment':
      return parseAttachment(readObject(record.attachment));
    case 'queue-operation':
      return parseQueueOperation(record);
    case 'system':
      return parseSystemRecord(record);
    default:
      return [];
  }
}

/** Older versions write no `origin`; `parsePromptContent` recognizes their generated prompts. */
function isFromUser(record: JsonObject): boolean {
  return (
    (readObject(record.origin).kind ?? 'human') === 'human' && record.promptSource !== 'system'
  );
}

function parseUserRecord(record: JsonObject): TranscriptEvent[] {
  const { content } = readObject(record.message);
  const resultEvents = readObjects(content)
    .filter((block) => block.type === 'tool_result')
    .map((block): TranscriptEvent => ({
      type: 'toolResult',
      callId: readString(block.tool_use_id),
      result: parseToolResult(block, record),
    }));
  if (!isFromUser(record)) return resultEvents;
  // A prompt is typed only while the agent is idle, so whatever an exited process left open is over.
  const resetEvents: TranscriptEvent[] =
    record.promptSource === 'typed' ? [{ type: 'turnEnd' }, { type: 'clearQueue' }] : [];
  return [...resultEvents, ...parsePromptContent(content), ...resetEvents];
}

function parseAssistantRecord(record: JsonObject): TranscriptEvent[] {
  const { content, model } = readObject(record.message);
  if (model === '<synthetic>') {
    const text = readContentText(content);
    return text === SYNTHETIC_FILLER_TEXT ? [] : createTextEvents('notice', text);
  }
  if (typeof content === 'string') return createTextEvents('agentMessage', content);
  return readObjects(content).flatMap((block): TranscriptEvent[] => {
    if (block.type === 'text') return createTextEvents('agentMessage', readString(block.text));
    if (block.type !== 'tool_use') return [];
    const input = readObject(block.input);
    const call = describeToolCall(readString(block.name), input, readString(record.cwd));
    return [{ type: 'toolCall', callId: readString(block.id), call }];
  });
}

/** A prompt that is delivered during a turn gets this attachment and no `user` record. */
function parseAttachment(attachment: JsonObject): TranscriptEvent[] {
  const isPrompt =
    attachment.type === 'queued_command' && (attachment.commandMode ?? 'prompt') === 'prompt';
  return isPrompt && isFromUser(attachment) ? parsePromptContent(attachment.prompt) : [];
}

function parseSystemRecord(record: JsonObject): TranscriptEvent[] {
  switch (record.subtype) {
    case 'compact_boundary':
      return [{ type: 'notice', text: COMPACTION_NOTICE }];
    case 'local_command':
      return readString(record.content).startsWith('<') ? parsePromptContent(record.content) : [];
    case 'turn_duration':
      return [{ type: 'turnEnd' }];
    default:
      return [];
  }
}
