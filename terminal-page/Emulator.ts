import { FitAddon } from '@xterm/addon-fit';
import { Unicode11Addon } from '@xterm/addon-unicode11';
import { Terminal } from '@xterm/xterm';

import { TERMINAL_THEMES } from '../src/constants/terminalThemes';
import type { TerminalThemeName } from '../src/types/settings';
import { postToApp } from './appBridge';
import { SYMBOL_FONT_FAMILY, TEXT_FONT_FAMILY } from './fontFamilies';

/** A position in the page, in CSS pixels. */
export interface Point {
  x: number;
  y: number;
}

/** `row` counts from the first line of the scrollback. */
interface Cell {
  column: number;
  row: number;
}

const SCROLLBACK_LINE_COUNT = 5000;

/**
 * The keyboard's animation and a pinch change the size on every frame. The delay is here, not in
 * the app, so that the host redraws for every size that the emulator takes.
 */
const FIT_DELAY_MS = 80;

/** Indexed by the parameter of DECSCUSR, with which a program such as vim shapes the cursor. */
const CURSOR_STYLES = ['bar', 'block', 'block', 'underline', 'underline', 'bar', 'bar'] as const;

/** Selects the normal screen. Until that or a focus event, xterm.js draws no cursor. */
const SHOW_CURSOR_SEQUENCE = '\x1b[?47l';

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Owns the xterm.js instance: its appearance, size and geometry. */
export class Emulator {
  readonly terminal = new Terminal({
    // The Unicode addon uses a proposed API.
    allowProposedApi: true,
    fontFamily: `"${TEXT_FONT_FAMILY}", "${SYMBOL_FONT_FAMILY}", monospace`,
    scrollback: SCROLLBACK_LINE_COUNT,
    // Agents choose their colors for the desktop's background, which may be the opposite one.
    minimumContrastRatio: 4.5,
    // Solarized's bright colors are grays.
    drawBoldTextInBrightColors: false,
    cursorInactiveStyle: CURSOR_STYLES[0],
    cursorWidth: 2,
    // Also the width that the fit addon reserves for the scrollbar.
    overviewRuler: { width: 6 },
  });
  private readonly fitAddon = new FitAddon();
  private fitTimer: ReturnType<typeof setTimeout> | undefined;
  private hasAppearance = false;

  constructor(private readonly container: HTMLElement) {
    const { terminal } = this;
    terminal.loadAddon(this.fitAddon);
    terminal.loadAddon(new Unicode11Addon());
    terminal.unicode.activeVersion = '11';
    terminal.open(container);
    // The hidden input has the focus instead, so xterm.js always draws its inactive cursor.
    terminal.textarea?.setAttribute('disabled', '');
    terminal.write(SHOW_CURSOR_SEQUENCE);
    terminal.parser.registerCsiHandler({ intermediates: ' ', final: 'q' }, ([styleIndex]) => {
      terminal.options.cursorInactiveStyle = CURSOR_STYLES[Number(styleIndex)] ?? CURSOR_STYLES[0];
      return true;
    });
    // Lets a screen reader read the rows.
    container.querySelector('.xterm-rows')?.removeAttribute('aria-hidden');
    new ResizeObserver(() => this.scheduleFit()).observe(container);
  }

  setAppearance(themeName: TerminalThemeName, fontSize: number): void {
    const { palette } = TERMINAL_THEMES[themeName];
    document.body.style.backgroundColor = palette.background;
    this.terminal.options.theme = {
      ...palette,
      cursorAccent: palette.background,
      selectionInactiveBackground: palette.selectionBackground,
      overviewRulerBorder: palette.background,
    };
    this.terminal.options.fontSize = fontSize;
    if (this.hasAppearance) {
      this.scheduleFit();
    } else {
      this.hasAppearance = true;
      this.fit();
    }
  }

  getCellSize(): { width: number; height: number } {
    const { width, height } = this.getScreenRectangle();
    return { width: width / this.terminal.cols, height: height / this.terminal.rows };
  }

  /** Returns the visible cell that is nearest to `point`. */
  getCellAt({ x, y }: Point): Cell {
    const { left, top } = this.getScreenRectangle();
    const { width, height } = this.getCellSize();
    const { cols, rows, buffer } = this.terminal;
    return {
      column: clamp(Math.floor((x - left) / width), 0, cols - 1),
      row: clamp(Math.floor((y - top) / height), 0, rows - 1) + buffer.active.viewportY,
    };
  }

  /** Returns the bottom left corner of `cell`. */
  getCellCorner({ column, row }: Cell): Point {
    const { left, top } = this.getScreenRectangle();
    const { width, height } = this.getCellSize();
    const visibleRow = row - this.terminal.buffer.active.viewportY;
    return { x: left + column * width, y: top + (visibleRow + 1) * height };
  }

  private getScreenRectangle(): DOMRect {
    return (
      this.container.querySelector('.xterm-screen') ?? this.container
    ).getBoundingClientRect();
  }

  private scheduleFit(): void {
    clearTimeout(this.fitTimer);
    this.fitTimer = setTimeout(() => this.fit(), FIT_DELAY_MS);
  }

  private fit(): void {
    // A view that is hidden or not laid out yet would shrink the pane to one row.
    if (!this.hasAppearance || this.container.clientHeight === 0) return;
    this.fitAddon.fit();
    postToApp({ type: 'resize', columnCount: this.terminal.cols, rowCount: this.terminal.rows });
  }
}
