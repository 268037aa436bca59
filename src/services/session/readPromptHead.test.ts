import { createSessionFixture } from '../../../test/support/createSessionFixture';

const TALL_TEXT = Array.from({ length: 60 }, (_, index) => `echo ${index}`).join('\n');
const FIRST_REQUEST = { type: 'command', command: `rm -r -f build\n${TALL_TEXT}` } as const;
/** On screen it cannot be told from `FIRST_REQUEST`. */
const SECOND_REQUEST = { type: 'command', command: `rm -r -f src\n${TALL_TEXT}` } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createBlockedFixture() {
  const fixture = createSessionFixture();
  await fixture.connect();
  fixture.getAgent().showPrompt(FIRST_REQUEST);
  await jest.advanceTimersByTimeAsync(1_000);
  return fixture;
}

test('completes a command that starts above the screen from history', async () => {
  const { getPane } = await createBlockedFixture();

  expect(getPane().prompt).toMatchObject({
    detail: FIRST_REQUEST.command,
    isDetailTruncated: false,
  });
});

test('completes a question that starts above the screen from history', async () => {
  const { getAgent, getPane } = await createBlockedFixture();
  const text = `Which of these?\n${TALL_TEXT}`;
  const options = [{ label: 'Redis' }, { label: 'Memcached' }];

  getAgent().showPrompt({ type: 'questions', questions: [{ header: 'Cache', text, options }] });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getPane().prompt?.text).toContain('Which of these?');
});

test('shows the start of a command that replaced another in the background', async () => {
  const { session, getAgent, getPane } = await createBlockedFixture();
  session.setSuspended(true);
  getAgent().showPrompt(SECOND_REQUEST);

  session.setSuspended(false);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getPane().prompt?.detail).toBe(SECOND_REQUEST.command);
});

test('shows the start of a command that was queued behind an approved one', async () => {
  const { session, getAgent, getPane } = await createBlockedFixture();
  getAgent().queuePrompt(SECOND_REQUEST);
  const { key, prompt } = getPane();

  void session.replies.sendPromptResponse(key, prompt?.id ?? '', { type: 'approve' });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getPane().prompt?.detail).toBe(SECOND_REQUEST.command);
});

test('approves a command whose start is still the one that the card showed', async () => {
  const { session, getPane } = await createBlockedFixture();
  const { key, prompt } = getPane();

  const result = session.replies.sendPromptResponse(key, prompt?.id ?? '', { type: 'approve' });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await result).toEqual({ status: 'sent' });
});

test('sends no key to a command that differs from the shown one only above the screen', async () => {
  const { session, demoHost, getAgent, getPane } = await createBlockedFixture();
  const { key, prompt } = getPane();
  getAgent().showPrompt(SECOND_REQUEST);

  const result = session.replies.sendPromptResponse(key, prompt?.id ?? '', { type: 'approve' });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await result).toEqual({ status: 'rejected', reason: 'promptChanged' });
  expect(demoHost.getPane('main').receivedText).toBe('');
});
