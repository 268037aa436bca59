import type { ScriptedAgent } from '../../../dev/agents/startScriptedAgent';
import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import type { SupportedAgent } from '../../../src/types/agent';

export interface PaneLocation {
  /** The name of the session or workspace, which is created if it does not exist. */
  groupName: string;
  /** The name of the new window or tab. */
  name: string;
}

/** Sets up panes on a host, as its user would. Pane ids are those that the `Multiplexer` reports. */
export interface MultiplexerHarness {
  startAgent(agent: SupportedAgent, location: PaneLocation): Promise<ScriptedAgent>;
  /** Starts a POSIX shell in the home directory and returns its pane's id. */
  startShell(location: PaneLocation): Promise<string>;
}

/** Installs the multiplexer on a new fixture. Stopping the fixture must end all that it starts. */
export type CreateHarness = (fixture: SshdFixture) => Promise<MultiplexerHarness>;
