import { Ssh2Transport } from '../../src/services/ssh/Ssh2Transport';
import type { SshTransport } from '../../src/services/ssh/SshTransport';
import { openNodeSocket } from './openNodeSocket';
import type { SshdFixture } from './startSshdFixture';

/** Returns an authenticated transport, which the caller closes. `port` can name a fault proxy. */
export async function connectToFixture(
  fixture: SshdFixture,
  { port = fixture.port }: { port?: number } = {},
): Promise<SshTransport> {
  const transport = new Ssh2Transport(openNodeSocket);
  await transport.connect({ hostname: fixture.hostname, port, username: fixture.username });
  await transport.authenticate({ type: 'key', privateKey: fixture.privateKey });
  return transport;
}
