import type { MultiplexerProblemCode } from '../../../src/types/session';
import type { ScenarioHost } from '../Scenario';
import { runAfterConnect } from './runAfterConnect';
import { WORKSTATION } from './workstation';

const DROP_DELAY_MS = 3000;
/** Longer than all of the app's retries together. */
const OUTAGE_DURATION_MS = 40_000;

function createHost(name: string, overrides: Partial<ScenarioHost>): ScenarioHost {
  const hostname = `${name.toLowerCase().replaceAll(' ', '-')}.example.net`;
  return { ...WORKSTATION, name, hostname, ...overrides };
}

function createHerdrProblemHost(name: string, problem: MultiplexerProblemCode): ScenarioHost {
  return createHost(name, {
    configure({ multiplexers }) {
      multiplexers.herdr.problem = problem;
    },
  });
}

export const FAILING_HOSTS: ScenarioHost[] = [
  createHost('Times out', {
    configure({ sshHost }) {
      sshHost.connectFault = 'timeout';
    },
  }),
  createHost('Port closed', {
    configure({ sshHost }) {
      sshHost.connectFault = 'refuse';
    },
  }),
  createHost('Not SSH', {
    configure({ sshHost }) {
      sshHost.connectFault = 'handshake';
    },
  }),
  createHost('Refuses login', {
    configure({ sshHost }) {
      sshHost.acceptedCredentials = [];
    },
  }),
  createHost('Drops', {
    configure(host) {
      runAfterConnect(host, DROP_DELAY_MS, () => {
        host.sshHost.connectFault = 'refuse';
        host.sshHost.dropConnections();
        host.scheduler.schedule(() => (host.sshHost.connectFault = undefined), OUTAGE_DURATION_MS);
      });
    },
  }),
  createHost('Changed key', { configure: ({ sshHost }) => sshHost.replaceHostKey() }),
  createHost('Missing password', { password: 'demo-password', isPasswordMissing: true }),
  createHost('No multiplexer', { multiplexers: [], panes: [] }),
  createHost('Nothing running', { multiplexers: ['tmux'], panes: [] }),
  createHerdrProblemHost('herdr stopped', 'notRunning'),
  createHerdrProblemHost('herdr outdated', 'unsupportedVersion'),
  createHerdrProblemHost('herdr mismatch', 'protocolMismatch'),
  createHerdrProblemHost('herdr malformed', 'malformedOutput'),
  createHost('tmux failing', {
    configure({ multiplexers }) {
      multiplexers.tmux.problem = 'commandFailed';
    },
  }),
];
