import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs the Expo CLI without network access, and outside Jest's `test` environment. */
export async function runExpo(args: string[], directory = PROJECT_DIRECTORY): Promise<void> {
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: directory,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
