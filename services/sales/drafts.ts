import { repeatInvoiceLines, setLineQuantity } from '@/domain/drafts';
import type { DraftLine, Invoice, Product } from '@/domain/types';

import type { DelegateWorkspace } from '../workspace';
import type { SaleTarget } from './customerDocuments';

/** A draft that may not exist yet: it is stored only while it has a line. */
export interface DraftTarget extends SaleTarget {
  draftId: string;
}

/** A `qty` of 0 removes the product's line. */
export async function setDraftQuantity(
  workspace: DelegateWorkspace,
  target: DraftTarget,
  product: Product,
  qty: number,
): Promise<void> {
  const lines = workspace.delegate.drafts.findDraft(target.draftId)?.lines ?? [];
  await saveDraftLines(workspace, target, setLineQuantity(lines, product, qty));
}

/** Fills the draft with the lines of `invoice` at current prices. Returns how many were omitted. */
export async function repeatOrder(
  workspace: DelegateWorkspace,
  target: DraftTarget,
  invoice: Invoice,
): Promise<number> {
  const lines = repeatInvoiceLines(invoice.lines, workspace.replica.store.getState().products);
  await saveDraftLines(workspace, target, lines);
  return invoice.lines.length - lines.length;
}

export async function saveDraftLines(
  { delegate, dependencies }: DelegateWorkspace,
  target: DraftTarget,
  lines: DraftLine[],
): Promise<void> {
  const { draftId, customerId, tourId, visitId } = target;
  if (delegate.projection.getState().invoices.has(draftId)) return;
  if (lines.length === 0) await delegate.drafts.removeDrafts([draftId]);
  else
    await delegate.drafts.saveDraft({
      id: draftId,
      customerId,
      tourId,
      visitId,
      lines,
      editedAt: dependencies.getTime(),
    });
}
