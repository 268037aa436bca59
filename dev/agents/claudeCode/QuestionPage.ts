import type { AgentInput, Question } from '../agentTypes';
import { editText, isKey } from '../InputDecoder';
import { wrapText } from '../textLayout';

/** `advance` moves to the next page; `chat` is the row "Chat about this". */
type PageAction = 'advance' | 'chat';

/** One question of Claude Code's form: options, a text row, Submit if multi-select, then Chat. */
export class QuestionPage {
  private cursorIndex = 0;
  private fieldText = '';
  private readonly checkedIndexes = new Set<number>();
  private readonly fieldIndex: number;
  private readonly chatIndex: number;

  constructor(readonly question: Question) {
    this.fieldIndex = question.options.length;
    this.chatIndex = this.fieldIndex + (question.isMultiSelect ? 2 : 1);
  }

  getAnswer(): string {
    const labels = [...this.question.options.map((option) => option.label), this.fieldText.trim()];
    return labels.filter((label, index) => label && this.checkedIndexes.has(index)).join(', ');
  }

  hasTextFocus(): boolean {
    return this.cursorIndex === this.fieldIndex;
  }

  resetCursor(): void {
    this.cursorIndex = 0;
  }

  handleInput(input: AgentInput): PageAction | undefined {
    if (isKey(input, 'Enter')) return this.activateRow(this.cursorIndex);
    if (isKey(input, 'Up', 'Down')) {
      const nextIndex = this.cursorIndex + (isKey(input, 'Up') ? -1 : 1);
      this.cursorIndex = Math.min(this.chatIndex, Math.max(0, nextIndex));
    } else if (this.hasTextFocus()) {
      this.fieldText = editText(this.fieldText, input);
      if (this.question.isMultiSelect && this.fieldText) this.checkedIndexes.add(this.fieldIndex);
    } else if (input.type === 'text' && /^[1-9]$/.test(input.text)) {
      const rowIndex = Number(input.text) - 1;
      if (rowIndex < this.fieldIndex) return this.activateRow(rowIndex);
      if (rowIndex === this.fieldIndex) this.cursorIndex = rowIndex;
      if (rowIndex === this.fieldIndex + 1) return 'chat';
    }
    return undefined;
  }

  render(columnCount: number, navigationHint: string): string[] {
    const { text, options, isMultiSelect } = this.question;
    const getCursor = (index: number) => (index === this.cursorIndex ? '❯' : ' ');
    const fieldLabel = this.fieldText || (isMultiSelect ? 'Type something' : 'Type something.');
    const rows: Question['options'] = [...options, { label: fieldLabel }];
    const optionRows = rows.flatMap(({ label, description }, index) => {
      const isChecked = this.checkedIndexes.has(index);
      const checkbox = isMultiSelect ? `[${isChecked ? '✔' : ' '}] ` : '';
      const labelText = isChecked && !isMultiSelect ? `${label} ✔` : label;
      const prefix = `${getCursor(index)} ${index + 1}. ${checkbox}`;
      return wrapText(
        description ? `${labelText}\n${description}` : labelText,
        columnCount,
        prefix,
      );
    });
    const margin = text.length > columnCount ? '│ ' : '';
    const editorHint = this.cursorIndex >= this.fieldIndex ? ' · ctrl+g to edit in Vim' : '';
    return [
      ...wrapText(text, columnCount, margin, margin),
      '',
      ...optionRows,
      ...(isMultiSelect ? [`${getCursor(this.fieldIndex + 1)}    Submit`] : []),
      '─'.repeat(columnCount),
      `${getCursor(this.chatIndex)} ${this.fieldIndex + 2}. Chat about this`,
      '',
      ...wrapText(`Enter to select · ${navigationHint}${editorHint} · Esc to cancel`, columnCount),
    ];
  }

  private activateRow(rowIndex: number): PageAction | undefined {
    if (rowIndex === this.chatIndex) return 'chat';
    if (rowIndex > this.fieldIndex) return 'advance';
    if (this.question.isMultiSelect) {
      if (!this.checkedIndexes.delete(rowIndex)) this.checkedIndexes.add(rowIndex);
      return undefined;
    }
    if (rowIndex === this.fieldIndex && !this.fieldText.trim()) return undefined;
    this.checkedIndexes.clear();
    this.checkedIndexes.add(rowIndex);
    return 'advance';
  }
}
