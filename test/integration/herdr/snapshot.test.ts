import { waitUntil } from '../../support/waitUntil';
import { HerdrTestHost } from './HerdrTestHost';

describe('sessions', () => {
  test('lists the panes of every running session under distinct ids', async () => {
    const host = await HerdrTestHost.start();
    const workSession = await host.herdr.startSession('work');
    await host.server.createPane({ workspaceLabel: 'shop', tabLabel: 'api' });
    await workSession.createPane({ workspaceLabel: 'billing', tabLabel: 'db' });

    const { panes, problems } = await (await host.connect()).readSnapshot();

    expect(problems).toEqual([]);
    expect(panes.map(({ id, locationLabel }) => [id, locationLabel])).toEqual([
      ['default/w1:p1', 'shop › api'],
      ['work/w1:p1', 'billing › db'],
    ]);
  });

  test('reports no problem for a stopped session while another one runs', async () => {
    const host = await HerdrTestHost.start({ isRunning: false });
    await host.herdr.startSession('work');
    const multiplexer = await host.connect();

    const snapshot = await multiplexer.readSnapshot();

    expect(snapshot.problems).toEqual([]);
    expect(multiplexer.canCreateSession(snapshot)).toBe(true);
    expect(await multiplexer.createSession()).toBe('work/w1:p1');
  });

  test('gives a pane another serverId after the server restarts', async () => {
    const host = await HerdrTestHost.start();
    await host.server.createPane();
    const multiplexer = await host.connect();
    const [paneBefore] = (await multiplexer.readSnapshot()).panes;

    await host.server.stop();
    await host.server.start();
    const [paneAfter] = (await multiplexer.readSnapshot()).panes;

    expect(paneAfter?.id).toBe(paneBefore?.id);
    expect(paneAfter?.serverId).not.toBe(paneBefore?.serverId);
  });
});

describe('problems', () => {
  test('reports notRunning, and offers no new session, when no server runs', async () => {
    const multiplexer = await (await HerdrTestHost.start({ isRunning: false })).connect();

    const snapshot = await multiplexer.readSnapshot();

    expect(snapshot.problems).toEqual([{ code: 'notRunning' }]);
    expect(multiplexer.canCreateSession(snapshot)).toBe(false);
  });

  test('reports unsupportedVersion for a release before 0.8.2', async () => {
    const multiplexer = await (await HerdrTestHost.start({ version: '0.8.0' })).connect();

    expect((await multiplexer.readSnapshot()).problems).toEqual([
      { code: 'unsupportedVersion', versions: { installed: '0.8.0', minimum: '0.8.2' } },
    ]);
  });

  test('reports each failing session by name beside the panes of a working one', async () => {
    const host = await HerdrTestHost.start();
    const paneId = await host.server.createPane();
    (await host.herdr.startSession('old')).protocol = 20;
    (await host.herdr.startSession('truncated')).transformSnapshot = (text) => text.slice(0, 50);

    const { panes, problems } = await (await host.connect()).readSnapshot();

    expect(panes.map(({ id }) => id)).toEqual([paneId]);
    expect(problems).toEqual([
      { code: 'protocolMismatch', serverName: 'old' },
      { code: 'malformedOutput', serverName: 'truncated' },
    ]);
  });

  test('uses the installed binary that speaks the protocol of the server', async () => {
    const host = await HerdrTestHost.start({ version: '0.8.2', protocol: 20 });
    await host.herdr.installBinary({ installDirectory: '.cargo/bin' });
    const paneId = await host.server.createPane();
    const multiplexer = await host.connect();

    const { problems } = await multiplexer.readSnapshot();
    await multiplexer.renamePane(paneId, 'api');

    expect(problems).toEqual([]);
    expect(host.getPane(paneId).label).toBe('api');
  });
});

describe('agents', () => {
  test('reads the screens of agent panes only, whatever their labels contain', async () => {
    const host = await HerdrTestHost.start({ loginShell: 'fish' });
    const label = '"},{"pane_id":"w9:p9","state_change_seq":1} \\ 日本 ,{';
    const agentId = await host.createAgentPane({ label, workspaceLabel: label });
    const shellId = await host.createAgentPane({ forcedAgent: undefined });
    await host.showText(agentId, 'agent ✳ text');
    await host.showText(shellId, 'shell text');

    const { panes } = await (await host.connect()).readSnapshot();

    expect(panes).toMatchObject([
      { title: label, screenText: expect.stringMatching(/^agent ✳ text\n/) },
      { agent: 'none', screenText: '' },
    ]);
    expect((await host.herdr.readCommandLog()).filter((line) => line.includes(' read '))).toEqual([
      '--session default pane read w1:p1 --source detection',
    ]);
  });

  test('lists blocked panes in the order in which they became blocked', async () => {
    const host = await HerdrTestHost.start();
    const idleId = await host.createAgentPane();
    const laterId = await host.createAgentPane({ forcedAgent: 'gemini' });
    const earlierId = await host.createAgentPane();
    for (const paneId of [earlierId, laterId]) {
      await host.showText(paneId, 'Esc to cancel');
      await waitUntil(() => host.getPane(paneId).status === 'blocked');
    }

    const { panes } = await (await host.connect()).readSnapshot();

    expect(panes.map(({ id }) => id)).toEqual([earlierId, laterId, idleId]);
  });
});
