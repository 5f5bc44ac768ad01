import { AppError } from './errors';
import { LIMITS } from './limits';
import type { DraftLine, InvoiceLine, Product } from './types';

/** Copies the product's current price. The line keeps that price when the catalogue changes. */
export function createDraftLine(product: Product, qty: number): DraftLine {
  const { id, name, unit, unitPrice } = product;
  return { productId: id, productName: name, unit, qty, unitPrice };
}

/** Returns `lines` with `qty` of `product`. A `qty` of 0 removes the line. */
export function setLineQuantity(lines: DraftLine[], product: Product, qty: number): DraftLine[] {
  if (qty === 0) return lines.filter((line) => line.productId !== product.id);
  if (lines.some((line) => line.productId === product.id)) {
    return lines.map((line) => (line.productId === product.id ? { ...line, qty } : line));
  }
  assertLineCount(lines.length + 1);
  return [...lines, createDraftLine(product, qty)];
}

/** Returns an earlier invoice's lines at current prices, without products that are no longer sold. */
export function repeatInvoiceLines(
  lines: InvoiceLine[],
  products: ReadonlyMap<string, Product>,
): DraftLine[] {
  return lines.flatMap((line) => {
    const product = products.get(line.productId);
    return product?.active ? [createDraftLine(product, line.qty)] : [];
  });
}

export function assertLineCount(lineCount: number): void {
  if (lineCount === 0) throw new AppError('invoiceEmpty', 'Invalid invoice: lineCount=0');
  if (lineCount > LIMITS.invoiceLineCount) {
    throw new AppError(
      'tooManyInvoiceLines',
      `Invalid invoice: lineCount=${lineCount}, limit=${LIMITS.invoiceLineCount}`,
    );
  }
}
