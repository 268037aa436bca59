import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import {
  applyRecordDelta,
  PRINT_DELTA_FUNCTION,
} from '../../../src/services/multiplexers/herdr/recordDelta';

function printDelta(previous: string[], current: string[]): string {
  const script = `${PRINT_DELTA_FUNCTION}\nLC_ALL=C print_delta "$1" "$2"`;
  const args = ['-c', script, 'sh', previous.join('\n'), current.join('\n')];
  return execFileSync('sh', args, { encoding: 'utf8' });
}

test('restores any records from the delta that the host prints', () => {
  const text = fc.oneof(fc.constantFrom('a', 'b', '1', '1.0', '\\n', '日本\x1f'), fc.string());
  const records = fc.array(text.map((value) => `tree ${value}`));
  fc.assert(
    fc.property(records, records, (previous, current) => {
      expect(applyRecordDelta(previous, printDelta(previous, current))).toEqual(current);
    }),
    { seed: 6, numRuns: 60 },
  );
});

test('prints one changed record among many with two references', () => {
  const previous = Array.from({ length: 400 }, (_, index) => `tree ${index % 2 ? index : 'split'}`);
  const current = previous.map((record, index) => (index === 200 ? 'tree changed' : record));

  expect(printDelta(previous, current)).toBe('copy 0 200\ntree changed\ncopy 201 199\n');
});
