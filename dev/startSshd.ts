// `npm run dev:sshd`: a real sshd on loopback, with scripted agents in tmux and in the fake herdr.
import path from 'node:path';

import { startScriptedAgent, type TmuxAgentOptions } from './agents/startScriptedAgent';
import { installFakeHerdr } from './herdr/installFakeHerdr';
import { startHerdrAgent } from './herdr/startHerdrAgent';
import { startSshdFixture, type SshdFixture } from './sshd/startSshdFixture';

const REPLY_DELAY_MS = 4_000;

const TMUX_AGENTS: TmuxAgentOptions[] = [
  {
    agent: 'claude-code',
    sessionName: 'api',
    windowName: 'migrate',
    request: { type: 'command', command: 'npm run db:migrate', description: 'Apply the migration' },
  },
  {
    agent: 'codex',
    sessionName: 'api',
    windowName: 'tests',
    request: { type: 'command', command: 'npm test -- --coverage' },
  },
  { agent: 'claude-code', sessionName: 'docs', windowName: 'guide' },
];

async function startHerdr(fixture: SshdFixture): Promise<void> {
  const { defaultSession } = await installFakeHerdr(fixture);
  const options = [{ label: 'Session cookies' }, { label: 'Bearer tokens' }];
  await startHerdrAgent(fixture, defaultSession, {
    agent: 'claude-code',
    workspaceLabel: 'web',
    tabLabel: 'sign-in',
    directory: path.join(fixture.homeDirectory, 'web'),
    replyDelayMs: REPLY_DELAY_MS,
    request: {
      type: 'questions',
      questions: [{ header: 'Sign-in', text: 'How should the client authenticate?', options }],
    },
  });
}

function formatLogin(fixture: SshdFixture): string {
  return `
Hostname     ${fixture.hostname}
Port         ${fixture.port}
Username     ${fixture.username}
Host key     ${fixture.hostKeyFingerprint}
Private key  ${fixture.privateKeyPath}

Import the private key under Keys, then add the host in the preview (npm run dev).
The key logs in to your own account until you press Ctrl-C, which also deletes it.`;
}

async function startSshd(): Promise<void> {
  // The listeners stay, so that a repeated signal does not interrupt the cleanup.
  const stopSignal = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  const fixture = await startSshdFixture();
  try {
    for (const options of TMUX_AGENTS) {
      await startScriptedAgent(fixture, { ...options, replyDelayMs: REPLY_DELAY_MS });
    }
    await startHerdr(fixture);
    console.log(formatLogin(fixture));
    await stopSignal;
  } finally {
    await fixture.stop();
  }
}

startSshd().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
