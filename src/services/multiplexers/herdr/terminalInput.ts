import { Buffer } from 'buffer';

import type { TerminalSize } from '../../ssh/SshTransport';

/** herdr disconnects a client whose message is larger. */
const MAX_INPUT_BYTES = 1024 * 1024;
const MAX_SCROLL_LINE_COUNT = 100;

const ARROW_KEY_NAMES = new Map([
  ['\x1b[A', 'up'],
  ['\x1b[B', 'down'],
  ['\x1b[C', 'right'],
  ['\x1b[D', 'left'],
]);

function formatMessage(message: object): string {
  return `${JSON.stringify(message)}\n`;
}

function formatBytes(bytes: Buffer): string {
  return formatMessage({ type: 'terminal.input', bytes: bytes.toString('base64') });
}

/**
 * Frames do not carry the program's cursor-key mode, and herdr forwards input bytes unchanged. An
 * arrow therefore goes by name, which herdr encodes for that mode. The empty input before it
 * returns a scrolled pane to its live screen.
 */
export function formatInput(data: string): string {
  const keyName = ARROW_KEY_NAMES.get(data);
  if (keyName) return `${formatBytes(Buffer.alloc(0))}key ${keyName}\n`;

  const bytes = Buffer.from(data, 'utf8');
  const messages: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += MAX_INPUT_BYTES) {
    messages.push(formatBytes(Buffer.from(bytes.subarray(offset, offset + MAX_INPUT_BYTES))));
  }
  return messages.join('');
}

export function formatResize(size: TerminalSize): string {
  return formatMessage({ type: 'terminal.resize', cols: size.columnCount, rows: size.rowCount });
}

/** One message a line: a program that asked for the mouse gets one wheel event per message. */
export function formatScroll(lineCount: number, size: TerminalSize): string {
  return formatMessage({
    type: 'terminal.scroll',
    direction: lineCount < 0 ? 'up' : 'down',
    lines: 1,
    column: Math.floor(size.columnCount / 2),
    row: Math.floor(size.rowCount / 2),
  }).repeat(Math.min(Math.abs(lineCount), MAX_SCROLL_LINE_COUNT));
}

export const RELEASE_MESSAGE = formatMessage({ type: 'terminal.release' });
