import { omit, sortBy, sumBy } from 'es-toolkit';

import { STATEMENT_ENTRY_KINDS, type Statement, type StatementEntry } from './api/statements';
import type { RecordCollection } from './customerHistory';
import type { Collections, Customer, DateRange, EpochMs, OpeningBalance } from './types';

/** The only fields that a statement reads. Lines, which are most of a document, are not among them. */
export const STATEMENT_FIELDS = {
  invoices: ['id', 'number', 'businessDate', 'issuedAt', 'total', 'postedAt', 'voidedAt'],
  payments: ['id', 'number', 'businessDate', 'at', 'amount', 'method', 'reference'],
  creditNotes: ['id', 'number', 'businessDate', 'issuedAt', 'total', 'invoiceNumber', 'isCounted'],
} as const;

export type StatementRecord<Name extends RecordCollection> = Pick<
  Collections[Name],
  (typeof STATEMENT_FIELDS)[Name][number] & keyof Collections[Name]
>;

/** One consistent read of a customer, and of all its records from a statement's start date on. */
export interface StatementSources {
  customer: Pick<Customer, 'name' | 'address' | 'taxNumber' | 'balance'>;
  invoices: StatementRecord<'invoices'>[];
  payments: StatementRecord<'payments'>[];
  creditNotes: StatementRecord<'creditNotes'>[];
  openingBalance: OpeningBalance | undefined;
}

type Movement = Omit<StatementEntry, 'id' | 'balance'> & { time: EpochMs };

/**
 * The opening figure is the current balance minus every movement since `startDate`, so earlier
 * records are never needed.
 */
export function buildStatement(
  sources: StatementSources,
  { startDate, endDate }: DateRange,
): Statement {
  const { customer } = sources;
  const movements = listMovements(sources).filter(({ businessDate }) => businessDate >= startDate);
  const openingBalance = customer.balance - sumBy(movements, ({ amount }) => amount);

  const entries: StatementEntry[] = [];
  let balance = openingBalance;
  for (const movement of movements.filter(({ businessDate }) => businessDate <= endDate)) {
    balance += movement.amount;
    const id = `${movement.kind}-${movement.documentId}`;
    entries.push({ ...omit(movement, ['time']), id, balance });
  }

  return {
    startDate,
    endDate,
    customerName: customer.name,
    customerAddress: customer.address,
    customerTaxNumber: customer.taxNumber,
    openingBalance,
    debitTotal: sumBy(entries, ({ amount }) => Math.max(0, amount)),
    creditTotal: sumBy(entries, ({ amount }) => Math.max(0, -amount)),
    closingBalance: balance,
    entries,
  };
}

/** Returns every change to the balance, oldest first. */
function listMovements(sources: StatementSources): Movement[] {
  const movements = [
    ...(sources.openingBalance ? [createOpeningMovement(sources.openingBalance)] : []),
    ...sources.invoices.flatMap(listInvoiceMovements),
    ...sources.payments.map(createPaymentMovement),
    ...sources.creditNotes.filter(({ isCounted }) => isCounted).map(createCreditMovement),
  ];
  return sortBy(movements, [
    'businessDate',
    'time',
    ({ kind }) => STATEMENT_ENTRY_KINDS.indexOf(kind),
    'number',
  ]);
}

/** It precedes the other movements of its date, whenever it was imported. */
function createOpeningMovement({ id, businessDate, amount }: OpeningBalance): Movement {
  const details = { number: null, method: null, reference: null };
  return { ...details, kind: 'openingBalance', documentId: id, businessDate, time: 0, amount };
}

/** A void has its invoice's date, as in reports, and follows it even if the clock was set back. */
function listInvoiceMovements(invoice: StatementRecord<'invoices'>): Movement[] {
  const { id, number, businessDate, issuedAt, total, postedAt, voidedAt } = invoice;
  if (postedAt === null) return [];
  const details = { documentId: id, businessDate, number, method: null, reference: null };
  const charge: Movement = { ...details, kind: 'invoice', time: issuedAt, amount: total };
  if (voidedAt === null) return [charge];
  return [charge, { ...details, kind: 'void', time: Math.max(issuedAt, voidedAt), amount: -total }];
}

function createPaymentMovement(payment: StatementRecord<'payments'>): Movement {
  const { id, number, businessDate, at, amount, method, reference } = payment;
  const details = { documentId: id, businessDate, number, method, reference };
  return { ...details, kind: amount < 0 ? 'reversal' : 'payment', time: at, amount: -amount };
}

function createCreditMovement(creditNote: StatementRecord<'creditNotes'>): Movement {
  const { id, number, businessDate, issuedAt, total, invoiceNumber } = creditNote;
  const details = { documentId: id, businessDate, number, method: null, reference: invoiceNumber };
  return { ...details, kind: 'creditNote', time: issuedAt, amount: -total };
}
