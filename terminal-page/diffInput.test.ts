import fc from 'fast-check';

import { diffInput, INPUT_PADDING } from './diffInput';

test.each([
  ['a typed character', 'gi', 'git', 0, 't'],
  ['a commit of the composed text', 'git', 'git', 0, ''],
  ['a backspace', 'git', 'gi', 1, ''],
  ['a deleted word', 'git status', 'git ', 6, ''],
  ['a correction', 'gti', 'git ', 2, 'it '],
  ['a conversion to Chinese', 'nihao', '你好', 5, '你好'],
  ['a deleted emoji sequence', 'a👩‍💻', 'a', 1, ''],
  ['an emoji that shares its first code unit with the old one', '😀', '😁', 1, '😁'],
  ['an added combining mark', 'e', 'e\u0301', 0, '\u0301'],
])('describes %s', (_, previousText, text, backspaceCount, insertedText) => {
  expect(diffInput(INPUT_PADDING + previousText, INPUT_PADDING + text)).toEqual({
    backspaceCount,
    insertedText,
  });
});

test.each([INPUT_PADDING.slice(1), ''])(
  'counts padding deleted to %j as one backspace',
  (value) => {
    expect(diffInput(INPUT_PADDING, value)).toEqual({ backspaceCount: 1, insertedText: '' });
  },
);

test("the host's line equals the field after any series of edits", () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '你', '😀', '😁') });
  fc.assert(
    fc.property(fc.array(text), (texts) => {
      const line: string[] = [];
      texts.forEach((currentText, index) => {
        const previousValue = INPUT_PADDING + (texts[index - 1] ?? '');
        const edit = diffInput(previousValue, INPUT_PADDING + currentText);
        line.splice(line.length - edit.backspaceCount, Infinity, ...edit.insertedText);
        expect(line.join('')).toBe(currentText);
      });
    }),
    { seed: 1 },
  );
});
