import { isNewThreadScreen, selectCandidate } from './codexScreenMatch';

const BANNER = '  >_ OpenAI Codex (v0.183.0)\n     ~/api\n';
const COMPOSER = '\n› Ask Codex to do anything\n';
const SCREEN = `${BANNER}› fix it\n• The health route now returns\n  status 200 for every probe.${COMPOSER}`;
const MATCHING_TEXTS = ['fix it', 'The **health** route now returns status `200` for every probe.'];

function createCandidate(path: string, isNamed: boolean, messageTexts: string[]) {
  return { path, isNamed, messageTexts };
}

test.each([
  ['the screen, between two threads of one name', [true, ['fix it']], [true, MATCHING_TEXTS]],
  ['the screen, without a name', [false, ['other']], [false, MATCHING_TEXTS]],
  ['the name, between equal conversations', [false, MATCHING_TEXTS], [true, MATCHING_TEXTS]],
  ['the name, when the screen shows no message', [false, ['one']], [true, ['two']]],
] as [string, [boolean, string[]], [boolean, string[]]][])(
  'selects a thread by %s',
  (_, first, second) => {
    const candidates = [createCandidate('other', ...first), createCandidate('expected', ...second)];

    expect(selectCandidate(candidates, SCREEN)?.path).toBe('expected');
  },
);

test.each([
  [
    'two threads tie',
    [createCandidate('a', true, MATCHING_TEXTS), createCandidate('b', true, MATCHING_TEXTS)],
  ],
  [
    'the name and the screen disagree',
    [createCandidate('a', true, []), createCandidate('b', false, MATCHING_TEXTS)],
  ],
  ['the only thread has neither the name nor the text', [createCandidate('a', false, ['other'])]],
  ['only the composer matches', [createCandidate('a', false, ['Ask Codex to do anything'])]],
])('selects nothing when %s', (_, candidates) => {
  expect(selectCandidate(candidates, SCREEN)).toBeUndefined();
});

test.each([
  ['a banner and the composer', BANNER + COMPOSER, true],
  ['the banner that /status repeats', SCREEN + BANNER + COMPOSER, false],
  ['a question after the first prompt', `${BANNER}› fix it\n  Which?\n  › 1. Redis`, false],
  ['a conversation', SCREEN, false],
  ['the end of a long answer', `  more text${COMPOSER}`, false],
])('tells whether %s is a new thread', (_, screenText, expected) => {
  expect(isNewThreadScreen(screenText)).toBe(expected);
});
