import fc from 'fast-check';

import { startScriptedAgent } from '../../../dev/agents/startScriptedAgent';
import { installFakeHerdr } from '../../../dev/herdr/installFakeHerdr';
import { startHerdrAgent } from '../../../dev/herdr/startHerdrAgent';
import { startFaultProxy } from '../../../dev/sshd/startFaultProxy';
import { startSshdFixture } from '../../../dev/sshd/startSshdFixture';
import { sleep } from '../../../src/services/common/sleep';
import { MULTIPLEXER_KINDS } from '../../../src/types/host';
import { connectFixtureSession } from '../../support/createFixtureSession';
import { waitUntil } from '../../support/waitUntil';
import { SessionPane } from '../replies/SessionPane';
import { OPERATIONS } from './operations';

const SEED = 20270111;
const FAULT_COUNT = 100;
const ROUND_TRIP_MS = 30;
const SHORT_STALL_MS = 400;
/** Host scripts end by themselves some time after the last request on a lost link. */
const CLEANUP_TIMEOUT_MS = 60_000;

async function startHost() {
  const sshd = await startSshdFixture();
  const { defaultSession } = await installFakeHerdr(sshd);
  const agents = {
    tmux: await startScriptedAgent(sshd, { agent: 'claude-code' }),
    herdr: await startHerdrAgent(sshd, defaultSession, { agent: 'claude-code' }),
  };
  const proxy = await startFaultProxy({ targetPort: sshd.port, roundTripMs: ROUND_TRIP_MS });
  const session = await connectFixtureSession(sshd, { port: proxy.port });
  return { sshd, agents, proxy, session };
}

let host: Awaited<ReturnType<typeof startHost>>;

async function breakConnection(applyFault: () => unknown): Promise<void> {
  const transport = host.session.getTransport();
  await applyFault();
  await waitUntil(() => host.session.getTransport() !== transport);
  host.proxy.resume();
  // A phone reports the change of network, which skips the first delay.
  host.session.connection.restore();
}

const FAULTS = {
  cut: () => breakConnection(() => host.proxy.dropConnections()),
  'silent loss': () => breakConnection(() => host.proxy.dropClientSides()),
  'sshd restart': () => breakConnection(() => host.sshd.restart()),
  'long stall': () =>
    breakConnection(() => {
      host.proxy.stall();
      host.session.connection.restore();
    }),
  async 'short stall'() {
    host.proxy.stall();
    await sleep(SHORT_STALL_MS);
    host.proxy.resume();
  },
};

function createKeyArbitrary<Table extends object>(table: Table) {
  return fc.constantFrom(...(Object.keys(table) as (keyof Table)[]));
}

const cases = fc.sample(
  fc.noBias(
    fc.record({
      multiplexer: fc.constantFrom(...MULTIPLEXER_KINDS),
      operation: createKeyArbitrary(OPERATIONS),
      fault: createKeyArbitrary(FAULTS),
      percentage: fc.integer({ min: 0, max: 100 }),
    }),
  ),
  { seed: SEED, numRuns: FAULT_COUNT },
);
// A cut or a restart also ends what an earlier silent loss left behind, and would hide it.
cases.sort(
  (first, second) => Number(first.fault === 'silent loss') - Number(second.fault === 'silent loss'),
);

beforeAll(async () => {
  host = await startHost();
});

afterAll(async () => {
  host.session.replies.dispose();
  host.session.connection.close();
  await host.proxy.stop();
  await host.sshd.stop();
});

// An unhandled rejection ends the Jest process, so each case also shows that none occurs.
test.each(cases)(
  '$#: $operation on $multiplexer completes exactly once after a $fault at $percentage%',
  async ({ multiplexer, operation, fault, percentage }) => {
    const { session, agents } = host;
    const agent = agents[multiplexer];
    const pane = new SessionPane(session, agent.paneId);
    await agent.setIdle();
    await session.refresh();
    await pane.waitForInputBox();
    const { run, durationMs } = OPERATIONS[operation];

    async function runFault() {
      await sleep((durationMs * percentage) / 100);
      await FAULTS[fault]();
      await waitUntil(() => MULTIPLEXER_KINDS.every(isAvailable));
    }
    await run({ session, pane, agent, runFault });

    expect(session.store.getState().connState).toBe('connected');
  },
);

function isAvailable(multiplexer: string): boolean {
  const pane = Object.values(host.session.store.getState().panes).find(
    (other) => other.multiplexer === multiplexer,
  );
  return pane !== undefined && typeof host.session.getPaneTarget(pane.key) !== 'string';
}

test('afterwards no tmux session of the app is left', async () => {
  const listSessions = () => host.sshd.runTmux('list-sessions', '-F', '#{session_name}');

  await expect(waitUntil(async () => (await listSessions()) === 'api\n')).resolves.toBe(true);
});

test('afterwards no process of an earlier connection is left', async () => {
  const transport = host.session.getTransport();
  const { stdout = '' } =
    (await transport?.exec({ name: 'print', script: 'printf %s "$SSH_CONNECTION"', args: [] })) ??
    {};
  const listStaleProcesses = async () =>
    (await host.sshd.listConnectionProcesses())
      .filter(({ environmentText }) => !environmentText.includes(`SSH_CONNECTION=${stdout}`))
      .map(({ commandLine }) => commandLine.slice(0, 200));

  await waitUntil(async () => (await listStaleProcesses()).length === 0, {
    timeoutMs: CLEANUP_TIMEOUT_MS,
  }).catch(() => undefined);

  expect(stdout).not.toBe('');
  expect(await listStaleProcesses()).toEqual([]);
});
