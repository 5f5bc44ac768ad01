import type { BusinessDate, CompanyDocument, MinorUnits } from './common';

export const SUMMARY_TOTAL_NAMES = [
  'tourCount',
  'visitedCount',
  'skippedCount',
  'missedCount',
  'invoiceCount',
  'subtotal',
  'discount',
  'tax',
  'sales',
  'creditNoteCount',
  'returns',
  'returnedTax',
  'collected',
  'voidCount',
  'voidTotal',
] as const;

export type SummaryTotals = Record<(typeof SUMMARY_TOTAL_NAMES)[number], number>;

/** A tuple, because a monthly summary can hold thousands and a document is limited to 1 MiB. */
export type ProductSales = [qtyThousandths: number, lineValue: MinorUnits];

export interface Summary {
  totals: SummaryTotals;
  salesByDate: Record<BusinessDate, MinorUnits>;
  salesByPosClass: Record<string, MinorUnits>;
  salesByProduct: Record<string, ProductSales>;
}

/** One delegate's summary of one day or one month. */
export interface SummaryDocument extends CompanyDocument {
  delegateId: string;
  /** `YYYY-MM-DD` or `YYYY-MM`. */
  period: string;
  /** A `Summary` as JSON: one field to transfer and decode instead of thousands. */
  content: string;
}
