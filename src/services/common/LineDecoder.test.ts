import fc from 'fast-check';

import { LineDecoder } from './LineDecoder';

test('returns the same lines wherever the chunks end', () => {
  const lineArbitrary = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(fc.array(lineArbitrary), fc.integer({ min: 1, max: 9 }), (lines, chunkSize) => {
      const bytes = Buffer.from(lines.map((line) => `${line}\n`).join(''));
      const decoder = new LineDecoder();
      const decodedLines: string[] = [];

      for (let offset = 0; offset < bytes.length; offset += chunkSize) {
        decodedLines.push(...decoder.decode(bytes.subarray(offset, offset + chunkSize)));
      }

      expect(decodedLines).toEqual(lines);
    }),
    { seed: 6 },
  );
});

test('counts the bytes of the incomplete line', () => {
  const decoder = new LineDecoder();

  decoder.decode(Buffer.from('one\ntw'));
  decoder.decode(Buffer.from('é'));

  expect(decoder.pendingByteCount).toBe(4);
});
