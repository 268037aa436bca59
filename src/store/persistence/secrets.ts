import type { SecretStorage } from '../../types/dependencies';
import { StorageError } from './StorageError';

export interface SecretChange {
  secretRef: string;
  /** Undefined deletes the keychain item. */
  secret: string | undefined;
}

/** An item that cannot be read counts as missing, because storing it again repairs both. */
export async function hasSecret(storage: SecretStorage, secretRef: string): Promise<boolean> {
  return (await readSecret(storage, secretRef)) !== undefined;
}

/** Applies `changes` to the keychain and then calls `commit`. A failure reverts the changes. */
export async function commitWithSecrets(
  storage: SecretStorage,
  changes: SecretChange[],
  commit: () => Promise<void>,
): Promise<void> {
  const reversals: SecretChange[] = [];
  try {
    for (const { secretRef, secret } of changes) {
      const previousSecret = await readSecret(storage, secretRef);
      await writeSecret(storage, { secretRef, secret });
      reversals.push({ secretRef, secret: previousSecret });
    }
    await commit();
  } catch (error) {
    await Promise.allSettled(reversals.map((reversal) => writeSecret(storage, reversal)));
    throw error;
  }
}

function readSecret(storage: SecretStorage, secretRef: string): Promise<string | undefined> {
  return storage.getSecret(secretRef).catch(() => undefined);
}

async function writeSecret(storage: SecretStorage, { secretRef, secret }: SecretChange) {
  try {
    if (secret === undefined) await storage.deleteSecret(secretRef);
    else await storage.setSecret(secretRef, secret);
  } catch {
    throw new StorageError('keychainFailed', secretRef);
  }
}
