import { StorageError } from '../../store/persistence/StorageError';
import { showErrorMessage } from '../common/showMessage';

/** Reports a failed write of a store. */
export function showStorageError(error: unknown): void {
  const isKeychainError = error instanceof StorageError && error.code === 'keychainFailed';
  showErrorMessage(
    'The change was not saved',
    isKeychainError
      ? 'The keychain refused it. Lock and unlock this device, then try again.'
      : 'Check that this device has free storage, then try again.',
  );
}
