/**
 * The host prints a snapshot as records, one per line, with tab-separated fields. The first two
 * fields are the record's kind and its key:
 *
 *     version  tmux         VERSION, before any pane
 *     server   default      SERVER_ID     HOME_DIRECTORY
 *     pane     KEY          the values of PANE_FORMATS, in order
 *     process  PANE_ID:PID  COMMAND_LINE  CLAUDE_CODE_STATE_JSON
 *     screen   PANE_ID      the screen, with a carriage return in place of each line feed
 *     error    tmux         MESSAGE
 *
 * The watcher prints the records that changed, and `remove KIND KEY` for each that is gone.
 */
export const PANE_FORMATS = {
  sessionId: '#{session_id}',
  sessionName: '#{session_name}',
  sessionGroup: '#{session_group}',
  windowId: '#{window_id}',
  windowIndex: '#{window_index}',
  windowName: '#{window_name}',
  paneId: '#{pane_id}',
  paneIndex: '#{pane_index}',
  activeFlag: '#{pane_active}',
  deadFlag: '#{pane_dead}',
  tty: '#{pane_tty}',
  command: '#{pane_current_command}',
  path: '#{pane_current_path}',
  // Until a program sets it, the title is the host name.
  title: '#{?#{==:#{pane_title},#{host}},,#{pane_title}}',
  label: '#{@pane_label}',
  replyToken: '#{@reply_token}',
};

export type PaneField = keyof typeof PANE_FORMATS;
export type PaneRow = Record<PaneField, string>;

export const PANE_FIELDS = Object.keys(PANE_FORMATS) as PaneField[];

const PANE_ID_PATTERN = /^%\d+$/;

export function isPaneId(value: string): boolean {
  return PANE_ID_PATTERN.test(value);
}

/** Takes the fields after the key. Returns undefined if they are not a valid pane record. */
export function parsePaneRow(values: string[]): PaneRow | undefined {
  if (values.length !== PANE_FIELDS.length) return undefined;
  const entries = PANE_FIELDS.map((field, index) => [field, values[index]]);
  const row = Object.fromEntries(entries) as PaneRow;
  const isValid =
    /^\$\d+$/.test(row.sessionId) &&
    /^@\d+$/.test(row.windowId) &&
    /^\d+$/.test(row.windowIndex) &&
    /^\d+$/.test(row.paneIndex) &&
    isPaneId(row.paneId);
  return isValid ? row : undefined;
}
