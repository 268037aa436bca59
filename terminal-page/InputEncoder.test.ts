import { MAX_PASTE_LENGTH } from '../src/types/terminalMessages';
import { InputEncoder } from './InputEncoder';

function createEncoder({ isControlArmed = false } = {}) {
  const inputs: string[] = [];
  const listener = { onControlDisarmed: jest.fn(), onPasteRefused: jest.fn() };
  const modes = { applicationCursorKeysMode: false, bracketedPasteMode: true };
  const encoder = new InputEncoder({ modes, input: (data) => inputs.push(data) }, listener);
  encoder.isControlArmed = isControlArmed;
  const typeText = (insertedText: string) => encoder.sendEdit({ backspaceCount: 0, insertedText });
  return { encoder, listener, typeText, getInput: () => inputs.join('') };
}

test('applies an armed Ctrl to the next character only', () => {
  const { typeText, getInput, listener } = createEncoder({ isControlArmed: true });

  typeText('c');
  typeText('c');

  expect(getInput()).toBe('\x03c');
  expect(listener.onControlDisarmed).toHaveBeenCalledTimes(1);
});

test('applies an armed Ctrl to an arrow key', () => {
  const { encoder, getInput } = createEncoder({ isControlArmed: true });

  encoder.sendKey({ key: 'ArrowLeft' });

  expect(getInput()).toBe('\x1b[1;5D');
});

test('keeps Ctrl armed through a modifier and an edit that changes nothing', () => {
  const { encoder, typeText } = createEncoder({ isControlArmed: true });

  encoder.sendKey({ key: 'Shift' });
  typeText('');

  expect(encoder.isControlArmed).toBe(true);
});

test('sends the backspaces of an edit before its text', () => {
  const { encoder, getInput } = createEncoder();

  encoder.sendEdit({ backspaceCount: 2, insertedText: 'it' });

  expect(getInput()).toBe('\x7f\x7fit');
});

test('sends an inserted line feed as Enter', () => {
  const { typeText, getInput } = createEncoder();

  typeText('\n');

  expect(getInput()).toBe('\r');
});

test("treats several lines from the keyboard's clipboard as a paste", () => {
  const { typeText, getInput } = createEncoder();

  typeText('one\ntwo\n');

  expect(getInput()).toBe('\x1b[200~one\rtwo\r\x1b[201~');
});

test('refuses a paste over the limit', () => {
  const { encoder, getInput, listener } = createEncoder();

  encoder.sendPaste('x'.repeat(MAX_PASTE_LENGTH + 1));

  expect(getInput()).toBe('');
  expect(listener.onPasteRefused).toHaveBeenCalled();
});
