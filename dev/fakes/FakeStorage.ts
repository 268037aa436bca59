import type { KeyValueStorage, SecretStorage } from '../../src/types/dependencies';

/** The subset of `Map` that holds a storage's items. */
export interface StorageBackend {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): Iterable<string>;
}

/** Serves as either storage of the app. Tests inspect `items` and switch failures on and off. */
export class FakeStorage implements KeyValueStorage, SecretStorage {
  shouldFailReads = false;
  shouldFailWrites = false;
  readonly items: StorageBackend;

  constructor(items: StorageBackend = new Map()) {
    this.items = items;
  }

  getSecret = async (key: string): Promise<string | undefined> => {
    if (this.shouldFailReads) throw new Error(`Simulated read failure for key ${key}`);
    return this.items.get(key);
  };

  getItem = async (key: string): Promise<string | null> => (await this.getSecret(key)) ?? null;

  setItem = async (key: string, value: string): Promise<void> => {
    this.assertWritable(key);
    this.items.set(key, value);
  };

  removeItem = async (key: string): Promise<void> => {
    this.assertWritable(key);
    this.items.delete(key);
  };

  setSecret = this.setItem;
  deleteSecret = this.removeItem;

  listValues(): string[] {
    return Array.from(this.items.keys()).flatMap((key) => this.items.get(key) ?? []);
  }

  private assertWritable(key: string): void {
    if (this.shouldFailWrites) throw new Error(`Simulated write failure for key ${key}`);
  }
}
