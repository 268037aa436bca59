import { z } from 'zod/v4';

import { clampFontSize } from '../services/terminal/clampFontSize';
import type { Settings } from '../types/settings';
import { createPersistedStore, type PersistedStore } from './persistence/createPersistedStore';
import { settingsSchema } from './persistence/schemas';
import type { StoreDependencies } from './persistence/StoreDependencies';

interface SettingsData {
  settings: Settings;
  /** Tells this installation apart from other devices that connect to the same host. */
  deviceId: string;
}

interface SettingsActions {
  /**
   * Applies at once, with `fontSize` rounded and clamped. A failed write restores the stored
   * settings and rejects with a `StorageError`.
   */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = PersistedStore<SettingsData, SettingsActions>;

const DEFAULT_SETTINGS: Settings = {
  theme: 'dark',
  fontSize: 14,
  keepAwake: true,
  biometricLock: false,
};

export function createSettingsStore(dependencies: StoreDependencies): SettingsStore {
  const options = {
    storage: dependencies.keyValueStorage,
    name: 'beckon.settings',
    version: 1,
    schema: z.object({ settings: settingsSchema, deviceId: z.string() }),
    defaults: { settings: DEFAULT_SETTINGS, deviceId: dependencies.createUuid() },
  };

  return createPersistedStore<SettingsData, SettingsActions>(options, ({ getState, update }) => {
    let storedSettings: Settings | undefined;

    return {
      async updateSettings(changes) {
        storedSettings ??= getState().settings;
        const settings = { ...getState().settings, ...changes };
        settings.fontSize = clampFontSize(settings.fontSize);
        try {
          await update({ settings });
          storedSettings = settings;
        } catch (error) {
          // A later call writes every setting again, so only the last call has to roll back.
          if (getState().settings === settings) await update({ settings: storedSettings });
          throw error;
        }
      },
    };
  });
}
