import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { compare } from 'compare-versions';
import { build } from 'esbuild';

import { quoteShellArgument } from '../../src/services/ssh/quoteShellArgument';
import { findProgram } from '../sshd/programs';
import type { SshdFixture } from '../sshd/startSshdFixture';
import type { ClientConfig } from './cli';
import { FakeHerdrServer } from './FakeHerdrServer';
import { LATEST_PROTOCOL, LATEST_VERSION } from './herdrResponses';

interface BinaryOptions {
  version?: string;
  /** A protocol other than the server's makes every API command fail with `protocol_mismatch`. */
  protocol?: number;
  /** Relative to the home directory. Defaults to `.local/bin`, which is not on the PATH. */
  installDirectory?: string;
}

export interface FakeHerdrOptions extends BinaryOptions {
  /** Whether the default session is running. Defaults to true. */
  isRunning?: boolean;
}

export interface FakeHerdr {
  binaryPath: string;
  defaultSession: FakeHerdrServer;
  startSession(name: string): Promise<FakeHerdrServer>;
  /** Installs another executable for the same sessions, or replaces one. Returns its path. */
  installBinary(options: BinaryOptions): Promise<string>;
  /** The first arguments of every invocation so far, joined by spaces. */
  readCommandLog(): Promise<string[]>;
}

/**
 * A snapshot reads each agent's screen with its own process. herdr starts in milliseconds and
 * Node.js does not, so the launcher answers that one command from the pane backend directly.
 */
function createLauncher(scriptPath: string, sessionsDirectory: string, logPath: string): string {
  return `#!/bin/sh
printf '%.200s\\n' "$*" >>${quoteShellArgument(logPath)}
session_directory=${quoteShellArgument(sessionsDirectory)}/$2
if [ "$*" = "--session $2 pane read $5 --source detection" ] && [ -S "$session_directory/herdr.sock" ]; then
  ${quoteShellArgument(findProgram('tmux'))} -u -S "$session_directory/tmux.sock" \\
    capture-pane -p -t "=\${5%:*}_\${5#*:}:" 2>/dev/null && exit
fi
exec ${quoteShellArgument(process.execPath)} ${quoteShellArgument(scriptPath)} "$@"
`;
}

/**
 * Installs a fake `herdr` in the fixture's home directory. Real programs run in its panes. The
 * fixture's `stop` also stops its servers.
 */
export async function installFakeHerdr(
  fixture: SshdFixture,
  { isRunning = true, ...binaryOptions }: FakeHerdrOptions = {},
): Promise<FakeHerdr> {
  const sessionsDirectory = path.join(fixture.homeDirectory, '.config/herdr/sessions');
  const logPath = path.join(fixture.homeDirectory, '.config/herdr/commands.log');
  const servers: FakeHerdrServer[] = [];

  async function installBinary({
    version = LATEST_VERSION,
    protocol = LATEST_PROTOCOL,
    installDirectory = '.local/bin',
  }: BinaryOptions): Promise<string> {
    const binaryPath = path.join(fixture.homeDirectory, installDirectory, 'herdr');
    const scriptPath = path.join(`${binaryPath}-files`, 'cli.cjs');
    const entryPoints = [path.join(__dirname, 'cli.ts')];
    await build({ entryPoints, outfile: scriptPath, bundle: true, platform: 'node' });
    const hasEventBridge = compare(version, '0.9.1', '>=');
    const config: ClientConfig = { version, protocol, hasEventBridge, sessionsDirectory };
    await writeFile(path.join(path.dirname(scriptPath), 'client.json'), JSON.stringify(config));
    const launcher = createLauncher(scriptPath, sessionsDirectory, logPath);
    await writeFile(binaryPath, launcher, { mode: 0o755 });
    return binaryPath;
  }

  function createServer(name: string): FakeHerdrServer {
    const directory = path.join(sessionsDirectory, name);
    const server = new FakeHerdrServer(name, directory, fixture.environment);
    servers.push(server);
    return server;
  }

  await mkdir(sessionsDirectory, { recursive: true });
  await writeFile(logPath, '');
  const binaryPath = await installBinary(binaryOptions);
  const defaultSession = createServer('default');
  if (isRunning) await defaultSession.start();

  const stopFixture = fixture.stop;
  fixture.stop = async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await stopFixture();
  };

  return {
    binaryPath,
    defaultSession,
    installBinary,
    async startSession(name) {
      const server = createServer(name);
      await server.start();
      return server;
    },
    readCommandLog: async () => (await readFile(logPath, 'utf8')).split('\n').filter(Boolean),
  };
}
