import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v4';

import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useBlockingTask } from '../../hooks/useBlockingTask';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStores } from '../../hooks/useStores';
import { optionalNameSchema } from '../../services/common/nameSchema';
import type { KeyPair } from '../../services/keys/KeyPair';
import { parsePrivateKey } from '../../services/keys/parsePrivateKey';
import { showSuccessMessage } from '../common/showMessage';
import { showStorageError } from '../storage/showStorageError';
import { getKeyErrorCode, KEY_ERROR_MESSAGES } from './keyErrorMessages';
import { useKeyInspection } from './useKeyInspection';

const formSchema = z.object({
  keyText: z.string().regex(/\S/, 'Paste a private key, or choose its file.'),
  passphrase: z.string(),
  name: optionalNameSchema,
});

type FormValues = z.infer<typeof formSchema>;

function getDefaultKeyName(comment = ''): string {
  return Array.from(comment.trim()).slice(0, MAX_NAME_LENGTH).join('') || 'Imported key';
}

export function useKeyImportForm() {
  const { keyStore } = useStores();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { keyText: '', passphrase: '', name: '' },
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const closeScreen = useDiscardGuard(isDirty, 'This key has not been imported.');
  const { errorCode, fingerprint, comment } = useKeyInspection(
    useWatch({ control: form.control, name: 'keyText' }),
  );
  const decryption = useBlockingTask();
  const isEncrypted = errorCode === 'passphraseRequired';

  async function parseKey({ keyText, passphrase }: FormValues): Promise<KeyPair | undefined> {
    try {
      if (!isEncrypted || passphrase === '') return await parsePrivateKey(keyText);
      return await decryption.runTask(() => parsePrivateKey(keyText, passphrase));
    } catch (error) {
      const code = getKeyErrorCode(error);
      const isPassphraseError = code === 'passphraseRequired' || code === 'wrongPassphrase';
      const message = KEY_ERROR_MESSAGES[code];
      if (isPassphraseError) form.setError('passphrase', { message }, { shouldFocus: true });
      else form.setError('keyText', { message });
      return undefined;
    }
  }

  async function importKey(values: FormValues) {
    const keyPair = await parseKey(values);
    if (!keyPair) return;
    const name = values.name || getDefaultKeyName(keyPair.comment);
    const { status, key } = await keyStore.getState().addKey(name, keyPair);
    if (status === 'duplicate') {
      form.setError('keyText', { message: `You already have this key, named “${key.name}”.` });
      return;
    }
    showSuccessMessage(`${key.name} ${status === 'restored' ? 'restored' : 'imported'}`);
    closeScreen();
  }

  const inspectionError = errorCode && !isEncrypted ? KEY_ERROR_MESSAGES[errorCode] : undefined;
  return {
    form,
    fingerprint,
    isEncrypted,
    isSubmitting,
    isDecrypting: decryption.isRunning,
    keyTextError: errors.keyText?.message ?? inspectionError,
    defaultName: getDefaultKeyName(comment),
    submitForm: form.handleSubmit((values) => importKey(values).catch(showStorageError)),
  };
}
