import fc from 'fast-check';

import { parseAppMessage, parsePageMessage } from './terminalMessages';

test('parses a valid message and drops its unknown fields', () => {
  expect(parsePageMessage('{"type":"input","data":"ls","extra":1}')).toEqual({
    type: 'input',
    data: 'ls',
  });
});

test.each([
  '',
  'null',
  '{"type":"input"',
  '{"type":"input","data":3}',
  '{"type":"output","base64":""}',
  '{"type":"resize","columnCount":0,"rowCount":24}',
  '{"type":"resize","columnCount":80.5,"rowCount":24}',
  '{"type":"resize","columnCount":80,"rowCount":1000000}',
  '{"type":"pinch","fontSize":25}',
])('rejects the page message %j', (json) => {
  expect(parsePageMessage(json)).toBeUndefined();
});

test.each([
  '{"type":"input","data":"ls"}',
  '{"type":"setAppearance","theme":"neon","fontSize":14}',
  '{"type":"setAppearance","theme":"dark","fontSize":9}',
])('rejects the app message %j', (json) => {
  expect(parseAppMessage(json)).toBeUndefined();
});

test('rejects arbitrary JSON without throwing', () => {
  fc.assert(
    fc.property(
      fc.json(),
      (json) => (parsePageMessage(json) ?? parseAppMessage(json)) === undefined,
    ),
    { seed: 1 },
  );
});
