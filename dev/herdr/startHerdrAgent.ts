import { quoteShellArgument } from '../../src/services/ssh/quoteShellArgument';
import { prepareScriptedAgent, type ScriptedAgentOptions } from '../agents/prepareScriptedAgent';
import type { ScriptedAgent } from '../agents/startScriptedAgent';
import type { SshdFixture } from '../sshd/startSshdFixture';
import type { FakeHerdrServer } from './FakeHerdrServer';

export interface HerdrAgentOptions extends ScriptedAgentOptions {
  workspaceLabel?: string;
  tabLabel?: string;
}

/** Starts a scripted agent in a new tab, and resolves once the server has detected it. */
export async function startHerdrAgent(
  fixture: SshdFixture,
  server: FakeHerdrServer,
  { workspaceLabel = 'shop', tabLabel = 'agent', ...options }: HerdrAgentOptions,
): Promise<ScriptedAgent> {
  const { commandLine, directory, waitForStart } = await prepareScriptedAgent(fixture, options);
  const command = `exec ${commandLine.map(quoteShellArgument).join(' ')}`;
  const paneId = await server.createPane({ workspaceLabel, tabLabel, directory, command });
  const controller = await waitForStart();
  await server.tree.synchronize();
  return Object.assign(controller, { paneId });
}
