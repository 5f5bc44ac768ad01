import { orderBy } from 'es-toolkit';

import { isInvoiceCounted, isInvoiceRejected } from '@/domain/invoices';
import { matchesQuery } from '@/domain/search';
import type { DateRange, Invoice } from '@/domain/types';

export const STATUS_FILTERS = ['all', 'issued', 'draft', 'void', 'error'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

interface InvoiceFilters {
  /** `null` is every date. */
  range: DateRange | null;
  status: StatusFilter;
  query: string;
}

const STATUS_PREDICATES: Record<StatusFilter, (invoice: Invoice) => boolean> = {
  all: () => true,
  issued: isInvoiceCounted,
  draft: () => false,
  void: (invoice) => invoice.status === 'void',
  error: isInvoiceRejected,
};

/** Returns the matching invoices, newest first. */
export function filterInvoices(
  invoices: Iterable<Invoice>,
  { range, status, query }: InvoiceFilters,
): Invoice[] {
  const matches = Array.from(invoices).filter(
    (invoice) =>
      (range === null ||
        (invoice.businessDate >= range.startDate && invoice.businessDate <= range.endDate)) &&
      STATUS_PREDICATES[status](invoice) &&
      matchesQuery(`${invoice.number} ${invoice.customerName}`, query),
  );
  return orderBy(matches, ['issuedAt'], ['desc']);
}
