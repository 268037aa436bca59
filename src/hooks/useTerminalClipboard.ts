import { showErrorMessage, showSuccessMessage } from '../components/common/showMessage';
import type { TerminalController } from '../services/terminal/TerminalController';
import { useDependencies } from './useDependencies';

/** Moves text between the device's clipboard and a terminal. Neither function rejects. */
export function useTerminalClipboard(controller: TerminalController) {
  const { clipboard } = useDependencies();

  async function copySelection(): Promise<void> {
    const { selectedText } = controller.store.getState();
    if (selectedText === '') return;
    try {
      await clipboard.setText(selectedText);
      controller.clearSelection();
      showSuccessMessage('Copied');
    } catch {
      showErrorMessage('The text was not copied', 'The clipboard refused it. Try again.');
    }
  }

  async function pasteText(): Promise<void> {
    // iOS reports a refused paste permission as an empty clipboard too.
    const text = await clipboard.getText().catch(() => '');
    if (text === '') {
      showErrorMessage('Nothing to paste', 'Copy some text, and allow Beckon to paste it.');
      return;
    }
    controller.paste(text);
    controller.setInputFocused(true);
  }

  return { copySelection, pasteText };
}
