import { useDependencies } from '../../hooks/useDependencies';
import type { SshKey } from '../../types/host';
import { showErrorMessage, showSuccessMessage } from '../common/showMessage';

export function useCopyPublicKey(): (key: SshKey) => Promise<void> {
  const { clipboard } = useDependencies();
  return async (key) => {
    try {
      await clipboard.setText(key.publicKey);
      showSuccessMessage('Public key copied', 'Add it to ~/.ssh/authorized_keys on the host.');
    } catch {
      showErrorMessage('The key was not copied', 'The clipboard is not available. Try again.');
    }
  };
}
