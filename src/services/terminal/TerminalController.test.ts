import { Buffer } from 'buffer';

import { FakeTerminalContext } from '../../../test/support/FakeTerminalContext';
import { parseAppMessage, type AppMessage, type PageMessage } from '../../types/terminalMessages';
import { TerminalController } from './TerminalController';

const APPEARANCE = { theme: 'light', fontSize: 18 } as const;

async function attachController() {
  const context = new FakeTerminalContext();
  const controller = new TerminalController(context, 'pane');
  const messages: (AppMessage | undefined)[] = [];
  const emit = (message: PageMessage) => controller.handleMessage(JSON.stringify(message));

  async function loadPage() {
    messages.length = 0;
    emit({ type: 'loaded' });
    emit({ type: 'resize', columnCount: 44, rowCount: 40 });
    await context.getLastRequest().accept();
    return context.getLastRequest();
  }

  controller.setHost({ postMessage: (json) => messages.push(parseAppMessage(json)), focus() {} });
  controller.setAppearance(APPEARANCE);
  controller.session.setActive(true);
  return { controller, messages, emit, loadPage, request: await loadPage() };
}

test('sends the appearance first once the page has loaded', async () => {
  const { messages } = await attachController();

  expect(messages[0]).toEqual({ type: 'setAppearance', ...APPEARANCE });
});

test("forwards the host's bytes unchanged, even half a character", async () => {
  const { messages, emit, request } = await attachController();

  request.listener.onData(Uint8Array.of(0xe2, 0x8f));
  emit({ type: 'outputParsed' });

  expect(messages.at(-1)).toEqual({ type: 'output', base64: '4o8=' });
});

test('pauses the attachment under a flood and still delivers input', async () => {
  const { emit, request } = await attachController();

  request.listener.onData(Buffer.alloc(1024 * 1024));
  emit({ type: 'input', data: '\x03' });

  expect(request.attachment.pause).toHaveBeenCalledTimes(1);
  expect(request.attachment.write).toHaveBeenCalledWith('\x03');
});

test('ignores a malformed message', async () => {
  const { controller, request } = await attachController();

  controller.handleMessage('{"type":"input","data":["rm"]}');

  expect(request.attachment.write).not.toHaveBeenCalled();
});

test('attaches again, unpaused, after the page died during a flood', async () => {
  const { messages, loadPage, request } = await attachController();
  request.listener.onData(Buffer.alloc(1024 * 1024));

  const newRequest = await loadPage();
  newRequest.listener.onData(Buffer.from('$'));

  expect(request.attachment.close).toHaveBeenCalled();
  expect(newRequest.attachment.pause).not.toHaveBeenCalled();
  expect(messages.at(-1)?.type).toBe('output');
});
