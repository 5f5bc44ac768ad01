import { sumBy } from 'es-toolkit';

import { calculateNetSales, calculateOutstanding } from '../summaries';
import type { Customer, MinorUnits, SummaryTotals } from '../types';

/** The stored totals, and the figures that derive from them. */
export interface Figures extends SummaryTotals {
  netSales: number;
  outstanding: number;
}

export type FigureName = keyof Figures;

/** In the order of the CSV columns. */
export const FIGURE_TYPES: Record<FigureName, 'amount' | 'count'> = {
  tourCount: 'count',
  visitedCount: 'count',
  skippedCount: 'count',
  missedCount: 'count',
  invoiceCount: 'count',
  subtotal: 'amount',
  discount: 'amount',
  tax: 'amount',
  sales: 'amount',
  creditNoteCount: 'count',
  returns: 'amount',
  returnedTax: 'amount',
  netSales: 'amount',
  collected: 'amount',
  outstanding: 'amount',
  voidCount: 'count',
  voidTotal: 'amount',
};

export const FIGURE_NAMES = Object.keys(FIGURE_TYPES) as FigureName[];

export function calculateFigures(totals: SummaryTotals): Figures {
  return {
    ...totals,
    netSales: calculateNetSales(totals),
    outstanding: calculateOutstanding(totals),
  };
}

/** A balance in one customer's favour does not reduce what the other customers owe. */
export function sumCustomerDebt(customers: Iterable<Pick<Customer, 'balance'>>): MinorUnits {
  return sumBy(Array.from(customers), ({ balance }) => Math.max(0, balance));
}
