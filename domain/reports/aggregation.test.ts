import { range } from 'es-toolkit';

import { buildUser } from '@/dev/seed/factories';

import { listDaySales, listTopProducts, mergeSummaries, rankDelegates } from './aggregation';
import { createSummary } from '../summaries';
import type { User } from '../types';

function buildSummaryDocument(delegateId: string, sales: number) {
  return { delegateId, content: JSON.stringify(createSummary({ sales })) };
}

function listRankedIds(users: Partial<User>[], salesById: Record<string, number>) {
  const documents = Object.entries(salesById).map(([id, sales]) => buildSummaryDocument(id, sales));
  const ranking = rankDelegates(
    users.map((fields) =>
      buildUser({ companyId: 'company', role: 'delegate', name: 'Delegate', ...fields }),
    ),
    mergeSummaries(documents).delegateSummaries,
  );
  return ranking.map(({ id }) => id);
}

describe('mergeSummaries', () => {
  const documents = [
    buildSummaryDocument('first', 100),
    buildSummaryDocument('second', 20),
    buildSummaryDocument('first', 3),
  ];

  it('adds every summary', () => {
    expect(mergeSummaries(documents).summary.totals.sales).toBe(123);
  });

  it("adds each delegate's summaries separately", () => {
    expect(mergeSummaries(documents).delegateSummaries.get('first')?.totals.sales).toBe(103);
  });
});

describe('listDaySales', () => {
  it('includes days without sales', () => {
    const summary = { ...createSummary(), salesByDate: { '2027-01-01': 500 } };

    expect(listDaySales(summary, { startDate: '2026-12-31', endDate: '2027-01-02' })).toEqual([
      { date: '2026-12-31', sales: 0 },
      { date: '2027-01-01', sales: 500 },
      { date: '2027-01-02', sales: 0 },
    ]);
  });
});

describe('listTopProducts', () => {
  it('keeps the 10 products with the largest line value, whatever their quantity', () => {
    const summary = createSummary();
    for (const index of range(12))
      summary.salesByProduct[`product-${index}`] = [100 - index, index];

    const lineValues = listTopProducts(summary).map((product) => product.lineValue);

    expect(lineValues).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
  });
});

describe('rankDelegates', () => {
  it('orders by sales, and includes an active delegate without a summary', () => {
    const users = [{ id: 'none' }, { id: 'low' }, { id: 'high' }];

    expect(listRankedIds(users, { low: 1, high: 2 })).toEqual(['high', 'low', 'none']);
  });

  it('includes former delegates only when they have a summary', () => {
    const users: Partial<User>[] = [
      { id: 'promoted', role: 'supervisor' },
      { id: 'inactive', active: false },
    ];

    expect(listRankedIds(users, { promoted: 1 })).toEqual(['promoted']);
  });
});
