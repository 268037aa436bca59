import type { SupportedAgent } from '../../../types/agent';
import { getAgentDefinition } from '../../agents/agentRegistry';
import type { PaneRow } from './recordFormat';

/** The spinner or status that Claude Code and Codex put in front of their titles. */
const STATUS_PREFIX_PATTERN =
  /^(?:[\u2800-\u28ff◐◑◒◓✳✢✶✻✽·]\ufe0f?|\[ [!.] \] Action Required(?: \|)?)/;

/**
 * Prefers the user's label, then the program's title, then the command. An agent is named rather
 * than its command, which can read `node` or a version number.
 */
export function formatPaneTitle(row: PaneRow, agent: SupportedAgent | undefined): string {
  const programTitle = row.title.replace(STATUS_PREFIX_PATTERN, '').trim();
  const programName = agent ? getAgentDefinition(agent).displayName : row.command;
  return row.label.trim() || programTitle || programName || row.paneId;
}
