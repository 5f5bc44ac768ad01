import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { Button, ItemList, Notice } from '@/components/ui';
import { getErrorText } from '@/lib/errorText';
import { t } from '@/lib/i18n';

import { QueryGate, StaleDataNotice } from './DataStates';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem(item: Item): ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  scrollResetKey?: string;
  /** Replaces the default, which refetches `query`. */
  onRefresh?(): Promise<unknown>;
}

/** A list that loads its next page at its end, with its loading, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  scrollResetKey,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const { hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, isRefetchError } =
    query;

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void query.fetchNextPage();
  }

  const staleHeader = (
    <>
      <StaleDataNotice query={query} />
      {header}
    </>
  );
  const nextPageStatus = (
    <>
      {isFetchNextPageError && <Notice tone="warning" title={getErrorText(query.error)} />}
      <Button
        variant="tinted"
        label={t('reports.records.loadMore')}
        isLoading={isFetchingNextPage}
        onPress={loadNextPage}
      />
    </>
  );
  return (
    <ItemList
      items={query.data ?? []}
      renderItem={renderItem}
      header={isRefetchError ? staleHeader : header}
      footer={hasNextPage && nextPageStatus}
      placeholder={<QueryGate query={query}>{emptyState}</QueryGate>}
      scrollResetKey={scrollResetKey}
      onRefresh={onRefresh}
      onEndReached={loadNextPage}
    />
  );
}
