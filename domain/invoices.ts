import type { RecordOrigin } from './records';
import type { BusinessDate, Invoice, MinorUnits, OperationOf } from './types';

export function createInvoice(
  { payload, createdAt }: OperationOf<'issueInvoice'>,
  origin: RecordOrigin,
): Invoice {
  return {
    ...payload.invoice,
    ...origin,
    status: 'issued',
    issuedAt: createdAt,
    paidAtIssue: payload.cashPaymentId === null ? 0 : payload.invoice.total,
    paidAmount: 0,
    creditedAmount: 0,
    creditNoteIds: [],
    returnedQuantities: {},
    postedAt: null,
    rejectionReason: null,
    resolution: null,
    voidReason: null,
    voidedAt: null,
    voidOperationId: null,
  };
}

export function markInvoiceVoid(invoice: Invoice, operation: OperationOf<'voidInvoice'>): Invoice {
  return {
    ...invoice,
    status: 'void',
    voidReason: operation.payload.reason,
    voidedAt: operation.createdAt,
    voidOperationId: operation.id,
  };
}

export function isInvoiceRejected(invoice: Pick<Invoice, 'status' | 'syncState'>): boolean {
  return invoice.status === 'issued' && invoice.syncState === 'error';
}

/** A void or rejected invoice counts in no total, also while a retry of it is queued. */
export function isInvoiceCounted(invoice: Pick<Invoice, 'status' | 'rejectionReason'>): boolean {
  return invoice.status === 'issued' && invoice.rejectionReason === null;
}

/** Returns what `invoice` adds to sales and to its customer's balance. */
export function getCountedTotal(invoice: Invoice): MinorUnits {
  return isInvoiceCounted(invoice) ? invoice.total : 0;
}

/** Returns the part of the total that no payment or credit note naming the invoice has settled. */
export function getOpenAmount(invoice: Invoice): MinorUnits {
  return Math.max(0, getCountedTotal(invoice) - invoice.paidAmount - invoice.creditedAmount);
}

export function canVoidInvoice(invoice: Invoice, today: BusinessDate): boolean {
  return (
    invoice.status === 'issued' &&
    invoice.businessDate === today &&
    invoice.creditNoteIds.length === 0
  );
}
