import { parseTerminalInput } from '../../../../dev/herdr/parseTerminalInput';
import { formatInput, formatScroll } from './terminalInput';

function parseMessages(text: string) {
  return text.split('\n').filter(Boolean).map(parseTerminalInput);
}

test('splits input above herdr’s limit of 1 MiB without losing a byte', () => {
  const text = '日'.repeat(400_000);

  const chunks = parseMessages(formatInput(text)).map((message) =>
    Buffer.from(message.type === 'terminal.input' ? message.bytes : '', 'base64'),
  );

  expect(chunks.map(({ length }) => length)).toEqual([1_048_576, 151_424]);
  expect(Buffer.concat(chunks).toString()).toBe(text);
});

test('scrolls with one wheel message a line, at the centre of the pane', () => {
  const message = { type: 'terminal.scroll', direction: 'up', lines: 1, column: 25, row: 15 };

  expect(parseMessages(formatScroll(-2, { columnCount: 50, rowCount: 30 }))).toEqual([
    message,
    message,
  ]);
});
