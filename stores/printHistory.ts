import { parseJson } from '@/domain/json';
import { ScopedStorage, type KeyValueStorage } from '@/lib/storage';

const STORAGE_KEY = 'printHistory';
/** 50 receipts a day for the 60 days of records that a handheld keeps. */
export const MAX_PRINT_HISTORY_LENGTH = 3_000;

/** The documents that this device has printed. It outlives a sign-out. */
export class PrintHistory {
  private readonly storage: ScopedStorage;

  constructor(storage: KeyValueStorage) {
    this.storage = new ScopedStorage(storage, 'device');
  }

  async hasDocument(documentKey: string): Promise<boolean> {
    return (await this.readKeys()).includes(documentKey);
  }

  async addDocument(documentKey: string): Promise<void> {
    const keys = [...(await this.readKeys()), documentKey].slice(-MAX_PRINT_HISTORY_LENGTH);
    await this.storage.writeValue(STORAGE_KEY, JSON.stringify(keys));
  }

  private async readKeys(): Promise<string[]> {
    const keys = parseJson(await this.storage.readValue(STORAGE_KEY));
    return Array.isArray(keys) ? keys : [];
  }
}
