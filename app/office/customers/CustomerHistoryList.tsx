import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { EmptyCard, ErrorState, ItemList, SectionHeader, Skeleton } from '@/components/ui';
import { getErrorCode } from '@/domain/errors';
import { useWorkspace } from '@/hooks/services';
import { t } from '@/lib/i18n';

import { useCustomerHistory } from './useCustomerHistory';
import { HistoryRow } from '../../common/records/HistoryRow';

interface CustomerHistoryListProps {
  customerId: string;
  /** Scrolls with the list, above the history. */
  header: ReactNode;
}

export function CustomerHistoryList({
  customerId,
  header,
}: CustomerHistoryListProps): ReactElement {
  const navigation = useNavigation();
  const { sync } = useWorkspace();
  const history = useCustomerHistory(customerId);
  const nextPageError = history.isFetchNextPageError && (
    <ErrorState errorCode={getErrorCode(history.error)} onRetry={history.fetchNextPage} />
  );
  const statementAction = {
    label: t('statement.title'),
    onPress: () => navigation.navigate('Statement', { customerId }),
  };

  return (
    <ItemList
      items={history.data ?? []}
      renderItem={(record) => <HistoryRow record={record} />}
      header={
        <>
          {header}
          <SectionHeader title={t('customerDetail.history')} action={statementAction} />
          {!nextPageError && <StaleDataNotice query={history} />}
        </>
      }
      placeholder={
        <QueryGate query={history}>
          <EmptyCard message={t('customerDetail.noHistory')} />
        </QueryGate>
      }
      footer={history.isFetchingNextPage ? <Skeleton rowCount={2} /> : nextPageError}
      onEndReached={nextPageError ? undefined : history.fetchNextPage}
      onRefresh={() => Promise.all([sync.runSync(), history.refetch()])}
    />
  );
}
