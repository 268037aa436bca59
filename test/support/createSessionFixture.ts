import { createDemoHost } from '../../dev/demo/createDemoHost';
import { ManualScheduler } from '../../dev/demo/DemoScheduler';
import type { DemoHostSpec, LocatedPaneSpec } from '../../dev/demo/demoTypes';
import { createUuid } from '../../dev/fakes/createUuid';
import { FakeNetworkMonitor } from '../../dev/fakes/fakeDevice';
import { FakeSshTransport } from '../../dev/fakes/FakeSshTransport';
import { HostSession } from '../../src/services/session/HostSession';
import type { Pane } from '../../src/types/pane';
import { createHost, MemoryHostRepository } from './MemoryHostRepository';

export function createAgentPaneSpec(title: string): LocatedPaneSpec {
  return {
    multiplexer: 'tmux',
    location: ['api', title],
    label: title,
    agent: { agent: 'claude-code' },
  };
}

/** The dependencies of a session on a trusted fake host. Tests run it on Jest's fake timers. */
export function createSessionDependencies(spec: Partial<DemoHostSpec> = {}) {
  const host = createHost();
  const { hostname, username } = host;
  const demoHost = createDemoHost(
    { hostname, username, multiplexers: ['tmux'], panes: [createAgentPaneSpec('main')], ...spec },
    new ManualScheduler(),
  );
  const { sshHost } = demoHost;
  const credential = { type: 'password', password: 'test-password' } as const;
  return {
    demoHost,
    sshHost,
    createSshTransport: async () => new FakeSshTransport(() => sshHost),
    createUuid,
    networkMonitor: new FakeNetworkMonitor(),
    hostRepository: new MemoryHostRepository(host, credential, sshHost.hostKey),
    onAgentBlocked: jest.fn(),
  };
}

export function createSessionFixture(spec?: Partial<DemoHostSpec>) {
  const dependencies = createSessionDependencies(spec);
  const session = new HostSession(dependencies.hostRepository.host.id, dependencies);
  const getState = () => session.store.getState();

  async function connect(): Promise<void> {
    session.connection.connect();
    await jest.advanceTimersByTimeAsync(0);
  }

  function getPane(title = 'main'): Pane {
    const pane = Object.values(getState().panes).find((other) => other.title === title);
    if (!pane) throw new Error(`The session has no pane with the title ${title}`);
    return pane;
  }

  function getAgent(title = 'main') {
    const { agent } = dependencies.demoHost.getPane(title);
    if (!agent) throw new Error(`The pane with the title ${title} runs no agent`);
    return agent;
  }

  return { ...dependencies, session, getState, connect, getPane, getAgent };
}
