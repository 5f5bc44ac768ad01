import type { ReactElement } from 'react';

import {
  AddButton,
  Button,
  EmptyState,
  ItemList,
  NoMatchState,
  type IconName,
} from '@/components/ui';
import { AppError } from '@/domain/errors';
import { useWorkspace } from '@/hooks/services';
import { useSyncState } from '@/hooks/sync';
import { t } from '@/lib/i18n';

import { ReplicaGate, StaleDataNotice } from './DataStates';

interface ReplicaListProps<Item> {
  /** The documents that match the search and the filters. */
  items: readonly Item[];
  /** Whether the collection has no documents at all. */
  isCollectionEmpty: boolean;
  renderItem(item: Item): ReactElement;
  emptyState: { icon: IconName; title: string; hint: string };
  addAction: { label: string; onPress(): void };
  /** Adds a second way out of the empty state. */
  onImport?(): void;
  scrollResetKey?: string;
}

/** A replicated collection that the user can add to, with its loading, empty and offline states. */
export function ReplicaList<Item extends { id: string }>({
  isCollectionEmpty,
  emptyState,
  addAction,
  onImport,
  ...listProps
}: ReplicaListProps<Item>): ReactElement {
  const { sync } = useWorkspace();
  const errorCode = useSyncState((state) => state.errorCode);
  const error = errorCode && new AppError(errorCode, `Sync failed: errorCode=${errorCode}`);
  const syncQuery = { data: listProps.items, error, refetch: () => sync.runSync() };
  const placeholder = isCollectionEmpty ? (
    <EmptyState {...emptyState}>
      <Button icon="plus" {...addAction} />
      {onImport && (
        <Button
          variant="tinted"
          icon="upload"
          label={t('importFlow.openFromEmptyList')}
          onPress={onImport}
        />
      )}
    </EmptyState>
  ) : (
    <NoMatchState />
  );

  return (
    <>
      <ItemList
        {...listProps}
        header={error && !isCollectionEmpty && <StaleDataNotice query={syncQuery} />}
        placeholder={<ReplicaGate>{placeholder}</ReplicaGate>}
        onRefresh={syncQuery.refetch}
        hasAddButton={!isCollectionEmpty}
      />
      {!isCollectionEmpty && <AddButton {...addAction} />}
    </>
  );
}
