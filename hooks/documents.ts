import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CollectionName } from '@/domain/types';
import type { DocumentQuery, PageCursor, QueryFilter, StoredDocument } from '@/lib/backend/types';

import { useUser, useWorkspace } from './services';

const PAGE_SIZE = 50;

/** A query without its `companyId` filter, which the hooks add. */
type CompanyQuery<Name extends CollectionName> = Pick<
  DocumentQuery<Name>,
  'collection' | 'filters' | 'orderBy' | 'limit'
>;

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
  /** Also keeps the result in device storage, so that it shows after a restart without a network. */
  isPersisted?: boolean;
}

export function useDocumentQuery<Name extends CollectionName>(
  collection: Name,
  id: string,
  options: Omit<QueryOptions, 'isPersisted'> = {},
): UseQueryResult<StoredDocument<Name>> {
  const { backend } = useWorkspace().dependencies;
  return useQuery({
    queryKey: [collection, id],
    queryFn: () => backend.getDocument(collection, id),
    ...options,
  });
}

/** Loads every match in one request. Use `usePagedDocumentsQuery` when the count is unbounded. */
export function useDocumentsQuery<Name extends CollectionName>(
  query: CompanyQuery<Name>,
  { isPersisted, ...options }: QueryOptions = {},
): UseQueryResult<StoredDocument<Name>[]> {
  const { dependencies, queryPersister } = useWorkspace();
  const scopedQuery = useCompanyScope(query);
  return useQuery({
    queryKey: [query.collection, scopedQuery],
    queryFn: async () => (await dependencies.backend.queryDocuments(scopedQuery)).documents,
    persister: isPersisted ? queryPersister.persisterFn : undefined,
    ...options,
  });
}

/** `data` holds the documents of all loaded pages. Call `fetchNextPage` at the end of the list. */
export function usePagedDocumentsQuery<Name extends CollectionName>(
  query: CompanyQuery<Name>,
): UseInfiniteQueryResult<StoredDocument<Name>[]> {
  const { backend } = useWorkspace().dependencies;
  const scopedQuery = useCompanyScope({ limit: PAGE_SIZE, ...query });
  return useInfiniteQuery({
    queryKey: [query.collection, 'pages', scopedQuery],
    queryFn: ({ pageParam }) => backend.queryDocuments({ ...scopedQuery, cursor: pageParam }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.documents),
  });
}

function useCompanyScope<Name extends CollectionName>(
  query: CompanyQuery<Name>,
): DocumentQuery<Name> {
  const companyFilter = ['companyId', '==', useUser().companyId] as QueryFilter<Name>;
  return { ...query, filters: [companyFilter, ...query.filters] };
}
