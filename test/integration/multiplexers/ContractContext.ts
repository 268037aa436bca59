import type { Multiplexer } from '../../../src/services/multiplexers/Multiplexer';
import type { MultiplexerHarness, PaneLocation } from './MultiplexerHarness';
import type { TestHost } from './TestHost';

export interface ContractContext {
  host: TestHost;
  harness: MultiplexerHarness;
  multiplexer: Multiplexer;
}

export const AGENT_LOCATION: PaneLocation = { groupName: 'api', name: 'agent' };
export const SHELL_LOCATION: PaneLocation = { groupName: 'api', name: 'shell' };

/** Returns the id of a pane that has been closed, on a server that keeps running. */
export async function createClosedPane({ harness, multiplexer }: ContractContext): Promise<string> {
  await harness.startShell({ groupName: 'other', name: 'shell' });
  const paneId = await harness.startShell(SHELL_LOCATION);
  await multiplexer.closePane(paneId);
  return paneId;
}
