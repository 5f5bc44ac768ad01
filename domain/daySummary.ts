import { sumBy } from 'es-toolkit';

import { isInvoiceCounted } from './invoices';
import type { Projection, RecordView } from './projection';
import type { BusinessDate, DelegateRecord, SummaryTotals } from './types';

export type DaySummary = Pick<SummaryTotals, 'invoiceCount' | 'sales' | 'returns' | 'collected'>;

/** Totals the records of `date` on a handheld, including the queued ones. */
export function summarizeDay(projection: Projection, date: BusinessDate): DaySummary {
  const listRecords = <Item extends DelegateRecord>(records: RecordView<Item>): Item[] =>
    [...records.values()].filter(({ businessDate }) => businessDate === date);
  const invoices = listRecords(projection.invoices).filter(isInvoiceCounted);
  const creditNotes = listRecords(projection.creditNotes).filter(({ isCounted }) => isCounted);
  return {
    invoiceCount: invoices.length,
    sales: sumBy(invoices, (invoice) => invoice.total),
    returns: sumBy(creditNotes, (creditNote) => creditNote.total),
    collected: sumBy(listRecords(projection.payments), (payment) => payment.amount),
  };
}
