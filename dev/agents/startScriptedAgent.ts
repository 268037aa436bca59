import type { TerminalSize } from '../../src/services/ssh/SshTransport';
import type { SshdFixture } from '../sshd/startSshdFixture';
import type { AgentController } from './AgentController';
import { prepareScriptedAgent, type ScriptedAgentOptions } from './prepareScriptedAgent';

const DEFAULT_SIZE = { columnCount: 80, rowCount: 40 };

export interface TmuxAgentOptions extends ScriptedAgentOptions {
  sessionName?: string;
  windowName?: string;
  /** Applies if the session is new. */
  size?: TerminalSize;
}

export type ScriptedAgent = AgentController & { paneId: string };

/** Starts a scripted agent in a new window of the fixture's tmux. It ends with the fixture. */
export async function startScriptedAgent(
  fixture: Pick<SshdFixture, 'homeDirectory' | 'runTmux'>,
  { sessionName = 'api', windowName = 'agent', size = DEFAULT_SIZE, ...options }: TmuxAgentOptions,
): Promise<ScriptedAgent> {
  const { commandLine, directory, waitForStart } = await prepareScriptedAgent(fixture, options);
  const windowArgs = [
    '-d',
    '-P',
    '-F',
    '#{pane_id}',
    '-n',
    windowName,
    '-c',
    directory,
    ...commandLine,
  ];
  const sizeArgs = ['-x', String(size.columnCount), '-y', String(size.rowCount)];
  const output = await fixture
    .runTmux('new-session', '-s', sessionName, ...sizeArgs, ...windowArgs)
    // new-session fails if the session exists.
    .catch(() => fixture.runTmux('new-window', '-t', `=${sessionName}:`, ...windowArgs));
  return Object.assign(await waitForStart(), { paneId: output.trim() });
}
