import fc from 'fast-check';

import { MAX_REPLY_BYTES } from '../../constants/limits';
import { isReplyTooLong, isSlashCommand, normalizeReplyText, padPlainText } from './replyText';

test('counts the limit in UTF-8 bytes', () => {
  expect(isReplyTooLong('a'.repeat(MAX_REPLY_BYTES))).toBe(false);
  expect(isReplyTooLong(`${'a'.repeat(MAX_REPLY_BYTES - 1)}é`)).toBe(true);
});

test('turns every line break into a line feed and keeps tabs and emoji', () => {
  expect(normalizeReplyText('\ufeffa\r\nb\rc\u2028d\t👩‍💻')).toBe('a\nb\nc\nd\t👩‍💻');
});

test('leaves no control character other than line feed and tab', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(0xff)), (codes) => {
      const text = normalizeReplyText(String.fromCharCode(...codes));

      expect(text).toMatch(/^[\n\t -~\xa0-\xff]*$/);
    }),
    { seed: 4 },
  );
});

test.each([
  ['plain text', 'plain text'],
  ['!ls', ' !ls'],
  ['\n!ls', ' \n!ls'],
  ['/etc/hosts is wrong', ' /etc/hosts is wrong'],
  ['see @src', 'see @src '],
  ['costs 5 $', 'costs 5 $ '],
  ['continue \\', 'continue \\ '],
  ['mail a@example.com', 'mail a@example.com'],
])('pads %j to %j', (text, expectedText) => {
  expect(padPlainText(text)).toBe(expectedText);
});

test.each([
  ['/clear', true],
  ['/review:security src', true],
  ['/path/like/this', false],
  ['/notes.txt', false],
  [' /clear', false],
])('takes %j for a slash command: %s', (text, isExpected) => {
  expect(isSlashCommand(text)).toBe(isExpected);
});
