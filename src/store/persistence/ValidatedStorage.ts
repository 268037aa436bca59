import { z } from 'zod/v4';
import type { PersistStorage, StorageValue } from 'zustand/middleware';

import { createTaskQueue } from '../../services/common/createTaskQueue';
import { parseJson } from '../../services/common/parseJson';
import type { KeyValueStorage } from '../../types/dependencies';
import { StorageError } from './StorageError';

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });

/**
 * The storage of one store. It refuses to write until it has read the stored item successfully,
 * so defaults never replace data that is unreadable or comes from a newer version of the app.
 */
export class ValidatedStorage<Data> implements PersistStorage<Data, Promise<void>> {
  private readonly enqueueWrite = createTaskQueue();
  /** Undefined until a read succeeds; null if no item is stored. */
  private storedText: string | null | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly schema: z.ZodType<Data>,
    private readonly version: number,
  ) {}

  async getItem(name: string): Promise<StorageValue<Data> | null> {
    const text = await this.readText(name);
    const value = text === null ? null : this.parseText(name, text);
    this.storedText = text;
    return value;
  }

  setItem(name: string, value: StorageValue<Data>): Promise<void> {
    return this.enqueueWrite(async () => {
      if (this.storedText === undefined) throw new StorageError('notLoaded', name);
      // Parsing orders the fields, drops the actions and refuses data that could not be loaded.
      const state = this.schema.safeParse(value.state);
      if (!state.success) throw new StorageError('invalidData', name);
      const text = JSON.stringify({ state: state.data, version: value.version });
      if (text === this.storedText) return;
      await guardWrite(name, this.storage.setItem(name, text));
      this.storedText = text;
    });
  }

  /** Keeps a copy of the item under `<name>.backup.<timestamp>`. */
  async removeItem(name: string): Promise<void> {
    const text = await this.readText(name);
    if (text === null) return;
    await guardWrite(name, this.storage.setItem(`${name}.backup.${Date.now()}`, text));
    await guardWrite(name, this.storage.removeItem(name));
  }

  private async readText(name: string): Promise<string | null> {
    try {
      return await this.storage.getItem(name);
    } catch {
      throw new StorageError('readFailed', name);
    }
  }

  private parseText(name: string, text: string): StorageValue<Data> {
    const envelope = envelopeSchema.safeParse(parseJson(text)).data;
    if (envelope && envelope.version > this.version) throw new StorageError('newerVersion', name);
    const state = this.schema.safeParse(envelope?.state);
    if (envelope?.version !== this.version || !state.success) {
      throw new StorageError('invalidData', name);
    }
    return { state: state.data, version: this.version };
  }
}

async function guardWrite(name: string, write: Promise<void>): Promise<void> {
  try {
    await write;
  } catch {
    throw new StorageError('writeFailed', name);
  }
}
