// The terminal page bundles this module, and zod's full build needs `eval`, which its CSP forbids.
import * as z from 'zod/mini';

import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../constants/limits';
import { TERMINAL_THEME_NAMES } from './settings';

/** In UTF-16 code units. Its UTF-8 form stays below herdr's limit of 1 MiB for one input. */
export const MAX_PASTE_LENGTH = 100_000;

const MAX_CELL_COUNT = 2000;

const fontSizeSchema = z.int().check(z.gte(MIN_FONT_SIZE), z.lte(MAX_FONT_SIZE));
const cellCountSchema = z.int().check(z.gte(1), z.lte(MAX_CELL_COUNT));

const appMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('setAppearance'),
    theme: z.enum(TERMINAL_THEME_NAMES),
    fontSize: fontSizeSchema,
  }),
  // The page answers each with `outputParsed`.
  z.object({ type: z.literal('output'), base64: z.string() }),
  z.object({ type: z.literal('setHostScrolling'), isEnabled: z.boolean() }),
  // `key` is a value of `KeyboardEvent.key`.
  z.object({ type: z.literal('pressKey'), key: z.string(), shiftKey: z.boolean() }),
  z.object({ type: z.literal('setControlArmed'), isArmed: z.boolean() }),
  z.object({ type: z.literal('setInputFocused'), isFocused: z.boolean() }),
  z.object({ type: z.literal('paste'), text: z.string() }),
  z.object({ type: z.literal('clearSelection') }),
]);

const pageMessageSchema = z.discriminatedUnion('type', [
  // Sent once per page load. The page reports its size after the first `setAppearance`.
  z.object({ type: z.literal('loaded') }),
  z.object({ type: z.literal('resize'), columnCount: cellCountSchema, rowCount: cellCountSchema }),
  z.object({ type: z.literal('input'), data: z.string() }),
  z.object({ type: z.literal('outputParsed') }),
  z.object({ type: z.literal('scroll'), lineCount: z.int() }),
  z.object({ type: z.literal('pinch'), fontSize: fontSizeSchema }),
  z.object({ type: z.literal('controlDisarmed') }),
  z.object({ type: z.literal('inputFocusChanged'), isFocused: z.boolean() }),
  // `text` is empty if nothing is selected.
  z.object({ type: z.literal('selectionChanged'), text: z.string() }),
  z.object({ type: z.literal('copyRequested') }),
  z.object({ type: z.literal('pasteRefused') }),
]);

/** A message from the app to the terminal page. */
export type AppMessage = z.infer<typeof appMessageSchema>;

/** A message from the terminal page to the app. */
export type PageMessage = z.infer<typeof pageMessageSchema>;

function parseMessage<Message>(schema: z.ZodMiniType<Message>, json: string): Message | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Returns undefined unless `json` is a valid message. */
export function parseAppMessage(json: string): AppMessage | undefined {
  return parseMessage(appMessageSchema, json);
}

/** Returns undefined unless `json` is a valid message. */
export function parsePageMessage(json: string): PageMessage | undefined {
  return parseMessage(pageMessageSchema, json);
}
