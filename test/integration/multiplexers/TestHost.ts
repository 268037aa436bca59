import { Buffer } from 'node:buffer';

import { connectToFixture } from '../../../dev/sshd/connectToFixture';
import type { SshdFixtureOptions } from '../../../dev/sshd/SshdFixtureOptions';
import { startFaultProxy, type FaultProxy } from '../../../dev/sshd/startFaultProxy';
import { startSshdFixture, type SshdFixture } from '../../../dev/sshd/startSshdFixture';
import { createNonce } from '../../../src/services/common/createNonce';
import { detectMultiplexers } from '../../../src/services/multiplexers/detectMultiplexers';
import type {
  Multiplexer,
  MultiplexerSnapshot,
  PaneSnapshot,
  TerminalEndReason,
  TerminalListener,
} from '../../../src/services/multiplexers/Multiplexer';
import type { SshTransport } from '../../../src/services/ssh/SshTransport';
import type { MultiplexerKind } from '../../../src/types/host';
import { waitForNoConnectionProcesses } from '../../support/waitForNoConnectionProcesses';
import { waitUntil } from '../../support/waitUntil';

export const PHONE_SIZE = { columnCount: 50, rowCount: 30 };

/** Collects what a terminal attachment reports. */
export class TerminalRecorder implements TerminalListener {
  readonly endReasons: TerminalEndReason[] = [];
  private readonly chunks: Uint8Array[] = [];

  onData(bytes: Uint8Array): void {
    this.chunks.push(bytes);
  }

  onEnd(reason: TerminalEndReason): void {
    this.endReasons.push(reason);
  }

  async waitForOutput(text: string): Promise<void> {
    await waitUntil(() => Buffer.concat(this.chunks).includes(text));
  }

  waitForEnd(): Promise<TerminalEndReason> {
    return waitUntil(() => this.endReasons[0]);
  }
}

/** An sshd fixture behind a fault proxy, with one device that connects to it. */
export class TestHost {
  private readonly deviceId = createNonce();
  private readonly disposers: (() => void)[] = [];

  private constructor(
    readonly fixture: SshdFixture,
    readonly proxy: FaultProxy,
  ) {}

  static async start(options?: SshdFixtureOptions): Promise<TestHost> {
    const fixture = await startSshdFixture(options);
    return new TestHost(fixture, await startFaultProxy({ targetPort: fixture.port }));
  }

  async openTransport(): Promise<SshTransport> {
    const transport = await connectToFixture(this.fixture, { port: this.proxy.port });
    this.disposers.push(() => transport.close());
    return transport;
  }

  /** Opens a new connection and detects the multiplexer on it. */
  async connect(kind: MultiplexerKind, deviceId = this.deviceId): Promise<Multiplexer> {
    const multiplexers = await detectMultiplexers(await this.openTransport(), deviceId);
    const multiplexer = multiplexers.find((candidate) => candidate.kind === kind);
    if (!multiplexer) throw new Error(`${kind} was not detected`);
    return multiplexer;
  }

  /** Starts a watcher and resolves after its first snapshot. */
  async watch(multiplexer: Multiplexer) {
    const snapshots: MultiplexerSnapshot[] = [];
    const onEnd = jest.fn();
    const watcher = await multiplexer.watchSnapshots({
      onSnapshot: (snapshot) => snapshots.push(snapshot),
      onEnd,
    });
    this.disposers.push(() => watcher.close());
    await waitUntil(() => snapshots.length);
    const getPane = (paneId: string) => snapshots.at(-1)?.panes.find(({ id }) => id === paneId);
    return { watcher, snapshots, onEnd, getPane };
  }

  waitForNoConnectionProcesses(): Promise<void> {
    return waitForNoConnectionProcesses(this.fixture);
  }

  async stop(): Promise<void> {
    this.disposers.forEach((dispose) => dispose());
    await this.proxy.stop();
    await this.fixture.stop();
  }
}

export async function attachTerminal(multiplexer: Multiplexer, paneId: string) {
  const recorder = new TerminalRecorder();
  const options = { size: PHONE_SIZE, shouldTakeOver: false };
  const attachment = await multiplexer.attachTerminal(paneId, options, recorder);
  return { attachment, recorder };
}

/** Reads snapshots until the pane exists and satisfies `predicate`. */
export function waitForPaneSnapshot(
  multiplexer: Multiplexer,
  paneId: string,
  predicate: (pane: PaneSnapshot) => unknown = () => true,
): Promise<PaneSnapshot> {
  return waitUntil(async () => {
    const { panes } = await multiplexer.readSnapshot();
    return panes.find((pane) => pane.id === paneId && predicate(pane));
  });
}

export function waitForScreenText(multiplexer: Multiplexer, paneId: string, text: string) {
  return waitForPaneSnapshot(multiplexer, paneId, ({ screenText }) => screenText.includes(text));
}
