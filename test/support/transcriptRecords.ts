import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { SupportedAgent } from '../../src/types/agent';

interface TranscriptRecording {
  agent: SupportedAgent;
  fileName: string;
  text: string;
}

function getRecordingDirectory(agent: SupportedAgent): string {
  return join(__dirname, '../recordings', agent, 'transcripts');
}

export function readTranscriptRecording(agent: SupportedAgent, fileName: string): string {
  return readFileSync(join(getRecordingDirectory(agent), fileName), 'utf8');
}

export function listTranscriptRecordings(): TranscriptRecording[] {
  return (['claude-code', 'codex'] as const).flatMap((agent) =>
    readdirSync(getRecordingDirectory(agent)).map((fileName) => ({
      agent,
      fileName,
      text: readTranscriptRecording(agent, fileName),
    })),
  );
}

export function formatRecords(...records: object[]): string {
  return records.map((record) => `${JSON.stringify(record)}\n`).join('');
}

export function createClaudeUserRecord(content: unknown, fields: object = {}): object {
  return { type: 'user', message: { role: 'user', content }, ...fields };
}

export function formatClaudePrompts(...texts: string[]): string {
  return formatRecords(...texts.map((text) => createClaudeUserRecord(text)));
}

export function createClaudeTextRecord(text: string, fields: object = {}): object {
  return { type: 'assistant', message: { content: [{ type: 'text', text }] }, ...fields };
}

export function createClaudeCallRecord(name: string, input: object, id = 'call'): object {
  return { type: 'assistant', message: { content: [{ type: 'tool_use', id, name, input }] } };
}

export function createClaudeResultRecord(block: object, fields: object = {}): object {
  return createClaudeUserRecord([{ type: 'tool_result', tool_use_id: 'call', ...block }], fields);
}

export function createClaudeQueueRecord(operation: string, content?: string): object {
  return { type: 'queue-operation', operation, content };
}

export function createCodexItemRecord(item: object): object {
  return { type: 'event_msg', payload: { type: 'item_completed', item } };
}

export function createCodexMessageRecord(
  type: 'UserMessage' | 'AgentMessage',
  text: string,
): object {
  return createCodexItemRecord({ type, content: [{ type: 'text', text }] });
}
