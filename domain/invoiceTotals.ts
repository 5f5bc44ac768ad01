import { sumBy } from 'es-toolkit';

import { calculateLineTotal, calculatePercentage } from './money';
import type { InvoiceTotals, MinorUnits } from './types';

export interface InvoiceTotalsInput {
  lines: readonly { qty: number; unitPrice: MinorUnits }[];
  discountPct: number;
  taxRate: number;
}

/** Rounds each line, then the discount, then the tax, so that the printed figures add up. */
export function calculateInvoiceTotals({
  lines,
  discountPct,
  taxRate,
}: InvoiceTotalsInput): InvoiceTotals {
  const subtotal = sumBy(lines, calculateLineTotal);
  const discount = calculatePercentage(subtotal, discountPct);
  const tax = calculatePercentage(subtotal - discount, taxRate);
  return { subtotal, discount, tax, total: subtotal - discount + tax };
}
