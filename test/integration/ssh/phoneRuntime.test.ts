import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runProgram } from '../../../dev/sshd/programs';
import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import { parsePrivateKey } from '../../../src/services/keys/parsePrivateKey';
import { createPkcs8Key } from '../../support/createPkcs8Key';
import { waitUntil } from '../../support/waitUntil';
import { createEchoCommand, REPEAT_COMMAND, TERMINAL_SIZE } from './commands';
import { loadPhoneModules } from './loadPhoneModules';
import { RecordingListener } from './RecordingListener';
import { addCleanup, startHost } from '../resources';

const PASSPHRASE = 'pässphrase';

async function logIn(host: SshdFixture, phone = loadPhoneModules(), privateKey = host.privateKey) {
  const transport = new phone.Ssh2Transport(phone.openSocket);
  addCleanup(() => transport.close());
  await transport.connect(host);
  await transport.authenticate({ type: 'key', privateKey });
  return transport;
}

test.each([
  ['ed25519', 'chacha20-poly1305@openssh.com'],
  ['ecdsa-256', 'aes256-gcm@openssh.com'],
  ['rsa-2048', 'aes128-ctr'],
] as const)('runs a command with a host key of %s and %s', async (hostKeyType, cipher) => {
  const transport = await logIn(
    await startHost({ hostKeyType, configLines: [`Ciphers ${cipher}`] }),
  );

  const result = await transport.exec(createEchoCommand('é', '世界'));

  expect(result).toEqual({ exitCode: 3, stdout: 'é世界', stderr: 'warning' });
});

test('uploads a file', async () => {
  const host = await startHost();
  const phone = loadPhoneModules();
  const transport = await logIn(host, phone);
  const filePath = path.join(host.homeDirectory, 'image.png');
  const bytes = randomBytes(200_000);

  await transport.sftpPut(filePath, phone.copyBytes(bytes));

  expect((await readFile(filePath)).equals(bytes)).toBe(true);
});

test('waits for no timer to run a shell', async () => {
  const transport = await logIn(await startHost(), loadPhoneModules({ areTimersPaused: true }));
  const listener = new RecordingListener();
  const shell = await transport.openShell(REPEAT_COMMAND, TERMINAL_SIZE, listener);

  shell.write('exit\r');

  await waitUntil(() => listener.exitCodes.length > 0);
  expect(listener.exitCodes).toEqual([7]);
});

test('logs in with a key that it generated', async () => {
  const host = await startHost();
  const phone = loadPhoneModules();
  const { publicKey, privateKey } = phone.generateKeyPair('phone');
  await host.authorizeKey(publicKey);

  await expect(logIn(host, phone, privateKey)).resolves.toBeDefined();
});

test('decrypts an OpenSSH key', async () => {
  const keyPath = path.join((await startHost()).homeDirectory, 'key');
  await runProgram('ssh-keygen', ['-t', 'ed25519', '-a', '1', '-N', PASSPHRASE, '-f', keyPath]);
  const text = await readFile(keyPath, 'utf8');

  const { publicKey } = await loadPhoneModules().parsePrivateKey(text, PASSPHRASE);

  expect(publicKey).toBe((await readFile(`${keyPath}.pub`, 'utf8')).trim());
});

test('decrypts a PKCS#8 key', async () => {
  const text = createPkcs8Key(PASSPHRASE);

  const { publicKey } = await loadPhoneModules().parsePrivateKey(text, PASSPHRASE);

  expect(publicKey).toBe((await parsePrivateKey(text, PASSPHRASE)).publicKey);
});
