import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

const NONCE_BYTE_COUNT = 8;

/** Returns 16 random hexadecimal characters. */
export function createNonce(): string {
  return bytesToHex(randomBytes(NONCE_BYTE_COUNT));
}
