import { useMemo } from 'react';

import { mergeHistory, type HistoryRecord } from '@/domain/customerHistory';
import { usePagedDocumentsQuery } from '@/hooks/documents';

interface CustomerHistory {
  /** Newest first; `undefined` until the first page of both collections has loaded. */
  data: HistoryRecord[] | undefined;
  error: Error | null;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): void;
  refetch(): Promise<unknown>;
}

/** A customer's invoices and payments from every delegate, as one paged list. */
export function useCustomerHistory(customerId: string): CustomerHistory {
  const invoicesQuery = usePagedDocumentsQuery({
    collection: 'invoices',
    filters: [['customerId', '==', customerId]],
    orderBy: [['issuedAt', 'desc']],
  });
  const paymentsQuery = usePagedDocumentsQuery({
    collection: 'payments',
    filters: [['customerId', '==', customerId]],
    orderBy: [['at', 'desc']],
  });
  const { data: invoices, hasNextPage: hasMoreInvoices } = invoicesQuery;
  const { data: payments, hasNextPage: hasMorePayments } = paymentsQuery;
  const records = useMemo(() => {
    if (!invoices || !payments) return undefined;
    // The two records of a cash sale have one time; this order lists the payment as the later one.
    return mergeHistory([
      { records: payments, hasNextPage: hasMorePayments },
      { records: invoices, hasNextPage: hasMoreInvoices },
    ]);
  }, [invoices, payments, hasMoreInvoices, hasMorePayments]);

  const queries = [invoicesQuery, paymentsQuery];
  return {
    data: records,
    error: invoicesQuery.error ?? paymentsQuery.error,
    isFetchingNextPage: queries.some((query) => query.isFetchingNextPage),
    isFetchNextPageError: queries.some((query) => query.isFetchNextPageError),
    fetchNextPage() {
      for (const query of queries) {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
      }
    },
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
