import fc from 'fast-check';

import { MarkerFilter } from './MarkerFilter';

const MARKER = '<0123abcd>';

test('passes exactly the bytes after the first marker, however the stream is split', () => {
  const noiseArbitrary = fc.string({ unit: fc.constantFrom('<', '<0123', 'abcd', '\n', 'é') });
  const outputArbitrary = fc.string({ unit: fc.constantFrom(MARKER, 'x', '😀') });
  fc.assert(
    fc.property(
      noiseArbitrary,
      outputArbitrary,
      fc.integer({ min: 1, max: 30 }),
      (noise, output, chunkLength) => {
        const bytes = Buffer.from(noise + MARKER + output);
        const filter = new MarkerFilter(MARKER);
        const chunks: Uint8Array[] = [];
        for (let offset = 0; offset < bytes.length; offset += chunkLength) {
          chunks.push(filter.filterChunk(bytes.subarray(offset, offset + chunkLength)));
        }
        expect(Buffer.concat(chunks).toString()).toBe(output);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
