import { addQuantities } from './money';
import type { CreditNoteContent, StockLevels, StockLine } from './types';

export function addStockLines(stock: StockLevels, lines: readonly StockLine[]): StockLevels {
  const newStock = { ...stock };
  for (const { productId, qty } of lines) {
    newStock[productId] = addQuantities(newStock[productId] ?? 0, qty);
    if (newStock[productId] === 0) delete newStock[productId];
  }
  return newStock;
}

/** Returns the lines of a movement: `sign` is 1 when the goods enter the van, and -1 when they leave. */
export function toStockLines(lines: readonly StockLine[], sign: 1 | -1): StockLine[] {
  return lines.map(({ productId, qty }) => ({ productId, qty: sign * qty }));
}

/** Damaged goods are credited, but do not return to stock. */
export function listRestockedLines({ lines }: CreditNoteContent): StockLine[] {
  return toStockLines(
    lines.filter(({ condition }) => condition === 'sellable'),
    1,
  );
}
