import { MAX_KEY_FILE_BYTES } from '../../constants/limits';
import { useDependencies } from '../../hooks/useDependencies';
import { useStores } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { KEY_ERROR_MESSAGES } from './keyErrorMessages';

interface KeySourceButtonsProps {
  onText(keyText: string): void;
  onError(message: string): void;
}

export function KeySourceButtons({ onText, onError }: KeySourceButtonsProps) {
  const { clipboard, filePicker } = useDependencies();
  const { runSystemPrompt } = useStores().lockStore.getState();

  async function pasteKey() {
    const text = await clipboard.getText().catch(() => '');
    if (text === '') onError('There is no text to paste. Copy the private key first.');
    else if (text.length > MAX_KEY_FILE_BYTES) onError(KEY_ERROR_MESSAGES.tooLarge);
    else onText(text);
  }

  async function pickKeyFile() {
    const result = await runSystemPrompt(() => filePicker.pickKeyFile()).catch(() => undefined);
    if (!result) onError('The file could not be read. Save it to this device and choose it again.');
    else if (result.status === 'tooLarge') onError(KEY_ERROR_MESSAGES.tooLarge);
    else if (result.status === 'cancelled') return;
    else if (result.value === '') onError('This file is empty. Choose another one.');
    else onText(result.value);
  }

  return (
    <ButtonRow>
      <Button variant="secondary" icon="clipboard" label="Paste" onPress={pasteKey} />
      <Button variant="secondary" icon="file" label="Choose file" onPress={pickKeyFile} />
    </ButtonRow>
  );
}
