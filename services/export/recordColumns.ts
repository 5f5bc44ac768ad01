import type { CreditNote, EpochMs, Invoice, Payment, Product } from '@/domain/types';
import { formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';

import { createAmountColumn, createColumn, type CsvColumn } from './csv';

/** The values that a record refers to but does not copy. */
export interface ColumnContext {
  currency: string;
  userNames: ReadonlyMap<string, string>;
  products: ReadonlyMap<string, Product>;
}

type SalesDocument = Invoice | CreditNote;

/** One line, with the fields of its document. */
type LineItem<Document extends SalesDocument> = Document & { line: Document['lines'][number] };

export function createInvoiceColumns(context: ColumnContext): CsvColumn<Invoice>[] {
  return [
    ...createSalesColumns(context),
    createColumn(t('reports.columns.isOnTour'), (invoice) => formatFlag(invoice.tourId !== null)),
    ...createTotalColumns(),
    createAmountColumn(t('reports.columns.paidAtIssue'), (invoice) => invoice.paidAtIssue),
  ];
}

export function createVoidedInvoiceColumns(context: ColumnContext): CsvColumn<Invoice>[] {
  return [
    ...createInvoiceColumns(context),
    createColumn(t('reports.columns.voidReason'), (invoice) => invoice.voidReason),
  ];
}

export function createLineColumns(context: ColumnContext): CsvColumn<LineItem<SalesDocument>>[] {
  return [
    ...createDocumentColumns<SalesDocument>(context, (document) => document.issuedAt),
    createColumn(
      t('reports.columns.sku'),
      ({ line }) => context.products.get(line.productId)?.sku ?? null,
    ),
    createColumn(t('documents.product'), ({ line }) => line.productName),
    createColumn(t('reports.columns.unit'), ({ line }) => line.unit),
    createColumn(t('documents.quantity'), ({ line }) => line.qty),
    createAmountColumn(t('documents.unitPrice'), ({ line }) => line.unitPrice),
    createAmountColumn(t('reports.columns.lineValue'), ({ line }) => line.lineTotal),
    createColumn(t('reports.columns.discountPct'), (document) => document.discountPct),
    createColumn(t('reports.columns.taxRate'), (document) => document.taxRate),
  ];
}

export function createCreditNoteColumns(context: ColumnContext): CsvColumn<CreditNote>[] {
  return [...createSalesColumns(context), ...createTotalColumns(), ...createReturnColumns()];
}

export function createCreditNoteLineColumns(
  context: ColumnContext,
): CsvColumn<LineItem<CreditNote>>[] {
  return [
    ...createLineColumns(context),
    createColumn(t('reports.columns.condition'), ({ line }) =>
      t(`returns.conditions.${line.condition}`),
    ),
    ...createReturnColumns(),
  ];
}

export function createPaymentColumns(context: ColumnContext): CsvColumn<Payment>[] {
  return [
    ...createDocumentColumns<Payment>(context, (payment) => payment.at),
    createColumn(t('documents.method'), (payment) => t(`paymentMethods.${payment.method}`)),
    createColumn(t('documents.reference'), (payment) => payment.reference),
    createColumn(t('reports.columns.isReversal'), (payment) =>
      formatFlag(payment.reversesPaymentId !== null),
    ),
    createAmountColumn(t('documents.amount'), (payment) => payment.amount),
  ];
}

function createSalesColumns(context: ColumnContext): CsvColumn<SalesDocument>[] {
  return [
    ...createDocumentColumns<SalesDocument>(context, (document) => document.issuedAt),
    createColumn(t('reports.columns.taxNumber'), (document) => document.customerTaxNumber),
    createColumn(t('reports.columns.posClass'), (document) => document.posClassName),
  ];
}

function createTotalColumns(): CsvColumn<SalesDocument>[] {
  return [
    createAmountColumn(t('reports.figures.subtotal'), (document) => document.subtotal),
    createAmountColumn(t('reports.figures.discount'), (document) => document.discount),
    createAmountColumn(t('reports.figures.tax'), (document) => document.tax),
    createAmountColumn(t('documents.total'), (document) => document.total),
  ];
}

function createReturnColumns(): CsvColumn<CreditNote>[] {
  return [
    createColumn(t('documents.invoice'), (creditNote) => creditNote.invoiceNumber),
    createColumn(t('reports.columns.returnReason'), (creditNote) => creditNote.reason),
  ];
}

function createDocumentColumns<Document extends SalesDocument | Payment>(
  { currency, userNames }: ColumnContext,
  getTime: (document: Document) => EpochMs,
): CsvColumn<Document>[] {
  return [
    createColumn(t('reports.columns.number'), (document) => document.number),
    createColumn(t('reports.columns.date'), (document) => document.businessDate),
    createColumn(t('reports.columns.time'), (document) => formatTime(getTime(document))),
    createColumn(
      t('reports.columns.delegate'),
      (document) => userNames.get(document.delegateId) ?? null,
    ),
    createColumn(t('documents.customer'), (document) => document.customerName),
    createColumn(t('reports.columns.currency'), () => currency),
  ];
}

function formatFlag(isSet: boolean): string {
  return t(isSet ? 'reports.columns.yes' : 'reports.columns.no');
}
