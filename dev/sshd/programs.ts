import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
/** Where systems install sshd and sftp-server, which are usually outside PATH. */
const SYSTEM_DIRECTORIES = [
  '/usr/sbin',
  '/usr/lib/openssh',
  '/usr/lib/ssh',
  '/usr/libexec/openssh',
  '/usr/libexec',
];

/** Returns the absolute path of a program, or throws an error that names it. */
export function findProgram(name: string): string {
  const directories = [...(process.env.PATH ?? '').split(path.delimiter), ...SYSTEM_DIRECTORIES];
  const programPath = directories
    .map((directory) => path.resolve(directory, name))
    .find(existsSync);
  if (!programPath) throw new Error(`Missing prerequisite: ${name} is not installed`);
  return programPath;
}

/** Resolves with the program's standard output; rejects unless it exits with 0. */
export async function runProgram(
  name: string,
  args: readonly string[],
  options: { env?: Record<string, string>; cwd?: string } = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(findProgram(name), args, {
    cwd: options.cwd,
    env: options.env as NodeJS.ProcessEnv | undefined,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}
