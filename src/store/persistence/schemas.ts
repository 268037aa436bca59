import { z } from 'zod/v4';

import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../constants/limits';
import { MULTIPLEXER_KINDS, type Host, type KnownHostKey, type SshKey } from '../../types/host';
import { TERMINAL_THEME_NAMES, type Settings } from '../../types/settings';

// These describe the stored format. An incompatible change needs a new version and a migration.

export const hostSchema: z.ZodType<Host> = z.object({
  id: z.string(),
  name: z.string(),
  hostname: z.string(),
  port: z.int(),
  username: z.string(),
  authMethod: z.enum(['key', 'password']),
  keyId: z.string().optional(),
  passwordRef: z.string().optional(),
  startDir: z.string().optional(),
  lastConnectedAt: z.iso.datetime().optional(),
  detected: z.array(z.enum(MULTIPLEXER_KINDS)),
  isWatched: z.boolean(),
  createdAt: z.iso.datetime(),
});

export const knownHostKeySchema: z.ZodType<KnownHostKey> = z.object({
  hostId: z.string(),
  keyType: z.string(),
  fingerprintSha256: z.string(),
  firstSeenAt: z.iso.datetime(),
});

export const sshKeySchema: z.ZodType<SshKey> = z.object({
  id: z.string(),
  name: z.string(),
  type: z.literal('ed25519'),
  publicKey: z.string(),
  privateKeyRef: z.string(),
  fingerprint: z.string(),
  createdAt: z.iso.datetime(),
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  theme: z.enum(TERMINAL_THEME_NAMES),
  fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE),
  keepAwake: z.boolean(),
  biometricLock: z.boolean(),
});
