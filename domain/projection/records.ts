import { addCreditNote, createCreditNote } from '../creditNotes';
import { createInvoice, isInvoiceRejected, markInvoiceVoid } from '../invoices';
import { createCashSalePayment, createPayment, createReversal } from '../payments';
import type { RecordOrigin } from '../records';
import { createSettlement } from '../settlements';
import { listRestockedLines, toStockLines } from '../stock';
import { applyTourOperation, markStopVisited } from '../tours';
import type {
  DelegateRecord,
  EpochMs,
  Invoice,
  MinorUnits,
  Operation,
  OperationOf,
  VisitReference,
} from '../types';
import type { OperationEffect, MutableProjection } from './types';

/** Adds the records of `operation` to `projection`, unless they were pulled. Returns its effect. */
export function projectRecords(
  projection: MutableProjection,
  operation: Operation,
  origin: RecordOrigin,
): OperationEffect {
  switch (operation.type) {
    case 'issueInvoice':
      return projectIssue(projection, operation, origin);
    case 'voidInvoice':
      return projectVoid(projection, operation, origin);
    case 'issueCreditNote':
      return projectCreditNote(projection, operation, origin);
    case 'recordPayment': {
      const payment = addRecord(
        projection.payments,
        createPayment(operation.payload.payment, origin, operation.createdAt),
      );
      if (!payment) return {};
      projectVisit(projection, payment, payment.at);
      return { customerId: payment.customerId, payments: [payment] };
    }
    case 'submitSettlement':
      return {
        settlement: addRecord(
          projection.settlements,
          createSettlement(operation, origin, projection.van),
        ),
      };
    case 'retryInvoice': {
      const invoice = projection.invoices.get(operation.payload.invoiceId);
      if (invoice && isInvoiceRejected(invoice))
        projection.invoices.set(invoice.id, { ...invoice, syncState: 'pending' });
      return {};
    }
    case 'startTour':
    case 'skipVisit':
    case 'endTour': {
      const tour = projection.tours.get(operation.payload.tourId);
      if (tour) projection.tours.set(tour.id, applyTourOperation(tour, operation) ?? tour);
      return {};
    }
  }
}

function projectIssue(
  projection: MutableProjection,
  operation: OperationOf<'issueInvoice'>,
  origin: RecordOrigin,
): OperationEffect {
  const invoice = addRecord(projection.invoices, createInvoice(operation, origin));
  if (!invoice) return {};
  projectVisit(projection, invoice, invoice.issuedAt);

  const cashPayment = createCashSalePayment(operation, origin);
  const payment = cashPayment && addRecord(projection.payments, cashPayment);
  return {
    customerId: invoice.customerId,
    chargedAmount: getChargedTotal(invoice),
    payments: payment ? [payment] : [],
    stockLines: toStockLines(invoice.lines, -1),
  };
}

function projectVoid(
  projection: MutableProjection,
  operation: OperationOf<'voidInvoice'>,
  origin: RecordOrigin,
): OperationEffect {
  let invoice = projection.invoices.get(operation.payload.invoiceId);
  if (!invoice) return {};
  if (invoice.status === 'issued') {
    invoice = { ...markInvoiceVoid(invoice, operation), syncState: 'pending' };
    projection.invoices.set(invoice.id, invoice);
  }

  const payments = operation.payload.refundedPaymentIds.flatMap((paymentId) => {
    const payment = projection.payments.get(paymentId);
    if (!payment) return [];
    projection.payments.set(payment.id, { ...payment, isReversed: true });
    return (
      addRecord(projection.payments, createReversal(payment, origin, operation.createdAt)) ?? []
    );
  });
  const { customerId, voidOperationId, lines } = invoice;
  if (voidOperationId !== operation.id) return { customerId, payments };
  return {
    customerId,
    payments,
    chargedAmount: -getChargedTotal(invoice),
    stockLines: toStockLines(lines, 1),
  };
}

function projectCreditNote(
  projection: MutableProjection,
  operation: OperationOf<'issueCreditNote'>,
  origin: RecordOrigin,
): OperationEffect {
  const invoice = projection.invoices.get(operation.payload.creditNote.invoiceId);
  const creditNote =
    invoice && addRecord(projection.creditNotes, createCreditNote(operation, origin, invoice));
  if (!creditNote) return {};
  projection.invoices.set(invoice.id, addCreditNote(invoice, creditNote));
  return {
    customerId: creditNote.customerId,
    chargedAmount: creditNote.isCounted ? -creditNote.total : 0,
    stockLines: listRestockedLines(creditNote),
  };
}

/** Prefers the pulled version. Returns `undefined` when another operation created the record. */
function addRecord<Document extends DelegateRecord>(
  records: Map<string, Document>,
  newRecord: Document,
): Document | undefined {
  const record = records.get(newRecord.id) ?? newRecord;
  records.set(record.id, record);
  return record.operationId === newRecord.operationId ? record : undefined;
}

function projectVisit(
  projection: MutableProjection,
  { tourId, visitId }: VisitReference,
  at: EpochMs,
): void {
  const tour = tourId === null ? undefined : projection.tours.get(tourId);
  if (tour) projection.tours.set(tour.id, markStopVisited(tour, visitId, at));
}

/** Returns what issuing `invoice` added to the balance, whether or not it was voided later. */
function getChargedTotal(invoice: Invoice): MinorUnits {
  return invoice.rejectionReason === null ? invoice.total : 0;
}
