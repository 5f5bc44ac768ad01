import { isInvoiceCounted } from './invoices';
import { calculateInvoiceTotals } from './invoiceTotals';
import { addQuantities, calculateLineTotal } from './money';
import type { RecordOrigin } from './records';
import type {
  CreditNote,
  CreditNoteContent,
  CreditNoteLine,
  Invoice,
  InvoiceRates,
  InvoiceTotals,
  OperationOf,
  ReturnedItem,
} from './types';

/** The part of a credit note that follows from its invoice and the returned items. */
export type CreditCalculation = InvoiceRates &
  InvoiceTotals &
  Pick<CreditNoteContent, 'invoiceId' | 'invoiceNumber' | 'customerId' | 'lines'>;

export function getReturnableQty(
  invoice: Pick<Invoice, 'lines' | 'returnedQuantities'>,
  lineIndex: number,
): number {
  return addQuantities(
    invoice.lines[lineIndex]?.qty ?? 0,
    -(invoice.returnedQuantities[lineIndex] ?? 0),
  );
}

export function canReturnGoods(invoice: Invoice): boolean {
  return (
    invoice.status === 'issued' &&
    invoice.lines.some((_line, lineIndex) => getReturnableQty(invoice, lineIndex) > 0)
  );
}

/**
 * Credits the value of everything returned so far, minus what was credited before. Rounding
 * therefore never accumulates, and the parts of a full return add up to the invoice's total.
 * Returns `null` when `items` exceed what is left to return.
 */
export function calculateCredit(
  invoice: Invoice,
  items: readonly ReturnedItem[],
): CreditCalculation | null {
  const lines: CreditNoteLine[] = [];
  const returnedQuantities = { ...invoice.returnedQuantities };
  for (const { lineIndex, qty, condition } of items) {
    const line = invoice.lines[lineIndex];
    const previousQty = returnedQuantities[lineIndex] ?? 0;
    const cumulativeQty = addQuantities(previousQty, qty);
    if (!line || cumulativeQty > line.qty) return null;
    returnedQuantities[lineIndex] = cumulativeQty;
    const lineTotal =
      calculateLineTotal({ ...line, qty: cumulativeQty }) -
      calculateLineTotal({ ...line, qty: previousQty });
    lines.push({ ...line, lineIndex, qty, condition, lineTotal });
  }

  const before = calculateReturnedTotals(invoice, invoice.returnedQuantities);
  const after = calculateReturnedTotals(invoice, returnedQuantities);
  const { id, number, customerId, posClassId, posClassName, discountPct, taxRate } = invoice;
  return {
    invoiceId: id,
    invoiceNumber: number,
    customerId,
    posClassId,
    posClassName,
    discountPct,
    taxRate,
    lines,
    subtotal: after.subtotal - before.subtotal,
    discount: after.discount - before.discount,
    tax: after.tax - before.tax,
    total: after.total - before.total,
  };
}

export function createCreditNote(
  { payload, createdAt }: OperationOf<'issueCreditNote'>,
  origin: RecordOrigin,
  invoice: Invoice,
): CreditNote {
  return {
    ...payload.creditNote,
    ...origin,
    issuedAt: createdAt,
    isCounted: isInvoiceCounted(invoice),
  };
}

/** Records the return on its invoice. Adding the same credit note again changes nothing. */
export function addCreditNote(invoice: Invoice, creditNote: CreditNoteContent): Invoice {
  if (invoice.creditNoteIds.includes(creditNote.id)) return invoice;
  const returnedQuantities = { ...invoice.returnedQuantities };
  for (const { lineIndex, qty } of creditNote.lines) {
    returnedQuantities[lineIndex] = addQuantities(returnedQuantities[lineIndex] ?? 0, qty);
  }
  return {
    ...invoice,
    returnedQuantities,
    creditNoteIds: [...invoice.creditNoteIds, creditNote.id],
    creditedAmount: invoice.creditedAmount + creditNote.total,
  };
}

function calculateReturnedTotals(
  invoice: Invoice,
  returnedQuantities: Invoice['returnedQuantities'],
): InvoiceTotals {
  const lines = invoice.lines.map(({ unitPrice }, lineIndex) => ({
    unitPrice,
    qty: returnedQuantities[lineIndex] ?? 0,
  }));
  return calculateInvoiceTotals({ ...invoice, lines });
}
