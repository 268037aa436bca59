import { SshError } from '../../src/services/ssh/SshError';
import type { SshTransport } from '../../src/services/ssh/SshTransport';
import { createBridgeSocketFactory } from '../bridge/createBridgeSocketFactory';

const LOOPBACK_BRIDGE_URL_PATTERN = /^ws:\/\/(127\.0\.0\.1|localhost):\d+(\/|$)/;

/** Creates the real SSH client, on a socket through the bridge at `bridgeUrl`. */
export async function createBridgeTransport(bridgeUrl = ''): Promise<SshTransport> {
  if (!LOOPBACK_BRIDGE_URL_PATTERN.test(bridgeUrl)) {
    throw new SshError('unreachable', `bridgeUrl must be on loopback, received "${bridgeUrl}"`);
  }
  const { Ssh2Transport } = await import('../../src/services/ssh/Ssh2Transport');
  return new Ssh2Transport(createBridgeSocketFactory(bridgeUrl));
}
