import { appendFile, mkdir, mkdtemp, readFile, realpath, rm } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';

import { createHomeDirectory } from './createHomeDirectory';
import { findProcesses, killProcesses, type FixtureProcess } from './fixtureProcesses';
import { findFreePort, LOOPBACK_ADDRESS } from './loopback';
import { findProgram, runProgram } from './programs';
import type { HostKeyType, SshdFixtureOptions } from './SshdFixtureOptions';
import { SshdProcess } from './SshdProcess';
import { writeSshdConfig } from './writeSshdConfig';

export interface SshdFixture {
  hostname: string;
  port: number;
  username: string;
  /** An authorized Ed25519 key in OpenSSH format. */
  privateKey: string;
  privateKeyPath: string;
  homeDirectory: string;
  /** An empty directory at the front of the PATH of commands. */
  binDirectory: string;
  /** The variables that isolate commands and tmux: HOME, PATH, SHELL and TMUX_TMPDIR. */
  environment: Record<string, string>;
  /** Of the key of type `hostKeyType`; `replaceHostKey` updates it. */
  hostKeyFingerprint: string;
  /** sshd's log so far, across restarts. */
  readLog(): string;
  /** Counts the authentication requests in the log, of any method, including `none`. */
  countAuthenticationAttempts(): number;
  /** Adds a line to the authorized keys. */
  authorizeKey(publicKey: string): Promise<void>;
  /** Restarts sshd with a new host key. */
  replaceHostKey(): Promise<void>;
  /** Restarts sshd with an additional host key. */
  addHostKey(type: HostKeyType): Promise<void>;
  /** Drops every connection and listens on the same port again. tmux keeps running. */
  restart(): Promise<void>;
  /** Runs tmux against the fixture's own server and returns its standard output, untrimmed. */
  runTmux(...args: string[]): Promise<string>;
  /** Lists the running processes that an SSH connection started, apart from tmux's server and panes. */
  listConnectionProcesses(): Promise<FixtureProcess[]>;
  /** Ends sshd, tmux and every process that they started, and deletes the fixture's files. */
  stop(): Promise<void>;
}

/** The system's temporary directory can be too long for the path of tmux's socket. */
const DIRECTORY_PREFIX = '/tmp/beckon-';

/** Creates a key pair without a passphrase and returns its fingerprint. */
async function generateKeyFile(keyPath: string, type: HostKeyType): Promise<string> {
  const [algorithm = type, bitCount = '256'] = type.split('-');
  await rm(keyPath, { force: true });
  const keyOptions = ['-t', algorithm, '-b', bitCount, '-N', '', '-C', 'fixture'];
  await runProgram('ssh-keygen', ['-q', ...keyOptions, '-f', keyPath]);
  const [, fingerprint = ''] = (await runProgram('ssh-keygen', ['-lf', keyPath])).split(' ');
  return fingerprint;
}

function isConnectionProcess({ environmentText }: FixtureProcess): boolean {
  return environmentText.includes('SSH_CONNECTION=') && !environmentText.includes('TMUX_PANE=');
}

/** Starts an OpenSSH server on loopback for the current user, with its own keys, HOME and tmux. */
export async function startSshdFixture(options: SshdFixtureOptions = {}): Promise<SshdFixture> {
  const { hostKeyType = 'ed25519', loginShell } = options;
  const defaultPathDirectories = [path.dirname(findProgram('tmux')), '/usr/bin', '/bin'];
  const shellPath = loginShell ? findProgram(loginShell) : (userInfo().shell ?? '/bin/sh');

  const directory = await realpath(await mkdtemp(DIRECTORY_PREFIX));
  const homeDirectory = path.join(directory, 'home');
  const binDirectory = path.join(directory, 'bin');
  const privateKeyPath = path.join(directory, 'client_key');
  const authorizedKeysPath = `${privateKeyPath}.pub`;
  const hostKeyPath = path.join(directory, 'host_key');
  const configPath = path.join(directory, 'sshd_config');
  const environment = {
    HOME: homeDirectory,
    PATH: [...new Set([binDirectory, ...(options.pathDirectories ?? defaultPathDirectories)])].join(
      ':',
    ),
    SHELL: shellPath,
    TMUX_TMPDIR: directory,
  };
  const environmentEntry = `TMUX_TMPDIR=${directory}`;
  const sshd = new SshdProcess(configPath);

  const restart = async () => {
    await sshd.stop();
    await sshd.start();
  };
  const stop = async () => {
    await sshd.stop();
    await killProcesses(environmentEntry);
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  };

  try {
    const [hostKeyFingerprint, port] = await Promise.all([
      generateKeyFile(hostKeyPath, hostKeyType),
      findFreePort(),
      generateKeyFile(privateKeyPath, 'ed25519'),
      createHomeDirectory(homeDirectory, shellPath, loginShell !== undefined),
      mkdir(binDirectory),
    ]);
    await writeSshdConfig(
      { configPath, port, hostKeyPath, authorizedKeysPath, environment },
      options,
    );
    await sshd.start();

    const fixture: SshdFixture = {
      hostname: LOOPBACK_ADDRESS,
      port,
      username: userInfo().username,
      privateKey: await readFile(privateKeyPath, 'utf8'),
      privateKeyPath,
      homeDirectory,
      binDirectory,
      environment,
      hostKeyFingerprint,
      readLog: () => sshd.log,
      countAuthenticationAttempts: () => sshd.log.split('userauth-request for user').length - 1,
      authorizeKey: (publicKey) => appendFile(authorizedKeysPath, `${publicKey}\n`),
      async replaceHostKey() {
        fixture.hostKeyFingerprint = await generateKeyFile(hostKeyPath, hostKeyType);
        await restart();
      },
      async addHostKey(type) {
        await generateKeyFile(`${hostKeyPath}_${type}`, type);
        await appendFile(configPath, `HostKey ${hostKeyPath}_${type}\n`);
        await restart();
      },
      restart,
      runTmux: (...args) =>
        runProgram('tmux', ['-u', ...args], { env: environment, cwd: homeDirectory }),
      async listConnectionProcesses() {
        // tmux exits with an error if it has no server.
        const serverId = await fixture.runTmux('display-message', '-p', '#{pid}').catch(() => '');
        const processes = await findProcesses(environmentEntry);
        return processes
          .filter(isConnectionProcess)
          .filter(({ processId }) => processId !== Number(serverId));
      },
      stop,
    };
    return fixture;
  } catch (error) {
    await stop();
    throw error;
  }
}
