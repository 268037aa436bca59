import { applyRecordDelta } from './recordDelta';

test('returns no records for a reference beyond the previous records', () => {
  expect(applyRecordDelta(['home /'], 'copy 0 2\n')).toEqual([]);
});

test('returns no records for a delta that expands beyond the output limit', () => {
  expect(applyRecordDelta(['x'.repeat(1024 * 1024)], 'copy 0 1\n'.repeat(9))).toEqual([]);
});
