import { pick } from 'es-toolkit';

import type { RecordOrigin } from './records';
import type { EpochMs, MinorUnits, OperationOf, Payment, PaymentContent } from './types';

export function createPayment(content: PaymentContent, origin: RecordOrigin, at: EpochMs): Payment {
  return {
    ...content,
    ...origin,
    at,
    reversesPaymentId: null,
    isReversed: false,
    resolution: null,
    settlementIndex: null,
  };
}

/** Returns the payment inside a cash sale, or `null` for a sale on credit. */
export function createCashSalePayment(
  { payload, createdAt }: OperationOf<'issueInvoice'>,
  origin: RecordOrigin,
): Payment | null {
  const { invoice, cashPaymentId } = payload;
  if (cashPaymentId === null || invoice.total === 0) return null;
  const content: PaymentContent = {
    ...pick(invoice, [
      'number',
      'customerId',
      'customerName',
      'customerAddress',
      'customerTaxNumber',
      'tourId',
      'visitId',
      'balanceAfter',
    ]),
    id: cashPaymentId,
    invoiceId: invoice.id,
    amount: invoice.total,
    method: 'cash',
    reference: null,
  };
  return createPayment(content, origin, createdAt);
}

/** The reversal's id derives from the original's, so a payment can be reversed only once. */
export function createReversal(payment: Payment, origin: RecordOrigin, at: EpochMs): Payment {
  return {
    ...payment,
    ...origin,
    id: `${payment.id}-reversal`,
    amount: -payment.amount,
    at,
    reversesPaymentId: payment.id,
    isReversed: false,
  };
}

export function isPaymentReversible(payment: Payment): boolean {
  return !payment.isReversed && payment.reversesPaymentId === null;
}

/** Returns the payments that name `invoiceId` and have not been reversed. */
export function findInvoicePayments(payments: Iterable<Payment>, invoiceId: string): Payment[] {
  return Array.from(payments).filter(
    (payment) => payment.invoiceId === invoiceId && isPaymentReversible(payment),
  );
}

/** Returns the part of `amount` that exceeds the customer's debt. */
export function calculateOverpayment(amount: MinorUnits, balance: MinorUnits): MinorUnits {
  return Math.max(0, amount - Math.max(0, balance));
}
