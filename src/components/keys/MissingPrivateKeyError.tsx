import { useIsSecretMissing } from '../../hooks/useIsSecretMissing';
import { useStores } from '../../hooks/useStores';
import { FieldError } from '../common/FieldError';

/** Renders nothing while the keychain holds the private key. */
export function MissingPrivateKeyError({ keyId }: { keyId: string }) {
  const { keyStore } = useStores();
  if (!useIsSecretMissing(keyStore.getState().hasPrivateKey, keyId)) return null;
  return (
    <FieldError message="The private key is no longer in this device’s keychain. Import it again, or use a new key." />
  );
}
