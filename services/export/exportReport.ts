import type { Report, ReportScope } from '@/domain/api/reports';
import type { RecordCollection } from '@/domain/customerHistory';
import { countRangeDays } from '@/domain/dates';
import { LIMITS } from '@/domain/limits';
import type { BusinessDate, CreditNote, DateRange, Invoice } from '@/domain/types';
import type { DocumentQuery, StoredDocument } from '@/lib/backend/types';
import { t } from '@/lib/i18n';
import type { CsvFile } from '@/platform/types';

import { createCsvFile, createHeaderRow, createItemRow, type CsvColumn, type CsvRow } from './csv';
import { downloadRows, type DownloadResult } from './pagedDownload';
import {
  createCreditNoteColumns,
  createCreditNoteLineColumns,
  createInvoiceColumns,
  createLineColumns,
  createPaymentColumns,
  createVoidedInvoiceColumns,
  type ColumnContext,
} from './recordColumns';
import { createReportRows } from './reportTables';
import {
  createCreditNotesQuery,
  createInvoicesQuery,
  createPaymentsQuery,
  createToursQuery,
} from '../reports/recordQueries';
import type { Workspace } from '../workspace';

export const EXPORT_KINDS = [
  'report',
  'invoices',
  'invoiceLines',
  'creditNotes',
  'creditNoteLines',
  'payments',
  'voidedInvoices',
] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export interface ExportProgress {
  rowCount: number;
  /** The part of the date range that has been read, from 0 to 1. */
  fraction: number;
}

export interface ExportRequest {
  kind: ExportKind;
  scope: ReportScope;
  /** The report of `scope`. */
  report: Report;
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

export type ExportResult =
  { status: 'complete'; file: CsvFile } | { status: 'tooLarge' | 'cancelled' };

interface RecordTable<Name extends RecordCollection, Item> {
  query: DocumentQuery<Name>;
  /** The number of matches, where the report counts them. It permits a refusal before any request. */
  documentCount?: number;
  listItems(document: StoredDocument<Name>): Item[];
  columns: CsvColumn<Item>[];
}

/** Creates the CSV file of a report, or of the records behind it in date order. */
export async function exportReport(
  workspace: Workspace,
  request: ExportRequest,
): Promise<ExportResult> {
  const { kind, scope } = request;
  const result = await loadRows(workspace, request);
  if (result.status !== 'complete') return result;
  const nameParts = [
    t(`reports.export.names.${kind}`),
    scope.startDate,
    scope.endDate,
    getDelegateName(request),
  ];
  return { status: 'complete', file: createCsvFile(nameParts.join(' '), result.rows) };
}

function loadRows(workspace: Workspace, request: ExportRequest): Promise<DownloadResult<CsvRow>> {
  const { scope, report } = request;
  const context: ColumnContext = {
    currency: workspace.profile.store.getState().company.currency,
    userNames: new Map(report.delegateRanking.map(({ id, name }) => [id, name])),
    products: workspace.replica.store.getState().products,
  };
  switch (request.kind) {
    case 'report':
      return loadReportRows(workspace, request, context.currency);
    case 'invoices':
      return loadRecordRows(workspace, request, {
        query: createInvoicesQuery(scope, 'issued'),
        documentCount: report.totals.invoiceCount,
        listItems: (invoice) => [invoice],
        columns: createInvoiceColumns(context),
      });
    case 'invoiceLines':
      return loadRecordRows(workspace, request, {
        query: createInvoicesQuery(scope, 'issued'),
        documentCount: report.totals.invoiceCount,
        listItems: (invoice: Invoice) => invoice.lines.map((line) => ({ ...invoice, line })),
        columns: createLineColumns(context),
      });
    case 'creditNotes':
      return loadRecordRows(workspace, request, {
        query: createCreditNotesQuery(scope),
        documentCount: report.totals.creditNoteCount,
        listItems: (creditNote) => [creditNote],
        columns: createCreditNoteColumns(context),
      });
    case 'creditNoteLines':
      return loadRecordRows(workspace, request, {
        query: createCreditNotesQuery(scope),
        documentCount: report.totals.creditNoteCount,
        listItems: (creditNote: CreditNote) =>
          creditNote.lines.map((line) => ({ ...creditNote, line })),
        columns: createCreditNoteLineColumns(context),
      });
    case 'payments':
      return loadRecordRows(workspace, request, {
        query: createPaymentsQuery(scope),
        listItems: (payment) => [payment],
        columns: createPaymentColumns(context),
      });
    case 'voidedInvoices':
      return loadRecordRows(workspace, request, {
        query: createInvoicesQuery(scope, 'void'),
        documentCount: report.totals.voidCount,
        listItems: (invoice) => [invoice],
        columns: createVoidedInvoiceColumns(context),
      });
  }
}

async function loadReportRows(
  workspace: Workspace,
  request: ExportRequest,
  currency: string,
): Promise<DownloadResult<CsvRow>> {
  const { scope, report, signal } = request;
  const name = getDelegateName(request);
  if (name === undefined) {
    return {
      status: 'complete',
      rows: createReportRows({ scope, report, currency, delegate: null }),
    };
  }

  const result = await downloadRows(workspace, {
    query: createToursQuery(scope),
    createRows: (tour) => [tour],
    signal,
  });
  if (result.status !== 'complete') return result;
  const delegate = { name, tours: result.rows };
  return { status: 'complete', rows: createReportRows({ scope, report, currency, delegate }) };
}

async function loadRecordRows<Name extends RecordCollection, Item>(
  workspace: Workspace,
  { scope, signal, onProgress }: ExportRequest,
  { query, documentCount = 0, listItems, columns }: RecordTable<Name, Item>,
): Promise<DownloadResult<CsvRow>> {
  if (documentCount > LIMITS.exportRowCount) return { status: 'tooLarge' };
  const result = await downloadRows(workspace, {
    query,
    createRows: (document) => listItems(document).map((item) => createItemRow(columns, item)),
    signal,
    onPage: (rowCount, { businessDate }) =>
      onProgress({ rowCount, fraction: calculateProgress(scope, businessDate) }),
  });
  if (result.status !== 'complete') return result;
  return { status: 'complete', rows: [createHeaderRow(columns), ...result.rows] };
}

/** Records arrive newest first, and `currentDate` counts as half read. */
function calculateProgress(dateRange: DateRange, currentDate: BusinessDate): number {
  const readDayCount = countRangeDays({ startDate: currentDate, endDate: dateRange.endDate }) - 0.5;
  return readDayCount / countRangeDays(dateRange);
}

/** Returns `undefined` for a period report. */
function getDelegateName({ scope, report }: ExportRequest): string | undefined {
  return report.delegateRanking.find(({ id }) => id === scope.delegateId)?.name;
}
