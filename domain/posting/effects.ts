import { sumBy } from 'es-toolkit';

import { getOpenAmount } from '../invoices';
import {
  addToSummary,
  calculateOutstanding,
  summarizeCreditNote,
  summarizeInvoice,
  summarizePayment,
  summarizeTour,
} from '../summaries';
import type { BusinessDate, Customer, MinorUnits, Summary } from '../types';
import { findOwnDocument, type Ledger } from './ledger';
import type { DocumentChange } from './trackedDocuments';

/**
 * What one changed document adds to the totals: its new contribution minus its old one. Every
 * balance and summary derives from these differences, so no transition can apply an amount twice.
 */
export interface Effect {
  businessDate: BusinessDate;
  customerId: string | null;
  tourId: string | null;
  difference: Summary;
}

export interface BalanceChange {
  customer: Customer;
  amount: MinorUnits;
  /** The changes to `customer.recentCharges`. */
  chargesByDate: Record<BusinessDate, MinorUnits>;
}

export function listEffects(ledger: Ledger): Effect[] {
  const tourEffects = ledger.tours.listChanges().map((change) => ({
    businessDate: change.after.date,
    customerId: null,
    tourId: null,
    difference: calculateDifference(change, summarizeTour),
  }));
  return [
    ...ledger.invoices.listChanges().map((change) => createRecordEffect(change, summarizeInvoice)),
    ...ledger.payments.listChanges().map((change) => createRecordEffect(change, summarizePayment)),
    ...ledger.creditNotes
      .listChanges()
      .map((change) => createRecordEffect(change, summarizeCreditNote)),
    ...tourEffects,
  ];
}

export function updateTourSales(ledger: Ledger, effects: Effect[]): void {
  for (const { tourId, difference } of effects) {
    const tour = findOwnDocument(ledger, ledger.tours, tourId);
    if (tour && difference.totals.sales !== 0) {
      ledger.tours.set({ ...tour, salesTotal: tour.salesTotal + difference.totals.sales });
    }
  }
}

/**
 * The customer of a rejection is included with an amount of 0, because the handheld must learn
 * that the balance now accounts for that operation.
 */
export function listBalanceChanges(ledger: Ledger, effects: Effect[]): BalanceChange[] {
  const rejections = ledger.rejections.listChanges().map(({ after }) => after);
  const customerIds = new Set(
    [...effects, ...rejections].flatMap(({ customerId }) => customerId ?? []),
  );
  return [...customerIds].flatMap((customerId) => {
    const customer = ledger.customers.get(customerId);
    if (!customer) return [];
    const customerEffects = effects.filter((effect) => effect.customerId === customerId);
    const amount = sumBy(customerEffects, ({ difference }) =>
      calculateOutstanding(difference.totals),
    );
    return [{ customer, amount, chargesByDate: sumChargeChanges(ledger, customerId) }];
  });
}

function sumChargeChanges(ledger: Ledger, customerId: string): Record<BusinessDate, MinorUnits> {
  const chargesByDate: Record<BusinessDate, MinorUnits> = {};
  for (const { before, after } of ledger.invoices.listChanges()) {
    if (after.customerId !== customerId) continue;
    const change = getOpenAmount(after) - (before ? getOpenAmount(before) : 0);
    chargesByDate[after.businessDate] = (chargesByDate[after.businessDate] ?? 0) + change;
  }
  return chargesByDate;
}

function createRecordEffect<Document extends Omit<Effect, 'difference'>>(
  change: DocumentChange<Document>,
  summarizeDocument: (document: Document) => Summary,
): Effect {
  const { businessDate, customerId, tourId } = change.after;
  return {
    businessDate,
    customerId,
    tourId,
    difference: calculateDifference(change, summarizeDocument),
  };
}

function calculateDifference<Document>(
  { before, after }: DocumentChange<Document>,
  summarizeDocument: (document: Document) => Summary,
): Summary {
  const difference = summarizeDocument(after);
  if (before) addToSummary(difference, summarizeDocument(before), -1);
  return difference;
}
