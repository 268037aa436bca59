import { encodePngFile } from '../agents/encodePngFile';
import { enableAutomaticReplies } from '../agents/enableAutomaticReplies';
import { SimulatedAgent } from '../agents/SimulatedAgent';
import { createUuid } from '../fakes/createUuid';
import type { DemoHost } from './DemoHost';
import type { AgentSpec, ConversationStep } from './demoTypes';

const REPLY_DELAY_MS = 4000;
const STEP_INTERVAL_MS = 20_000;

/** Appends `steps` with times that lead up to the present. A user's message starts a new turn. */
function replayConversation(
  { conversation }: SimulatedAgent,
  steps: ConversationStep[],
  hasLastTurnEnded: boolean,
): void {
  steps.forEach((step, index) => {
    const time = Date.now() - (steps.length - index) * STEP_INTERVAL_MS;
    if ('text' in step) {
      conversation.append(step, time);
    } else {
      const call = { callId: createUuid(), request: step };
      conversation.append({ type: 'call', ...call }, time);
      conversation.append({ type: 'result', ...call, outcome: { type: 'approved' } }, time);
    }
    const nextStep = steps[index + 1];
    if (nextStep ? nextStep.type === 'user' : hasLastTurnEnded)
      conversation.append({ type: 'turnEnd' }, time);
  });
}

export function createDemoAgent(
  host: DemoHost,
  directory: string,
  spec: AgentSpec,
): SimulatedAgent {
  const { conversation = [], state = 'idle', followUps, hasNoFiles } = spec;
  const agent = new SimulatedAgent(
    { ...spec, directory },
    {
      homeDirectory: host.homeDirectory,
      getTime: () => Date.now(),
      createUuid,
      appendFile: (path, text) => hasNoFiles || host.appendFile(path, text),
      readPngFile: (path) => encodePngFile(host.sshHost.uploadedFiles.get(path)),
    },
  );
  replayConversation(agent, conversation, state === 'idle');
  if (state === 'working') agent.setWorking();
  else if (typeof state === 'object') agent.showPrompt(state);
  enableAutomaticReplies(agent, (task) => host.scheduler.schedule(task, REPLY_DELAY_MS), followUps);
  return agent;
}
