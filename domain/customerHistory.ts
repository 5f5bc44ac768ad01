import { orderBy } from 'es-toolkit';

import { parseBusinessDate } from './dates';
import type { CreditNote, EpochMs, Invoice, OpeningBalance, Payment } from './types';

export type HistoryRecord = Invoice | Payment | CreditNote | OpeningBalance;

/** The collections of the numbered documents that change a customer's balance. */
export type RecordCollection = 'invoices' | 'payments' | 'creditNotes';

/** The loaded pages of one collection, newest first. */
export interface HistorySource {
  records: readonly HistoryRecord[];
  hasNextPage: boolean;
}

export function isInvoice(record: HistoryRecord): record is Invoice {
  return 'status' in record;
}

export function isPayment(record: HistoryRecord): record is Payment {
  return 'at' in record;
}

export function isCreditNote(record: HistoryRecord): record is CreditNote {
  return 'invoiceNumber' in record;
}

/** Sorts newest first. Records with the same time keep their order. */
export function sortHistory(records: readonly HistoryRecord[]): HistoryRecord[] {
  return orderBy(records, [getRecordTime], ['desc']);
}

/**
 * Merges separately paged sources, newest first. It omits records that are older than an unloaded
 * record could be, so the result has no gap and further pages only extend its end.
 */
export function mergeHistory(sources: HistorySource[]): HistoryRecord[] {
  const cutoffTime = Math.max(...sources.map(getCutoffTime));
  const records = sources
    .flatMap((source) => source.records)
    .filter((record) => getRecordTime(record) >= cutoffTime);
  return sortHistory(records);
}

function getCutoffTime({ records, hasNextPage }: HistorySource): EpochMs {
  const oldestRecord = records[records.length - 1];
  return hasNextPage && oldestRecord ? getRecordTime(oldestRecord) : -Infinity;
}

/** An opening balance belongs at the start of its date, whenever it was imported. */
function getRecordTime(record: HistoryRecord): EpochMs {
  if (isPayment(record)) return record.at;
  return 'issuedAt' in record ? record.issuedAt : parseBusinessDate(record.businessDate).getTime();
}
