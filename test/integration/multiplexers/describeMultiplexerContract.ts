import type { MultiplexerKind } from '../../../src/types/host';
import type { ContractContext } from './ContractContext';
import type { CreateHarness } from './MultiplexerHarness';
import { describePaneContract } from './paneContract';
import { describeSnapshotContract } from './snapshotContract';
import { describeTerminalContract } from './terminalContract';
import { TestHost } from './TestHost';
import { describeWriteContract } from './writeContract';

/** Defines the tests that every `Multiplexer` must pass. Each test gets its own host. */
export function describeMultiplexerContract(kind: MultiplexerKind, createHarness: CreateHarness) {
  describe(`${kind} as a Multiplexer`, () => {
    let host: TestHost;
    let context: ContractContext;

    beforeEach(async () => {
      host = await TestHost.start();
      const harness = await createHarness(host.fixture);
      context = { host, harness, multiplexer: await host.connect(kind) };
    });

    afterEach(() => host.stop());

    describeSnapshotContract(() => context);
    describeWriteContract(() => context);
    describePaneContract(() => context);
    describeTerminalContract(() => context);
  });
}
