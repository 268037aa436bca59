import { poly1305 } from '@noble/ciphers/_poly1305.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import type { CHash } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';

import { toBuffer } from './toBuffer';

const HASHES: Record<string, CHash> = { sha256, sha384, sha512 };

interface DigestState {
  update(data: Uint8Array): unknown;
  digest(): Uint8Array;
}

class Digest {
  constructor(private readonly state: DigestState) {}

  update(data: string | Uint8Array): this {
    this.state.update(typeof data === 'string' ? Buffer.from(data) : data);
    return this;
  }

  digest(): Buffer {
    return toBuffer(this.state.digest());
  }

  /** The name of `digest` on the result of `createMac`. */
  final(): Buffer {
    return this.digest();
  }
}

function getHash(name: string): CHash {
  const hash = HASHES[name];
  if (!hash) throw new Error(`Unsupported hash algorithm: ${name}`);
  return hash;
}

export function getHashes(): string[] {
  return Object.keys(HASHES);
}

export function getMacs(): string[] {
  return ['poly1305'];
}

export function createHash(name: string): Digest {
  return new Digest(getHash(name).create());
}

export function createHmac(hashName: string, key: Uint8Array): Digest {
  return new Digest(hmac.create(getHash(hashName), key));
}

export function createMac(name: string, key: Uint8Array): Digest {
  if (name !== 'poly1305') throw new Error(`Unsupported MAC algorithm: ${name}`);
  return new Digest(poly1305.create(key));
}
