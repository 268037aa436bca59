import * as nodeCrypto from 'node:crypto';

import fc from 'fast-check';

import { createHash, createHmac, createMac, getHashes } from './digests';

const chunksArbitrary = fc.array(
  fc.oneof(fc.uint8Array({ maxLength: 300, size: 'max' }), fc.string({ unit: 'grapheme' })),
);

interface Digest {
  update(data: string | Uint8Array): unknown;
  digest(): Buffer;
}

function computeDigest(digest: Digest, chunks: (string | Uint8Array)[]): string {
  chunks.forEach((chunk) => digest.update(chunk));
  return digest.digest().toString('hex');
}

test.each(getHashes())('%s matches node:crypto', (name) => {
  fc.assert(
    fc.property(chunksArbitrary, (chunks) => {
      expect(computeDigest(createHash(name), chunks)).toBe(
        computeDigest(nodeCrypto.createHash(name), chunks),
      );
    }),
    { seed: 1 },
  );
});

test.each(getHashes())('HMAC with %s matches node:crypto', (name) => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), chunksArbitrary, (key, chunks) => {
      expect(computeDigest(createHmac(name, key), chunks)).toBe(
        computeDigest(nodeCrypto.createHmac(name, key), chunks),
      );
    }),
    { seed: 1 },
  );
});

test('Poly1305 matches the test vector of RFC 8439, section 2.5.2', () => {
  const key = Buffer.from(
    '85d6be7857556d337f4452fe42d506a80103808afb0db2fd4abff6af4149f51b',
    'hex',
  );

  const tag = createMac('poly1305', key)
    .update('Cryptographic Forum ')
    .update('Research Group')
    .final();

  expect(tag.toString('hex')).toBe('a8061dc1305136c6c22b8baf0c0127a9');
});

test('refuses SHA-1', () => {
  expect(() => createHash('sha1')).toThrow('Unsupported hash algorithm: sha1');
});
