import type { AgentInput, Dialog, DialogOutcome, Question } from '../agentTypes';
import { isKey } from '../InputDecoder';
import { MenuDialog } from '../MenuDialog';
import { wrapText } from '../textLayout';
import { QuestionPage } from './QuestionPage';

/** Claude Code's `AskUserQuestion` form: a page per question, then a review. */
export class QuestionDialog implements Dialog {
  private readonly pages: QuestionPage[];
  private readonly hasReview: boolean;
  /** Equals the number of pages while the review shows. */
  private pageIndex = 0;
  private readonly review = new MenuDialog({
    rows: [
      { label: 'Submit answers', outcome: { type: 'approved' } },
      { label: 'Cancel', outcome: { type: 'denied' } },
    ],
    render: ({ rows, cursorIndex }) =>
      rows.map(({ label }, index) => `${index === cursorIndex ? '❯' : ' '} ${index + 1}. ${label}`),
  });

  constructor(questions: Question[]) {
    this.pages = questions.map((question) => new QuestionPage(question));
    this.hasReview = questions.length > 1 || questions.some((question) => question.isMultiSelect);
  }

  handleInput(input: AgentInput): DialogOutcome | undefined {
    const page = this.pages[this.pageIndex];
    if (isKey(input, 'Escape', 'CtrlC')) return { type: 'denied' };
    if (isKey(input, 'Left', 'ShiftTab', 'Right', 'Tab')) {
      const offset = isKey(input, 'Left', 'ShiftTab') ? -1 : 1;
      if (this.hasReview && !page?.hasTextFocus()) this.movePage(offset);
      return undefined;
    }
    if (!page) {
      const outcome = this.review.handleInput(input);
      return outcome?.type === 'approved' ? this.createAnswer() : outcome;
    }
    const action = page.handleInput(input);
    if (action === 'chat') return { type: 'denied', optionLabel: 'Chat about this' };
    if (action === 'advance' && !this.hasReview) return this.createAnswer();
    if (action === 'advance') this.movePage(1);
    return undefined;
  }

  render(columnCount: number): string[] {
    const tabs = this.pages
      .map((page) => `${page.getAnswer() ? '☒' : '☐'} ${page.question.header}`)
      .join('  ');
    const navigationHint = `${this.pages.length > 1 ? 'Tab/Arrow keys' : '↑/↓'} to navigate`;
    return [
      '─'.repeat(columnCount),
      this.hasReview ? `←  ${tabs}  ✔ Submit  →` : ` ${tabs}`,
      '',
      ...(this.pages[this.pageIndex]?.render(columnCount, navigationHint) ??
        this.renderReview(columnCount)),
    ];
  }

  private renderReview(columnCount: number): string[] {
    const answeredPages = this.pages.filter((page) => page.getAnswer());
    return [
      'Review your answers',
      '',
      ...(answeredPages.length < this.pages.length
        ? ['⚠ You have not answered all questions', '']
        : []),
      ...answeredPages.flatMap((page) => [
        ...wrapText(page.question.text, columnCount, ' ● '),
        ...wrapText(page.getAnswer(), columnCount, '   → '),
      ]),
      '',
      'Ready to submit your answers?',
      '',
      ...this.review.render(columnCount),
    ];
  }

  private movePage(offset: number): void {
    this.pageIndex = Math.min(this.pages.length, Math.max(0, this.pageIndex + offset));
    this.pages[this.pageIndex]?.resetCursor();
  }

  private createAnswer(): DialogOutcome {
    return { type: 'answered', answers: this.pages.map((page) => page.getAnswer()) };
  }
}
