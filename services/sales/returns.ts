import { calculateCredit, canReturnGoods } from '@/domain/creditNotes';
import { assertLineCount } from '@/domain/drafts';
import { AppError } from '@/domain/errors';
import { isInvoiceCounted } from '@/domain/invoices';
import type { ReturnedItem } from '@/domain/types';

import type { DelegateWorkspace } from '../workspace';
import { copyCustomerDetails } from './customerDocuments';
import { recordOperation } from './recordOperation';

export interface ReturnRequest {
  /** Generated when the form opens, so that submitting twice issues one credit note. */
  creditNoteId: string;
  invoiceId: string;
  reason: string;
  items: ReturnedItem[];
}

export function issueCreditNote(
  workspace: DelegateWorkspace,
  { creditNoteId, invoiceId, reason, items }: ReturnRequest,
): Promise<void> {
  return recordOperation(workspace, ({ getNextNumber }) => {
    const { invoices, creditNotes } = workspace.delegate.projection.getState();
    if (creditNotes.has(creditNoteId)) return null;
    assertLineCount(items.length);
    const invoice = invoices.get(invoiceId);
    const calculation = invoice && canReturnGoods(invoice) && calculateCredit(invoice, items);
    if (!calculation)
      throw new AppError('returnExceedsSale', `Items cannot be returned: invoiceId=${invoiceId}`);

    const target = { customerId: calculation.customerId, tourId: null, visitId: null };
    const creditNote = {
      id: creditNoteId,
      number: getNextNumber('creditNote'),
      reason,
      ...copyCustomerDetails(workspace, target, isInvoiceCounted(invoice) ? -calculation.total : 0),
      ...calculation,
    };
    return { type: 'issueCreditNote', payload: { creditNote } };
  });
}
