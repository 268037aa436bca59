import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { inspect } from 'node:util';

import fc from 'fast-check';

import { MAX_KEY_FILE_BYTES } from '../../constants/limits';
import { generateKeyPair } from './generateKeyPair';
import { KeyParseError, type KeyParseErrorCode } from './KeyParseError';
import { parsePrivateKey } from './parsePrivateKey';

const PASSPHRASE = 'pässphrase 世界';

function exportPkcs8(key: KeyObject, cipher?: string): string {
  return key
    .export({ type: 'pkcs8', format: 'pem', cipher, passphrase: cipher && PASSPHRASE })
    .toString();
}

const openSshPair = generateKeyPair('dev@laptop');
const nodePair = generateKeyPairSync('ed25519');
const rsaKey = generateKeyPairSync('rsa', { modulusLength: 1024 }).privateKey;
const ecdsaKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey;
const encryptedKey = exportPkcs8(nodePair.privateKey, 'aes-256-cbc');

/** The key type and the key length, followed by the last 32 bytes of the DER form. */
const nodePublicKey = `ssh-ed25519 ${Buffer.concat([
  Buffer.from('\0\0\0\x0bssh-ed25519\0\0\0\x20'),
  nodePair.publicKey.export({ type: 'spki', format: 'der' }).subarray(-32),
]).toString('base64')}`;

const PASTE_FORMS: [string, (text: string) => string][] = [
  ['unchanged', (text) => text],
  ['with CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['with a BOM', (text) => `\uFEFF${text}`],
  ['indented', (text) => text.replace(/^/gm, ' \t')],
  ['with surrounding text', (text) => `$ cat key key.pub\n${text}\n${openSshPair.publicKey}\n$ `],
  ['with spaces for line breaks', (text) => text.replaceAll('\n', ' ')],
  ['without line breaks', (text) => text.replaceAll('\n', '')],
  ['with no-break spaces', (text) => text.replace(/\s/g, '\u00A0')],
  ['quoted in a message', (text) => text.replace(/^/gm, '> ')],
  ['as a JSON string', (text) => JSON.stringify(text)],
  ['with typographic dashes', (text) => text.replaceAll('--', '—')],
];

describe.each([
  ['an OpenSSH key', openSshPair.privateKey, openSshPair.publicKey],
  ['a PKCS#8 key', exportPkcs8(nodePair.privateKey), nodePublicKey],
  ['an encrypted PKCS#8 key', encryptedKey, nodePublicKey],
])('%s', (_description, text, expectedPublicKey) => {
  test.each(PASTE_FORMS)('is read %s', async (_form, transform) => {
    const { publicKey } = await parsePrivateKey(transform(text), PASSPHRASE);

    expect(publicKey).toBe(expectedPublicKey);
  });

  test('is reported as truncated wherever it is cut', async () => {
    const bodyStart = text.indexOf('\n');
    const bodyEnd = text.indexOf('-----END');
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: bodyStart, max: bodyEnd - 8 }), async (index) => {
        const start = text.slice(0, index);
        for (const cutText of [start, `${start}\n${text.slice(bodyEnd)}`, text.slice(index)]) {
          await expect(parsePrivateKey(cutText)).rejects.toMatchObject({ code: 'truncated' });
        }
      }),
      { seed: 1 },
    );
  });

  test('fails only with a KeyParseError when a character is changed', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.nat(text.length - 1),
        fc.constantFrom(...'Az09+/=- é'),
        async (index, character) => {
          const mutatedText = text.slice(0, index) + character + text.slice(index + 1);
          await parsePrivateKey(mutatedText, PASSPHRASE).catch((error: unknown) => {
            expect(error).toBeInstanceOf(KeyParseError);
          });
        },
      ),
      { seed: 1 },
    );
  });
});

test('never reads a changed OpenSSH key as another key', async () => {
  const { privateKey, fingerprint } = openSshPair;
  for (let index = 0; index < privateKey.length; index += 3) {
    const mutatedText = `${privateKey.slice(0, index)}x${privateKey.slice(index + 1)}`;
    const keyPair = await parsePrivateKey(mutatedText).catch(() => openSshPair);
    expect(keyPair.fingerprint).toBe(fingerprint);
  }
});

test.each(['aes-128-cbc', 'aes-192-cbc', 'des-ede3-cbc'])(
  'decrypts PKCS#8 with %s',
  async (cipher) => {
    const { publicKey } = await parsePrivateKey(
      exportPkcs8(nodePair.privateKey, cipher),
      PASSPHRASE,
    );

    expect(publicKey).toBe(nodePublicKey);
  },
);

test('returns an encrypted key in a form that needs no passphrase', async () => {
  const keyPair = await parsePrivateKey(encryptedKey, PASSPHRASE);

  expect(await parsePrivateKey(keyPair.privateKey)).toEqual(keyPair);
});

test.each<[string, KeyParseErrorCode, string, string?]>([
  ['an encrypted key without a passphrase', 'passphraseRequired', encryptedKey, undefined],
  ['an encrypted key with an empty passphrase', 'passphraseRequired', encryptedKey, ''],
  ['a wrong passphrase', 'wrongPassphrase', encryptedKey, 'wrong'],
  ['an OpenSSH public key', 'publicKey', openSshPair.publicKey, undefined],
  [
    'a PEM public key',
    'publicKey',
    nodePair.publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    undefined,
  ],
  [
    'RSA in PKCS#1',
    'unsupportedKeyType',
    rsaKey.export({ type: 'pkcs1', format: 'pem' }).toString(),
    undefined,
  ],
  ['RSA in PKCS#8', 'unsupportedKeyType', exportPkcs8(rsaKey), undefined],
  ['encrypted RSA', 'unsupportedKeyType', exportPkcs8(rsaKey, 'aes-256-cbc'), PASSPHRASE],
  [
    'ECDSA in SEC 1',
    'unsupportedKeyType',
    ecdsaKey.export({ type: 'sec1', format: 'pem' }).toString(),
    undefined,
  ],
  ['ECDSA in PKCS#8', 'unsupportedKeyType', exportPkcs8(ecdsaKey), undefined],
  [
    'a PuTTY file',
    'puttyFormat',
    'PuTTY-User-Key-File-3: ssh-ed25519\nEncryption: none\n',
    undefined,
  ],
  [
    'Camellia encryption',
    'unsupportedCipher',
    exportPkcs8(nodePair.privateKey, 'camellia-256-cbc'),
    PASSPHRASE,
  ],
  [
    'one byte over the limit',
    'tooLarge',
    openSshPair.privateKey.padEnd(MAX_KEY_FILE_BYTES + 1),
    undefined,
  ],
  ['empty text', 'notAKey', '', undefined],
  ['other text', 'notAKey', '- BEGIN '.repeat(8_000), undefined],
])('reports %s as %s', async (_description, code, text, passphrase) => {
  await expect(parsePrivateKey(text, passphrase)).rejects.toMatchObject({ code });
});

test('reads a file of exactly the size limit', async () => {
  expect(await parsePrivateKey(openSshPair.privateKey.padEnd(MAX_KEY_FILE_BYTES))).toEqual(
    openSshPair,
  );
});

test('keeps the key and the passphrase out of its errors', async () => {
  const error: unknown = await parsePrivateKey(encryptedKey, 'wrong-secret').catch(
    (reason) => reason,
  );

  expect(inspect(error)).not.toContain('wrong-secret');
  expect(inspect(error)).not.toContain(encryptedKey.split('\n')[1]);
});
