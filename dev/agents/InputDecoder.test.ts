import { InputDecoder } from './InputDecoder';

test('separates text from keys', () => {
  expect(new InputDecoder().decode('ab\x1b[Z\x1b\r')).toEqual([
    { type: 'text', text: 'ab' },
    { type: 'key', key: 'ShiftTab' },
    { type: 'key', key: 'Escape' },
    { type: 'key', key: 'Enter' },
  ]);
});

test('joins a paste that is split inside its end marker', () => {
  const decoder = new InputDecoder();

  const inputs = ['\x1b[200~one\rtw', 'o\x1b[2', '01~'].flatMap((chunk) => decoder.decode(chunk));

  expect(inputs).toEqual([{ type: 'paste', text: 'one\ntwo' }]);
});

test('ignores an unknown control sequence', () => {
  expect(new InputDecoder().decode('\x1b[15~')).toEqual([]);
});
