import {
  moveCursor,
  MULTI_SELECT_SCREEN,
  PADDED_MULTI_SELECT_SCREEN,
  PLAN_SCREEN,
  PREVIEW_SCREEN,
  QUESTION_SCREEN,
  REVIEW_SCREEN,
  RULE,
  TRUST_SCREEN,
} from '../../../../test/support/claudeCodeScreens';
import { parseAgentScreen } from '../parseAgentScreen';

const parseScreen = (screenText: string) => parseAgentScreen('claude-code', screenText, '');
const listLabels = (screenText: string) =>
  parseScreen(screenText).prompt?.options.map(({ label }) => label);

test('separates wrapped labels from their descriptions', () => {
  expect(parseScreen(QUESTION_SCREEN).prompt).toMatchObject({
    text: 'Which region should host the database and its replicas, given the latency?',
    questionProgress: { answeredCount: 1, totalCount: 2 },
    textDelivery: 'answer',
    options: [
      {
        label: 'Frankfurt, close to most of the customers who use the shop',
        description: '1. Cheap. 2. Close.',
      },
      { label: 'Virginia', description: 'Far away' },
      { label: 'Type something.', role: 'text' },
      { label: 'Chat about this', role: 'deny' },
    ],
  });
});

test.each([MULTI_SELECT_SCREEN, PADDED_MULTI_SELECT_SCREEN])(
  'reads the checkboxes of a multi-select question (%#)',
  (screenText) => {
    const { prompt } = parseScreen(screenText);

    expect(prompt).toMatchObject({ text: 'Which checks should run?', isMultiSelect: true });
    expect(prompt?.options.slice(0, 3)).toMatchObject([
      { label: 'Types', description: 'The compiler', isChecked: true },
      { label: 'Lint', isChecked: false },
      { role: 'text' },
    ]);
  },
);

test('counts the answered tabs of the padded layout', () => {
  expect(parseScreen(PADDED_MULTI_SELECT_SCREEN).prompt?.questionProgress).toEqual({
    answeredCount: 1,
    totalCount: 2,
  });
});

test('keeps the identity when boxes are ticked and text is typed', () => {
  const screenText = moveCursor(MULTI_SELECT_SCREEN, '3.')
    .replace('[ ] Lint', '[✔] Lint')
    .replace('[ ] Type something', '[✔] Fuzzing');

  const screen = parseScreen(screenText);

  expect(screen.promptControls?.textField?.text).toBe('Fuzzing');
  expect(screen.promptIdentity).toBe(parseScreen(MULTI_SELECT_SCREEN).promptIdentity);
});

test('keeps the numbers of a scrolled list, whose text row is hidden', () => {
  const screenText = QUESTION_SCREEN.replace('❯ 1.', '❯ 2.')
    .replace('  2. Virginia', '↓ 3. Virginia')
    .replace('  3. Type something.\n', '')
    .replace('4. Chat', '6. Chat');

  expect(parseScreen(screenText)).toMatchObject({
    prompt: { textDelivery: 'denyThenMessage' },
    promptControls: { optionNumbers: [2, 3, 6] },
  });
});

test('finds a question above the name of the session and its task list', () => {
  const screenText = `${QUESTION_SCREEN}\n${RULE.slice(7)} shop ─\n  1 task (1 open)\n  ◻ Deploy`;

  expect(parseScreen(screenText).prompt).toEqual(parseScreen(QUESTION_SCREEN).prompt);
});

test('leaves the preview box out of the labels', () => {
  expect(listLabels(PREVIEW_SCREEN)).toEqual(['Centred', 'Split']);
});

test.each([
  ['Ready to submit your answers?', REVIEW_SCREEN],
  ['Review your answers', REVIEW_SCREEN.replace('Ready to submit your answers?\n\n', '')],
])('shows the answers of the review %j', (text, screenText) => {
  expect(parseScreen(screenText).prompt).toMatchObject({
    subject: 'review',
    text,
    detail: 'Which checks should run?\n→ Types',
  });
});

test('offers the real options of a plan, none of them as Approve', () => {
  expect(parseScreen(PLAN_SCREEN).prompt).toMatchObject({
    kind: 'question',
    subject: 'plan',
    options: [
      { label: 'Yes, and use auto mode', role: 'choice' },
      { label: 'Yes, manually approve edits', role: 'choice' },
      { label: 'Tell Claude what to change', role: 'text' },
    ],
  });
});

test('parses the unnumbered rows of the trust dialog', () => {
  expect(parseScreen(TRUST_SCREEN).prompt).toMatchObject({
    subject: 'trust',
    text: 'Quick safety check: Is this a project you created or one you trust?',
    detail: '/srv/shop',
    options: [{ label: 'No, exit' }, { label: 'Yes, I trust this folder' }],
  });
});
