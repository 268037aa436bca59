import { Buffer } from 'buffer';

import { listenToApp, postToApp } from './appBridge';
import { appendElement } from './appendElement';
import { bindGestures } from './bindGestures';
import { Emulator } from './Emulator';
import { HiddenInput } from './HiddenInput';
import { InputEncoder } from './InputEncoder';
import { Scroller } from './Scroller';

async function startPage(): Promise<void> {
  // xterm.js caches the width of each character, so it must not measure a fallback font.
  await Promise.all(Array.from(document.fonts, (font) => font.load()));

  const surface = appendElement(document.body, 'div', 'surface');
  const emulator = new Emulator(appendElement(surface, 'div', 'emulator'));
  const { terminal } = emulator;
  const scroller = new Scroller(emulator);
  const encoder = new InputEncoder(
    {
      get modes() {
        return terminal.modes;
      },
      input(data) {
        scroller.stopFling();
        terminal.input(data);
      },
    },
    {
      onControlDisarmed: () => postToApp({ type: 'controlDisarmed' }),
      onPasteRefused: () => postToApp({ type: 'pasteRefused' }),
    },
  );
  const hiddenInput = new HiddenInput(encoder);
  bindGestures(surface, { emulator, hiddenInput, scroller });

  terminal.onData((data) => postToApp({ type: 'input', data }));
  terminal.onBinary((data) => {
    // Input travels as UTF-8, which would corrupt a legacy mouse report beyond column 95.
    if (/^\p{ASCII}+$/u.test(data)) postToApp({ type: 'input', data });
  });

  listenToApp((message) => {
    switch (message.type) {
      case 'setAppearance':
        return emulator.setAppearance(message.theme, message.fontSize);
      case 'output':
        // Given bytes, xterm.js joins a character that is split across messages.
        return terminal.write(Buffer.from(message.base64, 'base64'), () =>
          postToApp({ type: 'outputParsed' }),
        );
      case 'setHostScrolling':
        scroller.isHostScrolling = message.isEnabled;
        return;
      case 'pressKey':
        encoder.sendKey(message);
        return hiddenInput.reset();
      case 'setControlArmed':
        encoder.isControlArmed = message.isArmed;
        return;
      case 'setInputFocused':
        return hiddenInput.setFocused(message.isFocused);
      case 'paste':
        encoder.sendPaste(message.text);
        return hiddenInput.reset();
      case 'clearSelection':
        return terminal.clearSelection();
    }
  });
  postToApp({ type: 'loaded' });
}

void startPage();
