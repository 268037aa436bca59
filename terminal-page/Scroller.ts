import { postToApp } from './appBridge';
import type { Emulator, Point } from './Emulator';

/** Programs scroll one to three lines for each wheel report. */
const LINES_PER_WHEEL_REPORT = 2;

/** The fraction of a fling's velocity that remains after each millisecond. */
const FLING_DECAY_PER_MS = 0.996;
const MIN_FLING_PIXELS_PER_MS = 0.15;

/** Scrolls the program, the pane on the host or the local scrollback, whichever applies. */
export class Scroller {
  isHostScrolling = false;
  private pendingPixels = 0;
  private flingFrameId = 0;

  constructor(private readonly emulator: Emulator) {}

  /** A negative `distance`, in pixels, moves into history. */
  scrollBy(distance: number, point: Point): void {
    const { terminal } = this.emulator;
    const reportsWheel = !['none', 'x10'].includes(terminal.modes.mouseTrackingMode);
    const stepHeight =
      this.emulator.getCellSize().height * (reportsWheel ? LINES_PER_WHEEL_REPORT : 1);
    this.pendingPixels += distance;
    const stepCount = Math.trunc(this.pendingPixels / stepHeight);
    if (stepCount === 0) return;
    this.pendingPixels -= stepCount * stepHeight;

    if (reportsWheel) this.dispatchWheelEvents(stepCount, point);
    else if (this.isHostScrolling) postToApp({ type: 'scroll', lineCount: stepCount });
    else if (terminal.buffer.active.type === 'normal') terminal.scrollLines(stepCount);
    else this.dispatchWheelEvents(stepCount, point);
  }

  startFling(pixelsPerMs: number, point: Point, startTime = performance.now()): void {
    if (Math.abs(pixelsPerMs) < MIN_FLING_PIXELS_PER_MS) return;
    this.flingFrameId = requestAnimationFrame(() => {
      const time = performance.now();
      const nextPixelsPerMs = pixelsPerMs * FLING_DECAY_PER_MS ** (time - startTime);
      this.scrollBy(nextPixelsPerMs * (time - startTime), point);
      this.startFling(nextPixelsPerMs, point, time);
    });
  }

  stopFling(): void {
    cancelAnimationFrame(this.flingFrameId);
    this.pendingPixels = 0;
  }

  /** xterm.js encodes each as a report in the program's mouse protocol, or else as an arrow key. */
  private dispatchWheelEvents(stepCount: number, { x, y }: Point): void {
    for (let index = 0; index < Math.abs(stepCount); index++) {
      this.emulator.terminal.element?.dispatchEvent(
        new WheelEvent('wheel', {
          deltaY: Math.sign(stepCount),
          deltaMode: WheelEvent.DOM_DELTA_LINE,
          clientX: x,
          clientY: y,
        }),
      );
    }
  }
}
