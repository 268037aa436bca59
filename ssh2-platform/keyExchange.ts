import { x25519 } from '@noble/curves/ed25519.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';
import type { Buffer } from 'buffer';

import { decodePublicKey, encodePublicKey, OIDS, type PublicKey } from './der';
import { toBuffer } from './toBuffer';

interface PrivateKey {
  bytes: Uint8Array;
}

const KEY_TYPES = {
  x25519: { algorithm: x25519, oid: OIDS.x25519 },
  'ml-kem-768': { algorithm: ml_kem768, oid: OIDS.mlKem768 },
};

export function generateKeyPairSync(type: keyof typeof KEY_TYPES) {
  const { algorithm, oid } = KEY_TYPES[type];
  const { secretKey, publicKey } = algorithm.keygen();
  const privateKey: PrivateKey = { bytes: secretKey };
  return { privateKey, publicKey: { export: () => encodePublicKey(oid, publicKey) } };
}

export function createPublicKey({ key }: { key: Buffer }): PublicKey {
  return decodePublicKey(key);
}

export function diffieHellman(keys: { privateKey: PrivateKey; publicKey: PublicKey }): Buffer {
  return toBuffer(x25519.getSharedSecret(keys.privateKey.bytes, keys.publicKey.bytes));
}

export function encapsulate(publicKey: PublicKey): { ciphertext: Buffer; sharedKey: Buffer } {
  const { cipherText, sharedSecret } = ml_kem768.encapsulate(publicKey.bytes);
  return { ciphertext: toBuffer(cipherText), sharedKey: toBuffer(sharedSecret) };
}

export function decapsulate(privateKey: PrivateKey, ciphertext: Uint8Array): Buffer {
  return toBuffer(ml_kem768.decapsulate(ciphertext, privateKey.bytes));
}
