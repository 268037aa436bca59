import { parsePaneKey } from '../services/session/paneKey';
import type { KeyValueStorage } from '../types/dependencies';
import type { PaneKey } from '../types/pane';
import type { Draft, OutgoingMessage } from '../types/reply';
import { draftDataSchema, type PaneDraft } from './draftSchema';
import { createPersistedStore, type PersistedStore } from './persistence/createPersistedStore';

const EMPTY_DRAFT: PaneDraft = { text: '', images: [], outgoingMessages: [] };

interface DraftData {
  drafts: Record<PaneKey, PaneDraft>;
}

interface DraftActions {
  updateDraft(paneKey: PaneKey, changes: Partial<Draft>): void;
  /** Empties the composer and adds `message` in one step, so its text is never in neither. */
  addOutgoingMessage(paneKey: PaneKey, message: OutgoingMessage): void;
  updateOutgoingMessage(paneKey: PaneKey, id: string, changes: Partial<OutgoingMessage>): void;
  removeOutgoingMessage(paneKey: PaneKey, id: string): void;
  /** Moves a message back into the composer, in front of any text that is already there. */
  editOutgoingMessage(paneKey: PaneKey, id: string): void;
  deleteHostDrafts(hostId: string): void;
}

export type DraftStore = PersistedStore<DraftData, DraftActions>;

export function selectDraft({ drafts }: DraftData, paneKey: PaneKey): PaneDraft {
  return drafts[paneKey] ?? EMPTY_DRAFT;
}

export function createDraftStore(storage: KeyValueStorage): DraftStore {
  const options = {
    storage,
    name: 'beckon.drafts',
    version: 1,
    schema: draftDataSchema,
    defaults: { drafts: {} },
  };

  return createPersistedStore<DraftData, DraftActions>(options, ({ getState, update }) => {
    function storeDrafts(entries: [PaneKey, PaneDraft][]): void {
      const drafts = Object.fromEntries(entries.filter(([, draft]) => !isEmpty(draft)));
      // After a failed write the draft stays in memory, and the next change writes it again.
      update({ drafts }).catch(() => undefined);
    }

    function patchDraft(paneKey: PaneKey, getChanges: (draft: PaneDraft) => Partial<PaneDraft>) {
      const draft = selectDraft(getState(), paneKey);
      const drafts = { ...getState().drafts, [paneKey]: { ...draft, ...getChanges(draft) } };
      storeDrafts(Object.entries(drafts));
    }

    return {
      updateDraft: (paneKey, changes) => patchDraft(paneKey, () => changes),
      addOutgoingMessage: (paneKey, message) =>
        patchDraft(paneKey, ({ outgoingMessages }) => ({
          ...EMPTY_DRAFT,
          outgoingMessages: [...outgoingMessages, message],
        })),
      updateOutgoingMessage: (paneKey, id, changes) =>
        patchDraft(paneKey, ({ outgoingMessages }) => ({
          outgoingMessages: outgoingMessages.map((message) =>
            message.id === id ? { ...message, ...changes } : message,
          ),
        })),
      removeOutgoingMessage: (paneKey, id) =>
        patchDraft(paneKey, ({ outgoingMessages }) => ({
          outgoingMessages: outgoingMessages.filter((message) => message.id !== id),
        })),
      editOutgoingMessage: (paneKey, id) =>
        patchDraft(paneKey, ({ text, images, outgoingMessages }) => {
          const edited = outgoingMessages.find((message) => message.id === id);
          if (!edited) return {};
          return {
            text: [edited.text, text].filter(Boolean).join('\n'),
            images: [...edited.images, ...images],
            outgoingMessages: outgoingMessages.filter((message) => message !== edited),
          };
        }),
      deleteHostDrafts: (hostId) =>
        storeDrafts(
          Object.entries(getState().drafts).filter(([key]) => parsePaneKey(key).hostId !== hostId),
        ),
    };
  });
}

function isEmpty({ text, images, outgoingMessages }: PaneDraft): boolean {
  return text === '' && images.length === 0 && outgoingMessages.length === 0;
}
