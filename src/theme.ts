export const colors = {
  background: '#0F172A',
  card: '#1B2336',
  raised: '#243044',
  border: '#334155',
  borderStrong: '#475569',
  scrim: 'rgba(2, 6, 23, 0.7)',

  text: '#F8FAFC',
  textSecondary: '#94A3B8',
  /** Below 4.5:1 on every surface, so it is for icons only. */
  iconMuted: '#64748B',
  textOnFill: '#FFFFFF',
  textOnGreen: '#052E16',

  blue: '#3B82F6',
  blueFill: '#2563EB',
  blueText: '#60A5FA',
  green: '#22C55E',
  /** Means only that the user is needed. */
  amber: '#F59E0B',
  red: '#EF4444',
  redFill: '#DC2626',
  redText: '#F87171',
  cyan: '#06B6D4',

  claudeCode: '#DA7756',
  codex: '#5B9BD5',
  otherAgent: '#A78BFA',
} as const;

/** Each has 4.5:1 contrast with `colors.textOnFill`. */
export const avatarColors = ['#2563EB', '#7C3AED', '#0E7490', '#BE185D', '#047857'] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const fontSizes = { xs: 11, sm: 13, md: 15, lg: 17, xl: 20, display: 30 } as const;

export const fonts = { mono: 'JetBrainsMono-Regular', monoBold: 'JetBrainsMono-Bold' } as const;

export const radii = { key: 6, control: 10, card: 12, sheet: 20, pill: 20 } as const;

export const sizes = {
  touchTarget: 44,
  maxFormWidth: 500,
  maxContentWidth: 760,
  sidebarWidth: 380,
} as const;

/** The minimum window width of each width class above `compact`. */
export const breakpoints = { regular: 400, expanded: 700 } as const;

/** Twice the size, as WCAG asks. At the 3.6 that iOS offers, a phone fits about one word a line. */
export const MAX_FONT_SCALE = 2;

/** Limits the system font scale in headers, pills and other chrome that cannot grow freely. */
export const MAX_CHROME_FONT_SCALE = 1.3;

/** Returns a `#RRGGBB` color with an `opacity` in 0..1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
