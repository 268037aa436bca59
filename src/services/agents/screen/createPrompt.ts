import type { PromptContent } from '../../../types/agent';

type PromptFields = Pick<PromptContent, 'kind' | 'subject' | 'text' | 'options' | 'textDelivery'> &
  Partial<PromptContent>;

/** Fills in the defaults, and turns empty optional texts into undefined. */
export function createPrompt(fields: PromptFields): PromptContent {
  return {
    isDetailTruncated: false,
    isMultiSelect: false,
    ...fields,
    detail: fields.detail || undefined,
    description: fields.description || undefined,
    preview: fields.preview || undefined,
  };
}
