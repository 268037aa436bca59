import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../../constants/limits';

/** Pasted line breaks, tabs and byte order marks count as spaces. */
export const paneTitleSchema = z
  .string()
  .overwrite((title) => title.replace(/[\s\p{Cc}]+/gu, ' ').trim())
  .min(1, 'Enter a name.')
  .refine(
    (title) => Array.from(title).length <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters.`,
  );
