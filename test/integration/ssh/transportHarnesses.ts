import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { FakeSshHost } from '../../../dev/fakes/FakeSshHost';
import { FakeSshTransport } from '../../../dev/fakes/FakeSshTransport';
import { openNodeSocket } from '../../../dev/sshd/openNodeSocket';
import { startFaultProxy } from '../../../dev/sshd/startFaultProxy';
import { startSshdFixture } from '../../../dev/sshd/startSshdFixture';
import { generateKeyPair } from '../../../src/services/keys/generateKeyPair';
import { Ssh2Transport } from '../../../src/services/ssh/Ssh2Transport';
import type { ConnectOptions, SshTransport } from '../../../src/services/ssh/SshTransport';
import type { SshCredential } from '../../../src/types/host';
import { installCommandHandlers } from './commands';

/** A host, a way to connect to it and the faults that both transports must handle alike. */
export interface TransportHarness {
  connectOptions: ConnectOptions;
  credential: SshCredential;
  uploadPath: string;
  createTransport(): SshTransport;
  getFingerprint(): string;
  countAuthenticationAttempts(): number;
  readUploadedFile(): Promise<Uint8Array | undefined>;
  replaceHostKey(): Promise<void>;
  refuseConnections(): Promise<void>;
  dropConnections(): void;
  stall(): void;
  resume(): void;
  stop(): Promise<void>;
}

async function createRealHarness(): Promise<TransportHarness> {
  const fixture = await startSshdFixture();
  const proxy = await startFaultProxy({ targetPort: fixture.port });
  const uploadPath = path.join(fixture.homeDirectory, 'upload.png');
  return {
    connectOptions: { hostname: fixture.hostname, port: proxy.port, username: fixture.username },
    credential: { type: 'key', privateKey: fixture.privateKey },
    uploadPath,
    createTransport: () => new Ssh2Transport(openNodeSocket),
    getFingerprint: () => fixture.hostKeyFingerprint,
    countAuthenticationAttempts: fixture.countAuthenticationAttempts,
    readUploadedFile: async () => Uint8Array.from(await readFile(uploadPath)),
    replaceHostKey: fixture.replaceHostKey,
    refuseConnections: proxy.stop,
    dropConnections: proxy.dropConnections,
    stall: proxy.stall,
    resume: proxy.resume,
    async stop() {
      await proxy.stop();
      await fixture.stop();
    },
  };
}

async function createFakeHarness(): Promise<TransportHarness> {
  const credential: SshCredential = { type: 'key', privateKey: generateKeyPair('').privateKey };
  const host = new FakeSshHost({ acceptedCredentials: [credential] });
  installCommandHandlers(host);
  const uploadPath = '/tmp/upload.png';
  return {
    connectOptions: { hostname: 'fake', port: 22, username: 'dev' },
    credential,
    uploadPath,
    createTransport: () => new FakeSshTransport(() => host),
    getFingerprint: () => host.hostKey.fingerprintSha256,
    countAuthenticationAttempts: () => host.authenticationAttempts.length,
    readUploadedFile: async () => host.uploadedFiles.get(uploadPath),
    replaceHostKey: async () => host.replaceHostKey(),
    refuseConnections: async () => void (host.connectFault = 'refuse'),
    dropConnections: () => host.dropConnections(),
    stall: () => host.stall(),
    resume: () => host.resume(),
    stop: async () => host.dropConnections(),
  };
}

export const HARNESS_FACTORIES = [
  ['Ssh2Transport', createRealHarness],
  ['FakeSshTransport', createFakeHarness],
] as const;

export async function logIn(harness: TransportHarness): Promise<SshTransport> {
  const transport = harness.createTransport();
  await transport.connect(harness.connectOptions);
  await transport.authenticate(harness.credential);
  return transport;
}

/** Lets a test pass timeouts instantly while sockets keep working. */
export function installFakeTimers(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}
