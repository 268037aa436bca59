import type { PromptOption, PromptSubject } from '../../../types/agent';
import { collapseWhitespace, removeWhitespace } from './screenLines';

interface IdentityParts {
  subject: PromptSubject;
  /** Prose, which can wrap inside a word, so its whitespace is ignored. */
  texts: (string | undefined)[];
  /** Its word boundaries count: `rm -r a/ b` is another command than `rm -r a/b`. */
  command?: string;
  /** Scrolling a list changes the meaning of an option index, and therefore the identity. */
  firstOptionNumber?: number;
}

export function createIdentity(parts: IdentityParts): string {
  return JSON.stringify([
    parts.subject,
    parts.firstOptionNumber ?? 1,
    collapseWhitespace(parts.command ?? ''),
    parts.texts.map((text) => removeWhitespace(text ?? '')),
  ]);
}

/** Leaves out text rows, whose label is replaced by what the user types. */
export function listFixedLabels(options: PromptOption[]): string[] {
  return options.filter(({ role }) => role !== 'text').map(({ label }) => label);
}
