import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Payment, Settlement, StockMovement, Van } from '@/domain/types';
import { createVan } from '@/domain/vans';

import { useDocumentsQuery, usePagedDocumentsQuery } from './documents';
import { MAX_EXACT_REVIEW_COUNT } from './review';
import { useUser } from './services';
import { usePollingOptions } from './usePollingOptions';

/** A delegate has no van document until something is posted for them. */
export function useVansQuery(): UseQueryResult<Van[]> {
  return useDocumentsQuery({ collection: 'vans', filters: [] }, usePollingOptions());
}

/** `van` is `undefined` until `query` has data, and empty when the delegate has no document. */
export function useVan(delegateId: string): { van: Van | undefined; query: UseQueryResult<Van[]> } {
  const { companyId } = useUser();
  // Security rules refuse to get a missing document, whereas a query returns no match.
  const query = useDocumentsQuery(
    { collection: 'vans', filters: [['delegateId', '==', delegateId]] },
    usePollingOptions(),
  );
  const van = useMemo(
    () => query.data && (query.data[0] ?? createVan({ companyId, delegateId })),
    [query.data, companyId, delegateId],
  );
  return { van, query };
}

/** The oldest settlements that await approval. Later ones follow as these are approved. */
export function useSubmittedSettlementsQuery(): UseQueryResult<Settlement[]> {
  return useDocumentsQuery(
    {
      collection: 'settlements',
      filters: [['status', '==', 'submitted']],
      orderBy: [['submittedAt', 'asc']],
      limit: MAX_EXACT_REVIEW_COUNT + 1,
    },
    usePollingOptions(),
  );
}

export function useVanSettlementsQuery(delegateId: string): UseInfiniteQueryResult<Settlement[]> {
  return usePagedDocumentsQuery({
    collection: 'settlements',
    filters: [['delegateId', '==', delegateId]],
    orderBy: [['index', 'desc']],
  });
}

export function useSettlementPaymentsQuery({
  delegateId,
  index,
}: Settlement): UseInfiniteQueryResult<Payment[]> {
  return usePagedDocumentsQuery({
    collection: 'payments',
    filters: [
      ['delegateId', '==', delegateId],
      ['settlementIndex', '==', index],
    ],
    orderBy: [['at', 'asc']],
  });
}

export function useStockMovementsQuery(
  delegateId: string,
): UseInfiniteQueryResult<StockMovement[]> {
  return usePagedDocumentsQuery({
    collection: 'stockMovements',
    filters: [['delegateId', '==', delegateId]],
    orderBy: [['at', 'desc']],
  });
}

/** Returns `undefined` while loading, and for a van that was never loaded. */
export function usePreviousLoad(delegateId: string): StockMovement | undefined {
  return useDocumentsQuery({
    collection: 'stockMovements',
    filters: [
      ['delegateId', '==', delegateId],
      ['kind', '==', 'load'],
    ],
    orderBy: [['at', 'desc']],
    limit: 1,
  }).data?.[0];
}
