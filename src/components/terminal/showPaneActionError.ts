import { MultiplexerError } from '../../services/multiplexers/Multiplexer';
import { hasSshErrorCode, SshError } from '../../services/ssh/SshError';
import { showErrorMessage } from '../common/showMessage';

function describeCause(error: unknown): string {
  if (error instanceof MultiplexerError && error.code === 'directoryNotFound') {
    return 'The startup directory does not exist on the host. Change it in the host’s settings.';
  }
  if (error instanceof MultiplexerError && error.code === 'paneNotFound') {
    return 'The pane has closed.';
  }
  if (hasSshErrorCode(error, 'notStarted')) return 'Wait for the connection, then try again.';
  if (error instanceof SshError) {
    return 'The host did not answer. Check whether it worked before you try again.';
  }
  return 'The host refused it. Try again.';
}

/** Reports that creating, renaming or closing a pane failed. */
export function showPaneActionError(title: string, error: unknown): void {
  showErrorMessage(title, describeCause(error));
}
