import isEqual from 'fast-deep-equal';

import type { AgentPrompt, PromptContent } from '../../types/agent';
import type { Pane } from '../../types/pane';
import { createNonce } from '../common/createNonce';
import type { PaneSnapshot } from '../multiplexers/Multiplexer';
import { readAgentState, type AgentState } from './readAgentState';

export interface TrackedPane {
  snapshot: PaneSnapshot;
  agentState: AgentState;
  pane: Pane;
  /** The part of the prompt that was read from history, because it starts above the screen. */
  promptHead?: PromptHead;
}

export type PromptHead = Pick<
  PromptContent,
  'subject' | 'text' | 'detail' | 'isDetailTruncated' | 'description' | 'preview'
>;

type PaneIdentity = Pick<Pane, 'key' | 'hostId' | 'multiplexer'>;

interface TrackingState {
  /** A screen shows the pane. */
  isOpen: boolean;
  /** The pane was not monitored since its previous snapshot. */
  isAfterGap: boolean;
}

/** Derives a pane from its snapshot and its previous state. An unchanged pane keeps its object. */
export function trackPane(
  identity: PaneIdentity,
  snapshot: PaneSnapshot,
  previous: TrackedPane | undefined,
  { isOpen, isAfterGap }: TrackingState,
): TrackedPane {
  if (previous && !isAfterGap && isEqual(previous.snapshot, snapshot)) return previous;

  const agentState = readAgentState(snapshot);
  const isSamePrompt =
    agentState.promptIdentity !== undefined &&
    agentState.promptIdentity === previous?.agentState.promptIdentity;
  // After a gap, the same screen can be the end of another prompt.
  const promptHead = isSamePrompt && !isAfterGap ? previous.promptHead : undefined;
  const previousPane = previous?.pane;
  const exitedAgent = getExitedAgent(snapshot, previousPane);
  const agentStatus = exitedAgent ? 'exited' : agentState.status;
  const hasFinished = previousPane?.agentStatus === 'working' || previousPane?.hasUnseenCompletion;

  const pane: Pane = {
    ...identity,
    id: snapshot.id,
    containerId: snapshot.containerId,
    title: snapshot.title,
    locationLabel: snapshot.locationLabel,
    command: snapshot.command,
    directory: snapshot.directory,
    active: snapshot.active,
    agent: exitedAgent?.agent ?? snapshot.agent,
    agentName: exitedAgent?.agentName ?? snapshot.agentName,
    agentSessionId: snapshot.agentSessionId,
    agentStatus,
    mode: agentState.hasInputBox || exitedAgent ? agentState.mode : previousPane?.mode,
    prompt:
      agentState.prompt &&
      createPrompt({ ...agentState.prompt, ...promptHead }, previousPane?.prompt, isSamePrompt),
    hasInputBox: agentState.hasInputBox,
    isMenuOpen: agentState.isMenuOpen,
    hasUnseenCompletion: agentStatus === 'idle' && !isOpen && hasFinished === true,
  };
  const isUnchanged = previousPane !== undefined && isEqual(previousPane, pane);
  return { snapshot, agentState, promptHead, pane: isUnchanged ? previousPane : pane };
}

/** Without `promptHead`, the prompt holds only what the screen shows and is marked as truncated. */
export function setPromptHead(
  tracked: TrackedPane,
  promptHead: PromptHead | undefined,
): TrackedPane {
  const { pane, agentState } = tracked;
  if (!agentState.prompt || isEqual(promptHead, tracked.promptHead)) return tracked;
  const prompt = createPrompt({ ...agentState.prompt, ...promptHead }, pane.prompt, true);
  return { ...tracked, promptHead, pane: { ...pane, prompt } };
}

/** An agent that left its pane shows as exited until the pane runs another command. */
function getExitedAgent(
  snapshot: PaneSnapshot,
  previous: Pane | undefined,
): Pick<Pane, 'agent' | 'agentName'> | undefined {
  if (snapshot.agent !== 'none' || !previous || previous.agent === 'none') return undefined;
  const hasRunCommand = previous.agentStatus === 'exited' && previous.command !== snapshot.command;
  return hasRunCommand ? undefined : previous;
}

function createPrompt(
  content: PromptContent,
  previous: AgentPrompt | undefined,
  isSamePrompt: boolean,
): AgentPrompt {
  // The steps of one multi-question prompt share its age, so that its card keeps its position.
  const isNextStep = previous?.questionProgress !== undefined && content.kind === 'question';
  return {
    ...content,
    id: previous && isSamePrompt ? previous.id : createNonce(),
    detectedAt: previous && (isSamePrompt || isNextStep) ? previous.detectedAt : Date.now(),
  };
}
