import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useIsSecretMissing } from '../../hooks/useIsSecretMissing';
import { useStores } from '../../hooks/useStores';
import {
  createHostFormSchema,
  createHostFormValues,
  type HostFormValues,
} from '../../services/hosts/hostForm';
import { parseSshAddress } from '../../services/hosts/parseSshAddress';
import type { Host } from '../../types/host';
import type { HostInput } from '../../types/hostInput';

export type HostForm = UseFormReturn<HostFormValues, unknown, HostInput>;
export type PasswordStatus = 'none' | 'stored' | 'missing';

export function useHostForm(host: Host | undefined) {
  const { hostStore, keyStore } = useStores();
  const passwordOwnerId = host?.passwordRef && host.id;
  const isPasswordMissing = useIsSecretMissing(hostStore.getState().hasPassword, passwordOwnerId);
  let passwordStatus: PasswordStatus = 'none';
  if (passwordOwnerId) passwordStatus = isPasswordMissing ? 'missing' : 'stored';

  const form: HostForm = useForm({
    resolver: zodResolver(createHostFormSchema(passwordStatus === 'stored')),
    defaultValues: createHostFormValues(host, keyStore.getState().keys),
  });
  return { form, passwordStatus };
}

/** Moves the username and port of an address in the hostname field to their own fields. */
export function splitHostnameField(form: HostForm): void {
  const address = parseSshAddress(form.getValues('hostname'));
  for (const name of ['hostname', 'username', 'port'] as const) {
    const value = address?.[name];
    if (value === undefined || value === form.getValues(name)) continue;
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }
}
