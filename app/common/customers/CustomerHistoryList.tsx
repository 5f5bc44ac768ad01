import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { InvoiceRow, PaymentRow } from '@/components/records/RecordRows';
import { Card, ErrorState, ItemList, SectionHeader, Skeleton, Text } from '@/components/ui';
import { isInvoice, type HistoryRecord } from '@/domain/customerHistory';
import { getErrorCode } from '@/domain/errors';
import { useWorkspace } from '@/hooks/services';
import { t } from '@/lib/i18n';

import { useCustomerHistory } from './useCustomerHistory';

interface CustomerHistoryListProps {
  customerId: string;
  /** Scrolls with the list, above the history. */
  header: ReactNode;
}

export function CustomerHistoryList({
  customerId,
  header,
}: CustomerHistoryListProps): ReactElement {
  const { sync } = useWorkspace();
  const history = useCustomerHistory(customerId);
  const nextPageError = history.isFetchNextPageError && (
    <ErrorState errorCode={getErrorCode(history.error)} onRetry={history.fetchNextPage} />
  );

  return (
    <ItemList
      items={history.data ?? []}
      renderItem={(record) => <HistoryRow record={record} />}
      header={
        <>
          {header}
          <SectionHeader title={t('customerDetail.history')} />
          {!nextPageError && <StaleDataNotice query={history} />}
        </>
      }
      placeholder={
        <QueryGate query={history}>
          <Card>
            <Text color="textMuted" isCentered>
              {t('customerDetail.noHistory')}
            </Text>
          </Card>
        </QueryGate>
      }
      footer={history.isFetchingNextPage ? <Skeleton rowCount={2} /> : nextPageError}
      onEndReached={nextPageError ? undefined : history.fetchNextPage}
      onRefresh={() => Promise.all([sync.runSync(), history.refetch()])}
    />
  );
}

function HistoryRow({ record }: { record: HistoryRecord }): ReactElement {
  const navigation = useNavigation();
  return isInvoice(record) ? (
    <InvoiceRow
      invoice={record}
      onPress={() => navigation.navigate('OfficeInvoice', { invoiceId: record.id })}
    />
  ) : (
    <PaymentRow
      payment={record}
      onPress={() => navigation.navigate('OfficePayment', { paymentId: record.id })}
    />
  );
}
