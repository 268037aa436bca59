import { readFile } from 'node:fs/promises';

import { waitUntil } from '../../test/support/waitUntil';
import { runProgram } from './programs';

export interface FixtureProcess {
  processId: number;
  commandLine: string;
  /** The environment as `NAME=value` entries, in a form that is only fit for searching. */
  environmentText: string;
}

/** The file is unreadable if the process has exited or belongs to another user. */
function readEnvironment(processId: number): Promise<string> {
  return readFile(`/proc/${processId}/environ`, 'utf8').catch(() => '');
}

async function listProcesses(): Promise<FixtureProcess[]> {
  // Linux has /proc. On macOS, `ps -E` appends the environment to the command line.
  const isLinux = process.platform === 'linux';
  const output = await runProgram('ps', [isLinux ? '-Aww' : '-AEww', '-o', 'pid=,args=']);
  const rows = [...output.matchAll(/^ *(\d+) (.*)$/gm)];
  return Promise.all(
    rows.map(async ([, processId, commandLine = '']) => ({
      processId: Number(processId),
      commandLine,
      environmentText: isLinux ? await readEnvironment(Number(processId)) : commandLine,
    })),
  );
}

/** Finds a fixture's processes by a variable that they all inherit, even after reparenting. */
export async function findProcesses(environmentEntry: string): Promise<FixtureProcess[]> {
  const processes = await listProcesses();
  return processes.filter(({ environmentText }) => environmentText.includes(environmentEntry));
}

export function killProcess(processId: number): void {
  try {
    process.kill(processId, 'SIGKILL');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

export async function killProcesses(environmentEntry: string): Promise<void> {
  await waitUntil(async () => {
    const processes = await findProcesses(environmentEntry);
    processes.forEach(({ processId }) => killProcess(processId));
    return processes.length === 0;
  });
}

/** Returns the ids of the sshd processes that serve the connections of a listening sshd. */
export async function findConnectionProcessIds(listenerId: number): Promise<number[]> {
  const output = await runProgram('ps', ['-A', '-o', 'pid=,ppid=,comm=']);
  const rows = [...output.matchAll(/^ *(\d+) +(\d+) .*sshd/gm)];
  const findDescendants = (parentId: number): number[] =>
    rows
      .filter((row) => Number(row[2]) === parentId)
      .flatMap((row) => [Number(row[1]), ...findDescendants(Number(row[1]))]);
  return findDescendants(listenerId);
}
