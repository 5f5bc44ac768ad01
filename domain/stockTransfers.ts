import { LIMITS } from './limits';
import type { Product, StockLevels, StockLine } from './types';

export function getTransferQty(lines: readonly StockLine[], productId: string): number {
  return lines.find((line) => line.productId === productId)?.qty ?? 0;
}

/** Returns `lines` with `qty` of the product. A `qty` of 0 removes its line. */
export function setTransferQty(
  lines: readonly StockLine[],
  productId: string,
  qty: number,
): StockLine[] {
  const quantities = Object.fromEntries(lines.map((line) => [line.productId, line.qty]));
  return listTransferLines({ ...quantities, [productId]: qty });
}

/** Returns a line for each positive quantity. */
export function listTransferLines(quantities: StockLevels): StockLine[] {
  return Object.entries(quantities)
    .filter(([, qty]) => qty > 0)
    .map(([productId, qty]) => ({ productId, qty: Math.min(qty, LIMITS.quantity) }));
}

/** Returns the lines of an earlier load, without products that are no longer sold. */
export function repeatLoadLines(
  lines: readonly StockLine[],
  products: ReadonlyMap<string, Product>,
): StockLine[] {
  return lines.filter(({ productId }) => products.get(productId)?.active);
}
