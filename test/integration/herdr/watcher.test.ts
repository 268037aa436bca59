import { readdir } from 'node:fs/promises';

import type { Multiplexer } from '../../../src/services/multiplexers/Multiplexer';
import { waitUntil } from '../../support/waitUntil';
import { HerdrTestHost } from './HerdrTestHost';

afterEach(() => jest.restoreAllMocks());

/** The watcher's 3 s poll never runs, so a change arrives only through an event or `refresh`. */
async function startWatcher(host: HerdrTestHost, multiplexer?: Multiplexer) {
  const connectedMultiplexer = multiplexer ?? (await host.connect());
  jest.spyOn(globalThis, 'setInterval').mockImplementation(() => setTimeout(() => undefined));
  const watch = await host.ssh.watch(connectedMultiplexer);
  const waitForBlocked = (paneId: string) =>
    waitUntil(() => watch.getPane(paneId)?.reportedStatus === 'blocked');
  return { ...watch, waitForBlocked };
}

/** Waits until exactly one subscription is open and it watches `paneCount` panes. */
function waitForSubscription(host: HerdrTestHost, paneCount: number) {
  return waitUntil(() => {
    const subscriptions = [...host.server.subscriptions.values()];
    return subscriptions.length === 1 && subscriptions[0]?.length === paneCount;
  });
}

describe('events', () => {
  test('delivers a blocked agent with its screen without a poll', async () => {
    const host = await HerdrTestHost.start();
    const paneId = await host.createAgentPane();
    const { getPane, waitForBlocked } = await startWatcher(host);
    await waitForSubscription(host, 1);

    await host.showText(paneId, 'Esc to cancel');
    await waitForBlocked(paneId);

    expect(getPane(paneId)?.screenText).toContain('Esc to cancel');
  });

  test('keeps every screen current when events and polls alternate', async () => {
    const host = await HerdrTestHost.start();
    const [firstId, secondId] = [await host.createAgentPane(), await host.createAgentPane()];
    await host.showText(secondId, 'old');
    const { watcher, getPane, waitForBlocked } = await startWatcher(host);
    await waitForSubscription(host, 2);

    await host.showText(firstId, 'Esc to cancel');
    await waitForBlocked(firstId);
    expect(getPane(secondId)?.screenText).toMatch(/^old\n/);

    await host.showText(secondId, ' new');
    await watcher.refresh();
    expect(getPane(firstId)?.screenText).toMatch(/^Esc to cancel\n/);
    expect(getPane(secondId)?.screenText).toMatch(/^old new\n/);
  });

  test('watches every session on the one channel', async () => {
    const host = await HerdrTestHost.start();
    const workSession = await host.herdr.startSession('work');
    const paneId = await workSession.createPane({ forcedAgent: 'codex' });
    const { waitForBlocked } = await startWatcher(host);
    await waitUntil(() => workSession.subscriptions.size + host.server.subscriptions.size === 2);

    workSession.tree.getPane('w1:p1').forcedStatus = 'blocked';

    await waitForBlocked(paneId);
  });

  test('subscribes to an agent that starts later, and closes the old subscription', async () => {
    const host = await HerdrTestHost.start();
    const paneId = await host.createAgentPane({ forcedAgent: undefined });
    const { waitForBlocked } = await startWatcher(host);
    await waitForSubscription(host, 0);

    host.getPane(paneId).forcedAgent = 'claude';
    await waitForSubscription(host, 1);
    await host.showText(paneId, 'Esc to cancel');

    await waitForBlocked(paneId);
  });

  test('renews a subscription that herdr closed', async () => {
    const host = await HerdrTestHost.start();
    await host.createAgentPane();
    const { watcher } = await startWatcher(host);
    await waitForSubscription(host, 1);

    host.server.loseEvents();

    await waitUntil(() => watcher.refresh().then(() => host.server.subscriptions.size === 1));
  });

  test('reads and sends only the pane that changed among 30 agents', async () => {
    const host = await HerdrTestHost.start();
    const paneId = await host.createAgentPane();
    for (let index = 1; index < 30; index += 1) await host.createAgentPane();
    const { proxy } = host.ssh;
    const { watcher, snapshots, waitForBlocked } = await startWatcher(host);
    await waitForSubscription(host, 30);
    await watcher.refresh();
    const panesBefore = snapshots.at(-1)?.panes ?? [];
    const commandCount = (await host.herdr.readCommandLog()).length;
    const byteCount = proxy.getByteCount();

    await host.showText(paneId, 'Esc to cancel');
    await waitForBlocked(paneId);

    const commands = (await host.herdr.readCommandLog()).slice(commandCount);
    expect(commands.filter((command) => command.includes('pane read'))).toHaveLength(1);
    expect(proxy.getByteCount() - byteCount).toBeLessThan(3000);
    expect(snapshots.at(-1)?.panes.filter((pane) => !panesBefore.includes(pane))).toHaveLength(1);
  });
});

describe('poll', () => {
  test("delivers a working agent's new text, but not its timer", async () => {
    const host = await HerdrTestHost.start();
    const paneId = await host.createAgentPane();
    await host.showText(paneId, 'Working (esc to interrupt · 5s');
    const { watcher, getPane } = await startWatcher(host);
    await watcher.refresh();

    await host.showText(paneId, ' · 40 tokens)');
    await watcher.refresh();
    expect(getPane(paneId)?.screenText).not.toContain('40 tokens');

    await host.showText(paneId, '\nTests passed');
    await watcher.refresh();
    expect(getPane(paneId)?.screenText).toContain('Tests passed');
  });

  test('delivers changes on a release that has no event bridge', async () => {
    const host = await HerdrTestHost.start({ version: '0.8.2' });
    const paneId = await host.createAgentPane();
    const { watcher, getPane } = await startWatcher(host);

    await host.showText(paneId, 'Esc to cancel');
    await watcher.refresh();

    expect(getPane(paneId)?.reportedStatus).toBe('blocked');
    expect(host.server.subscriptions.size).toBe(0);
  });

  test('reports a stopped server, and subscribes again when it is back', async () => {
    const host = await HerdrTestHost.start();
    await host.createAgentPane();
    const { watcher, snapshots, onEnd } = await startWatcher(host);

    await host.server.stop();
    await watcher.refresh();
    expect(snapshots.at(-1)).toMatchObject({ panes: [], problems: [{ code: 'notRunning' }] });

    await host.server.start();
    await watcher.refresh();
    await waitForSubscription(host, 1);
    expect(snapshots.at(-1)?.problems).toEqual([]);
    expect(onEnd).not.toHaveBeenCalled();
  });
});

describe('cleanup', () => {
  async function startSubscribedWatcher() {
    const host = await HerdrTestHost.start();
    await host.createAgentPane();
    const { proxy } = host.ssh;
    const { watcher } = await startWatcher(host);
    await waitForSubscription(host, 1);
    return { host, proxy, watcher };
  }

  test('leaves no process and no temporary file after close', async () => {
    const { host, watcher } = await startSubscribedWatcher();
    const processes = await host.ssh.fixture.listConnectionProcesses();
    const commandLines = processes.map(({ commandLine }) => commandLine).join('\n');
    const [, nonce] = /herdr ([0-9a-f]{16}) beckon-herdr-client/.exec(commandLines) ?? [];

    watcher.close();

    await host.ssh.waitForNoConnectionProcesses();
    expect(nonce).toBeDefined();
    expect((await readdir('/tmp')).filter((name) => name.includes(`${nonce}`))).toEqual([]);
  });

  test('ends by itself after a silently lost link', async () => {
    const { host, proxy } = await startSubscribedWatcher();

    proxy.dropClientSides();

    await host.ssh.waitForNoConnectionProcesses();
  });

  test('is ended by removeStaleClients on the next connection', async () => {
    const { host, proxy } = await startSubscribedWatcher();
    proxy.dropClientSides();

    await (await host.connect()).removeStaleClients();

    expect(host.server.subscriptions.size).toBe(0);
    await host.ssh.waitForNoConnectionProcesses();
  });

  test('is spared by removeStaleClients on its own connection and on another device', async () => {
    const host = await HerdrTestHost.start();
    const multiplexer = await host.connect();
    const { watcher, onEnd } = await startWatcher(host, multiplexer);

    await multiplexer.removeStaleClients();
    await (await host.connect('tablet')).removeStaleClients();
    await watcher.refresh();

    expect(onEnd).not.toHaveBeenCalled();
  });
});
