import { startScriptedAgent, type TmuxAgentOptions } from '../../../dev/agents/startScriptedAgent';
import { startFaultProxy } from '../../../dev/sshd/startFaultProxy';
import { startSshdFixture } from '../../../dev/sshd/startSshdFixture';
import { createNonce } from '../../../src/services/common/createNonce';
import { connectFixtureSession } from '../../support/createFixtureSession';
import { waitUntil } from '../../support/waitUntil';
import { SessionPane } from './SessionPane';

async function startReplyFixture() {
  const sshd = await startSshdFixture();
  const proxy = await startFaultProxy({ targetPort: sshd.port });
  const session = await connectFixtureSession(sshd, { port: proxy.port });
  return { sshd, proxy, session };
}

/** Registers hooks for one host per test file, and returns a function that starts an agent on it. */
export function setUpReplyFixture() {
  let fixture: Awaited<ReturnType<typeof startReplyFixture>>;

  beforeAll(async () => {
    fixture = await startReplyFixture();
  });

  afterEach(() => {
    jest.restoreAllMocks();
  });

  afterAll(async () => {
    fixture.session.replies.dispose();
    fixture.session.connection.close();
    await fixture.proxy.stop();
    await fixture.sshd.stop();
  });

  return async function startAgent(options: TmuxAgentOptions) {
    const agent = await startScriptedAgent(fixture.sshd, {
      sessionName: createNonce(),
      ...options,
    });
    await fixture.session.refresh();
    const pane = new SessionPane(fixture.session, agent.paneId);
    await (options.request ? pane.waitForPrompt() : pane.waitForInputBox());
    const waitForEvents = (count = 1) =>
      waitUntil(async () => {
        const events = await agent.readEvents();
        return events.length >= count && events;
      });
    return { ...fixture, agent, pane, waitForEvents };
  };
}
