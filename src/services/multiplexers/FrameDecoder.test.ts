import { Buffer } from 'buffer';
import fc from 'fast-check';
import { FrameDecoder } from './FrameDecoder';

test('decodes the same frames wherever the stream is split', () => {
  const bytes = Buffer.from('❯ 1. Yes\nsecond line\n<abc:end:0>\n<abc:end:12>\npartial');
  fc.assert(
    fc.property(fc.array(fc.nat(bytes.length)), (splitIndexes) => {
      const decoder = new FrameDecoder('abc');
      const endIndexes = [...splitIndexes.sort((first, second) => first - second), bytes.length];

      const frames = endIndexes.flatMap((endIndex, index) =>
        decoder.decode(bytes.subarray(endIndexes[index - 1] ?? 0, endIndex)),
      );

      expect(frames).toEqual([
        { body: '❯ 1. Yes\nsecond line\n', requestNumber: 0 },
        { body: '', requestNumber: 12 },
      ]);
    }),
    { seed: 1 },
  );
});

test('keeps a marker with another nonce, or inside a line, as text', () => {
  const body = '<other:end:1>\ntext <abc:end:2>\n';

  const frames = new FrameDecoder('abc').decode(Buffer.from(`${body}<abc:end:3>\n`));

  expect(frames).toEqual([{ body, requestNumber: 3 }]);
});
