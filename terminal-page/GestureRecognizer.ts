import type { Point } from './Emulator';

interface GestureListener {
  /** Returns true to receive the whole gesture as `onSelectionDrag`. */
  onPress(point: Point, event: PointerEvent): boolean;
  onTap(point: Point): void;
  onLongPress(point: Point): void;
  onSelectionDrag(point: Point): void;
  /** `distance` is positive when the finger moves up. */
  onScroll(distance: number, point: Point): void;
  onFling(pixelsPerMs: number, point: Point): void;
  onPinchStart(): void;
  onPinch(scale: number): void;
}

type Gesture =
  | { type: 'press'; origin: Point }
  | { type: 'selection' }
  | { type: 'scroll'; pixelsPerMs: number; time: number }
  | { type: 'pinch'; initialSpan: number };

const LONG_PRESS_MS = 450;
const TAP_TOLERANCE_PIXELS = 8;
/** A finger that rested this long before lifting does not fling. */
const MAX_FLING_PAUSE_MS = 80;

function getPoint(event: MouseEvent): Point {
  return { x: event.clientX, y: event.clientY };
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Recognizes taps, long presses, drags and pinches. A finger's drag scrolls; a mouse's selects. */
export class GestureRecognizer {
  private readonly pointsById = new Map<number, Point>();
  private gesture: Gesture | undefined;
  private longPressTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly surface: HTMLElement,
    private readonly listener: GestureListener,
  ) {}

  start(): void {
    const { surface } = this;
    surface.addEventListener('pointerdown', (event) => this.handleDown(event));
    surface.addEventListener('pointermove', (event) => this.handleMove(event));
    surface.addEventListener('pointerup', (event) => this.handleUp(event));
    surface.addEventListener('pointercancel', (event) => this.endGesture(event));
    surface.addEventListener(
      'wheel',
      (event) => this.listener.onScroll(event.deltaY, getPoint(event)),
      { passive: true },
    );
    // Their default actions take the focus from the hidden input, which closes the keyboard.
    for (const type of ['mousedown', 'contextmenu']) {
      surface.addEventListener(type, (event) => event.preventDefault());
    }
  }

  private handleDown(event: PointerEvent): void {
    const point = getPoint(event);
    this.surface.setPointerCapture(event.pointerId);
    this.pointsById.set(event.pointerId, point);
    clearTimeout(this.longPressTimer);

    if (this.pointsById.size > 1) {
      this.gesture = { type: 'pinch', initialSpan: this.getPinchSpan() };
      this.listener.onPinchStart();
    } else if (this.listener.onPress(point, event)) {
      this.gesture = { type: 'selection' };
    } else {
      this.gesture = { type: 'press', origin: point };
      this.longPressTimer = setTimeout(() => {
        this.gesture = { type: 'selection' };
        this.listener.onLongPress(point);
      }, LONG_PRESS_MS);
    }
  }

  private handleMove(event: PointerEvent): void {
    const { gesture } = this;
    const previousPoint = this.pointsById.get(event.pointerId);
    if (!gesture || !previousPoint) return;
    const point = getPoint(event);
    this.pointsById.set(event.pointerId, point);

    switch (gesture.type) {
      case 'press':
        if (getDistance(gesture.origin, point) < TAP_TOLERANCE_PIXELS) return;
        clearTimeout(this.longPressTimer);
        if (event.pointerType === 'mouse') {
          this.gesture = { type: 'selection' };
          return this.listener.onSelectionDrag(point);
        }
        this.gesture = { type: 'scroll', pixelsPerMs: 0, time: event.timeStamp };
        return this.listener.onScroll(gesture.origin.y - point.y, point);
      case 'scroll': {
        const distance = previousPoint.y - point.y;
        const pixelsPerMs = distance / Math.max(event.timeStamp - gesture.time, 1);
        // Averaging smooths the jitter of single events.
        gesture.pixelsPerMs = (gesture.pixelsPerMs + pixelsPerMs) / 2;
        gesture.time = event.timeStamp;
        return this.listener.onScroll(distance, point);
      }
      case 'selection':
        return this.listener.onSelectionDrag(point);
      case 'pinch':
        return this.listener.onPinch(this.getPinchSpan() / gesture.initialSpan);
    }
  }

  private handleUp(event: PointerEvent): void {
    const { gesture } = this;
    this.endGesture(event);
    if (gesture?.type === 'press') this.listener.onTap(gesture.origin);
    if (gesture?.type === 'scroll' && event.timeStamp - gesture.time < MAX_FLING_PAUSE_MS) {
      this.listener.onFling(gesture.pixelsPerMs, getPoint(event));
    }
  }

  private endGesture(event: PointerEvent): void {
    clearTimeout(this.longPressTimer);
    this.pointsById.delete(event.pointerId);
    this.gesture = undefined;
  }

  private getPinchSpan(): number {
    const [first, second] = this.pointsById.values();
    return first && second ? Math.max(getDistance(first, second), 1) : 1;
  }
}
