import type { SupportedAgent } from '../../types/agent';
import type { ChatMessage } from '../../types/chat';
import { Transcript } from './transcripts/Transcript';

/** Parses a whole JSONL transcript. Lines that are incomplete, invalid or unknown are skipped. */
export function parseTranscript(agent: SupportedAgent, jsonlText: string): ChatMessage[] {
  const transcript = new Transcript(agent);
  transcript.appendLines(jsonlText.split('\n').map((json, position) => ({ position, json })));
  return transcript.getConversation().messages;
}
