import { Buffer } from 'buffer';
import type { asn1 as Asn1Types } from 'node-forge';
import asn1 from 'node-forge/lib/asn1';
import ed25519 from 'node-forge/lib/ed25519';
import pbe from 'node-forge/lib/pbe';
import util from 'node-forge/lib/util';

import { createKeyPair } from './createKeyPair';
import type { KeyPair } from './KeyPair';
import { KeyParseError } from './KeyParseError';

type Asn1 = Asn1Types.Asn1;

const ED25519_OID = '1.3.101.112';

/** Runs a step of node-forge, whose errors can quote the key, and replaces any error. */
function runOrThrow<Value>(step: () => Value, error: KeyParseError): Value {
  try {
    return step();
  } catch {
    throw error;
  }
}

function createDamagedKeyError(): KeyParseError {
  return new KeyParseError('truncated', 'The PKCS#8 key is incomplete or damaged');
}

function decodeDer(bytes: Buffer, error: KeyParseError): Asn1 {
  return runOrThrow(() => asn1.fromDer(bytes.toString('latin1')), error);
}

function getChild(node: Asn1, index: number): Asn1 {
  const child = Array.isArray(node.value) ? node.value[index] : undefined;
  if (!child) throw createDamagedKeyError();
  return child;
}

function getBinaryString(node: Asn1): string {
  if (typeof node.value !== 'string') throw createDamagedKeyError();
  return node.value;
}

function getAlgorithmOid(algorithmIdentifier: Asn1): string {
  const der = getBinaryString(getChild(algorithmIdentifier, 0));
  return runOrThrow(() => asn1.derToOid(der), createDamagedKeyError());
}

/** `keyInfo` is a PrivateKeyInfo (RFC 5208, section 5). */
function getSeed(keyInfo: Asn1): Uint8Array {
  if (getAlgorithmOid(getChild(keyInfo, 1)) !== ED25519_OID) {
    throw new KeyParseError('unsupportedKeyType', 'The PKCS#8 key is not an Ed25519 key');
  }
  const key = runOrThrow(() => ed25519.privateKeyFromAsn1(keyInfo), createDamagedKeyError());
  if (key.privateKeyBytes.length !== ed25519.constants.SEED_BYTE_LENGTH) {
    throw createDamagedKeyError();
  }
  return key.privateKeyBytes;
}

export function decodePkcs8Seed(bytes: Buffer): Uint8Array {
  return getSeed(decodeDer(bytes, createDamagedKeyError()));
}

export function parsePkcs8Key(bytes: Buffer): KeyPair {
  return createKeyPair(decodePkcs8Seed(bytes), '');
}

/** `bytes` is an EncryptedPrivateKeyInfo (RFC 5208, section 6). */
export function parseEncryptedPkcs8Key(bytes: Buffer, passphrase: string | undefined): KeyPair {
  const encryptedInfo = decodeDer(bytes, createDamagedKeyError());
  const algorithm = getChild(encryptedInfo, 0);
  const ciphertext = getBinaryString(getChild(encryptedInfo, 1));
  if (!passphrase) throw new KeyParseError('passphraseRequired', 'The key is encrypted');

  const password = Buffer.from(passphrase).toString('latin1');
  const cipher = runOrThrow(
    () => pbe.getCipher(getAlgorithmOid(algorithm), getChild(algorithm, 1), password),
    new KeyParseError('unsupportedCipher', 'The PKCS#8 encryption scheme is not supported'),
  );
  cipher.update(util.createBuffer(ciphertext));

  // A wrong passphrase yields invalid padding or, less often, valid padding on invalid DER.
  const error = new KeyParseError('wrongPassphrase', 'The passphrase does not decrypt the key');
  if (!cipher.finish()) throw error;
  const keyInfo = decodeDer(Buffer.from(cipher.output.getBytes(), 'latin1'), error);
  return createKeyPair(getSeed(keyInfo), '');
}
