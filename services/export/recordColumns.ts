import type { EpochMs, Invoice, InvoiceLine, Payment, Product } from '@/domain/types';
import { formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';

import { createAmountColumn, createColumn, type CsvColumn } from './csv';

/** The values that a record refers to but does not copy. */
export interface ColumnContext {
  currency: string;
  userNames: ReadonlyMap<string, string>;
  products: ReadonlyMap<string, Product>;
}

export interface InvoiceLineItem extends Invoice {
  line: InvoiceLine;
}

export function createInvoiceColumns(context: ColumnContext): CsvColumn<Invoice>[] {
  return [
    ...createDocumentColumns<Invoice>(context, (invoice) => invoice.issuedAt),
    createColumn(t('reports.columns.taxNumber'), (invoice) => invoice.customerTaxNumber),
    createColumn(t('reports.columns.posClass'), (invoice) => invoice.posClassName),
    createColumn(t('reports.columns.isOnTour'), (invoice) => formatFlag(invoice.tourId !== null)),
    createAmountColumn(t('reports.figures.subtotal'), (invoice) => invoice.subtotal),
    createAmountColumn(t('reports.figures.discount'), (invoice) => invoice.discount),
    createAmountColumn(t('reports.figures.tax'), (invoice) => invoice.tax),
    createAmountColumn(t('documents.total'), (invoice) => invoice.total),
    createAmountColumn(t('reports.columns.paidAtIssue'), (invoice) => invoice.paidAtIssue),
  ];
}

export function createVoidedInvoiceColumns(context: ColumnContext): CsvColumn<Invoice>[] {
  return [
    ...createInvoiceColumns(context),
    createColumn(t('reports.columns.voidReason'), (invoice) => invoice.voidReason),
  ];
}

export function createInvoiceLineColumns(context: ColumnContext): CsvColumn<InvoiceLineItem>[] {
  return [
    ...createDocumentColumns<InvoiceLineItem>(context, (invoice) => invoice.issuedAt),
    createColumn(
      t('reports.columns.sku'),
      ({ line }) => context.products.get(line.productId)?.sku ?? null,
    ),
    createColumn(t('documents.product'), ({ line }) => line.productName),
    createColumn(t('reports.columns.unit'), ({ line }) => line.unit),
    createColumn(t('documents.quantity'), ({ line }) => line.qty),
    createAmountColumn(t('documents.unitPrice'), ({ line }) => line.unitPrice),
    createAmountColumn(t('reports.columns.lineValue'), ({ line }) => line.lineTotal),
    createColumn(t('reports.columns.discountPct'), (invoice) => invoice.discountPct),
    createColumn(t('reports.columns.taxRate'), (invoice) => invoice.taxRate),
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

function createDocumentColumns<Document extends Invoice | Payment>(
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
