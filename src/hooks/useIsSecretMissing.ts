import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * Returns whether the keychain lacks the secret of the host or key with `ownerId`, as it does after
 * a backup is restored on another device. Checks again whenever the screen gains focus.
 */
export function useIsSecretMissing(
  hasSecret: (ownerId: string) => Promise<boolean>,
  ownerId: string | undefined,
): boolean {
  const [missingOwnerId, setMissingOwnerId] = useState<string>();

  useFocusEffect(
    useCallback(() => {
      if (!ownerId) return;
      void hasSecret(ownerId).then((isStored) => setMissingOwnerId(isStored ? undefined : ownerId));
    }, [hasSecret, ownerId]),
  );

  return ownerId !== undefined && missingOwnerId === ownerId;
}
