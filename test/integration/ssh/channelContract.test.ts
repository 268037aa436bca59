import { randomBytes } from 'node:crypto';

import { MAX_EXEC_OUTPUT_BYTES } from '../../../src/constants/limits';
import type { SshTransport } from '../../../src/services/ssh/SshTransport';
import { waitUntil } from '../../support/waitUntil';
import {
  createEchoCommand,
  createOutputCommand,
  HANGING_COMMAND,
  REPEAT_COMMAND,
  SIZE_COMMAND,
  TERMINAL_SIZE,
} from './commands';
import { RecordingListener } from './RecordingListener';
import { HARNESS_FACTORIES, logIn, type TransportHarness } from './transportHarnesses';

const LONG_TIMEOUT = { timeoutMs: 100_000 };

const UPLOAD_BYTES = Uint8Array.from(randomBytes(500_001));

describe.each(HARNESS_FACTORIES)('%s', (_name, createHarness) => {
  let harness: TransportHarness;
  let transport: SshTransport;

  beforeEach(async () => {
    harness = await createHarness();
    transport = await logIn(harness);
  });

  afterEach(async () => {
    transport.close();
    await harness.stop();
  });

  const openStream = (listener = new RecordingListener()) =>
    transport.openChannel(REPEAT_COMMAND, listener);
  const completeRoundTrips = () => transport.exec(createEchoCommand(''));

  test('exec returns the exit code and both outputs', async () => {
    const result = await transport.exec(createEchoCommand('héllo ', '世界\n'));

    expect(result).toEqual({ exitCode: 3, stdout: 'héllo 世界\n', stderr: 'warning' });
  });

  test('exec passes input that is larger than the channel window', async () => {
    const stdin = '❯'.repeat(1_000_000);

    const { stdout } = await transport.exec(createEchoCommand('', stdin), LONG_TIMEOUT);

    expect(stdout === stdin).toBe(true);
  });

  test('exec returns output of exactly the limit', async () => {
    const { stdout } = await transport.exec(
      createOutputCommand(MAX_EXEC_OUTPUT_BYTES),
      LONG_TIMEOUT,
    );

    expect(stdout.length).toBe(MAX_EXEC_OUTPUT_BYTES);
  });

  test('exec fails beyond the output limit, names it and keeps the connection', async () => {
    const execution = transport.exec(createOutputCommand(MAX_EXEC_OUTPUT_BYTES + 1), LONG_TIMEOUT);

    await expect(execution).rejects.toMatchObject({
      code: 'outputLimitExceeded',
      message: expect.stringContaining(String(MAX_EXEC_OUTPUT_BYTES)),
    });
    await expect(completeRoundTrips()).resolves.toMatchObject({ exitCode: 3 });
  });

  test('exec reports a command that outlasts its timeout', async () => {
    await expect(transport.exec(HANGING_COMMAND, { timeoutMs: 2_000 })).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  test('queues more commands than the host has sessions', async () => {
    const texts = Array.from({ length: 40 }, (_, index) => String(index));

    const results = await Promise.all(
      texts.map((text) => transport.exec(createEchoCommand(text), LONG_TIMEOUT)),
    );

    expect(results.map(({ stdout }) => stdout)).toEqual(texts);
  });

  test('keeps one channel for a reply when seven are busy', async () => {
    for (let index = 0; index < 7; index++) transport.exec(HANGING_COMMAND).catch(() => {});

    const queuedCommand = transport.exec(createEchoCommand('queued'), { timeoutMs: 200 });
    await expect(queuedCommand).rejects.toMatchObject({ code: 'notStarted' });

    const reply = transport.exec(createEchoCommand('reply'), { isReply: true });
    await expect(reply).resolves.toMatchObject({ stdout: 'reply' });
  });

  test('opens a sixth stream only after another has closed', async () => {
    const [firstStream] = await Promise.all(Array.from({ length: 5 }, () => openStream()));
    const onOpen = jest.fn();
    const sixthStream = openStream().then(onOpen);
    await completeRoundTrips();
    expect(onOpen).not.toHaveBeenCalled();

    firstStream?.close();

    await sixthStream;
    expect(onOpen).toHaveBeenCalled();
  });

  test('a stream delivers its output and then its exit code', async () => {
    const listener = new RecordingListener();
    const channel = await openStream(listener);

    channel.write('one\n');
    channel.write(new TextEncoder().encode('twö\n'));
    channel.write('exit\n');

    await waitUntil(() => listener.exitCodes.length);
    expect(listener.text).toBe('one\ntwö\n');
    expect(listener.exitCodes).toEqual([7]);
  });

  test('a paused stream holds its output and exit code until it is resumed', async () => {
    const listener = new RecordingListener();
    const channel = await openStream(listener);
    channel.pause();
    channel.write('held\n');
    channel.write('exit\n');
    await completeRoundTrips();
    expect([listener.text, listener.exitCodes]).toEqual(['', []]);

    channel.resume();

    await waitUntil(() => listener.exitCodes.length);
    expect(listener.text).toBe('held\n');
  });

  test('a closed stream ignores writes and calls its listener no more', async () => {
    const listener = new RecordingListener();
    const channel = await openStream(listener);
    channel.write('late\n');

    channel.close();
    channel.write('ignored\n');
    await completeRoundTrips();

    expect([listener.text, listener.exitCodes]).toEqual(['', []]);
  });

  test('a PTY starts at the given size', async () => {
    const listener = new RecordingListener();

    await transport.openShell(SIZE_COMMAND, TERMINAL_SIZE, listener);

    await waitUntil(() => listener.text.includes('\n'));
    expect(listener.text).toBe('20 50\r\n');
  });

  test('a PTY can be resized', async () => {
    const listener = new RecordingListener();
    const channel = await transport.openShell(SIZE_COMMAND, TERMINAL_SIZE, listener);
    await waitUntil(() => listener.text.includes('\n'));

    channel.resize({ columnCount: 120, rowCount: 33 });
    channel.write('\n');

    await waitUntil(() => listener.text.includes('33 120'));
  });

  test('sftpPut stores the bytes', async () => {
    await transport.sftpPut(harness.uploadPath, UPLOAD_BYTES);

    const uploadedBytes = (await harness.readUploadedFile()) ?? Buffer.alloc(0);
    expect(Buffer.from(UPLOAD_BYTES).equals(uploadedBytes)).toBe(true);
  });

  test('sftpPut reports rising progress up to 1', async () => {
    const fractions: number[] = [];

    await transport.sftpPut(harness.uploadPath, UPLOAD_BYTES, (fraction) =>
      fractions.push(fraction),
    );

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test('sftpPut leaves an existing file unchanged', async () => {
    await transport.sftpPut(harness.uploadPath, Uint8Array.of(1));

    await expect(transport.sftpPut(harness.uploadPath, Uint8Array.of(2))).rejects.toMatchObject({
      code: 'uploadFailed',
    });

    expect(await harness.readUploadedFile()).toEqual(Uint8Array.of(1));
  });

  test('a drop interrupts an upload', async () => {
    const upload = transport.sftpPut(
      harness.uploadPath,
      new Uint8Array(5_000_000),
      harness.dropConnections,
    );

    await expect(upload).rejects.toMatchObject({ code: 'interrupted' });
  });
});
