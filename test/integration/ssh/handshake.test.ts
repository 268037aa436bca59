import { createServer } from 'node:net';

import { closeServer, listenOnLoopback, LOOPBACK_ADDRESS } from '../../../dev/sshd/loopback';
import { openNodeSocket } from '../../../dev/sshd/openNodeSocket';
import type { OpenSocket } from '../../../src/services/ssh/TcpSocket';
import { waitUntil } from '../../support/waitUntil';
import { createCommand, createEchoCommand } from './commands';
import { logInToInProcessServer } from './inProcessServer';
import { addCleanup, createTransport, startConnection, startHost } from '../resources';

const KEX_REPLY_MESSAGE = 31;
const LONG_TEXT = '0123456789é'.repeat(20_000);

const HOST_KEYS = [
  ['ed25519', 'ssh-ed25519', 'ssh-ed25519'],
  ['ecdsa-256', 'ecdsa-sha2-nistp256', 'ecdsa-sha2-nistp256'],
  ['ecdsa-384', 'ecdsa-sha2-nistp384', 'ecdsa-sha2-nistp384'],
  ['ecdsa-521', 'ecdsa-sha2-nistp521', 'ecdsa-sha2-nistp521'],
  ['rsa-2048', 'rsa-sha2-256', 'ssh-rsa'],
  ['rsa-2048', 'rsa-sha2-512', 'ssh-rsa'],
] as const;

const CIPHER_SETTINGS = [
  [['Ciphers chacha20-poly1305@openssh.com']],
  [['Ciphers aes128-gcm@openssh.com']],
  [['Ciphers aes256-gcm@openssh.com']],
  [['Ciphers aes128-ctr', 'MACs hmac-sha2-256-etm@openssh.com']],
  [['Ciphers aes256-ctr', 'MACs hmac-sha2-512-etm@openssh.com']],
  [['Ciphers aes128-ctr', 'MACs hmac-sha2-512']],
  [['Ciphers aes256-ctr', 'MACs hmac-sha2-256']],
];

/** Inverts the last bit of the host's signature, which ends the unencrypted key exchange reply. */
const openSocketWithBadSignature: OpenSocket = (address, listener) =>
  openNodeSocket(address, {
    ...listener,
    onData(bytes) {
      const packet = Buffer.from(bytes);
      if (packet[5] === KEX_REPLY_MESSAGE) {
        const payloadEnd = 4 + packet.readUInt32BE(0) - packet.readUInt8(4);
        packet.writeUInt8(packet.readUInt8(payloadEnd - 1) ^ 1, payloadEnd - 1);
      }
      listener.onData(packet);
    },
  });

describe.each(HOST_KEYS)('a %s host key that signs with %s', (hostKeyType, algorithm, keyType) => {
  const options = { hostKeyType, configLines: [`HostKeyAlgorithms ${algorithm}`] };

  test('has the fingerprint that ssh-keygen prints', async () => {
    const { fixture, transport } = await startConnection(options);

    expect(transport.hostKey()).toEqual({ keyType, fingerprintSha256: fixture.hostKeyFingerprint });
  });

  test('is not reported if its signature is corrupted', async () => {
    const fixture = await startHost(options);
    const transport = createTransport(openSocketWithBadSignature);

    await expect(transport.connect(fixture)).rejects.toMatchObject({ code: 'handshakeFailed' });

    expect(() => transport.hostKey()).toThrow();
  });
});

describe.each(CIPHER_SETTINGS)('with %j', (configLines) => {
  test('carries data in both directions', async () => {
    const { transport } = await startConnection({ configLines });

    const { stdout } = await transport.exec(createEchoCommand('', LONG_TEXT));

    expect(stdout === LONG_TEXT).toBe(true);
  });

  test('drops the connection on a corrupted packet', async () => {
    const { proxy, transport } = await startConnection({ configLines });
    await transport.exec(createCommand('true'));

    proxy.corruptNextHostChunk(1);

    await expect(transport.probe(20_000)).rejects.toMatchObject({ code: 'interrupted' });
  });
});

test.each([
  ['rsa-2048', 'ssh-rsa'],
  ['ecdsa-256', 'ecdsa-sha2-nistp256'],
] as const)(
  'keeps the stored %s key when the host gains an Ed25519 key',
  async (hostKeyType, keyType) => {
    const fixture = await startHost({ hostKeyType });
    await fixture.addHostKey('ed25519');
    const [transport, newTransport] = [createTransport(), createTransport()];

    await transport.connect({ ...fixture, preferredHostKeyType: keyType });
    await newTransport.connect(fixture);

    expect(transport.hostKey().fingerprintSha256).toBe(fixture.hostKeyFingerprint);
    expect(newTransport.hostKey().keyType).toBe('ssh-ed25519');
  },
);

test('reports the key of a host that no longer has the stored type', async () => {
  const fixture = await startHost();
  const transport = createTransport();

  await transport.connect({ ...fixture, preferredHostKeyType: 'ssh-rsa' });

  expect(transport.hostKey().keyType).toBe('ssh-ed25519');
});

test("leaves no authentication attempt in sshd's log when closed after connect", async () => {
  const fixture = await startHost();
  const transport = createTransport();

  await transport.connect(fixture);
  transport.close();

  await waitUntil(() => /Disconnected from|Connection (closed|reset) by/.test(fixture.readLog()));
  expect(fixture.countAuthenticationAttempts()).toBe(0);
});

test('keeps working while the host rekeys', async () => {
  const { fixture, transport } = await startConnection({
    configLines: ['RekeyLimit 64K', 'LogLevel DEBUG1'],
  });

  const results = await Promise.all(
    [1, 2, 3].map(() => transport.exec(createEchoCommand('', LONG_TEXT), { timeoutMs: 60_000 })),
  );

  expect(results.map(({ stdout }) => stdout === LONG_TEXT)).toEqual([true, true, true]);
  expect(fixture.readLog().split('SSH2_MSG_NEWKEYS received').length).toBeGreaterThan(3);
});

test('survives a rekey with ML-KEM and the same host key', async () => {
  const { transport, connection } = await logInToInProcessServer();

  await new Promise<void>((resolve) => connection.rekey(resolve));

  await expect(transport.probe(20_000)).resolves.toBeUndefined();
});

test('drops the connection if the host key changes in a rekey', async () => {
  const { transport, connection, replaceHostKey } = await logInToInProcessServer();
  const onDisconnect = jest.fn();
  transport.onDisconnect(onDisconnect);

  replaceHostKey();
  connection.rekey();

  await waitUntil(() => onDisconnect.mock.calls.length);
  await expect(transport.probe(20_000)).rejects.toMatchObject({ code: 'notStarted' });
});

test('logs in to a host that sends a banner', async () => {
  const { transport } = await startConnection({ banner: 'Authorized use only\n' });

  await expect(transport.exec(createCommand('echo ok'))).resolves.toMatchObject({ stdout: 'ok\n' });
});

test('reports a host with no common key exchange as a failed handshake', async () => {
  const fixture = await startHost({ configLines: ['KexAlgorithms diffie-hellman-group14-sha256'] });

  await expect(createTransport().connect(fixture)).rejects.toMatchObject({
    code: 'handshakeFailed',
  });
});

test.each([
  ['answers in another protocol', 'HTTP/1.1 400 Bad Request\r\n\r\n', 'handshakeFailed'],
  ['closes without sending data', '', 'unreachable'],
])('reports a port that %s', async (_behaviour, response, code) => {
  const server = createServer((socket) =>
    socket
      .on('error', () => {})
      .resume()
      .end(response),
  );
  const port = await listenOnLoopback(server);
  addCleanup(() => closeServer(server));

  const attempt = createTransport().connect({ hostname: LOOPBACK_ADDRESS, port, username: 'dev' });

  await expect(attempt).rejects.toMatchObject({ code });
});
