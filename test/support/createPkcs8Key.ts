import { generateKeyPairSync } from 'node:crypto';

/** Returns a new, encrypted Ed25519 private key in PEM form. */
export function createPkcs8Key(passphrase: string, cipher = 'aes-256-cbc'): string {
  const { privateKey } = generateKeyPairSync('ed25519');
  return privateKey.export({ type: 'pkcs8', format: 'pem', cipher, passphrase }).toString();
}
