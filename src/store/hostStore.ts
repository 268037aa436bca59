import { z } from 'zod/v4';

import type { TaskQueue } from '../services/common/createTaskQueue';
import type { Host, KnownHostKey, MultiplexerKind } from '../types/host';
import type { HostInput } from '../types/hostInput';
import { createPersistedStore, type PersistedStore } from './persistence/createPersistedStore';
import { hostSchema, knownHostKeySchema } from './persistence/schemas';
import { commitWithSecrets, hasSecret, type SecretChange } from './persistence/secrets';
import type { StoreDependencies } from './persistence/StoreDependencies';

interface HostData {
  hosts: Host[];
  /** Indexed by host id. */
  knownHostKeys: Record<string, KnownHostKey>;
}

/** An action that fails to write rejects with a `StorageError` and changes nothing. */
interface HostActions {
  /** Adds a host, or edits the one with `hostId`. Its known host key stays, whatever the address. */
  saveHost(input: HostInput, hostId?: string): Promise<Host>;
  /** Also deletes the host's known host key and password. */
  deleteHost(hostId: string): Promise<void>;
  hasPassword(hostId: string): Promise<boolean>;
  setKnownHostKey(knownHostKey: KnownHostKey): Promise<void>;
  /** Also stops watching the host, since only a trusted host can be watched. */
  deleteKnownHostKey(hostId: string): Promise<void>;
  recordConnection(hostId: string, detected: MultiplexerKind[]): Promise<void>;
  setHostWatched(hostId: string, isWatched: boolean): Promise<void>;
}

export type HostStore = PersistedStore<HostData, HostActions>;

const hostDataSchema = z.object({
  hosts: z.array(hostSchema),
  knownHostKeys: z.record(z.string(), knownHostKeySchema),
});

export function createHostStore(
  { createUuid, keyValueStorage, secretStorage }: StoreDependencies,
  enqueue: TaskQueue,
  hasKey: (keyId: string) => boolean,
): HostStore {
  const options = {
    storage: keyValueStorage,
    name: 'beckon.hosts',
    version: 1,
    schema: hostDataSchema,
    defaults: { hosts: [], knownHostKeys: {} },
  };

  return createPersistedStore<HostData, HostActions>(options, ({ getState, commit }) => {
    function findHost(hostId: string | undefined): Host | undefined {
      return getState().hosts.find((host) => host.id === hostId);
    }

    function patchHosts(hostId: string, changes: Partial<Host>): Host[] {
      return getState().hosts.map((host) => (host.id === hostId ? { ...host, ...changes } : host));
    }

    function omitKnownHostKey(hostId: string): HostData['knownHostKeys'] {
      const entries = Object.entries(getState().knownHostKeys);
      return Object.fromEntries(entries.filter(([id]) => id !== hostId));
    }

    function isTrusted(hostId: string): boolean {
      return hostId in getState().knownHostKeys;
    }

    /** A new password gets a new reference, so observers of the host see the change. */
    function resolveCredential({ authMethod, keyId, password }: HostInput, previous?: Host) {
      if (authMethod === 'key') {
        if (!keyId || !hasKey(keyId)) throw new RangeError(`keyId ${keyId} names no stored key`);
        return { keyId, passwordRef: undefined };
      }
      const passwordRef = password ? `password.${createUuid()}` : previous?.passwordRef;
      if (!passwordRef) throw new RangeError('password is required when none is stored');
      return { keyId: undefined, passwordRef };
    }

    async function saveHost(input: HostInput, hostId?: string): Promise<Host> {
      const previous = findHost(hostId);
      const id = previous?.id ?? createUuid();
      const { name, hostname, port, username, authMethod, startDir } = input;
      const host: Host = {
        ...(previous ?? { id, detected: [], createdAt: new Date().toISOString() }),
        ...{ name, hostname, port, username, authMethod, startDir },
        ...resolveCredential(input, previous),
        isWatched: isTrusted(id) && (input.isWatched ?? previous?.isWatched ?? false),
      };
      const hosts = previous ? patchHosts(id, host) : [...getState().hosts, host];
      const changes = listPasswordChanges(previous?.passwordRef, host.passwordRef, input.password);
      await commitWithSecrets(secretStorage, changes, () => commit({ hosts }));
      return host;
    }

    function deleteHost(hostId: string): Promise<void> {
      const changes = listPasswordChanges(findHost(hostId)?.passwordRef);
      const hosts = getState().hosts.filter((host) => host.id !== hostId);
      return commitWithSecrets(secretStorage, changes, () =>
        commit({ hosts, knownHostKeys: omitKnownHostKey(hostId) }),
      );
    }

    async function setKnownHostKey(knownHostKey: KnownHostKey): Promise<void> {
      const { hostId } = knownHostKey;
      if (!findHost(hostId)) throw new RangeError(`hostId ${hostId} names no stored host`);
      await commit({ knownHostKeys: { ...getState().knownHostKeys, [hostId]: knownHostKey } });
    }

    function deleteKnownHostKey(hostId: string): Promise<void> {
      const hosts = patchHosts(hostId, { isWatched: false });
      return commit({ hosts, knownHostKeys: omitKnownHostKey(hostId) });
    }

    function recordConnection(hostId: string, detected: MultiplexerKind[]): Promise<void> {
      const lastConnectedAt = new Date().toISOString();
      return commit({ hosts: patchHosts(hostId, { detected, lastConnectedAt }) });
    }

    function setHostWatched(hostId: string, isWatched: boolean): Promise<void> {
      return commit({ hosts: patchHosts(hostId, { isWatched: isWatched && isTrusted(hostId) }) });
    }

    return {
      saveHost: (input, hostId) => enqueue(() => saveHost(input, hostId)),
      deleteHost: (hostId) => enqueue(() => deleteHost(hostId)),
      setKnownHostKey: (knownHostKey) => enqueue(() => setKnownHostKey(knownHostKey)),
      deleteKnownHostKey: (hostId) => enqueue(() => deleteKnownHostKey(hostId)),
      recordConnection: (hostId, detected) => enqueue(() => recordConnection(hostId, detected)),
      setHostWatched: (hostId, isWatched) => enqueue(() => setHostWatched(hostId, isWatched)),
      async hasPassword(hostId) {
        const passwordRef = findHost(hostId)?.passwordRef;
        return passwordRef !== undefined && hasSecret(secretStorage, passwordRef);
      },
    };
  });
}

function listPasswordChanges(oldRef?: string, newRef?: string, password?: string): SecretChange[] {
  if (newRef === oldRef) return [];
  return [
    ...(newRef ? [{ secretRef: newRef, secret: password }] : []),
    ...(oldRef ? [{ secretRef: oldRef, secret: undefined }] : []),
  ];
}
