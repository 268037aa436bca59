import type { AgentEvent, AgentRequest } from './agentTypes';
import type { SimulatedAgent } from './SimulatedAgent';

/** What an agent does after an answer: ask something else, or end its turn with this text. */
export type FollowUp = AgentRequest | string;

function formatDefaultReply(event: AgentEvent): string {
  if (event.type === 'answered')
    return `Understood: **${event.answers.join('; ')}**. That part is done.`;
  if (event.type === 'denied') return 'Understood. I left that step out.';
  if (event.type !== 'message') return 'That step succeeded. Nothing else is pending.';
  const subject = event.imagePaths.length > 0 ? 'your message and its image' : 'your message';
  return `I received ${subject}. This agent is simulated, so it changes no files.`;
}

/**
 * Continues the turn after each answer or message. Approvals and answers take the next of
 * `followUps`. `schedule` decides how long the agent works before it continues.
 */
export function enableAutomaticReplies(
  agent: SimulatedAgent,
  schedule: (task: () => void) => void,
  followUps: FollowUp[] = [],
): void {
  const remainingFollowUps = [...followUps];
  let latestEvent: AgentEvent | undefined;
  agent.eventListeners.add((event) => {
    if (!['approved', 'answered', 'denied', 'message'].includes(event.type)) return;
    latestEvent = event;
    schedule(() => {
      if (event !== latestEvent || agent.getStatus() !== 'working') return;
      const isAccepted = event.type === 'approved' || event.type === 'answered';
      const followUp = (isAccepted && remainingFollowUps.shift()) || formatDefaultReply(event);
      if (typeof followUp === 'string') agent.setIdle(followUp);
      else agent.showPrompt(followUp);
    });
  });
}
