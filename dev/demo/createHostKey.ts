import { Buffer } from 'buffer';

import { getFingerprint } from '../../src/services/keys/publicKeyBlob';
import type { HostKey } from '../../src/types/host';

/** Returns the same key for a hostname on every start, so a stored key stays trusted. */
export function createHostKey(hostname: string): HostKey {
  return { keyType: 'ssh-ed25519', fingerprintSha256: getFingerprint(Buffer.from(hostname)) };
}
