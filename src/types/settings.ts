export const TERMINAL_THEME_NAMES = ['dark', 'light', 'solarized-dark', 'solarized-light'] as const;
export type TerminalThemeName = (typeof TERMINAL_THEME_NAMES)[number];

export interface Settings {
  theme: TerminalThemeName;
  fontSize: number;
  keepAwake: boolean;
  biometricLock: boolean;
}
