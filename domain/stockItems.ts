import { sumBy } from 'es-toolkit';

import { calculateLineTotal } from './money';
import type { MinorUnits, Product, StockCount, StockLevels, StockLine } from './types';

/** A product with its quantity on a van. `id` is the product's id. */
export interface StockItem {
  id: string;
  product: Product;
  /** Negative when more was sold than was recorded as loaded. */
  qty: number;
}

export function createStockItem(product: Product, stock: StockLevels): StockItem {
  return { id: product.id, product, qty: stock[product.id] ?? 0 };
}

/** Returns the `products` that have a quantity in `stock`, in their given order. */
export function listStockItems(products: readonly Product[], stock: StockLevels): StockItem[] {
  return products.filter(({ id }) => stock[id]).map((product) => createStockItem(product, stock));
}

/** At current prices, before discount and tax. A negative quantity adds nothing. */
export function calculateStockValue(items: readonly StockItem[]): MinorUnits {
  return sumBy(items, ({ product, qty }) =>
    calculateLineTotal({ unitPrice: product.unitPrice, qty: Math.max(0, qty) }),
  );
}

export function exceedsStock(qty: number, stockQty: number): boolean {
  return qty > Math.max(0, stockQty);
}

export function listLinesExceedingStock<Line extends StockLine>(
  lines: readonly Line[],
  stock: StockLevels,
): Line[] {
  return lines.filter(({ productId, qty }) => exceedsStock(qty, stock[productId] ?? 0));
}

export function createStockCount({ product, qty }: StockItem, countedQty: number): StockCount {
  const { id, name, unit } = product;
  return { productId: id, productName: name, unit, expectedQty: qty, countedQty };
}
