import { generateKeyPair } from './generateKeyPair';
import { parsePrivateKey } from './parsePrivateKey';

afterEach(() => jest.restoreAllMocks());

test('returns a one-line public key and a SHA256 fingerprint', () => {
  const { publicKey, fingerprint } = generateKeyPair('laptop');

  expect(publicKey).toMatch(/^ssh-ed25519 AAAAC3NzaC1lZDI1NTE5[A-Za-z0-9+/]{48} laptop$/);
  expect(fingerprint).toMatch(/^SHA256:[A-Za-z0-9+/]{43}$/);
});

test('returns a private key that parses to the same pair', async () => {
  const keyPair = generateKeyPair('Zoë’s 📱');

  expect(await parsePrivateKey(keyPair.privateKey)).toEqual(keyPair);
});

test('keeps a comment with line breaks on one line', () => {
  expect(generateKeyPair(' one\r\ntwo\0 ').publicKey).toMatch(/^\S+ \S+ one two$/);
});

test('returns another key each time', () => {
  expect(generateKeyPair('').fingerprint).not.toBe(generateKeyPair('').fingerprint);
});

test('takes all of its randomness from crypto.getRandomValues', () => {
  jest.spyOn(globalThis.crypto, 'getRandomValues').mockImplementation((array) => array);

  expect(generateKeyPair('')).toEqual(generateKeyPair(''));
});
