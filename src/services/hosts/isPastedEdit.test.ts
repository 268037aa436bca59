import { isPastedEdit } from './isPastedEdit';

test.each([
  ['a paste into an empty field', '', 'dev@box', true],
  ['a paste over a longer selection', 'studio.example.net', 'dev@box', true],
  ['a key typed at the end', 'dev@box:', 'dev@box:2', false],
  ['a key typed in the middle', 'devbox', 'dev@box', false],
  ['a repeated key', 'box:22', 'box:222', false],
  ['a deleted selection', 'dev@box:2222', 'dev@box', false],
])('classifies %s', (_name, previousText, text, expectedResult) => {
  expect(isPastedEdit(previousText, text)).toBe(expectedResult);
});
