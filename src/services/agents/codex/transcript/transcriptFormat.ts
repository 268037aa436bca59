import { parseJson } from '../../../common/parseJson';
import {
  COMPACTION_NOTICE,
  INTERRUPT_NOTICE,
  type TranscriptEvent,
  type TranscriptFormat,
} from '../../transcripts/TranscriptFormat';
import {
  type JsonObject,
  readArray,
  readContentText,
  readObject,
  readObjects,
  readString,
} from '../../transcripts/jsonValues';
import {
  createSummary,
  createTextEvents,
  createUserEvents,
  readTag,
} from '../../transcripts/recordText';
import { parseCallOutput, parseModelCall } from './parseModelCall';
import { parseCommandRun, parseFileChange, parseMcpRun } from './parseToolRun';

const QUESTION_REPLY_TAG = 'send_user_message_question_reply';

/** Codex 0.183 records items, named in PascalCase; 0.128 records events, named in snake_case. */
export const CODEX_MESSAGE_TYPES = ['UserMessage', 'user_message', 'AgentMessage', 'agent_message'];

const TOOL_OUTPUT_TYPES = [
  'CommandExecution',
  'exec_command_end',
  'McpToolCall',
  'function_call_output',
  'custom_tool_call_output',
];

export const codexTranscriptFormat: TranscriptFormat = {
  recordTypes: [
    ...CODEX_MESSAGE_TYPES,
    ...TOOL_OUTPUT_TYPES,
    'FileChange',
    'Plan',
    'WebSearch',
    'ContextCompaction',
    'context_compacted',
    'function_call',
    'custom_tool_call',
    'task_complete',
    'turn_aborted',
    'error',
  ],
  toolOutputTypes: TOOL_OUTPUT_TYPES,
  parseRecord,
};

function parseRecord(record: JsonObject, directory: string): TranscriptEvent[] {
  const payload = readObject(record.payload);
  if (record.type === 'event_msg') return parseEvent(payload, directory);
  if (record.type !== 'response_item') return [];
  // A response item of type `message` repeats an event or holds instructions.
  switch (payload.type) {
    case 'function_call':
    case 'custom_tool_call':
      return parseModelCall(payload, directory);
    case 'function_call_output':
    case 'custom_tool_call_output':
      return [parseCallOutput(payload)];
    default:
      return [];
  }
}

function parseEvent(event: JsonObject, directory: string): TranscriptEvent[] {
  switch (event.type) {
    case 'item_completed':
      return parseItem(readObject(event.item), directory);
    case 'user_message': {
      const imageCount = readArray(event.images).length + readArray(event.local_images).length;
      return parseUserText(readString(event.message), imageCount);
    }
    case 'agent_message':
      return createTextEvents('agentMessage', readString(event.message));
    case 'exec_command_end':
      return [parseCommandRun(readString(event.call_id), event)];
    case 'context_compacted':
      return [{ type: 'notice', text: COMPACTION_NOTICE }];
    case 'error':
      return createTextEvents('notice', readString(event.message));
    case 'turn_aborted':
      return [{ type: 'notice', text: INTERRUPT_NOTICE }, { type: 'turnEnd' }];
    case 'task_complete': {
      const errorText = readString(readObject(event.error).message);
      return [...createTextEvents('notice', errorText), { type: 'turnEnd' }];
    }
    default:
      return [];
  }
}

function parseItem(item: JsonObject, directory: string): TranscriptEvent[] {
  const callId = readString(item.id);
  switch (item.type) {
    case 'UserMessage': {
      const images = readObjects(item.content).filter(({ type }) =>
        readString(type).endsWith('image'),
      );
      return parseUserText(readContentText(item.content), images.length);
    }
    case 'AgentMessage':
      return createTextEvents('agentMessage', readContentText(item.content));
    case 'CommandExecution':
      return [parseCommandRun(callId, item)];
    case 'FileChange':
      return [parseFileChange(callId, item, directory)];
    case 'McpToolCall':
      return [parseMcpRun(callId, item)];
    case 'WebSearch': {
      const call = {
        category: 'web',
        text: createSummary(`Search ${readString(item.query)}`),
      } as const;
      return [{ type: 'toolRun', callId, call, result: { status: 'succeeded' } }];
    }
    case 'Plan': {
      const call = { category: 'plan', text: 'Plan', input: readString(item.text) } as const;
      return [
        { type: 'toolCall', callId, call },
        { type: 'toolResult', callId, result: { status: 'succeeded' } },
      ];
    }
    case 'ContextCompaction':
      return [{ type: 'notice', text: COMPACTION_NOTICE }];
    default:
      return [];
  }
}

/** The answers to a question that was asked during a turn arrive as JSON in a user message. */
function parseUserText(text: string, imageCount: number): TranscriptEvent[] {
  const replies = readObjects(parseJson(readTag(text, QUESTION_REPLY_TAG) ?? ''));
  if (replies.length === 0) return createUserEvents(text, imageCount);
  return replies.flatMap((reply) => createUserEvents(readString(reply.answer), 0));
}
