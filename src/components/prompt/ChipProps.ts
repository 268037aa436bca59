import type { AgentPrompt, PromptResponse } from '../../types/agent';

export interface ChipProps {
  prompt: AgentPrompt;
  isCompact: boolean;
  isDisabled: boolean;
  onRespond(response: PromptResponse): void;
}
