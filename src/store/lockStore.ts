import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppDependencies } from '../AppDependencies';
import type { AppVisibility } from '../types/dependencies';
import type { SettingsStore } from './settingsStore';

/** How long a system prompt may keep the app in the background before that counts as leaving. */
const SYSTEM_PROMPT_TIMEOUT_MS = 120_000;
/** Android delivers a prompt's result shortly before the app becomes active again. */
const RESUME_TIMEOUT_MS = 5_000;

type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export interface LockState {
  isLocked: boolean;
  /** True while the lock is on and the app is not active, as in the app switcher. */
  isCovered: boolean;
  /** False while a picker or passcode prompt that the app opened is in front of it. */
  isInBackground: boolean;
  /** Runs `action`, which opens a system prompt, without that locking or suspending the app. */
  runSystemPrompt<Result>(action: () => Promise<Result>): Promise<Result>;
  /** Asks for biometrics or the passcode. Concurrent calls share one prompt. */
  authenticate(promptText: string): Promise<AuthenticationResult>;
  unlock(): Promise<void>;
  /** Turns the lock on if one check succeeds. Rejects if the setting cannot be stored. */
  enableLock(): Promise<AuthenticationResult>;
  dispose(): void;
}

export type LockStore = StoreApi<LockState>;

export function createLockStore(
  dependencies: Pick<AppDependencies, 'deviceAuthenticator' | 'visibilityMonitor'>,
  settingsStore: SettingsStore,
): LockStore {
  const { deviceAuthenticator, visibilityMonitor } = dependencies;
  let isAuthenticated = false;
  let isInBackground = visibilityMonitor.getVisibility() === 'background';
  let openPromptCount = 0;
  /**
   * Set while the app is in the background behind its own prompt. It is a timestamp and not a
   * timer, because timers do not run in the background.
   */
  let resumeDeadline: number | undefined;
  let pendingAuthentication: Promise<AuthenticationResult> | undefined;

  function deriveState(visibility = visibilityMonitor.getVisibility()) {
    const { biometricLock } = settingsStore.getState().settings;
    return {
      isLocked: biometricLock && !isAuthenticated,
      isCovered: biometricLock && visibility !== 'active',
      isInBackground,
    };
  }

  function enterBackground(): void {
    isAuthenticated = false;
    isInBackground = true;
    store.setState(deriveState('background'));
  }

  function handleVisibilityChange(visibility: AppVisibility): void {
    if (visibility === 'background') {
      if (openPromptCount === 0 && resumeDeadline === undefined) enterBackground();
      else resumeDeadline ??= Date.now() + SYSTEM_PROMPT_TIMEOUT_MS;
    } else if (visibility === 'active') {
      if (resumeDeadline !== undefined && Date.now() > resumeDeadline) enterBackground();
      resumeDeadline = undefined;
      isInBackground = false;
    }
    store.setState(deriveState(visibility));
  }

  async function runSystemPrompt<Result>(action: () => Promise<Result>): Promise<Result> {
    openPromptCount += 1;
    try {
      return await action();
    } finally {
      openPromptCount -= 1;
      resumeDeadline &&= Math.min(resumeDeadline, Date.now() + RESUME_TIMEOUT_MS);
    }
  }

  async function requestAuthentication(promptText: string): Promise<AuthenticationResult> {
    const result = await runSystemPrompt(() => deviceAuthenticator.authenticate(promptText)).catch(
      () => 'failure' as const,
    );
    pendingAuthentication = undefined;
    // `unavailable` passes, or removing the device passcode would lock its owner out for good.
    if (result !== 'failure') {
      isAuthenticated = true;
      resumeDeadline &&= Date.now() + RESUME_TIMEOUT_MS;
      store.setState(deriveState());
    }
    return result;
  }

  function authenticate(promptText: string): Promise<AuthenticationResult> {
    pendingAuthentication ??= requestAuthentication(promptText);
    return pendingAuthentication;
  }

  const disposers = [
    visibilityMonitor.subscribe(handleVisibilityChange),
    settingsStore.subscribe(() => store.setState(deriveState())),
  ];

  const store: LockStore = createStore<LockState>()(() => ({
    ...deriveState(),
    runSystemPrompt,
    authenticate,
    async unlock() {
      await authenticate('Unlock Beckon');
    },
    async enableLock() {
      const result = await authenticate('Turn on the lock');
      if (result === 'success') {
        await settingsStore.getState().updateSettings({ biometricLock: true });
      }
      return result;
    },
    dispose: () => disposers.forEach((dispose) => dispose()),
  }));
  return store;
}
