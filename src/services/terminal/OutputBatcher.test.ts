import { Buffer } from 'buffer';
import fc from 'fast-check';

import { OutputBatcher } from './OutputBatcher';

const KB = 1024;

function createBatcher() {
  const batches: Buffer[] = [];
  const pauseChanges: boolean[] = [];
  const batcher = new OutputBatcher({
    onBatch: (bytes) => batches.push(bytes),
    onPausedChange: (isPaused) => pauseChanges.push(isPaused),
  });
  function acknowledgeAll() {
    for (let index = 0; index < batches.length; index++) batcher.acknowledge();
  }
  return { batcher, batches, pauseChanges, acknowledgeAll };
}

test('sends output at once while the consumer is idle', () => {
  const { batcher, batches } = createBatcher();

  batcher.push(Buffer.from('a'));

  expect(batches.map(String)).toEqual(['a']);
});

test('joins the output that arrives before the acknowledgement', () => {
  const { batcher, batches } = createBatcher();
  for (const text of ['a', 'b', 'c']) batcher.push(Buffer.from(text));

  batcher.acknowledge();

  expect(batches.map(String)).toEqual(['a', 'bc']);
});

test('pauses the producer while the consumer is behind, and resumes it afterwards', () => {
  const { batcher, pauseChanges, acknowledgeAll } = createBatcher();

  for (let index = 0; index < 10; index++) batcher.push(Buffer.alloc(16 * KB));
  expect(pauseChanges).toEqual([true]);

  acknowledgeAll();
  expect(pauseChanges).toEqual([true, false]);
});

test('clearing drops the queue and resumes the producer', () => {
  const { batcher, batches, pauseChanges } = createBatcher();
  batcher.push(Buffer.alloc(200 * KB));

  batcher.clear();
  batcher.acknowledge();

  expect(batches).toHaveLength(1);
  expect(pauseChanges).toEqual([true, false]);
});

test('delivers every byte in order, in batches of at most 32 KB', () => {
  const step = fc.record({ length: fc.nat(100 * KB), isAcknowledged: fc.boolean() });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const { batcher, batches, acknowledgeAll } = createBatcher();
      const chunks = steps.map(({ length, isAcknowledged }, index) => {
        const chunk = Buffer.alloc(length, `${index}abcdef`);
        batcher.push(chunk);
        if (isAcknowledged) batcher.acknowledge();
        return chunk;
      });
      acknowledgeAll();

      expect(Buffer.concat(batches).equals(Buffer.concat(chunks))).toBe(true);
      expect(batches.filter(({ length }) => length > 32 * KB)).toHaveLength(0);
    }),
    { seed: 1, numRuns: 30 },
  );
});
