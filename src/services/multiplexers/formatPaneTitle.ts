import type { AgentKind } from '../../types/agent';
import { getAgentDefinition, isSupportedAgent } from '../agents/agentRegistry';

/** The spinner or status that Claude Code and Codex put in front of their titles. */
const STATUS_PREFIX_PATTERN =
  /^(?:[\u2800-\u28ff◐◑◒◓✳✢✶✻✽·]\ufe0f?|\[ [!.] \] Action Required(?: \|)?)/;

export interface PaneTitleSources {
  /** The name that the user gave the pane. */
  label: string;
  /** The title as the program set it. */
  terminalTitle: string;
  agent: AgentKind;
  /** The absolute working directory, whose name Codex appends to its title. */
  path: string;
  fallbackTitle: string;
}

/** Prefers the user's label, then the program's title, then the agent's name. */
export function formatPaneTitle(sources: PaneTitleSources): string {
  const { label, terminalTitle, agent, path, fallbackTitle } = sources;
  const title = terminalTitle.replace(STATUS_PREFIX_PATTERN, '').trim();
  const suffix = ` | ${path.slice(path.lastIndexOf('/') + 1)}`;
  const programTitle = title.endsWith(suffix) ? title.slice(0, -suffix.length) : title;
  const programName = isSupportedAgent(agent)
    ? getAgentDefinition(agent).displayName
    : fallbackTitle;
  return label.trim() || programTitle || programName;
}
