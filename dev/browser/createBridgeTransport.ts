import { Ssh2Transport } from '../../src/services/ssh/Ssh2Transport';
import { SshError } from '../../src/services/ssh/SshError';
import type { SshTransport } from '../../src/services/ssh/SshTransport';
import { createBridgeSocketFactory } from '../bridge/createBridgeSocketFactory';

const LOOPBACK_BRIDGE_URL_PATTERN = /^ws:\/\/(127\.0\.0\.1|localhost):\d+(\/|$)/;

/** Creates the real SSH client, on a socket through the bridge at `bridgeUrl`. */
export function createBridgeTransport(bridgeUrl = ''): SshTransport {
  if (!LOOPBACK_BRIDGE_URL_PATTERN.test(bridgeUrl)) {
    throw new SshError('unreachable', `bridgeUrl must be on loopback, received "${bridgeUrl}"`);
  }
  return new Ssh2Transport(createBridgeSocketFactory(bridgeUrl));
}
