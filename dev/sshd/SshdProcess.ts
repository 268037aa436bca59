import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';

import { waitUntil } from '../../test/support/waitUntil';
import { findConnectionProcessIds, killProcess } from './fixtureProcesses';
import { findProgram } from './programs';

/** Debian's service unit creates this directory, without which sshd does not start as root. */
const PRIVILEGE_SEPARATION_DIRECTORY = '/run/sshd';

/** One sshd in the foreground, with its log in memory. It can be started again after `stop`. */
export class SshdProcess {
  log = '';
  private child: ChildProcess | undefined;

  constructor(private readonly configPath: string) {}

  async start(): Promise<void> {
    if (process.platform === 'linux' && process.getuid?.() === 0) {
      mkdirSync(PRIVILEGE_SEPARATION_DIRECTORY, { recursive: true, mode: 0o755 });
    }
    const logOffset = this.log.length;
    const child = spawn(findProgram('sshd'), ['-D', '-e', '-f', this.configPath], {
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    let hasExited = false;
    child.on('close', () => (hasExited = true));
    child.stderr.setEncoding('utf8').on('data', (text: string) => (this.log += text));

    await waitUntil(() => hasExited || this.log.includes('Server listening on', logOffset));
    if (hasExited) throw new Error(`sshd did not start: ${this.log.slice(logOffset)}`);
    this.child = child;
  }

  /** Ends the listener and its connections. Commands see their channel close, as after a crash. */
  async stop(): Promise<void> {
    const { child } = this;
    this.child = undefined;
    if (!child?.pid || child.exitCode !== null || child.signalCode !== null) return;
    const exited = once(child, 'exit');
    const connectionIds = await findConnectionProcessIds(child.pid);
    [child.pid, ...connectionIds].forEach(killProcess);
    await exited;
    child.stderr?.destroy();
  }
}
