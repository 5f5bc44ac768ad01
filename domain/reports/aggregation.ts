import { orderBy } from 'es-toolkit';

import { listRangeDates } from './ranges';
import type { DaySales, PosClassSales, RankedDelegate, RankedProduct } from '../api/reports';
import { addToSummary, createSummary, parseSummary } from '../summaries';
import type { DateRange, Summary, SummaryDocument, User } from '../types';

export const TOP_PRODUCT_COUNT = 10;

export interface MergedSummaries {
  summary: Summary;
  /** By delegate id. Only `totals` is filled. */
  delegateSummaries: Map<string, Summary>;
}

export function mergeSummaries(
  documents: readonly Pick<SummaryDocument, 'delegateId' | 'content'>[],
): MergedSummaries {
  const summary = createSummary();
  const delegateSummaries = new Map<string, Summary>();
  for (const document of documents) {
    const storedSummary = parseSummary(document);
    addToSummary(summary, storedSummary);

    const delegateSummary = delegateSummaries.get(document.delegateId) ?? createSummary();
    addToSummary(delegateSummary, createSummary(storedSummary.totals));
    delegateSummaries.set(document.delegateId, delegateSummary);
  }
  return { summary, delegateSummaries };
}

export function listDaySales({ salesByDate }: Summary, dateRange: DateRange): DaySales[] {
  return listRangeDates(dateRange).map((date) => ({ date, sales: salesByDate[date] ?? 0 }));
}

export function rankPosClasses({ salesByPosClass }: Summary): Omit<PosClassSales, 'name'>[] {
  const posClasses = Object.entries(salesByPosClass).map(([id, sales]) => ({ id, sales }));
  return orderBy(posClasses, ['sales', 'id'], ['desc', 'asc']);
}

export function listTopProducts({
  salesByProduct,
}: Summary): Pick<RankedProduct, 'id' | 'qty' | 'lineValue'>[] {
  const products = Object.entries(salesByProduct).map(([id, [qtyThousandths, lineValue]]) => ({
    id,
    qty: qtyThousandths / 1000,
    lineValue,
  }));
  return orderBy(products, ['lineValue', 'id'], ['desc', 'asc']).slice(0, TOP_PRODUCT_COUNT);
}

/** Ranks by sales every active delegate, and every other user who has a summary. */
export function rankDelegates(
  users: readonly User[],
  delegateSummaries: MergedSummaries['delegateSummaries'],
): RankedDelegate[] {
  const delegates = users
    .filter(({ id, role, active }) => delegateSummaries.has(id) || (role === 'delegate' && active))
    .map(({ id, name }) => ({
      id,
      name,
      totals: (delegateSummaries.get(id) ?? createSummary()).totals,
    }));
  return orderBy(delegates, [({ totals }) => totals.sales, 'name'], ['desc', 'asc']);
}
