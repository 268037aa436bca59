import * as nodeCrypto from 'node:crypto';

import fc from 'fast-check';

import { sign, verify } from './signatures';

const PARAMETERS = { seed: 1, numRuns: 20 };
const DATA = Buffer.from('exchange hash');

const generateEd25519Pair = () => nodeCrypto.generateKeyPairSync('ed25519');
const generateEcdsaPair = (namedCurve: string) =>
  nodeCrypto.generateKeyPairSync('ec', { namedCurve });
const generateRsaPair = (modulusLength: number) =>
  nodeCrypto.generateKeyPairSync('rsa', { modulusLength });

function exportPem(key: nodeCrypto.KeyObject): string {
  return key.export({ type: key.type === 'public' ? 'spki' : 'pkcs8', format: 'pem' }).toString();
}

describe.each([
  ['Ed25519', null, generateEd25519Pair()],
  ['P-256', 'sha256', generateEcdsaPair('P-256')],
  ['P-384', 'sha384', generateEcdsaPair('P-384')],
  ['P-521', 'sha512', generateEcdsaPair('P-521')],
  ['RSA', 'sha256', generateRsaPair(2048)],
  ['RSA', 'sha512', generateRsaPair(2048)],
])('%s with %s', (_name, hashName, { publicKey, privateKey }) => {
  const pem = exportPem(publicKey);

  test('accepts the signatures of node:crypto', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (data) =>
        verify(hashName, data, pem, nodeCrypto.sign(hashName, data, privateKey)),
      ),
      PARAMETERS,
    );
  });

  test('refuses a signature with an inverted bit', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(7), (position, bitIndex) => {
        const signature = nodeCrypto.sign(hashName, DATA, privateKey);
        const index = position % signature.length;
        signature.writeUInt8(signature.readUInt8(index) ^ (1 << bitIndex), index);
        return !verify(hashName, DATA, pem, signature);
      }),
      PARAMETERS,
    );
  });

  test('refuses the signature of other data', () => {
    const signature = nodeCrypto.sign(hashName, Buffer.from('other'), privateKey);

    expect(verify(hashName, DATA, pem, signature)).toBe(false);
  });
});

test('signs with Ed25519 as node:crypto does', () => {
  const { privateKey } = generateEd25519Pair();
  fc.assert(
    fc.property(fc.uint8Array(), (data) =>
      sign(null, data, exportPem(privateKey)).equals(nodeCrypto.sign(null, data, privateKey)),
    ),
    PARAMETERS,
  );
});

test('refuses an RSA key of 1024 bits', () => {
  const { publicKey, privateKey } = generateRsaPair(1024);

  expect(
    verify('sha256', DATA, exportPem(publicKey), nodeCrypto.sign('sha256', DATA, privateKey)),
  ).toBe(false);
});

test('refuses RSA with SHA-1', () => {
  const { publicKey, privateKey } = generateRsaPair(2048);
  const signature = nodeCrypto.sign('sha1', DATA, privateKey);

  expect(() => verify('sha1', DATA, exportPem(publicKey), signature)).toThrow('sha1');
});
