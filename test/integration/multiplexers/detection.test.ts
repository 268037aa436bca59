import { appendFile, mkdir, readdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { findProgram } from '../../../dev/sshd/programs';
import type { LoginShell } from '../../../dev/sshd/SshdFixtureOptions';
import { detectMultiplexers } from '../../../src/services/multiplexers/detectMultiplexers';
import { TestHost } from './TestHost';

const REQUIRED_PROGRAMS = ['sh', 'awk', 'cat', 'env', 'id', 'ps', 'sed', 'sleep', 'touch'];
/** The files that an interactive login shell reads. fish also reads its file for an exec. */
const INTERACTIVE_FILES = {
  bash: '.bash_profile',
  zsh: '.zshrc',
  fish: '.config/fish/config.fish',
};

let host: TestHost;

afterEach(() => host.stop());

function resolveInHome(relativePath: string): string {
  return path.join(host.fixture.homeDirectory, relativePath);
}

async function linkProgram(programName: string, linkPath: string): Promise<void> {
  await mkdir(path.dirname(linkPath), { recursive: true });
  await symlink(findProgram(programName), linkPath);
}

/** Starts a host with noisy startup files, and with no multiplexer on the PATH of commands. */
async function startHost(loginShell: LoginShell): Promise<void> {
  host = await TestHost.start({ loginShell, pathDirectories: [] });
  for (const name of REQUIRED_PROGRAMS) {
    await linkProgram(name, path.join(host.fixture.binDirectory, name));
  }
}

async function addInteractiveCommand(shell: LoginShell, command: string): Promise<void> {
  const line = shell === 'fish' ? `if status is-interactive; ${command}; end` : command;
  await appendFile(resolveInHome(INTERACTIVE_FILES[shell]), `${line}\n`);
}

/** Replaces the PATH, to which the system's own startup files add the directory of tmux. */
function setLoginPath(shell: LoginShell, homeSubdirectory: string): Promise<void> {
  const loginPath = `${resolveInHome(homeSubdirectory)}:${host.fixture.binDirectory}`;
  return addInteractiveCommand(shell, `printf 'welcome'; export PATH="${loginPath}"`);
}

async function detectKinds(): Promise<string[]> {
  const multiplexers = await detectMultiplexers(await host.openTransport(), 'phone');
  return multiplexers.map(({ kind }) => kind);
}

describe.each(['bash', 'zsh', 'fish'] as const)('under %s with noisy startup files', (shell) => {
  beforeEach(() => startHost(shell));

  test('finds both multiplexers in usual install directories, herdr first', async () => {
    await linkProgram('tmux', resolveInHome('.local/bin/tmux'));
    await linkProgram('true', resolveInHome('.local/share/mise/installs/herdr/0.9.2/herdr'));

    expect(await detectKinds()).toEqual(['herdr', 'tmux']);
  });

  test("finds and runs a tmux that only the login shell's PATH has", async () => {
    await linkProgram('tmux', resolveInHome('my tools/tmux'));
    await setLoginPath(shell, 'my tools');

    const tmux = await host.connect('tmux');

    expect((await tmux.readSnapshot()).problems).toEqual([{ code: 'notRunning' }]);
  });

  test('finds nothing on a host without a multiplexer', async () => {
    await setLoginPath(shell, 'empty');

    expect(await detectKinds()).toEqual([]);
  });
});

describe('with tmux on the PATH of commands', () => {
  beforeEach(async () => {
    await startHost('zsh');
    await linkProgram('tmux', path.join(host.fixture.binDirectory, 'tmux'));
  });

  test('starts no login shell', async () => {
    await addInteractiveCommand('zsh', 'touch ~/marker');

    expect(await detectKinds()).toEqual(['tmux']);
    expect(await readdir(host.fixture.homeDirectory)).not.toContain('marker');
  });

  test('asks the login shell for a herdr that has run on the host', async () => {
    await linkProgram('true', resolveInHome('tools/herdr'));
    await mkdir(resolveInHome('.config/herdr'));
    await setLoginPath('zsh', 'tools');

    expect(await detectKinds()).toEqual(['herdr', 'tmux']);
  });

  test('finishes although the login shell hangs', async () => {
    await mkdir(resolveInHome('.config/herdr'));
    await addInteractiveCommand('zsh', 'sleep 600');

    expect(await detectKinds()).toEqual(['tmux']);
  });
});

test('prefers the tmux binary that can talk to the running server', async () => {
  await startHost('bash');
  const incompatibleScript = '#!/bin/sh\necho "server exited unexpectedly" >&2\nexit 1\n';
  await writeFile(path.join(host.fixture.binDirectory, 'tmux'), incompatibleScript, {
    mode: 0o755,
  });
  await linkProgram('tmux', resolveInHome('.local/bin/tmux'));
  await host.fixture.runTmux('new-session', '-d', 'sh');

  const tmux = await host.connect('tmux');

  expect((await tmux.readSnapshot()).panes).toHaveLength(1);
});
