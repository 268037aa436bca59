import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { FakeHerdrServer } from '../../../dev/herdr/FakeHerdrServer';
import {
  installFakeHerdr,
  type FakeHerdr,
  type FakeHerdrOptions,
} from '../../../dev/herdr/installFakeHerdr';
import type { PaneOptions } from '../../../dev/herdr/PaneTree';
import { startHerdrAgent, type HerdrAgentOptions } from '../../../dev/herdr/startHerdrAgent';
import type { SshdFixtureOptions } from '../../../dev/sshd/SshdFixtureOptions';
import { createNonce } from '../../../src/services/common/createNonce';
import { parsePaneId } from '../../../src/services/multiplexers/herdr/herdrIds';
import type { Multiplexer } from '../../../src/services/multiplexers/Multiplexer';
import type { HostSession } from '../../../src/services/session/HostSession';
import { connectFixtureSession } from '../../support/createFixtureSession';
import { waitUntil } from '../../support/waitUntil';
import { TestHost } from '../multiplexers/TestHost';

/** The last line of a recorder's screen. */
export const RECORDER_PROMPT = 'recording';

const startedHosts: HerdrTestHost[] = [];

afterEach(async () => {
  await Promise.all(startedHosts.splice(0).map((host) => host.stop()));
});

/** A `TestHost` with the fake herdr. It stops, with its connections, after the test. */
export class HerdrTestHost {
  readonly server: FakeHerdrServer;
  private readonly sessions: HostSession[] = [];

  private constructor(
    readonly ssh: TestHost,
    readonly herdr: FakeHerdr,
  ) {
    this.server = herdr.defaultSession;
  }

  static async start(options: FakeHerdrOptions & SshdFixtureOptions = {}): Promise<HerdrTestHost> {
    const ssh = await TestHost.start(options);
    const host = new HerdrTestHost(ssh, await installFakeHerdr(ssh.fixture, options));
    startedHosts.push(host);
    return host;
  }

  connect(deviceId?: string): Promise<Multiplexer> {
    return this.ssh.connect('herdr', deviceId);
  }

  async connectSession(): Promise<HostSession> {
    const session = await connectFixtureSession(this.ssh.fixture, { port: this.ssh.proxy.port });
    this.sessions.push(session);
    return session;
  }

  startAgent(options: HerdrAgentOptions) {
    return startHerdrAgent(this.ssh.fixture, this.server, options);
  }

  getPane(paneId: string) {
    return this.server.tree.getPane(parsePaneId(paneId).localPaneId);
  }

  readScreen(paneId: string): Promise<string> {
    return this.server.tree.backend.capturePane(this.getPane(paneId).paneId);
  }

  /** Creates a Claude Code pane whose screen shows whatever `showText` receives. */
  createAgentPane(options: PaneOptions = {}): Promise<string> {
    return this.server.createPane({
      forcedAgent: 'claude',
      command: 'exec cat >/dev/null',
      ...options,
    });
  }

  async showText(paneId: string, text: string): Promise<void> {
    await this.server.tree.backend.sendBytes(this.getPane(paneId).paneId, Buffer.from(text));
    await waitUntil(async () => (await this.readScreen(paneId)).includes(text));
  }

  /** Creates a pane that prints `setupSequence`, a printf format, and records its raw input. */
  async createRecorder(setupSequence = '') {
    const filePath = path.join(this.ssh.fixture.homeDirectory, `input-${createNonce()}`);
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

  async stop(): Promise<void> {
    for (const session of this.sessions) session.connection.close();
    await this.ssh.stop();
  }
}
