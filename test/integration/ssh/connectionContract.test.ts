import { generateKeyPair } from '../../../src/services/keys/generateKeyPair';
import { waitUntil } from '../../support/waitUntil';
import { createEchoCommand, HANGING_COMMAND, REPEAT_COMMAND } from './commands';
import { RecordingListener } from './RecordingListener';
import {
  HARNESS_FACTORIES,
  installFakeTimers,
  logIn,
  type TransportHarness,
} from './transportHarnesses';

describe.each(HARNESS_FACTORIES)('%s', (_name, createHarness) => {
  let harness: TransportHarness;

  beforeEach(async () => {
    harness = await createHarness();
  });

  afterEach(async () => {
    jest.useRealTimers();
    await harness.stop();
  });

  async function openObservedConnection() {
    const transport = await logIn(harness);
    const onDisconnect = jest.fn();
    transport.onDisconnect(onDisconnect);
    return { transport, onDisconnect };
  }

  /** Logs in, and leaves one command running and one stream open. */
  async function openBusyConnection() {
    const connection = await openObservedConnection();
    const execution = connection.transport.exec(HANGING_COMMAND);
    const listener = new RecordingListener();
    await connection.transport.openChannel(REPEAT_COMMAND, listener);
    return { ...connection, execution, listener };
  }

  test('knows the host key before any authentication attempt', async () => {
    const transport = harness.createTransport();

    await transport.connect(harness.connectOptions);

    expect(transport.hostKey()).toEqual({
      keyType: 'ssh-ed25519',
      fingerprintSha256: harness.getFingerprint(),
    });
    expect(harness.countAuthenticationAttempts()).toBe(0);
  });

  test('reports the new key after the host key is replaced', async () => {
    const oldFingerprint = harness.getFingerprint();
    await harness.replaceHostKey();
    const transport = harness.createTransport();

    await transport.connect(harness.connectOptions);

    expect(transport.hostKey().fingerprintSha256).toBe(harness.getFingerprint());
    expect(transport.hostKey().fingerprintSha256).not.toBe(oldFingerprint);
  });

  test('logs in with one authentication request', async () => {
    await logIn(harness);

    await waitUntil(harness.countAuthenticationAttempts);
    expect(harness.countAuthenticationAttempts()).toBe(1);
  });

  test('reports an unauthorized key as refused, and not as a disconnection', async () => {
    const transport = harness.createTransport();
    const onDisconnect = jest.fn();
    transport.onDisconnect(onDisconnect);
    await transport.connect(harness.connectOptions);

    const login = transport.authenticate({
      type: 'key',
      privateKey: generateKeyPair('').privateKey,
    });

    await expect(login).rejects.toMatchObject({ code: 'authenticationRefused' });
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test('reports a refused connection as unreachable', async () => {
    await harness.refuseConnections();

    await expect(harness.createTransport().connect(harness.connectOptions)).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('reports a silent host as unreachable after 15 s', async () => {
    installFakeTimers();
    harness.stall();
    const onError = jest.fn();
    harness.createTransport().connect(harness.connectOptions).catch(onError);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
  });

  test('runs no timeout between connect and authenticate', async () => {
    installFakeTimers();
    const transport = harness.createTransport();
    await transport.connect(harness.connectOptions);

    await jest.advanceTimersByTimeAsync(100_000);

    await expect(transport.authenticate(harness.credential)).resolves.toBeUndefined();
    transport.close();
  });

  test('does not report a connection that ended before authenticate as refused', async () => {
    const transport = harness.createTransport();
    await transport.connect(harness.connectOptions);
    const disconnection = new Promise<void>((resolve) => transport.onDisconnect(resolve));
    harness.dropConnections();
    await disconnection;

    await expect(transport.authenticate(harness.credential)).rejects.toMatchObject({
      code: 'notStarted',
    });
  });

  test('starts no command before authentication', async () => {
    const transport = harness.createTransport();
    await transport.connect(harness.connectOptions);

    await expect(transport.exec(createEchoCommand(''))).rejects.toMatchObject({
      code: 'notStarted',
    });
  });

  test('close cancels a connection attempt', async () => {
    harness.stall();
    const transport = harness.createTransport();
    const attempt = transport.connect(harness.connectOptions);

    transport.close();

    await expect(attempt).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('a drop interrupts a running command, ends streams and is reported once', async () => {
    const { transport, onDisconnect, execution, listener } = await openBusyConnection();

    harness.dropConnections();

    await expect(execution).rejects.toMatchObject({ code: 'interrupted' });
    await expect(transport.exec(createEchoCommand(''))).rejects.toMatchObject({
      code: 'notStarted',
    });
    expect(listener.exitCodes).toEqual([undefined]);
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('close rejects pending calls and calls no listener', async () => {
    const { transport, onDisconnect, execution, listener } = await openBusyConnection();

    transport.close();
    transport.close();

    await expect(execution).rejects.toMatchObject({ code: 'interrupted' });
    await logIn(harness);
    expect(listener.exitCodes).toEqual([]);
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test('notices a silently dead link within 10 s', async () => {
    installFakeTimers();
    const { onDisconnect } = await openObservedConnection();

    harness.stall();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('survives a stall of 5 s', async () => {
    installFakeTimers();
    const transport = await logIn(harness);
    harness.stall();
    await jest.advanceTimersByTimeAsync(5_000);

    harness.resume();
    await transport.probe(1_000);
    await jest.advanceTimersByTimeAsync(5_000);

    await expect(transport.probe(1_000)).resolves.toBeUndefined();
    transport.close();
  });

  test('probe drops a connection that does not respond', async () => {
    const { transport, onDisconnect } = await openObservedConnection();
    harness.stall();

    await expect(transport.probe(50)).rejects.toMatchObject({ code: 'timeout' });

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });
});
