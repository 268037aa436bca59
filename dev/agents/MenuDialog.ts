import type { AgentInput, Dialog, DialogOutcome, InputKey } from './agentTypes';
import { editText, isKey } from './InputDecoder';

export interface MenuRow {
  label: string;
  description?: string;
  outcome: DialogOutcome;
  /** Each of these letters selects the row. */
  hotkeys?: string;
  isTextField?: boolean;
  /** Tab turns the row into a text field with this label. */
  amendLabel?: string;
}

export interface MenuView {
  /** A text field that holds text shows it as its label. */
  rows: MenuRow[];
  cursorIndex: number;
  isAmending: boolean;
}

interface MenuOptions {
  rows: MenuRow[];
  render(view: MenuView, columnCount: number): string[];
  /** The outcome of Escape and Ctrl-C. The default denies the request. */
  cancelOutcome?: DialogOutcome;
  keyOutcomes?: Partial<Record<InputKey, DialogOutcome>>;
  /** The default is `select`. */
  digitAction?: 'select' | 'move' | 'ignore';
  /** Codex acts on every character of a burst, whereas Claude Code drops the burst. */
  acceptsBursts?: boolean;
  /** A paste moves the cursor to the text field. */
  doesPasteFocusField?: boolean;
}

/** A list of rows with a cursor, from which every dialog but the question forms is built. */
export class MenuDialog implements Dialog {
  private cursorIndex = 0;
  private fieldText = '';
  private isAmending = false;

  constructor(private readonly options: MenuOptions) {}

  handleInput(input: AgentInput): DialogOutcome | undefined {
    const { rows, cancelOutcome = { type: 'denied' }, keyOutcomes } = this.options;
    if (input.type === 'paste' && this.options.doesPasteFocusField) {
      this.cursorIndex = rows.findIndex((row) => row.isTextField);
    }
    if (input.type === 'key' && keyOutcomes?.[input.key]) return keyOutcomes[input.key];
    if (isKey(input, 'Escape', 'CtrlC')) return cancelOutcome;
    if (isKey(input, 'Enter')) return this.selectRow(this.cursorIndex);

    const row = rows[this.cursorIndex];
    if (isKey(input, 'Up', 'Down')) {
      const offset = isKey(input, 'Up') ? rows.length - 1 : 1;
      this.cursorIndex = (this.cursorIndex + offset) % rows.length;
      this.isAmending = false;
    } else if (isKey(input, 'Tab')) {
      this.isAmending = !this.isAmending && row?.amendLabel !== undefined;
    } else if (this.isAmending || row?.isTextField) {
      this.fieldText = editText(this.fieldText, input);
    } else if (input.type === 'text' && (input.text.length === 1 || this.options.acceptsBursts)) {
      for (const character of input.text) {
        const outcome = this.handleCharacter(character);
        if (outcome) return outcome;
      }
    }
    return undefined;
  }

  render(columnCount: number): string[] {
    const { cursorIndex, isAmending, fieldText } = this;
    const rows = this.options.rows.map((row, index) => {
      if (isAmending && index === cursorIndex && row.amendLabel) {
        return { ...row, label: fieldText ? `${row.label}, ${fieldText}` : row.amendLabel };
      }
      return row.isTextField && fieldText ? { ...row, label: fieldText } : row;
    });
    return this.options.render({ rows, cursorIndex, isAmending }, columnCount);
  }

  private handleCharacter(character: string): DialogOutcome | undefined {
    const { rows, digitAction = 'select' } = this.options;
    const hotkeyIndex = rows.findIndex((row) => row.hotkeys?.includes(character));
    if (hotkeyIndex !== -1) return this.selectRow(hotkeyIndex);
    const rowIndex = Number(character) - 1;
    if (!rows[rowIndex] || digitAction === 'ignore') return undefined;
    this.cursorIndex = rowIndex;
    return digitAction === 'select' ? this.selectRow(rowIndex) : undefined;
  }

  private selectRow(rowIndex: number): DialogOutcome | undefined {
    const row = this.options.rows[rowIndex];
    if (!row) return undefined;
    const text = row.isTextField || this.isAmending ? this.fieldText.trim() : '';
    if (row.isTextField && !text) return undefined;
    const { outcome, label } = row;
    if (outcome.type === 'dismissed') return outcome;
    if (outcome.type === 'answered') return { ...outcome, answers: [text || label] };
    return { ...outcome, optionLabel: label, ...(text && { text }) };
  }
}
