import { isEqual } from 'es-toolkit';

import { addCreditNote, calculateCredit, createCreditNote } from '../creditNotes';
import { getRecordOrigin } from '../records';
import { listRestockedLines } from '../stock';
import type { CreditNoteContent, Invoice, OperationOf, RejectionCode } from '../types';
import { findOwnDocument, type Ledger } from './ledger';
import { describeCreditNote, rejectOperation } from './reviewItems';
import { moveTrackedStock } from './vanPosting';

export function postCreditNote(ledger: Ledger, operation: OperationOf<'issueCreditNote'>): void {
  const content = operation.payload.creditNote;
  if (findOwnDocument(ledger, ledger.creditNotes, content.id)) return;

  const invoice = findOwnDocument(ledger, ledger.invoices, content.invoiceId);
  const subject = { ...describeCreditNote(content), invoiceId: invoice?.id ?? null };
  if (!invoice || ledger.creditNotes.get(content.id)) {
    rejectOperation(ledger, operation, { kind: 'creditNote', code: 'unknownRecord', subject });
    return;
  }
  const code = findRejectionCode(invoice, content);
  if (code) {
    rejectOperation(ledger, operation, { kind: 'creditNote', code, subject });
    return;
  }

  ledger.creditNotes.set(
    createCreditNote(operation, getRecordOrigin(ledger.author, operation, 'synced'), invoice),
  );
  ledger.invoices.set(addCreditNote(invoice, content));
  moveTrackedStock(ledger, content.id, {
    kind: 'return',
    lines: listRestockedLines(content),
    at: operation.createdAt,
    documentNumber: content.number,
  });
}

function findRejectionCode(invoice: Invoice, content: CreditNoteContent): RejectionCode | null {
  if (invoice.voidOperationId !== null) return 'invoiceVoid';
  const calculation = calculateCredit(invoice, content.lines);
  if (!calculation) return 'returnExceedsSale';
  return isEqual(content, { ...content, ...calculation }) ? null : 'miscalculated';
}
