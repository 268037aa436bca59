// Transcript records are untrusted and change between releases, so a field of another type reads
// as empty instead of invalidating its record.

export type JsonObject = Record<string, unknown>;

export function readObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

export function readString(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

export function readArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function readObjects(value: unknown): JsonObject[] {
  return readArray(value).map(readObject);
}

/** Reads content that is either a string or a list of blocks, of which some have a `text`. */
export function readContentText(content: unknown): string {
  if (typeof content === 'string') return content;
  const texts = readObjects(content).map((block) => readString(block.text));
  return texts.filter(Boolean).join('\n');
}
