import type { SupportedAgent } from '../../../types/agent';
import type { TranscriptLocator } from './TranscriptLocator';
import { claudeCodeLocator } from './claudeCodeLocator';
import { codexLocator } from './codexLocator';

const TRANSCRIPT_LOCATORS: Record<SupportedAgent, TranscriptLocator> = {
  'claude-code': claudeCodeLocator,
  codex: codexLocator,
};

export function getTranscriptLocator(agent: SupportedAgent): TranscriptLocator {
  return TRANSCRIPT_LOCATORS[agent];
}
