import { existsSync } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MAX_IMAGE_BYTES } from '../../../src/constants/limits';
import type { SshTransport } from '../../../src/services/ssh/SshTransport';
import { waitUntil } from '../../support/waitUntil';
import { createCommand, createEchoCommand, HANGING_COMMAND, TERMINAL_SIZE } from './commands';
import { RecordingListener } from './RecordingListener';
import { startConnection } from '../resources';

/** A channel's window, the client's buffer, and what sshd and the kernel hold for a command. */
const MAX_STREAM_BACKLOG_BYTES = 768 * 1024;
const MAX_PTY_BACKLOG_BYTES = 384 * 1024;

/** Gives the host time to send whatever flow control permits. */
async function completeRoundTrips(transport: SshTransport): Promise<void> {
  for (let index = 0; index < 10; index++) await transport.exec(createCommand('true'));
}

test('never sends a command whose call timed out before its channel opened', async () => {
  const { fixture, proxy, transport } = await startConnection();
  const filePath = path.join(fixture.homeDirectory, 'ran');
  proxy.stall();

  const execution = transport.exec(createCommand('touch "$1"', filePath), { timeoutMs: 50 });
  await expect(execution).rejects.toMatchObject({ code: 'notStarted' });
  proxy.resume();
  await completeRoundTrips(transport);

  expect(existsSync(filePath)).toBe(false);
});

test('counts a closed stream against the limit until its command exits', async () => {
  const { fixture, transport } = await startConnection();
  const filePath = path.join(fixture.homeDirectory, 'exit');
  const command = createCommand('echo started; until [ -e "$1" ]; do sleep 0.1; done', filePath);
  for (let index = 0; index < 5; index++) {
    const listener = new RecordingListener();
    const channel = await transport.openChannel(command, listener);
    await waitUntil(() => listener.text);
    channel.close();
  }
  const onOpen = jest.fn();
  const sixthStream = transport.openChannel(command, new RecordingListener()).then(onOpen);
  await completeRoundTrips(transport);
  expect(onOpen).not.toHaveBeenCalled();

  await writeFile(filePath, '');

  await sixthStream;
  expect(onOpen).toHaveBeenCalled();
});

// The log is checked instead of the process, because OpenSSH 9.2 delivers no signal for root.
test('asks the host to terminate a command that timed out', async () => {
  const { fixture, transport } = await startConnection({ configLines: ['LogLevel DEBUG1'] });

  await expect(transport.exec(HANGING_COMMAND, { timeoutMs: 2_000 })).rejects.toThrow();

  await waitUntil(() => fixture.readLog().includes('request signal'));
});

test('reports a command that a signal killed as interrupted', async () => {
  const { transport } = await startConnection();

  await expect(transport.exec(createCommand('echo partial; kill -9 $$'))).rejects.toMatchObject({
    code: 'interrupted',
  });
});

test('returns the result of a command that ignores its input', async () => {
  const { transport } = await startConnection();

  const execution = transport.exec({ ...createCommand('exit 10'), stdin: 'x'.repeat(3_000_000) });

  await expect(execution).resolves.toMatchObject({ exitCode: 10 });
});

test('waits for a session on a host that allows only two', async () => {
  const { transport } = await startConnection({ configLines: ['MaxSessions 2'] });
  const texts = ['a', 'b', 'c', 'd', 'e', 'f'];

  const results = await Promise.all(texts.map((text) => transport.exec(createEchoCommand(text))));

  expect(results.map(({ stdout }) => stdout)).toEqual(texts);
});

test('reuses the channels of streams that were closed while paused', async () => {
  const { transport } = await startConnection();

  for (let index = 0; index < 12; index++) {
    const listener = new RecordingListener();
    const channel = await transport.openShell(createCommand('exec yes'), TERMINAL_SIZE, listener);
    await waitUntil(() => listener.byteCount);
    channel.pause();
    await transport.probe(20_000);
    channel.close();
  }

  await expect(transport.exec(createEchoCommand('ok'))).resolves.toMatchObject({ stdout: 'ok' });
});

test.each([
  ['standard output', 'exec yes'],
  ['both outputs', 'yes >&2 & exec yes'],
])('a paused stream stops a command that floods %s', async (_description, script) => {
  const { proxy, transport } = await startConnection();
  const channel = await transport.openChannel(createCommand(script), new RecordingListener());

  channel.pause();
  const initialByteCount = proxy.getByteCount();
  await completeRoundTrips(transport);

  expect(proxy.getByteCount() - initialByteCount).toBeLessThan(MAX_STREAM_BACKLOG_BYTES);
});

test('little output follows Ctrl-C under `yes`', async () => {
  const { transport } = await startConnection({}, { bytesPerSecond: 300_000 });
  const listener = new RecordingListener();
  const channel = await transport.openShell(createCommand('exec yes'), TERMINAL_SIZE, listener);
  await waitUntil(() => listener.byteCount > 300_000);

  channel.write('\x03');
  const initialByteCount = listener.byteCount;
  await waitUntil(() => listener.exitCodes.length);

  expect(listener.byteCount - initialByteCount).toBeLessThan(MAX_PTY_BACKLOG_BYTES);
});

test('reports a host that refuses a PTY', async () => {
  const { transport } = await startConnection({ configLines: ['PermitTTY no'] });
  const listener = new RecordingListener();

  await expect(
    transport.openShell(createCommand('cat'), TERMINAL_SIZE, listener),
  ).rejects.toMatchObject({ code: 'interrupted' });
});

test('uploads the largest image with mode 0600', async () => {
  const { fixture, transport } = await startConnection();
  const filePath = path.join(fixture.homeDirectory, 'image.png');

  await transport.sftpPut(filePath, new Uint8Array(MAX_IMAGE_BYTES));

  const { size, mode } = await stat(filePath);
  expect([size, mode & 0o777]).toEqual([MAX_IMAGE_BYTES, 0o600]);
});

test('an upload that outlasts the timeouts keeps the link and lets commands through', async () => {
  const { fixture, transport } = await startConnection({}, { bytesPerSecond: 30_000 });
  let progress = 0;
  const filePath = path.join(fixture.homeDirectory, 'image.png');
  const upload = transport.sftpPut(
    filePath,
    new Uint8Array(500_000),
    (fraction) => (progress = fraction),
  );
  await waitUntil(() => progress > 0.2);

  await transport.exec(createCommand('true'));
  expect(progress).toBeLessThan(1);

  await expect(upload).resolves.toBeUndefined();
});

test('reports a host without SFTP as a failed upload, without using up its sessions', async () => {
  const { fixture, transport } = await startConnection({ hasSftp: false });

  for (let index = 0; index < 12; index++) {
    const upload = transport.sftpPut(
      path.join(fixture.homeDirectory, 'image.png'),
      Uint8Array.of(1),
    );
    await expect(upload).rejects.toMatchObject({ code: 'uploadFailed' });
  }
});

test('the fixture leaves no process behind', async () => {
  const { fixture, transport } = await startConnection();
  await transport.exec(createCommand('nohup sleep 600 >/dev/null 2>&1 &'));
  expect(await fixture.listConnectionProcesses()).toHaveLength(1);

  await fixture.stop();

  expect(await fixture.listConnectionProcesses()).toEqual([]);
});
