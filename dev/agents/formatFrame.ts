const RESET_STYLE = '\x1b[0m';

export const SPINNER_INTERVAL_MS = 250;

/** The SGR parameters of the first pattern that matches a row apply to the match. */
const ROW_STYLES: [RegExp, string][] = [
  [/^\s*[─╌▔]+$/, '90'],
  [/^\s*[❯›] \d\. .*/, '1;36'],
  [/^\s*\d+ \+.*/, '32'],
  [/^\s*\d+ -.*/, '31'],
  [/^[·✢✳✶✻✽] .*/, '38;5;173'],
  [/^(⏺| PASS|##.*|[\w-]+@[\w-]+ \S+(?= \$))/, '32'],
  [/^( M|\?\?)/, '31'],
  [/^\s*[⎿⏸⏵▸].*/, '2'],
];

function styleRow(row: string): string {
  const [pattern, style] = ROW_STYLES.find(([candidate]) => candidate.test(row)) ?? [];
  return pattern ? row.replace(pattern, `\x1b[${style}m$&${RESET_STYLE}`) : row;
}

/** Enables bracketed paste, hides the cursor and disables line wrapping. */
export const ENTER_AGENT_MODES = '\x1b[?2004h\x1b[?25l\x1b[?7l';
export const EXIT_AGENT_MODES = '\x1b[?2004l\x1b[?25h\x1b[?7h';
export const CLEAR_SCREEN = '\x1b[H\x1b[2J\x1b[3J';

/** Overwrites the screen and its history row by row, so that a capture never finds it blank. */
export function formatFrame(rows: string[]): string {
  const erasures = rows.map((_, index) => (index === rows.length - 1 ? '\x1b[J' : '\x1b[K'));
  return `\x1b[H\x1b[3J${rows.map((row, index) => erasures[index] + styleRow(row)).join('\r\n')}`;
}
