import { AppError } from '@/domain/errors';

/** The version of every stored key and value. A change needs a migration; see docs/data.md. */
const KEY_PREFIX = 'vanledger/v1/';

/** The part of AsyncStorage that the app uses. `multiSet` is absent: it is not atomic on iOS. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The keys under one prefix. Every failure is thrown as a `storageFailed` error. */
export class ScopedStorage {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;
  private isClosed = false;

  constructor(storage: KeyValueStorage, scope: string) {
    this.storage = storage;
    this.prefix = `${KEY_PREFIX}${scope}/`;
  }

  readValue(key: string): Promise<string | null> {
    return this.runRequest('read', () => this.storage.getItem(this.prefix + key));
  }

  async readValues(keys: readonly string[]): Promise<Map<string, string | null>> {
    if (keys.length === 0) return new Map();
    const entries = await this.runRequest('read', () =>
      this.storage.multiGet(keys.map((key) => this.prefix + key)),
    );
    return new Map(entries.map(([key, value]) => [key.slice(this.prefix.length), value]));
  }

  async listKeys(keyPrefix = ''): Promise<string[]> {
    const allKeys = await this.runRequest('list', () => this.storage.getAllKeys());
    return allKeys
      .filter((key) => key.startsWith(this.prefix + keyPrefix))
      .map((key) => key.slice(this.prefix.length))
      .sort();
  }

  writeValue(key: string, value: string): Promise<void> {
    return this.runRequest('write', () => this.storage.setItem(this.prefix + key, value));
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.runRequest('remove', () =>
      this.storage.multiRemove(keys.map((key) => this.prefix + key)),
    );
  }

  /** Refuses later requests, so that a sync that outlives its session cannot write stale data. */
  close(): void {
    this.isClosed = true;
  }

  private async runRequest<Result>(
    action: string,
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    try {
      if (this.isClosed) throw new Error('Storage scope is closed');
      return await sendRequest();
    } catch (cause) {
      throw new AppError(
        'storageFailed',
        `Storage request failed: action=${action}, prefix=${this.prefix}`,
        { cause },
      );
    }
  }
}
