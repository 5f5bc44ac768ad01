import { AppError } from './errors';
import { LIMITS } from './limits';
import type { BusinessDate, InstallationIdentity, Operation, OperationType } from './types';

const SERIES_PREFIXES = { invoice: '', receipt: 'R', creditNote: 'C', settlement: 'S' } as const;
const INSTALLATION_RANGE_SIZE = LIMITS.dailyDocumentCount + 1;

export type NumberSeries = keyof typeof SERIES_PREFIXES;

const SERIES_BY_OPERATION_TYPE: Partial<Record<OperationType, NumberSeries>> = {
  issueInvoice: 'invoice',
  recordPayment: 'receipt',
  issueCreditNote: 'creditNote',
  submitSettlement: 'settlement',
};

/** How many numbers an installation has used, by series and business date. */
export type DocumentCounters = Partial<Record<NumberSeries, Record<BusinessDate, number>>>;

/**
 * Returns a number such as `VAN01-20270109-0001`. Each later installation on a device adds 10000,
 * so a reinstall cannot repeat a number that was already printed.
 */
export function getNextDocumentNumber(
  installation: Pick<InstallationIdentity, 'deviceLabel' | 'index'>,
  counters: DocumentCounters,
  series: NumberSeries,
  businessDate: BusinessDate,
): string {
  const counter = getCounter(counters, series, businessDate) + 1;
  if (counter > LIMITS.dailyDocumentCount) {
    throw new AppError(
      'dailyDocumentLimit',
      `Number range exhausted: series=${series}, businessDate=${businessDate}`,
    );
  }
  const digits = String(installation.index * INSTALLATION_RANGE_SIZE + counter).padStart(4, '0');
  const compactDate = businessDate.replaceAll('-', '');
  return `${installation.deviceLabel}-${compactDate}-${SERIES_PREFIXES[series]}${digits}`;
}

/** Returns `counters` after `operation` has used its number, if its type has one. */
export function advanceCounters(
  counters: DocumentCounters,
  operation: Operation,
): DocumentCounters {
  const series = SERIES_BY_OPERATION_TYPE[operation.type];
  if (!series) return counters;
  const counter = getCounter(counters, series, operation.businessDate) + 1;
  return { ...counters, [series]: { ...counters[series], [operation.businessDate]: counter } };
}

function getCounter(
  counters: DocumentCounters,
  series: NumberSeries,
  businessDate: BusinessDate,
): number {
  return counters[series]?.[businessDate] ?? 0;
}
