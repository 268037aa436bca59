import { encodeKey, type KeyStroke } from './encodeKey';

test.each<[KeyStroke, string]>([
  [{ key: 'a' }, 'a'],
  [{ key: '😀' }, '😀'],
  [{ key: 'Enter' }, '\r'],
  [{ key: 'Escape' }, '\x1b'],
  [{ key: 'Tab' }, '\t'],
  [{ key: 'Tab', shiftKey: true }, '\x1b[Z'],
  [{ key: 'Backspace' }, '\x7f'],
  [{ key: 'Backspace', ctrlKey: true }, '\b'],
  [{ key: 'Backspace', altKey: true }, '\x1b\x7f'],
  [{ key: 'Enter', altKey: true }, '\x1b\r'],
  [{ key: 'c', ctrlKey: true }, '\x03'],
  [{ key: 'C', ctrlKey: true }, '\x03'],
  [{ key: ' ', ctrlKey: true }, '\x00'],
  [{ key: '[', ctrlKey: true }, '\x1b'],
  [{ key: '|', ctrlKey: true }, '\x1c'],
  [{ key: '/', ctrlKey: true }, '\x1f'],
  [{ key: 'é', ctrlKey: true }, 'é'],
  [{ key: 'ы', code: 'KeyS', ctrlKey: true }, '\x13'],
  [{ key: 'a', code: 'KeyQ', ctrlKey: true }, '\x01'],
  [{ key: 'b', altKey: true }, '\x1bb'],
  [{ key: 'h', altKey: true, ctrlKey: true }, '\x1b\b'],
  [{ key: 'ArrowUp' }, '\x1b[A'],
  [{ key: 'ArrowLeft', ctrlKey: true }, '\x1b[1;5D'],
  [{ key: 'ArrowRight', shiftKey: true, altKey: true }, '\x1b[1;4C'],
  [{ key: 'Home' }, '\x1b[H'],
  [{ key: 'Delete' }, '\x1b[3~'],
  [{ key: 'PageDown', ctrlKey: true }, '\x1b[6;5~'],
  [{ key: 'F1' }, '\x1bOP'],
  [{ key: 'F2', shiftKey: true }, '\x1b[1;2Q'],
  [{ key: 'F10' }, '\x1b[21~'],
])('encodes %j as %j', (stroke, expectedData) => {
  expect(encodeKey(stroke, false)).toBe(expectedData);
});

test.each<[KeyStroke, string]>([
  [{ key: 'ArrowDown' }, '\x1bOB'],
  [{ key: 'End' }, '\x1bOF'],
  [{ key: 'ArrowDown', ctrlKey: true }, '\x1b[1;5B'],
])('encodes %j as %j in application cursor mode', (stroke, expectedData) => {
  expect(encodeKey(stroke, true)).toBe(expectedData);
});

test.each(['Shift', 'Dead', 'Unidentified', 'AudioVolumeUp', 'constructor', ''])(
  'sends nothing for the key %j',
  (key) => {
    expect(encodeKey({ key, altKey: true }, false)).toBeUndefined();
  },
);
