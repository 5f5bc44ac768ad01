import type { ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { Button, EmptyState, ItemList, Notice } from '@/components/ui';
import type { CollectionName } from '@/domain/types';
import { usePagedDocumentsQuery } from '@/hooks/documents';
import type { DocumentQuery, StoredDocument } from '@/lib/backend/types';
import { getErrorText } from '@/lib/errorText';
import { t } from '@/lib/i18n';

import { RECORD_APPEARANCES, type RecordKind } from './recordKinds';

interface PagedRecordListProps<Name extends CollectionName> {
  kind: RecordKind;
  query: DocumentQuery<Name>;
  renderItem(document: StoredDocument<Name>): ReactElement;
}

export function PagedRecordList<Name extends CollectionName>({
  kind,
  query,
  renderItem,
}: PagedRecordListProps<Name>): ReactElement {
  const recordsQuery = usePagedDocumentsQuery(query);
  const { hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, isRefetchError } =
    recordsQuery;

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void recordsQuery.fetchNextPage();
  }

  const nextPageStatus = (
    <>
      {isFetchNextPageError && <Notice tone="warning" title={getErrorText(recordsQuery.error)} />}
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
      items={recordsQuery.data ?? []}
      renderItem={renderItem}
      header={isRefetchError && <StaleDataNotice query={recordsQuery} />}
      footer={hasNextPage && nextPageStatus}
      placeholder={
        <QueryGate query={recordsQuery}>
          <EmptyState
            {...RECORD_APPEARANCES[kind]}
            title={t(`reports.records.empty.${kind}`)}
            hint={t('reports.records.emptyHint')}
          />
        </QueryGate>
      }
      onRefresh={recordsQuery.refetch}
      onEndReached={loadNextPage}
    />
  );
}
