import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { codexLocator } from '../../../src/services/chat/locators/codexLocator';
import type { PaneSnapshot } from '../../../src/services/multiplexers/Multiplexer';
import type { PaneTarget } from '../../../src/services/session/SessionContext';
import { createCodexMessageRecord, formatRecords } from '../../support/transcriptRecords';
import { setUpTranscriptHost } from './setUpTranscriptHost';

// With the shared daemon, no process of the pane holds a transcript open.

const DIRECTORY = '/srv/my "api"';

const { getFixture, connect } = setUpTranscriptHost();
const getRoot = () => join(getFixture().homeDirectory, '.codex');

beforeEach(() => rmSync(getRoot(), { recursive: true, force: true }));

function nameThread(id: string, name: string): void {
  appendFileSync(join(getRoot(), 'session_index.jsonl'), formatRecords({ id, thread_name: name }));
}

function createThread(name: string, promptText: string, cwd = DIRECTORY) {
  const id = randomUUID();
  const directory = join(getRoot(), 'sessions/2027/01/11');
  const path = join(directory, `rollout-2027-01-11T01-40-57-${id}.jsonl`);
  mkdirSync(directory, { recursive: true });
  const meta = { type: 'session_meta', payload: { id, cwd } };
  writeFileSync(path, formatRecords(meta, createCodexMessageRecord('UserMessage', promptText)));
  nameThread(id, name);
  return { id, path };
}

async function locateTranscript(
  terminalTitle: string,
  promptText: string,
  { isMenuOpen, ...fields }: Partial<PaneSnapshot> & { isMenuOpen?: boolean } = {},
) {
  const screenText = `› ${promptText}\n\n› Ask Codex to do anything\n`;
  const target = {
    multiplexer: { listProcessIds: async () => [] },
    snapshot: { terminalTitle, screenText, path: DIRECTORY, ...fields },
    pane: { isMenuOpen },
  } as unknown as PaneTarget;
  return codexLocator.locateTranscript(await connect(), target);
}

test.each([
  'Fix $(it) | api',
  '⠙ Fix $(it) | api',
  '[ ! ] Action Required | Fix $(it) | api',
  'Fix $(... | api',
])('the title %j names its thread', async (title) => {
  const { path } = createThread('Fix $(it)', 'go');
  createThread('Another', 'go');

  expect(await locateTranscript(title, 'go')).toMatchObject({ path });
});

test('the screen decides between threads of one name', async () => {
  const { path } = createThread('Fix', 'first task');
  createThread('Fix', 'second task');

  expect(await locateTranscript('Fix | api', 'first task')).toMatchObject({ path });
});

test('the preview of a thread in a menu is no evidence', async () => {
  createThread('Fix', 'first task');
  createThread('Fix', 'second task');

  expect(await locateTranscript('Fix | api', 'first task', { isMenuOpen: true })).toEqual({
    status: 'unknown',
  });
});

test('a thread of another directory is no candidate', async () => {
  createThread('Fix', 'go', `${DIRECTORY}/web`);

  expect(await locateTranscript('Fix | api', 'go')).toEqual({ status: 'unknown' });
});

test('threads that cannot be told apart give no transcript', async () => {
  createThread('Fix', 'go');
  createThread('Fix', 'go');

  expect(await locateTranscript('Fix | api', 'go')).toEqual({ status: 'unknown' });
});

test('a renamed thread loses its earlier name', async () => {
  const { path } = createThread('Fix', 'go');
  nameThread(createThread('Fix', 'go').id, 'Renamed');

  expect(await locateTranscript('Fix | api', 'go')).toMatchObject({ path });
});

test('a reported session id decides alone', async () => {
  const { id, path } = createThread('Fix', 'go');
  createThread('Another', 'other');

  expect(await locateTranscript('Another | api', 'other', { agentSessionId: id })).toMatchObject({
    path,
  });
});

test('a session id that is a pattern is not used', async () => {
  createThread('Fix', 'go');

  expect(await locateTranscript('api', 'other', { agentSessionId: '*' })).toEqual({
    status: 'unknown',
  });
});
