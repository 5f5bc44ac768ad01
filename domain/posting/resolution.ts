import { AppError } from '../errors';
import type { Operation, Rejection, RejectionCode, Resolution } from '../types';
import { applyVoid, markInvoiceDismissed, markInvoicePosted } from './invoicePosting';
import { findOwnDocument, type Ledger } from './ledger';

const ACCEPTABLE_CODES: readonly RejectionCode[] = [
  'productInactive',
  'priceMismatch',
  'discountMismatch',
  'posClassMismatch',
  'taxRateMismatch',
  'voidNotSameDay',
];

/** A record that is malformed, miscalculated or names unknown data can only be dismissed. */
export function canAcceptRejection(rejection: Pick<Rejection, 'reason'>): boolean {
  return ACCEPTABLE_CODES.includes(rejection.reason.code);
}

/** Applies a supervisor's decision to an open `rejection` of `operation`. */
export function applyResolution(
  ledger: Ledger,
  rejection: Rejection,
  operation: Operation | null,
  resolution: Resolution,
): void {
  ledger.rejections.set({ ...rejection, status: 'closed', resolution });
  const invoice = findOwnDocument(ledger, ledger.invoices, rejection.invoiceId);
  if (!invoice) return;

  const isAccepted = resolution.decision === 'accepted';
  if (rejection.kind === 'invoice') {
    if (isAccepted) markInvoicePosted(ledger, invoice, resolution);
    else markInvoiceDismissed(ledger, invoice, resolution);
  } else if (isAccepted && operation?.type === 'voidInvoice') {
    if (invoice.creditNoteIds.length > 0)
      throw new AppError('invoiceHasReturns', `Invoice has a credit note: invoiceId=${invoice.id}`);
    applyVoid(ledger, invoice, operation);
  }
}
