import { clamp, mapValues } from 'es-toolkit';

import { LIMITS } from './limits';
import { createStockCount, createStockItem } from './stockItems';
import type { Product, StockCount, StockLevels } from './types';

/** By product id. Unlike in `StockLevels`, 0 is a value: a product without an entry is uncounted. */
export type CountedQuantities = Record<string, number>;

/** Returns the valid count that is nearest to `expectedQty`, which can be negative. */
export function getNearestCount(expectedQty: number): number {
  return clamp(expectedQty, 0, LIMITS.quantity);
}

/** Counts every uncounted product of `stock` as expected. */
export function completeCount(counts: CountedQuantities, stock: StockLevels): CountedQuantities {
  return { ...mapValues(stock, getNearestCount), ...counts };
}

export function countUncountedProducts(counts: CountedQuantities, stock: StockLevels): number {
  return Object.keys(stock).filter((productId) => counts[productId] === undefined).length;
}

/** Returns the counted `products`, in their given order. */
export function listStockCounts(
  products: readonly Product[],
  counts: CountedQuantities,
  stock: StockLevels,
): StockCount[] {
  return products.flatMap((product) => {
    const countedQty = counts[product.id];
    return countedQty === undefined
      ? []
      : createStockCount(createStockItem(product, stock), countedQty);
  });
}
