// ssh2's own server, for what sshd cannot do in a test: sshd checks passwords only against system
// accounts, and it cannot be made to misbehave.
import { createServer } from 'node:net';

import {
  Server,
  utils,
  type AuthContext,
  type Connection,
  type KexAlgorithm,
  type ParsedKey,
} from 'ssh2';

import { closeServer, listenOnLoopback, LOOPBACK_ADDRESS } from '../../../dev/sshd/loopback';
import { generateKeyPair } from '../../../src/services/keys/generateKeyPair';
import { addCleanup, createTransport } from '../resources';

function generateHostKey(): ParsedKey {
  const key = utils.parseKey(generateKeyPair('').privateKey);
  if (key instanceof Error) throw key;
  return key;
}

export async function connectToInProcessServer(authenticate: (context: AuthContext) => void) {
  const attemptedMethods: string[] = [];
  const hostKey = generateHostKey();
  const sshServer = new Server({
    hostKeys: [{ key: hostKey }],
    // The sshd of a long-term-support system lacks this method, so it is exercised here.
    algorithms: { kex: ['mlkem768x25519-sha256' as KexAlgorithm] },
  });
  const connection = new Promise<Connection>((resolve) => {
    sshServer.on('connection', (client) => {
      // The client under test ends the connection abruptly in several cases.
      client.on('error', () => {});
      client.on('authentication', (context) => {
        attemptedMethods.push(context.method);
        authenticate(context);
      });
      resolve(client);
    });
  });
  const server = createServer((socket) => sshServer.injectSocket(socket));
  const port = await listenOnLoopback(server);
  addCleanup(() => closeServer(server));

  const transport = createTransport();
  await transport.connect({ hostname: LOOPBACK_ADDRESS, port, username: 'dev' });
  return {
    transport,
    attemptedMethods,
    connection: await connection,
    /** Changes the key in place, so the open connection signs its next rekey with the new one. */
    replaceHostKey: () => Object.assign(hostKey, generateHostKey()),
  };
}

export async function logInToInProcessServer() {
  const result = await connectToInProcessServer((context) => context.accept());
  await result.transport.authenticate({ type: 'password', password: 'any' });
  return result;
}
