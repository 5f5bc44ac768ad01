import type { PosClassSales, RankedProduct, ReportScope } from '@/domain/api/reports';
import {
  listDaySales,
  listTopProducts,
  mergeSummaries,
  rankDelegates,
  rankPosClasses,
} from '@/domain/reports/aggregation';
import { assertRangeLength, listSummarySources } from '@/domain/reports/ranges';
import { reportScopeSchema } from '@/domain/schemas/reports';
import { OFFICE_ROLES, type Summary, type SummaryDocument, type User } from '@/domain/types';

import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import {
  createCompanyQuery,
  findDocuments,
  loadCompanyDocument,
  runQuery,
} from '../common/documents';

export const getReport = defineCallable<'getReport'>({
  roles: OFFICE_ROLES,
  schema: reportScopeSchema,
  async handleRequest(scope, { companyId }) {
    assertRangeLength(scope);
    const [users, documents] = await Promise.all([
      loadUsers(companyId, scope),
      loadSummaryDocuments(companyId, scope),
    ]);
    const { summary, delegateSummaries } = mergeSummaries(documents);
    const [salesByPosClass, topProducts] = await Promise.all([
      loadPosClassSales(summary),
      loadTopProducts(summary),
    ]);
    return {
      totals: summary.totals,
      salesByDay: listDaySales(summary, scope),
      salesByPosClass,
      topProducts,
      delegateRanking: rankDelegates(users, delegateSummaries),
    };
  },
});

/** Includes every role, because a former delegate's sales stay in the report. */
async function loadUsers(companyId: string, { delegateId }: ReportScope): Promise<User[]> {
  if (delegateId === null) return runQuery(createCompanyQuery('users', companyId));
  return [await loadCompanyDocument(firestore, 'users', delegateId, companyId)];
}

async function loadSummaryDocuments(
  companyId: string,
  scope: ReportScope,
): Promise<SummaryDocument[]> {
  const queries = listSummarySources(scope).map(({ collectionName, periods }) => {
    const query = createCompanyQuery(collectionName, companyId).where('period', 'in', periods);
    return scope.delegateId === null ? query : query.where('delegateId', '==', scope.delegateId);
  });
  return (await Promise.all(queries.map((query) => runQuery(query)))).flat();
}

async function loadPosClassSales(summary: Summary): Promise<PosClassSales[]> {
  const ranking = rankPosClasses(summary);
  const posClasses = await findDocuments(
    firestore,
    'posClasses',
    ranking.map(({ id }) => id),
  );
  return ranking.map((entry) => ({ ...entry, name: posClasses.get(entry.id)?.name ?? '' }));
}

async function loadTopProducts(summary: Summary): Promise<RankedProduct[]> {
  const ranking = listTopProducts(summary);
  const products = await findDocuments(
    firestore,
    'products',
    ranking.map(({ id }) => id),
  );
  return ranking.map((entry) => {
    const { sku = '', name = '', unit = '' } = products.get(entry.id) ?? {};
    return { ...entry, sku, name, unit };
  });
}
