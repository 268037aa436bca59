import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { FakeHerdrServer } from '../../../dev/herdr/FakeHerdrServer';
import {
  installFakeHerdr,
  type FakeHerdr,
  type FakeHerdrOptions,
} from '../../../dev/herdr/installFakeHerdr';
import type { PaneOptions } from '../../../dev/herdr/PaneTree';
import { connectToFixture } from '../../../dev/sshd/connectToFixture';
import { startFaultProxy } from '../../../dev/sshd/startFaultProxy';
import {
  startSshdFixture,
  type SshdFixture,
  type SshdFixtureOptions,
} from '../../../dev/sshd/startSshdFixture';
import { createNonce } from '../../../src/services/common/createNonce';
import { createHerdrMultiplexer } from '../../../src/services/multiplexers/herdr/createHerdrMultiplexer';
import { parsePaneId } from '../../../src/services/multiplexers/herdr/herdrIds';
import type { Multiplexer } from '../../../src/services/multiplexers/Multiplexer';
import { connectFixtureSession } from '../../support/createFixtureSession';
import { waitUntil } from '../../support/waitUntil';

/** The last line of a recorder's screen. */
export const RECORDER_PROMPT = 'recording';

interface ConnectOptions {
  port?: number;
  deviceId?: string;
  binaryPaths?: string[];
}

const startedHosts: HerdrTestHost[] = [];

afterEach(async () => {
  await Promise.all(startedHosts.splice(0).map((host) => host.stop()));
});

/** An sshd fixture with the fake herdr. It stops, with its connections, after the test. */
export class HerdrTestHost {
  readonly deviceId = createNonce();
  readonly server: FakeHerdrServer;
  private readonly disposers: (() => unknown)[] = [];

  private constructor(
    readonly fixture: SshdFixture,
    readonly herdr: FakeHerdr,
  ) {
    this.server = herdr.defaultSession;
  }

  static async start(options: FakeHerdrOptions & SshdFixtureOptions = {}): Promise<HerdrTestHost> {
    const fixture = await startSshdFixture(options);
    const host = new HerdrTestHost(fixture, await installFakeHerdr(fixture, options));
    startedHosts.push(host);
    return host;
  }

  async connect(options: ConnectOptions = {}): Promise<Multiplexer> {
    const { port, deviceId = this.deviceId, binaryPaths = [this.herdr.binaryPath] } = options;
    const transport = await connectToFixture(this.fixture, { port });
    this.addDisposer(() => transport.close());
    return createHerdrMultiplexer({ transport, binaryPaths, deviceId });
  }

  async connectSession(options?: Parameters<typeof connectFixtureSession>[1]) {
    const session = await connectFixtureSession(this.fixture, options);
    this.addDisposer(() => session.connection.close());
    return session;
  }

  async startProxy() {
    const proxy = await startFaultProxy({ targetPort: this.fixture.port });
    this.addDisposer(() => proxy.stop());
    return proxy;
  }

  addDisposer(dispose: () => unknown): void {
    this.disposers.push(dispose);
  }

  getPane(paneId: string) {
    return this.server.tree.getPane(parsePaneId(paneId).localPaneId);
  }

  readScreen(paneId: string): Promise<string> {
    return this.server.tree.backend.capturePane(this.getPane(paneId).paneId);
  }

  /** Creates a Claude Code pane whose screen shows whatever `showText` receives. */
  createAgentPane(options: PaneOptions = {}): Promise<string> {
    return this.server.createPane({ agent: 'claude', command: 'exec cat >/dev/null', ...options });
  }

  async showText(paneId: string, text: string): Promise<void> {
    await this.server.tree.backend.sendBytes(this.getPane(paneId).paneId, Buffer.from(text));
    await waitUntil(async () => (await this.readScreen(paneId)).includes(text));
  }

  /** Creates a pane that prints `setupSequence`, a printf format, and records its raw input. */
  async createRecorder(setupSequence = '') {
    const filePath = path.join(this.fixture.homeDirectory, `input-${createNonce()}`);
    const paneId = await this.server.createPane({
      command: `stty raw -echo; exec 3>${filePath}; printf '${setupSequence}${RECORDER_PROMPT}'; exec cat >&3`,
    });
    await waitUntil(async () => (await this.readScreen(paneId)).includes(RECORDER_PROMPT));
    const readInput = () => readFile(filePath, 'utf8');
    /** Resolves with the input once it ends with `suffix`. */
    const waitForInput = (suffix: string) =>
      waitUntil(async () => (await readInput()).endsWith(suffix)).then(readInput);
    return { paneId, readInput, waitForInput };
  }

  async waitForNoClientProcess(timeoutMs?: number): Promise<void> {
    const isIdle = async () => (await this.fixture.listConnectionProcesses()).length === 0;
    await waitUntil(isIdle, { timeoutMs });
  }

  private async stop(): Promise<void> {
    for (const dispose of this.disposers.reverse()) await dispose();
    await this.fixture.stop();
  }
}
