import { mergeHistory, type HistoryRecord } from '@/domain/customerHistory';
import { usePagedDocumentsQuery } from '@/hooks/documents';

interface CustomerHistory {
  /** Newest first; `undefined` until the first page of every collection has loaded. */
  data: HistoryRecord[] | undefined;
  error: Error | null;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): void;
  refetch(): Promise<unknown>;
}

/** A customer's financial records from every delegate, as one paged list. */
export function useCustomerHistory(customerId: string): CustomerHistory {
  // The two records of a cash sale have one time; this order lists the payment as the later one.
  const queries = [
    usePagedDocumentsQuery({
      collection: 'creditNotes',
      filters: [['customerId', '==', customerId]],
      orderBy: [['issuedAt', 'desc']],
    }),
    usePagedDocumentsQuery({
      collection: 'payments',
      filters: [['customerId', '==', customerId]],
      orderBy: [['at', 'desc']],
    }),
    usePagedDocumentsQuery({
      collection: 'invoices',
      filters: [['customerId', '==', customerId]],
      orderBy: [['issuedAt', 'desc']],
    }),
    // A query, because the rules refuse to get a document that does not exist.
    usePagedDocumentsQuery({ collection: 'openingBalances', filters: [['id', '==', customerId]] }),
  ];
  const sources = queries.flatMap(({ data, hasNextPage }) =>
    data ? [{ records: data, hasNextPage }] : [],
  );

  return {
    data: sources.length === queries.length ? mergeHistory(sources) : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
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
