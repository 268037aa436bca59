import { Buffer } from 'buffer';
import { formatPublicKey, PrivateExport, PublicKey } from 'micro-key-producer/ssh.js';
import ed25519 from 'node-forge/lib/ed25519';

import type { KeyPair } from './KeyPair';
import { getFingerprint } from './publicKeyBlob';

/** OpenSSH compares two copies of this value to detect a wrong passphrase; any value will do. */
const CHECK_BYTES = new Uint8Array(4);

/** Derives an Ed25519 pair from a 32-byte seed. */
export function createKeyPair(seed: Uint8Array, rawComment: string): KeyPair {
  // A line break would add a second line to the authorized_keys file that the key is pasted into.
  const comment = rawComment.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const { publicKey: pubKey, privateKey: privKey } = ed25519.generateKeyPair({ seed });
  const privateSection = { check1: CHECK_BYTES, check2: CHECK_BYTES, pubKey, privKey, comment };
  return {
    publicKey: formatPublicKey(pubKey, comment),
    fingerprint: getFingerprint(Buffer.from(PublicKey.encode({ pubKey }))),
    privateKey: PrivateExport.encode({ keys: [{ pubKey: { pubKey }, privKey: privateSection }] }),
    comment,
  };
}
