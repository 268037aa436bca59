import { Buffer } from 'buffer';

import { MAX_KEY_FILE_BYTES } from '../../constants/limits';
import { findPrivateKeyBlock } from './findPrivateKeyBlock';
import type { KeyPair } from './KeyPair';
import { KeyParseError } from './KeyParseError';
import { loadOpenSshKeyModule, loadPkcs8KeyModule } from './lazyModules';

/**
 * Parses an Ed25519 key in OpenSSH or PKCS#8 form, and rejects with a `KeyParseError` otherwise.
 * Decrypting an OpenSSH key blocks the thread for seconds on a phone.
 */
export async function parsePrivateKey(text: string, passphrase?: string): Promise<KeyPair> {
  if (text.length > MAX_KEY_FILE_BYTES || Buffer.byteLength(text) > MAX_KEY_FILE_BYTES) {
    throw new KeyParseError('tooLarge', `The text exceeds ${MAX_KEY_FILE_BYTES} bytes`);
  }
  const { label, bytes } = findPrivateKeyBlock(text);
  if (label === 'OPENSSH') return loadOpenSshKeyModule().parseOpenSshKey(bytes, passphrase);
  if (label === 'ENCRYPTED') return loadPkcs8KeyModule().parseEncryptedPkcs8Key(bytes, passphrase);
  if (label === '') return loadPkcs8KeyModule().parsePkcs8Key(bytes);
  throw new KeyParseError('unsupportedKeyType', 'The PEM label names a type other than Ed25519');
}
