import { createReversal, isPaymentReversible } from '../payments';
import { getRecordOrigin } from '../records';
import type { BusinessDate, OperationHeader, Payment, Resolution } from '../types';
import { addUnsettledPayment } from '../vans';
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
  addPayment(ledger, { ...payment, invoiceId, settlementIndex: ledger.van.settlementCount });
  recordVisit(ledger, payment, payment.at);
}

/** The delegate hands the money back from the van, so it belongs to the current settlement. */
export function postRefund(ledger: Ledger, operation: OperationHeader, payment: Payment): void {
  const reversal = createReversal(
    payment,
    getRecordOrigin(ledger.author, operation, 'synced'),
    operation.createdAt,
  );
  addReversal(ledger, payment, { ...reversal, settlementIndex: ledger.van.settlementCount });
}

/**
 * A supervisor's reversal belongs to the original's settlement: correcting a typing error lowers
 * the cash that is still expected, but a cheque that bounces later does not affect the next day.
 */
export function postOfficeReversal(
  ledger: Ledger,
  payment: Payment,
  businessDate: BusinessDate,
  resolution: Resolution<'reversed'>,
): void {
  const reversal = createReversal(payment, { ...payment, businessDate }, resolution.at);
  addReversal(ledger, payment, { ...reversal, resolution });
}

function addReversal(ledger: Ledger, payment: Payment, reversal: Payment): void {
  if (!isPaymentReversible(payment)) return;
  ledger.payments.set({ ...payment, isReversed: true });
  addPayment(ledger, reversal);
}

function addPayment(ledger: Ledger, payment: Payment): void {
  ledger.payments.set(payment);
  if (payment.settlementIndex === ledger.van.settlementCount)
    ledger.van = addUnsettledPayment(ledger.van, payment);
  const invoice = findOwnDocument(ledger, ledger.invoices, payment.invoiceId);
  if (invoice) ledger.invoices.set({ ...invoice, paidAmount: invoice.paidAmount + payment.amount });
}
