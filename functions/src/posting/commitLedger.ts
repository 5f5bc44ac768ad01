import type { Transaction } from 'firebase-admin/firestore';

import { getMonthPeriod } from '@/domain/dates';
import { listBalanceChanges, listEffects, updateTourSales } from '@/domain/posting/effects';
import { LEDGER_COLLECTIONS, type Ledger } from '@/domain/posting/ledger';

import { writeBalanceChange, type QueuePosition } from './customerBalances';
import { loadUpdatedSummaries } from './summaryDocuments';
import { saveDocument } from '../common/documents';

/**
 * Writes the ledger's changed documents with the balances and summaries that follow from them.
 * It reads before it writes, so the caller must not have written to `transaction` yet.
 * `position` is `null` when the changes come from the office instead of a handheld's queue.
 */
export async function commitLedger(
  transaction: Transaction,
  ledger: Ledger,
  position: QueuePosition | null,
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
  for (const change of listBalanceChanges(ledger, effects))
    writeBalanceChange(transaction, change, position);

  const postedSequences = {
    ...ledger.van.postedSequences,
    ...(position && { [position.id]: position.postedSequence }),
  };
  saveDocument(transaction, 'vans', { ...ledger.van, postedSequences });
}
