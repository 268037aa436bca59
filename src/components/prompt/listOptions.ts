import type { PromptContent, PromptOption, PromptOptionRole } from '../../types/agent';

interface IndexedOption extends PromptOption {
  /** The position in the prompt's `options`. */
  index: number;
}

export function hasApproveOption(prompt: PromptContent): boolean {
  return prompt.options.some(({ role }) => role === 'approve');
}

export function listOptions(prompt: PromptContent, roles: PromptOptionRole[]): IndexedOption[] {
  return prompt.options
    .map((option, index) => ({ ...option, index }))
    .filter(({ role }) => roles.includes(role));
}
