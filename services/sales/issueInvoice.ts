import { checkCredit, type CreditCheck } from '@/domain/credit';
import { assertLineCount } from '@/domain/drafts';
import { AppError } from '@/domain/errors';
import { calculateInvoiceTotals } from '@/domain/invoiceTotals';
import { LIMITS } from '@/domain/limits';
import { calculateLineTotal } from '@/domain/money';
import type { InvoiceContent, InvoiceDraft, InvoiceTotals, MinorUnits } from '@/domain/types';

import type { DelegateWorkspace } from '../workspace';
import { copyCustomerDetails, getCustomer, getCustomerBalance } from './customerDocuments';
import { recordOperation } from './recordOperation';

export type SaleTerms = 'cash' | 'credit';

/** Locks the draft as an invoice with the same id. A second call for one draft does nothing. */
export async function issueInvoice(
  workspace: DelegateWorkspace,
  draftId: string,
  terms: SaleTerms,
): Promise<void> {
  const { delegate, dependencies } = workspace;
  await recordOperation(workspace, ({ getNextNumber }) => {
    if (delegate.projection.getState().invoices.has(draftId)) return null;
    const draft = delegate.drafts.findDraft(draftId);
    if (!draft) throw new AppError('invoiceEmpty', `Draft not found: draftId=${draftId}`);

    const invoice = createInvoiceContent(workspace, draft, getNextNumber('invoice'), terms);
    if (
      terms === 'credit' &&
      checkCreditSale(workspace, draft.customerId, invoice.total).result === 'block'
    ) {
      throw new AppError('creditBlocked', `Credit limit exceeded: customerId=${draft.customerId}`);
    }
    return {
      type: 'issueInvoice',
      payload: { invoice, cashPaymentId: terms === 'cash' ? dependencies.createId() : null },
    };
  });
  // The sale is already stored, so a failure here must not be shown as a failed sale.
  await delegate.drafts
    .removeDrafts([draftId])
    .catch((error: unknown) => dependencies.reportError(error, 'drafts'));
}

function checkCreditSale(
  workspace: DelegateWorkspace,
  customerId: string,
  total: MinorUnits,
): CreditCheck {
  return checkCredit({
    total,
    balance: getCustomerBalance(workspace, customerId),
    creditLimit: getCustomer(workspace, customerId).creditLimit,
    creditPolicy: workspace.profile.store.getState().company.creditPolicy,
  });
}

function createInvoiceContent(
  workspace: DelegateWorkspace,
  draft: InvoiceDraft,
  number: string,
  terms: SaleTerms,
): InvoiceContent {
  assertLineCount(draft.lines.length);
  const { products, posClasses } = workspace.replica.store.getState();
  const inactiveLine = draft.lines.find((line) => !products.get(line.productId)?.active);
  if (inactiveLine)
    throw new AppError(
      'productUnavailable',
      `Product is inactive: productId=${inactiveLine.productId}`,
    );

  const { posClassId } = getCustomer(workspace, draft.customerId);
  const posClass = posClasses.get(posClassId);
  if (!posClass)
    throw new AppError(
      'customerUnavailable',
      `POS class is not in the replica: posClassId=${posClassId}`,
    );

  const rates = {
    discountPct: posClass.discountPct,
    taxRate: workspace.profile.store.getState().company.taxRate,
  };
  const totals = calculateInvoiceTotals({ lines: draft.lines, ...rates });
  assertTotalsWithinLimit(totals);
  return {
    id: draft.id,
    number,
    ...copyCustomerDetails(workspace, draft, terms === 'cash' ? 0 : totals.total),
    posClassId,
    posClassName: posClass.name,
    ...rates,
    lines: draft.lines.map((line) => ({ ...line, lineTotal: calculateLineTotal(line) })),
    ...totals,
  };
}

function assertTotalsWithinLimit({ subtotal, total }: InvoiceTotals): void {
  if (Math.max(subtotal, total) > LIMITS.amount) {
    throw new AppError(
      'amountTooLarge',
      `Invoice exceeds the amount limit: limit=${LIMITS.amount}`,
    );
  }
}
