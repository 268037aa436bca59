import type { HostRepository } from '../services/session/HostRepository';
import type { SecretStorage } from '../types/dependencies';
import type { PersistedStores } from './createPersistedStores';

export function createHostRepository(
  { hostStore, keyStore, settingsStore }: PersistedStores,
  secretStorage: SecretStorage,
): HostRepository {
  return {
    getHost(hostId) {
      const host = hostStore.getState().hosts.find(({ id }) => id === hostId);
      if (!host) throw new Error(`No stored host has hostId ${hostId}`);
      return host;
    },
    async readCredential({ authMethod, passwordRef, keyId }) {
      if (authMethod === 'password') {
        const password = passwordRef && (await secretStorage.getSecret(passwordRef));
        return password ? { type: 'password', password } : undefined;
      }
      const key = keyStore.getState().keys.find(({ id }) => id === keyId);
      const privateKey = key && (await secretStorage.getSecret(key.privateKeyRef));
      return privateKey ? { type: 'key', privateKey } : undefined;
    },
    getKnownHostKey: (hostId) => hostStore.getState().knownHostKeys[hostId],
    setKnownHostKey: hostStore.getState().setKnownHostKey,
    recordConnection: hostStore.getState().recordConnection,
    getDeviceId: (hostId) => `${settingsStore.getState().deviceId}${hostId}`.replaceAll('-', ''),
  };
}
