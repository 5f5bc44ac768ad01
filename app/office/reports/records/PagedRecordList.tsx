import type { ReactElement } from 'react';

import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/ui';
import type { CollectionName } from '@/domain/types';
import { usePagedDocumentsQuery } from '@/hooks/documents';
import type { DocumentQuery, StoredDocument } from '@/lib/backend/types';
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
  return (
    <PagedList
      query={usePagedDocumentsQuery(query)}
      renderItem={renderItem}
      emptyState={
        <EmptyState
          {...RECORD_APPEARANCES[kind]}
          title={t(`reports.records.empty.${kind}`)}
          hint={t('reports.records.emptyHint')}
        />
      }
    />
  );
}
