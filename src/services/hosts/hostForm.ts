import { z } from 'zod/v4';

import type { Host, SshKey } from '../../types/host';
import type { HostInput } from '../../types/hostInput';
import { nameSchema } from '../common/nameSchema';
import { hasProxyOption } from './parseSshAddress';

const DEFAULT_PORT = 22;
const MAX_PORT = 65_535;
const MAX_HOSTNAME_LENGTH = 253;
const MAX_USERNAME_LENGTH = 256;
const MAX_PASSWORD_LENGTH = 1_024;
const MAX_PATH_LENGTH = 1_024;

const DOMAIN_LABEL_PATTERN = /^[\p{L}\p{N}_][\p{L}\p{M}\p{N}_-]*$/u;
const SINGLE_LINE_PATTERN = /^\P{Cc}*$/u;

function isValidHostname(hostname: string): boolean {
  if (hostname.length > MAX_HOSTNAME_LENGTH) return false;
  // A link-local IPv6 address ends with a zone, as in fe80::1%en0.
  if (hostname.includes(':')) return z.regexes.ipv6.test(hostname.replace(/%\w+$/, ''));
  if (/^[\d.]+$/.test(hostname)) return z.regexes.ipv4.test(hostname);
  const labels = hostname.replace(/\.$/, '').split('.');
  return labels.every((label) => DOMAIN_LABEL_PATTERN.test(label));
}

function isValidPort(port: string): boolean {
  return port === '' || (/^\d+$/.test(port) && Number(port) >= 1 && Number(port) <= MAX_PORT);
}

const fieldsSchema = z.object({
  name: nameSchema,
  hostname: z
    .string()
    .trim()
    .min(1, 'Enter a hostname or IP address.')
    .refine(
      (hostname) => !hasProxyOption(hostname),
      'Beckon cannot use a jump host. Enter an address that this device reaches directly.',
    )
    .refine(isValidHostname, 'Enter an address such as studio.local or 192.168.1.20.'),
  port: z.string().trim().refine(isValidPort, `Enter a port from 1 to ${MAX_PORT}.`),
  username: z
    .string()
    .trim()
    .min(1, 'Enter a username.')
    .max(MAX_USERNAME_LENGTH, 'This username is too long.')
    .regex(SINGLE_LINE_PATTERN, 'Enter the username on one line.'),
  authMethod: z.enum(['key', 'password']),
  keyId: z.string(),
  // Not trimmed, since a space is a valid part of a password.
  password: z.string().max(MAX_PASSWORD_LENGTH, 'This password is too long.'),
  startDir: z
    .string()
    .trim()
    .max(MAX_PATH_LENGTH, 'This path is too long.')
    .regex(SINGLE_LINE_PATTERN, 'Enter the path on one line.'),
  isWatched: z.boolean(),
});

export type HostFormValues = z.input<typeof fieldsSchema>;

/** The password may stay empty only if the keychain holds one for the host. */
export function createHostFormSchema(hasStoredPassword: boolean) {
  return fieldsSchema
    .refine(({ authMethod, keyId }) => authMethod !== 'key' || keyId !== '', {
      path: ['keyId'],
      message: 'Choose a key, or generate one.',
    })
    .refine(({ authMethod, password }) => authMethod === 'key' || hasStoredPassword || password, {
      path: ['password'],
      message: 'Enter the password.',
    })
    .transform((values): HostInput => ({
      ...values,
      port: Number(values.port || DEFAULT_PORT),
      startDir: values.startDir || undefined,
    }));
}

/** A new host starts with the first key; a saved host never changes its key unasked. */
export function createHostFormValues(host: Host | undefined, keys: SshKey[]): HostFormValues {
  const selectedKey = host?.keyId ? keys.find((key) => key.id === host.keyId) : keys[0];
  return {
    name: host?.name ?? '',
    hostname: host?.hostname ?? '',
    port: String(host?.port ?? DEFAULT_PORT),
    username: host?.username ?? '',
    authMethod: host?.authMethod ?? 'key',
    keyId: selectedKey?.id ?? '',
    password: '',
    startDir: host?.startDir ?? '',
    isWatched: host?.isWatched ?? false,
  };
}
