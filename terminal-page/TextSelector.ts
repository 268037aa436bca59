import { postToApp } from './appBridge';
import { appendElement } from './appendElement';
import type { Emulator, Point } from './Emulator';

/** Inclusive offsets of cells, counted row by row from the start of the scrollback. */
interface CellRange {
  first: number;
  last: number;
}

/** Selects text by touch, and shows a handle at each end of the selection. */
export class TextSelector {
  private readonly startHandle: HTMLElement;
  private readonly endHandle: HTMLElement;
  /** The part of the selection that a drag leaves selected. */
  private anchor: CellRange = { first: 0, last: 0 };
  /** The vector from the pointer to the cell that it moves. */
  private dragOffset: Point = { x: 0, y: 0 };

  constructor(
    private readonly emulator: Emulator,
    surface: HTMLElement,
  ) {
    const { terminal } = emulator;
    this.startHandle = appendElement(surface, 'div', 'selection-handle');
    this.endHandle = appendElement(surface, 'div', 'selection-handle');
    this.positionHandles();
    terminal.onScroll(() => this.positionHandles());
    terminal.onResize(() => terminal.clearSelection());
    terminal.onSelectionChange(() => {
      this.positionHandles();
      postToApp({ type: 'selectionChanged', text: terminal.getSelection() });
    });
  }

  /** Selects the run of non-blank cells at `point`, so that a path or a URL is one word. */
  selectWord(point: Point): void {
    let first = this.getOffsetAt(point);
    let last = first;
    if (this.hasText(first)) {
      while (this.hasText(first - 1) && this.isSameLine(first - 1)) first--;
      while (this.hasText(last + 1) && this.isSameLine(last)) last++;
    }
    this.startDrag({ first, last }, { x: 0, y: 0 });
    this.extendSelection(point);
  }

  /** Makes the next `extendSelection` select from `point`. */
  setAnchor(point: Point): void {
    const offset = this.getOffsetAt(point);
    this.startDrag({ first: offset, last: offset }, { x: 0, y: 0 });
  }

  /** If `target` is a handle, makes `extendSelection` move it and returns true. */
  grabHandle(target: EventTarget | null, point: Point): boolean {
    const range = this.emulator.terminal.getSelectionPosition();
    const isStart = target === this.startHandle;
    if (!range || (!isStart && target !== this.endHandle)) return false;

    const { cols } = this.emulator.terminal;
    const { start, end } = range;
    const fixedOffset = isStart ? end.y * cols + end.x - 1 : start.y * cols + start.x;
    const corner = this.emulator.getCellCorner(
      isStart ? { column: start.x, row: start.y } : { column: end.x - 1, row: end.y },
    );
    const { width, height } = this.emulator.getCellSize();
    this.startDrag(
      { first: fixedOffset, last: fixedOffset },
      { x: corner.x + width / 2 - point.x, y: corner.y - height / 2 - point.y },
    );
    return true;
  }

  extendSelection({ x, y }: Point): void {
    const { terminal } = this.emulator;
    const offset = this.getOffsetAt({ x: x + this.dragOffset.x, y: y + this.dragOffset.y });
    const first = Math.min(this.anchor.first, offset);
    const last = Math.max(this.anchor.last, offset);
    terminal.select(first % terminal.cols, Math.floor(first / terminal.cols), last - first + 1);
  }

  private startDrag(anchor: CellRange, dragOffset: Point): void {
    this.anchor = anchor;
    this.dragOffset = dragOffset;
  }

  private getOffsetAt(point: Point): number {
    const { column, row } = this.emulator.getCellAt(point);
    return row * this.emulator.terminal.cols + column;
  }

  private getLineAt(offset: number) {
    const { buffer, cols } = this.emulator.terminal;
    return offset < 0 ? undefined : buffer.active.getLine(Math.floor(offset / cols));
  }

  private hasText(offset: number): boolean {
    const cell = this.getLineAt(offset)?.getCell(offset % this.emulator.terminal.cols);
    if (!cell) return false;
    if (cell.getChars() !== '') return cell.getChars() !== ' ';
    // A wide character leaves empty its second cell, and a row's last cell if it had to wrap.
    return cell.getWidth() === 0 || (this.isRowEnd(offset) && this.isSameLine(offset));
  }

  private isRowEnd(offset: number): boolean {
    return (offset + 1) % this.emulator.terminal.cols === 0;
  }

  /** Whether the cell after `offset` is on the same row, or on a row that continues it. */
  private isSameLine(offset: number): boolean {
    return !this.isRowEnd(offset) || this.getLineAt(offset + 1)?.isWrapped === true;
  }

  private positionHandles(): void {
    const range = this.emulator.terminal.getSelectionPosition();
    for (const [handle, position] of [
      [this.startHandle, range?.start],
      [this.endHandle, range?.end],
    ] as const) {
      handle.hidden = !position;
      if (!position) continue;
      const { x, y } = this.emulator.getCellCorner({ column: position.x, row: position.y });
      handle.style.left = `${x}px`;
      handle.style.top = `${y}px`;
    }
  }
}
