import { orderBy } from 'es-toolkit';

import type { EpochMs, Invoice, Payment } from './types';

export type HistoryRecord = Invoice | Payment;

/** The loaded pages of one collection, newest first. */
export interface HistorySource {
  records: readonly HistoryRecord[];
  hasNextPage: boolean;
}

export function isInvoice(record: HistoryRecord): record is Invoice {
  return 'issuedAt' in record;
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
  return orderBy(records, [getRecordTime], ['desc']);
}

function getCutoffTime({ records, hasNextPage }: HistorySource): EpochMs {
  const oldestRecord = records[records.length - 1];
  return hasNextPage && oldestRecord ? getRecordTime(oldestRecord) : -Infinity;
}

function getRecordTime(record: HistoryRecord): EpochMs {
  return isInvoice(record) ? record.issuedAt : record.at;
}
