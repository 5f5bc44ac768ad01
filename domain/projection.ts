import { createInvoice, isInvoiceRejected, markInvoiceVoid } from './invoices';
import { createCashSalePayment, createPayment, createReversal } from './payments';
import { getRecordOrigin, type RecordOrigin } from './records';
import { applyTourOperation, markStopVisited } from './tours';
import type {
  Customer,
  EpochMs,
  InstallationIdentity,
  Invoice,
  MinorUnits,
  Operation,
  OperationOf,
  Payment,
  QueuedOperation,
  Tour,
  VisitReference,
} from './types';

/** What a delegate sees: the pulled records with the queued operations applied on top. */
export interface Projection {
  invoices: Map<string, Invoice>;
  payments: Map<string, Payment>;
  tours: Map<string, Tour>;
  /** By customer id: the queued amounts that the pulled balance does not include. */
  balanceChanges: Map<string, MinorUnits>;
}

interface BalanceChange {
  customerId: string;
  amount: MinorUnits;
}

export function getProjectedBalance(projection: Projection, customer: Customer): MinorUnits {
  return customer.balance + (projection.balanceChanges.get(customer.id) ?? 0);
}

/**
 * Returns a copy of `base` with `queuedOperations` applied. An operation stays queued for a while
 * after it is posted, so each step first checks whether the pulled data already includes it.
 */
export function projectOperations(
  base: Projection,
  queuedOperations: readonly QueuedOperation[],
  installation: InstallationIdentity,
  customers: ReadonlyMap<string, Customer>,
): Projection {
  const projection: Projection = {
    invoices: new Map(base.invoices),
    payments: new Map(base.payments),
    tours: new Map(base.tours),
    balanceChanges: new Map(base.balanceChanges),
  };
  for (const { sequence, operation } of queuedOperations) {
    const change = projectOperation(
      projection,
      operation,
      getRecordOrigin(installation, operation, 'pending'),
    );
    if (!change) continue;
    const { customerId, amount } = change;
    const includedSequence = customers.get(customerId)?.postedSequences[installation.id] ?? 0;
    if (sequence > includedSequence) {
      projection.balanceChanges.set(
        customerId,
        (projection.balanceChanges.get(customerId) ?? 0) + amount,
      );
    }
  }
  return projection;
}

function projectOperation(
  projection: Projection,
  operation: Operation,
  origin: RecordOrigin,
): BalanceChange | null {
  switch (operation.type) {
    case 'issueInvoice':
      return projectIssue(projection, operation, origin);
    case 'voidInvoice':
      return projectVoid(projection, operation, origin);
    case 'recordPayment': {
      const payment = createPayment(operation.payload.payment, origin, operation.createdAt);
      projectVisit(projection, payment, payment.at);
      return { customerId: payment.customerId, amount: projectPayment(projection, payment) };
    }
    case 'retryInvoice': {
      const invoice = projection.invoices.get(operation.payload.invoiceId);
      if (invoice && isInvoiceRejected(invoice)) {
        projection.invoices.set(invoice.id, { ...invoice, syncState: 'pending' });
      }
      return null;
    }
    case 'startTour':
    case 'skipVisit':
    case 'endTour': {
      const tour = projection.tours.get(operation.payload.tourId);
      if (tour) projection.tours.set(tour.id, applyTourOperation(tour, operation) ?? tour);
      return null;
    }
  }
}

function projectIssue(
  projection: Projection,
  operation: OperationOf<'issueInvoice'>,
  origin: RecordOrigin,
): BalanceChange | null {
  const invoice =
    projection.invoices.get(operation.payload.invoice.id) ?? createInvoice(operation, origin);
  if (invoice.operationId !== operation.id) return null;
  projection.invoices.set(invoice.id, invoice);
  projectVisit(projection, invoice, invoice.issuedAt);

  const payment = createCashSalePayment(operation, origin);
  const paymentChange = payment ? projectPayment(projection, payment) : 0;
  return { customerId: invoice.customerId, amount: getChargedTotal(invoice) + paymentChange };
}

function projectVoid(
  projection: Projection,
  operation: OperationOf<'voidInvoice'>,
  origin: RecordOrigin,
): BalanceChange | null {
  let invoice = projection.invoices.get(operation.payload.invoiceId);
  if (!invoice) return null;
  if (invoice.status === 'issued') {
    invoice = { ...markInvoiceVoid(invoice, operation), syncState: 'pending' };
    projection.invoices.set(invoice.id, invoice);
  }

  let amount = invoice.voidOperationId === operation.id ? -getChargedTotal(invoice) : 0;
  for (const paymentId of operation.payload.refundedPaymentIds) {
    const payment = projection.payments.get(paymentId);
    if (!payment) continue;
    projection.payments.set(payment.id, { ...payment, isReversed: true });
    amount += projectPayment(projection, createReversal(payment, origin, operation.createdAt));
  }
  return { customerId: invoice.customerId, amount };
}

/** Adds `payment` unless it was pulled. Returns its balance change, or 0 if it is a duplicate. */
function projectPayment(projection: Projection, payment: Payment): MinorUnits {
  const knownPayment = projection.payments.get(payment.id) ?? payment;
  projection.payments.set(payment.id, knownPayment);
  return knownPayment.operationId === payment.operationId ? -payment.amount : 0;
}

function projectVisit(
  projection: Projection,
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
