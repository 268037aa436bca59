import { z } from 'zod';

const countSchema = z.int().min(1).max(65_535);
const inputMessageSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('terminal.input'), bytes: z.base64() }),
  z.strictObject({ type: z.literal('terminal.resize'), cols: countSchema, rows: countSchema }),
  z.strictObject({
    type: z.literal('terminal.scroll'),
    direction: z.enum(['up', 'down']),
    lines: countSchema,
    column: z.int().min(0).optional(),
    row: z.int().min(0).optional(),
  }),
  z.strictObject({ type: z.literal('terminal.release') }),
]);

/** Parses an input line of `terminal session control`. Throws on an undocumented type or field. */
export function parseTerminalInput(line: string) {
  return inputMessageSchema.parse(JSON.parse(line));
}
