import { countPastedParts } from './unsubmittedMessage';

const TEXT = 'please rename the cache module and update all of its imports in the shop';

test.each([
  ['nothing', '', '', 0],
  ['the wrapped text', '', TEXT.replace('imports', 'imp orts'), 1],
  ['the end of the scrolled text', '', TEXT.slice(10), 1],
  ['the text after an earlier draft', 'first', `first ${TEXT}`, 1],
  ['the text in place of a suggestion', 'run the tests', TEXT, 1],
  ['the earlier draft alone', 'first', 'first', 0],
  ['an unrelated suggestion', '', 'run the tests', 0],
  ['the text with an addition', '', `${TEXT} and push`, 'mixed'],
])('counts a box that shows %s', (_, previousInputText, inputText, expectedCount) => {
  const message = { text: TEXT, imagePaths: [], previousInputText };

  expect(countPastedParts(message, inputText)).toBe(expectedCount);
});

test('does not take the marker of a long paste for a short message', () => {
  const message = { text: 'yes', imagePaths: [], previousInputText: '' };

  expect(countPastedParts(message, '[Pasted text #1 +12 lines]')).toBe('mixed');
});

test('counts the marker of a long paste as a message of several lines', () => {
  const message = { text: `${TEXT}\n`.repeat(13), imagePaths: [], previousInputText: '' };

  expect(countPastedParts(message, '[Pasted text #1 +12 lines]')).toBe(1);
});

test.each([
  ['[Image #3]', 1],
  ['[Image #3] [Image #4]', 2],
  ['[Image #3] [Image #4] look', 3],
  ['[Image #3] look', 'mixed'],
])('counts the images and the text in %j', (inputText, expectedCount) => {
  const message = { text: 'look', imagePaths: ['/tmp/a.png', '/tmp/b.png'], previousInputText: '' };

  expect(countPastedParts(message, inputText)).toBe(expectedCount);
});
