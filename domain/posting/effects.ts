import {
  addToSummary,
  calculateOutstanding,
  summarizeInvoice,
  summarizePayment,
  summarizeTour,
} from '../summaries';
import type { BusinessDate, MinorUnits, Summary } from '../types';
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
 * Returns the balance change by customer id. The customer of a rejection is included with 0,
 * because the handheld must learn that the balance now accounts for that operation.
 */
export function sumBalanceChanges(ledger: Ledger, effects: Effect[]): Map<string, MinorUnits> {
  const balanceChanges = new Map<string, MinorUnits>();
  function addBalanceChange(customerId: string | null, amount: MinorUnits): void {
    if (customerId === null || !ledger.customers.has(customerId)) return;
    balanceChanges.set(customerId, (balanceChanges.get(customerId) ?? 0) + amount);
  }

  for (const { after } of ledger.rejections.listChanges()) addBalanceChange(after.customerId, 0);
  for (const { customerId, difference } of effects)
    addBalanceChange(customerId, calculateOutstanding(difference.totals));
  return balanceChanges;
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
