import { randomBytes } from '@noble/hashes/utils.js';

import type { KeyPair } from './KeyPair';
import { loadKeyPairModule } from './lazyModules';

const SEED_BYTE_COUNT = 32;

/** Throws if `crypto.getRandomValues` is missing; there is no weaker fallback. */
export function generateKeyPair(comment: string): KeyPair {
  return loadKeyPairModule().createKeyPair(randomBytes(SEED_BYTE_COUNT), comment);
}
