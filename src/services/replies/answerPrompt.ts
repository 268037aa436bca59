import type { AgentScreen } from '../../types/agentScreen';
import type { PaneWriter, ReplyStep } from './PaneWriter';
import { createKeyStep, type PromptState } from './planPromptStep';
import { ReplyRejectedError } from './replyErrors';

const MAX_STEP_COUNT = 20;

/** Covers everything that a key can change in a dialog, and nothing that changes by itself. */
function serializeControls({ prompt, promptControls }: AgentScreen): string {
  return JSON.stringify([
    { ...promptControls, guardBlock: undefined },
    prompt?.options.map(({ isChecked }) => isChecked),
  ]);
}

/**
 * Writes the steps that `planStep` chooses, until the final one, to the prompt on `writer.screen`.
 * Each step is planned from, and guarded by, a screen that shows the effect of the step before.
 */
async function runSteps(
  writer: PaneWriter,
  planStep: (state: PromptState) => ReplyStep,
  isLastStep: (step: ReplyStep) => boolean,
): Promise<void> {
  const expectedIdentity = writer.screen.promptIdentity;
  let hasRetried = false;
  let hasPasted = false;
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount += 1) {
    const { prompt, promptControls: controls, promptIdentity } = writer.screen;
    if (!prompt || !controls || promptIdentity !== expectedIdentity) break;
    const step = planStep({ prompt, controls, hasPasted });
    const previousControls = serializeControls(writer.screen);

    if (!(await writer.write({ type: 'prompt', block: controls.guardBlock }, step))) {
      // A resize or a moved cursor fails the guard too. The retry still expects the same token.
      if (hasRetried) break;
      hasRetried = true;
      await writer.captureScreen();
      continue;
    }
    if (isLastStep(step)) return;

    hasPasted ||= step.input.type === 'paste';
    const hasTakenEffect = await writer.waitForScreen(
      (screen) =>
        screen.promptIdentity === expectedIdentity &&
        serializeControls(screen) !== previousControls,
    );
    if (!hasTakenEffect) break;
  }
  throw new ReplyRejectedError('promptChanged');
}

export function answerPrompt(
  writer: PaneWriter,
  planStep: (state: PromptState) => ReplyStep,
): Promise<void> {
  return runSteps(writer, planStep, (step) => step.isFinal);
}

/** Denies the prompt as the first part of a reply, and waits for the input box to return. */
export async function dismissPrompt(writer: PaneWriter): Promise<void> {
  const dismissedIdentity = writer.screen.promptIdentity;
  await runSteps(
    writer,
    () => createKeyStep('Escape'),
    () => true,
  );
  await writer.waitForScreen(
    ({ hasInputBox, promptIdentity = dismissedIdentity }) =>
      hasInputBox || promptIdentity !== dismissedIdentity,
  );
  if (writer.screen.prompt) throw new ReplyRejectedError('promptChanged');
}
