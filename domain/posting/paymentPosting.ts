import { createReversal, isPaymentReversible } from '../payments';
import { getRecordOrigin } from '../records';
import type { OperationHeader, Payment } from '../types';
import { findOwnDocument, type Ledger } from './ledger';
import { describePayment, rejectOperation } from './reviewItems';
import { isKnownStop, recordVisit } from './tourPosting';

export function postPayment(ledger: Ledger, operation: OperationHeader, payment: Payment): void {
  if (findOwnDocument(ledger, ledger.payments, payment.id)) return;
  const isIdTaken = ledger.payments.get(payment.id) !== undefined;
  if (isIdTaken || !ledger.customers.has(payment.customerId) || !isKnownStop(ledger, payment)) {
    rejectOperation(ledger, operation, {
      kind: 'payment',
      code: 'unknownRecord',
      subject: describePayment(payment),
    });
    return;
  }

  // The money was collected even if the named invoice never arrived, so it posts on account.
  const invoice = findOwnDocument(ledger, ledger.invoices, payment.invoiceId);
  const invoiceId = invoice?.customerId === payment.customerId ? invoice.id : null;
  ledger.payments.set({ ...payment, invoiceId });
  recordVisit(ledger, payment, payment.at);
}

export function reversePayment(ledger: Ledger, operation: OperationHeader, payment: Payment): void {
  if (!isPaymentReversible(payment)) return;
  const origin = getRecordOrigin(ledger.author, operation, 'synced');
  ledger.payments.set({ ...payment, isReversed: true });
  ledger.payments.set(createReversal(payment, origin, operation.createdAt));
}
