import { createFakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { MAX_REPLY_BYTES } from '../constants/limits';
import { isReplyTooLong } from '../services/replies/replyText';
import { formatPaneKey } from '../services/session/paneKey';
import type { OutgoingMessage } from '../types/reply';
import { createDraftStore, selectDraft } from './draftStore';

const PANE_KEY = formatPaneKey('host-1', 'tmux', 'server', '%1');
const OTHER_HOST_PANE_KEY = formatPaneKey('host-2', 'tmux', 'server', '%1');
const IMAGE = { previewUri: 'file:///image.png', pngBytes: new Uint8Array([1]) };
const MESSAGE: OutgoingMessage = { id: '1', text: 'first', images: [], deliveryState: 'sending' };

async function createFixture() {
  const { keyValueStorage } = createFakeDependencies();
  const store = createDraftStore(keyValueStorage);
  await store.load();

  async function readStoredDraft(paneKey = PANE_KEY) {
    await store.update({});
    const restartedStore = createDraftStore(keyValueStorage);
    await restartedStore.load();
    return selectDraft(restartedStore.getState(), paneKey);
  }
  const getDraft = () => selectDraft(store.getState(), PANE_KEY);
  return { actions: store.getState(), keyValueStorage, getDraft, readStoredDraft };
}

test('keeps the text of a draft, without its images, across a restart', async () => {
  const { actions, readStoredDraft } = await createFixture();

  actions.updateDraft(PANE_KEY, { text: 'draft', images: [IMAGE] });

  expect(await readStoredDraft()).toMatchObject({ text: 'draft', images: [] });
});

test('never restores the start of an oversized draft as a text that can be sent', async () => {
  const { actions, readStoredDraft } = await createFixture();

  actions.updateDraft(PANE_KEY, { text: 'a'.repeat(2 * MAX_REPLY_BYTES) });

  expect(isReplyTooLong((await readStoredDraft()).text)).toBe(true);
});

test('restores a message that was being sent as unknown', async () => {
  const { actions, readStoredDraft } = await createFixture();

  actions.addOutgoingMessage(PANE_KEY, MESSAGE);

  expect((await readStoredDraft()).outgoingMessages).toEqual([
    { ...MESSAGE, deliveryState: 'unknown' },
  ]);
});

test('stores no message that has been sent', async () => {
  const { actions, readStoredDraft } = await createFixture();

  actions.addOutgoingMessage(PANE_KEY, { ...MESSAGE, deliveryState: 'sent' });

  expect((await readStoredDraft()).outgoingMessages).toEqual([]);
});

test('keeps the newer draft when a message is moved back into the composer', async () => {
  const { actions, getDraft } = await createFixture();
  actions.addOutgoingMessage(PANE_KEY, { ...MESSAGE, images: [IMAGE] });
  actions.updateDraft(PANE_KEY, { text: 'second' });

  actions.editOutgoingMessage(PANE_KEY, MESSAGE.id);

  expect(getDraft()).toEqual({ text: 'first\nsecond', images: [IMAGE], outgoingMessages: [] });
});

test('keeps a draft in memory when the storage fails', async () => {
  const { actions, getDraft, keyValueStorage, readStoredDraft } = await createFixture();
  keyValueStorage.shouldFailWrites = true;

  actions.updateDraft(PANE_KEY, { text: 'draft' });

  await expect(readStoredDraft()).rejects.toMatchObject({ code: 'writeFailed' });
  expect(getDraft().text).toBe('draft');
});

test('deletes the drafts of one host only', async () => {
  const { actions, readStoredDraft } = await createFixture();
  actions.updateDraft(PANE_KEY, { text: 'deleted' });
  actions.updateDraft(OTHER_HOST_PANE_KEY, { text: 'kept' });

  actions.deleteHostDrafts('host-1');

  expect((await readStoredDraft()).text).toBe('');
  expect((await readStoredDraft(OTHER_HOST_PANE_KEY)).text).toBe('kept');
});
