import { useStore } from 'zustand';

import { FormScreen } from '../components/forms/FormScreen';
import { FormTextField } from '../components/forms/FormTextField';
import { AddressFields } from '../components/hosts/AddressFields';
import { CredentialFields } from '../components/hosts/CredentialFields';
import { TrustedHostSection } from '../components/hosts/TrustedHostSection';
import { splitHostnameField, useHostForm } from '../components/hosts/useHostForm';
import { showStorageError } from '../components/storage/showStorageError';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useStores } from '../hooks/useStores';
import type { StackScreenProps } from '../navigation/routes';
import type { HostInput } from '../types/hostInput';

export function HostEditorScreen({ route }: StackScreenProps<'HostEditor'>) {
  const { hostId } = route.params;
  const { hostStore } = useStores();
  const host = useStore(hostStore, (state) => state.hosts.find(({ id }) => id === hostId));
  const knownHostKey = useStore(hostStore, (state) => host && state.knownHostKeys[host.id]);
  const { form, passwordStatus } = useHostForm(host);
  const { control } = form;
  const { isDirty, isSubmitting } = form.formState;
  const closeScreen = useDiscardGuard(
    isDirty,
    host ? `Your changes to ${host.name} have not been saved.` : 'This host has not been saved.',
  );

  async function saveHost(input: HostInput) {
    await hostStore.getState().saveHost(input, hostId);
    closeScreen();
  }

  async function submitForm() {
    if (isSubmitting) return;
    // A tap on Save does not take the focus from the hostname field.
    splitHostnameField(form);
    await form.handleSubmit((input) => saveHost(input).catch(showStorageError))();
  }

  function focusAfterUsername() {
    form.setFocus(form.getValues('authMethod') === 'password' ? 'password' : 'startDir');
  }

  return (
    <FormScreen
      title={host ? 'Edit host' : 'New host'}
      submitLabel="Save"
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="e.g. Workstation"
        autoCapitalize="sentences"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('hostname')}
      />
      <AddressFields form={form} />
      <FormTextField
        control={control}
        name="username"
        label="Username"
        keyboardType="ascii-capable"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={focusAfterUsername}
      />
      <CredentialFields form={form} passwordStatus={passwordStatus} />
      <FormTextField
        control={control}
        name="startDir"
        label="Startup directory (optional)"
        placeholder="~/projects"
        returnKeyType="done"
      />
      {host && knownHostKey && (
        <TrustedHostSection form={form} host={host} knownHostKey={knownHostKey} />
      )}
    </FormScreen>
  );
}
