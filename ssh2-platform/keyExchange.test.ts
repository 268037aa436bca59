import * as nodeCrypto from 'node:crypto';

import { encodePublicKey, OIDS } from './der';
import {
  createPublicKey,
  decapsulate,
  diffieHellman,
  encapsulate,
  generateKeyPairSync,
} from './keyExchange';

const DER_FORMAT = { type: 'spki', format: 'der' } as const;

test('X25519 agrees on a secret with node:crypto', () => {
  const ownPair = generateKeyPairSync('x25519');
  const nodePair = nodeCrypto.generateKeyPairSync('x25519');

  const secret = diffieHellman({
    privateKey: ownPair.privateKey,
    publicKey: createPublicKey({ key: nodePair.publicKey.export(DER_FORMAT) }),
  });

  const publicKey = nodeCrypto.createPublicKey({ key: ownPair.publicKey.export(), ...DER_FORMAT });
  expect(secret).toEqual(nodeCrypto.diffieHellman({ privateKey: nodePair.privateKey, publicKey }));
});

test('X25519 refuses a public key that forces an all-zero secret', () => {
  const { privateKey } = generateKeyPairSync('x25519');
  const publicKey = createPublicKey({ key: encodePublicKey(OIDS.x25519, new Uint8Array(32)) });

  expect(() => diffieHellman({ privateKey, publicKey })).toThrow();
});

test('ML-KEM recovers the secret that was encapsulated for its exported key', () => {
  const { privateKey, publicKey } = generateKeyPairSync('ml-kem-768');

  const { ciphertext, sharedKey } = encapsulate(createPublicKey({ key: publicKey.export() }));

  expect(decapsulate(privateKey, ciphertext)).toEqual(sharedKey);
});
