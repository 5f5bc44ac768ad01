/**
 * The state machine of one invoice id. Any other transition changes nothing.
 *
 *   (none)   --issue-------------> posted | rejected
 *   rejected --retry-------------> posted | rejected
 *   rejected --accept------------> posted
 *   rejected --void or dismiss---> void
 *   posted   --void--------------> void
 */
import { createInvoice, isInvoiceRejected, markInvoiceVoid } from '../invoices';
import { createCashSalePayment } from '../payments';
import { getRecordOrigin } from '../records';
import { toStockLines } from '../stock';
import type { Invoice, OperationHeader, OperationOf, Resolution } from '../types';
import { findRejectionReason } from './invoiceValidation';
import { findOwnDocument, type Ledger } from './ledger';
import { postPayment, postRefund } from './paymentPosting';
import {
  addInvoiceRejection,
  closeInvoiceRejection,
  describeInvoice,
  EMPTY_SUBJECT,
  flagOperation,
  rejectOperation,
} from './reviewItems';
import { recordVisit } from './tourPosting';
import { moveTrackedStock } from './vanPosting';

export function postIssue(ledger: Ledger, operation: OperationOf<'issueInvoice'>): void {
  const origin = getRecordOrigin(ledger.author, operation, 'synced');
  const invoice = createInvoice(operation, origin);
  if (findOwnDocument(ledger, ledger.invoices, invoice.id)) return;
  if (ledger.invoices.get(invoice.id)) {
    const subject = { ...describeInvoice(invoice), invoiceId: null };
    rejectOperation(ledger, operation, { kind: 'invoice', code: 'unknownRecord', subject });
    return;
  }

  postOrRejectInvoice(ledger, operation, invoice);
  // The goods and the cash have changed hands even when the invoice is rejected.
  recordVisit(ledger, invoice, invoice.issuedAt);
  moveInvoiceStock(ledger, operation, invoice, 'sale');
  const payment = createCashSalePayment(operation, origin);
  if (payment) postPayment(ledger, operation, payment);
}

export function postRetry(ledger: Ledger, operation: OperationOf<'retryInvoice'>): void {
  const invoice = findOwnDocument(ledger, ledger.invoices, operation.payload.invoiceId);
  if (!invoice) {
    rejectOperation(ledger, operation, {
      kind: 'invoice',
      code: 'unknownRecord',
      subject: EMPTY_SUBJECT,
    });
  } else if (isInvoiceRejected(invoice)) {
    postOrRejectInvoice(ledger, operation, invoice);
  }
}

export function postVoid(ledger: Ledger, operation: OperationOf<'voidInvoice'>): void {
  const invoice = findOwnDocument(ledger, ledger.invoices, operation.payload.invoiceId);
  if (!invoice) {
    rejectOperation(ledger, operation, {
      kind: 'void',
      code: 'unknownRecord',
      subject: EMPTY_SUBJECT,
    });
    return;
  }

  const subject = describeInvoice(invoice);
  if (invoice.creditNoteIds.length > 0) {
    rejectOperation(ledger, operation, { kind: 'void', code: 'invoiceHasReturns', subject });
    return;
  }
  // A date before one already posted means that the handheld's clock was set back.
  const isBackdated =
    ledger.latestBusinessDate !== null && operation.businessDate < ledger.latestBusinessDate;
  if (operation.businessDate !== invoice.businessDate || isBackdated) {
    rejectOperation(ledger, operation, { kind: 'void', code: 'voidNotSameDay', subject });
    return;
  }
  if (invoice.status === 'issued') flagOperation(ledger, operation, 'invoiceVoided', subject);
  applyVoid(ledger, invoice, operation);
}

/** Refunds apply even when the invoice is already void, because the money was handed back. */
export function applyVoid(
  ledger: Ledger,
  invoice: Invoice,
  operation: OperationOf<'voidInvoice'>,
): void {
  if (invoice.status === 'issued') {
    ledger.invoices.set({ ...markInvoiceVoid(invoice, operation), syncState: 'synced' });
    closeInvoiceRejection(ledger, invoice.id, null);
    moveInvoiceStock(ledger, operation, invoice, 'void');
  }
  for (const paymentId of operation.payload.refundedPaymentIds) {
    const payment = findOwnDocument(ledger, ledger.payments, paymentId);
    if (payment?.invoiceId === invoice.id) postRefund(ledger, operation, payment);
  }
}

/** `resolution` is `null` unless a supervisor accepted the invoice. */
export function markInvoicePosted(
  ledger: Ledger,
  invoice: Invoice,
  resolution: Resolution | null,
): void {
  ledger.invoices.set({
    ...invoice,
    syncState: 'synced',
    postedAt: ledger.serverTime,
    rejectionReason: null,
    resolution,
  });
  closeInvoiceRejection(ledger, invoice.id, resolution);
  // Goods that came back while the invoice was rejected are credited together with it.
  for (const creditNoteId of invoice.creditNoteIds) {
    const creditNote = ledger.creditNotes.get(creditNoteId);
    if (creditNote) ledger.creditNotes.set({ ...creditNote, isCounted: true });
  }
}

export function markInvoiceDismissed(
  ledger: Ledger,
  invoice: Invoice,
  resolution: Resolution,
): void {
  ledger.invoices.set({
    ...invoice,
    status: 'void',
    syncState: 'synced',
    voidReason: resolution.note,
    voidedAt: resolution.at,
    resolution,
  });
  closeInvoiceRejection(ledger, invoice.id, resolution);
}

function postOrRejectInvoice(ledger: Ledger, operation: OperationHeader, invoice: Invoice): void {
  const rejectionReason = findRejectionReason(ledger, invoice);
  if (rejectionReason === null) {
    markInvoicePosted(ledger, invoice, null);
    return;
  }
  ledger.invoices.set({ ...invoice, syncState: 'error', rejectionReason });
  addInvoiceRejection(ledger, operation, invoice, rejectionReason);
}

function moveInvoiceStock(
  ledger: Ledger,
  operation: OperationHeader,
  invoice: Invoice,
  kind: 'sale' | 'void',
): void {
  const knownLines = invoice.lines.filter((line) => ledger.products.has(line.productId));
  const lines = toStockLines(knownLines, kind === 'sale' ? -1 : 1);
  moveTrackedStock(ledger, invoice.id, {
    kind,
    lines,
    at: operation.createdAt,
    documentNumber: invoice.number,
  });
}
