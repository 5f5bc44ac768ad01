import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { PagedList } from '@/components/PagedList';
import { getPaymentAppearance } from '@/components/records/recordAppearances';
import { IconCircle, ListRow, Notice, SectionHeader } from '@/components/ui';
import type { Settlement } from '@/domain/types';
import { useSettlementPaymentsQuery } from '@/hooks/vans';
import { formatAmount, formatDateTime, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getPaymentTitle } from '@/lib/recordText';

interface SettlementPaymentListProps {
  settlement: Settlement;
  header: ReactNode;
}

export function SettlementPaymentList({
  settlement,
  header,
}: SettlementPaymentListProps): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const query = useSettlementPaymentsQuery(settlement);
  const hasLaterReversal = query.data?.some(
    ({ resolution }) => resolution && resolution.at > settlement.countedAt,
  );
  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          <SectionHeader title={t('settlementReview.payments')} />
          {hasLaterReversal && <Notice tone="info" title={t('settlementReview.laterReversal')} />}
        </>
      }
      renderItem={(payment) => (
        <ListRow
          leading={<IconCircle {...getPaymentAppearance(payment)} />}
          title={payment.customerName}
          subtitle={`${joinDetails(getPaymentTitle(payment), payment.reference)}\n${formatDateTime(payment.at)}`}
          value={formatAmount(payment.amount)}
          onPress={() => navigation.navigate('OfficePayment', { paymentId: payment.id })}
        />
      )}
      emptyState={<Notice tone="textMuted" title={t('settlementReview.noPayments')} />}
      onRefresh={() => queryClient.invalidateQueries()}
    />
  );
}
