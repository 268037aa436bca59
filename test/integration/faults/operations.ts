import { readFile, rm } from 'node:fs/promises';

import type { AgentController } from '../../../dev/agents/AgentController';
import { createNonce } from '../../../src/services/common/createNonce';
import type { HostSession } from '../../../src/services/session/HostSession';
import { TerminalSession } from '../../../src/services/terminal/TerminalSession';
import type { ImageAttachment, ReplyResult } from '../../../src/types/reply';
import { waitUntil } from '../../support/waitUntil';
import { createImage } from '../replies/replyData';
import type { SessionPane } from '../replies/SessionPane';

const UPLOAD_BYTE_COUNT = 400_000;

interface OperationContext {
  session: HostSession;
  pane: SessionPane;
  agent: AgentController;
  /** Starts the fault's timer, and resolves once the session has recovered from it. */
  runFault(): Promise<void>;
}

/** Runs `send` under the fault, then repeats it for as long as the user is told that it failed. */
async function sendUntilDelivered(
  { runFault }: OperationContext,
  send: () => Promise<ReplyResult>,
  isDelivered: () => Promise<boolean>,
): Promise<void> {
  let [result] = await Promise.all([send(), runFault()]);
  await waitUntil(async () => {
    const settledResult = result.status === 'unknown' ? await result.resolution : result;
    // Where the host cannot tell, the user looks at the agent.
    if (settledResult ? settledResult.status === 'sent' : await isDelivered()) return true;
    result = await send();
    return false;
  });
}

async function createEventReader(agent: AgentController) {
  const initialCount = (await agent.readEvents()).length;
  return async () => (await agent.readEvents()).slice(initialCount);
}

async function refreshTree({ session, pane, agent, runFault }: OperationContext) {
  const command = `echo ${createNonce()}`;

  await Promise.all([
    runFault(),
    agent.showPrompt({ type: 'command', command }),
    session.refresh(),
  ]);

  expect((await pane.waitForPrompt(({ detail }) => detail === command)).kind).toBe('permission');
}

/** A second request is queued behind the first, so a doubled key would approve it. */
async function approveRequest(context: OperationContext) {
  const { session, pane, agent } = context;
  const request = { type: 'command', command: `echo ${createNonce()}` } as const;
  await agent.showPrompt(request);
  await agent.queuePrompt({ type: 'command', command: 'rm -rf data' });
  const prompt = await pane.waitForPrompt(({ detail }) => detail === request.command);
  const { key } = await pane.waitFor();
  const readEvents = await createEventReader(agent);

  await sendUntilDelivered(
    context,
    () => session.replies.sendPromptResponse(key, prompt.id, { type: 'approve' }),
    async () => (await readEvents()).length > 0,
  );

  await pane.waitForPrompt(({ detail }) => detail === 'rm -rf data');
  expect(await readEvents()).toMatchObject([{ type: 'approved', request }]);
}

async function sendMessage(context: OperationContext, images: ImageAttachment[] = []) {
  const text = `message ${createNonce()}`;
  const readEvents = await createEventReader(context.agent);
  const hasEvent = async () => (await readEvents()).length > 0;

  await sendUntilDelivered(context, () => context.pane.sendText(text, images), hasEvent);

  await waitUntil(hasEvent);
  const events = await readEvents();
  expect(events).toMatchObject([{ type: 'message', text }]);
  return events.flatMap((event) => (event.type === 'message' ? event.imagePaths : []));
}

async function uploadImage(context: OperationContext) {
  const image = createImage(createNonce());
  const pngBytes = Buffer.concat([image.pngBytes], UPLOAD_BYTE_COUNT);

  const imagePaths = await sendMessage(context, [{ ...image, pngBytes }]);

  const files = await Promise.all(imagePaths.map((imagePath) => readFile(imagePath)));
  await Promise.all(imagePaths.map((imagePath) => rm(imagePath)));
  expect(files.map((bytes) => bytes.equals(pngBytes))).toEqual([true]);
}

async function useTerminal({ session, pane, agent, runFault }: OperationContext) {
  let hasOutput = false;
  const terminal = new TerminalSession(session, (await pane.waitFor()).key, {
    clear: () => undefined,
    write: () => (hasOutput = true),
    setHostScrolling: () => undefined,
  });
  const marker = createNonce();

  terminal.setSize({ columnCount: 60, rowCount: 30 });
  terminal.setActive(true);
  await runFault();
  await waitUntil(() => hasOutput && terminal.store.getState().status === 'attached');
  terminal.write(marker);

  await waitUntil(async () => (await agent.readReceivedBytes()).includes(marker));
  terminal.write('\x15');
  await waitUntil(async () => (await agent.readReceivedBytes()).endsWith('\x15'));
  terminal.setActive(false);
  expect((await agent.readReceivedBytes()).split(marker)).toHaveLength(2);
}

/** `durationMs` is about how long each runs without a fault, and so bounds the fault's delay. */
export const OPERATIONS = {
  refresh: { run: refreshTree, durationMs: 100 },
  approval: { run: approveRequest, durationMs: 150 },
  message: { run: sendMessage, durationMs: 700 },
  upload: { run: uploadImage, durationMs: 1_200 },
  terminal: { run: useTerminal, durationMs: 400 },
};
