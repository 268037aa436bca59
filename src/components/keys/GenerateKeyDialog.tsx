import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v4';

import { useStores } from '../../hooks/useStores';
import { nameSchema } from '../../services/common/nameSchema';
import { generateKeyPair } from '../../services/keys/generateKeyPair';
import type { SshKey } from '../../types/host';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Dialog } from '../common/Dialog';
import { FormTextField } from '../forms/FormTextField';
import { showStorageError } from '../storage/showStorageError';

const formSchema = z.object({ name: nameSchema });

interface GenerateKeyDialogProps {
  onGenerated?(key: SshKey): void;
  onClose(): void;
}

export function GenerateKeyDialog({ onGenerated, onClose }: GenerateKeyDialogProps) {
  const { keyStore } = useStores();

  async function generateKey(name: string) {
    const { key } = await keyStore.getState().addKey(name, generateKeyPair(name));
    onGenerated?.(key);
    onClose();
  }

  return (
    <Dialog
      title="Generate a key"
      message="Creates an Ed25519 key pair. The private key never leaves this device."
      onClose={onClose}
    >
      <KeyNameForm
        onSubmit={(name) => generateKey(name).catch(showStorageError)}
        onCancel={onClose}
      />
    </Dialog>
  );
}

interface KeyNameFormProps {
  onSubmit(name: string): Promise<void>;
  onCancel(): void;
}

function KeyNameForm({ onSubmit, onCancel }: KeyNameFormProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const { isSubmitting } = formState;
  const submitForm = handleSubmit(({ name }) => onSubmit(name));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Key name"
        placeholder="e.g. phone"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={isSubmitting ? undefined : () => submitForm()}
      />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
        <Button
          label="Generate"
          accessibilityLabel="Generate key"
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      </ButtonRow>
    </>
  );
}
