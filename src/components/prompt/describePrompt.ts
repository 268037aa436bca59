import type { PromptContent, PromptSubject } from '../../types/agent';
import type { IconName } from '../common/Icon';

interface PromptDescription {
  /** Follows the agent's name on a card. */
  request: string;
  /** Heads the prompt in a chat and in a sheet. */
  title: string;
  icon: IconName;
}

const DESCRIPTIONS: Record<PromptSubject, PromptDescription> = {
  command: { request: 'wants to run a command', title: 'Run this command?', icon: 'shield' },
  edit: { request: 'wants to edit a file', title: 'Make this edit?', icon: 'edit-3' },
  create: { request: 'wants to create a file', title: 'Create this file?', icon: 'file-plus' },
  read: { request: 'wants to read a file', title: 'Read this file?', icon: 'file-text' },
  tool: { request: 'asks for permission', title: 'Allow this?', icon: 'tool' },
  question: { request: 'has a question', title: 'Question', icon: 'help-circle' },
  review: { request: 'has your answers ready', title: 'Review your answers', icon: 'check-square' },
  plan: { request: 'has a plan ready', title: 'Plan ready', icon: 'map' },
  trust: { request: 'asks about a folder', title: 'Trust this folder?', icon: 'folder' },
  unrecognized: { request: 'is waiting for you', title: 'Waiting for you', icon: 'alert-circle' },
};

export function describePrompt({ subject, questionProgress }: PromptContent): PromptDescription {
  const description = DESCRIPTIONS[subject];
  if (subject !== 'question' || !questionProgress || questionProgress.totalCount < 2) {
    return description;
  }
  const { answeredCount, totalCount } = questionProgress;
  return {
    ...description,
    request: `has ${totalCount} questions`,
    title: `Questions · ${answeredCount} of ${totalCount} answered`,
  };
}
