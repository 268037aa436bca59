import { KeyParseError, type KeyParseErrorCode } from '../../services/keys/KeyParseError';

export const KEY_ERROR_MESSAGES: Record<KeyParseErrorCode, string> = {
  passphraseRequired: 'Enter the key’s passphrase.',
  wrongPassphrase: 'This passphrase does not unlock the key.',
  publicKey: 'This is a public key. Import the private key, which is the file without “.pub”.',
  unsupportedKeyType:
    'Beckon uses Ed25519 keys, not RSA, ECDSA or hardware keys. Generate a new key instead.',
  puttyFormat:
    'This is a PuTTY file. In PuTTYgen, choose Conversions › Export OpenSSH key, and import that.',
  unsupportedCipher:
    'This key’s encryption is not supported. Run “ssh-keygen -p -Z aes256-ctr” on it and import it again.',
  truncated: 'This key is incomplete or damaged. Copy all of it, from the BEGIN to the END line.',
  tooLarge: 'This is over 64 KB, too large to be a key. Look for a file named id_ed25519.',
  notAKey: 'This is not a private key. One starts with “-----BEGIN OPENSSH PRIVATE KEY-----”.',
};

export function getKeyErrorCode(error: unknown): KeyParseErrorCode {
  return error instanceof KeyParseError ? error.code : 'notAKey';
}
