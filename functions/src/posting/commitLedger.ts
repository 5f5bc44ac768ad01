import { getMonthPeriod } from '@/domain/dates';
import { listEffects, sumBalanceChanges, updateTourSales } from '@/domain/posting/effects';
import { LEDGER_COLLECTIONS, type Ledger } from '@/domain/posting/ledger';
import type { Installation } from '@/domain/types';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { loadUpdatedSummaries } from './summaryDocuments';
import { getCollection, saveDocument } from '../common/documents';

/**
 * Writes the ledger's changed documents with the balances and summaries that follow from them.
 * It reads before it writes, so the caller must not have written to `transaction` yet.
 * `installation` is `null` when the changes come from the office instead of a handheld's queue.
 */
export async function commitLedger(
  transaction: Transaction,
  ledger: Ledger,
  installation: Pick<Installation, 'id' | 'postedSequence'> | null,
): Promise<void> {
  const effects = listEffects(ledger);
  updateTourSales(ledger, effects);
  const [dailySummaries, monthlySummaries] = await Promise.all([
    loadUpdatedSummaries(transaction, 'dailySummaries', ledger.author, effects, (date) => date),
    loadUpdatedSummaries(transaction, 'monthlySummaries', ledger.author, effects, getMonthPeriod),
  ]);

  for (const summary of dailySummaries) saveDocument(transaction, 'dailySummaries', summary);
  for (const summary of monthlySummaries) saveDocument(transaction, 'monthlySummaries', summary);
  for (const name of LEDGER_COLLECTIONS) {
    for (const { after } of ledger[name].listChanges()) saveDocument(transaction, name, after);
  }
  // An increment needs no read, so the transaction holds no lock on a shared customer.
  for (const [customerId, balanceChange] of sumBalanceChanges(ledger, effects)) {
    transaction.update(getCollection('customers').doc(customerId), {
      balance: FieldValue.increment(balanceChange),
      ...(installation && { [`postedSequences.${installation.id}`]: installation.postedSequence }),
      hasFinancialRecords: true,
      deleted: false,
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
}
