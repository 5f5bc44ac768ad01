import { AppError } from '@/domain/errors';
import { canVoidInvoice, isInvoiceRejected } from '@/domain/invoices';
import { findInvoicePayments } from '@/domain/payments';

import type { DelegateWorkspace } from '../workspace';
import { recordOperation } from './recordOperation';

export interface VoidRequest {
  invoiceId: string;
  reason: string;
  /** True reverses the invoice's payments; false keeps them as the customer's credit. */
  isMoneyReturned: boolean;
}

export function voidInvoice(
  workspace: DelegateWorkspace,
  { invoiceId, reason, isMoneyReturned }: VoidRequest,
): Promise<void> {
  return recordOperation(workspace, ({ businessDate }) => {
    const { invoices, payments } = workspace.delegate.projection.getState();
    const invoice = invoices.get(invoiceId);
    if (invoice?.status === 'void') return null;
    if (!invoice || !canVoidInvoice(invoice, businessDate)) {
      throw new AppError(
        'invoiceNotVoidable',
        `Invoice cannot be voided: invoiceId=${invoiceId}, businessDate=${businessDate}`,
      );
    }
    const refundedPayments = isMoneyReturned
      ? findInvoicePayments(payments.values(), invoiceId)
      : [];
    return {
      type: 'voidInvoice',
      payload: { invoiceId, reason, refundedPaymentIds: refundedPayments.map(({ id }) => id) },
    };
  });
}

/** Asks the server to validate a rejected invoice again. */
export function retryInvoice(workspace: DelegateWorkspace, invoiceId: string): Promise<void> {
  return recordOperation(workspace, () => {
    const invoice = workspace.delegate.projection.getState().invoices.get(invoiceId);
    return invoice && isInvoiceRejected(invoice)
      ? { type: 'retryInvoice', payload: { invoiceId } }
      : null;
  });
}
