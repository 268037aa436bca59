import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecretStorage } from '../types/dependencies';

/** Keeps secrets out of iCloud Keychain and out of backups that restore to another device. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secretStorage: SecretStorage = {
  getSecret: async (name) => (await getItemAsync(name, OPTIONS)) ?? undefined,
  setSecret: (name, secret) => setItemAsync(name, secret, OPTIONS),
  deleteSecret: (name) => deleteItemAsync(name, OPTIONS),
};
