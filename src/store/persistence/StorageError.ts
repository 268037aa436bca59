export type StorageErrorCode =
  'readFailed' | 'invalidData' | 'newerVersion' | 'notLoaded' | 'writeFailed' | 'keychainFailed';

/** Has no `cause`, because the error of a native module may quote the value that it was given. */
export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    itemName: string,
  ) {
    super(`Storage operation on item "${itemName}" failed with code ${code}`);
    this.name = 'StorageError';
  }
}
