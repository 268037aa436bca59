import fc from 'fast-check';

import { encodePaste } from './encodePaste';

test('brackets the text if the program asked for it', () => {
  expect(encodePaste('ls', true)).toBe('\x1b[200~ls\x1b[201~');
});

test('converts LF and CRLF to CR, and keeps tabs', () => {
  expect(encodePaste('a\r\nb\n\tc', false)).toBe('a\rb\r\tc');
});

test('drops a byte order mark and control characters', () => {
  expect(encodePaste('\uFEFFa\x03b\x7fc\x9b', false)).toBe('abc');
});

test('sends no brackets around nothing', () => {
  expect(encodePaste('\x1b', true)).toBe('');
});

test('no text can end the paste early', () => {
  const fragment = fc.constantFrom('\x1b', '\x9b', '[201~', '\x1b[201~', '[20', '1~', '\n', 'rm');
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const data = encodePaste(`x${fragments.join('')}`, true);
      expect(data.match(/[\x1b\x9b]/g)).toHaveLength(2);
    }),
    { seed: 1 },
  );
});
