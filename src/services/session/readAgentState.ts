import type { AgentMode, AgentStatus, PromptContent } from '../../types/agent';
import { createUnrecognizedPrompt } from '../agents/createUnrecognizedPrompt';
import { parseAgentScreen } from '../agents/parseAgentScreen';
import type { PaneSnapshot } from '../multiplexers/Multiplexer';

/** An unrecognized dialog has no chips, so any such dialog counts as the same prompt. */
const UNRECOGNIZED_PROMPT_IDENTITY = 'unrecognized';

export interface AgentState {
  status: AgentStatus;
  mode?: AgentMode;
  prompt?: PromptContent;
  promptIdentity?: string;
  hasInputBox: boolean;
  isMenuOpen: boolean;
}

/** Combines what the pane's screen shows with the status that the host reports for its agent. */
export function readAgentState(snapshot: PaneSnapshot): AgentState {
  const { agent, screenText, terminalTitle, reportedStatus } = snapshot;
  const emptyState: AgentState = { status: 'idle', hasInputBox: false, isMenuOpen: false };
  if (agent === 'none') return emptyState;
  if (snapshot.isDead) return { ...emptyState, status: 'exited' };

  const state = agent === 'other' ? emptyState : parseAgentScreen(agent, screenText, terminalTitle);
  if (state.prompt) return state;

  // A reported status lags the screen, so it counts only where the screen shows nothing else.
  const isScreenUnknown = state.status === 'idle' && !state.hasInputBox && !state.isMenuOpen;
  if (state.status === 'blocked' || (reportedStatus === 'blocked' && isScreenUnknown)) {
    return {
      ...state,
      status: 'blocked',
      prompt: createUnrecognizedPrompt(screenText),
      promptIdentity: UNRECOGNIZED_PROMPT_IDENTITY,
    };
  }
  return reportedStatus === 'working' ? { ...state, status: 'working' } : state;
}
