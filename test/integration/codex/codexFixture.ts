import { type CodexOptions, startCodex } from '../../../dev/codex/startCodex';
import { type ModelResponse, startModelServer } from '../../../dev/codex/startModelServer';
import { startSshdFixture } from '../../../dev/sshd/startSshdFixture';
import { ChatFeed } from '../../../src/services/chat/ChatFeed';
import type { ChatMessage } from '../../../src/types/chat';
import { connectFixtureSession } from '../../support/createFixtureSession';
import { waitUntil } from '../../support/waitUntil';
import { SessionPane } from '../replies/SessionPane';

export type CodexFixture = Awaited<ReturnType<typeof startCodexFixture>>;

/** Starts the real Codex behind a real sshd, and opens its chat. */
export async function startCodexFixture(options: CodexOptions) {
  const sshd = await startSshdFixture();
  const model = await startModelServer();
  const { paneId, directory } = await startCodex(sshd, model, options);
  const session = await connectFixtureSession(sshd);
  const pane = new SessionPane(session, paneId);
  const { key: paneKey } = await pane.waitFor();
  const chat = new ChatFeed(session, paneKey);
  chat.start();

  const waitForIdle = () =>
    pane.waitFor(({ agentStatus, hasInputBox }) => agentStatus === 'idle' && hasInputBox);

  return {
    model,
    session,
    pane,
    paneKey,
    directory,
    waitForIdle,
    /** Sends a message to which the model gives `responses`. */
    async startTurn(text: string, ...responses: ModelResponse[]) {
      await session.refresh();
      await waitForIdle();
      model.queueResponses(...responses);
      expect(await pane.sendText(text)).toEqual({ status: 'sent' });
    },
    waitForMessage(predicate: (message: ChatMessage) => unknown): Promise<ChatMessage> {
      return waitUntil(() => {
        const { content } = chat.store.getState();
        return content.kind === 'transcript' && content.messages.find(predicate);
      });
    },
    captureScreen: () => sshd.runTmux('capture-pane', '-p', '-t', paneId),
    async stop() {
      chat.dispose();
      session.replies.dispose();
      session.connection.close();
      await sshd.stop();
      await model.stop();
    },
  };
}
