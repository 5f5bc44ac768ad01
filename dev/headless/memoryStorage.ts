import type { KeyValueStorage } from '@/lib/storage';

/** Android's AsyncStorage cannot read a value above about 2 MB. */
const MAX_VALUE_BYTE_COUNT = 2_000_000;

/** Stands in for AsyncStorage outside a device. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (Buffer.byteLength(value) > MAX_VALUE_BYTE_COUNT)
      throw new Error(`Value is too large: key=${key}`);
    this.values.set(key, value);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }
}
