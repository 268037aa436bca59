import type { PromptOption, PromptOptionRole } from '../../../types/agent';

const AFFIRMATIVE_PATTERN = /^(yes|allow|approve|accept)\b/i;
const NEGATIVE_PATTERN = /^(no|deny|decline|reject|cancel|don['’]t|do not)\b/i;

// An allowlist: a label with any other word may grant more than this one request.
const ONE_TIME_WORDS = new Set(
  'yes allow approve accept proceed continue run it this the command request just only once one time'.split(
    ' ',
  ),
);

/** The placeholder of Claude Code's feedback field, which extends the one-time choice. */
const FEEDBACK_PLACEHOLDER = ', and tell Claude what to do next';

function getRole(label: string): PromptOptionRole {
  if (NEGATIVE_PATTERN.test(label)) return 'deny';
  const words = label
    .replace(FEEDBACK_PLACEHOLDER, '')
    .toLowerCase()
    .split(/[\s,.()]+/);
  const isOneTime = words.every((word) => word === '' || ONE_TIME_WORDS.has(word));
  return isOneTime && AFFIRMATIVE_PATTERN.test(label) ? 'approve' : 'grant';
}

/** Returns undefined if no option consents, in which case the dialog asks for no permission. */
export function createPermissionOptions(
  rows: Omit<PromptOption, 'role'>[],
): PromptOption[] | undefined {
  if (!rows.some(({ label }) => AFFIRMATIVE_PATTERN.test(label))) return undefined;
  return rows.map((row) => ({ ...row, role: getRole(row.label) }));
}
