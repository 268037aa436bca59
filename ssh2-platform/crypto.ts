// The subset of node:crypto that the ssh2 client calls, implemented with the noble packages.
import { randomBytes } from '@noble/hashes/utils.js';

export { equalBytes as timingSafeEqual } from '@noble/ciphers/utils.js';

export { createCipheriv, createDecipheriv, getCiphers } from './ciphers';
export { createHash, createHmac, createMac, getHashes, getMacs } from './digests';
export {
  createPublicKey,
  decapsulate,
  diffieHellman,
  encapsulate,
  generateKeyPairSync,
} from './keyExchange';
export { sign, verify } from './signatures';

export function randomFillSync(target: Uint8Array, offset = 0, size = target.length - offset) {
  target.set(randomBytes(size), offset);
  return target;
}
