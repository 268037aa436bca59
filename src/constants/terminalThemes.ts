import type { TerminalThemeName } from '../types/settings';

/** The field names are those of xterm.js's `ITheme`. */
export type TerminalPalette = typeof DARK_PALETTE;

export interface TerminalTheme {
  label: string;
  palette: TerminalPalette;
}

const DARK_PALETTE = {
  background: '#0F172A',
  foreground: '#F1F5F9',
  cursor: '#F8FAFC',
  selectionBackground: '#3B82F666',
  black: '#1E293B',
  red: '#F87171',
  green: '#86E3A0',
  yellow: '#FACC6B',
  blue: '#7DB1FB',
  magenta: '#D8A0FA',
  cyan: '#5EDCEE',
  white: '#CBD5E1',
  brightBlack: '#7C8BA1',
  brightRed: '#FCA5A5',
  brightGreen: '#B4F3C6',
  brightYellow: '#FDE68A',
  brightBlue: '#A9CDFD',
  brightMagenta: '#EBC7FE',
  brightCyan: '#A5F3FC',
  brightWhite: '#FFFFFF',
};

const LIGHT_PALETTE: TerminalPalette = {
  background: '#F8FAFC',
  foreground: '#0F172A',
  cursor: '#0F172A',
  selectionBackground: '#3B82F64D',
  black: '#0F172A',
  red: '#B91C1C',
  green: '#15803D',
  yellow: '#A16207',
  blue: '#1D4ED8',
  magenta: '#9333EA',
  cyan: '#0E7490',
  white: '#CBD5E1',
  brightBlack: '#64748B',
  brightRed: '#DC2626',
  brightGreen: '#16A34A',
  brightYellow: '#CA8A04',
  brightBlue: '#2563EB',
  brightMagenta: '#A855F7',
  brightCyan: '#0891B2',
  brightWhite: '#FFFFFF',
};

/** Ethan Schoonover's Solarized assigns the same 16 colors in its dark and light variants. */
const SOLARIZED_COLORS = {
  black: '#073642',
  red: '#DC322F',
  green: '#859900',
  yellow: '#B58900',
  blue: '#268BD2',
  magenta: '#D33682',
  cyan: '#2AA198',
  white: '#EEE8D5',
  // Solarized's own value is the dark background, on which programs' gray text would vanish.
  brightBlack: '#657B83',
  brightRed: '#CB4B16',
  brightGreen: '#586E75',
  brightYellow: '#657B83',
  brightBlue: '#839496',
  brightMagenta: '#6C71C4',
  brightCyan: '#93A1A1',
  brightWhite: '#FDF6E3',
};

export const TERMINAL_THEMES: Record<TerminalThemeName, TerminalTheme> = {
  dark: { label: 'Dark', palette: DARK_PALETTE },
  light: { label: 'Light', palette: LIGHT_PALETTE },
  'solarized-dark': {
    label: 'Solarized dark',
    palette: {
      ...SOLARIZED_COLORS,
      background: '#002B36',
      foreground: '#93A1A1',
      cursor: '#EEE8D5',
      selectionBackground: '#268BD259',
    },
  },
  'solarized-light': {
    label: 'Solarized light',
    palette: {
      ...SOLARIZED_COLORS,
      background: '#FDF6E3',
      foreground: '#586E75',
      cursor: '#073642',
      selectionBackground: '#268BD240',
    },
  },
};
