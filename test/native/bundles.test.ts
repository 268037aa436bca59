import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const EXPORT_TIMEOUT_MS = 30 * 60_000;
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/phone');

beforeAll(() => {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!hasHermesCompiler) options.push('--no-bytecode');
  return runExpo(['export', '--platform', 'ios', '--platform', 'android', ...options]);
}, EXPORT_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let sources: string[];

  beforeAll(() => {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    sources = readdirSync(directory)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
  });

  test('holds the real transport and the phone adapters', () => {
    expect(sources).toEqual(
      expect.arrayContaining([
        '/src/services/ssh/Ssh2Transport.ts',
        '/src/platform/openTcpSocket.ts',
        '/src/platform/WebViewTerminalHost.tsx',
      ]),
    );
  });

  test('holds no module from dev/, test/ or bench/', () => {
    expect(sources.filter((source) => /^\/(dev|test|bench)\//.test(source))).toEqual([]);
  });

  // Metro resolves `zod` to the ES modules, but `zod/mini` and the form resolver's import to CommonJS.
  test('holds one copy of zod, which takes importing it as zod/v4', () => {
    expect(sources.filter((source) => source.includes('/zod/v4/core/core.'))).toHaveLength(1);
  });

  test('does not hold the index of date-fns, which evaluates every function at launch', () => {
    expect(sources.filter((source) => source.includes('/date-fns/index.'))).toEqual([]);
  });

  test('holds nothing from react-native-web', () => {
    expect(sources.filter((source) => source.includes('/react-native-web/'))).toEqual([]);
  });
});
