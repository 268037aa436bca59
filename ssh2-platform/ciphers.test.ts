import * as nodeCrypto from 'node:crypto';

import fc from 'fast-check';

import { createCipheriv, createDecipheriv } from './ciphers';

const PARAMETERS = { seed: 1, numRuns: 50 };

const createBytesArbitrary = (length: number) =>
  fc.uint8Array({ minLength: length, maxLength: length });
const dataArbitrary = fc.uint8Array({ maxLength: 300, size: 'max' });

interface StreamCipher {
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

function runCipher(cipher: StreamCipher, chunks: Uint8Array[]): string {
  return Buffer.concat([...chunks.map((chunk) => cipher.update(chunk)), cipher.final()]).toString(
    'hex',
  );
}

test('ChaCha20 matches node:crypto', () => {
  const inputs = [
    createBytesArbitrary(32),
    fc.nat(1),
    createBytesArbitrary(12),
    dataArbitrary,
  ] as const;
  fc.assert(
    fc.property(...inputs, (key, counter, nonce, data) => {
      const iv = Uint8Array.of(counter, 0, 0, 0, ...nonce);
      expect(runCipher(createCipheriv('chacha20', key, iv), [data])).toBe(
        runCipher(nodeCrypto.createCipheriv('chacha20', key, iv), [data]),
      );
    }),
    PARAMETERS,
  );
});

test('ChaCha20 refuses to repeat its key stream', () => {
  const cipher = createCipheriv('chacha20', new Uint8Array(32), new Uint8Array(16));
  cipher.update(Uint8Array.of(1));

  expect(() => cipher.update(Uint8Array.of(1))).toThrow('twice');
});

test.each([
  ['aes-128-ctr', 16],
  ['aes-192-ctr', 24],
  ['aes-256-ctr', 32],
] as const)(
  '%s matches node:crypto for any chunking, also where the counter wraps',
  (name, keyLength) => {
    const ivArbitrary = fc.oneof(
      createBytesArbitrary(16),
      fc.constant(new Uint8Array(16).fill(255)),
    );
    fc.assert(
      fc.property(
        createBytesArbitrary(keyLength),
        ivArbitrary,
        fc.array(dataArbitrary),
        (key, iv, chunks) => {
          expect(runCipher(createCipheriv(name, key, iv), chunks)).toBe(
            runCipher(nodeCrypto.createCipheriv(name, key, iv), chunks),
          );
        },
      ),
      PARAMETERS,
    );
  },
);

test('aes-256-cbc decrypts what node:crypto encrypts', () => {
  const inputs = [
    createBytesArbitrary(32),
    createBytesArbitrary(16),
    createBytesArbitrary(160),
  ] as const;
  fc.assert(
    fc.property(...inputs, (key, iv, data) => {
      const ciphertext = nodeCrypto.createCipheriv('aes-256-cbc', key, iv).update(data);
      expect(runCipher(createDecipheriv('aes-256-cbc', key, iv), [ciphertext])).toBe(
        Buffer.from(data).toString('hex'),
      );
    }),
    PARAMETERS,
  );
});

describe.each([
  ['aes-128-gcm', 16],
  ['aes-256-gcm', 32],
] as const)('%s', (name, keyLength) => {
  const messageArbitrary = fc
    .record({
      key: createBytesArbitrary(keyLength),
      iv: createBytesArbitrary(12),
      header: createBytesArbitrary(4),
      data: dataArbitrary,
    })
    .map((message) => {
      const cipher = nodeCrypto
        .createCipheriv(name, message.key, message.iv)
        .setAAD(message.header);
      const ciphertext = Buffer.from(runCipher(cipher, [message.data]), 'hex');
      return { ...message, ciphertext, tag: cipher.getAuthTag() };
    });

  test('encrypts as node:crypto does', () => {
    fc.assert(
      fc.property(messageArbitrary, ({ key, iv, header, data, ciphertext, tag }) => {
        const cipher = createCipheriv(name, key, iv).setAAD(header);
        expect(runCipher(cipher, [data])).toBe(ciphertext.toString('hex'));
        expect(cipher.getAuthTag()).toEqual(tag);
      }),
      PARAMETERS,
    );
  });

  test('decrypts what node:crypto encrypts', () => {
    fc.assert(
      fc.property(messageArbitrary, ({ key, iv, header, data, ciphertext, tag }) => {
        const decipher = createDecipheriv(name, key, iv).setAAD(header).setAuthTag(tag);
        expect(runCipher(decipher, [ciphertext])).toBe(Buffer.from(data).toString('hex'));
      }),
      PARAMETERS,
    );
  });

  test('releases nothing of a packet with an inverted bit', () => {
    fc.assert(
      fc.property(messageArbitrary, fc.nat(), ({ key, iv, header, ciphertext, tag }, position) => {
        const packet = Buffer.concat([header, ciphertext, tag]);
        const index = position % packet.length;
        packet.writeUInt8(packet.readUInt8(index) ^ 1, index);
        const decipher = createDecipheriv(name, key, iv).setAAD(packet.subarray(0, 4));

        expect(decipher.update(packet.subarray(4, -16))).toHaveLength(0);
        expect(() => decipher.setAuthTag(packet.subarray(-16)).final()).toThrow();
      }),
      PARAMETERS,
    );
  });
});
