import { isEqual, pick } from 'es-toolkit';

import { calculateInvoiceTotals } from '../invoiceTotals';
import { calculateLineTotal } from '../money';
import { wasRecentValue } from '../previousValues';
import type { InvoiceContent, PreviousValue, RejectionReason } from '../types';
import type { Ledger } from './ledger';
import { createReason } from './reviewItems';
import { isKnownStop } from './tourPosting';

/**
 * Returns why `invoice` cannot post, or `null` when it can. Reasons that a supervisor cannot
 * accept are checked first, so that an acceptable reason never hides one of them.
 */
export function findRejectionReason(
  ledger: Ledger,
  invoice: InvoiceContent,
): RejectionReason | null {
  const { company, products, serverTime } = ledger;
  const customer = ledger.customers.get(invoice.customerId);
  const posClass = ledger.posClasses.get(invoice.posClassId);
  const knownLines = invoice.lines.flatMap((line) => {
    const product = products.get(line.productId);
    return product ? [{ line, product }] : [];
  });
  if (
    !customer ||
    !posClass ||
    knownLines.length < invoice.lines.length ||
    !isKnownStop(ledger, invoice)
  ) {
    return createReason('unknownRecord');
  }
  if (!hasCorrectTotals(invoice)) return createReason('miscalculated');

  function isAcceptedValue<Value>(
    copiedValue: Value,
    currentValue: Value,
    previousValues: PreviousValue<Value>[],
  ): boolean {
    return copiedValue === currentValue || wasRecentValue(previousValues, copiedValue, serverTime);
  }

  if (!isAcceptedValue(invoice.taxRate, company.taxRate, company.previousValues)) {
    return createReason('taxRateMismatch');
  }
  if (!isAcceptedValue(invoice.posClassId, customer.posClassId, customer.previousValues)) {
    return createReason('posClassMismatch');
  }
  if (!isAcceptedValue(invoice.discountPct, posClass.discountPct, posClass.previousValues)) {
    return createReason('discountMismatch');
  }
  const mispricedLine = knownLines.find(
    ({ line, product }) =>
      !isAcceptedValue(line.unitPrice, product.unitPrice, product.previousValues),
  );
  if (mispricedLine) return createReason('priceMismatch', mispricedLine.product.name);

  const inactiveLine = knownLines.find(({ product }) => !product.active);
  return inactiveLine ? createReason('productInactive', inactiveLine.product.name) : null;
}

function hasCorrectTotals(invoice: InvoiceContent): boolean {
  return (
    invoice.lines.every((line) => line.lineTotal === calculateLineTotal(line)) &&
    isEqual(
      pick(invoice, ['subtotal', 'discount', 'tax', 'total']),
      calculateInvoiceTotals(invoice),
    )
  );
}
