import type { AppDependencies } from '../AppDependencies';
import { SessionManager } from '../services/session/SessionManager';
import { createHostRepository } from './createHostRepository';
import { createPersistedStores, type PersistedStores } from './createPersistedStores';
import { createDraftStore, type DraftStore } from './draftStore';
import { createLockStore, type LockStore } from './lockStore';
import { createSessionStore, type SessionStore } from './sessionStore';

export interface AppStores extends PersistedStores {
  lockStore: LockStore;
  draftStore: DraftStore;
  sessionStore: SessionStore;
  sessionManager: SessionManager;
  /** Closes every connection and ends every subscription. */
  dispose(): void;
}

export function createAppStores(dependencies: AppDependencies): AppStores {
  const persistedStores = createPersistedStores(dependencies);
  const lockStore = createLockStore(dependencies, persistedStores.settingsStore);
  const draftStore = createDraftStore(dependencies.keyValueStorage);
  const sessionStore = createSessionStore();
  const sessionManager = new SessionManager(
    {
      createSshTransport: () => dependencies.createSshTransport(),
      createUuid: () => dependencies.createUuid(),
      networkMonitor: dependencies.networkMonitor,
      hostRepository: createHostRepository(persistedStores, dependencies.secretStorage),
      onAgentBlocked: () => dependencies.deviceControls.playHaptic('attention'),
    },
    sessionStore.getState().setSession,
  );

  function applyLockState(): void {
    const { isLocked, isInBackground } = lockStore.getState();
    sessionManager.setSuspended(isLocked || isInBackground);
  }
  applyLockState();
  lockStore.subscribe(applyLockState);

  const unsubscribeFromHosts = persistedStores.hostStore.subscribe(({ hosts }, previous) => {
    sessionManager.setHosts(hosts);
    for (const { id } of previous.hosts) {
      if (!hosts.some((host) => host.id === id)) draftStore.getState().deleteHostDrafts(id);
    }
  });

  function dispose(): void {
    unsubscribeFromHosts();
    lockStore.getState().dispose();
    sessionManager.dispose();
  }

  return { ...persistedStores, lockStore, draftStore, sessionStore, sessionManager, dispose };
}
