import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v4';

import { nameSchema } from '../../services/common/nameSchema';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Dialog } from '../common/Dialog';
import { FormTextField } from '../forms/FormTextField';
import { showPaneActionError } from './showPaneActionError';

const formSchema = z.object({ title: nameSchema });

interface RenamePaneProps {
  initialTitle: string;
  /** A rejection keeps the dialog open with the typed name. */
  onRename(title: string): Promise<void>;
  onClose(): void;
}

export function RenamePaneDialog(props: RenamePaneProps) {
  return (
    <Dialog title="Rename pane" onClose={props.onClose}>
      <RenamePaneForm {...props} />
    </Dialog>
  );
}

function RenamePaneForm({ initialTitle, onRename, onClose }: RenamePaneProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: initialTitle },
  });
  const submitForm = handleSubmit(({ title }) =>
    onRename(title).then(onClose, (error) =>
      showPaneActionError('Could not rename the pane', error),
    ),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Pane name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
      />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Rename" isBusy={formState.isSubmitting} onPress={() => void submitForm()} />
      </ButtonRow>
    </>
  );
}
