import type { SupportedAgent } from '../../../types/agent';
import { claudeCodeTranscriptFormat } from '../claudeCode/transcript/transcriptFormat';
import { codexTranscriptFormat } from '../codex/transcript/transcriptFormat';
import type { TranscriptFormat } from './TranscriptFormat';

const TRANSCRIPT_FORMATS: Record<SupportedAgent, TranscriptFormat> = {
  'claude-code': claudeCodeTranscriptFormat,
  codex: codexTranscriptFormat,
};

export function getTranscriptFormat(agent: SupportedAgent): TranscriptFormat {
  return TRANSCRIPT_FORMATS[agent];
}
