import { paneTitleSchema } from './paneTitleSchema';

test.each([
  ['\uFEFF api\r\n', 'api'],
  ['web\tserver', 'web server'],
  ['#(date);', '#(date);'],
  ['😀'.repeat(40), '😀'.repeat(40)],
])('accepts %j as %j', (input, expectedTitle) => {
  expect(paneTitleSchema.parse(input)).toBe(expectedTitle);
});

test.each([
  [' \n', 'Enter a name.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
])('refuses %j', (input, expectedMessage) => {
  expect(paneTitleSchema.safeParse(input).error?.issues[0]?.message).toBe(expectedMessage);
});
