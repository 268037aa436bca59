import type { Buffer } from 'buffer';
import { parseKey } from 'ssh2/lib/protocol/keyParser.js';

import { createKeyPair } from './createKeyPair';
import { findPrivateKeyBlock } from './findPrivateKeyBlock';
import type { KeyPair } from './KeyPair';
import { KeyParseError } from './KeyParseError';
import { decodePkcs8Seed } from './parsePkcs8Key';
import { getFingerprint, getKeyType } from './publicKeyBlob';

const MAGIC = 'openssh-key-v1\0';
const SUPPORTED_CIPHER_PATTERN = /^aes(128|192|256)-(ctr|cbc|gcm@openssh\.com)$/;
/** A round takes about 0.25 s on a phone. ssh-keygen uses 16 or 24 unless `-a` is given. */
const MAX_BCRYPT_ROUND_COUNT = 256;

function createDamagedKeyError(): KeyParseError {
  return new KeyParseError('truncated', 'The OpenSSH key is incomplete or damaged');
}

/** Reads the fields that are never encrypted (PROTOCOL.key in the OpenSSH source). */
function readHeader(bytes: Buffer) {
  if (bytes.toString('latin1', 0, MAGIC.length) !== MAGIC) throw createDamagedKeyError();
  let offset = MAGIC.length;
  const readBytes = (length: number) => {
    if (offset + length > bytes.length) throw createDamagedKeyError();
    offset += length;
    // On Hermes, `subarray` would return a plain Uint8Array.
    return bytes.slice(offset - length, offset);
  };
  const readUint32 = () => readBytes(4).readUInt32BE(0);
  const readString = () => readBytes(readUint32());

  const cipherName = readString().toString();
  const kdfName = readString().toString();
  const kdfOptions = readString();
  const keyCount = readUint32();
  const publicKeyBlob = readString();
  // Reading the private section shows a cut before a passphrase is asked for.
  readString();
  if (keyCount !== 1 || publicKeyBlob.length < 4) throw createDamagedKeyError();
  const roundCount = kdfOptions.length < 4 ? 0 : kdfOptions.readUInt32BE(kdfOptions.length - 4);
  return { cipherName, kdfName, roundCount, publicKeyBlob };
}

export function parseOpenSshKey(bytes: Buffer, passphrase: string | undefined): KeyPair {
  const { cipherName, kdfName, roundCount, publicKeyBlob } = readHeader(bytes);
  if (getKeyType(publicKeyBlob) !== 'ssh-ed25519') {
    throw new KeyParseError('unsupportedKeyType', 'The OpenSSH key is not an Ed25519 key');
  }
  const isEncrypted = cipherName !== 'none';
  if (isEncrypted) {
    if (!SUPPORTED_CIPHER_PATTERN.test(cipherName) || kdfName !== 'bcrypt') {
      throw new KeyParseError('unsupportedCipher', 'The key is not encrypted with AES and bcrypt');
    }
    if (roundCount > MAX_BCRYPT_ROUND_COUNT) {
      const message = `The key uses ${roundCount} bcrypt rounds; the limit is ${MAX_BCRYPT_ROUND_COUNT}`;
      throw new KeyParseError('unsupportedCipher', message);
    }
    if (!passphrase) throw new KeyParseError('passphraseRequired', 'The key is encrypted');
  }

  const armor = 'OPENSSH PRIVATE KEY-----';
  const pem = `-----BEGIN ${armor}\n${bytes.toString('base64')}\n-----END ${armor}`;
  const key = parseKey(pem, passphrase);
  if (!key || key instanceof Error) {
    if (!isEncrypted || key?.message.startsWith('Malformed')) throw createDamagedKeyError();
    throw new KeyParseError('wrongPassphrase', 'The passphrase does not decrypt the key');
  }

  const seed = decodePkcs8Seed(findPrivateKeyBlock(key.getPrivatePEM()).bytes);
  const keyPair = createKeyPair(seed, key.comment);
  // The format has no checksum, but a damaged seed yields another public key.
  if (keyPair.fingerprint !== getFingerprint(publicKeyBlob)) throw createDamagedKeyError();
  return keyPair;
}
