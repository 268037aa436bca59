import { clampFontSize } from '../src/services/terminal/clampFontSize';
import { postToApp } from './appBridge';
import type { Emulator, Point } from './Emulator';
import { GestureRecognizer } from './GestureRecognizer';
import type { HiddenInput } from './HiddenInput';
import type { Scroller } from './Scroller';
import { TextSelector } from './TextSelector';

interface GestureTargets {
  emulator: Emulator;
  hiddenInput: HiddenInput;
  scroller: Scroller;
}

/** xterm.js reports the click in the program's mouse protocol. */
function dispatchClick({ terminal }: Emulator, { x, y }: Point): void {
  const position = { clientX: x, clientY: y };
  terminal.element?.dispatchEvent(new MouseEvent('mousedown', { ...position, buttons: 1 }));
  document.dispatchEvent(new MouseEvent('mouseup', position));
}

export function bindGestures(surface: HTMLElement, targets: GestureTargets): void {
  const { emulator, hiddenInput, scroller } = targets;
  const { terminal } = emulator;
  const selector = new TextSelector(emulator, surface);
  let initialFontSize = 0;

  new GestureRecognizer(surface, {
    onPress(point, { target }) {
      scroller.stopFling();
      selector.setAnchor(point);
      return selector.grabHandle(target, point);
    },
    onTap(point) {
      if (terminal.hasSelection()) return terminal.clearSelection();
      // The tap that opens the keyboard is no click, since a click can answer an agent's prompt.
      const isClick = hiddenInput.isFocused() && terminal.modes.mouseTrackingMode !== 'none';
      if (isClick) dispatchClick(emulator, point);
      hiddenInput.setFocused(true);
    },
    onLongPress: (point) => selector.selectWord(point),
    onSelectionDrag: (point) => selector.extendSelection(point),
    onScroll: (distance, point) => scroller.scrollBy(distance, point),
    onFling: (pixelsPerMs, point) => scroller.startFling(pixelsPerMs, point),
    onPinchStart() {
      initialFontSize = terminal.options.fontSize ?? 0;
    },
    onPinch(scale) {
      const fontSize = clampFontSize(initialFontSize * scale);
      if (fontSize !== terminal.options.fontSize) postToApp({ type: 'pinch', fontSize });
    },
  }).start();
}
