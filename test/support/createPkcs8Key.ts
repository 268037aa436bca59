import { generateKeyPairSync } from 'node:crypto';

/** Returns a new Ed25519 private key in PEM form, encrypted if `passphrase` is given. */
export function createPkcs8Key(passphrase?: string): string {
  const encryption = passphrase === undefined ? {} : { cipher: 'aes-256-cbc', passphrase };
  const { privateKey } = generateKeyPairSync('ed25519');
  return privateKey.export({ type: 'pkcs8', format: 'pem', ...encryption }).toString();
}
