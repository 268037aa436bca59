import { classifyKeyEvent } from './classifyKeyEvent';

const NO_MODIFIERS = { shiftKey: false, altKey: false, ctrlKey: false, metaKey: false };

test.each([
  ['a letter', { key: 'a', keyCode: 65 }, 'browser'],
  ['a key of an input method', { key: 'Enter', keyCode: 229 }, 'browser'],
  ['Backspace', { key: 'Backspace', keyCode: 8 }, 'browser'],
  ['Option-L typing @', { key: '@', keyCode: 76, altKey: true }, 'browser'],
  ['Command-V', { key: 'v', keyCode: 86, metaKey: true }, 'browser'],
  ['Ctrl-Shift-V', { key: 'V', keyCode: 86, ctrlKey: true, shiftKey: true }, 'browser'],
  ['Command-Left', { key: 'ArrowLeft', keyCode: 37, metaKey: true }, 'browser'],
  ['Command-C', { key: 'c', keyCode: 67, metaKey: true }, 'copy'],
  ['Ctrl-Shift-C', { key: 'C', keyCode: 67, ctrlKey: true, shiftKey: true }, 'copy'],
  ['Enter', { key: 'Enter', keyCode: 13 }, 'terminal'],
  ['Ctrl-C', { key: 'c', keyCode: 67, ctrlKey: true }, 'terminal'],
  ['Ctrl-V', { key: 'v', keyCode: 86, ctrlKey: true }, 'terminal'],
  ['Alt-B', { key: 'b', keyCode: 66, altKey: true }, 'terminal'],
  ['Alt-period', { key: '.', keyCode: 190, altKey: true }, 'terminal'],
  ['Alt-Backspace', { key: 'Backspace', keyCode: 8, altKey: true }, 'terminal'],
])('classifies %s', (_, event, expectedHandler) => {
  expect(classifyKeyEvent({ ...NO_MODIFIERS, ...event })).toBe(expectedHandler);
});
