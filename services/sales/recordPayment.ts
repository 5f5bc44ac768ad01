import type { PaymentInput } from '@/domain/schemas/operations';

import type { DelegateWorkspace } from '../workspace';
import { copyCustomerDetails, type SaleTarget } from './customerDocuments';
import { recordOperation } from './recordOperation';

export interface PaymentRequest extends PaymentInput, SaleTarget {
  /** Generated when the form opens, so that submitting twice records one payment. */
  paymentId: string;
  invoiceId: string | null;
}

export function recordPayment(
  workspace: DelegateWorkspace,
  request: PaymentRequest,
): Promise<void> {
  const { paymentId, invoiceId, amount, method, reference } = request;
  return recordOperation(workspace, ({ getNextNumber }) => {
    if (workspace.delegate.projection.getState().payments.has(paymentId)) return null;
    const payment = {
      id: paymentId,
      number: getNextNumber('receipt'),
      ...copyCustomerDetails(workspace, request, -amount),
      invoiceId,
      amount,
      method,
      reference,
    };
    return { type: 'recordPayment', payload: { payment } };
  });
}
