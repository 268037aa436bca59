import { pow } from '@noble/curves/abstract/modular.js';
import { ed25519 } from '@noble/curves/ed25519.js';
import { p256, p384, p521 } from '@noble/curves/nist.js';
import { bitLen, bytesToNumberBE } from '@noble/curves/utils.js';
import type { Buffer } from 'buffer';

import { decodeEd25519Seed, decodePem, decodePublicKey, decodeRsaPublicKey, OIDS } from './der';
import { createHash } from './digests';
import { toBuffer } from './toBuffer';

const MIN_RSA_MODULUS_BYTES = 256;
/** OpenSSH's own maximum. It bounds the time that a host can make verification take. */
const MAX_RSA_KEY_BYTES = 2048;

/** Each curve applies the hash that SSH specifies for it (RFC 5656, section 6.2.1). */
const ECDSA_CURVES: Record<string, typeof p256> = {
  '1.2.840.10045.3.1.7': p256,
  '1.3.132.0.34': p384,
  '1.3.132.0.35': p521,
};

/** RFC 8017, section 9.2, note 1. */
const RSA_DIGEST_INFO_PREFIXES: Record<string, string> = {
  sha256: '3031300d060960864801650304020105000420',
  sha512: '3051300d060960864801650304020305000440',
};

/** Follows RFC 8017, section 8.2.2: it compares the whole encoded message and parses none of it. */
function verifyRsa(
  hashName: string,
  data: Uint8Array,
  keyBytes: Uint8Array,
  signature: Uint8Array,
) {
  const prefix = RSA_DIGEST_INFO_PREFIXES[hashName];
  if (!prefix) throw new Error(`Unsupported RSA hash algorithm: ${hashName}`);
  const key = decodeRsaPublicKey(keyBytes);
  const modulus = bytesToNumberBE(key.modulus);
  const exponent = bytesToNumberBE(key.exponent);
  const signatureValue = bytesToNumberBE(signature);
  const byteCount = Math.ceil(bitLen(modulus) / 8);
  if (byteCount < MIN_RSA_MODULUS_BYTES || byteCount > MAX_RSA_KEY_BYTES) return false;
  if (signatureValue >= modulus || exponent >= modulus) return false;

  const digestInfo = prefix + createHash(hashName).update(data).digest().toString('hex');
  const padding = 'ff'.repeat(byteCount - digestInfo.length / 2 - 3);
  return pow(signatureValue, exponent, modulus) === BigInt(`0x0001${padding}00${digestInfo}`);
}

export function sign(_hashName: string | null, data: Uint8Array, privateKeyPem: string): Buffer {
  return toBuffer(ed25519.sign(data, decodeEd25519Seed(decodePem(privateKeyPem))));
}

export function verify(
  hashName: string | null,
  data: Uint8Array,
  publicKeyPem: string,
  signature: Uint8Array,
): boolean {
  const { oid, curveOid, bytes } = decodePublicKey(decodePem(publicKeyPem));
  if (oid === OIDS.ed25519) return ed25519.verify(signature, data, bytes, { zip215: false });
  if (oid === OIDS.rsa && hashName) return verifyRsa(hashName, data, bytes, signature);
  const curve = curveOid && ECDSA_CURVES[curveOid];
  if (curve) return curve.verify(signature, data, bytes, { format: 'der', lowS: false });
  throw new Error(`Unsupported public key algorithm: ${curveOid ?? oid}`);
}
