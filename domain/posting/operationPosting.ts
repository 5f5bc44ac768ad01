import { isPlausibleDate, toBusinessDate } from '../dates';
import { parseJson } from '../json';
import { createPayment } from '../payments';
import { getRecordOrigin } from '../records';
import { isValidOperation } from '../schemas/operations';
import type { Operation, OperationEnvelope, ReviewSubject } from '../types';
import { postCreditNote } from './creditNotePosting';
import { postIssue, postRetry, postVoid } from './invoicePosting';
import { findOwnDocument, type Ledger } from './ledger';
import { postPayment } from './paymentPosting';
import {
  describeCreditNote,
  describeInvoice,
  describePayment,
  EMPTY_SUBJECT,
  flagOperation,
  rejectOperation,
} from './reviewItems';
import { postTourOperation } from './tourPosting';
import { postSettlement } from './vanPosting';

/** Returns `null` when the envelope's content is not a valid operation with the envelope's id. */
export function parseEnvelope(envelope: OperationEnvelope): Operation | null {
  const content = parseJson(envelope.content);
  return isValidOperation(content) && content.id === envelope.id ? content : null;
}

export function rejectMalformedEnvelope(ledger: Ledger, envelope: OperationEnvelope): void {
  const header = {
    id: envelope.id,
    businessDate: toBusinessDate(ledger.serverTime),
    createdAt: ledger.serverTime,
  };
  rejectOperation(ledger, header, {
    kind: 'unreadable',
    code: 'malformed',
    subject: EMPTY_SUBJECT,
  });
}

/** Applies `operation` to `ledger`, or records a rejection. It never throws for invalid data. */
export function postOperation(ledger: Ledger, operation: Operation): void {
  applyOperation(ledger, operation);

  if (!isPlausibleDate(operation.businessDate, ledger.serverTime)) {
    const subject = describeFinancialRecord(ledger, operation);
    if (subject) flagOperation(ledger, operation, 'implausibleDate', subject);
  } else if (
    ledger.latestBusinessDate === null ||
    operation.businessDate > ledger.latestBusinessDate
  ) {
    ledger.latestBusinessDate = operation.businessDate;
  }
}

function applyOperation(ledger: Ledger, operation: Operation): void {
  switch (operation.type) {
    case 'issueInvoice':
      return postIssue(ledger, operation);
    case 'retryInvoice':
      return postRetry(ledger, operation);
    case 'voidInvoice':
      return postVoid(ledger, operation);
    case 'recordPayment': {
      const origin = getRecordOrigin(ledger.author, operation, 'synced');
      return postPayment(
        ledger,
        operation,
        createPayment(operation.payload.payment, origin, operation.createdAt),
      );
    }
    case 'issueCreditNote':
      return postCreditNote(ledger, operation);
    case 'submitSettlement':
      return postSettlement(ledger, operation);
    case 'startTour':
    case 'skipVisit':
    case 'endTour':
      return postTourOperation(ledger, operation);
  }
}

/** Returns the record that takes its business date from `operation`, if there is one. */
function describeFinancialRecord(
  ledger: Ledger,
  { type, payload }: Operation,
): ReviewSubject | null {
  if (type === 'issueInvoice' && findOwnDocument(ledger, ledger.invoices, payload.invoice.id)) {
    return describeInvoice(payload.invoice);
  }
  if (type === 'issueCreditNote') return describeCreditNote(payload.creditNote);
  return type === 'recordPayment' ? describePayment(payload.payment) : null;
}
