import { useController } from 'react-hook-form';

import { FormTextField } from '../forms/FormTextField';
import { SegmentedControl } from '../forms/SegmentedControl';
import { KeyPicker } from '../keys/KeyPicker';
import type { HostForm, PasswordStatus } from './useHostForm';

const AUTH_METHOD_OPTIONS = [
  { value: 'key', label: 'Key' },
  { value: 'password', label: 'Password' },
] as const;

const PASSWORD_HINTS: Record<PasswordStatus, string> = {
  none: 'Kept in this device’s keychain.',
  stored: 'Leave this empty to keep the saved password.',
  missing: 'The saved password is no longer in this device’s keychain. Enter it again.',
};

interface CredentialFieldsProps {
  form: HostForm;
  passwordStatus: PasswordStatus;
}

export function CredentialFields({ form, passwordStatus }: CredentialFieldsProps) {
  const { control } = form;
  const authMethod = useController({ control, name: 'authMethod' });
  const keyId = useController({ control, name: 'keyId' });
  const password = useController({ control, name: 'password' }).fieldState;

  return (
    <>
      <SegmentedControl
        label="Sign in with"
        options={AUTH_METHOD_OPTIONS}
        value={authMethod.field.value}
        onChange={authMethod.field.onChange}
      />
      {authMethod.field.value === 'key' ? (
        <KeyPicker
          selectedKeyId={keyId.field.value}
          error={keyId.fieldState.error?.message}
          onSelect={keyId.field.onChange}
        />
      ) : (
        <FormTextField
          control={control}
          name="password"
          label="Password"
          placeholder={passwordStatus === 'stored' ? '••••••••' : undefined}
          hint={PASSWORD_HINTS[passwordStatus]}
          isInvalid={password.invalid || (passwordStatus === 'missing' && !password.isDirty)}
          secureTextEntry
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('startDir')}
        />
      )}
    </>
  );
}
