import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fc from 'fast-check';

import { waitUntil } from '../../support/waitUntil';
import { createCommand, createEchoCommand, TERMINAL_SIZE } from './commands';
import { RecordingListener } from './RecordingListener';
import { startConnection } from '../resources';

const SHELL_SYNTAX = [
  ...`'"\\$\`!*?~#%&;|<>(){}[]= \n\r\t-`,
  '$(id)',
  '$HOME',
  '!!',
  "\\'",
  '\\\\',
  'é',
  '😀',
];
const argumentArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...SHELL_SYNTAX) }),
  fc.string({ unit: 'grapheme' }),
);

describe.each(['bash', 'zsh', 'fish'] as const)(
  'under %s with noisy startup files',
  (loginShell) => {
    test('every argument arrives unchanged', async () => {
      const { transport } = await startConnection({ loginShell });

      await fc.assert(
        fc.asyncProperty(
          fc.array(argumentArbitrary, { minLength: 20, maxLength: 40 }),
          async (args) => {
            const { stdout } = await transport.exec(createCommand(`printf '%s\\0' "$@"`, ...args));
            expect(stdout.split('\0')).toEqual([...args, '']);
          },
        ),
        { seed: 1, numRuns: 25 },
      );
    });

    test('exec returns only the output of the command', async () => {
      const { transport } = await startConnection({ loginShell });

      const result = await transport.exec(createEchoCommand('one ', 'two'));

      expect(result).toEqual({ exitCode: 3, stdout: 'one two', stderr: 'warning' });
    });

    test('a stream and a PTY deliver only the output of the command', async () => {
      const { transport } = await startConnection({ loginShell });
      const [stream, terminal] = [new RecordingListener(), new RecordingListener()];

      await transport.openChannel(createCommand('printf out; echo error >&2'), stream);
      await transport.openShell(createCommand('printf %s "$TERM"'), TERMINAL_SIZE, terminal);

      await waitUntil(() => stream.exitCodes.length && terminal.exitCodes.length);
      expect([stream.text, terminal.text]).toEqual(['out', 'xterm-256color']);
    });

    test('an upload succeeds', async () => {
      const { fixture, transport } = await startConnection({ loginShell });
      const filePath = path.join(fixture.homeDirectory, 'image.png');

      await transport.sftpPut(filePath, Buffer.from('content'));

      expect(await readFile(filePath, 'utf8')).toBe('content');
    });
  },
);

test.each([
  ['a NUL character', 'before\0after'],
  ['more bytes than a host accepts', 'é'.repeat(70_000)],
])('does not start a command with %s in an argument', async (_description, argument) => {
  const { transport } = await startConnection();

  await expect(transport.exec(createEchoCommand(argument))).rejects.toMatchObject({
    code: 'notStarted',
  });
});

test('passes an argument of 100,000 bytes', async () => {
  const { transport } = await startConnection();

  const { stdout } = await transport.exec(createEchoCommand('x'.repeat(100_000)));

  expect(stdout.length).toBe(100_000);
});

test('does not report success when a forced command ran instead', async () => {
  const { transport } = await startConnection({ configLines: ['ForceCommand echo restricted'] });

  await expect(transport.exec(createCommand('true'))).rejects.toMatchObject({
    code: 'interrupted',
  });
});
