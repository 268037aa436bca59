import type { AgentInput, Dialog, DialogOutcome, Question } from '../agentTypes';
import { editText, isKey } from '../InputDecoder';
import { wrapText } from '../textLayout';
import { renderHints, renderRows, wrapIndented } from './codexLayout';

const OTHER_OPTION = {
  label: 'None of the above',
  description: 'Optionally, add details in notes (tab)',
};

/** Codex's `request_user_input` form. A note is answered as `<label>: <note>`. */
export class QuestionDialog implements Dialog {
  private questionIndex = 0;
  private cursorIndex = 0;
  /** Defined while the notes field has the focus. */
  private noteText?: string;
  private readonly answers = new Map<number, string>();

  constructor(private readonly questions: Question[]) {}

  handleInput(input: AgentInput): DialogOutcome | undefined {
    const rowCount = this.getRows().length;
    if (isKey(input, 'Enter')) return this.submitAnswer();
    if (isKey(input, 'Up', 'Down')) {
      this.cursorIndex = (this.cursorIndex + (isKey(input, 'Up') ? rowCount - 1 : 1)) % rowCount;
    } else if (this.noteText !== undefined) {
      this.noteText = isKey(input, 'Tab', 'Escape') ? undefined : editText(this.noteText, input);
    } else if (isKey(input, 'Escape', 'CtrlC')) {
      return { type: 'denied' };
    } else if (input.type === 'paste' || isKey(input, 'Tab')) {
      this.noteText = editText('', input);
    } else if (isKey(input, 'Left', 'Right')) {
      this.moveQuestion(isKey(input, 'Left') ? -1 : 1);
    } else if (input.type === 'text' && this.getRows()[Number(input.text) - 1]) {
      this.cursorIndex = Number(input.text) - 1;
      return this.submitAnswer();
    }
    return undefined;
  }

  render(columnCount: number): string[] {
    const { questions, questionIndex, cursorIndex, noteText } = this;
    const unansweredCount = questions.length - this.answers.size;
    const progress = `Question ${questionIndex + 1}/${questions.length} (${unansweredCount} unanswered)`;
    const isLastOfSeveral = questions.length > 1 && questionIndex === questions.length - 1;
    const submitHint = isLastOfSeveral ? 'enter to submit all' : 'enter to submit answer';
    const navigationHints = questions.length > 1 ? ['←/→ to navigate questions'] : [];
    const rule = `  ${'─'.repeat(columnCount - 4)}`;
    const [fieldRows, hints] =
      noteText === undefined
        ? [[''], ['tab to add notes', submitHint, ...navigationHints, 'esc to interrupt']]
        : [
            [rule, ...wrapText(noteText, columnCount - 2, '  › '), rule],
            ['tab or esc to clear notes', submitHint],
          ];
    return [
      '',
      ...wrapIndented(`${progress}\n${questions[questionIndex]?.text}`, columnCount),
      '',
      ...renderRows({ rows: this.getRows(), cursorIndex }, columnCount, '  '),
      ...fieldRows,
      ...renderHints(hints, ' | ', columnCount),
    ];
  }

  private getRows(): Question['options'] {
    return [...(this.questions[this.questionIndex]?.options ?? []), OTHER_OPTION];
  }

  private submitAnswer(): DialogOutcome | undefined {
    const parts = [this.getRows()[this.cursorIndex]?.label, this.noteText?.trim()];
    this.answers.set(this.questionIndex, parts.filter(Boolean).join(': '));
    if (this.questionIndex === this.questions.length - 1) {
      return {
        type: 'answered',
        answers: this.questions.map((_, index) => this.answers.get(index) ?? ''),
      };
    }
    this.moveQuestion(1);
    return undefined;
  }

  private moveQuestion(offset: number): void {
    const { length } = this.questions;
    this.questionIndex = (this.questionIndex + length + offset) % length;
    this.cursorIndex = 0;
    this.noteText = undefined;
  }
}
