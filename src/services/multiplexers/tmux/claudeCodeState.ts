import { z } from 'zod/v4';

import { parseJson } from '../../common/parseJson';
import type { PaneSnapshot } from '../Multiplexer';

export type ClaudeCodeState = Pick<PaneSnapshot, 'reportedStatus' | 'agentSessionId'>;

const REPORTED_STATUSES = { idle: 'idle', busy: 'working', waiting: 'blocked' } as const;

const stateFileSchema = z.object({
  sessionId: z
    .string()
    .regex(/^\w[\w-]{0,127}$/)
    .optional()
    .catch(undefined),
  status: z.enum(['idle', 'busy', 'waiting']).optional().catch(undefined),
});

/** Parses Claude Code's `sessions/<pid>.json`. Returns undefined for a missing or partial file. */
export function parseClaudeCodeState(jsonText: string): ClaudeCodeState | undefined {
  if (jsonText === '') return undefined;
  const state = stateFileSchema.safeParse(parseJson(jsonText)).data;
  if (!state) return undefined;
  const { sessionId, status } = state;
  return { agentSessionId: sessionId, reportedStatus: status && REPORTED_STATUSES[status] };
}
