import type { CountedQuantities } from '@/domain/goodsCount';
import { parseJson } from '@/domain/json';
import type { StockLevels } from '@/domain/types';
import type { ScopedStorage } from '@/lib/storage';

const STORAGE_KEY = 'goodsCount';

export interface SavedGoodsCount {
  /** The expected stock when the goods were counted. */
  stock: StockLevels;
  quantities: CountedQuantities;
}

/** The goods count of the open settlement form, so that it survives the app being killed. */
export class GoodsCountDraft {
  savedCount: SavedGoodsCount | null;
  private readonly storage: ScopedStorage;

  private constructor(storage: ScopedStorage, savedCount: SavedGoodsCount | null) {
    this.storage = storage;
    this.savedCount = savedCount;
  }

  static async load(storage: ScopedStorage): Promise<GoodsCountDraft> {
    const savedCount = parseJson(await storage.readValue(STORAGE_KEY)) as SavedGoodsCount | null;
    return new GoodsCountDraft(storage, savedCount);
  }

  /** `null` discards the count. */
  saveCount(count: SavedGoodsCount | null): void {
    this.savedCount = count;
    // The form still holds the count, and submitting it reports a full disk.
    this.storage.writeValue(STORAGE_KEY, JSON.stringify(count)).catch(() => undefined);
  }
}
