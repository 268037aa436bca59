import { z } from 'zod/v4';

import { MAX_NAME_LENGTH } from '../../constants/limits';

export const optionalNameSchema = z
  .string()
  .trim()
  .refine(
    (name) => Array.from(name).length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );

export const nameSchema = optionalNameSchema.min(1, 'Enter a name.');
