import { groupBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { Effect } from '@/domain/posting/effects';
import type { OperationAuthor } from '@/domain/records';
import { addToSummary, createSummary, parseSummary } from '@/domain/summaries';
import type { BusinessDate, SummaryDocument } from '@/domain/types';

import { findDocuments } from '../common/documents';

/** Returns the delegate's summary of each affected period, with `effects` added. */
export async function loadUpdatedSummaries(
  transaction: Transaction,
  collectionName: 'dailySummaries' | 'monthlySummaries',
  { companyId, delegateId }: OperationAuthor,
  effects: Effect[],
  getPeriod: (date: BusinessDate) => string,
): Promise<SummaryDocument[]> {
  const effectsByPeriod = groupBy(effects, (effect) => getPeriod(effect.businessDate));
  const getSummaryId = (period: string): string => `${delegateId}_${period}`;
  const storedDocuments = await findDocuments(
    transaction,
    collectionName,
    Object.keys(effectsByPeriod).map(getSummaryId),
  );

  return Object.entries(effectsByPeriod).map(([period, periodEffects]) => {
    const id = getSummaryId(period);
    const storedDocument = storedDocuments.get(id);
    const summary = storedDocument ? parseSummary(storedDocument) : createSummary();
    for (const { difference } of periodEffects) addToSummary(summary, difference);
    return { id, companyId, delegateId, period, content: JSON.stringify(summary) };
  });
}
